import {hasErrorCode} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';
import type {RoundEvent, RoundSnapshot} from 'data/api/types';
import {
  advanceContentRevision,
  applyEvent,
  mergeSnapshot,
} from 'data/sync/snapshot';
import {getSocketUrl, openSocket, type SocketStatus} from 'data/sync/socket';

import {publicClient} from './api';

const POLL_INTERVAL_MS = 5000;

type Listeners = {
  onRoundChange(round: RoundSnapshot): void;
  onEvent(event: RoundEvent): void;
  /** Chat and Moments may have changed without an event. */
  onEventsMissed(): void;
  onConnectionChange(isConnected: boolean): void;
  onDeleted(): void;
};

/** Keeps a snapshot current: by socket where possible, and by polling otherwise. */
export function followRound(
  initialRound: RoundSnapshot,
  listeners: Listeners,
): void {
  const {code} = initialRound;
  let round = initialRound;
  let socketStatus: SocketStatus = 'connecting';
  /** The revision up to which chat and Moments are complete. */
  let contentRevision = round.revision;

  function setRound(nextRound: RoundSnapshot) {
    if (nextRound !== round) {
      round = nextRound;
      listeners.onRoundChange(round);
    }
  }

  function stop() {
    clearInterval(pollTimer);
    socket.close();
    listeners.onDeleted();
  }

  async function refetchRound() {
    try {
      const snapshot = await unwrapResponse(
        publicClient.GET('/rounds/{code}', {params: {path: {code}}}),
      );
      setRound(mergeSnapshot(round, snapshot));
      listeners.onConnectionChange(true);
      if (contentRevision < round.revision) {
        contentRevision = round.revision;
        listeners.onEventsMissed();
      }
    } catch (error) {
      if (hasErrorCode(error, 'round_not_found')) {
        stop();
      } else {
        listeners.onConnectionChange(false);
      }
    }
  }

  function handleEvent(event: RoundEvent) {
    contentRevision = advanceContentRevision(contentRevision, event);
    setRound(applyEvent(round, event));
    listeners.onEvent(event);
    if (Math.min(round.revision, contentRevision) < event.revision) {
      void refetchRound();
    }
  }

  const socket = openSocket<RoundEvent>({
    url: getSocketUrl(location.origin, `/rounds/${code}/socket`),
    createWebSocket: url => new WebSocket(url),
    onEvent: handleEvent,
    onStatusChange(status) {
      socketStatus = status;
      if (status === 'notFound') {
        stop();
      } else if (status === 'open') {
        listeners.onConnectionChange(true);
      } else {
        void refetchRound();
      }
    },
  });

  const pollTimer = setInterval(() => {
    if (socketStatus !== 'open') {
      void refetchRound();
    }
  }, POLL_INTERVAL_MS);

  addEventListener('offline', () => listeners.onConnectionChange(false));
  addEventListener('online', socket.reconnect);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      socket.reconnect();
    }
  });
}
