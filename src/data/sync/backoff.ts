const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Maps a count of consecutive failures, from 1, to the delay before the next attempt. */
export type Backoff = (failureCount: number) => number;

/** Doubles from 1 s to 30 s. Jitter spreads out the clients that failed together. */
export const getBackoffDelayMs: Backoff = failureCount => {
  const ceilingMs = Math.min(
    MAX_DELAY_MS,
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
  );
  return ceilingMs * (0.5 + Math.random() / 2);
};
