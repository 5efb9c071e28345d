import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {dataErased} from 'data/redux/persistence';
import {isSameCell} from 'data/sync/snapshot';

import type {Duel, DuelEvent} from './types';

const initialState: {byId: Record<string, Duel>} = {byId: {}};

/** The server's last word on each duel. `storage.ts` saves each under a key of its own. */
export const duelsSlice = createSlice({
  name: 'duels',
  initialState,
  reducers: {
    snapshotReceived(state, {payload: duel}: PayloadAction<Duel>) {
      if (duel.revision > (state.byId[duel.id]?.revision ?? 0)) {
        state.byId[duel.id] = duel;
      }
    },
    /** Applies a score that follows the held revision. Any other event needs a refetch. */
    eventReceived(
      state,
      {payload}: PayloadAction<{duelId: string; event: DuelEvent}>,
    ) {
      const {duelId, event} = payload;
      const duel = state.byId[duelId];
      if (event.type !== 'score' || duel?.revision !== event.revision - 1) {
        return;
      }
      const group = duel[`side${event.side}`];
      if (group) {
        duel.revision = event.revision;
        group.roundRevision = event.roundRevision;
        group.scores = group.scores
          .filter(score => !event.scores.some(cell => isSameCell(cell, score)))
          .concat(event.scores);
      }
    },
    duelRemoved(state, {payload: duelId}: PayloadAction<string>) {
      delete state.byId[duelId];
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
  selectors: {
    selectDuelsById: state => state.byId,
    selectDuel: (state, duelId: string | undefined) =>
      duelId === undefined ? undefined : state.byId[duelId],
  },
});

export const duelActions = duelsSlice.actions;
export const {selectDuel, selectDuelsById} = duelsSlice.selectors;
