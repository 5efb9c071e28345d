import type {DuelEvent} from 'data/duels/types';

import {type Group, hostGroup, linkGroups, repeatGross} from '../support/duels';
import {test as base, expect, expectEvent, expectRefusal} from './fixtures';

const test = base.extend<{groupA: Group; groupB: Group}>({
  groupA: async ({apiUrl}, provide) =>
    provide(await hostGroup(['Maya', 'Theo'], {}, apiUrl)),
  groupB: async ({apiUrl}, provide) =>
    provide(await hostGroup(['Priya', 'Lee'], {}, apiUrl)),
});

/** Side A wins the front after five holes, and both groups then stop. */
async function settleDuel(groupA: Group, groupB: Group) {
  const duel = await linkGroups(groupA, groupB);
  await groupA.writeCards(repeatGross(4, 5));
  await groupB.writeCards(repeatGross(5, 5));
  await groupA.finishRound();
  await groupB.finishRound();
  return groupB.settleDuel(duel);
}

test("a duel shows in its round's snapshot", async ({groupA}) => {
  const {id, code} = await groupA.createDuel();

  const round = await groupA.host.getRound(groupA.round);

  expect(round.duel).toEqual({id, code, side: 'A'});
});

test('a repeated create returns the same duel', async ({groupA}) => {
  const duel = await groupA.createDuel();

  expect(await groupA.createDuel({id: duel.id})).toEqual(duel);
});

test('a round takes one duel', async ({groupA}) => {
  await groupA.createDuel();

  await expectRefusal(groupA.createDuel(), 409, 'round_in_duel');
});

test('a pair cannot play Best Ball of Four', async ({groupA}) => {
  const request = groupA.createDuel({format: 'bestBall4'});

  await expectRefusal(request, 422, 'duel_lineup_invalid');
});

test("an open duel hides its creator's scores", async ({groupA, groupB}) => {
  const duel = await groupA.createDuel();

  await groupA.writeCards([4]);

  expect(await groupB.getDuel(duel)).toEqual(duel);
});

test('a cancelled duel is not found', async ({groupA}) => {
  const duel = await groupA.createDuel();

  await groupA.cancelDuel(duel);

  await expectRefusal(groupA.getDuel(duel), 404, 'duel_not_found');
});

test('a linked duel cannot be cancelled', async ({groupA, groupB}) => {
  const duel = await linkGroups(groupA, groupB);

  await expectRefusal(groupA.cancelDuel(duel), 409, 'duel_linked');
});

test('a round cannot join its own duel', async ({groupA}) => {
  const duel = await groupA.createDuel();

  await expectRefusal(groupA.joinDuel(duel), 409, 'own_duel');
});

test('a third group is refused', async ({groupA, groupB, apiUrl}) => {
  const duel = await linkGroups(groupA, groupB);
  const groupC = await hostGroup(['Ana', 'Raj'], {}, apiUrl);

  await expectRefusal(groupC.joinDuel(duel), 409, 'duel_full');
});

test('a join under terms that have changed is refused', async ({
  groupA,
  groupB,
}) => {
  const duel = await groupA.createDuel();

  await groupA.host.updateRound(groupA.round, {startingHole: 10});

  await expectRefusal(groupB.joinDuel(duel), 409, 'duel_changed');
});

test('linking fixes the handicaps', async ({groupA, groupB}) => {
  const duel = await linkGroups(groupA, groupB);
  const players = groupB.round.players.map(({id, name, team}) => ({
    id,
    name,
    team,
    handicapIndex: 36,
  }));

  await groupB.host.updateRound(groupB.round, {players});

  expect((await groupA.getDuel(duel)).sideB?.players).toEqual(
    duel.sideB?.players,
  );
});

test("the socket carries the other group's scores", async ({
  groupA,
  groupB,
  subscribe,
}) => {
  const duel = await linkGroups(groupA, groupB);
  const subscription = await subscribe<DuelEvent>(`/duels/${duel.code}/socket`);

  await groupB.writeCards([3], []);

  await expectEvent(subscription, {
    type: 'score',
    revision: duel.revision + 1,
    side: 'B',
    scores: [
      {playerId: groupB.playerIds[0], hole: 1, gross: 3, isPickedUp: false},
    ],
  });
});

test('settling waits for both rounds', async ({groupA, groupB}) => {
  const duel = await linkGroups(groupA, groupB);
  await groupA.finishRound();

  await expectRefusal(groupA.settleDuel(duel), 409, 'duel_unfinished');
});

test('a settlement of a stale revision is refused', async ({
  groupA,
  groupB,
}) => {
  const duel = await linkGroups(groupA, groupB);
  await groupA.finishRound();
  await groupB.finishRound();

  const request = groupA.settleDuel(duel, {roundRevisionB: 1});

  await expectRefusal(request, 409, 'duel_changed');
});

test('reopening puts a settled duel under review', async ({groupA, groupB}) => {
  const duel = await settleDuel(groupA, groupB);

  await groupB.host.reopenRound(groupB.round);

  expect(await groupA.getDuel(duel)).toMatchObject({
    status: 'underReview',
    settlement: duel.settlement,
  });
});

test('deleting a round voids an unsettled duel', async ({groupA, groupB}) => {
  const duel = await linkGroups(groupA, groupB);

  await groupB.host.deleteRound(groupB.round);

  expect((await groupA.getDuel(duel)).status).toBe('void');
});

test('a settlement outlasts an edit and a deletion', async ({
  groupA,
  groupB,
}) => {
  const duel = await settleDuel(groupA, groupB);
  await groupB.host.reopenRound(groupB.round);
  await groupB.writeCards(repeatGross(2, 5));

  await groupB.host.deleteRound(groupB.round);

  expect(await groupA.getDuel(duel)).toMatchObject({
    status: 'finished',
    settlement: duel.settlement,
    sideB: {isDeleted: true, scores: duel.sideB?.scores},
  });
});
