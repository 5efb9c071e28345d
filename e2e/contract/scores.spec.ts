import {randomUUID} from 'node:crypto';

import {unwrapResponse} from 'data/api/client';
import {ALEX, SAM} from 'test/factories';

import {expect, expectRefusal, test} from './fixtures';

const CELL = {playerId: ALEX.id, hole: 1, isPickedUp: false};
const PRESS = {parentKey: 'front', startHole: 3};
const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T10:01:00.000Z';
const FULL_CARD = 'A'.repeat(18);

test('the later stamp wins a cell, whatever the order of arrival', async ({
  hostRound,
}) => {
  const {host, round} = await hostRound();
  await host.writeScores(round, [{...CELL, gross: 4, updatedAt: LATER}]);

  const result = await host.writeScores(round, [
    {...CELL, gross: 5, updatedAt: EARLIER},
  ]);

  expect(result.scores).toMatchObject([{gross: 4, enteredByName: 'Alex'}]);
});

test('a future stamp is clamped to the server time', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const updatedAt = new Date(Date.now() + 600_000).toISOString();

  const {scores} = await host.writeScores(round, [
    {...CELL, gross: 5, updatedAt},
  ]);

  expect(Date.parse(scores[0]?.updatedAt ?? '')).toBeLessThanOrEqual(
    Date.now(),
  );
});

test('a repeated score does not raise the revision', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const score = {...CELL, gross: 5, operationId: randomUUID()};
  const first = await host.writeScores(round, [score]);

  const repeat = await host.writeScores(round, [score]);

  expect(repeat).toEqual(first);
});

test('the history of a cell lists every edit, latest first', async ({
  hostRound,
}) => {
  const {host, round} = await hostRound();
  await host.writeScores(round, [{...CELL, gross: 4, updatedAt: LATER}]);
  await host.writeScores(round, [{...CELL, gross: 5, updatedAt: EARLIER}]);

  const {edits} = await unwrapResponse(
    host.client.GET('/rounds/{code}/score-history', {
      params: {path: {code: round.code}, query: {playerId: ALEX.id, hole: 1}},
    }),
  );

  expect(edits.map(edit => edit.gross)).toEqual([4, 5]);
});

test('a gross of 16 is refused', async ({hostRound}) => {
  const {host, round} = await hostRound();

  await expectRefusal(
    host.writeScores(round, [{...CELL, gross: 16}]),
    422,
    'invalid_request',
  );
});

test('a score for an unknown player is refused', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const score = {...CELL, gross: 4, playerId: randomUUID()};

  await expectRefusal(host.writeScores(round, [score]), 422, 'unknown_player');
});

test('a repeated press does not undo its cancellation', async ({hostRound}) => {
  const {host, round} = await hostRound({holeWinners: 'AA'});
  const operationId = randomUUID();
  await host.openPress(round, PRESS, operationId);
  await host.cancelPress(round, PRESS);

  const repeat = await host.openPress(round, PRESS, operationId);

  expect(repeat.manualPresses).toEqual([]);
});

test('a press outside its segment is refused', async ({hostRound}) => {
  const {host, round} = await hostRound();

  await expectRefusal(
    host.openPress(round, {...PRESS, startHole: 10}),
    422,
    'invalid_request',
  );
});

test('a press whose first hole has a score cannot be cancelled', async ({
  hostRound,
}) => {
  const {host, round} = await hostRound({holeWinners: 'AA'});
  await host.openPress(round, PRESS);
  await host.writeScores(round, [{...CELL, hole: 3, gross: 4}]);

  await expectRefusal(host.cancelPress(round, PRESS), 409, 'press_started');
});

test('a manual press locks the starting hole', async ({hostRound}) => {
  const {host, round} = await hostRound({holeWinners: 'AA'});
  await host.openPress(round, PRESS);

  await expectRefusal(
    host.updateRound(round, {startingHole: 10}),
    409,
    'starting_hole_locked',
  );
});

test('finishing stores the settlement', async ({hostRound}) => {
  const {host, round} = await hostRound({holeWinners: FULL_CARD});

  const finished = await host.finishRound(round);

  expect(finished).toMatchObject({
    status: 'finished',
    settlement: {
      lines: [{fromPlayerId: SAM.id, toPlayerId: ALEX.id, amountCents: 3000}],
    },
  });
});

test('finishing with unscored holes needs an early end', async ({
  hostRound,
}) => {
  const {host, round} = await hostRound({holeWinners: 'AA'});

  await expectRefusal(host.finishRound(round), 409, 'holes_unscored');
  expect((await host.finishRound(round, 'void')).settlement?.earlyEnd).toBe(
    'void',
  );
});

test('finishing on an old card is refused', async ({hostRound}) => {
  const {host, round} = await hostRound({holeWinners: FULL_CARD});
  await host.writeScores(round, [{...CELL, gross: 9}]);

  await expectRefusal(
    host.finishRound(round, null, {inputs: round}),
    409,
    'card_changed',
  );
});

test('a repeated finish does not undo a reopen', async ({hostRound}) => {
  const {host, round} = await hostRound({holeWinners: FULL_CARD});
  const operationId = randomUUID();
  await host.finishRound(round, null, {operationId});
  await host.reopenRound(round);

  const repeat = await host.finishRound(round, null, {operationId});

  expect(repeat).toMatchObject({status: 'active', settlement: null});
});

test('a score after the finish is refused and listed for the host', async ({
  hostRound,
  createDevice,
}) => {
  const {host, round} = await hostRound({
    holeWinners: FULL_CARD,
    playersMayScore: true,
  });
  const player = await createDevice();
  await player.joinRound(round, 'Sam', SAM.id);
  await host.finishRound(round);

  await expectRefusal(
    player.writeScores(round, [{...CELL, gross: 7}]),
    409,
    'round_finished',
  );

  expect((await host.getRound(round)).lateScores).toMatchObject([
    {gross: 7, enteredByName: 'Sam'},
  ]);
});
