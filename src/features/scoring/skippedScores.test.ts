import type {RoundInput} from 'domain/nassau';
import {buildMatch} from 'test/buildMatch';
import {buildScores, buildSingles} from 'test/nassau';

import {findSkippedScores} from './skippedScores';

function getMessage(round: RoundInput, shownHole: number) {
  return findSkippedScores(round.scores, buildMatch(round), shownHole)?.message;
}

const SAM_MISSING_ON_2 = buildSingles('', {
  scores: [...buildScores('a', [4, 4]), ...buildScores('b', [4])],
});

it('names the player missing from a hole that the panel has passed', () => {
  expect(getMessage(SAM_MISSING_ON_2, 3)).toBe('Hole 2 needs Sam');
});

it('does not name the hole being scored', () => {
  expect(getMessage(SAM_MISSING_ON_2, 2)).toBeUndefined();
});

it('does not name the hole in progress while an earlier one is shown', () => {
  expect(getMessage(SAM_MISSING_ON_2, 1)).toBeUndefined();
});

it('counts the further skipped holes', () => {
  expect(getMessage(buildSingles('A..B'), 5)).toBe(
    'Hole 2 needs everyone · 1 more',
  );
});
