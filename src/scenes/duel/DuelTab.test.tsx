import {screen, userEvent} from '@testing-library/react-native';

import type {RoundSnapshot} from 'data/api/types';
import type {Duel} from 'data/duels';
import {buildDuel, buildDuelRound, buildOpenDuel} from 'test/duels';
import {buildSnapshot, ROUND_ID} from 'test/factories';
import {
  buildErrorResponse,
  createFakeApi,
  failWithNetworkError,
} from 'test/fakeApi';
import {renderElement} from 'test/renderScene';

import {DuelTab} from '.';

function renderTab(round: RoundSnapshot, getDuel?: () => Duel) {
  const fakeApi = createFakeApi();
  if (getDuel) {
    fakeApi.on('GET /duels/:code', getDuel);
  }
  return renderElement(<DuelTab roundId={ROUND_ID} />, {
    rounds: [round],
    fakeApi,
  });
}

it('explains the game to a host with no duel', async () => {
  await renderTab(buildSnapshot());

  expect(screen.getByText('Take on another group')).toBeVisible();
});

it('says that a duel it has never loaded needs a connection', async () => {
  await renderTab(buildDuelRound(), failWithNetworkError);

  expect(await screen.findByText('The duel hasn’t loaded yet')).toBeVisible();
});

it('does not let a player cancel an open duel', async () => {
  await renderTab(buildDuelRound({role: 'player'}), buildOpenDuel);

  await screen.findByText('Waiting for the other group');
  expect(screen.queryByRole('button', {name: 'Cancel Duel'})).toBeNull();
});

it('says why a cancellation was refused', async () => {
  const {fakeApi} = await renderTab(buildDuelRound(), buildOpenDuel);
  fakeApi.on('DELETE /duels/:id', () => buildErrorResponse(409, 'duel_linked'));

  await userEvent.press(
    await screen.findByRole('button', {name: 'Cancel Duel'}),
  );
  await userEvent.press(
    await screen.findByRole('button', {name: 'Yes, cancel it'}),
  );

  expect(
    await screen.findByText(/Another group has already joined/),
  ).toBeVisible();
});

it('shows a dash for a hole that the other group has not played', async () => {
  await renderTab(buildDuelRound({holeWinners: 'A'}), buildDuel);

  expect(
    await screen.findByLabelText('Them, hole 1, not played'),
  ).toHaveTextContent('–');
});

it('shows X for a side that picked up', async () => {
  await renderTab(buildDuelRound(), () => buildDuel({sideB: {card: ['X']}}));

  expect(
    await screen.findByLabelText('Them, hole 1, picked up'),
  ).toHaveTextContent('X');
});

it("shows the other group's own scores on request", async () => {
  await renderTab(buildDuelRound(), () => buildDuel({sideB: {card: [6]}}));

  await userEvent.press(
    await screen.findByRole('button', {name: 'Show every player'}),
  );

  expect(screen.getByLabelText('Priya, hole 1, 6')).toBeVisible();
});

it('explains a press', async () => {
  await renderTab(buildDuelRound({holeWinners: 'AA'}), () =>
    buildDuel({autoPressMode: 'standard', sideB: {card: [6, 6]}}),
  );

  expect(await screen.findByText(/B was 2 down after 2/)).toBeVisible();
});

it('offers a new duel when one is void', async () => {
  await renderTab(buildDuelRound(), () => buildDuel({status: 'void'}));

  await screen.findByText('Duel void');
  expect(screen.getByRole('button', {name: 'Create Duel'})).toBeVisible();
});
