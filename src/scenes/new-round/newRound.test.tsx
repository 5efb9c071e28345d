import {screen, waitFor} from '@testing-library/react-native';
import {getCurrencies} from 'react-native-localize';

import {setDisplayName} from 'data/redux/preferencesSlice';
import {
  saveCourse,
  savePlayers,
  selectSavedCourses,
  selectSavedPlayers,
} from 'data/redux/savedSetupSlice';
import {buildRoundSetup} from 'test/factories';
import {pressButton} from 'test/pressButton';
import {renderScene, type RenderOptions} from 'test/renderScene';
import {
  fillFields,
  fillFourBall,
  fillSingles,
  pressControl,
  startRound,
} from 'test/setupForm';

const GUYAN = {name: 'Guyan', holes: buildRoundSetup().holes};

type Scene = Awaited<ReturnType<typeof renderScene>>;

function renderNewRound(prepare?: RenderOptions['prepare']) {
  return renderScene('NewRound', undefined, {prepare});
}

function getRouteName({navigation}: Scene) {
  return navigation.getRootState()?.routes.at(-1)?.name;
}

describe('starting a round', () => {
  it('uses safe default rules', async () => {
    const scene = await renderNewRound();
    await fillSingles();

    expect(await startRound(scene)).toMatchObject({
      autoPressMode: 'standard',
      pressTrigger: 2,
      autoPressTotal: true,
      allowancePct: 100,
      playersMayScore: false,
      startingHole: 1,
    });
  });

  it('reads a decimal comma and a formatted stake', async () => {
    const scene = await renderNewRound();
    await fillSingles({
      'Player 1 handicap': '12,4',
      'Stake for each bet': ' $1,000 ',
    });

    expect(await startRound(scene)).toMatchObject({
      stakeCents: 100_000,
      players: [{handicapIndex: 12.4}, {handicapIndex: 10}],
    });
  });

  it('opens the round without asking to discard it', async () => {
    const scene = await renderNewRound();
    await fillSingles();

    await startRound(scene);

    await waitFor(() => expect(getRouteName(scene)).toBe('Round'));
  });

  it("takes the locale's currency", async () => {
    jest.mocked(getCurrencies).mockReturnValueOnce(['PLN']);

    await renderNewRound();

    expect(screen.getByRole('button', {name: 'Currency: PLN'})).toBeVisible();
  });

  it('saves the chosen currency and starting hole', async () => {
    const scene = await renderNewRound();
    await fillSingles();
    await pressButton(/^Currency/);
    await pressButton(/Euro/);
    await pressButton(/Starting hole/);
    await pressControl('radio', 'Hole 10');

    expect(await startRound(scene)).toMatchObject({
      currency: 'EUR',
      startingHole: 10,
    });
  });

  it("claims the player who has the host's display name", async () => {
    const scene = await renderNewRound(({dispatch}) =>
      dispatch(setDisplayName('sam')),
    );
    await fillSingles();

    expect((await startRound(scene))?.players).toMatchObject([
      {name: 'Maya', isClaimed: false},
      {name: 'Sam', isClaimed: true},
    ]);
  });
});

describe('invalid input', () => {
  it('refuses a plus handicap with its reason and keeps the text', async () => {
    await renderNewRound();
    await fillSingles({'Player 1 handicap': '+2'});

    await pressButton('Next: Match Rules');

    expect(await screen.findByText(/^Plus handicaps/)).toBeVisible();
    expect(screen.getByLabelText('Player 1 handicap')).toHaveDisplayValue('+2');
  });

  it('clears a duplicate-name error when the other player is renamed', async () => {
    await renderNewRound();
    await fillSingles({'Player 1 name': 'Sam'});
    await pressButton('Next: Match Rules');
    await screen.findByText(/^Two players are called Sam/);

    await fillFields({'Player 1 name': 'Sam R'});

    expect(screen.queryByText(/^Two players/)).toBeNull();
  });

  it('opens the card editor when the card is the first invalid field', async () => {
    await renderNewRound();
    await fillSingles();
    await pressButton('Edit card');
    await fillFields({'Hole 1 par': '9'});
    await pressButton('Done');

    await pressButton('Next: Match Rules');

    expect(await screen.findByLabelText('Hole 1 par')).toBeVisible();
  });
});

