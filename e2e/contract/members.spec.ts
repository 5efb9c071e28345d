import {unwrapResponse} from 'data/api/client';
import type {RoundSnapshot} from 'data/api/types';
import {ALEX, SAM} from 'test/factories';

import type {ApiDevice} from '../support/api';
import {expect, expectRefusal, test} from './fixtures';

const SCORE = {playerId: SAM.id, hole: 1, gross: 4, isPickedUp: false};
const PRESS = {parentKey: 'front', startHole: 2};

test('a joiner who claims no player is a viewer', async ({
  hostRound,
  createDevice,
}) => {
  const {round} = await hostRound({playersMayScore: true});

  const {membership} = await (await createDevice()).joinRound(round, 'Riley');

  expect(membership).toMatchObject({role: 'viewer', canScore: false});
});

test('a player that is claimed cannot be claimed again', async ({
  hostRound,
  createDevice,
}) => {
  const {round} = await hostRound();

  await expectRefusal(
    (await createDevice()).joinRound(round, 'Al', ALEX.id),
    409,
    'player_claimed',
  );
});

test('a viewers-only code ignores a claim', async ({
  hostRound,
  createDevice,
}) => {
  const {round} = await hostRound({joinRole: 'viewer'});

  const {membership} = await (
    await createDevice()
  ).joinRound(round, 'Sam', SAM.id);

  expect(membership).toMatchObject({role: 'viewer', playerId: null});
});

test('a player scores only once the host allows it', async ({
  hostRound,
  createDevice,
}) => {
  const {host, round} = await hostRound();
  const player = await createDevice();
  await player.joinRound(round, 'Sam', SAM.id);
  await expectRefusal(
    player.writeScores(round, [SCORE]),
    403,
    'scoring_not_allowed',
  );

  await host.updateRound(round, {playersMayScore: true});

  expect((await player.writeScores(round, [SCORE])).scores).toMatchObject([
    SCORE,
  ]);
});

test('a released player is listed as a viewer', async ({
  hostRound,
  createDevice,
}) => {
  const {host, round} = await hostRound();
  await (await createDevice()).joinRound(round, 'Sam', SAM.id);
  const path = {roundId: round.id};

  await unwrapResponse(
    host.client.DELETE('/rounds/{roundId}/players/{playerId}/claim', {
      params: {path: {...path, playerId: SAM.id}},
    }),
  );

  const {members} = await unwrapResponse(
    host.client.GET('/rounds/{roundId}/members', {params: {path}}),
  );
  expect(members).toMatchObject([
    {displayName: 'Alex', role: 'host'},
    {displayName: 'Sam', role: 'viewer', playerId: null},
  ]);
});

const HOST_WRITES: Record<
  string,
  (device: ApiDevice, round: RoundSnapshot) => Promise<unknown>
> = {
  update: (device, round) => device.updateRound(round, {stakeCents: 500}),
  press: (device, round) => device.openPress(round, PRESS),
  'cancel a press': (device, round) => device.cancelPress(round, PRESS),
  finish: (device, round) => device.finishRound(round, 'void'),
  reopen: (device, round) => device.reopenRound(round),
  delete: (device, round) => device.deleteRound(round),
};

for (const [name, write] of Object.entries(HOST_WRITES)) {
  test(`only the host can ${name}`, async ({hostRound, createDevice}) => {
    const {round} = await hostRound({playersMayScore: true});
    const device = await createDevice();

    await expectRefusal(write(device, round), 403, 'not_a_member');
    await device.joinRound(round, 'Sam', SAM.id);
    await expectRefusal(write(device, round), 403, 'host_only');
  });
}
