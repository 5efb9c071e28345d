/** Longer than the usual delay, for a player that reports no program date-time. */
export const ASSUMED_DELAY_MS = 20_000;

const MAX_PLAUSIBLE_DELAY_MS = 10 * 60_000;

/**
 * Returns when the frame on screen was recorded. `reportedTime` is the player's program
 * date-time: react-native-video gives it in milliseconds on Android and in seconds on iOS, and
 * gives a placeholder until it is known.
 */
export function getProgramTimeMs(
  reportedTime: number | undefined,
  serverTimeMs: number,
): number {
  const candidates =
    reportedTime === undefined ? [] : [reportedTime, reportedTime * 1000];
  return (
    candidates.find(
      timeMs => Math.abs(serverTimeMs - timeMs) < MAX_PLAUSIBLE_DELAY_MS,
    ) ?? serverTimeMs - ASSUMED_DELAY_MS
  );
}
