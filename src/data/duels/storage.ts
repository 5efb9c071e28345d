// Each duel has its own storage key, so saving one costs nothing for the rest.

import {z} from 'zod';

import {readStoredJson} from 'data/redux/persistence';
import {anyObject, matchRulesShape} from 'data/redux/rounds/schema';
import type {AppThunk} from 'data/redux/store';

import {duelActions, selectDuel} from './slice';
import type {Duel} from './types';

const STORAGE_VERSION = 1;

const groupSchema = z.object({
  players: z.array(
    z.object({id: z.string(), name: z.string(), handicapIndex: z.number()}),
  ),
  scores: z.array(
    z.object({
      playerId: z.string(),
      hole: z.number(),
      gross: z.number().nullable(),
      isPickedUp: z.boolean(),
    }),
  ),
  roundRevision: z.number(),
  isFinished: z.boolean(),
  isDeleted: z.boolean(),
});

const duelSchema: z.ZodType<Duel> = z.object({
  ...matchRulesShape,
  id: z.string(),
  code: z.string(),
  status: z.enum(['open', 'linked', 'finished', 'underReview', 'void']),
  revision: z.number(),
  format: z.enum(['bestBall2', 'bestBall4', 'aggregate2']),
  courseName: z.string(),
  currency: z.string(),
  createdAt: z.string(),
  sideA: groupSchema,
  sideB: groupSchema.nullable(),
  settlement: anyObject<Duel['settlement']>().nullable(),
});

const storedDuelSchema = z
  .object({version: z.literal(STORAGE_VERSION), duel: duelSchema})
  .nullable();

function getStorageKey(duelId: string): string {
  return `duel:${duelId}`;
}

/** Loads a duel from storage. Does nothing for one that is loaded or unknown. */
export function loadDuel(duelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (selectDuel(getState(), duelId)) {
      return;
    }
    const stored = await readStoredJson(
      getStorageKey(duelId),
      storedDuelSchema,
      context,
    ).catch(context.reportError);
    if (stored) {
      dispatch(duelActions.snapshotReceived(stored.duel));
    }
  };
}

export function saveDuel(duelId: string): AppThunk {
  return (_dispatch, getState, {storage, reportError}) => {
    const duel = selectDuel(getState(), duelId);
    if (duel) {
      const value = JSON.stringify({version: STORAGE_VERSION, duel});
      storage.setItem(getStorageKey(duelId), value).catch(reportError);
    }
  };
}

export function removeDuel(duelId: string): AppThunk {
  return (dispatch, _getState, {storage, reportError}) => {
    dispatch(duelActions.duelRemoved(duelId));
    storage.removeItem(getStorageKey(duelId)).catch(reportError);
  };
}
