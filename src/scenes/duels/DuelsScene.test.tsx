import {screen, waitFor} from '@testing-library/react-native';

import {duelActions, selectDuel} from 'data/duels/slice';
import {selectRoundAvailability} from 'data/redux/rounds';
import {buildDuel, buildDuelRound, buildOpenDuel, DUEL_LINK} from 'test/duels';
import {ROUND_ID} from 'test/factories';
import {createFakeApi} from 'test/fakeApi';
import {renderScene} from 'test/renderScene';

it('explains the game when there are no duels', async () => {
  await renderScene('Duels');

  expect(await screen.findByText('Take on another group')).toBeVisible();
});

it.each([
  [DUEL_LINK.code, buildOpenDuel()],
  ['In play', buildDuel()],
  ['Void', buildDuel({status: 'void'})],
])('lists a duel with %s', async (expectedText, duel) => {
  const fakeApi = createFakeApi();
  fakeApi.on('GET /duels/:code', () => duel);

  await renderScene('Duels', undefined, {rounds: [buildDuelRound()], fakeApi});

  const row = await screen.findByRole('button', {name: /Two-man Best Ball/});
  expect(row).toHaveTextContent(new RegExp(expectedText));
});

it("loads a past round's duel from storage and refetches it if it was unsettled", async () => {
  const fakeApi = createFakeApi();
  fakeApi.on('GET /duels/:code', () => buildDuel());
  const pastRound = buildDuelRound({
    status: 'finished',
    finishedAt: '2026-06-06T18:00:00.000Z',
  });

  await renderScene('Duels', undefined, {
    rounds: [pastRound],
    fakeApi,
    async prepare({dispatch, getState, retainRound}) {
      await waitFor(() =>
        expect(selectDuel(getState(), DUEL_LINK.id)).toBeDefined(),
      );
      const releaseRound = retainRound(ROUND_ID);
      releaseRound();
      await waitFor(() =>
        expect(selectRoundAvailability(getState(), ROUND_ID)).toBe('loading'),
      );
      dispatch(duelActions.duelRemoved(DUEL_LINK.id));
      fakeApi.on('GET /duels/:code', () =>
        buildDuel({revision: 3, status: 'void'}),
      );
    },
  });

  expect(await screen.findByText('Void')).toBeVisible();
});
