import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {evaluateRound, type MatchResult, type RoundInput} from 'domain/nassau';

import type {RootState} from '../store';
import {isBeingDeleted} from './record';
import {type RoundSummary, summarizeRound} from './summary';
import type {Notice, Round, RoundRecord} from './types';

const NO_NOTICES: Notice[] = [];
const FAILURE_KINDS: Notice['kind'][] = [
  'refused',
  'finishConflict',
  'lateScores',
];

const evaluateOnce = weakMapMemoize(evaluateRound);

export function selectRoundRecord(
  state: RootState,
  roundId: string,
): RoundRecord | undefined {
  return state.rounds.records.find(record => record.round.id === roundId);
}

function selectVisibleRecord(state: RootState, roundId: string) {
  const record = selectRoundRecord(state, roundId);
  return record && !isBeingDeleted(record) ? record : undefined;
}

/** Keeps its identity through chat, heartbeats and changes in the viewer count. */
export function selectRound(
  state: RootState,
  roundId: string,
): Round | undefined {
  return selectVisibleRecord(state, roundId)?.round;
}

/** Changes only with what the engine reads; a score's acknowledgement leaves it alone. */
export function selectRoundInput(
  state: RootState,
  roundId: string,
): RoundInput | undefined {
  return selectVisibleRecord(state, roundId)?.input;
}

export function selectMatchResult(
  state: RootState,
  roundId: string,
): MatchResult | undefined {
  const input = selectRoundInput(state, roundId);
  return input && evaluateOnce(input);
}

/**
 * `loading`: a past round is being read from storage. `loadFailed`: that read
 * failed. `missing`: deleted or left.
 */
export function selectRoundAvailability(
  state: RootState,
  roundId: string,
): 'ready' | 'loading' | 'loadFailed' | 'missing' {
  const record = selectRoundRecord(state, roundId);
  if (record) {
    return isBeingDeleted(record) ? 'missing' : 'ready';
  }
  if (!(roundId in state.archive.summaries)) {
    return 'missing';
  }
  return state.status.loadFailures[roundId] ? 'loadFailed' : 'loading';
}

export function selectSyncStatus(
  state: RootState,
  roundId: string,
): 'synced' | 'pending' | 'paused' {
  const record = selectRoundRecord(state, roundId);
  if (record?.isPaused) {
    return 'paused';
  }
  return record?.outbox.length ? 'pending' : 'synced';
}

/** Whether a round has writes that the outbox is sending or retrying. */
export function selectHasPendingWrites(state: RootState): boolean {
  return state.rounds.records.some(
    record => !record.isPaused && record.outbox.length > 0,
  );
}

export function selectNotices(state: RootState, roundId: string): Notice[] {
  return selectVisibleRecord(state, roundId)?.notices ?? NO_NOTICES;
}

/** Finds a round that is paused, or where a score or the settlement did not go through. */
export function selectRoundNeedingAttention(
  state: RootState,
): Round | undefined {
  return state.rounds.records.find(
    record =>
      !isBeingDeleted(record) &&
      (record.isPaused ||
        record.notices.some(({kind}) => FAILURE_KINDS.includes(kind))),
  )?.round;
}

function compareNewestFirst(a: {createdAt: string}, b: {createdAt: string}) {
  return a.createdAt < b.createdAt ? 1 : -1;
}

/** Creates a selector whose list keeps its identity while its items do. */
function createListSelector<Item>(
  pickItems: (records: RoundRecord[]) => Item[],
) {
  const pickItemsOnce = lruMemoize(pickItems, {
    resultEqualityCheck: shallowEqual,
  });
  return (state: RootState) => pickItemsOnce(state.rounds.records);
}

function createRoundsSelector(status: Round['status']) {
  return createListSelector(records =>
    records
      .filter(
        record => record.round.status === status && !isBeingDeleted(record),
      )
      .map(record => record.round)
      .sort(compareNewestFirst),
  );
}

/** Newest first. */
export const selectActiveRounds = createRoundsSelector('active');

export const selectLoadedRoundIds = createListSelector(records =>
  records.map(record => record.round.id),
);

/** Finished rounds, and rounds left unfinished for a week. Newest first. */
export const selectPastRounds = createSelector(
  [
    createRoundsSelector('finished'),
    selectLoadedRoundIds,
    (state: RootState) => state.archive.summaries,
  ],
  (finishedRounds, loadedIds, summaries): RoundSummary[] =>
    [
      ...finishedRounds.map(summarizeRound),
      ...Object.values(summaries).filter(({id}) => !loadedIds.includes(id)),
    ].sort(compareNewestFirst),
);
