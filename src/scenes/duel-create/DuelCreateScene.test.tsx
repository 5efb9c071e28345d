import {screen, userEvent, waitFor} from '@testing-library/react-native';

import type {RoundSnapshot} from 'data/api/types';
import {buildDuelRound} from 'test/duels';
import {buildSnapshot, CASEY, FOUR_BALL, JORDAN} from 'test/factories';
import {failWithNetworkError} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {fillSingles, openMatchRules} from 'test/setupForm';

async function renderCreate(round: RoundSnapshot = buildSnapshot()) {
  const app = await renderScene('DuelCreate', undefined, {rounds: [round]});
  const listBodies = () =>
    app.fakeApi.requests
      .filter(({path}) => path === '/duels')
      .map(({body}) => body);
  return {...app, listBodies};
}

function pressCreate() {
  return userEvent.press(screen.getByRole('button', {name: 'Create Duel'}));
}

it('disables Best Ball of Four for a pair, with the reason', async () => {
  await renderCreate();

  const option = screen.getByRole('radio', {name: /Best Ball of Four/});
  expect(option).toBeDisabled();
  expect(option).toHaveTextContent(/Needs 4 players. This round has 2./);
});

it('shows the money that one bet moves in the chosen format', async () => {
  await renderCreate(buildSnapshot(FOUR_BALL));

  await userEvent.press(screen.getByRole('radio', {name: /Best Ball of Four/}));

  expect(screen.getByText(/One bet moves \$40 a player/)).toBeVisible();
});

it('sends the pair that a group of four picked', async () => {
  const {listBodies} = await renderCreate(buildSnapshot(FOUR_BALL));

  await userEvent.press(screen.getByRole('checkbox', {name: /Casey/}));
  await pressCreate();

  await waitFor(() =>
    expect(listBodies()).toMatchObject([{playerIds: [JORDAN.id, CASEY.id]}]),
  );
});

it('asks for two players while only one is picked', async () => {
  await renderCreate(buildSnapshot(FOUR_BALL));

  await userEvent.press(screen.getByRole('checkbox', {name: /Jordan/}));

  expect(screen.getByText('Pick two players.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Create Duel'})).toBeDisabled();
});

it('sends nothing for an invalid stake', async () => {
  const {listBodies} = await renderCreate();
  await userEvent.clear(screen.getByLabelText('Stake for each bet'));

  await pressCreate();

  await screen.findByRole('alert');
  expect(listBodies()).toEqual([]);
});

it('retries a failed request under the same id', async () => {
  const {fakeApi, listBodies} = await renderCreate();
  fakeApi.on('POST /duels', failWithNetworkError);
  await pressCreate();
  await screen.findByText(/No connection/);

  await pressCreate();

  await waitFor(() => expect(listBodies()).toHaveLength(2));
  expect(listBodies()[1]).toEqual(listBodies()[0]);
});

it('does not offer a round that this phone only plays in', async () => {
  await renderCreate(buildSnapshot({role: 'player'}));

  expect(screen.getByText('Start a round first')).toBeVisible();
});

it('does not offer a round that is in a duel', async () => {
  await renderCreate(buildDuelRound());

  expect(screen.getByText(/already in a duel/)).toBeVisible();
});

it('returns to the form with the round that was started for it', async () => {
  await renderScene('DuelCreate');
  await pressButton('Start Round');
  await fillSingles();
  await openMatchRules();

  await pressButton('Start');

  expect(await screen.findByRole('radio', {name: /Cedar Ridge/})).toBeChecked();
});
