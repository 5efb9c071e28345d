import {z} from 'zod';

import {translate} from 'i18n';

import {parseCode} from './parseCode';

/** Turns the text of a code field into `{code, kind}`. */
export const codeSchema = z.string().transform((text, context) => {
  const parsedCode = parseCode(text);
  if ('error' in parsedCode) {
    context.addIssue(translate(`join.codeErrors.${parsedCode.error}`));
    return z.NEVER;
  }
  return parsedCode;
});
