import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {createRound, selectRound} from 'data/redux/rounds';
import {
  buildRoundSetup,
  buildSnapshot,
  ROUND_CODE,
  ROUND_ID,
  SAM,
} from 'test/factories';
import {failWithNetworkError} from 'test/fakeApi';
import {renderScene} from 'test/renderScene';
import {pressButton} from 'test/roundScene';
import {pressControl} from 'test/setupForm';

const LINK = `https://twodown.test/r/${ROUND_CODE}`;
const MEMBERS = (['host', 'player', 'viewer'] as const).map(role => ({
  ...buildSnapshot({role}).membership,
  id: role,
}));

/** Renders the host's Share screen, and waits for its list of members. */
async function renderShare() {
  const scene = await renderScene(
    'Share',
    {roundId: ROUND_ID},
    {
      rounds: [buildSnapshot()],
      prepare: ({fakeApi}) =>
        fakeApi.on('GET /rounds/:id/members', () => ({members: MEMBERS})),
    },
  );
  await screen.findByText('Riley');
  return scene;
}

it('copies the link and shows the code', async () => {
  await renderShare();

  expect(await screen.findByLabelText('Code K 7 M 2 Q X')).toBeVisible();
  expect(Clipboard.setString).toHaveBeenCalledWith(LINK);
});

it('hands the link and code to the system share sheet', async () => {
  const {services} = await renderShare();

  await pressButton('Send');

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: 'Guyan',
    message: expect.stringContaining(ROUND_CODE),
    url: LINK,
  });
});

it('says so when the share sheet fails', async () => {
  const {services} = await renderShare();
  jest.mocked(services.sharing.shareLink).mockRejectedValueOnce(new Error());

  await pressButton('Send');

  expect(await screen.findByText(/share sheet didn’t open/)).toBeVisible();
});

it('says that the code of an unsynced round needs a connection', async () => {
  const {dispatch, navigation, fakeApi} = await renderScene('Home');
  fakeApi.on('POST /rounds', failWithNetworkError);

  await act(async () =>
    navigation.navigate('Share', {
      roundId: dispatch(createRound(buildRoundSetup())),
    }),
  );

  expect(await screen.findByText('The code needs a connection')).toBeVisible();
});

it('lets the host limit the code to viewers', async () => {
  const {getState} = await renderShare();

  await pressControl('radio', 'Watch only');

  expect(selectRound(getState(), ROUND_ID)?.joinRole).toBe('viewer');
});

it('lists the players and viewers who have joined', async () => {
  await renderShare();

  expect(await screen.findByText('Playing as Sam')).toBeVisible();
  expect(screen.getByText('Riley')).toBeVisible();
});

it('releases a claimed player after asking', async () => {
  const {fakeApi} = await renderShare();
  fakeApi.on(`DELETE /rounds/:id/players/${SAM.id}/claim`, () => null);

  await pressButton('Release Sam');
  await screen.findByText('Release Sam?');
  fireEvent.press(screen.getByLabelText('Release'));

  expect(await screen.findByText('Sam is free to claim')).toBeVisible();
});

it("hides the host's controls from a player", async () => {
  await renderScene(
    'Share',
    {roundId: ROUND_ID},
    {rounds: [buildSnapshot({role: 'player'})]},
  );

  expect(screen.queryByRole('radio', {name: 'Watch only'})).toBeNull();
  expect(screen.queryByText('Who has joined')).toBeNull();
});
