import {
  getPlayOrder,
  isScoreEntered,
  type MatchResult,
  type Score,
} from 'domain/nassau';

/** Returns the last hole in play order that has any score, or null. */
export function getLastScoredHole(
  scores: readonly Score[],
  startingHole: number,
): number | null {
  const scoredHoles = new Set(
    scores.filter(isScoreEntered).map(score => score.hole),
  );
  return (
    getPlayOrder(startingHole)
      .filter(hole => scoredHoles.has(hole))
      .pop() ?? null
  );
}

/**
 * Returns the hole that the group is on: the first undecided one from the last
 * with any score, then any that were skipped. Null when all 18 are decided.
 */
export function getCurrentHole(
  scores: readonly Score[],
  {holeResults, startingHole}: MatchResult,
): number | null {
  const searchStart = getLastScoredHole(scores, startingHole) ?? startingHole;
  return getPlayOrder(searchStart).find(hole => !holeResults[hole - 1]) ?? null;
}
