import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {createRound, removeRound, selectRound} from 'data/redux/rounds';
import {
  buildRoundSetup,
  buildSnapshot,
  ROUND_CODE,
  ROUND_ID,
  SAM,
} from 'test/factories';
import {buildErrorResponse, failWithNetworkError} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {pressControl} from 'test/setupForm';

const LINK = `https://twodown.test/r/${ROUND_CODE}`;
const MEMBERS = (['host', 'player', 'viewer'] as const).map(role => ({
  ...buildSnapshot({role}).membership,
  id: role,
}));

function renderHostShare(answerMembers: () => unknown) {
  return renderScene(
    'Share',
    {roundId: ROUND_ID},
    {
      rounds: [buildSnapshot()],
      prepare: ({fakeApi}) =>
        fakeApi.on('GET /rounds/:id/members', answerMembers),
    },
  );
}

/** Renders the host's Share screen, and waits for its list of members. */
async function renderShare() {
  const scene = await renderHostShare(() => ({members: MEMBERS}));
  await screen.findByText('Riley');
  return scene;
}

/** Opens Share for a new round, whose creation the server answers with `answerCreate`. */
async function shareNewRound(answerCreate: () => unknown) {
  const {dispatch, navigation, fakeApi} = await renderScene('Home');
  fakeApi.on('POST /rounds', answerCreate);
  await act(async () =>
    navigation.navigate('Share', {
      roundId: dispatch(createRound(buildRoundSetup())),
    }),
  );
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
  await shareNewRound(failWithNetworkError);

  expect(await screen.findByText('The code needs a connection')).toBeVisible();
});

it('waits for the code while the round is being created', async () => {
  await shareNewRound(() => new Promise(() => {}));

  expect(await screen.findByText('Getting the round’s code')).toBeVisible();
});

it('says that a round which the server refused is not shared', async () => {
  await shareNewRound(() => buildErrorResponse(422, 'invalid_request'));

  expect(await screen.findByText('This round isn’t shared')).toBeVisible();
});

it('leads Home when the round is deleted', async () => {
  const {dispatch, navigation} = await renderShare();
  await act(async () => dispatch(removeRound(ROUND_ID)));
  await screen.findByText('Round not found');

  await pressButton('Back to Home');

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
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

it('loads the members on a retry after a failure', async () => {
  const {fakeApi} = await renderHostShare(() =>
    buildErrorResponse(403, 'host_only'),
  );
  await screen.findByText('Only the host can do that.');
  fakeApi.on('GET /rounds/:id/members', () => ({members: MEMBERS}));

  await pressButton('Try again');

  expect(await screen.findByText('Riley')).toBeVisible();
});

it('shows the ninth member after "Show all"', async () => {
  const members = Array.from({length: 9}, (_, index) => ({
    ...buildSnapshot({role: 'viewer'}).membership,
    id: String(index),
    displayName: `Viewer ${index + 1}`,
  }));
  await renderHostShare(() => ({members}));
  await screen.findByText('Viewer 8');
  expect(screen.queryByText('Viewer 9')).toBeNull();

  await pressButton('Show all 9');

  expect(screen.getByText('Viewer 9')).toBeVisible();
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
