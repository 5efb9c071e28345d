// Duel reads and writes need the server now. Each rejects with an `ApiError`.

import {hasErrorCode} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';
import type {Schemas} from 'data/api/types';
import {refreshRound} from 'data/redux/rounds/requests';
import {roundActions} from 'data/redux/rounds/slice';
import type {AppThunk} from 'data/redux/store';

import {buildSettleRequest} from './settleRequest';
import {duelActions, selectDuel} from './slice';
import {saveDuel} from './storage';
import type {Duel, DuelLink, LinkedDuel} from './types';

/** Fetches a duel by its code, without storing it. Resolves to null for an unknown code. */
export function fetchDuel(code: string): AppThunk<Promise<Duel | null>> {
  return (_dispatch, _getState, {api}) =>
    unwrapResponse(
      api.client.GET('/duels/{code}', {params: {path: {code}}}),
    ).catch(error => {
      if (hasErrorCode(error, 'duel_not_found')) {
        return null;
      }
      throw error;
    });
}

/** Stores a snapshot, and tells this phone's rounds when a group joined or left. */
function receiveDuel(duel: Duel): AppThunk {
  return (dispatch, getState) => {
    const previousStatus = selectDuel(getState(), duel.id)?.status;
    dispatch(duelActions.snapshotReceived(duel));
    const status = selectDuel(getState(), duel.id)?.status;
    dispatch(saveDuel(duel.id));

    const hasJoined = previousStatus === 'open' && status === 'linked';
    const isVoided = previousStatus !== 'void' && status === 'void';
    if (!hasJoined && !isVoided) {
      return;
    }
    for (const {round} of getState().rounds.records) {
      if (round.duel?.id === duel.id) {
        const notice = {id: `duel:${status}`, kind: 'duel', status} as const;
        dispatch(roundActions.noticeAdded({roundId: round.id, notice}));
      }
    }
  };
}

/** Refetches a duel. One that is gone was cancelled, which its round then shows. */
export function refreshDuel(
  roundId: string,
  {code}: Pick<DuelLink, 'code'>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const duel = await dispatch(fetchDuel(code));
    await (duel
      ? dispatch(receiveDuel(duel))
      : dispatch(refreshRound(roundId)));
  };
}

/** Awaits a write that changes a round's link, then fetches the link. */
function changeLink(
  roundId: string,
  request: Promise<Duel | undefined>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {reportError}) => {
    const duel = await request;
    if (duel) {
      dispatch(receiveDuel(duel));
    }
    // The write succeeded, so a failure here is left to the round's own socket.
    await dispatch(refreshRound(roundId)).catch(reportError);
  };
}

export function createDuel(
  body: Schemas['DuelCreate'],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {api}) => {
    const request = api.client.POST('/duels', {body});
    return dispatch(changeLink(body.roundId, unwrapResponse(request)));
  };
}

export function joinDuel(
  code: string,
  body: Schemas['DuelJoin'],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {api}) => {
    const request = api.client.POST('/duels/{code}/join', {
      params: {path: {code}},
      body,
    });
    return dispatch(changeLink(body.roundId, unwrapResponse(request)));
  };
}

export function cancelDuel(
  roundId: string,
  duelId: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {api}) => {
    const request = api.client.DELETE('/duels/{duelId}', {
      params: {path: {duelId}},
    });
    return dispatch(changeLink(roundId, unwrapResponse(request)));
  };
}

/** Stores the result of `duel`, a server snapshot in which both rounds are finished. */
export function settleDuel(duel: LinkedDuel): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api}) => {
    const request = api.client.PUT('/duels/{duelId}/settlement', {
      params: {path: {duelId: duel.id}},
      body: buildSettleRequest(duel),
    });
    dispatch(receiveDuel(await unwrapResponse(request)));
  };
}
