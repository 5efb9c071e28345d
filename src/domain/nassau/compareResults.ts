import type {Bet, MatchResult} from './types';

export type ResultChange = {
  addedPresses: Bet[];
  removedPresses: Bet[];
  /** Bets in both results whose winner changed, as they are afterwards. */
  changedBets: Bet[];
  /** The net afterwards minus the net before. Closed bets only. */
  netChangeCentsByPlayer: Record<string, number>;
};

/** Returns the presses and the money that an edit changed. */
export function compareResults(
  before: MatchResult,
  after: MatchResult,
): ResultChange {
  const betsBefore = new Map(before.bets.map(bet => [bet.key, bet]));
  const keysAfter = new Set(after.bets.map(bet => bet.key));
  return {
    addedPresses: after.bets.filter(bet => !betsBefore.has(bet.key)),
    removedPresses: before.bets.filter(bet => !keysAfter.has(bet.key)),
    changedBets: after.bets.filter(bet => {
      const betBefore = betsBefore.get(bet.key);
      return betBefore !== undefined && betBefore.result !== bet.result;
    }),
    netChangeCentsByPlayer: Object.fromEntries(
      Object.entries(after.netCentsByPlayer).map(([playerId, cents]) => [
        playerId,
        cents - (before.netCentsByPlayer[playerId] ?? 0),
      ]),
    ),
  };
}
