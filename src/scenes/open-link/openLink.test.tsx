import {act, screen, waitFor} from '@testing-library/react-native';

import {buildSnapshot, ROUND_CODE} from 'test/factories';
import {buildErrorResponse, failWithNetworkError} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {renderRound} from 'test/roundScene';

const getStrangerSnapshot = () => buildSnapshot({membership: null});

function openLink(code: string, answerLookup: () => unknown) {
  return renderScene(
    'OpenLink',
    {code},
    {prepare: ({fakeApi}) => fakeApi.on('GET /rounds/:code', answerLookup)},
  );
}

it('shows that the round is loading', async () => {
  await renderScene('OpenLink', {code: ROUND_CODE});

  expect(screen.getByText('Opening the round')).toBeVisible();
});

it('opens a link in Viewer mode', async () => {
  const {navigation} = await openLink('k7m2qx', getStrangerSnapshot);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Viewer'),
  );
});

it("opens the host's own link in the round, without a connection", async () => {
  const {navigation} = await renderScene(
    'OpenLink',
    {code: ROUND_CODE},
    {rounds: [buildSnapshot()]},
  );

  expect(navigation.getCurrentRoute()?.name).toBe('Round');
});

it('returns to the round that is already open, without a second copy', async () => {
  const {navigation} = await renderRound();

  await act(async () => navigation.navigate('OpenLink', {code: ROUND_CODE}));

  expect(navigation.getRootState()?.routes).toMatchObject([
    {name: 'Home'},
    {name: 'Round'},
  ]);
});

it('shows "Round not found" for a deleted round', async () => {
  await openLink(ROUND_CODE, () => buildErrorResponse(404, 'round_not_found'));

  expect(await screen.findByText('Round not found')).toBeVisible();
});

it('shows "Round not found" for a truncated link', async () => {
  await renderScene('OpenLink', {code: 'K7M'});

  expect(screen.getByText('Round not found')).toBeVisible();
});

it('opens the round on a retry after no signal', async () => {
  const {fakeApi, navigation} = await openLink(
    ROUND_CODE,
    failWithNetworkError,
  );
  await screen.findByText(/^No connection/);
  fakeApi.on('GET /rounds/:code', getStrangerSnapshot);

  await pressButton('Try again');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Viewer'),
  );
});
