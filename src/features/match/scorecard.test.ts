import type {RoundInput} from 'domain/nassau';
import {buildMatch} from 'test/buildMatch';
import {buildFourBall, buildScores, buildSingles} from 'test/nassau';

import {getScorecard, type Nine} from './scorecard';

function getCard(round: RoundInput, nine: Nine = 'front') {
  return getScorecard(round, buildMatch(round), nine);
}

function getFirstRow(card: (number | 'X' | null)[], nine?: Nine) {
  return getCard(buildSingles('', {scores: buildScores('a', card)}), nine)
    .rows[0];
}

// Hole 1 is a par 5 with stroke index 3, so only Sam gets a stroke on it.
const FIRST_HOLE = buildFourBall(
  {
    scores: [
      ...buildScores('a1', [5]),
      ...buildScores('a2', [6]),
      ...buildScores('b1', [5]),
      ...buildScores('b2', [5]),
    ],
  },
  [0, 0, 0, 3],
);

it.each([
  [3, 'doubleCircle'],
  [4, 'circle'],
  [5, null],
  [6, 'square'],
  [9, 'doubleSquare'],
])('marks %i on a par 5 with %s', (gross, expectedMark) => {
  expect(getFirstRow([gross])?.cells[0]?.mark).toBe(expectedMark);
});

it('tints only the score that won the hole', () => {
  const {rows} = getCard(FIRST_HOLE);

  expect(rows.map(row => row.cells[0]?.isWinner)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

it('reads a cell aloud with its stroke, net and result', () => {
  expect(getCard(FIRST_HOLE).rows[3]?.cells[0]?.spokenText).toBe(
    'Sam, hole 1, 5, 1 stroke, net 4, won the hole',
  );
});

it('marks a total that leaves out a pick-up', () => {
  expect(getFirstRow([5, 'X', 4])?.nineTotal).toBe('9+');
});

it('adds both nines once the other nine has a score', () => {
  expect(getFirstRow(Array(10).fill(4), 'back')).toMatchObject({
    nineTotal: '4',
    roundTotal: '40',
  });
});

it("follows the nine's base bet in the match row", () => {
  const {matchCells} = getCard(buildSingles('ABB'));

  expect(matchCells.slice(0, 4).map(cell => cell.text)).toEqual([
    'A1',
    'AS',
    'B1',
    '',
  ]);
});
