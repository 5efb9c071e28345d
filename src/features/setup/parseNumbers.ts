const MAX_HANDICAP_INDEX = 54;
const MIN_STAKE = 1;
const MAX_STAKE = 10_000;

type Parsed<Error> = {value: number} | {error: Error};

type HandicapError = 'empty' | 'plus' | 'format' | 'precision' | 'range';

type StakeError = 'empty' | 'format' | 'ambiguous' | 'fraction' | 'range';

/** Parses a handicap index with at most one decimal, after a dot or a comma. */
export function parseHandicapIndex(text: string): Parsed<HandicapError> {
  const trimmedText = text.normalize('NFKC').trim();
  if (trimmedText === '') {
    return {error: 'empty'};
  }
  // Some handicap apps write a plus handicap as a negative number.
  if (/^[+\-–−]\s*[.,]?\d/.test(trimmedText)) {
    return {error: 'plus'};
  }
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText)) {
    return {error: 'format'};
  }
  if (/[.,]\d0*[1-9]/.test(trimmedText)) {
    return {error: 'precision'};
  }
  const value = Number(trimmedText.replace(',', '.'));
  return value > MAX_HANDICAP_INDEX ? {error: 'range'} : {value};
}

const CURRENCY_AFFIX = /^[A-Z]{0,2}[$€£¥₹₩]\s*|\s*[$€£¥₹₩]$/;
const AMOUNT = /^(-?\d+|\d{1,3}(?:[, '’]\d{3})+|(?=[.,]\d))(?:[.,](\d{0,2}))?$/;
/** "1.000" is one thousand in some locales and one in others. */
const DOT_GROUPED_AMOUNT = /^\d{1,3}\.\d{3}$/;

/** Parses a stake in whole currency units, such as "5", "$5.00" or "1,000". */
export function parseStake(text: string): Parsed<StakeError> {
  const trimmedText = text.normalize('NFKC').trim();
  if (trimmedText === '') {
    return {error: 'empty'};
  }
  const amountText = trimmedText.replace(CURRENCY_AFFIX, '');
  if (DOT_GROUPED_AMOUNT.test(amountText)) {
    return {error: 'ambiguous'};
  }
  const match = AMOUNT.exec(amountText);
  if (!match) {
    return {error: 'format'};
  }
  const [, integerPart = '', fractionPart = ''] = match;
  if (Number(fractionPart) > 0) {
    return {error: 'fraction'};
  }
  const value = Number(integerPart.replace(/[, '’]/g, ''));
  return value < MIN_STAKE || value > MAX_STAKE ? {error: 'range'} : {value};
}
