import {common as commonStrings} from 'i18n/en/common';

import {createButton, createElement, getElement} from './dom';

const TOAST_DURATION_MS = 4000;

type Action = {label: string; onSelect: () => void};

/** Shows `dialog` as a modal, and removes it from the page once it closes. */
export function openDialog(dialog: HTMLDialogElement): void {
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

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
  openDialog(dialog);
}

export function showToast(message: string): void {
  const toast = createElement('p', 'toast', message);
  getElement('toasts').replaceChildren(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
