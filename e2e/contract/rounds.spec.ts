import {randomUUID} from 'node:crypto';

import {unwrapResponse} from 'data/api/client';
import {ALEX, buildRoundSetup, buildSnapshot, SAM} from 'test/factories';

import {expect, expectRefusal, test} from './fixtures';

test('a new round has a code, revision 1 and its creator as host', async ({
  hostRound,
}) => {
  const {round} = await hostRound();

  expect(round.code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  expect(round).toEqual({
    ...buildSnapshot(),
    id: round.id,
    code: round.code,
    createdAt: round.createdAt,
    membership: expect.objectContaining({
      role: 'host',
      displayName: 'Alex',
      canScore: true,
    }),
  });
});

test('a code reads the round with no token, in any case', async ({
  hostRound,
  request,
}) => {
  const {round} = await hostRound();

  const response = await request.get(`/rounds/${round.code.toLowerCase()}`);

  expect(await response.json()).toMatchObject({id: round.id, membership: null});
});

test('an unknown code is not found', async ({request}) => {
  const response = await request.get('/rounds/222222');

  expect(response.status()).toBe(404);
  expect(await response.json()).toEqual({
    code: 'round_not_found',
    message: 'Round not found',
  });
});

test('a response carries the server time', async ({request}) => {
  const response = await request.get('/health');

  const serverTimeMs = Number(response.headers()['x-server-time']);
  expect(Math.abs(serverTimeMs - Date.now())).toBeLessThan(60_000);
});

test('a repeated create returns the same round', async ({hostRound}) => {
  const {host, round} = await hostRound();

  const repeat = await host.createRound({...buildRoundSetup(), id: round.id});

  expect(repeat.code).toBe(round.code);
});

test('a repeated create does not revive a deleted round', async ({
  hostRound,
}) => {
  const {host, round} = await hostRound();
  await host.deleteRound(round);

  await expectRefusal(
    host.createRound({...buildRoundSetup(), id: round.id}),
    404,
    'round_deleted',
  );
});

const INVALID_SETUPS = {
  'a stake of 0': {stakeCents: 0},
  'a blank course name': {courseName: '  '},
  'two players on one team': {players: [ALEX, {...SAM, team: 'A' as const}]},
  'an allowance in Singles': {allowancePct: 90},
  'a repeated stroke index': {
    holes: buildRoundSetup().holes.map(hole => ({...hole, strokeIndex: 1})),
  },
};

for (const [name, overrides] of Object.entries(INVALID_SETUPS)) {
  test(`a round with ${name} is refused`, async ({hostRound}) => {
    await expectRefusal(hostRound(overrides), 422, 'invalid_request');
  });
}

test('a mid-round handicap change is listed for the group', async ({
  hostRound,
}) => {
  const {host, round} = await hostRound({holeWinners: 'A'});

  const updated = await host.updateRound(round, {
    players: [ALEX, {...SAM, handicapIndex: 12.4}],
  });

  expect(updated.termChanges).toMatchObject([
    {field: 'handicapIndex', playerId: SAM.id, previousValue: 0, value: 12.4},
  ]);
});

test('a repeated update does not undo a later one', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const operationId = randomUUID();
  await host.updateRound(round, {stakeCents: 500}, operationId);
  await host.updateRound(round, {stakeCents: 2000});

  const repeat = await host.updateRound(round, {stakeCents: 500}, operationId);

  expect(repeat.stakeCents).toBe(2000);
});

test('the code of a deleted round is not found', async ({hostRound}) => {
  const {host, round} = await hostRound();

  await host.deleteRound(round);

  await expectRefusal(host.getRound(round), 404, 'round_not_found');
});

test('deleting a device deletes the rounds it hosts', async ({
  hostRound,
  createDevice,
}) => {
  const {host, round} = await hostRound();

  await unwrapResponse(host.client.DELETE('/devices/me'));

  await expectRefusal(host.getRound(round), 401, 'unauthorized');
  await expectRefusal(
    (await createDevice()).getRound(round),
    404,
    'round_not_found',
  );
});
