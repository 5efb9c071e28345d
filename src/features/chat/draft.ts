// The rules of a chat message. The watch page shares them.

import {chat as chatStrings} from 'i18n/en/chat';
import {interpolate} from 'i18n/interpolate';
import {MAX_PERSON_NAME_LENGTH, normalizeName} from 'utils/names';
import {countCharacters} from 'utils/text';

const MAX_MESSAGE_LENGTH = 500;

/** Keeps the line breaks of pasted text, and replaces its other control characters. */
export function normalizeMessage(text: string): string {
  return text.split('\n').map(normalizeName).join('\n').trim();
}

export function getNameError(name: string): string | undefined {
  const length = countCharacters(normalizeName(name));
  if (length === 0) {
    return chatStrings.nameRequired;
  }
  return length > MAX_PERSON_NAME_LENGTH
    ? interpolate(chatStrings.nameTooLong, {max: MAX_PERSON_NAME_LENGTH})
    : undefined;
}

/** Negative when `text` is over the limit. */
export function countRemainingCharacters(text: string): number {
  return MAX_MESSAGE_LENGTH - countCharacters(normalizeMessage(text));
}

export function getTextError(text: string): string | undefined {
  const remainingCount = countRemainingCharacters(text);
  return remainingCount < 0
    ? interpolate(chatStrings.tooLong, {
        count: -remainingCount,
        max: MAX_MESSAGE_LENGTH,
      })
    : undefined;
}
