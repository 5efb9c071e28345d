const CODE_LENGTH = 6;

type CodeKind = 'round' | 'duel';

type CodeError = 'empty' | 'length' | 'lookalike' | 'character' | 'link';

type ParsedCode =
  /** `kind` is known only when the text contained a link. */
  {code: string; kind: CodeKind | null} | {error: CodeError};

const SHARE_LINK = /\/([rd])\/([a-z0-9-]+)/i;
const OTHER_LINK = /:\/\//;
const LABELLED_CODE = /\bcode(?: is)?[:\s]+([a-z0-9]{3}[\s-]?[a-z0-9]{3})\b/i;
/** Whitespace, zero-width characters, dashes, quotes and sentence punctuation. */
const SEPARATORS = /[\s\u200b-\u2015\u2018-\u201d\u2212"'.,#-]/g;
/** Codes omit these characters because they are easily confused. */
const LOOKALIKES = /[OI01]/;

/** Extracts a round or duel code from typed text, a link or a share message. */
export function parseCode(text: string): ParsedCode {
  const normalizedText = text.normalize('NFKC');
  const [, pathSegment, linkedCode] = SHARE_LINK.exec(normalizedText) ?? [];
  if (pathSegment && linkedCode) {
    const kind = pathSegment.toLowerCase() === 'd' ? 'duel' : 'round';
    return validateCode(linkedCode, kind);
  }

  const labelledCode = LABELLED_CODE.exec(normalizedText)?.[1];
  if (labelledCode) {
    return validateCode(labelledCode, null);
  }
  if (OTHER_LINK.test(normalizedText)) {
    return {error: 'link'};
  }
  return validateCode(normalizedText, null);
}

/** Returns the code in `text`, or undefined if it has no valid one. */
export function findCode(text: string): string | undefined {
  const parsedCode = parseCode(text);
  return 'code' in parsedCode ? parsedCode.code : undefined;
}

function validateCode(text: string, kind: CodeKind | null): ParsedCode {
  const code = text.replace(SEPARATORS, '').toUpperCase();
  if (code === '') {
    return {error: 'empty'};
  }
  if (!/^[A-Z0-9]+$/.test(code)) {
    return {error: 'character'};
  }
  if (code.length !== CODE_LENGTH) {
    return {error: 'length'};
  }
  if (LOOKALIKES.test(code)) {
    return {error: 'lookalike'};
  }
  return {code, kind};
}
