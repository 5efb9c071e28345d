import {common as commonStrings} from 'i18n/en/common';

import {createButton, createElement, getElement} from './dom';

const TOAST_DURATION_MS = 4000;

type Action = {label: string; onSelect: () => void};

/** Opens a modal list of actions, with Cancel. */
export function showActions(
  title: string,
  message: string,
  actions: Action[],
): void {
  const dialog = createElement(
    'dialog',
    {class: 'dialog', 'aria-label': title},
    createElement('h2', 'title', title),
    createElement('p', 'secondary', message),
    ...actions.map(({label, onSelect}) =>
      createButton(label, 'button danger', () => {
        dialog.close();
        onSelect();
      }),
    ),
    createButton(commonStrings.cancel, 'button', () => dialog.close()),
  );
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

export function showToast(message: string): void {
  const toast = createElement('p', 'toast', message);
  getElement('toasts').replaceChildren(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
