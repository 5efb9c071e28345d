import {formatMoney, formatNet} from './money';

it("formats whole units in the round's currency", () => {
  expect(formatMoney(1_000_000, 'EUR')).toBe('€10,000');
});

it.each([
  [2000, '+$20'],
  [-2000, '−$20'],
  [0, 'Even'],
])('formats a net of %i cents as %s', (cents, expected) => {
  expect(formatNet(cents, 'USD')).toBe(expected);
});
