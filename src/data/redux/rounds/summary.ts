import {z} from 'zod';

import type {Round} from './types';

/** What Home lists of a past round, without loading the round itself. */
export const roundSummarySchema = z.object({
  id: z.string(),
  courseName: z.string(),
  createdAt: z.string(),
  /** `active` marks a round that was left unfinished. */
  status: z.enum(['active', 'finished']),
  format: z.enum(['singles', 'fourball']),
  currency: z.string(),
  stakeCents: z.number(),
  role: z.enum(['host', 'player', 'viewer']),
  ownPlayerId: z.string().nullable(),
  duelId: z.string().nullable(),
  players: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      team: z.enum(['A', 'B']),
      netCents: z.number(),
    }),
  ),
});

export type RoundSummary = z.infer<typeof roundSummarySchema>;

export function summarizeRound(round: Round): RoundSummary {
  return {
    id: round.id,
    courseName: round.courseName,
    createdAt: round.createdAt,
    status: round.status,
    format: round.format,
    currency: round.currency,
    stakeCents: round.stakeCents,
    role: round.role,
    ownPlayerId: round.membership?.playerId ?? null,
    duelId: round.duel?.id ?? null,
    players: round.players.map(({id, name, team}) => ({
      id,
      name,
      team,
      netCents: round.settlement?.netCentsByPlayer[id] ?? 0,
    })),
  };
}
