import type {RoundSnapshot} from 'data/api/types';
import {createDataLayer, type DataLayerOptions} from 'data/createDataLayer';
import {roundActions} from 'data/redux/rounds/slice';

import {createFakeApi, type FakeApi} from './fakeApi';
import {createMemoryKeychain, createMemoryStorage} from './memoryStorage';

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach(cleanUp => cleanUp()));

export interface TestDataOptions extends Partial<DataLayerOptions> {
  /** Rounds that the phone already holds. */
  rounds?: RoundSnapshot[];
  fakeApi?: FakeApi;
}

/** Starts the real data layer on a scripted network. It stops after the test. */
export async function createTestDataLayer({
  rounds = [],
  fakeApi = createFakeApi(),
  ...overrides
}: TestDataOptions = {}) {
  const dataLayer = createDataLayer({
    serverUrl: 'https://twodown.test',
    keychain: createMemoryKeychain('test-token'),
    device: {getUniqueId: async () => 'test-unique-id'},
    crashReporter: {recordError: jest.fn()},
    storage: createMemoryStorage(),
    fetch: fakeApi.fetch,
    createWebSocket: fakeApi.createWebSocket,
    ...overrides,
  });
  // Garbage-collection timers would keep Jest running.
  const {queries, mutations} = dataLayer.queryClient.getDefaultOptions();
  dataLayer.queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity, retry: false},
    mutations: {...mutations, gcTime: Infinity},
  });
  // `flushState` clears redux-persist's throttle timers, which outlive `stop`.
  cleanups.push(
    dataLayer.stop,
    dataLayer.flushState,
    fakeApi.failUnansweredRequests,
  );
  await dataLayer.ready;
  const {dispatch, getState} = dataLayer.store;
  rounds.forEach(snapshot => dispatch(roundActions.roundAdded(snapshot)));
  return {...dataLayer, dispatch, getState, fakeApi};
}

export type TestDataLayer = Awaited<ReturnType<typeof createTestDataLayer>>;
