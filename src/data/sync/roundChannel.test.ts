import type {RoundSnapshot, TermChange} from 'data/api/types';
import {selectChatItems} from 'data/redux/chat';
import {selectMatchResult, selectNotices, selectRound} from 'data/redux/rounds';
import {selectViewerCount} from 'data/redux/statusSlice';
import {createTestDataLayer} from 'test/createTestDataLayer';
import {
  buildChatMessage,
  buildRoundScore,
  buildSnapshot,
  ROUND_ID,
} from 'test/factories';

const POLL_INTERVAL_MS = 5000;

/** Opens a viewer's round, with its socket connected and nothing left to fetch. */
async function watchTestRound() {
  let serverRound = buildSnapshot({role: 'viewer'});
  const phone = await createTestDataLayer({rounds: [serverRound]});
  const {fakeApi} = phone;
  fakeApi.on('GET /rounds/:code', () => serverRound);
  fakeApi.on('GET /rounds/:code/chat', () => ({
    messages: [],
    nextBefore: null,
  }));
  const unsubscribe = phone.subscribeToRound(ROUND_ID, () => {});
  fakeApi.emit({type: 'heartbeat', revision: 1});
  await jest.advanceTimersByTimeAsync(10);
  fakeApi.requests.length = 0;
  return {
    ...phone,
    unsubscribe,
    getRound: () => selectRound(phone.getState(), ROUND_ID),
    changeServerRound(changes: Partial<RoundSnapshot>) {
      serverRound = {...serverRound, ...changes};
    },
    async receiveEvent(event: object) {
      fakeApi.emit(event);
      await jest.advanceTimersByTimeAsync(10);
    },
  };
}

function buildScoreEvent(revision: number) {
  const score = buildRoundScore();
  return {
    type: 'score',
    revision,
    scores: [score],
    cardUpdatedAt: score.updatedAt,
  };
}

beforeEach(() => jest.useFakeTimers());

it('applies the next score with no request', async () => {
  const phone = await watchTestRound();

  await phone.receiveEvent(buildScoreEvent(2));
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(phone.getRound()?.scores).toHaveLength(1);
  expect(phone.fakeApi.requests).toEqual([]);
});

it('refetches the round and its chat when a heartbeat reveals a gap', async () => {
  const phone = await watchTestRound();
  phone.changeServerRound({revision: 3, scores: [buildRoundScore()]});
  phone.fakeApi.on('GET /rounds/:code/chat', () => ({
    messages: [buildChatMessage()],
    nextBefore: null,
  }));

  await phone.receiveEvent({type: 'heartbeat', revision: 3});

  expect(phone.getRound()?.scores).toHaveLength(1);
  expect(selectChatItems(phone.getState(), ROUND_ID)).toHaveLength(1);
});

it('refetches only the snapshot for a state event', async () => {
  const phone = await watchTestRound();
  phone.changeServerRound({revision: 2, courseName: 'Mid Pines'});

  await phone.receiveEvent({type: 'state', revision: 2, reason: 'updated'});

  expect(phone.getRound()?.courseName).toBe('Mid Pines');
  expect(phone.fakeApi.requests).toHaveLength(1);
});

it('announces a change of terms once', async () => {
  const phone = await watchTestRound();
  const change: TermChange = {
    revision: 2,
    changedAt: '2026-06-06T14:00:00.000Z',
    field: 'stakeCents',
    playerId: null,
    previousValue: 1000,
    value: 2000,
  };

  for (const revision of [2, 3]) {
    phone.changeServerRound({revision, termChanges: [change]});
    await phone.receiveEvent({type: 'state', revision, reason: 'updated'});
  }

  expect(selectNotices(phone.getState(), ROUND_ID)).toMatchObject([
    {kind: 'termsChanged', changes: [change]},
  ]);
});

it('polls while the socket is down', async () => {
  const phone = await watchTestRound();
  phone.fakeApi.sockets[0]?.closeFromServer();
  phone.changeServerRound({revision: 2, scores: [buildRoundScore()]});

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(phone.getRound()?.scores).toHaveLength(1);
});

it('keeps the round and its result identical through chat, heartbeats and viewers', async () => {
  const phone = await watchTestRound();
  const round = phone.getRound();
  const result = selectMatchResult(phone.getState(), ROUND_ID);

  await phone.receiveEvent({
    type: 'chat',
    revision: 2,
    message: buildChatMessage(),
  });
  await phone.receiveEvent({type: 'heartbeat', revision: 2});
  await phone.receiveEvent({type: 'viewers', revision: 2, viewerCount: 7});

  expect(selectViewerCount(phone.getState(), ROUND_ID)).toBe(7);
  expect(phone.getRound()).toBe(round);
  expect(selectMatchResult(phone.getState(), ROUND_ID)).toBe(result);
});

it('keeps players and holes identical through a score', async () => {
  const phone = await watchTestRound();
  const round = phone.getRound();

  await phone.receiveEvent(buildScoreEvent(2));

  expect(phone.getRound()?.players).toBe(round?.players);
  expect(phone.getRound()?.holes).toBe(round?.holes);
});

it('shares one socket until its last listener leaves', async () => {
  const {subscribeToRound, unsubscribe, fakeApi} = await watchTestRound();
  const unsubscribeSecond = subscribeToRound(ROUND_ID, () => {});

  unsubscribe();
  expect(fakeApi.sockets).toMatchObject([{isClosed: false}]);

  unsubscribeSecond();
  expect(fakeApi.sockets).toMatchObject([{isClosed: true}]);
});
