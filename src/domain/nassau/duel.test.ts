import {buildCard, buildScores, buildTerms, getBet} from 'test/nassau';

import {
  canPlayDuel,
  type DuelFormat,
  type DuelInput,
  evaluateDuel,
  getDuelSideSize,
  type SideInput,
} from '.';

type Card = (number | 'X' | null)[];

function buildSide(
  prefix: string,
  cards: Card[],
  handicapIndexes: number[] = [],
): SideInput {
  return {
    players: cards.map((_, index) => ({
      id: `${prefix}${index + 1}`,
      handicapIndex: handicapIndexes[index] ?? 0,
    })),
    scores: cards.flatMap((card, index) =>
      buildScores(`${prefix}${index + 1}`, card),
    ),
  };
}

function buildDuel(
  format: DuelFormat,
  cardsA: Card[],
  cardsB: Card[],
): DuelInput {
  return {
    ...buildTerms(),
    format,
    sideA: buildSide('a', cardsA),
    sideB: buildSide('b', cardsB),
  };
}

/** Each list holds one hole's score for every player on a side. */
function decideFirstHole(format: DuelFormat, sideA: Card, sideB: Card) {
  const toCards = (entries: Card) => entries.map(entry => [entry]);
  return evaluateDuel(buildDuel(format, toCards(sideA), toCards(sideB)))
    .holeResults[0];
}

describe('formats', () => {
  it('counts the lower net in Two-man Best Ball', () => {
    expect(decideFirstHole('bestBall2', [3, 9], [4, 4])).toBe('A');
  });

  it('counts the lowest net in Best Ball of Four', () => {
    expect(decideFirstHole('bestBall4', [4, 4, 4, 4], [9, 9, 9, 3])).toBe('B');
  });

  it('adds the two lowest nets in Aggregate Best Two', () => {
    expect(decideFirstHole('aggregate2', [3, 6, 6, 6], [9, 4, 9, 4])).toBe('B');
  });

  it('makes an aggregate side with one holed score lose to a side with two', () => {
    expect(decideFirstHole('aggregate2', [2, 'X'], [15, 15])).toBe('B');
  });

  it('halves an aggregate hole when both sides are short', () => {
    expect(decideFirstHole('aggregate2', [2, 'X'], ['X', 'X'])).toBe('halved');
  });

  it('leaves a hole undecided while one player of eight has no score', () => {
    expect(
      decideFirstHole('bestBall4', [3, 3, 3, 3], [5, 5, 5, null]),
    ).toBeNull();
  });
});

it('takes strokes off the lowest player across both groups', () => {
  const {strokesByPlayer} = evaluateDuel({
    ...buildDuel('bestBall2', [], []),
    sideA: buildSide('a', [[], []], [10, 14]),
    sideB: buildSide('b', [[], []], [20, 6]),
  });

  const totals = Object.values(strokesByPlayer).map(strokes =>
    strokes.reduce((sum, count) => sum + count),
  );
  expect(totals).toEqual([4, 8, 14, 0]);
});

it('ignores the scores of players who sit the duel out', () => {
  const duel = buildDuel('bestBall2', [[5], [5]], [[4], [4]]);
  const scores = [...duel.sideA.scores, ...buildScores('a3', [1])];

  const result = evaluateDuel({...duel, sideA: {...duel.sideA, scores}});

  expect(result.holeResults[0]).toBe('B');
});

describe('a group five holes behind', () => {
  const ahead = [4, 4, 4, 4, 4, 4, 4];
  const behind = [5, 5];
  const result = evaluateDuel(
    buildDuel('bestBall2', [ahead, ahead], [behind, behind]),
  );

  it('counts only the holes that both groups have played', () => {
    expect(getBet(result, 'front')).toMatchObject({
      margin: 2,
      holesRemaining: 7,
    });
  });

  it("still reports the leading group's net", () => {
    expect(result.sideScores.A[6]?.net).toBe(4);
    expect(result.sideScores.B[6]).toBeNull();
  });
});

it('pays the stake to each of four opponents', () => {
  const getCards = (side: 'A' | 'B') =>
    Array.from({length: 4}, () => buildCard('AAAAA', side));

  const result = evaluateDuel(
    buildDuel('bestBall4', getCards('A'), getCards('B')),
  );

  expect(result.netCentsByPlayer).toMatchObject({a1: 4000, b4: -4000});
});

it.each<[DuelFormat, number, number, boolean]>([
  ['bestBall2', 2, 4, true],
  ['bestBall2', 4, 2, true],
  ['bestBall4', 4, 4, true],
  ['bestBall4', 4, 2, false],
  ['bestBall4', 2, 2, false],
  ['aggregate2', 2, 2, true],
  ['aggregate2', 2, 4, false],
  ['aggregate2', 4, 2, false],
])(
  '%s created by a group of %d is playable by a group of %d: %s',
  (format, creatorSize, groupSize, expected) => {
    const sideSize = getDuelSideSize(format, creatorSize);

    expect(canPlayDuel(format, sideSize, groupSize)).toBe(expected);
  },
);
