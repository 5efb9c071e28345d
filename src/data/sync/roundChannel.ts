import type {QueryClient} from '@tanstack/react-query';

import type {RoundEvent} from 'data/api/types';
import {loadLatestMessages} from 'data/redux/chat/thunks';
import {
  getMembersQueryKey,
  getRoundQueryKey,
  refreshRound,
} from 'data/redux/rounds/requests';
import {selectRoundRecord} from 'data/redux/rounds/selectors';
import {roundActions} from 'data/redux/rounds/slice';
import {selectIsOffline} from 'data/redux/statusSlice';
import type {AppStore} from 'data/redux/store';

import type {Backoff} from './backoff';
import {advanceContentRevision} from './snapshot';
import {
  type CreateWebSocket,
  getSocketUrl,
  openSocket,
  type Socket,
  type SocketStatus,
} from './socket';

export interface ChannelOptions {
  store: AppStore;
  queryClient: QueryClient;
  serverUrl: string;
  createWebSocket: CreateWebSocket;
  backoff: Backoff;
  pollIntervalMs: number;
  onError(error: unknown): void;
}

interface RoundChannel {
  /** Reconnects and refetches, as on a return to the foreground. */
  resync(): void;
  close(): void;
}

/** Keeps one round current: by socket where possible, and by polling otherwise. */
function openRoundChannel(
  roundId: string,
  onEvent: (event: RoundEvent) => void,
  options: ChannelOptions,
): RoundChannel {
  const {store, queryClient, serverUrl, createWebSocket, backoff} = options;
  let socket: Socket | undefined;
  let socketPath: string | undefined;
  let socketStatus: SocketStatus = 'connecting';
  /** The highest revision that any event has carried. */
  let latestRevision = 0;
  /** Chat and the round's queries are complete up to this revision. */
  let contentRevision = 0;
  let isRefreshing = false;
  let isRefreshRequested = false;

  const getRecord = () => selectRoundRecord(store.getState(), roundId);
  const getRevision = () => getRecord()?.confirmed.revision ?? 0;
  const isBehind = () =>
    Math.min(getRevision(), contentRevision) < latestRevision;

  async function fetchChanges() {
    await store.dispatch(refreshRound(roundId));
    const revision = getRevision();
    if (socketPath && contentRevision < revision) {
      void queryClient.invalidateQueries({queryKey: getRoundQueryKey(roundId)});
      await store.dispatch(loadLatestMessages(roundId));
      contentRevision = Math.max(contentRevision, revision);
    }
  }

  /** Runs one refresh at a time. Requests made during it lead to at most one more. */
  async function refresh() {
    if (isRefreshing) {
      isRefreshRequested = true;
      return;
    }
    isRefreshing = true;
    await fetchChanges().catch(options.onError);
    isRefreshing = false;
    const shouldRepeat = isRefreshRequested && isBehind();
    isRefreshRequested = false;
    if (shouldRepeat && socketPath) {
      await refresh();
    }
  }

  function handleEvent(event: RoundEvent) {
    latestRevision = Math.max(latestRevision, event.revision);
    contentRevision = advanceContentRevision(contentRevision, event);
    store.dispatch(roundActions.eventReceived({roundId, event}));
    if (event.type === 'state' || event.type === 'viewers') {
      void queryClient.invalidateQueries({
        queryKey: getMembersQueryKey(roundId),
      });
    }
    onEvent(event);
    if (isBehind()) {
      void refresh();
    }
  }

  function handleStatusChange(status: SocketStatus) {
    const isReconnected = socketStatus === 'reconnecting' && status === 'open';
    socketStatus = status;
    if (isReconnected || status === 'notFound') {
      void refresh();
    }
  }

  /** The socket follows the round: none before it has a code, or while it is paused. */
  function updateSocket() {
    const record = getRecord();
    const path =
      record?.round.code && !record.isPaused
        ? `/rounds/${record.round.code}/socket?isViewer=${record.round.role === 'viewer'}`
        : undefined;
    if (path === socketPath) {
      return;
    }
    socket?.close();
    socket = undefined;
    socketPath = path;
    socketStatus = 'connecting';
    if (path) {
      socket = openSocket<RoundEvent>({
        url: getSocketUrl(serverUrl, path),
        createWebSocket,
        backoff,
        onEvent: handleEvent,
        onStatusChange: handleStatusChange,
      });
      void refresh();
    }
  }

  const pollTimer = setInterval(() => {
    if (
      socketStatus !== 'open' ||
      isBehind() ||
      selectIsOffline(store.getState())
    ) {
      void refresh();
    }
  }, options.pollIntervalMs);
  const unsubscribe = store.subscribe(updateSocket);
  updateSocket();

  return {
    resync() {
      socket?.reconnect();
      void refresh();
    },
    close() {
      unsubscribe();
      clearInterval(pollTimer);
      socket?.close();
      socketPath = undefined;
    },
  };
}

/** Shares one channel among all the listeners of a round. */
export function createRoundChannels(options: ChannelOptions) {
  type Listener = (event: RoundEvent) => void;
  const entries = new Map<
    string,
    {channel: RoundChannel; listeners: Set<Listener>}
  >();

  function openEntry(roundId: string) {
    const listeners = new Set<Listener>();
    const channel = openRoundChannel(
      roundId,
      event => listeners.forEach(listener => listener(event)),
      options,
    );
    const entry = {channel, listeners};
    entries.set(roundId, entry);
    return entry;
  }

  return {
    subscribe(roundId: string, listener: Listener): () => void {
      const {channel, listeners} = entries.get(roundId) ?? openEntry(roundId);
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          entries.delete(roundId);
          channel.close();
        }
      };
    },
    resync: () => entries.forEach(({channel}) => channel.resync()),
    close: () => entries.forEach(({channel}) => channel.close()),
  };
}
