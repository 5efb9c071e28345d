export const MAX_PERSON_NAME_LENGTH = 24;

/** Collapses the line breaks, tabs and invisible spaces of pasted text. */
export function normalizeName(text: string): string {
  // eslint-disable-next-line no-control-regex -- the server refuses control characters
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ').trim();
}
