import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {createTransform} from 'redux-persist';
import {z} from 'zod';

import type {RoundEvent, RoundSnapshot, Schemas} from 'data/api/types';
import {applyEvent, mergeScores, mergeSnapshot} from 'data/sync/snapshot';

import {addRefusal, findScoreChanges, findSnapshotNotices} from './notices';
import {
  buildRecord,
  buildUnsyncedRound,
  toConfirmedRound,
  toStoredRound,
} from './record';
import {buildLostScoreOperations} from './rollback';
import {storedRoundSchema} from './schema';
import type {
  ConfirmedRound,
  Notice,
  PendingOp,
  RoundRecord,
  StoredRound,
} from './types';

type RoundsState = {records: RoundRecord[]};
type RoundAction<Fields = unknown> = PayloadAction<{roundId: string} & Fields>;
type OperationsAction<Fields> = RoundAction<{operations: PendingOp[]} & Fields>;

export const roundsSchema: z.ZodType<RoundsState> = z.object({
  records: z.array(storedRoundSchema.transform(stored => buildRecord(stored))),
});

export const omitDerivedFields = createTransform(
  (records: RoundRecord[]) => records.map(toStoredRound),
  null,
  {whitelist: ['records']},
);

/** Changes one round's stored fields and derives the rest again. */
function updateRound(
  draft: RoundsState,
  roundId: string,
  getChanges: (record: RoundRecord) => Partial<StoredRound>,
) {
  // Structural sharing needs the plain objects, not immer's drafts of them.
  const {records} = original(draft) ?? draft;
  const index = records.findIndex(record => record.round.id === roundId);
  const record = records[index];
  if (record) {
    draft.records[index] = buildRecord(
      {...record, ...getChanges(record)},
      record,
    );
  }
}

function addRound(state: RoundsState, stored: StoredRound) {
  if (!state.records.some(({round}) => round.id === stored.confirmed.id)) {
    state.records.push(buildRecord(stored));
  }
}

function startRound(confirmed: ConfirmedRound, outbox: PendingOp[]) {
  return {confirmed, outbox, isPaused: false, notices: []};
}

function removeRound(state: RoundsState, {payload}: RoundAction) {
  state.records = state.records.filter(
    record => record.round.id !== payload.roundId,
  );
}

function receiveSnapshot(record: StoredRound, snapshot: RoundSnapshot) {
  const confirmed = mergeSnapshot(record.confirmed, toConfirmedRound(snapshot));
  const notices = findSnapshotNotices(record.confirmed, confirmed);
  return {
    confirmed,
    notices:
      notices.length > 0 ? [...record.notices, ...notices] : record.notices,
  };
}

function dropOperations({outbox}: StoredRound, operations: PendingOp[]) {
  const ids = operations.map(operation => operation.id);
  return {outbox: outbox.filter(({id}) => !ids.includes(id))};
}

const initialState: RoundsState = {records: []};

