import {formatToPar} from './formatToPar';

it.each([
  [1, 'Hole in one'],
  [2, '3 under'],
  [3, 'Eagle'],
  [5, 'Par'],
  [7, 'Double bogey'],
  [9, '4 over'],
])('calls %i on a par 5 "%s"', (gross, expected) => {
  expect(formatToPar(gross, 5)).toBe(expected);
});
