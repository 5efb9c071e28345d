import {act, fireEvent, screen} from '@testing-library/react-native';

import {setScore} from 'data/redux/rounds';
import {statusActions} from 'data/redux/statusSlice';
import {buildRoundScore, buildSnapshot, ROUND_ID} from 'test/factories';
import {buildErrorResponse} from 'test/fakeApi';
import {renderElement} from 'test/renderScene';

import {AttentionBanner} from './AttentionBanner';
import {SyncBanner} from './SyncBanner';

const OFFLINE_TEXT = 'Offline – syncing later';

it('shows the offline banner for as long as the phone is offline', async () => {
  const {setNetworkConnected} = await renderElement(<SyncBanner />);

  act(() => setNetworkConnected(false));
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  act(() => setNetworkConnected(true));
  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

it('says that saving failed', async () => {
  const {dispatch} = await renderElement(<SyncBanner />);

  act(() => {
    dispatch(statusActions.storageFailureChanged(true));
  });

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});

it('lets the user dismiss the message about unreadable data', async () => {
  await renderElement(<SyncBanner />, {
    prepare: ({dispatch}) =>
      dispatch(statusActions.unreadableStateChanged(true)),
  });

  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

  expect(screen.queryByText(/couldn’t be opened/)).toBeNull();
});

it('points to a round whose score was refused', async () => {
  const onOpen = jest.fn();
  const snapshot = buildSnapshot({role: 'player'});
  await renderElement(<AttentionBanner onOpen={onOpen} />, {
    rounds: [snapshot],
    prepare({dispatch, fakeApi}) {
      fakeApi.on('PUT /rounds/:id/scores', () =>
        buildErrorResponse(403, 'scoring_not_allowed'),
      );
      fakeApi.on('GET /rounds/:code', () => snapshot);
      dispatch(setScore(ROUND_ID, buildRoundScore()));
    },
  });

  fireEvent.press(await screen.findByRole('button', {name: 'Open'}));

  expect(onOpen).toHaveBeenCalledWith(expect.objectContaining({id: ROUND_ID}));
});
