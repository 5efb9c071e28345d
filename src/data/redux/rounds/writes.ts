// Local writes. Each changes the round and queues its operation in one action,
// so both are stored together. None of them touches the network.

import {v7 as createUuid} from 'uuid';

import {buildFinishRequest} from 'data/api/finishRequest';
import {findScore} from 'data/sync/snapshot';
import type {EarlyEnd, ManualPress, Score} from 'domain/nassau';

import {chatActions} from '../chat/slice';
import {selectServerTimeMs} from '../clockSlice';
import {momentUploadActions} from '../momentUploadsSlice';
import type {AppThunk} from '../store';
import {loadRound, removeRound} from './archive';
import {getEngineInput} from './record';
import {selectRound, selectSyncStatus} from './selectors';
import {roundActions} from './slice';
import type {RoundChanges, RoundSetup, Write} from './types';

/** Returns the server's time as best known, in the API's format. */
export function getTimestamp(earliestMs = 0): AppThunk<string> {
  return (_dispatch, getState, {getTimeMs}) =>
    new Date(
      Math.max(earliestMs, selectServerTimeMs(getState(), getTimeMs())),
    ).toISOString();
}

function queueWrite(roundId: string, write: Write): AppThunk {
  return dispatch => {
    // Version 7 ids rise, so the server's tie-break favours this phone's later write.
    const id = createUuid();
    const operation = {...write, id, createdAt: dispatch(getTimestamp())};
    dispatch(roundActions.operationQueued({roundId, operation}));
  };
}

/** Starts a round on this phone and returns its id. The code arrives on first sync. */
export function createRound(
  setup: RoundSetup & {createdAt?: string},
): AppThunk<string> {
  return dispatch => {
    const id = createUuid();
    const createdAt = dispatch(getTimestamp());
    const payload = {createdAt, ...setup, id};
    dispatch(
      roundActions.roundCreated({type: 'create', id, createdAt, payload}),
    );
    return id;
  };
}

/** `changes.players`, if given, lists every player of the round. */
export function updateRound(roundId: string, changes: RoundChanges): AppThunk {
  return queueWrite(roundId, {type: 'update', payload: changes});
}

/** Enters a score or a pick-up, or clears the cell (`gross: null`, not picked up). */
export function setScore(roundId: string, score: Score): AppThunk {
  return (dispatch, getState) => {
    const {playerId, hole, gross, isPickedUp} = score;
    const scores = selectRound(getState(), roundId)?.scores ?? [];
    const replaced = findScore(scores, score);
    const updatedAt = dispatch(
      getTimestamp(replaced && Date.parse(replaced.updatedAt) + 1),
    );
    const payload = {playerId, hole, gross, isPickedUp, updatedAt};
    dispatch(queueWrite(roundId, {type: 'score', payload}));
  };
}

export function addPress(roundId: string, press: ManualPress): AppThunk {
  return queueWrite(roundId, {type: 'press', payload: press});
}

export function cancelPress(roundId: string, press: ManualPress): AppThunk {
  return queueWrite(roundId, {type: 'cancelPress', payload: press});
}

/** Settles the round as this phone sees it. A round with unscored holes needs `earlyEnd`. */
export function finishRound(
  roundId: string,
  earlyEnd: EarlyEnd | null = null,
): AppThunk {
  return (dispatch, getState) => {
    const round = selectRound(getState(), roundId);
    if (round?.status !== 'active') {
      return;
    }
    const payload = buildFinishRequest(getEngineInput(round), earlyEnd);
    dispatch(queueWrite(roundId, {type: 'finish', payload}));
  };
}

export function reopenRound(roundId: string): AppThunk {
  return queueWrite(roundId, {type: 'reopen'});
}

/** Deletes the host's round for everyone. It leaves this phone's screens at once. */
export function deleteRound(roundId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadRound(roundId));
    dispatch(
      selectSyncStatus(getState(), roundId) === 'paused'
        ? removeRound(roundId)
        : queueWrite(roundId, {type: 'delete'}),
    );
  };
}

/** Sends a paused round's writes again, for when the server has been restored. */
export function resumeRound(roundId: string) {
  return roundActions.pauseChanged({roundId, isPaused: false});
}

/** Replaces a paused round with a copy under a new id and code. Returns the new id. */
export function shareAsNewRound(roundId: string): AppThunk<string> {
  return (dispatch, getState) => {
    const round = selectRound(getState(), roundId);
    if (!round) {
      throw new Error(`Round ${roundId} is not loaded`);
    }
    const {scores, manualPresses, ...terms} = getEngineInput(round);
    const newRoundId = dispatch(
      createRound({
        ...terms,
        courseName: round.courseName,
        format: round.format,
        currency: round.currency,
        playersMayScore: round.playersMayScore,
        joinRole: round.joinRole,
        createdAt: round.createdAt,
        players: round.players.map(({isClaimed: _, ...player}) => player),
        hostName: round.membership?.displayName,
        hostPlayerId: round.membership?.playerId,
      }),
    );
    manualPresses.forEach(press => dispatch(addPress(newRoundId, press)));
    scores.forEach(score => dispatch(setScore(newRoundId, score)));
    if (round.settlement) {
      dispatch(finishRound(newRoundId, round.settlement.earlyEnd));
    }
    for (const message of getState().chat.threads[roundId]?.outgoing ?? []) {
      dispatch(chatActions.messageQueued({roundId: newRoundId, message}));
    }
    dispatch(momentUploadActions.uploadsMoved({roundId, newRoundId}));
    dispatch(removeRound(roundId));
    return newRoundId;
  };
}
