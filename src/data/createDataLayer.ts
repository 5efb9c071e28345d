import {CancelledError, QueryClient} from '@tanstack/react-query';
import {persistStore} from 'redux-persist';

import type {Services} from 'services';
import {createEmitter} from 'utils/createEmitter';

import {ApiError, isRefusal} from './api/ApiError';
import {createApi, type Fetch} from './api/client';
import {createDuelSync} from './duels/createDuelSync';
import {serverTimeSampled} from './redux/clockSlice';
import {archivePastRounds, loadRound} from './redux/rounds/archive';
import {refreshRound} from './redux/rounds/requests';
import {selectLoadedRoundIds} from './redux/rounds/selectors';
import {statusActions} from './redux/statusSlice';
import {createBufferedStorage, type KeyValueStorage} from './redux/storage';
import {type AppStore, createStore} from './redux/store';
import {type Backoff, getBackoffDelayMs} from './sync/backoff';
import {createOutbox} from './sync/outbox';
import {getReadyQueues} from './sync/queues';
import {createRoundChannels} from './sync/roundChannel';
import type {CreateWebSocket} from './sync/socket';

const POLL_INTERVAL_MS = 5_000;
const MAX_QUERY_RETRY_COUNT = 2;

/** Everything the data layer needs from outside, so that it also runs in Node. */
export interface DataLayerOptions extends Pick<
  Services,
  'serverUrl' | 'keychain' | 'device' | 'crashReporter'
> {
  storage: KeyValueStorage;
  fetch: Fetch;
  createWebSocket: CreateWebSocket;
  getTimeMs?(): number;
  backoff?: Backoff;
  pollIntervalMs?: number;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // NetInfo can be wrong, and a paused query would never show its error.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && !isRefusal(error),
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Builds the store and starts reading storage. Syncing begins once `ready` resolves. */
export function createDataLayer(options: DataLayerOptions) {
  const {
    serverUrl,
    createWebSocket,
    getTimeMs = () => Date.now(),
    backoff = getBackoffDelayMs,
    pollIntervalMs = POLL_INTERVAL_MS,
  } = options;

  /** A failed or cancelled request is routine; any other failure is a defect. */
  function reportError(error: unknown) {
    if (!(error instanceof ApiError || error instanceof CancelledError)) {
      options.crashReporter.recordError(error);
    }
  }

  async function flushState(): Promise<boolean> {
    await persistor.flush();
    return storage.flush();
  }

  const queryClient = createQueryClient();
  const storage = createBufferedStorage(options.storage, hasFailed =>
    store.dispatch(statusActions.storageFailureChanged(hasFailed)),
  );
  const api = createApi({
    ...options,
    getTimeMs,
    onClockSample: sample => store.dispatch(serverTimeSampled(sample)),
    onReachabilityChange: isReachable =>
      store.dispatch(statusActions.reachabilityChanged(isReachable)),
  });
  const store: AppStore = createStore({
    api,
    queryClient,
    storage,
    getTimeMs,
    flushState,
    reportError,
    onUnreadable(error) {
      reportError(error);
      store.dispatch(statusActions.unreadableStateChanged(true));
    },
  });
  const outbox = createOutbox({
    getReadyQueues: () => getReadyQueues(store),
    backoff,
    reportError,
  });
  const channelOptions = {
    store,
    queryClient,
    serverUrl,
    createWebSocket,
    backoff,
    pollIntervalMs,
    onError: reportError,
  };
  const channels = createRoundChannels(channelOptions);
  const duelSync = createDuelSync(channelOptions);
  const retainCounts = new Map<string, number>();
  const resyncs = createEmitter<void>();

  function archiveRounds() {
    const isInUse = (roundId: string) => Boolean(retainCounts.get(roundId));
    return store.dispatch(archivePastRounds(isInUse)).catch(reportError);
  }

  async function refreshLoadedRounds() {
    await Promise.all(
      selectLoadedRoundIds(store.getState()).map(roundId =>
        store.dispatch(refreshRound(roundId)).catch(reportError),
      ),
    );
    await archiveRounds();
  }

  /** Catches up after a return to the foreground or to the network. */
  function resync() {
    outbox.retryNow();
    channels.resync();
    duelSync.resync();
    resyncs.emit();
    void refreshLoadedRounds();
  }

  const persistor = persistStore(store);
  const ready = new Promise<void>(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        unsubscribe();
        store.subscribe(outbox.flush);
        resync();
        resolve();
      }
    });
  });

  return {
    store,
    api,
    queryClient,
    serverUrl,
    createWebSocket,
    backoff,
    ready,
    flushState,
    reportError,
    resync,
    subscribeToRound: channels.subscribe,
    subscribeToResync: resyncs.subscribe,
    /** Keeps a round loaded until the returned function is called. */
    retainRound(roundId: string): () => void {
      retainCounts.set(roundId, (retainCounts.get(roundId) ?? 0) + 1);
      store.dispatch(loadRound(roundId)).catch(reportError);
      return () => {
        retainCounts.set(roundId, (retainCounts.get(roundId) ?? 1) - 1);
        void archiveRounds();
      };
    },
    setNetworkConnected(isConnected: boolean) {
      const wasConnected = store.getState().status.isNetworkConnected;
      store.dispatch(statusActions.networkChanged(isConnected));
      if (isConnected && !wasConnected) {
        resync();
      }
    },
    /** Ends all timers, sockets and writes, as the end of the process would. */
    stop() {
      outbox.stop();
      channels.close();
      duelSync.close();
      persistor.pause();
      storage.stop();
      queryClient.clear();
    },
  };
}

export type DataLayer = ReturnType<typeof createDataLayer>;
