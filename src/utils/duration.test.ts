import {formatDuration} from './duration';

it.each([
  [7.4, '0:07'],
  [59.6, '1:00'],
  [3599, '59:59'],
  [3852, '1:04:12'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
