import {
  buildFourBall,
  buildScores,
  buildSingles,
  evaluateSingles,
} from 'test/nassau';

import {evaluateRound, getPlayOrder, getUnscoredRanges} from '.';

type Entry = number | 'X' | null;

function evaluateFirstHole(entries: Entry[], handicapIndexes?: number[]) {
  const round = buildFourBall({}, handicapIndexes);
  const result = evaluateRound({
    ...round,
    scores: round.players.flatMap((player, index) =>
      buildScores(player.id, [entries[index] ?? null]),
    ),
  });
  return {outcome: result.holeResults[0], scoreA: result.sideScores.A[0]};
}

describe('hole results', () => {
  it("counts each team's better net", () => {
    expect(evaluateFirstHole([3, 9, 4, 4]).outcome).toBe('A');
  });

  it('halves equal nets', () => {
    expect(evaluateFirstHole([4, 9, 4, 5]).outcome).toBe('halved');
  });

  it('subtracts handicap strokes from the gross', () => {
    expect(evaluateFirstHole([4, 4, 5, 4], [0, 0, 0, 18]).outcome).toBe('B');
  });

  it('is undecided until every player has a score', () => {
    expect(evaluateFirstHole([3, 3, 9, null]).outcome).toBeNull();
  });

  it('makes pick-ups lose to any holed score', () => {
    expect(evaluateFirstHole(['X', 'X', 15, 'X']).outcome).toBe('B');
  });

  it('halves a hole on which everyone picked up', () => {
    expect(evaluateFirstHole(['X', 'X', 'X', 'X']).outcome).toBe('halved');
  });

  it('treats a cleared score as missing', () => {
    const round = buildSingles('A');
    const scores = round.scores.map(score =>
      score.playerId === 'b' ? {...score, gross: null} : score,
    );

    expect(evaluateRound({...round, scores}).holeResults[0]).toBeNull();
  });

  it('names the player whose net counted', () => {
    expect(evaluateFirstHole([5, 4, 4, 4]).scoreA).toEqual({
      net: 4,
      countedPlayerIds: ['a2'],
    });
  });

  it('names both partners when their nets tie', () => {
    expect(evaluateFirstHole([4, 4, 5, 5]).scoreA?.countedPlayerIds).toEqual([
      'a1',
      'a2',
    ]);
  });
});

describe('getPlayOrder', () => {
  it('wraps from hole 18 to hole 1', () => {
    expect(getPlayOrder(17).slice(0, 4)).toEqual([17, 18, 1, 2]);
  });

  it('keeps the front to holes 1-9 when play starts inside it', () => {
    expect(getPlayOrder(5, 'front')).toEqual([5, 6, 7, 8, 9, 1, 2, 3, 4]);
  });
});

describe('getUnscoredRanges', () => {
  it('groups consecutive holes', () => {
    const {holeResults} = evaluateSingles('HHH.HHHHHHHHHHH');

    expect(getUnscoredRanges(holeResults)).toEqual([
      {first: 4, last: 4},
      {first: 16, last: 18},
    ]);
  });

  it('is empty for a complete card', () => {
    const {holeResults} = evaluateSingles('H'.repeat(18));

    expect(getUnscoredRanges(holeResults)).toEqual([]);
  });
});
