import {formatAge, formatDate, formatDay} from './dates';

const NOW = new Date(2027, 0, 10, 12);

function buildTimestamp(minutesBeforeNow: number) {
  return new Date(NOW.getTime() - minutesBeforeNow * 60_000).toISOString();
}

it.each([
  [-3, 'just now'],
  [0.5, 'just now'],
  [59, '59 min ago'],
  [150, '2 h ago'],
])('formats an age of %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatAge(buildTimestamp(minutes), NOW)).toBe(expectedText);
});

it.each([
  [11 * 60, 'Today'],
  [13 * 60, 'Yesterday'],
])(
  'names the local day of a time %d minutes before noon',
  (minutes, expectedText) => {
    expect(formatDay(buildTimestamp(minutes), NOW)).toBe(expectedText);
  },
);

it('adds the year to a date in another year', () => {
  expect(formatDate(new Date(2026, 11, 27).toISOString(), NOW)).toContain(
    '2026',
  );
});
