import {selectIsOffline} from 'data/redux/statusSlice';
import type {ChannelOptions} from 'data/sync/roundChannel';
import {getSocketUrl, openSocket, type SocketStatus} from 'data/sync/socket';

import {refreshDuel} from './requests';
import {duelActions, selectDuel} from './slice';
import {loadDuel, saveDuel} from './storage';
import type {DuelEvent, DuelLink} from './types';

export type DuelChannel = {resync(): void; close(): void};

/** Keeps one duel current: by socket where possible, and by polling otherwise. */
export function openDuelChannel(
  roundId: string,
  link: DuelLink,
  options: ChannelOptions,
): DuelChannel {
  const {store, serverUrl, createWebSocket, backoff, onError} = options;
  let socketStatus: SocketStatus = 'connecting';
  /** The highest revision that any event has carried. */
  let latestRevision = 0;
  let isRefreshing = false;
  let isClosed = false;

  const getDuel = () => selectDuel(store.getState(), link.id);
  const isBehind = () => (getDuel()?.revision ?? 0) < latestRevision;

  /** Runs one refresh at a time, and repeats it if an event overtook it. */
  async function refresh() {
    if (isRefreshing || isClosed) {
      return;
    }
    isRefreshing = true;
    const requestedRevision = latestRevision;
    await store.dispatch(loadDuel(link.id));
    await store.dispatch(refreshDuel(roundId, link)).catch(onError);
    isRefreshing = false;
    if (latestRevision > requestedRevision && isBehind()) {
      await refresh();
    }
  }

  const socket = openSocket<DuelEvent>({
    url: getSocketUrl(serverUrl, `/duels/${link.code}/socket`),
    createWebSocket,
    backoff,
    onEvent(event) {
      latestRevision = Math.max(latestRevision, event.revision);
      if (event.type === 'score') {
        store.dispatch(duelActions.eventReceived({duelId: link.id, event}));
        store.dispatch(saveDuel(link.id));
      }
      if (isBehind()) {
        void refresh();
      }
    },
    onStatusChange(status) {
      socketStatus = status;
      if (status === 'notFound') {
        void refresh();
      }
    },
  });

  const pollTimer = setInterval(() => {
    const isOffline = selectIsOffline(store.getState());
    if (socketStatus !== 'open' || isBehind() || isOffline) {
      void refresh();
    }
  }, options.pollIntervalMs);
  void refresh();

  return {
    resync() {
      socket.reconnect();
      void refresh();
    },
    close() {
      isClosed = true;
      clearInterval(pollTimer);
      socket.close();
    },
  };
}
