import {z} from 'zod';

import {translate, type TranslationKey} from 'i18n';
import {countCharacters} from 'utils/text';

import {parseHandicapIndex, parseStake} from './parseNumbers';

const MAX_PERSON_NAME_LENGTH = 24;
const MAX_COURSE_NAME_LENGTH = 80;

export const CENTS_PER_UNIT = 100;

/** Collapses the line breaks, tabs and invisible spaces of pasted text. */
export function normalizeName(text: string): string {
  // eslint-disable-next-line no-control-regex -- the server refuses control characters
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ').trim();
}

export function isSameName(first: string, second: string): boolean {
  return (
    normalizeName(first).toLowerCase() === normalizeName(second).toLowerCase()
  );
}

function createNameSchema(maxLength: number, emptyMessageKey: TranslationKey) {
  return z
    .string()
    .overwrite(normalizeName)
    .min(1, translate(emptyMessageKey))
    .refine(
      name => countCharacters(name) <= maxLength,
      translate('setup.errors.nameLength', {maxLength}),
    );
}

export const personNameSchema = createNameSchema(
  MAX_PERSON_NAME_LENGTH,
  'setup.errors.personName',
);

export const courseNameSchema = createNameSchema(
  MAX_COURSE_NAME_LENGTH,
  'setup.errors.courseName',
);

export const handicapSchema = z.string().transform((text, context) => {
  const handicap = parseHandicapIndex(text);
  if ('error' in handicap) {
    context.addIssue(translate(`setup.errors.handicap.${handicap.error}`));
    return z.NEVER;
  }
  return handicap.value;
});

/** Turns the text of a stake field into cents. */
export const stakeSchema = z.string().transform((text, context) => {
  const stake = parseStake(text);
  if ('error' in stake) {
    context.addIssue(translate(`setup.errors.stake.${stake.error}`));
    return z.NEVER;
  }
  return stake.value * CENTS_PER_UNIT;
});
