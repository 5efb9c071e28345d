import type {Playback} from './playback';

/** Longer than the usual delay, for a player that reports no program date-time. */
export const ASSUMED_DELAY_MS = 20_000;

// Any time in seconds, and any placeholder, is lower than this.
const MIN_PROGRAM_TIME_MS = Date.UTC(2020, 0);

/**
 * Returns when the frame on screen was recorded. `reportedTime` is the player's program
 * date-time: react-native-video gives it in milliseconds on Android and in seconds on iOS, and
 * gives a placeholder until it is known.
 */
export function getProgramTimeMs(
  reportedTime: number | undefined,
  nowMs: number,
): number {
  const candidates =
    reportedTime === undefined ? [] : [reportedTime, reportedTime * 1000];
  return (
    candidates.find(timeMs => timeMs > MIN_PROGRAM_TIME_MS) ??
    nowMs - ASSUMED_DELAY_MS
  );
}

/** Returns the time whose scores the overlay shows. With no picture, it shows the latest. */
export function getOverlayTimeMs(
  {status}: Playback,
  programTimeMs: number,
  nowMs: number,
): number {
  if (status === 'playing') {
    return programTimeMs;
  }
  return status === 'loading' ? nowMs - ASSUMED_DELAY_MS : Infinity;
}
