import type {EarlyEnd, MatchResult} from 'domain/nassau';

import type {Match} from './types';

type MatchRound = Pick<Match, 'players' | 'currency'> & {
  settlement: {earlyEnd: EarlyEnd | null} | null;
};

/** Pairs a round, or a snapshot of one, with its `evaluateRound` result. */
export function toMatch(
  {players, currency, settlement}: MatchRound,
  result: MatchResult,
): Match {
  return {
    result,
    players,
    currency,
    isFinished: settlement !== null,
    earlyEnd: settlement?.earlyEnd ?? null,
  };
}
