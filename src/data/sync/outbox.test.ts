import type {Role, Schemas} from 'data/api/types';
import {
  addPress,
  createRound,
  deleteRound,
  refreshRound,
  resumeRound,
  selectNotices,
  selectRound,
  selectRoundAvailability,
  selectSyncStatus,
  setScore,
} from 'data/redux/rounds';
import {selectIsOffline} from 'data/redux/statusSlice';
import {createTestDataLayer} from 'test/createTestDataLayer';
import {
  ALEX,
  buildRoundSetup,
  buildSnapshot,
  ROUND_CODE,
  ROUND_ID,
} from 'test/factories';
import {
  buildErrorResponse,
  failWithNetworkError,
  type RecordedRequest,
} from 'test/fakeApi';

const PUT_SCORES = 'PUT /rounds/:id/scores';
const RETRY_DELAY_MS = 1000;

function acceptScores({body}: RecordedRequest) {
  const {scores} = body as Schemas['ScoresWrite'];
  return {
    revision: 2,
    scores: scores.map(score => ({...score, enteredByName: 'Alex'})),
    cardUpdatedAt: new Date().toISOString(),
  };
}

/** Starts a phone on a round where Alex has a 4 on hole 1. */
async function startPhone(role: Role = 'host') {
  const snapshot = buildSnapshot({
    role,
    playersMayScore: true,
    scores: [{gross: 4}],
  });
  const phone = await createTestDataLayer({
    rounds: [snapshot],
    backoff: () => RETRY_DELAY_MS,
  });
  phone.fakeApi.on('GET /rounds/:code', () => snapshot);
  return {
    ...phone,
    enterScore: (gross: number, hole = 1) =>
      phone.dispatch(
        setScore(ROUND_ID, {playerId: ALEX.id, hole, gross, isPickedUp: false}),
      ),
    getGrosses: () =>
      selectRound(phone.getState(), ROUND_ID)?.scores.map(score => score.gross),
    getStatus: () => selectSyncStatus(phone.getState(), ROUND_ID),
    getSentBatches: () =>
      phone.fakeApi.requests
        .filter(request => request.method === 'PUT')
        .map(request => (request.body as Schemas['ScoresWrite']).scores),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('sending', () => {
  it('gives a round that started offline its code on first sync', async () => {
    const {dispatch, getState, fakeApi, setNetworkConnected} =
      await createTestDataLayer();
    fakeApi.on('POST /rounds', failWithNetworkError);
    setNetworkConnected(false);
    const id = dispatch(createRound(buildRoundSetup()));
    await jest.advanceTimersByTimeAsync(10);
    expect(selectRound(getState(), id)?.code).toBeNull();

    fakeApi.on('POST /rounds', () => buildSnapshot({id}));
    setNetworkConnected(true);
    await jest.advanceTimersByTimeAsync(10);

    expect(selectRound(getState(), id)?.code).toBe(ROUND_CODE);
  });

  it('batches waiting scores, and starts a new batch at a repeated cell', async () => {
    const phone = await startPhone();
    phone.fakeApi.on(PUT_SCORES, acceptScores);

    [1, 2, 3, 2].forEach(hole => phone.enterScore(5, hole));
    await jest.advanceTimersByTimeAsync(10);

    const holes = phone
      .getSentBatches()
      .map(batch => batch.map(score => score.hole));
    expect(holes).toEqual([[1], [2, 3], [2]]);
  });

  it('holds a score back until the press before it is accepted', async () => {
    const phone = await startPhone();

    phone.dispatch(addPress(ROUND_ID, {parentKey: 'front', startHole: 2}));
    phone.enterScore(5, 2);
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.getSentBatches()).toEqual([]);
  });

  it('stamps a score later than the one it replaces, even with a slow clock', async () => {
    const phone = await startPhone();
    jest.setSystemTime(new Date('2020-01-01'));

    phone.enterScore(5);

    expect(selectRound(phone.getState(), ROUND_ID)?.scores[0]?.updatedAt).toBe(
      '2026-06-06T14:00:00.001Z',
    );
  });

  it('keeps a pending score on top of a newer snapshot', async () => {
    const phone = await startPhone();
    phone.enterScore(5);
    phone.fakeApi.on('GET /rounds/:code', () =>
      buildSnapshot({revision: 9, scores: [{gross: 7}]}),
    );

    await phone.dispatch(refreshRound(ROUND_ID));

    expect(phone.getGrosses()).toEqual([5]);
  });
});

describe('retrying', () => {
  it.each([
    ['a network error', failWithNetworkError],
    ['a 408', () => buildErrorResponse(408, 'request_timeout')],
    ['a 429', () => buildErrorResponse(429, 'rate_limited')],
    ['a 503', () => buildErrorResponse(503, 'service_unavailable')],
    [
      "a proxy's 404 page",
      () => new Response('<h1>Not found</h1>', {status: 404}),
    ],
    ["a captive portal's 200 page", () => new Response('<h1>Sign in</h1>')],
  ])('repeats the same operation after %s', async (_name, fail) => {
    const phone = await startPhone();
    phone.fakeApi.on(PUT_SCORES, fail);
    phone.enterScore(5);
    await jest.advanceTimersByTimeAsync(10);

    phone.fakeApi.on(PUT_SCORES, acceptScores);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    const [first, second] = phone.getSentBatches();
    expect(second).toEqual(first);
    expect(phone.getStatus()).toBe('synced');
  });

  it('waits as long as Retry-After asks', async () => {
    const phone = await startPhone();
    phone.fakeApi.on(
      PUT_SCORES,
      () => new Response('', {status: 429, headers: {'Retry-After': '20'}}),
    );

    phone.enterScore(5);
    await jest.advanceTimersByTimeAsync(19_000);

    expect(phone.getSentBatches()).toHaveLength(1);
  });

  it('counts as offline from a failed request to the next answer', async () => {
    const phone = await startPhone();
    phone.fakeApi.on(PUT_SCORES, failWithNetworkError);
    phone.enterScore(5);
    await jest.advanceTimersByTimeAsync(10);
    expect(selectIsOffline(phone.getState())).toBe(true);

    phone.fakeApi.on(PUT_SCORES, acceptScores);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(selectIsOffline(phone.getState())).toBe(false);
  });
});

describe('refusals', () => {
  it("restores the server's value and names the holes in one notice", async () => {
    const phone = await startPhone('player');
    phone.fakeApi.on(PUT_SCORES, () =>
      buildErrorResponse(403, 'scoring_not_allowed'),
    );

    phone.enterScore(5, 1);
    phone.enterScore(5, 2);
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.getGrosses()).toEqual([4]);
    expect(selectNotices(phone.getState(), ROUND_ID)).toMatchObject([
      {kind: 'refused', code: 'scoring_not_allowed', holes: [1, 2]},
    ]);
  });

  it.each([
    [401, 'unauthorized'],
    [403, 'not_a_member'],
    [404, 'round_not_found'],
  ])(
    "pauses the host's round with its scores on %i %s",
    async (status, code) => {
      const phone = await startPhone();
      phone.fakeApi.on(PUT_SCORES, () => buildErrorResponse(status, code));

      phone.enterScore(5);
      await jest.advanceTimersByTimeAsync(60_000);

      expect(phone.getStatus()).toBe('paused');
      expect(phone.getGrosses()).toEqual([5]);
      expect(phone.getSentBatches()).toHaveLength(1);
    },
  );

  it('pauses a round whose creation is refused', async () => {
    const {dispatch, getState, fakeApi} = await createTestDataLayer();
    fakeApi.on('POST /rounds', () =>
      buildErrorResponse(422, 'invalid_request'),
    );

    const id = dispatch(createRound(buildRoundSetup()));
    await jest.advanceTimersByTimeAsync(10);

    expect(selectSyncStatus(getState(), id)).toBe('paused');
  });

  it('sends what a paused round kept once it is resumed', async () => {
    const phone = await startPhone();
    phone.fakeApi.on(PUT_SCORES, () =>
      buildErrorResponse(404, 'round_not_found'),
    );
    phone.enterScore(5);
    await jest.advanceTimersByTimeAsync(10);

    phone.fakeApi.on(PUT_SCORES, acceptScores);
    phone.dispatch(resumeRound(ROUND_ID));
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.getStatus()).toBe('synced');
  });

  it("removes a player's copy of a deleted round", async () => {
    const phone = await startPhone('player');
    phone.fakeApi.on(PUT_SCORES, () =>
      buildErrorResponse(404, 'round_deleted'),
    );

    phone.enterScore(5);
    await jest.advanceTimersByTimeAsync(10);

    expect(selectRoundAvailability(phone.getState(), ROUND_ID)).toBe('missing');
  });
});

it('hides a deleted round at once, and still tells the server', async () => {
  const phone = await startPhone();

  await phone.dispatch(deleteRound(ROUND_ID));
  await jest.advanceTimersByTimeAsync(10);

  expect(selectRound(phone.getState(), ROUND_ID)).toBeUndefined();
  expect(phone.fakeApi.requests).toMatchObject([{method: 'DELETE'}]);
});

it('sends a score again when a restored server has lost it', async () => {
  const phone = await startPhone();
  phone.fakeApi.on('GET /rounds/:code', () => buildSnapshot({scores: []}));
  phone.fakeApi.on(PUT_SCORES, acceptScores);

  await phone.dispatch(refreshRound(ROUND_ID));
  await jest.advanceTimersByTimeAsync(10);

  expect(phone.getSentBatches()).toMatchObject([[{hole: 1, gross: 4}]]);
  expect(phone.getGrosses()).toEqual([4]);
});
