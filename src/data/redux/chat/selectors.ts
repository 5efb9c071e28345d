import {createSelector} from '@reduxjs/toolkit';

import {isAuthorBlocked, selectBlockedAuthors} from '../preferencesSlice';
import {selectRound} from '../rounds/selectors';
import type {RootState} from '../store';

export type ChatItem = {
  id: string;
  /** Null until the server has the message. */
  authorId: string | null;
  authorName: string;
  text: string;
  sentAt: string;
  isOwn: boolean;
  isFromHost: boolean;
  status: 'sent' | 'pending' | 'failed';
  /** Why a failed message was refused; see `getErrorCodeText`. */
  errorCode: string | null;
};

function selectThread(state: RootState, roundId: string) {
  return state.chat.threads[roundId];
}

function selectMembership(state: RootState, roundId: string) {
  return selectRound(state, roundId)?.membership;
}

const selectVisibleMessages = createSelector(
  [
    (state: RootState, roundId: string) =>
      selectThread(state, roundId)?.messages,
    (state: RootState) => selectBlockedAuthors(state),
  ],
  (messages = [], blockedAuthors) =>
    messages.filter(
      message =>
        !message.isRemoved && !isAuthorBlocked(blockedAuthors, message),
    ),
);

/** Newest first, without removed messages and blocked authors. */
export const selectChatItems = createSelector(
  [
    selectVisibleMessages,
    (state: RootState, roundId: string) =>
      selectThread(state, roundId)?.outgoing,
    selectMembership,
  ],
  (messages, outgoing = [], membership): ChatItem[] => [
    ...outgoing
      .map((message): ChatItem => ({
        ...message,
        authorId: null,
        isOwn: true,
        isFromHost: membership?.role === 'host',
        status: message.errorCode ? 'failed' : 'pending',
      }))
      .reverse(),
    ...messages.map((message): ChatItem => ({
      ...message,
      isOwn: message.authorId === membership?.id,
      status: 'sent',
      errorCode: null,
    })),
  ],
);

export function selectUnreadCount(state: RootState, roundId: string): number {
  const lastReadSequence = selectThread(state, roundId)?.lastReadSequence ?? 0;
  const ownId = selectMembership(state, roundId)?.id;
  return selectVisibleMessages(state, roundId).filter(
    ({sequence, authorId}) => sequence > lastReadSequence && authorId !== ownId,
  ).length;
}

/** False until the first page of history has arrived. */
export function selectIsChatLoaded(state: RootState, roundId: string): boolean {
  return typeof selectThread(state, roundId)?.loadedRevision === 'number';
}

export function selectHasOlderMessages(
  state: RootState,
  roundId: string,
): boolean {
  return Boolean(selectThread(state, roundId)?.nextBefore);
}
