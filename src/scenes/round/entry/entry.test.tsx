import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {trigger} from 'react-native-haptic-feedback';

import type {RoundScore} from 'data/api/types';
import {selectRound, selectSyncStatus} from 'data/redux/rounds';
import {
  ALEX,
  buildRoundScore,
  buildUuid,
  FOUR_BALL,
  ROUND_ID,
  SAM,
} from 'test/factories';
import type {FakeApi} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderRound, tapKeys, waitForSave} from 'test/roundScene';

const getCell = (name: RegExp) => screen.getByRole('button', {name});
const getHoleHeading = () => screen.getByRole('heading', {name: /^Hole \d+$/});

function receiveScore(fakeApi: FakeApi, overrides: Partial<RoundScore>) {
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  const scores = [buildRoundScore({updatedAt, ...overrides})];
  act(() =>
    fakeApi.emit({
      type: 'score',
      revision: 2,
      scores,
      cardUpdatedAt: updatedAt,
    }),
  );
}

describe('the entry panel', () => {
  it("moves to the next hole after a foursome's four taps", async () => {
    await renderRound(FOUR_BALL);

    await tapKeys('Alex 5', 'Jordan 6', 'Sam 4', 'Casey 7');

    expect(getHoleHeading()).toHaveTextContent('Hole 2');
    expect(screen.getByText('Sam & Casey win hole 1')).toBeVisible();
  });

  it('shows a tapped score in the card before it is saved', async () => {
    const {getState} = await renderRound();

    fireEvent.press(screen.getByRole('radio', {name: 'Alex 5'}));

    expect(getCell(/^Alex, hole 1, 5/)).toBeVisible();
    expect(selectRound(getState(), ROUND_ID)?.scores).toEqual([]);
    await waitForSave();
  });

  it('saves both of two taps in one task', async () => {
    const {getState} = await renderRound();

    fireEvent.press(screen.getByRole('radio', {name: 'Alex 5'}));
    await tapKeys('Sam 4');

    expect(selectRound(getState(), ROUND_ID)?.scores).toHaveLength(2);
  });

  it('stays on a hole chosen straight after a tap', async () => {
    await renderRound();

    fireEvent.press(screen.getByRole('radio', {name: 'Alex 5'}));
    fireEvent.press(screen.getByRole('button', {name: 'Next hole'}));
    await waitForSave();

    expect(getHoleHeading()).toHaveTextContent('Hole 2');
  });

  it('saves a score whose screen closes straight after the tap', async () => {
    const {getState} = await renderRound();

    fireEvent.press(screen.getByRole('radio', {name: 'Alex 5'}));
    screen.unmount();
    await waitForSave();

    expect(selectRound(getState(), ROUND_ID)?.scores).toMatchObject([
      {gross: 5},
    ]);
  });

  it('names the press that a hole opened', async () => {
    await renderRound({holeWinners: 'A', autoPressMode: 'standard'});

    await tapKeys('Alex 4', 'Sam 5');

    expect(screen.getByText('Press opens · Front, Holes 3–9')).toBeVisible();
  });

  it('gives haptic feedback for a score', async () => {
    await renderRound();
    jest.mocked(trigger).mockClear();

    await tapKeys('Alex 5');

    expect(trigger).toHaveBeenCalledWith('impactLight');
  });

  it('records a pick-up, which loses the hole', async () => {
    await renderRound();

    await tapKeys('Alex picked up', 'Sam 7');

    expect(screen.getByText('Sam wins hole 1')).toBeVisible();
  });

  it('returns to the hole without its last score on Undo', async () => {
    await renderRound();
    await tapKeys('Alex 5', 'Sam 6');

    await pressButton('Undo');
    await waitForSave();

    expect(getHoleHeading()).toHaveTextContent('Hole 1');
    expect(getCell(/^Sam, hole 1, no score/)).toBeVisible();
  });

  it('offers no Undo of an Undo', async () => {
    await renderRound();
    await tapKeys('Alex 5', 'Sam 6');

    await pressButton('Undo');
    await waitForSave();

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  it('withdraws Undo once another phone overwrites that score', async () => {
    const {fakeApi, getState} = await renderRound({scores: [{}]});
    fakeApi.on('PUT /rounds/:id/scores', ({body}) => ({
      ...(body as object),
      revision: 1,
    }));
    await tapKeys('Sam 6');
    await waitFor(() =>
      expect(selectSyncStatus(getState(), ROUND_ID)).toBe('synced'),
    );
    expect(screen.getByRole('button', {name: 'Undo'})).toBeVisible();

    receiveScore(fakeApi, {playerId: SAM.id, gross: 4});

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  it('moves on when another phone completes the hole', async () => {
    const {fakeApi} = await renderRound();
    await tapKeys('Alex 5');

    receiveScore(fakeApi, {playerId: SAM.id});

    expect(getHoleHeading()).toHaveTextContent('Hole 2');
  });

  it('stays on a half-scored hole when another phone starts the next', async () => {
    const {fakeApi} = await renderRound();
    await tapKeys('Alex 5');

    receiveScore(fakeApi, {playerId: SAM.id, hole: 2});

    expect(getHoleHeading()).toHaveTextContent('Hole 1');
  });

  it('names a skipped score and goes back to it', async () => {
    await renderRound({holeWinners: 'A'});
    await tapKeys('Alex 4');
    await pressButton('Next hole');

    await pressButton('Hole 2 needs Sam');

    expect(getHoleHeading()).toHaveTextContent('Hole 2');
  });

  it('says which press a correction removed', async () => {
    await renderRound({
      holeWinners: 'AA',
      autoPressMode: 'standard',
    });
    await pressButton('Previous hole');

    await tapKeys('Sam 4');

    expect(screen.getByText(/^Press removed: Front, Holes 3–9/)).toBeVisible();
  });

  it('starts on the starting hole', async () => {
    await renderRound({startingHole: 10});

    expect(getHoleHeading()).toHaveTextContent('Hole 10');
  });
});

describe('the stepper', () => {
  it('writes nothing when it is opened and closed', async () => {
    const {getState} = await renderRound();

    await pressButton('More scores for Sam');
    await pressButton('Increase score');
    await pressButton('Close');

    expect(selectSyncStatus(getState(), ROUND_ID)).toBe('synced');
  });

  it("saves a gross beyond the panel's keys", async () => {
    await renderRound({scores: [{gross: 9}]});

    await pressButton(/^Alex, hole 1, 9/);
    await pressButton('Increase score');
    await pressButton('Save 10');
    await waitForSave();

    expect(getCell(/^Alex, hole 1, 10/)).toBeVisible();
  });

  it.each([
    [15, 'Increase score'],
    [1, 'Decrease score'],
  ])('stops at %i', async (gross, name) => {
    await renderRound({scores: [{gross}]});

    await pressButton(/^Alex, hole 1/);

    expect(await screen.findByRole('button', {name})).toBeDisabled();
  });

  it('clears a score', async () => {
    await renderRound({holeWinners: 'A'});

    await pressButton(/^Alex, hole 1/);
    await pressButton('Clear');
    await waitForSave();

    expect(getCell(/^Alex, hole 1, no score/)).toBeVisible();
  });

  it('shows who entered and who changed the score', async () => {
    const correction = buildRoundScore({gross: 4, enteredByName: SAM.name});
    const original = buildRoundScore({
      gross: 5,
      enteredByName: ALEX.name,
      operationId: buildUuid(199),
    });
    const {fakeApi} = await renderRound({scores: [correction]});
    fakeApi.on('GET /rounds/:code/score-history', () => ({
      edits: [correction, original],
    }));

    await pressButton(/^Alex, hole 1/);

    expect(await screen.findByText('Alex · 5')).toBeVisible();
    expect(screen.getByText('Sam · 4')).toBeVisible();
  });
});
