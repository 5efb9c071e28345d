import {screen, waitFor} from '@testing-library/react-native';

import {selectActiveRounds} from 'data/redux/rounds';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {
  fillFourBall,
  fillSingles,
  openMatchRules,
  pressControl,
} from 'test/setupForm';

async function renderMatchRules(fillForm = fillFourBall) {
  const scene = await renderScene('NewRound');
  await fillForm();
  await openMatchRules();
  return scene;
}

function getStrokeLabels() {
  return screen
    .getAllByText(/^(Low player|Gets \d+)$/)
    .map(label => label.props.children);
}

it('shows the strokes of a 4-Ball at 90%', async () => {
  await renderMatchRules();

  expect(getStrokeLabels()).toEqual([
    'Low player',
    'Gets 7',
    'Gets 15',
    'Gets 26',
  ]);
});

it('recomputes the strokes when the allowance changes', async () => {
  await renderMatchRules();

  await pressButton('Decrease Handicap allowance');

  expect(getStrokeLabels()).toEqual([
    'Low player',
    'Gets 6',
    'Gets 14',
    'Gets 24',
  ]);
});

it('offers no allowance to change in Singles', async () => {
  await renderMatchRules(fillSingles);

  expect(screen.getByText('100%')).toBeVisible();
  expect(screen.queryByLabelText('Decrease Handicap allowance')).toBeNull();
});

it('shows that a $5 4-Ball bet moves $10 a player', async () => {
  await renderMatchRules();

  expect(screen.getByText('$10')).toBeVisible();
});

it("prices Degenerate's worst case", async () => {
  await renderMatchRules();

  await pressControl('radio', 'Degenerate');

  expect(screen.getByText(/costs each loser \$550/)).toBeVisible();
});

it('hides the press settings when auto-press is off', async () => {
  await renderMatchRules();

  await pressControl('radio', 'Off');

  expect(screen.queryByText('Press trigger')).toBeNull();
});

it('keeps the rules through a return to the first step', async () => {
  await renderMatchRules();
  await pressControl('radio', 'Degenerate');

  await pressButton('Back');
  await openMatchRules();

  expect(screen.getByRole('radio', {name: 'Degenerate'})).toBeChecked();
});

it('starts the round with every changed rule', async () => {
  const {getState} = await renderMatchRules();
  await pressControl('radio', 'Degenerate');
  await pressButton('Increase Press trigger');
  await pressControl('switch', 'Auto-press the total');
  await pressButton('Increase Handicap allowance');
  await pressControl('switch', 'Players may enter scores');

  await pressButton('Start');

  await waitFor(() =>
    expect(selectActiveRounds(getState())).toMatchObject([
      {
        autoPressMode: 'degenerate',
        pressTrigger: 3,
        autoPressTotal: false,
        allowancePct: 95,
        playersMayScore: true,
      },
    ]),
  );
});
