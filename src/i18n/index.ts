import {I18n} from 'i18n-js';

import {en} from './en';
import {interpolate} from './interpolate';

type PluralForms = {one: string; other: string};

type KeyPaths<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n();

// The constructor would deep-copy every string, which delays start-up.
i18n.translations = {en};

i18n.interpolate = (_i18n, message, values) => interpolate(message, values);

/** Returns the text for `key`. `values.count` selects the plural form. */
export function translate(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
