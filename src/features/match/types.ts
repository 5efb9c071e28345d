import type {EarlyEnd, MatchResult, Side} from 'domain/nassau';

export type MatchPlayer = {id: string; name: string; team: Side};

/** An evaluated round or duel, with what its labels need. */
export type Match = {
  result: MatchResult;
  players: readonly MatchPlayer[];
  /** An ISO 4217 code. */
  currency: string;
  isFinished: boolean;
  earlyEnd: EarlyEnd | null;
};
