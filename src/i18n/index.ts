import {I18n} from 'i18n-js';

import {en} from './en';

type PluralForms = {one: string; other: string};

type KeyPaths<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({en});

// One pass, so that a name such as "%{count}" is not itself read as a placeholder.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name) => String(values[name]));

/** Returns the text for `key`. `values.count` selects the plural form. */
export function translate(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
