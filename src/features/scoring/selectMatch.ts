import {createSelector} from '@reduxjs/toolkit';

import {type Round, selectMatchResult, selectRound} from 'data/redux/rounds';
import type {RootState} from 'data/redux/store';
import {toMatch} from 'features/match';

function createFieldSelector<Field extends keyof Round>(field: Field) {
  return (state: RootState, roundId: string) =>
    selectRound(state, roundId)?.[field];
}

/** A round's match. It keeps its identity until a bet, a name or the settlement changes. */
export const selectMatch = createSelector(
  [
    selectMatchResult,
    createFieldSelector('players'),
    createFieldSelector('currency'),
    createFieldSelector('settlement'),
  ],
  (result, players, currency, settlement = null) =>
    result && players && currency
      ? toMatch({players, currency, settlement}, result)
      : undefined,
);
