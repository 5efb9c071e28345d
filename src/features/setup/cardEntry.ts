import {HOLE_COUNT} from 'domain/nassau';

export const NINE_HOLE_COUNT = 9;

/** The two editable rows of a course's card. */
export type CardRow = 'par' | 'strokeIndex';

const CARD_ROW_RANGES: Record<CardRow, {min: number; max: number}> = {
  par: {min: 3, max: 6},
  strokeIndex: {min: 1, max: HOLE_COUNT},
};

type PastedRow =
  | {startIndex: number; values: number[]}
  | {error: 'empty' | 'count'; valueCount: number};

export function isValidCellText(row: CardRow, text: string): boolean {
  const {min, max} = CARD_ROW_RANGES[row];
  return /^\s*\d+\s*$/.test(text) && Number(text) >= min && Number(text) <= max;
}

/**
 * Whether the focus can move to the next hole. A stroke index of "1" may be the
 * start of 10 to 18, so it needs a separator after it.
 */
export function isCellComplete(row: CardRow, text: string): boolean {
  const digits = text.replace(/[\s.,]+$/, '');
  const isAmbiguous = row === 'strokeIndex' && text === '1';
  return isValidCellText(row, digits) && !isAmbiguous;
}

/** Whether a cell received several holes' values at once. */
export function isPastedRow(row: CardRow, text: string): boolean {
  return extractNumbers(row, text).length > 1;
}

/**
 * Reads a row or column copied from a scorecard. Labels and par totals are
 * ignored. 18 values fill the card; nine are placed from `cellIndex` onwards.
 */
export function parsePastedRow(
  row: CardRow,
  text: string,
  cellIndex: number,
): PastedRow {
  const numbers = extractNumbers(row, text);
  const values = row === 'par' ? removeParTotals(numbers) : numbers;
  if (values.length === 0) {
    return {error: 'empty', valueCount: 0};
  }
  const startIndex = values.length === HOLE_COUNT ? 0 : cellIndex;
  const isWholeNines = values.length % NINE_HOLE_COUNT === 0;
  if (!isWholeNines || startIndex + values.length > HOLE_COUNT) {
    return {error: 'count', valueCount: values.length};
  }
  return {startIndex, values};
}

function extractNumbers(row: CardRow, text: string): number[] {
  // Spreadsheets may format whole numbers as "4.0".
  const tokens = text.normalize('NFKC').match(/\d+(\.0+\b)?/g) ?? [];
  return tokens
    .flatMap(token =>
      // Pars have one digit each, so "453443454" is a whole nine.
      row === 'par' && token.length >= NINE_HOLE_COUNT ? [...token] : token,
    )
    .map(Number);
}

/** Removes OUT, IN and TOTAL, which are at least nine times the lowest par. */
function removeParTotals(numbers: number[]): number[] {
  const lowestTotal = CARD_ROW_RANGES.par.min * NINE_HOLE_COUNT;
  return numbers.filter(value => value < lowestTotal);
}
