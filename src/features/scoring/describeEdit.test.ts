import {buildMatch} from 'test/buildMatch';
import {buildSingles} from 'test/nassau';

import {describeEdit} from './describeEdit';

function describeChange(before: string, after: string, hole: number) {
  const evaluate = (holeWinners: string) =>
    buildMatch(
      buildSingles(holeWinners, {
        autoPressMode: 'standard',
        autoPressTotal: false,
      }),
    );
  return describeEdit(evaluate(before), evaluate(after), hole);
}

it('says nothing while the hole stays undecided', () => {
  expect(describeChange('A', 'A.', 2)).toBeNull();
});

it('names the winner and the press that opened', () => {
  expect(describeChange('A', 'AA', 2)).toMatchObject({
    headline: 'Maya wins hole 2',
    detail: 'Press opens · Front, Holes 3–9',
  });
});

it('names the money of a bet that the hole closed', () => {
  expect(describeChange('HHHHHHHH', 'HHHHHHHHB', 9)?.detail).toBe('Sam +$10');
});

it('names the press that a correction removed', () => {
  expect(describeChange('AAH', 'AHH', 2)).toMatchObject({
    headline: 'Corrected · Hole 2 halved',
    detail: 'Press removed: Front, Holes 3–9 · No money moved',
  });
});

it('gives the money that a correction moved', () => {
  expect(describeChange('HHHHHHHHA', 'HHHHHHHHB', 9)?.detail).toBe('Sam +$20');
});

it('says when a correction changed no bet', () => {
  expect(describeChange('A', 'H', 1)?.detail).toBe(
    'No presses or money changed',
  );
});
