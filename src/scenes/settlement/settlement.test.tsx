import {screen, waitFor, within} from '@testing-library/react-native';

import {buildFinish} from 'test/buildFinish';
import {buildRoundScore, buildSnapshot, SAM} from 'test/factories';
import {pressButton} from 'test/pressButton';
import {renderRound} from 'test/roundScene';

// A wins the front nine and the total; B wins the back nine.
const FINISH = buildFinish('AAHHHHHHHBHHHHHHHH');

function renderSettlement(overrides: Parameters<typeof renderRound>[0] = {}) {
  return renderRound({...FINISH, ...overrides}, {scene: 'Settlement'});
}

it("shows each player's net", async () => {
  await renderSettlement();

  expect(screen.getByLabelText('Alex +$10')).toBeVisible();
  expect(screen.getByLabelText('Sam −$10')).toBeVisible();
});

it.each([
  ['Front nine, Base bet, Holes 1–9', 'A +$10'],
  ['Back nine, Base bet, Holes 10–18', 'B +$10'],
  ['Total, Base bet, Holes 1–18', 'A +$10'],
])('lists %s with its money', async (betName, expectedPayout) => {
  await renderSettlement();

  expect(
    within(screen.getByLabelText(betName)).getByText(expectedPayout),
  ).toBeVisible();
});

it('says that nobody pays after a level match', async () => {
  await renderSettlement(buildFinish('H'.repeat(18)));

  expect(screen.getByText('Nobody pays')).toBeVisible();
});

it('shares the result as an image', async () => {
  const {services} = await renderSettlement();

  await pressButton('Share result');

  await waitFor(() =>
    expect(services.sharing.shareImage).toHaveBeenCalledWith(
      expect.anything(),
      {title: 'Alex wins $10', fileName: 'two-down-result'},
    ),
  );
});

it('says so when the image cannot be shared', async () => {
  const {services} = await renderSettlement();
  jest
    .mocked(services.sharing.shareImage)
    .mockRejectedValue(new Error('capture failed'));

  await pressButton('Share result');

  expect(await screen.findByText(/could not be shared/)).toBeVisible();
});

it('returns to scoring on the reopened hole', async () => {
  await renderSettlement();

  await pressButton('Reopen Hole');
  await pressButton('Decrease Hole');
  await pressButton('Reopen hole 17');

  expect(await screen.findByRole('heading', {name: 'Hole 17'})).toBeVisible();
});

it('tells the host of a score that arrived after the finish', async () => {
  const lateScores = [buildRoundScore({playerId: SAM.id, hole: 18, gross: 3})];
  const snapshot = buildSnapshot({...FINISH, revision: 2, lateScores});

  await renderRound(FINISH, {
    scene: 'Settlement',
    prepare: ({fakeApi}) => fakeApi.on('GET /rounds/:code', () => snapshot),
  });

  expect(
    await screen.findByText('A score arrived after the finish'),
  ).toBeVisible();
  expect(screen.getByText('Sam, hole 18: 3')).toBeVisible();
});

it('starts a rematch from this round', async () => {
  await renderSettlement();

  await pressButton('Rematch');

  expect(await screen.findByDisplayValue('Guyan')).toBeVisible();
});

it('offers a player no Reopen Hole', async () => {
  await renderSettlement({role: 'player'});

  expect(screen.getByRole('button', {name: 'Share result'})).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Reopen Hole'})).toBeNull();
});
