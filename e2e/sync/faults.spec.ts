import {expect} from '@playwright/test';

import {selectMatchResult, selectSyncStatus} from 'data/redux/rounds/selectors';
import {
  deleteRound,
  finishRound,
  setScore,
  shareAsNewRound,
} from 'data/redux/rounds/writes';
import {selectIsOffline} from 'data/redux/statusSlice';
import {ALEX} from 'test/factories';

import {
  getServerRound,
  holdNextScoreWrite,
  scoreHoles,
  startRound,
  startRoundWithPlayer,
  startRoundWithViewer,
  test,
  waitUntilSynced,
} from './fixtures';
import {buildNetworkError, deliverRequest} from './phone';

const TEN_MINUTES_MS = 600_000;
const CELL = {playerId: ALEX.id, hole: 1, isPickedUp: false};
const FULL_CARD = 'A'.repeat(18);

test('two phones that score the same match open one press', async ({
  host,
  guest,
}) => {
  const {id} = await startRoundWithPlayer(host, guest, {
    autoPressMode: 'standard',
  });

  scoreHoles(host, id, 'AA');
  scoreHoles(guest, id, 'AA');

  for (const phone of [host, guest]) {
    await waitUntilSynced(phone, id);
  }
  for (const phone of [host, guest]) {
    const bets = selectMatchResult(phone.getState(), id)?.bets;
    expect(bets?.filter(bet => bet.kind === 'press')).toMatchObject([
      {key: 'front/3'},
    ]);
  }
});

test('a correction stands over a retried score from a clock 10 minutes fast', async ({
  host,
  guest,
}) => {
  const round = await startRoundWithPlayer(host, guest);
  const heldWrite = holdNextScoreWrite(guest, {reachesServer: true});
  guest.clock.skewMs = TEN_MINUTES_MS;
  guest.dispatch(setScore(round.id, {...CELL, gross: 5}));
  await expect.poll(() => host.getScore(round.id, CELL)?.gross).toBe(5);

  host.dispatch(setScore(round.id, {...CELL, gross: 4}));
  await waitUntilSynced(host, round.id);
  (await heldWrite).fail();
  await waitUntilSynced(guest, round.id);

  expect(guest.getScore(round.id, CELL)?.gross).toBe(4);
  expect((await getServerRound(round)).scores).toMatchObject([{gross: 4}]);
});

test("a phone 10 minutes fast stamps an offline score by the server's clock", async ({
  host,
  guest,
}) => {
  guest.clock.skewMs = TEN_MINUTES_MS;
  const {id} = await startRoundWithPlayer(host, guest);
  guest.setOnline(false);
  await guest.restart();

  guest.dispatch(setScore(id, {...CELL, gross: 5}));

  const stampMs = Date.parse(guest.getScore(id, CELL)?.updatedAt ?? '');
  expect(Math.abs(stampMs - Date.now())).toBeLessThan(30_000);
});

test('a 5 changed to 4 while its request is in flight stays 4 when that request fails', async ({
  host,
}) => {
  const round = await startRound(host);
  const heldWrite = holdNextScoreWrite(host, {reachesServer: false});
  host.dispatch(setScore(round.id, {...CELL, gross: 5}));
  const {fail} = await heldWrite;

  host.dispatch(setScore(round.id, {...CELL, gross: 4}));
  fail();
  await waitUntilSynced(host, round.id);

  expect(host.getScore(round.id, CELL)?.gross).toBe(4);
  expect((await getServerRound(round)).scores).toMatchObject([{gross: 4}]);
});

test("a stuck write in an old round does not hold up today's round", async ({
  host,
}) => {
  const oldRound = await startRound(host);
  host.network.intercept = async (request, send) =>
    request.url.includes(oldRound.id)
      ? new Response('', {status: 500})
      : send();
  scoreHoles(host, oldRound.id, 'A');

  const round = await startRound(host);
  scoreHoles(host, round.id, 'B');
  await waitUntilSynced(host, round.id);

  expect((await getServerRound(round)).scores).toHaveLength(2);
  expect(selectSyncStatus(host.getState(), oldRound.id)).toBe('pending');
});

