import {screen} from '@testing-library/react-native';

import type {RoundSnapshot} from 'data/api/types';
import {
  buildDuel,
  buildDuelRound,
  buildGroup,
  buildInvitation,
  DUEL_LINK,
  LEE,
  PRIYA,
} from 'test/duels';
import {buildSnapshot, FOUR_BALL} from 'test/factories';
import {
  buildErrorResponse,
  createFakeApi,
  failWithNetworkError,
} from 'test/fakeApi';
import {COURSES} from 'test/nassau';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';

function renderJoin(
  getDuel: () => unknown,
  round: RoundSnapshot = buildSnapshot(),
  code: string = DUEL_LINK.code,
) {
  const fakeApi = createFakeApi();
  fakeApi.on('GET /duels/:code', getDuel);
  return renderScene('DuelJoin', {code}, {rounds: [round], fakeApi});
}

it('keeps an unknown code in its field, with the error', async () => {
  await renderJoin(() => buildErrorResponse(404, 'duel_not_found'));

  expect(await screen.findByText('Duel not found')).toBeVisible();
  expect(screen.getByLabelText('Duel code')).toHaveDisplayValue(DUEL_LINK.code);
});

it('opens a link in lower case that ends in a full stop', async () => {
  const {fakeApi} = await renderJoin(
    () => buildInvitation(),
    buildSnapshot(),
    'd4el77.',
  );

  await screen.findByText('You’re challenged');

  expect(fakeApi.requests).toContainEqual(
    expect.objectContaining({path: '/duels/D4EL77'}),
  );
});

it('shows "Duel not found" for a truncated link', async () => {
  await renderJoin(() => buildInvitation(), buildSnapshot(), 'D4E');

  expect(await screen.findByText('Duel not found')).toBeVisible();
});

it('looks the same code up again after a network failure', async () => {
  const {fakeApi} = await renderJoin(failWithNetworkError);
  await screen.findByText(/No connection/);
  fakeApi.on('GET /duels/:code', () => buildInvitation());

  await pressButton('Find Duel');

  expect(await screen.findByText('You’re challenged')).toBeVisible();
});

it("shows everyone's strokes before joining", async () => {
  const sideA = buildGroup([{...PRIYA, handicapIndex: 7}, LEE]);

  await renderJoin(() => buildInvitation({sideA}));

  expect(await screen.findByText('Gets 7')).toBeVisible();
});

it('warns when the two cards differ', async () => {
  await renderJoin(() => buildInvitation({holes: COURSES[1]?.holes ?? []}));

  expect(
    await screen.findByText(/Your card differs from theirs/),
  ).toBeVisible();
});

it("prices Degenerate's worst case before joining", async () => {
  await renderJoin(() => buildInvitation({autoPressMode: 'degenerate'}));

  expect(await screen.findByText(/\$1,100: 55 bets/)).toBeVisible();
});

it('disables a round of the wrong size, with the reason', async () => {
  await renderJoin(
    () => buildInvitation({format: 'aggregate2'}),
    buildSnapshot(FOUR_BALL),
  );

  const option = await screen.findByRole('radio', {name: /Needs 2 players/});
  expect(option).toBeDisabled();
});

it('shows the new terms when they changed before the join', async () => {
  const {fakeApi} = await renderJoin(() => buildInvitation());
  await screen.findByText('You’re challenged');
  fakeApi.on('POST /duels/:code/join', () =>
    buildErrorResponse(409, 'duel_changed'),
  );
  fakeApi.on('GET /duels/:code', () =>
    buildInvitation({revision: 2, startingHole: 10}),
  );

  await pressButton('Join Duel');

  expect(await screen.findByText(/They start on hole 10/)).toBeVisible();
});

it('offers its own duel to a group that is already linked', async () => {
  await renderJoin(() => buildDuel(), buildDuelRound());

  expect(await screen.findByRole('button', {name: 'Show Duel'})).toBeVisible();
});

it("leads the duel's creator from its code to the Duel tab", async () => {
  const {navigation} = await renderJoin(
    () => buildInvitation(),
    buildDuelRound(),
  );
  await screen.findByText('Your group’s challenge');

  await pressButton('Show Duel');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Round',
    params: {tab: 'duel'},
  });
});
