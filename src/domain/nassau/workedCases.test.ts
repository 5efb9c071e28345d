import {evaluateSingles} from 'test/nassau';
import workedCases from 'test/nassau/bets.json';

import type {RoundInput} from './types';

it.each(workedCases)('$name', ({holeWinners, rules, expectedBets}) => {
  const {bets} = evaluateSingles(holeWinners, rules as Partial<RoundInput>);

  const betsByKey = [...bets].sort((a, b) => (a.key < b.key ? -1 : 1));
  expect(betsByKey).toMatchObject(expectedBets);
});
