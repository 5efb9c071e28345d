import {ALEX, SAM} from 'test/factories';

import {expect, expectEvent, test} from './fixtures';

const SCORE = {playerId: ALEX.id, hole: 1, gross: 4, isPickedUp: false};

test('the first frame is a heartbeat with the revision', async ({
  hostRound,
  subscribe,
}) => {
  const {round} = await hostRound({holeWinners: 'A'});

  const {events} = await subscribe(`/rounds/${round.code}/socket`);

  expect(events[0]).toEqual({type: 'heartbeat', revision: round.revision});
});

test('an unknown code closes the socket with 4404', async ({subscribe}) => {
  const subscription = await subscribe('/rounds/222222/socket');

  expect(subscription.getCloseCode()).toBe(4404);
});

test('each write sends one event with the next revision', async ({
  hostRound,
  subscribe,
}) => {
  const {host, round} = await hostRound();
  const {events} = await subscribe(`/rounds/${round.code}/socket`);

  await host.writeScores(round, [SCORE]);
  await host.openPress(round, {parentKey: 'front', startHole: 2});
  await host.postMessage(round, 'Fore');
  await host.deleteRound(round);

  await expect
    .poll(() =>
      events.filter(({type}) => type !== 'heartbeat' && type !== 'viewers'),
    )
    .toMatchObject([
      {type: 'score', revision: 2, scores: [SCORE]},
      {type: 'bet', revision: 3, manualPresses: [{startHole: 2}]},
      {type: 'chat', revision: 4, message: {text: 'Fore', sequence: 4}},
      {type: 'state', revision: 5, reason: 'deleted'},
    ]);
});

test('a join is announced by name', async ({
  hostRound,
  createDevice,
  subscribe,
}) => {
  const {round} = await hostRound();
  const subscription = await subscribe(`/rounds/${round.code}/socket`);

  await (await createDevice()).joinRound(round, 'Sam', SAM.id);
  await (await createDevice()).joinRound(round, 'Riley');

  await expectEvent(subscription, {type: 'state', joinedName: 'Sam'});
  await expectEvent(subscription, {type: 'viewers', joinedName: 'Riley'});
});

test('the viewer count leaves out players', async ({hostRound, subscribe}) => {
  const {round} = await hostRound();
  const subscription = await subscribe(
    `/rounds/${round.code}/socket?isViewer=false`,
  );

  await subscribe(`/rounds/${round.code}/socket`);

  await expectEvent(subscription, {type: 'viewers', viewerCount: 1});
});
