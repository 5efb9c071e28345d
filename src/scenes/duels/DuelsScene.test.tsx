import {screen} from '@testing-library/react-native';

import {buildDuel, buildDuelRound, buildOpenDuel, DUEL_LINK} from 'test/duels';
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
