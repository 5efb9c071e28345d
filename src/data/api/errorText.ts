// The watch page shares this module, so it reads the strings without i18n-js.

import {errors} from 'i18n/en/errors';

import {ApiError} from './ApiError';

function isKnownCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** Returns the user's text for an error code. The server's own message is never shown. */
export function getErrorCodeText(code: string): string {
  return errors[isKnownCode(code) ? code : 'unknown'];
}

export function getErrorText(error: unknown): string {
  return getErrorCodeText(error instanceof ApiError ? error.code : 'unknown');
}
