// The app's real data layer, running in Node against the real server.

import {randomUUID} from 'node:crypto';
import {WebSocket} from 'ws';

import {createDataLayer, type DataLayer} from 'data/createDataLayer';
import {
  selectNotices,
  selectRound,
  selectRoundInput,
} from 'data/redux/rounds/selectors';
import type {AppDispatch} from 'data/redux/store';
import {findScore} from 'data/sync/snapshot';
import type {WebSocketLike} from 'data/sync/socket';
import {createMemoryKeychain} from 'test/memoryStorage';

import {API_URL} from '../support/addresses';
import {createDisk} from './disk';

const RETRY_DELAY_MS = 20;
const POLL_INTERVAL_MS = 200;

/** Stands between the phone and the server. `send` delivers a copy of the request. */
export type Interceptor = (
  request: Request,
  send: () => Promise<Response>,
) => Promise<Response>;

export interface Network {
  isOnline: boolean;
  intercept: Interceptor;
  /** Decides the fate of each socket frame. */
  filterFrame(): 'deliver' | 'drop' | 'disconnect';
}

export const deliverRequest: Interceptor = (_request, send) => send();

export function buildNetworkError() {
  return new TypeError('Network request failed');
}

function createSocket(url: string, network: Network): WebSocketLike {
  const socket = new WebSocket(url);
  return {
    close: () => socket.terminate(),
    addEventListener(type, listener) {
      socket.addEventListener(type, event => {
        if (type !== 'message') {
          listener(event);
          return;
        }
        const fate = network.isOnline ? network.filterFrame() : 'disconnect';
        if (fate === 'deliver') {
          listener(event);
        } else if (fate === 'disconnect') {
          socket.terminate();
        }
      });
    },
  };
}

export async function createPhone() {
  const disk = createDisk();
  const keychain = createMemoryKeychain();
  const hardwareId = randomUUID();
  const clock = {skewMs: 0};
  const network: Network = {
    isOnline: true,
    intercept: deliverRequest,
    filterFrame: () => 'deliver',
  };
  const reportedErrors: unknown[] = [];
  const openRoundIds = new Set<string>();
  let app: {dataLayer: DataLayer; lifetime: AbortController};

  async function launch() {
    const lifetime = new AbortController();
    const dataLayer = createDataLayer({
      serverUrl: API_URL,
      storage: disk.openStorage(lifetime.signal),
      keychain,
      device: {getUniqueId: async () => hardwareId},
      crashReporter: {recordError: error => reportedErrors.push(error)},
      getTimeMs: () => Date.now() + clock.skewMs,
      backoff: () => RETRY_DELAY_MS,
      pollIntervalMs: POLL_INTERVAL_MS,
      createWebSocket: url => createSocket(url, network),
      async fetch(request) {
        if (!network.isOnline || lifetime.signal.aborted) {
          throw buildNetworkError();
        }
        const response = await network.intercept(request, () =>
          fetch(request.clone()),
        );
        // A request outlives the process that sent it, but nobody reads its response.
        if (lifetime.signal.aborted) {
          throw buildNetworkError();
        }
        return response;
      },
    });
    app = {dataLayer, lifetime};
    await dataLayer.ready;
    openRoundIds.forEach(roundId =>
      dataLayer.subscribeToRound(roundId, () => {}),
    );
  }

  function quit() {
    app.lifetime.abort();
    app.dataLayer.stop();
  }

  const getState = () => app.dataLayer.store.getState();
  const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) =>
    app.dataLayer.store.dispatch(action);

  await launch();

  return {
    clock,
    disk,
    network,
    keychain,
    reportedErrors,
    dispatch,
    getState,
    launch,
    /** Ends the app at once, as a crash would. */
    quit,
    flushState: () => app.dataLayer.flushState(),
    getRound: (roundId: string) => selectRound(getState(), roundId),
    getInput: (roundId: string) => selectRoundInput(getState(), roundId),
    getNotices: (roundId: string) => selectNotices(getState(), roundId),
    getScore: (roundId: string, cell: {playerId: string; hole: number}) =>
      findScore(selectRound(getState(), roundId)?.scores ?? [], cell),
    /** Shows the round's screen, which keeps it live, also after a restart. */
    openRound(roundId: string) {
      openRoundIds.add(roundId);
      app.dataLayer.subscribeToRound(roundId, () => {});
    },
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      app.dataLayer.setNetworkConnected(isOnline);
    },
    returnToForeground: () => app.dataLayer.resync(),
    async restart() {
      await app.dataLayer.flushState();
      quit();
      await launch();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
