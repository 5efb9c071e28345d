import {chatActions} from '../chat/slice';
import {momentUploadActions} from '../momentUploadsSlice';
import type {AppThunk} from '../store';
import {removeRound} from './archive';
import {getEngineInput} from './record';
import {selectRound} from './selectors';
import type {Round} from './types';
import {addPress, createRound, finishRound, setScore} from './writes';

/** Queues a round with the card, presses and finish of `round`, and returns its id. */
function copyRound(round: Round): AppThunk<string> {
  return dispatch => {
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
    return newRoundId;
  };
}

function waitUntilStateSaved(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {flushState, storage}) => {
    await flushState();
    await storage.waitUntilSaved();
  };
}

/**
 * Moves unsent messages and clips to `newRoundId`, and removes `roundId`. They
 * have separate storage keys, so each step waits for the previous one's writes.
 */
function replaceRound(
  roundId: string,
  newRoundId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilStateSaved());
    if (!selectRound(getState(), newRoundId)) {
      return;
    }
    for (const message of getState().chat.threads[roundId]?.outgoing ?? []) {
      dispatch(chatActions.messageQueued({roundId: newRoundId, message}));
    }
    dispatch(momentUploadActions.uploadsMoved({roundId, newRoundId}));
    await dispatch(waitUntilStateSaved());
    dispatch(removeRound(roundId));
  };
}

/**
 * Copies a paused round under a new id and code, and returns the new id. The
 * paused round is removed once the copy is on disk.
 */
export function shareAsNewRound(roundId: string): AppThunk<string> {
  return (dispatch, getState, {reportError}) => {
    const round = selectRound(getState(), roundId);
    if (!round) {
      throw new Error(`Round ${roundId} is not loaded`);
    }
    const newRoundId = dispatch(copyRound(round));
    dispatch(replaceRound(roundId, newRoundId)).catch(reportError);
    return newRoundId;
  };
}
