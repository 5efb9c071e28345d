import {v7 as createUuid} from 'uuid';

import {isRefusal} from 'data/api/ApiError';
import {type Api, unwrapResponse} from 'data/api/client';
import type {Schemas} from 'data/api/types';

import {joinRound} from '../rounds/requests';
import {selectRound, selectRoundRecord} from '../rounds/selectors';
import {getTimestamp} from '../rounds/writes';
import type {AppThunk} from '../store';
import {chatActions, type OutgoingMessage} from './slice';

function fetchPage(api: Api, code: string, before?: number) {
  return unwrapResponse(
    api.client.GET('/rounds/{code}/chat', {
      params: {path: {code}, query: {before}},
    }),
  );
}

/** Stores a message as pending. The outbox sends it. */
export function sendMessage(
  roundId: string,
  {authorName, text}: Pick<OutgoingMessage, 'authorName' | 'text'>,
): AppThunk {
  return dispatch => {
    const message = {
      id: createUuid(),
      authorName,
      text: text.trim(),
      sentAt: dispatch(getTimestamp()),
      errorCode: null,
    };
    dispatch(chatActions.messageQueued({roundId, message}));
  };
}

/** Posts a pending message, first joining a round that was opened by link. */
export function deliverMessage(
  roundId: string,
  {id, authorName, text}: OutgoingMessage,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    const round = selectRound(getState(), roundId);
    try {
      if (round?.code && !round.membership) {
        await dispatch(joinRound(round.code, {displayName: authorName}));
      }
      const message = await unwrapResponse(
        api.client.POST('/rounds/{roundId}/chat', {
          params: {path: {roundId}},
          body: {id, authorName, text},
        }),
      );
      if (selectRoundRecord(getState(), roundId)) {
        dispatch(chatActions.messageReceived({roundId, message}));
      }
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      dispatch(
        chatActions.messageRefused({roundId, messageId: id, code: error.code}),
      );
    }
  };
}

export function loadLatestMessages(roundId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    const confirmed = selectRoundRecord(getState(), roundId)?.confirmed;
    if (!confirmed?.code) {
      return;
    }
    const page = await fetchPage(api, confirmed.code);
    if (selectRoundRecord(getState(), roundId)) {
      const {revision} = confirmed;
      dispatch(chatActions.latestPageReceived({roundId, page, revision}));
    }
  };
}

export function loadOlderMessages(roundId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    const code = selectRound(getState(), roundId)?.code;
    const before = getState().chat.threads[roundId]?.nextBefore;
    if (code && before) {
      const page = await fetchPage(api, code, before);
      dispatch(chatActions.olderPageReceived({roundId, page, before}));
    }
  };
}

/** Removes a message for everyone. The host can remove any, a member their own. */
export function removeMessage(
  roundId: string,
  messageId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    await unwrapResponse(
      api.client.DELETE('/rounds/{roundId}/chat/{messageId}', {
        params: {path: {roundId, messageId}},
      }),
    );
    const thread = getState().chat.threads[roundId];
    const removed = thread?.messages.find(({id}) => id === messageId);
    if (removed) {
      const message = {...removed, text: '', isRemoved: true};
      dispatch(chatActions.messageReceived({roundId, message}));
    }
  };
}

/** Reports a message or a Moment of the round with `code` to the operator. */
export function reportContent(
  code: string,
  report: Omit<Schemas['ReportCreate'], 'id'>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {api}) => {
    await unwrapResponse(
      api.client.POST('/rounds/{code}/reports', {
        params: {path: {code}},
        body: {...report, id: createUuid()},
      }),
    );
  };
}
