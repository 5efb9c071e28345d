import {clockSlice, serverTimeSampled} from './clockSlice';

it('takes the midpoint of a request as the moment of the server time', () => {
  const sample = {sentAtMs: 600_000, serverTimeMs: 100, receivedAtMs: 600_200};

  expect(clockSlice.reducer({offsetMs: 0}, serverTimeSampled(sample))).toEqual({
    offsetMs: -600_000,
  });
});

it('keeps an offset that a slow response does not contradict', () => {
  const sample = {sentAtMs: 0, serverTimeMs: 1050, receivedAtMs: 12_000};

  expect(
    clockSlice.reducer({offsetMs: 1000}, serverTimeSampled(sample)),
  ).toEqual({offsetMs: 1000});
});
