import type {MatchTerms} from './types';

/**
 * The most net bets that one side can win in Degenerate mode. Rows are press
 * triggers 1-4. Columns are starting holes 1-9, which equal holes 10-18.
 * `benchmarks/worstCase.ts` derives them by searching all 3^18 results.
 */
const WITH_TOTAL_PRESSES = [
  [601, 591, 591, 586, 563, 569, 586, 598, 598],
  [55, 57, 54, 56, 55, 59, 50, 52, 49],
  [19, 19, 19, 19, 19, 19, 19, 19, 19],
  [12, 12, 12, 12, 12, 13, 12, 12, 12],
];
const WITHOUT_TOTAL_PRESSES = [83, 19, 7, 5];

/** Returns the most stakes that Degenerate auto-presses can move in a round. */
export function getWorstCaseStakeCount({
  pressTrigger,
  autoPressTotal,
  startingHole,
}: Pick<MatchTerms, 'pressTrigger' | 'autoPressTotal' | 'startingHole'>) {
  const stakeCount = autoPressTotal
    ? WITH_TOTAL_PRESSES[pressTrigger - 1]?.[(startingHole - 1) % 9]
    : WITHOUT_TOTAL_PRESSES[pressTrigger - 1];
  if (stakeCount === undefined) {
    throw new RangeError(
      `pressTrigger must be 1-4 and startingHole 1-18, got ${pressTrigger} and ${startingHole}`,
    );
  }
  return stakeCount;
}
