import {configureStore, createSlice} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {z} from 'zod';

import {createTestDataLayer} from 'test/createTestDataLayer';
import {
  buildCardScores,
  buildRoundScore,
  buildRoundSetup,
  buildSnapshot,
  ROUND_ID,
} from 'test/factories';
import {
  buildErrorResponse,
  createFakeApi,
  failWithNetworkError,
} from 'test/fakeApi';
import {
  createMemoryKeychain,
  createMemoryStorage,
  type MemoryStorage,
} from 'test/memoryStorage';

import {deleteMyData} from './deleteMyData';
import {persistSlice} from './persistence';
import {selectDisplayName, setDisplayName} from './preferencesSlice';
import {createRound, selectActiveRounds, selectRound, setScore} from './rounds';
import {selectHasStorageFailed, selectHasUnreadableState} from './statusSlice';
import {createBufferedStorage} from './storage';

const ROUNDS_KEY = 'persist:rounds';

function encodeSlice(fields: Record<string, unknown>, version = 1): string {
  const entries = Object.entries({...fields, _persist: {version}});
  return JSON.stringify(
    Object.fromEntries(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );
}

function listSetAsideValues({values}: MemoryStorage): string[] {
  return [...values]
    .filter(([key]) => key.startsWith('unreadable:'))
    .map(([, value]) => value);
}

beforeEach(() => jest.useFakeTimers());

it('acceptance check 7: three scores entered in flight mode survive a relaunch and are sent', async () => {
  const storage = createMemoryStorage();
  const offlineApi = createFakeApi();
  offlineApi.on('PUT /rounds/:id/scores', failWithNetworkError);
  const firstLaunch = await createTestDataLayer({
    storage,
    rounds: [buildSnapshot()],
    fakeApi: offlineApi,
  });
  const scores = buildCardScores('AB').slice(0, 3);
  scores.forEach(score => firstLaunch.dispatch(setScore(ROUND_ID, score)));
  await jest.advanceTimersByTimeAsync(10);
  firstLaunch.stop();

  const {getState, fakeApi} = await createTestDataLayer({storage});
  await jest.advanceTimersByTimeAsync(10);

  expect(selectRound(getState(), ROUND_ID)?.scores).toHaveLength(3);
  expect(
    fakeApi.requests.find(({method}) => method === 'PUT')?.body,
  ).toMatchObject({scores});
});

describe('unreadable state', () => {
  it.each([
    ['broken JSON', '{"records":'],
    ['the wrong shape', encodeSlice({records: [{confirmed: 7}]})],
    ['a newer version', encodeSlice({records: []}, 99)],
  ])('sets aside a slice with %s, and tells the user', async (_name, value) => {
    const storage = createMemoryStorage({[ROUNDS_KEY]: value});

    const {getState, flushState} = await createTestDataLayer({storage});
    await flushState();

    expect(listSetAsideValues(storage)).toEqual([value]);
    expect(selectHasUnreadableState(getState())).toBe(true);
  });

  it('still loads the other slices', async () => {
    const preferences = {
      themeName: 'dark',
      displayName: 'Alex',
      blockedAuthors: [],
    };
    const storage = createMemoryStorage({
      [ROUNDS_KEY]: '{',
      'persist:preferences': encodeSlice(preferences),
    });

    const {getState} = await createTestDataLayer({storage});

    expect(selectDisplayName(getState())).toBe('Alex');
  });

  it('never overwrites a value that it could not read', async () => {
    const storage = createMemoryStorage({[ROUNDS_KEY]: 'stored rounds'});
    const {getItem} = storage;
    storage.getItem = key =>
      key === ROUNDS_KEY
        ? Promise.reject(new Error('I/O error'))
        : getItem(key);
    const {dispatch, getState, flushState} = await createTestDataLayer({
      storage,
    });

    dispatch(createRound(buildRoundSetup()));
    await flushState();

    expect(storage.values.get(ROUNDS_KEY)).toBe('stored rounds');
    expect(selectHasStorageFailed(getState())).toBe(true);
  });
});

it('migrates a slice from an older version before checking it', async () => {
  const storage = createBufferedStorage(
    createMemoryStorage({'persist:counter': encodeSlice({count: '3'})}),
    () => {},
  );
  const reducer = persistSlice(
    {storage, onUnreadable: () => {}},
    {
      slice: createSlice({
        name: 'counter',
        initialState: {count: 0},
        reducers: {},
      }),
      schema: z.object({count: z.number()}),
      version: 2,
      migrations: {
        2: state =>
          state && {...state, count: Number(Reflect.get(state, 'count'))},
      },
    },
  );
  const store = configureStore({
    reducer,
    middleware: getDefault => getDefault({serializableCheck: false}),
  });

  await new Promise<void>(resolve => persistStore(store, null, resolve));

  expect(store.getState().count).toBe(3);
});

describe('full storage', () => {
  async function scoreWithFullStorage() {
    const storage = createMemoryStorage();
    const phone = await createTestDataLayer({
      storage,
      rounds: [buildSnapshot()],
    });
    storage.isFull = true;
    phone.dispatch(setScore(ROUND_ID, buildRoundScore()));
    await jest.advanceTimersByTimeAsync(10);
    return {...phone, storage};
  }

  it('tells the user that saving failed, and still sends the score', async () => {
    const {getState, fakeApi} = await scoreWithFullStorage();

    expect(selectHasStorageFailed(getState())).toBe(true);
    expect(fakeApi.requests).toMatchObject([{method: 'PUT'}]);
  });

  it('saves the score unaided once there is room', async () => {
    const {getState, storage} = await scoreWithFullStorage();

    storage.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(selectHasStorageFailed(getState())).toBe(false);
    const relaunch = await createTestDataLayer({storage});
    expect(selectRound(relaunch.getState(), ROUND_ID)?.scores).toHaveLength(1);
  });
});

describe('deleteMyData', () => {
  async function startPhoneWithData() {
    const storage = createMemoryStorage({'round:old': 'Guyan'});
    const keychain = createMemoryKeychain('token');
    const phone = await createTestDataLayer({
      storage,
      keychain,
      rounds: [buildSnapshot()],
    });
    phone.dispatch(setDisplayName('Alex'));
    await phone.flushState();
    return {...phone, storage, keychain};
  }

  it.each([
    ['deletes the device', () => new Response(null, {status: 204})],
    [
      'has already deleted the device',
      () => buildErrorResponse(401, 'unauthorized'),
    ],
  ])(
    'leaves nothing on the phone when the server %s',
    async (_name, respond) => {
      const {dispatch, flushState, fakeApi, storage, keychain} =
        await startPhoneWithData();
      fakeApi.on('DELETE /devices/me', respond);

      await dispatch(deleteMyData());
      await flushState();

      expect([...storage.values.values()].join()).not.toMatch(/Alex|Guyan/);
      expect(await keychain.getToken()).toBeNull();
    },
  );

  it('deletes nothing when the server cannot be reached', async () => {
    const {dispatch, getState, fakeApi} = await startPhoneWithData();
    fakeApi.on('DELETE /devices/me', failWithNetworkError);

    await expect(dispatch(deleteMyData())).rejects.toMatchObject({
      code: 'network_error',
    });

    expect(selectActiveRounds(getState())).toHaveLength(1);
  });
});
