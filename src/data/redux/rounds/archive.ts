// Past rounds live under one storage key each. Android cannot read a value over
// about 2 MB, and a score tap must not pay for rewriting old rounds.

import {z} from 'zod';

import {chatActions, chatThreadSchema, trimThread} from '../chat/slice';
import {selectServerTimeMs} from '../clockSlice';
import {readStoredJson} from '../persistence';
import {statusActions} from '../statusSlice';
import type {AppThunk, RootState} from '../store';
import {roundArchived} from './archiveSlice';
import {toStoredRound} from './record';
import {storedRoundSchema} from './schema';
import {selectRoundRecord} from './selectors';
import {roundActions} from './slice';
import {summarizeRound} from './summary';
import type {RoundRecord} from './types';

const ARCHIVE_VERSION = 1;
const HOUR_MS = 3_600_000;
/** A round stays loaded this long after its finish, to hear of late scores. */
const FINISHED_AGE_MS = HOUR_MS;
const ABANDONED_AGE_MS = 7 * 24 * HOUR_MS;

const archivedRoundSchema = z.object({
  version: z.literal(ARCHIVE_VERSION),
  stored: storedRoundSchema,
  thread: chatThreadSchema.optional(),
});

function getArchiveKey(roundId: string): string {
  return `round:${roundId}`;
}

function isPast(state: RootState, record: RoundRecord, timeMs: number) {
  const {id, finishedAt, cardUpdatedAt, createdAt} = record.round;
  if (record.outbox.length > 0 || state.chat.threads[id]?.outgoing.length) {
    return false;
  }
  return finishedAt
    ? timeMs - Date.parse(finishedAt) > FINISHED_AGE_MS
    : timeMs - Date.parse(cardUpdatedAt ?? createdAt) > ABANDONED_AGE_MS;
}

/** Moves out the past rounds that have nothing left to send and are not in use. */
export function archivePastRounds(
  isInUse: (roundId: string) => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storage, flushState, getTimeMs}) => {
    const state = getState();
    const timeMs = selectServerTimeMs(state, getTimeMs());
    const records = state.rounds.records.filter(
      record => !isInUse(record.round.id) && isPast(state, record, timeMs),
    );
    if (records.length === 0) {
      return;
    }
    const writes = records.map(record => {
      const thread = state.chat.threads[record.round.id];
      const value: z.infer<typeof archivedRoundSchema> = {
        version: ARCHIVE_VERSION,
        stored: toStoredRound(record),
        thread: thread && trimThread(thread),
      };
      dispatch(roundArchived(summarizeRound(record.round)));
      return storage.setItem(
        getArchiveKey(record.round.id),
        JSON.stringify(value),
      );
    });
    await Promise.all(writes);
    // The loaded copy goes only once the archived one is known to be on disk.
    if (!(await flushState())) {
      return;
    }
    for (const record of records) {
      const roundId = record.round.id;
      if (
        selectRoundRecord(getState(), roundId) === record &&
        !isInUse(roundId)
      ) {
        dispatch(roundActions.roundUnloaded({roundId}));
      }
    }
    // One write: a round that outlived its chat on disk would be archived again without it.
    await flushState();
  };
}

/**
 * Loads an archived round. Does nothing for a round that is loaded or unknown.
 * If the storage read fails, it rejects and the round stays listed.
 */
export function loadRound(roundId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const isArchivedOnly = () =>
      roundId in getState().archive.summaries &&
      !selectRoundRecord(getState(), roundId);
    if (!isArchivedOnly()) {
      return;
    }
    dispatch(statusActions.loadFailureChanged({roundId, hasFailed: false}));
    const archived = await readStoredJson(
      getArchiveKey(roundId),
      archivedRoundSchema,
      context,
    ).catch((error: unknown) => {
      dispatch(statusActions.loadFailureChanged({roundId, hasFailed: true}));
      throw error;
    });
    if (!isArchivedOnly()) {
      return;
    }
    if (!archived) {
      dispatch(roundActions.roundRemoved({roundId}));
      return;
    }
    if (archived.thread) {
      dispatch(chatActions.threadRestored({roundId, thread: archived.thread}));
    }
    dispatch(roundActions.roundRestored({roundId, stored: archived.stored}));
  };
}

/** Removes a round from this phone only. */
export function removeRound(roundId: string): AppThunk {
  return (dispatch, _getState, {storage, flushState, reportError}) => {
    dispatch(roundActions.roundRemoved({roundId}));
    // The slices go first, so that the stored summary never lists a missing round.
    flushState()
      .then(() => storage.removeItem(getArchiveKey(roundId)))
      .catch(reportError);
  };
}
