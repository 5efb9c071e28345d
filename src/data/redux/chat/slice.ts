import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {createTransform} from 'redux-persist';
import {z} from 'zod';

import type {ChatMessage, ChatPage} from 'data/api/types';

import {roundActions} from '../rounds/slice';

const STORED_MESSAGE_COUNT = 50;

const messageSchema: z.ZodType<ChatMessage> = z.object({
  id: z.string(),
  sequence: z.number(),
  authorId: z.string(),
  authorName: z.string(),
  isFromHost: z.boolean(),
  text: z.string(),
  isRemoved: z.boolean(),
  sentAt: z.string(),
});

const outgoingMessageSchema = z.object({
  id: z.string(),
  authorName: z.string(),
  text: z.string(),
  sentAt: z.string(),
  /** The code of the server's refusal. Null while the message is pending. */
  errorCode: z.string().nullable(),
});

export const chatThreadSchema = z.object({
  /** Newest first. Removed messages stay, so that a slow page cannot bring them back. */
  messages: z.array(messageSchema),
  /** Oldest first. */
  outgoing: z.array(outgoingMessageSchema),
  nextBefore: z.number().nullable(),
  /** The round's revision when the latest page was requested; null before the first. */
  loadedRevision: z.number().nullable(),
  lastReadSequence: z.number(),
});

export const chatSchema = z.object({
  threads: z.record(z.string(), chatThreadSchema),
});

export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
type ChatThread = z.infer<typeof chatThreadSchema>;
type ChatState = z.infer<typeof chatSchema>;
type ChatAction<Fields = unknown> = PayloadAction<{roundId: string} & Fields>;
type MessageAction<Fields = unknown> = ChatAction<{messageId: string} & Fields>;

/** Keeps the latest page only; older messages can be fetched again. */
export function trimThread(thread: ChatThread): ChatThread {
  if (thread.messages.length <= STORED_MESSAGE_COUNT) {
    return thread;
  }
  const messages = thread.messages.slice(0, STORED_MESSAGE_COUNT);
  return {...thread, messages, nextBefore: messages.at(-1)?.sequence ?? null};
}

export const trimThreads = createTransform(
  (threads: ChatState['threads']) =>
    Object.fromEntries(
      Object.entries(threads).map(([id, thread]) => [id, trimThread(thread)]),
    ),
  null,
  {whitelist: ['threads']},
);

function getThread(state: ChatState, roundId: string): ChatThread {
  state.threads[roundId] ??= {
    messages: [],
    outgoing: [],
    nextBefore: null,
    loadedRevision: null,
    lastReadSequence: 0,
  };
  return state.threads[roundId];
}

function addMessages(thread: ChatThread, incoming: ChatMessage[]) {
  const messagesById = new Map(thread.messages.map(m => [m.id, m]));
  for (const message of incoming) {
    if (!messagesById.has(message.id) || message.isRemoved) {
      messagesById.set(message.id, message);
    }
  }
  thread.messages = [...messagesById.values()].sort(
    (a, b) => b.sequence - a.sequence,
  );
  if (thread.outgoing.some(({id}) => messagesById.has(id))) {
    thread.outgoing = thread.outgoing.filter(({id}) => !messagesById.has(id));
  }
}

function setErrorCode(
  state: ChatState,
  {roundId, messageId}: MessageAction['payload'],
  errorCode: string | null,
) {
  const message = state.threads[roundId]?.outgoing.find(
    ({id}) => id === messageId,
  );
  if (message) {
    message.errorCode = errorCode;
  }
}

const initialState: ChatState = {threads: {}};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messageQueued(state, {payload}: ChatAction<{message: OutgoingMessage}>) {
      getThread(state, payload.roundId).outgoing.push(payload.message);
    },
    messageRefused(state, {payload}: MessageAction<{code: string}>) {
      setErrorCode(state, payload, payload.code);
    },
    retryMessage(state, {payload}: MessageAction) {
      setErrorCode(state, payload, null);
    },
    discardMessage(state, {payload}: MessageAction) {
      const thread = getThread(state, payload.roundId);
      thread.outgoing = thread.outgoing.filter(m => m.id !== payload.messageId);
    },
    messageReceived(state, {payload}: ChatAction<{message: ChatMessage}>) {
      addMessages(getThread(state, payload.roundId), [payload.message]);
    },
    /** A message's sequence is the revision at which it was posted. */
    latestPageReceived(
      state,
      {payload}: ChatAction<{page: ChatPage; revision: number}>,
    ) {
      const {roundId, page, revision} = payload;
      const thread = getThread(state, roundId);
      const pageStart = page.nextBefore ?? 0;
      const pageIds = new Set(page.messages.map(message => message.id));
      const joinsHistory =
        pageStart > 0 && pageStart <= (thread.loadedRevision ?? 0);
      thread.messages = thread.messages.filter(({id, sequence}) =>
        sequence < pageStart
          ? joinsHistory
          : sequence > revision || pageIds.has(id),
      );
      if (!joinsHistory) {
        thread.nextBefore = page.nextBefore;
      }
      thread.loadedRevision = revision;
      addMessages(thread, page.messages);
    },
    olderPageReceived(
      state,
      {payload}: ChatAction<{page: ChatPage; before: number}>,
    ) {
      const thread = state.threads[payload.roundId];
      if (thread?.nextBefore === payload.before) {
        thread.nextBefore = payload.page.nextBefore;
        addMessages(thread, payload.page.messages);
      }
    },
    markChatRead(state, {payload: roundId}: PayloadAction<string>) {
      const thread = state.threads[roundId];
      if (thread?.messages[0]) {
        thread.lastReadSequence = thread.messages[0].sequence;
      }
    },
    threadRestored(state, {payload}: ChatAction<{thread: ChatThread}>) {
      state.threads[payload.roundId] = payload.thread;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(roundActions.eventReceived, (state, {payload}) => {
        if (payload.event.type === 'chat') {
          addMessages(getThread(state, payload.roundId), [
            payload.event.message,
          ]);
        }
      })
      .addMatcher(
        isAnyOf(roundActions.roundRemoved, roundActions.roundUnloaded),
        (state, {payload}) => {
          delete state.threads[payload.roundId];
        },
      ),
});

export const chatActions = chatSlice.actions;
