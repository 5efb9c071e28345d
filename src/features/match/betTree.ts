import type {Bet} from 'domain/nassau';

/** The lines that join one row of a bet tree to its neighbours. */
export type Branches = {
  /** The depths, above this bet's own, of the bets that have a press further down. */
  continuingDepths: number[];
  hasPresses: boolean;
};

/** Returns the branches of each bet by key. `bets` must be in tree order. */
export function getBranches(bets: readonly Bet[]): Map<string, Branches> {
  const lastPressKeyByParent = new Map(
    bets.map(bet => [bet.parentKey, bet.key]),
  );
  const branchesByKey = new Map<string, Branches>();
  for (const {key, parentKey, depth} of bets) {
    const parentBranches = parentKey ? branchesByKey.get(parentKey) : undefined;
    const inheritedDepths = parentBranches?.continuingDepths ?? [];
    const hasLaterSibling =
      parentKey !== null && lastPressKeyByParent.get(parentKey) !== key;
    branchesByKey.set(key, {
      continuingDepths: hasLaterSibling
        ? [...inheritedDepths, depth - 1]
        : inheritedDepths,
      hasPresses: lastPressKeyByParent.has(key),
    });
  }
  return branchesByKey;
}
