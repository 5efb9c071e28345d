// The rules of a chat message. The watch page shares them.

import {chat as chatStrings} from 'i18n/en/chat';
import {interpolate} from 'i18n/interpolate';
import {countCharacters} from 'utils/text';

const MAX_MESSAGE_LENGTH = 500;
const MAX_NAME_LENGTH = 24;

export function getNameError(name: string): string | undefined {
  const length = countCharacters(name.trim());
  if (length === 0) {
    return chatStrings.nameRequired;
  }
  return length > MAX_NAME_LENGTH
    ? interpolate(chatStrings.nameTooLong, {max: MAX_NAME_LENGTH})
    : undefined;
}

/** Negative when `text` is over the limit. */
export function countRemainingCharacters(text: string): number {
  return MAX_MESSAGE_LENGTH - countCharacters(text.trim());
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
