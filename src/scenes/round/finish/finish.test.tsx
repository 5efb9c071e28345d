import {fireEvent, screen} from '@testing-library/react-native';

import {translate} from 'i18n';
import {buildDuel, buildDuelRound} from 'test/duels';
import {buildCardScores, buildSnapshot, ROUND_ID, SAM} from 'test/factories';
import {buildErrorResponse} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {openTab, renderRound} from 'test/roundScene';

// A won the front nine, and leads the back nine and the total after 15 holes.
const FIFTEEN_HOLES = 'AHHHHHHHHAHHHHH';

async function finishFifteenHoles() {
  await renderRound({holeWinners: FIFTEEN_HOLES});
  openTab('Payout');
  await pressButton('Finish Round');
}

it('blocks the finish and lists the unscored holes', async () => {
  await finishFifteenHoles();

  expect(await screen.findByText('Holes 16–18 unscored')).toBeVisible();
});

it('goes from the block to the first unscored hole', async () => {
  await finishFifteenHoles();

  await pressButton('Score hole 16');

  expect(screen.getByRole('heading', {name: 'Hole 16'})).toBeVisible();
});

it.each([
  [/Void them/, 'Sam pays Alex $10', /bets are void/],
  [/Pay as they stand/, 'Sam pays Alex $30', /paid as they stood/],
])('ends early with %s', async (option, expectedPayment, expectedNote) => {
  await finishFifteenHoles();
  await pressButton('End early');

  fireEvent.press(await screen.findByRole('radio', {name: option}));
  await pressButton('End round and settle');

  expect(await screen.findByLabelText(expectedPayment)).toBeVisible();
  expect(screen.getByText(expectedNote)).toBeVisible();
});

it("warns that ending early voids a duel's unfinished bets", async () => {
  await renderScene(
    'Round',
    {roundId: ROUND_ID},
    {
      rounds: [buildDuelRound()],
      prepare: ({fakeApi}) => fakeApi.on('GET /duels/:code', () => buildDuel()),
    },
  );
  openTab('Payout');
  await pressButton('Finish Round');

  await pressButton('End early');

  expect(
    await screen.findByText(translate('duels.endEarlyWarning')),
  ).toBeVisible();
});

it('settles nothing and shows the change when the card differs on the server', async () => {
  const holeWinners = 'H'.repeat(18);
  const {fakeApi} = await renderRound({holeWinners});
  const scores = buildCardScores(holeWinners).map(score =>
    score.playerId === SAM.id && score.hole === 7
      ? {...score, gross: 3, updatedAt: new Date().toISOString()}
      : score,
  );
  fakeApi.on('POST /rounds/:id/finish', () => {
    fakeApi.on('GET /rounds/:code', () => buildSnapshot({revision: 2, scores}));
    return buildErrorResponse(409, 'card_changed');
  });

  await pressButton('Finish Round');

  expect(await screen.findByText('Sam, hole 7: 5 changed to 3')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Share result'})).toBeNull();
});

it('offers a player no Finish Round', async () => {
  await renderRound({
    holeWinners: 'H'.repeat(18),
    role: 'player',
    playersMayScore: true,
  });

  expect(screen.getByText('All 18 holes scored')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Finish Round'})).toBeNull();
});
