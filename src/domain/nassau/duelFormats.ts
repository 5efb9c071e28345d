import type {DuelFormat, MatchResult} from './types';

export const DUEL_FORMATS: readonly DuelFormat[] = [
  'bestBall2',
  'bestBall4',
  'aggregate2',
];

/** Returns how many players each side fields when the creating group has `groupSize`. */
export function getDuelSideSize(format: DuelFormat, groupSize: number): number {
  return {bestBall2: 2, bestBall4: 4, aggregate2: groupSize}[format];
}

/**
 * Tests whether a group can field a side of `sideSize`. Only Two-man Best Ball
 * lets a group leave players out.
 */
export function canPlayDuel(
  format: DuelFormat,
  sideSize: number,
  groupSize: number,
): boolean {
  return format === 'bestBall2'
    ? groupSize >= sideSize
    : groupSize === sideSize;
}

/** A duel that finishes with undecided holes ended early, and its live bets are void. */
export function getDuelEarlyEnd({holeResults}: MatchResult): 'void' | null {
  return holeResults.includes(null) ? 'void' : null;
}
