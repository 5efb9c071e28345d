import {act, fireEvent, screen} from '@testing-library/react-native';

import * as scorecardGrid from 'components/ScorecardGrid';
import {selectThemeName} from 'data/redux/preferencesSlice';
import {selectRoundAvailability} from 'data/redux/rounds';
import {archivePastRounds} from 'data/redux/rounds/archive';
import {
  buildChatMessage,
  buildSnapshot,
  ROUND_CODE,
  ROUND_ID,
  SAM,
} from 'test/factories';
import {buildErrorResponse, type FakeApi} from 'test/fakeApi';
import {createMemoryStorage} from 'test/memoryStorage';
import {pressButton} from 'test/pressButton';
import {renderRound, tapKeys} from 'test/roundScene';

function receiveStateEvent(fakeApi: FakeApi, fields: object) {
  act(() => fakeApi.emit({type: 'state', revision: 2, ...fields}));
}

function receiveChatMessage(fakeApi: FakeApi) {
  act(() =>
    fakeApi.emit({type: 'chat', revision: 2, message: buildChatMessage()}),
  );
}

afterEach(() => jest.restoreAllMocks());

it('opens Share from the code', async () => {
  const {navigation} = await renderRound();

  await pressButton(`Share, code ${ROUND_CODE}`);

  expect(navigation.getCurrentRoute()?.name).toBe('Share');
});

it('opens a past round on a retry after its read failed', async () => {
  const storage = createMemoryStorage();
  await renderRound(
    {createdAt: '2020-06-06T14:00:00.000Z'},
    {
      storage,
      async prepare({dispatch}) {
        await dispatch(archivePastRounds(() => false));
        jest
          .spyOn(storage, 'getItem')
          .mockRejectedValueOnce(new Error('I/O error'));
      },
    },
  );
  await screen.findByText('Couldn’t open this round');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', {name: 'Scorecard'})).toBeVisible();
});

describe('a chat message', () => {
  it('puts an unread count on the Chat tab', async () => {
    const {fakeApi} = await renderRound();

    receiveChatMessage(fakeApi);

    expect(screen.getByRole('tab', {name: 'Chat, 1 unread'})).toBeVisible();
  });

  it('does not re-render the scorecard', async () => {
    const renderGrid = jest.spyOn(scorecardGrid, 'ScorecardGrid');
    const {fakeApi} = await renderRound({holeWinners: 'AB'});
    const renderCount = renderGrid.mock.calls.length;

    receiveChatMessage(fakeApi);
    await screen.findByRole('tab', {name: 'Chat, 1 unread'});

    expect(renderCount).toBeGreaterThan(0);
    expect(renderGrid).toHaveBeenCalledTimes(renderCount);
  });
});

describe('a player', () => {
  it('has no keys while the host keeps the score', async () => {
    await renderRound({role: 'player'});

    expect(screen.getByText('The host keeps the score')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is told when a score is refused, and sees it withdrawn', async () => {
    const {fakeApi} = await renderRound({
      role: 'player',
      playersMayScore: true,
    });
    fakeApi.on('PUT /rounds/:id/scores', () =>
      buildErrorResponse(409, 'round_finished'),
    );
    fakeApi.on('GET /rounds/:code', () => buildSnapshot({role: 'player'}));

    await tapKeys('Sam 5');

    expect(
      await screen.findByText('Your score on hole 1 was not saved'),
    ).toBeVisible();
    expect(screen.getByLabelText(/^Sam, hole 1, no score/)).toBeVisible();
  });

  async function renderHandicapChange() {
    const {fakeApi} = await renderRound({role: 'player'});
    const change = {
      revision: 2,
      changedAt: new Date().toISOString(),
      field: 'handicapIndex',
      playerId: SAM.id,
      previousValue: 17,
      value: 15.2,
    } as const;
    fakeApi.on('GET /rounds/:code', () =>
      buildSnapshot({role: 'player', revision: 2, termChanges: [change]}),
    );
    receiveStateEvent(fakeApi, {reason: 'updated'});
    fakeApi.failUnansweredRequests();
  }

  it('is told of a mid-round handicap change', async () => {
    await renderHandicapChange();

    expect(await screen.findByText('Sam’s handicap: 17 to 15.2')).toBeVisible();
  });

  it('dismisses a notice', async () => {
    await renderHandicapChange();

    await pressButton('Dismiss');

    expect(screen.queryByText('The host changed the match')).toBeNull();
  });

  it('leaves the round without deleting it for the others', async () => {
    const {fakeApi, getState} = await renderRound({role: 'player'});

    await pressButton('Round menu');
    await pressButton('Leave round');
    await screen.findByText('Leave this round?');
    await pressButton('Leave round');

    expect(selectRoundAvailability(getState(), ROUND_ID)).toBe('missing');
    expect(fakeApi.requests.map(({method}) => method)).not.toContain('DELETE');
  });
});

describe('the host', () => {
  it('keeps scoring under the offline banner', async () => {
    const {setNetworkConnected} = await renderRound();
    act(() => setNetworkConnected(false));

    await tapKeys('Alex 5');

    expect(screen.getByText('Offline – syncing later')).toBeVisible();
    expect(screen.getByLabelText(/^Alex, hole 1, 5/)).toBeVisible();
  });

  it('is told who joins', async () => {
    const {fakeApi} = await renderRound();

    receiveStateEvent(fakeApi, {reason: 'player_joined', joinedName: 'Sam'});

    expect(screen.getByText('Sam joined the round')).toBeVisible();
  });

  it('shares a paused round again with its scores', async () => {
    const {fakeApi} = await renderRound();
    fakeApi.on('PUT /rounds/:id/scores', () =>
      buildErrorResponse(404, 'round_not_found'),
    );
    await tapKeys('Alex 5');

    await pressButton(/Sharing paused/);
    await pressButton('Share as a new round');

    expect(await screen.findByRole('button', {name: 'Share'})).toBeVisible();
    expect(screen.getByLabelText(/^Alex, hole 1, 5/)).toBeVisible();
  });

  it('is asked before the round is deleted', async () => {
    const {getState} = await renderRound();

    await pressButton('Round menu');
    await pressButton('Delete round');

    expect(await screen.findByText('Delete this round?')).toBeVisible();
    expect(selectRoundAvailability(getState(), ROUND_ID)).toBe('ready');
  });

  it('switches to the Sunlight theme from the menu', async () => {
    const {getState} = await renderRound();
    await pressButton('Round menu');

    fireEvent.press(await screen.findByRole('switch'));

    expect(selectThemeName(getState())).toBe('sunlight');
  });
});
