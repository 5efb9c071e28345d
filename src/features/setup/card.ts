import {HOLE_NUMBERS, type Hole} from 'domain/nassau';
import {translate} from 'i18n';

import {isValidCellText, NINE_HOLE_COUNT, type CardRow} from './cardEntry';

/** A course's card as typed. Index 0 of each row is hole 1. */
export type CardText = Record<CardRow, string[]>;

export type CardProblem = {
  row: CardRow;
  kind: 'blank' | 'range' | 'duplicate';
  holeNumbers: number[];
  message: string;
};

export const CARD_ROWS: CardRow[] = ['par', 'strokeIndex'];

export const NINES = [
  {segment: 'front', holeNumbers: HOLE_NUMBERS.slice(0, NINE_HOLE_COUNT)},
  {segment: 'back', holeNumbers: HOLE_NUMBERS.slice(NINE_HOLE_COUNT)},
] as const;

export const PLACEHOLDER_CARD: CardText = {
  par: HOLE_NUMBERS.map(() => '4'),
  strokeIndex: HOLE_NUMBERS.map(String),
};

export function toCardText(holes: readonly Hole[]): CardText {
  const sortedHoles = [...holes].sort((a, b) => a.number - b.number);
  return {
    par: sortedHoles.map(hole => String(hole.par)),
    strokeIndex: sortedHoles.map(hole => String(hole.strokeIndex)),
  };
}

export function toHoles(card: CardText): Hole[] {
  return HOLE_NUMBERS.map(number => ({
    number,
    par: Number(getCellText(card, 'par', number)),
    strokeIndex: Number(getCellText(card, 'strokeIndex', number)),
  }));
}

export function getCellText(card: CardText, row: CardRow, holeNumber: number) {
  return card[row][holeNumber - 1] ?? '';
}

export function isSameCard(first: CardText, second: CardText): boolean {
  return CARD_ROWS.every(row => first[row].join() === second[row].join());
}

/** Returns `card` with `texts` written into `row` from `startIndex` onwards. */
export function replaceCells(
  card: CardText,
  row: CardRow,
  startIndex: number,
  texts: string[],
): CardText {
  const cells = [...card[row]];
  cells.splice(startIndex, texts.length, ...texts);
  return {...card, [row]: cells};
}

export function sumPars(
  card: CardText,
  holeNumbers: readonly number[],
): number {
  return holeNumbers
    .map(number => getCellText(card, 'par', number))
    .filter(text => isValidCellText('par', text))
    .reduce((sum, text) => sum + Number(text), 0);
}

export function findCardProblems(card: CardText): CardProblem[] {
  return [
    ...CARD_ROWS.flatMap(row => findInvalidCells(card, row)),
    ...findDuplicateIndexes(card),
  ];
}

export function hasCellProblem(
  problems: CardProblem[],
  row: CardRow,
  holeNumber: number,
): boolean {
  return problems.some(
    problem => problem.row === row && problem.holeNumbers.includes(holeNumber),
  );
}

function findInvalidCells(card: CardText, row: CardRow): CardProblem[] {
  const invalidHoles = HOLE_NUMBERS.filter(
    number => !isValidCellText(row, getCellText(card, row, number)),
  );
  const isBlank = (number: number) => getCellText(card, row, number) === '';
  const groups = [
    {kind: 'range', holeNumbers: invalidHoles.filter(n => !isBlank(n))},
    {kind: 'blank', holeNumbers: invalidHoles.filter(isBlank)},
  ] as const;
  return groups
    .filter(({holeNumbers}) => holeNumbers.length > 0)
    .map(({kind, holeNumbers}) => ({
      row,
      kind,
      holeNumbers,
      message: translate(`setup.errors.${row}.${kind}`, {
        count: holeNumbers.length,
        holes: formatHoleList(holeNumbers),
      }),
    }));
}

function findDuplicateIndexes(card: CardText): CardProblem[] {
  const holes = toHoles(card);
  return HOLE_NUMBERS.flatMap(strokeIndex => {
    const holeNumbers = holes
      .filter(hole => hole.strokeIndex === strokeIndex)
      .map(hole => hole.number);
    if (holeNumbers.length < 2) {
      return [];
    }
    const message = translate('setup.errors.strokeIndex.duplicate', {
      strokeIndex,
      holes: formatHoleList(holeNumbers),
    });
    return {row: 'strokeIndex', kind: 'duplicate', holeNumbers, message};
  });
}

/** "3", "3 and 7", or "3, 7 and 12". */
function formatHoleList(holeNumbers: number[]): string {
  const last = String(holeNumbers.at(-1));
  const others = holeNumbers.slice(0, -1).join(', ');
  return others ? translate('setup.list', {others, last}) : last;
}
