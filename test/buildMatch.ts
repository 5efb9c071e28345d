import {evaluateRound, type RoundInput} from 'domain/nassau';
import type {Match} from 'features/match';

const NAMES: Record<string, string> = {
  a: 'Maya',
  b: 'Sam',
  a1: 'Maya',
  a2: 'Theo',
  b1: 'Jordan',
  b2: 'Sam',
};

/** Evaluates a round from test/nassau, in dollars and with named players. */
export function buildMatch(
  round: RoundInput,
  overrides: Partial<Match> = {},
): Match {
  return {
    result: evaluateRound(round),
    players: round.players.map(({id, team}) => ({
      id,
      team,
      name: NAMES[id] ?? id,
    })),
    currency: 'USD',
    isFinished: false,
    earlyEnd: null,
    ...overrides,
  };
}
