import {createElement as createSvgElement, type IconNode} from 'lucide';
import morphdom from 'morphdom';

export type Child = Node | string | null | undefined | false;

function isPresent(child: Child): child is Node | string {
  return Boolean(child);
}

/**
 * Builds an element from a class name or attributes. String children become
 * text nodes, so users' text is never parsed as markup.
 */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: string | Record<string, string>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  if (typeof attributes !== 'string') {
    for (const [name, value] of Object.entries(attributes)) {
      element.setAttribute(name, value);
    }
  } else if (attributes) {
    element.className = attributes;
  }
  element.append(...children.filter(isPresent));
  return element;
}

export function setChildren(parent: Element, ...children: Child[]): void {
  parent.replaceChildren(...children.filter(isPresent));
}

/**
 * Edits the nodes in `parent` to match `children`, so that only the changes are
 * laid out. A reused node keeps its own event listeners.
 */
export function patchChildren(parent: Element, ...children: Child[]): void {
  morphdom(parent, createElement('div', '', ...children), {
    childrenOnly: true,
    onBeforeElUpdated: (current, next) => !current.isEqualNode(next),
  });
}

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no element with id "${id}"`);
  }
  return element;
}

export function createIcon(icon: IconNode): SVGElement {
  return createSvgElement(icon, {class: 'icon', 'aria-hidden': 'true'});
}

export function createButton(
  label: string,
  className: string,
  onClick: () => void,
): HTMLButtonElement {
  const button = createElement(
    'button',
    {type: 'button', class: className},
    label,
  );
  button.addEventListener('click', onClick);
  return button;
}

export function createIconButton(
  icon: IconNode,
  label: string,
  onClick: () => void,
): HTMLButtonElement {
  const button = createButton('', 'icon-button', onClick);
  button.ariaLabel = label;
  button.append(createIcon(icon));
  return button;
}

/** Shows `visibleText` and gives screen readers `spokenText`. */
export function createSpokenText(
  visibleText: Child,
  spokenText: string,
): Node[] {
  return [
    createElement('span', {'aria-hidden': 'true'}, visibleText),
    createElement('span', 'visually-hidden', spokenText),
  ];
}

export function createEmptyState(
  icon: IconNode,
  title: string,
  message: string,
  ...actions: Child[]
): HTMLElement {
  return createElement(
    'div',
    'empty-state',
    createElement('div', 'icon-tile', createIcon(icon)),
    createElement('h2', 'title', title),
    createElement('p', 'secondary', message),
    ...actions,
  );
}
