import {evaluateSingles} from 'test/nassau';

import {formatBetHoles, formatUnscoredHoles} from './holeLabels';

describe('formatUnscoredHoles', () => {
  it.each([
    ['HHHHHH.HHHHHHHHHHH', 'Hole 7 unscored'],
    ['HHHHHHHHHHHHHHH', 'Holes 16–18 unscored'],
    ['HHH.HHHHHHHHHHH', 'Holes 4, 16–18 unscored'],
    ['HHHHHHHHHHHHHHHHHH', null],
  ])('describes "%s" as %s', (holeWinners, expected) => {
    const {holeResults} = evaluateSingles(holeWinners);

    expect(formatUnscoredHoles(holeResults)).toBe(expected);
  });
});

describe('formatBetHoles', () => {
  it.each([
    ['front', 3, 9, 'Holes 3–9'],
    ['front', 9, 9, 'Hole 9'],
    ['total', 12, 9, 'Holes 12–18, 1–9'],
    ['back', 18, 10, 'Holes 18, 10'],
  ] as const)(
    'describes %s from %i to %i as %s',
    (segment, startHole, endHole, expected) => {
      expect(formatBetHoles({segment, startHole, endHole})).toBe(expected);
    },
  );
});
