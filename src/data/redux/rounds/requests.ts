// Reads and writes that need the server now. Each rejects with an `ApiError`.

import {ApiError} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';
import type {RoundSnapshot, Schemas} from 'data/api/types';

import type {AppThunk} from '../store';
import {loadRound, removeRound} from './archive';
import {isBeingDeleted} from './record';
import {isRolledBack} from './rollback';
import {selectRoundRecord} from './selectors';
import {roundActions} from './slice';

const ROUND_GONE_CODES = ['round_not_found', 'round_deleted'];

/** The server no longer knows the round, or no longer knows this phone as its host. */
export const LOST_ACCESS_CODES = [
  ...ROUND_GONE_CODES,
  'unauthorized',
  'not_a_member',
  'host_only',
];

/** Queries under this key are refetched whenever the round's events were missed. */
export function getRoundQueryKey(roundId: string) {
  return ['round', roundId] as const;
}

/** Always sends a new request, so the result includes every write acknowledged so far. */
export function requestSnapshot(
  code: string,
): AppThunk<Promise<RoundSnapshot>> {
  return async (dispatch, getState, {api}) => {
    const known = getState().rounds.records.find(
      ({round}) => round.code === code,
    );
    const snapshot = await unwrapResponse(
      api.client.GET('/rounds/{code}', {params: {path: {code}}}),
    );
    if (known && isRolledBack(known.confirmed, snapshot)) {
      dispatch(roundActions.rollbackDetected(snapshot));
    }
    return snapshot;
  };
}

/** Fetches a round by its code, without storing it on this phone. */
export function fetchSnapshot(code: string): AppThunk<Promise<RoundSnapshot>> {
  return (dispatch, _getState, {queryClient}) =>
    queryClient.fetchQuery({
      queryKey: ['snapshot', code],
      queryFn: () => dispatch(requestSnapshot(code)),
      staleTime: 0,
      gcTime: 0,
      retry: false,
    });
}

/**
 * Handles one of `LOST_ACCESS_CODES`, and returns whether that settles the matter.
 * A host's round pauses with all its scores; anyone else's was deleted by its host.
 */
export function handleLostAccess(
  roundId: string,
  code: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const record = selectRoundRecord(getState(), roundId);
    const isHost = record?.round.role === 'host';
    if (!record || (!isHost && !ROUND_GONE_CODES.includes(code))) {
      return false;
    }
    dispatch(
      isHost && !isBeingDeleted(record)
        ? roundActions.pauseChanged({roundId, isPaused: true})
        : removeRound(roundId),
    );
    return true;
  };
}

export function receiveSnapshot(snapshot: RoundSnapshot): AppThunk {
  return (dispatch, getState) => {
    const role = selectRoundRecord(getState(), snapshot.id)?.round.role;
    if (role === 'host' && snapshot.membership?.role !== 'host') {
      dispatch(handleLostAccess(snapshot.id, 'not_a_member'));
    } else {
      dispatch(roundActions.snapshotReceived(snapshot));
    }
  };
}

/** Brings a stored round up to date. Does nothing while it is unsynced or paused. */
export function refreshRound(roundId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = selectRoundRecord(getState(), roundId);
    if (!record?.round.code || record.isPaused) {
      return;
    }
    try {
      dispatch(
        receiveSnapshot(await dispatch(fetchSnapshot(record.round.code))),
      );
    } catch (error) {
      const isHandled =
        error instanceof ApiError &&
        LOST_ACCESS_CODES.includes(error.code) &&
        dispatch(handleLostAccess(roundId, error.code));
      if (!isHandled) {
        throw error;
      }
    }
  };
}

function storeSnapshot(
  snapshot: RoundSnapshot,
): AppThunk<Promise<RoundSnapshot>> {
  return async (dispatch, _getState, {reportError}) => {
    // The snapshot replaces an archived copy that cannot be read.
    await dispatch(loadRound(snapshot.id)).catch(reportError);
    dispatch(roundActions.roundAdded(snapshot));
    dispatch(receiveSnapshot(snapshot));
    return snapshot;
  };
}

/** Stores the round with `code` on this phone, under no name, as a link does. */
export function watchRound(code: string): AppThunk<Promise<RoundSnapshot>> {
  return async dispatch =>
    dispatch(storeSnapshot(await dispatch(fetchSnapshot(code))));
}

/** Joins as a viewer, or as the player `body.playerId`, and stores the round. */
export function joinRound(
  code: string,
  body: Schemas['RoundJoin'],
): AppThunk<Promise<RoundSnapshot>> {
  return async (dispatch, _getState, {api}) => {
    const snapshot = await unwrapResponse(
      api.client.POST('/rounds/{code}/join', {params: {path: {code}}, body}),
    );
    return dispatch(storeSnapshot(snapshot));
  };
}

/** Awaits `request`, then refetches the round's members. */
function changeMembers(
  roundId: string,
  request: Parameters<typeof unwrapResponse>[0],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {queryClient}) => {
    await unwrapResponse(request);
    await queryClient.invalidateQueries({
      queryKey: getMembersQueryKey(roundId),
    });
  };
}

export function getMembersQueryKey(roundId: string) {
  return [...getRoundQueryKey(roundId), 'members'];
}

/** Frees a claimed player for another phone. Host only. */
export function releasePlayer(
  roundId: string,
  playerId: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {api}) => {
    const request = api.client.DELETE(
      '/rounds/{roundId}/players/{playerId}/claim',
      {params: {path: {roundId, playerId}}},
    );
    return dispatch(changeMembers(roundId, request));
  };
}

/** Host only. `memberId` is a message's `authorId`. */
export function setMemberMuted(
  roundId: string,
  memberId: string,
  isMuted: boolean,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {api}) => {
    const path = '/rounds/{roundId}/members/{memberId}/mute';
    const init = {params: {path: {roundId, memberId}}};
    const request = isMuted
      ? api.client.PUT(path, init)
      : api.client.DELETE(path, init);
    return dispatch(changeMembers(roundId, request));
  };
}