describe('leaving', () => {
  it('goes back at once from an untouched form', async () => {
    const scene = await renderNewRound();

    await pressButton('Back');

    expect(getRouteName(scene)).toBe('Home');
  });

  it('keeps the typed text when the user keeps editing', async () => {
    await renderNewRound();
    await fillFields({'Course name': 'Cedar'});

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Cedar');
  });

  it('goes back once the user discards the round', async () => {
    const scene = await renderNewRound();
    await fillFields({'Course name': 'Cedar'});

    await pressButton('Back');
    await pressButton('Discard');

    expect(getRouteName(scene)).toBe('Home');
  });
});

describe('teams', () => {
  it('moves names and handicaps together in a partner swap', async () => {
    const scene = await renderNewRound();
    await fillFourBall();

    await pressButton('Swap partners');

    expect((await startRound(scene))?.players).toMatchObject([
      {name: 'Maya', handicapIndex: 10, team: 'A'},
      {name: 'Jordan', handicapIndex: 27, team: 'A'},
      {name: 'Sam', handicapIndex: 39, team: 'B'},
      {name: 'Theo', handicapIndex: 18, team: 'B'},
    ]);
  });

  it('keeps the partners through a change of format and back', async () => {
    await renderNewRound();
    await fillFourBall();

    await pressControl('radio', 'Singles');
    await pressControl('radio', '4-Ball');

    expect(screen.getByLabelText('Player 2 name')).toHaveDisplayValue('Theo');
  });
});

describe('saved courses and players', () => {
  it('remembers the course and players of a started round', async () => {
    const scene = await renderNewRound();
    await fillSingles();

    await startRound(scene);

    expect(selectSavedCourses(scene.getState())).toMatchObject([
      {name: 'Cedar Ridge'},
    ]);
    expect(selectSavedPlayers(scene.getState())).toEqual([
      {name: 'Maya', handicapIndex: 4},
      {name: 'Sam', handicapIndex: 10},
    ]);
  });

  it("fills in a saved course's name and card", async () => {
    const scene = await renderNewRound(({dispatch}) =>
      dispatch(saveCourse(GUYAN)),
    );
    await fillSingles({'Course name': 'guy'});

    await pressControl('checkbox', 'Guyan');

    expect(await startRound(scene)).toMatchObject({
      courseName: 'Guyan',
      holes: GUYAN.holes,
    });
  });

  it('asks before a saved course replaces a typed card', async () => {
    await renderNewRound(({dispatch}) => dispatch(saveCourse(GUYAN)));
    await pressButton('Edit card');
    await fillFields({'Hole 1 par': '3'});

    await pressControl('checkbox', 'Guyan');

    expect(await screen.findByText('Use the card of Guyan?')).toBeVisible();
  });

  it('does not replace a saved card with the placeholder', async () => {
    const scene = await renderNewRound(({dispatch}) =>
      dispatch(saveCourse(GUYAN)),
    );
    await fillSingles({'Course name': 'guyan'});

    await startRound(scene);

    expect(selectSavedCourses(scene.getState())).toEqual([GUYAN]);
  });

  it('adds a remembered player with their handicap', async () => {
    await renderNewRound(({dispatch}) =>
      dispatch(savePlayers([{name: 'Theo', handicapIndex: 12.4}])),
    );

    await pressControl('checkbox', /Theo/);

    expect(screen.getByLabelText('Player 1 name')).toHaveDisplayValue('Theo');
    expect(screen.getByLabelText('Player 1 handicap')).toHaveDisplayValue(
      '12.4',
    );
  });
});
