import {evaluateSingles} from 'test/nassau';

import {getBranches} from './betTree';

// front has the presses front/3 and front/5; front/3 has front/3/5.
const branchesByKey = getBranches(
  evaluateSingles('AAAA', {autoPressMode: 'degenerate'}).bets,
);

it("continues a parent's line past the presses of an earlier child", () => {
  expect(branchesByKey.get('front/3/5')?.continuingDepths).toEqual([0]);
});

it("ends a parent's line at its last press", () => {
  expect(branchesByKey.get('front/5')).toEqual({
    continuingDepths: [],
    hasPresses: false,
  });
});
