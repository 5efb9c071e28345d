import {buildFinish} from 'test/buildFinish';
import {
  buildRoundSetup,
  buildSnapshot,
  FOUR_BALL,
  ROUND_ID,
} from 'test/factories';
import {renderScene} from 'test/renderScene';
import {fillSingles, startRound} from 'test/setupForm';

it('starts a rematch with the same course, stake and rules', async () => {
  const terms = {stakeCents: 2000, allowancePct: 80, pressTrigger: 3};
  const previousRound = buildSnapshot({
    ...buildFinish('A'.repeat(18)),
    ...FOUR_BALL,
    ...terms,
  });
  const scene = await renderScene(
    'NewRound',
    {rematchRoundId: ROUND_ID},
    {rounds: [previousRound]},
  );

  expect(await startRound(scene)).toMatchObject({
    ...terms,
    holes: previousRound.holes,
    players: FOUR_BALL.players.map(({name, team}) => ({name, team})),
  });
});

it("returns to the duel with a round on the duel's course", async () => {
  const course = {
    courseName: 'Guyan',
    holes: buildRoundSetup().holes,
    startingHole: 10,
  };
  const scene = await renderScene('NewRound', {
    duel: {...course, code: 'D7M2QX', playerCount: 2},
  });
  await fillSingles({'Course name': 'Guyan'});

  const round = await startRound(scene);

  expect(round).toMatchObject(course);
  expect(scene.navigation.getCurrentRoute()).toMatchObject({
    name: 'DuelJoin',
    params: {code: 'D7M2QX', roundId: round?.id},
  });
});
