import {waitFor} from '@testing-library/react-native';

import {removeRound, selectNotices} from 'data/redux/rounds';
import {
  createTestDataLayer,
  type TestDataOptions,
} from 'test/createTestDataLayer';
import {
  buildDuel,
  buildDuelRound,
  buildOpenDuel,
  DUEL_LINK,
  PRIYA,
} from 'test/duels';
import {ROUND_ID} from 'test/factories';
import {
  buildErrorResponse,
  createFakeApi,
  failWithNetworkError,
} from 'test/fakeApi';
import {createMemoryStorage} from 'test/memoryStorage';

import {duelActions, selectDuel} from './slice';
import type {Duel} from './types';

const FINISHED = {isFinished: true};

/** Starts a phone whose round is in `duel`, and waits until it holds the duel. */
async function startPhone(duel: Duel, options: TestDataOptions = {}) {
  const fakeApi = options.fakeApi ?? createFakeApi();
  fakeApi.on('GET /duels/:code', () => duel);
  const phone = await createTestDataLayer({
    rounds: [buildDuelRound()],
    ...options,
    fakeApi,
  });
  const getDuel = () => selectDuel(phone.getState(), DUEL_LINK.id);
  await waitFor(() => expect(getDuel()).toBeDefined());
  return {
    ...phone,
    getDuel,
    listRequests: (method: string) =>
      fakeApi.requests.filter(
        request =>
          request.method === method && request.path.startsWith('/duels'),
      ),
    /** Changes the server's duel and announces it. */
    publishDuel(changedDuel: Duel) {
      fakeApi.on('GET /duels/:code', () => changedDuel);
      fakeApi.emit({type: 'state', revision: changedDuel.revision});
    },
  };
}

function buildScoreEvent(revision: number, gross = 3) {
  const scores = [{playerId: PRIYA.id, hole: 1, gross, isPickedUp: false}];
  return {type: 'score', revision, side: 'B', roundRevision: 5, scores};
}

describe('events', () => {
  it('applies the next score without a refetch', async () => {
    const phone = await startPhone(buildDuel());

    phone.fakeApi.emit(buildScoreEvent(3));

    expect(phone.getDuel()?.sideB?.scores).toMatchObject([{gross: 3}]);
    expect(phone.listRequests('GET')).toHaveLength(1);
  });

  it('replaces a corrected score', async () => {
    const phone = await startPhone(buildDuel());
    phone.fakeApi.emit(buildScoreEvent(3, 3));

    phone.fakeApi.emit(buildScoreEvent(4, 6));

    expect(phone.getDuel()?.sideB?.scores).toMatchObject([{gross: 6}]);
  });

  it('refetches after a gap', async () => {
    const phone = await startPhone(buildDuel());
    const currentDuel = buildDuel({revision: 9, sideB: {card: [3, 4, 5]}});
    phone.fakeApi.on('GET /duels/:code', () => currentDuel);

    phone.fakeApi.emit(buildScoreEvent(9));

    await waitFor(() => expect(phone.getDuel()).toEqual(currentDuel));
  });

  it('keeps newer events over an older snapshot', async () => {
    const phone = await startPhone(buildDuel());
    phone.fakeApi.emit(buildScoreEvent(3));

    phone.dispatch(duelActions.snapshotReceived(buildDuel()));

    expect(phone.getDuel()?.revision).toBe(3);
  });

  it('polls while the socket is not open', async () => {
    const phone = await startPhone(buildDuel(), {pollIntervalMs: 10});

    phone.fakeApi.on('GET /duels/:code', () => buildDuel({revision: 7}));

    await waitFor(() => expect(phone.getDuel()?.revision).toBe(7));
  });
});

describe('storage', () => {
  it('restores the last known state with no connection', async () => {
    const storage = createMemoryStorage();
    const phone = await startPhone(buildDuel(), {storage});
    phone.fakeApi.emit(buildScoreEvent(3));
    await phone.flushState();
    phone.stop();
    const fakeApi = createFakeApi();
    fakeApi.on('GET /duels/:code', failWithNetworkError);

    const relaunched = await createTestDataLayer({storage, fakeApi});

    await waitFor(() =>
      expect(selectDuel(relaunched.getState(), DUEL_LINK.id)).toEqual(
        phone.getDuel(),
      ),
    );
  });

  it('removes a duel with its round', async () => {
    const storage = createMemoryStorage();
    const phone = await startPhone(buildDuel(), {storage});

    phone.dispatch(removeRound(ROUND_ID));

    await phone.flushState();
    expect(await storage.getItem(`duel:${DUEL_LINK.id}`)).toBeNull();
  });
});

describe('notices', () => {
  it('tells the creator that a group has joined', async () => {
    const phone = await startPhone(buildOpenDuel());

    phone.publishDuel(buildDuel());

    await waitFor(() =>
      expect(selectNotices(phone.getState(), ROUND_ID)).toMatchObject([
        {kind: 'duel', status: 'linked'},
      ]),
    );
  });

  it('tells a group that the duel is void', async () => {
    const phone = await startPhone(buildDuel());

    phone.publishDuel(buildDuel({revision: 3, status: 'void'}));

    await waitFor(() =>
      expect(selectNotices(phone.getState(), ROUND_ID)).toMatchObject([
        {kind: 'duel', status: 'void'},
      ]),
    );
  });
});

describe('settlement', () => {
  const finishedDuel = buildDuel({
    sideA: {...FINISHED, roundRevision: 20, card: [4, 4, 4, 4, 4]},
    sideB: {...FINISHED, roundRevision: 30, card: [5, 5, 5, 5, 5]},
  });

  it("is sent by a captain with both rounds' revisions and live bets void", async () => {
    const phone = await startPhone(finishedDuel);

    await waitFor(() =>
      expect(phone.listRequests('PUT')[0]?.body).toMatchObject({
        roundRevisionA: 20,
        roundRevisionB: 30,
        earlyEnd: 'void',
        netCentsByPlayer: {[PRIYA.id]: -2000},
      }),
    );
  });

  it('is sent again after a failure', async () => {
    const fakeApi = createFakeApi();
    const handler = jest
      .fn()
      .mockReturnValueOnce(buildErrorResponse(503, 'service_unavailable'))
      .mockReturnValue({...finishedDuel, revision: 3, status: 'finished'});
    fakeApi.on('PUT /duels/:id/settlement', handler);

    const phone = await startPhone(finishedDuel, {fakeApi, backoff: () => 0});

    await waitFor(() => expect(phone.getDuel()?.status).toBe('finished'));
  });

  it('is not sent by a player', async () => {
    const rounds = [buildDuelRound({role: 'player'})];

    const phone = await startPhone(finishedDuel, {rounds});

    await phone.flushState();
    expect(phone.listRequests('PUT')).toEqual([]);
  });

  it('is not sent while a group is playing', async () => {
    const phone = await startPhone(buildDuel({sideA: FINISHED}));

    await phone.flushState();
    expect(phone.listRequests('PUT')).toEqual([]);
  });
});
