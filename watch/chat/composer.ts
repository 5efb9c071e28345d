import {SendHorizontal} from 'lucide';

import {
  getNameError,
  getTextError,
  normalizeMessage,
} from 'features/chat/draft';
import {chat as chatStrings} from 'i18n/en/chat';
import {interpolate} from 'i18n/interpolate';
import {normalizeName} from 'utils/names';

import {createButton, createElement, createIcon} from '../dom';
import {readSetting, writeSetting} from '../storage';

function createInput(label: string, attributes: Record<string, string>) {
  return createElement('input', {
    'aria-label': label,
    placeholder: label,
    ...attributes,
  });
}

/** The name and message fields. The name folds away once it has been used. */
export function createComposer(
  onSend: (authorName: string, text: string) => void,
): HTMLElement {
  const nameInput = createInput(chatStrings.name, {
    class: 'field name',
    autocomplete: 'given-name',
  });
  const textInput = createInput(chatStrings.message, {
    class: 'field',
    autocomplete: 'off',
    enterkeyhint: 'send',
  });
  const error = createElement('p', {class: 'error', role: 'alert'});
  const nameText = createElement('span', 'truncated');
  const nameRow = createElement(
    'p',
    'name posting-as caption',
    nameText,
    createButton(chatStrings.changeName, '', () => {
      setNameEditable(true);
      nameInput.focus();
    }),
  );

  function setNameEditable(isEditable: boolean) {
    nameInput.hidden = !isEditable;
    nameRow.hidden = isEditable;
    nameText.textContent = interpolate(chatStrings.postingAs, {
      name: nameInput.value,
    });
  }

  function submitMessage(event: Event) {
    event.preventDefault();
    const authorName = normalizeName(nameInput.value);
    const text = normalizeMessage(textInput.value);
    const errorText = getNameError(authorName) ?? getTextError(text);
    error.textContent = errorText ?? '';
    if (!errorText && text) {
      writeSetting('displayName', authorName);
      setNameEditable(false);
      textInput.value = '';
      onSend(authorName, text);
    }
  }

  nameInput.value = readSetting('displayName') ?? '';
  setNameEditable(nameInput.value === '');
  const form = createElement(
    'form',
    'composer',
    nameRow,
    nameInput,
    textInput,
    createElement(
      'button',
      {class: 'icon-button', 'aria-label': chatStrings.send},
      createIcon(SendHorizontal),
    ),
    error,
  );
  form.addEventListener('submit', submitMessage);
  return form;
}
