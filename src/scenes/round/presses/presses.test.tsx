import {screen} from '@testing-library/react-native';

import {LARGEST_TREE} from 'test/largestTree';
import {pressButton} from 'test/pressButton';
import {ANY_PRESS, openTab, renderRound} from 'test/roundScene';

const MANUAL_PRESS = {parentKey: 'front', startHole: 2};

it('opens a manual press from the tree', async () => {
  await renderRound({holeWinners: 'A'});
  openTab('Presses');

  await pressButton('Press Front nine, Base bet, Holes 1–9');
  await pressButton('Open press');

  expect(screen.getByText(/Manual · B was 1 down after 1/)).toBeVisible();
});

it('opens a manual press from the entry panel', async () => {
  await renderRound({holeWinners: 'A'});

  await pressButton('Press');
  await pressButton(/^Total/);
  openTab('Presses');

  expect(screen.getByLabelText('Total, Press, Holes 2–18')).toBeVisible();
});

it('cancels a manual press whose start hole has no score', async () => {
  await renderRound({holeWinners: 'A', manualPresses: [MANUAL_PRESS]});
  openTab('Presses');

  await pressButton('Cancel Front nine, Press, Holes 2–9');
  await pressButton('Cancel press');

  expect(screen.queryByLabelText(ANY_PRESS)).toBeNull();
});

it('offers no cancel once the start hole has a score', async () => {
  await renderRound({holeWinners: 'AH', manualPresses: [MANUAL_PRESS]});

  openTab('Presses');

  expect(screen.getByLabelText('Front nine, Press, Holes 2–9')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Cancel/})).toBeNull();
});

it('offers a manual press on a bet that Standard mode passed over', async () => {
  await renderRound({holeWinners: 'AA', autoPressMode: 'standard'});

  openTab('Presses');

  expect(screen.getByText(/^Passed over after 2/)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Press Total, Base bet, Holes 1–18'}),
  ).toBeVisible();
});

it('offers a player no press', async () => {
  await renderRound({holeWinners: 'A', role: 'player'});

  openTab('Presses');

  expect(screen.queryByRole('button', {name: /^Press /})).toBeNull();
});

it('mounts only the first rows of the 605-bet tree', async () => {
  await renderRound(LARGEST_TREE);

  openTab('Presses');

  expect(screen.getAllByLabelText(ANY_PRESS).length).toBeLessThan(30);
});

it("hides a long segment's presses to reach the next segment", async () => {
  await renderRound(LARGEST_TREE);
  openTab('Presses');

  await pressButton(/^Front nine/);

  expect(
    screen.getByLabelText('Back nine, Base bet, Holes 10–18'),
  ).toBeVisible();
});
