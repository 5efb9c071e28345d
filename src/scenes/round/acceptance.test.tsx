import {screen, within} from '@testing-library/react-native';

import {ALEX, SAM} from 'test/factories';
import {COURSES} from 'test/nassau';
import {pressButton} from 'test/pressButton';
import {ANY_PRESS, openTab, renderRound, tapKeys} from 'test/roundScene';

/** Returns the row of the bet whose segment, kind and holes are `name`. */
function getBetRow(name: string) {
  return within(screen.getByLabelText(name));
}

function getStrokeHoles(playerName: string): number[] {
  const pattern = new RegExp(`^${playerName}, hole (\\d+), .*stroke`);
  return screen
    .queryAllByRole('button', {name: pattern})
    .map(cell => Number(pattern.exec(cell.props.accessibilityLabel)?.[1]));
}

describe('acceptance check 1: stroke allocation', () => {
  async function getCardStrokeHoles(playerName: string) {
    await renderRound({
      players: [
        {...ALEX, handicapIndex: 4},
        {...SAM, handicapIndex: 10},
      ],
    });
    const frontHoles = getStrokeHoles(playerName);
    await pressButton('Show the back nine');
    return [...frontHoles, ...getStrokeHoles(playerName)];
  }

  it('gives B a stroke on the holes with stroke index 1–6', async () => {
    const expectedHoles = COURSES[0]?.holes
      .filter(hole => hole.strokeIndex <= 6)
      .map(hole => hole.number);

    expect(await getCardStrokeHoles('Sam')).toEqual(expectedHoles);
  });

  it('gives A no stroke', async () => {
    expect(await getCardStrokeHoles('Alex')).toEqual([]);
  });
});

describe('acceptance check 2: Standard auto-press', () => {
  async function winSecondHole() {
    await renderRound({holeWinners: 'A', autoPressMode: 'standard'});
    await tapKeys('Alex 4', 'Sam 5');
  }

  it('opens one press, on the front nine over holes 3–9', async () => {
    await winSecondHole();
    openTab('Presses');

    expect(screen.getAllByLabelText(ANY_PRESS)).toHaveLength(1);
    expect(
      getBetRow('Front nine, Press, Holes 3–9').getByText(
        /B was 2 down after 2/,
      ),
    ).toBeVisible();
  });

  it('shows "A 2 UP" on the base bet in Payout', async () => {
    await winSecondHole();
    openTab('Payout');

    expect(
      getBetRow('Front nine, Base bet, Holes 1–9').getByText('A 2 UP'),
    ).toBeVisible();
  });
});

it('acceptance check 3: Degenerate presses the base bet and its press on one hole', async () => {
  await renderRound({
    holeWinners: 'AAA',
    autoPressMode: 'degenerate',
    autoPressTotal: false,
  });

  await tapKeys('Alex 4', 'Sam 5');
  openTab('Presses');

  expect(
    screen.getByText(/B was 4 down after 4\s+On the base bet/),
  ).toBeVisible();
  expect(
    screen.getByText(/B was 2 down after 4\s+On the press from 3/),
  ).toBeVisible();
});

it('acceptance check 4: Payout shows a dash for the unstarted back nine', async () => {
  await renderRound({holeWinners: 'B'});

  openTab('Payout');

  expect(
    getBetRow('Back nine, Base bet, Holes 10–18').getByText('–'),
  ).toBeVisible();
  expect(
    getBetRow('Total, Base bet, Holes 1–18').getByText('B 1 UP'),
  ).toBeVisible();
});

it('acceptance check 5: B pays A 10 after losing the front and the total', async () => {
  await renderRound({holeWinners: 'AAHHHHHHHBHHHHHHHH'});

  await pressButton('Finish Round');

  expect(await screen.findByLabelText('Sam pays Alex $10')).toBeVisible();
});
