import {evaluateRound, type RoundInput} from 'domain/nassau';
import {buildScores, buildSingles} from 'test/nassau';

import {getCurrentHole} from './progress';

const getHole = (round: RoundInput) =>
  getCurrentHole(round.scores, evaluateRound(round));

describe('getCurrentHole', () => {
  it('starts on the starting hole', () => {
    expect(getHole(buildSingles('', {startingHole: 10}))).toBe(10);
  });

  it('stays on a hole that only some players have scored', () => {
    expect(getHole(buildSingles('', {scores: buildScores('a', [4])}))).toBe(1);
  });

  it('moves past a skipped hole', () => {
    expect(getHole(buildSingles('A.B'))).toBe(4);
  });

  it('wraps from hole 18 to hole 1', () => {
    expect(
      getHole(buildSingles('.........HHHHHHHHH', {startingHole: 10})),
    ).toBe(1);
  });

  it('returns to a skipped hole after the last', () => {
    expect(getHole(buildSingles('H.HHHHHHHHHHHHHHHH'))).toBe(2);
  });

  it('returns null when every hole is decided', () => {
    expect(getHole(buildSingles('H'.repeat(18)))).toBeNull();
  });
});
