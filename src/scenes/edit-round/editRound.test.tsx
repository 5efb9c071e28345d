import {screen, waitFor} from '@testing-library/react-native';

import {selectRound} from 'data/redux/rounds';
import {buildFinish} from 'test/buildFinish';
import {buildDuel, buildDuelRound} from 'test/duels';
import {ALEX, buildSnapshot, ROUND_ID, SAM} from 'test/factories';
import {createFakeApi} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {fillFields, pressControl} from 'test/setupForm';

async function renderEditRound(
  overrides: Parameters<typeof buildSnapshot>[0] = {},
) {
  const scene = await renderScene(
    'EditRound',
    {roundId: ROUND_ID},
    {rounds: [buildSnapshot(overrides)]},
  );
  return {...scene, getRound: () => selectRound(scene.getState(), ROUND_ID)};
}

it('saves a correction at once before the first score', async () => {
  const {getRound} = await renderEditRound();
  await fillFields({'Player 2 name': 'Samuel', 'Player 2 handicap': '9,5'});

  await pressButton('Save changes');

  await waitFor(() =>
    expect(getRound()?.players).toMatchObject([
      ALEX,
      {id: SAM.id, name: 'Samuel', handicapIndex: 9.5},
    ]),
  );
});

it('shows the press that a rule change opens, without saving it', async () => {
  const {getRound} = await renderEditRound({holeWinners: 'AA'});
  await pressControl('radio', 'Standard');

  await pressButton('Save changes');

  expect(
    await screen.findByText(/Press added: Front, Holes 3–9/),
  ).toBeVisible();
  expect(getRound()?.autoPressMode).toBe('off');
});

it('shows the money that a handicap change moves', async () => {
  await renderEditRound({holeWinners: 'HHHHHHHHH'});
  await fillFields({'Player 2 handicap': '18'});

  await pressButton('Save changes');

  expect(await screen.findByText('Sam +$10')).toBeVisible();
});

it('saves a reviewed change and goes back', async () => {
  const {getRound, navigation} = await renderEditRound({holeWinners: 'AA'});
  await fillFields({'Stake for each bet': '20'});
  await pressButton('Save changes');

  await pressButton('Save');

  expect(getRound()?.stakeCents).toBe(2000);
  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

it('locks the starting hole once there is a manual press', async () => {
  await renderEditRound({
    holeWinners: 'A',
    manualPresses: [{parentKey: 'front', startHole: 2}],
  });

  expect(screen.getByText('Locked by a manual press')).toBeVisible();
  expect(screen.queryByRole('button', {name: /Starting hole/})).toBeNull();
});

it('says that a linked duel keeps its own terms', async () => {
  const fakeApi = createFakeApi();
  fakeApi.on('GET /duels/:code', () => buildDuel());

  await renderScene(
    'EditRound',
    {roundId: ROUND_ID},
    {rounds: [buildDuelRound()], fakeApi},
  );

  expect(await screen.findByText(/The duel keeps the handicaps/)).toBeVisible();
});

it('asks before discarding changes', async () => {
  await renderEditRound();
  await fillFields({'Course name': 'Mid Pines'});

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it.each([
  ['a joined player', {role: 'player' as const}],
  ['a finished round', buildFinish('A'.repeat(18))],
])('offers no form for %s', async (_case, overrides) => {
  await renderEditRound(overrides);

  expect(screen.getByText('This round can’t be edited')).toBeVisible();
});
