import {z} from 'zod';

import type {ConfirmedRound, Notice, PendingOp, StoredRound} from './types';

/**
 * Checks only that the value is an object. For data that the app just displays
 * or sends on, so that a value from a newer server cannot make rounds unreadable.
 */
export function anyObject<Value>() {
  return z.custom<Value>(value => typeof value === 'object' && value !== null);
}

const cellSchema = z.object({
  playerId: z.string(),
  hole: z.number(),
  gross: z.number().nullable(),
  isPickedUp: z.boolean(),
  updatedAt: z.string(),
});

const scoreSchema = cellSchema.extend({
  operationId: z.string(),
  enteredByName: z.string().nullable(),
});

const pressSchema = z.object({parentKey: z.string(), startHole: z.number()});

export const matchRulesShape = {
  stakeCents: z.number(),
  autoPressMode: z.enum(['off', 'standard', 'degenerate']),
  pressTrigger: z.number(),
  autoPressTotal: z.boolean(),
  allowancePct: z.number(),
  startingHole: z.number(),
  holes: z.array(
    z.object({number: z.number(), par: z.number(), strokeIndex: z.number()}),
  ),
};

const confirmedRoundSchema: z.ZodType<ConfirmedRound> = z.object({
  id: z.string(),
  code: z.string().nullable(),
  revision: z.number(),
  status: z.enum(['active', 'finished']),
  courseName: z.string(),
  format: z.enum(['singles', 'fourball']),
  currency: z.string(),
  ...matchRulesShape,
  playersMayScore: z.boolean(),
  joinRole: z.enum(['player', 'viewer']),
  createdAt: z.string(),
  finishedAt: z.string().nullable(),
  cardUpdatedAt: z.string().nullable(),
  players: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      handicapIndex: z.number(),
      team: z.enum(['A', 'B']),
      isClaimed: z.boolean(),
    }),
  ),
  scores: z.array(scoreSchema),
  lateScores: z.array(scoreSchema),
  manualPresses: z.array(pressSchema),
  termChanges: z.array(anyObject<ConfirmedRound['termChanges'][number]>()),
  settlement: anyObject<ConfirmedRound['settlement']>().nullable(),
  membership: anyObject<ConfirmedRound['membership']>().nullable(),
  live: anyObject<ConfirmedRound['live']>().nullable(),
  duel: anyObject<ConfirmedRound['duel']>().nullable(),
});

type Payload<Type> = Extract<
  PendingOp,
  {type: Type; payload: unknown}
>['payload'];

const operationSchema = z.object({id: z.string(), createdAt: z.string()});

const pendingOpSchema: z.ZodType<PendingOp> = z.discriminatedUnion('type', [
  operationSchema.extend({
    type: z.literal('create'),
    payload: anyObject<Payload<'create'>>(),
  }),
  operationSchema.extend({
    type: z.literal('update'),
    payload: anyObject<Payload<'update'>>(),
  }),
  operationSchema.extend({
    type: z.literal('finish'),
    payload: anyObject<Payload<'finish'>>(),
  }),
  operationSchema.extend({type: z.literal('score'), payload: cellSchema}),
  operationSchema.extend({
    type: z.enum(['press', 'cancelPress']),
    payload: pressSchema,
  }),
  operationSchema.extend({type: z.enum(['reopen', 'delete'])}),
]);

export const storedRoundSchema: z.ZodType<StoredRound> = z.object({
  confirmed: confirmedRoundSchema,
  outbox: z.array(pendingOpSchema),
  isPaused: z.boolean(),
  notices: z.array(anyObject<Notice>()),
});
