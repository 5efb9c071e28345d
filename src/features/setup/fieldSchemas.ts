import {z} from 'zod';

import {CENTS_PER_UNIT} from 'features/match';
import {translate, type TranslationKey} from 'i18n';
import {MAX_PERSON_NAME_LENGTH, normalizeName} from 'utils/names';
import {countCharacters} from 'utils/text';

import {parseHandicapIndex, parseStake} from './parseNumbers';

const MAX_COURSE_NAME_LENGTH = 80;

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
