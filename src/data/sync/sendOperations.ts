import {type ApiError, isRefusal} from 'data/api/ApiError';
import {type Api, unwrapResponse} from 'data/api/client';
import type {RoundSnapshot} from 'data/api/types';
import {removeRound} from 'data/redux/rounds/archive';
import {
  handleLostAccess,
  LOST_ACCESS_CODES,
  receiveSnapshot,
  requestSnapshot,
} from 'data/redux/rounds/requests';
import {roundActions} from 'data/redux/rounds/slice';
import type {PendingOp, Round, RoundRecord} from 'data/redux/rounds/types';
import type {AppThunk} from 'data/redux/store';

import {isSameCell} from './snapshot';

type Target = Pick<Round, 'id' | 'code'>;
type ScoreOperation = Extract<PendingOp, {type: 'score'}>;
type HostOperation = Exclude<PendingOp, {type: 'score'}>;

/** Sends a write, and returns the snapshot if the route answers with one. */
async function requestHostOperation(
  {client}: Api,
  roundId: string,
  operation: HostOperation,
): Promise<RoundSnapshot | null> {
  const params = {path: {roundId}};
  const operationId = operation.id;
  switch (operation.type) {
    case 'create':
      return unwrapResponse(client.POST('/rounds', {body: operation.payload}));
    case 'update': {
      const body = {...operation.payload, operationId};
      return unwrapResponse(client.PATCH('/rounds/{roundId}', {params, body}));
    }
    case 'press':
    case 'cancelPress': {
      const path =
        operation.type === 'press'
          ? '/rounds/{roundId}/presses'
          : '/rounds/{roundId}/presses/cancel';
      const body = {...operation.payload, operationId};
      await unwrapResponse(client.POST(path, {params, body}));
      return null;
    }
    case 'finish': {
      const body = {...operation.payload, operationId};
      return unwrapResponse(
        client.POST('/rounds/{roundId}/finish', {params, body}),
      );
    }
    case 'reopen':
      return unwrapResponse(
        client.POST('/rounds/{roundId}/reopen', {params, body: {operationId}}),
      );
    case 'delete':
      await unwrapResponse(client.DELETE('/rounds/{roundId}', {params}));
      return null;
  }
}

/** Takes the scores at the head of `outbox`, up to the first that repeats a cell. */
function takeScoreBatch(outbox: PendingOp[]): ScoreOperation[] {
  const batch: ScoreOperation[] = [];
  for (const operation of outbox) {
    if (
      operation.type !== 'score' ||
      batch.some(({payload}) => isSameCell(payload, operation.payload))
    ) {
      break;
    }
    batch.push(operation);
  }
  return batch;
}

function sendScores(
  roundId: string,
  operations: ScoreOperation[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api}) => {
    const scores = operations.map(({id, payload}) => ({
      ...payload,
      operationId: id,
    }));
    const result = await unwrapResponse(
      api.client.PUT('/rounds/{roundId}/scores', {
        params: {path: {roundId}},
        body: {scores},
      }),
    );
    dispatch(roundActions.scoresAccepted({roundId, operations, result}));
  };
}

function sendHostOperation(
  round: Target,
  operation: HostOperation,
): AppThunk<Promise<void>> {
  const roundId = round.id;
  return async (dispatch, _getState, {api}) => {
    const response = await requestHostOperation(api, roundId, operation);
    if (operation.type === 'delete') {
      dispatch(removeRound(roundId));
      return;
    }
    const snapshot =
      response ?? (await dispatch(requestSnapshot(round.code ?? '')));
    dispatch(roundActions.operationAccepted({roundId, operation, snapshot}));
  };
}

/** Operations stay queued until the server's values, which replace them, have arrived. */
function handleRefusal(
  round: Target,
  operations: PendingOp[],
  {code}: ApiError,
): AppThunk<Promise<void>> {
  const roundId = round.id;
  const [operation] = operations;
  return async dispatch => {
    const hasLostAccess =
      operation?.type === 'create' || LOST_ACCESS_CODES.includes(code);
    if (hasLostAccess && dispatch(handleLostAccess(roundId, code))) {
      return;
    }
    dispatch(
      receiveSnapshot(await dispatch(requestSnapshot(round.code ?? ''))),
    );
    if (operation?.type === 'finish' && code === 'card_changed') {
      dispatch(roundActions.finishConflicted({roundId, operation}));
    } else {
      dispatch(roundActions.operationsRefused({roundId, operations, code}));
    }
  };
}

/** Sends the head of a round's outbox. Rejects when it must be retried. */
export function sendOperations({
  round,
  outbox,
}: RoundRecord): AppThunk<Promise<void>> {
  return async dispatch => {
    const [first] = outbox;
    const scoreBatch = takeScoreBatch(outbox);
    const isHostOperation = first && first.type !== 'score';
    try {
      await dispatch(
        isHostOperation
          ? sendHostOperation(round, first)
          : sendScores(round.id, scoreBatch),
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await dispatch(
        handleRefusal(round, isHostOperation ? [first] : scoreBatch, error),
      );
    }
  };
}