test('a phone that was locked for three holes catches up when it wakes', async ({
  host,
  guest,
}) => {
  const {id} = await startRoundWithViewer(host, guest);
  await new Promise<void>(resolve => {
    guest.network.filterFrame = () => {
      resolve();
      return 'deliver';
    };
  });
  // Chat loads after the opening snapshot, which must not be in flight at the lock.
  await expect.poll(() => guest.getState().chat.threads[id]).toBeDefined();
  // A locked phone's socket looks open and hears nothing.
  guest.network.filterFrame = () => 'drop';
  guest.network.intercept = () => Promise.reject(buildNetworkError());
  scoreHoles(host, id, 'ABH');
  await waitUntilSynced(host, id);
  expect(guest.getRound(id)?.scores).toEqual([]);

  guest.network.intercept = deliverRequest;
  guest.returnToForeground();

  await expect.poll(() => guest.getInput(id)).toEqual(host.getInput(id));
});

test("a correction that precedes an offline host's finish is shown, and nothing is settled", async ({
  host,
  guest,
}) => {
  const round = await startRoundWithPlayer(host, guest);
  scoreHoles(host, round.id, FULL_CARD);
  await expect.poll(() => guest.getRound(round.id)?.scores).toHaveLength(36);
  host.setOnline(false);
  host.dispatch(finishRound(round.id));
  guest.dispatch(setScore(round.id, {...CELL, gross: 6}));
  await waitUntilSynced(guest, round.id);

  host.setOnline(true);
  await waitUntilSynced(host, round.id);

  expect(host.getNotices(round.id)).toMatchObject([
    {
      kind: 'finishConflict',
      changes: [
        {settled: {gross: 4}, current: {gross: 6, enteredByName: 'Sam'}},
      ],
    },
  ]);
  expect(host.getRound(round.id)).toMatchObject({
    status: 'active',
    settlement: null,
  });
  expect(await getServerRound(round)).toMatchObject({
    status: 'active',
    settlement: null,
  });
});

test('a score that arrives after the finish is refused, and both phones are told', async ({
  host,
  guest,
}) => {
  const {id} = await startRoundWithPlayer(host, guest);
  guest.setOnline(false);
  guest.dispatch(setScore(id, {...CELL, gross: 6}));
  host.dispatch(finishRound(id, 'void'));
  await waitUntilSynced(host, id);

  guest.setOnline(true);

  await expect
    .poll(() => guest.getNotices(id))
    .toMatchObject([{kind: 'refused', code: 'round_finished', holes: [1]}]);
  await expect
    .poll(() => host.getNotices(id))
    .toMatchObject([{kind: 'lateScores', scores: [{gross: 6}]}]);
  expect(guest.getScore(id, CELL)).toBeUndefined();
});

test('scores entered offline survive a restart and reach the viewer', async ({
  host,
  guest,
}) => {
  const {id} = await startRoundWithViewer(host, guest);
  host.setOnline(false);
  scoreHoles(host, id, 'AB');
  await host.restart();
  await expect.poll(() => selectIsOffline(host.getState())).toBe(true);

  host.setOnline(true);

  await expect.poll(() => guest.getRound(id)?.scores).toHaveLength(4);
});

test('a viewer whose socket cannot connect follows by polling', async ({
  host,
  guest,
}) => {
  guest.network.filterFrame = () => 'disconnect';
  const {id} = await startRoundWithViewer(host, guest);

  scoreHoles(host, id, 'A');

  await expect.poll(() => guest.getRound(id)?.scores).toHaveLength(2);
});

test("a deleted round leaves the viewer's phone", async ({host, guest}) => {
  const {id} = await startRoundWithViewer(host, guest);

  await host.dispatch(deleteRound(id));

  await expect.poll(() => guest.getRound(id)).toBeUndefined();
});

test('a host whose token is lost can share the whole card as a new round', async ({
  host,
}) => {
  const {id} = await startRound(host);
  scoreHoles(host, id, 'AB');
  await waitUntilSynced(host, id);
  await host.keychain.setToken('unknown-token');
  await host.restart();
  scoreHoles(host, id, '..H');
  await expect.poll(() => selectSyncStatus(host.getState(), id)).toBe('paused');

  const newId = host.dispatch(shareAsNewRound(id));
  await waitUntilSynced(host, newId);

  const code = host.getRound(newId)?.code ?? '';
  expect((await getServerRound({id: newId, code})).scores).toHaveLength(6);
});