export const roundsSlice = createSlice({
  name: 'rounds',
  initialState,
  reducers: {
    roundCreated(
      state,
      {payload}: PayloadAction<PendingOp & {type: 'create'}>,
    ) {
      addRound(
        state,
        startRound(buildUnsyncedRound(payload.payload), [payload]),
      );
    },
    roundAdded(state, {payload: snapshot}: PayloadAction<RoundSnapshot>) {
      addRound(state, startRound(toConfirmedRound(snapshot), []));
    },
    roundRestored(state, {payload}: RoundAction<{stored: StoredRound}>) {
      addRound(state, payload.stored);
    },
    /** The round now lives under a storage key of its own. */
    roundUnloaded: removeRound,
    /** The round was deleted, or this phone left it. */
    roundRemoved: removeRound,
    pauseChanged(state, {payload}: RoundAction<{isPaused: boolean}>) {
      updateRound(state, payload.roundId, () => ({isPaused: payload.isPaused}));
    },
    snapshotReceived(state, {payload: snapshot}: PayloadAction<RoundSnapshot>) {
      updateRound(state, snapshot.id, record =>
        receiveSnapshot(record, snapshot),
      );
    },
    rollbackDetected(state, {payload: snapshot}: PayloadAction<RoundSnapshot>) {
      const confirmed = toConfirmedRound(snapshot);
      updateRound(state, snapshot.id, record => {
        const lostOperations = record.confirmed.membership?.canScore
          ? buildLostScoreOperations(record.confirmed, confirmed)
          : [];
        return {
          confirmed: {...confirmed, membership: record.confirmed.membership},
          outbox: [...lostOperations, ...record.outbox],
        };
      });
    },
    eventReceived(state, {payload}: RoundAction<{event: RoundEvent}>) {
      const {roundId, event} = payload;
      if (event.type !== 'heartbeat' && event.type !== 'viewers') {
        updateRound(state, roundId, ({confirmed}) => ({
          confirmed: applyEvent(confirmed, event),
        }));
      }
    },
    operationQueued(state, {payload}: RoundAction<{operation: PendingOp}>) {
      const {roundId, operation} = payload;
      updateRound(state, roundId, ({outbox, notices}) => ({
        outbox: [...outbox, operation],
        notices:
          operation.type === 'finish'
            ? notices.filter(notice => notice.kind !== 'finishConflict')
            : notices,
      }));
    },
    operationAccepted(
      state,
      {payload}: RoundAction<{operation: PendingOp; snapshot: RoundSnapshot}>,
    ) {
      updateRound(state, payload.roundId, record => ({
        ...dropOperations(record, [payload.operation]),
        ...receiveSnapshot(record, payload.snapshot),
      }));
    },
    /** The result's revision may be another phone's write, so it is not taken. */
    scoresAccepted(
      state,
      {payload}: OperationsAction<{result: Schemas['ScoresResult']}>,
    ) {
      const {roundId, operations, result} = payload;
      updateRound(state, roundId, record => ({
        ...dropOperations(record, operations),
        confirmed: {
          ...record.confirmed,
          scores: mergeScores(record.confirmed.scores, result.scores),
          cardUpdatedAt: result.cardUpdatedAt,
        },
      }));
    },
    operationsRefused(state, {payload}: OperationsAction<{code: string}>) {
      const {roundId, operations, code} = payload;
      updateRound(state, roundId, record => {
        // An earlier attempt, whose answer was lost, may have stored part of a batch.
        const storedIds = record.confirmed.scores.map(
          score => score.operationId,
        );
        const notices = operations
          .filter(operation => !storedIds.includes(operation.id))
          .reduce(
            (list, operation) => addRefusal(list, operation, code),
            record.notices,
          );
        return {...dropOperations(record, operations), notices};
      });
    },
    finishConflicted(
      state,
      {payload}: RoundAction<{operation: PendingOp & {type: 'finish'}}>,
    ) {
      const {roundId, operation} = payload;
      updateRound(state, roundId, record => {
        const {scores} = operation.payload.inputs;
        const changes = findScoreChanges(scores, record.confirmed);
        return {
          ...dropOperations(record, [operation]),
          notices: [
            ...record.notices,
            {id: operation.id, kind: 'finishConflict', changes},
          ],
        };
      });
    },
    noticeAdded(state, {payload}: RoundAction<{notice: Notice}>) {
      const {roundId, notice} = payload;
      updateRound(state, roundId, ({notices}) => ({
        notices: [...notices.filter(({id}) => id !== notice.id), notice],
      }));
    },
    dismissNotice(state, {payload}: RoundAction<{noticeId: string}>) {
      updateRound(state, payload.roundId, ({notices}) => ({
        notices: notices.filter(notice => notice.id !== payload.noticeId),
      }));
    },
  },
});

export const roundActions = roundsSlice.actions;
