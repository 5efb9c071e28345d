import {
  ASSUMED_DELAY_MS,
  getOverlayTimeMs,
  getProgramTimeMs,
} from './programTime';

const NOW_MS = Date.parse('2027-01-10T09:41:00Z');

it('reads a time in milliseconds, as Android reports it', () => {
  expect(getProgramTimeMs(NOW_MS - 11_000, NOW_MS)).toBe(NOW_MS - 11_000);
});

it('reads a time in seconds, as iOS reports it', () => {
  expect(getProgramTimeMs(NOW_MS / 1000 - 11, NOW_MS)).toBe(NOW_MS - 11_000);
});

it.each([undefined, 0, NaN, -9.2e18])(
  'assumes a delay when the player reports %p',
  time => {
    expect(getProgramTimeMs(time, NOW_MS)).toBe(NOW_MS - ASSUMED_DELAY_MS);
  },
);

it.each([
  ['playing', NOW_MS - 11_000],
  ['loading', NOW_MS - ASSUMED_DELAY_MS],
  ['reconnecting', Infinity],
] as const)('gives the overlay its time while %s', (status, expectedTimeMs) => {
  expect(
    getOverlayTimeMs({status, playlistUrl: null}, NOW_MS - 11_000, NOW_MS),
  ).toBe(expectedTimeMs);
});
