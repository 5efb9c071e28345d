import {screen, waitFor} from '@testing-library/react-native';

import {selectDisplayName} from 'data/redux/preferencesSlice';
import {buildSnapshot, CASEY, FOUR_BALL, ROUND_CODE, SAM} from 'test/factories';
import {buildErrorResponse, failWithNetworkError} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {fillFields, pressControl} from 'test/setupForm';

/** Renders Join against a server with one round, which admits every joiner. */
async function renderJoin(overrides: Parameters<typeof buildSnapshot>[0] = {}) {
  const scene = await renderScene('Join');
  const {fakeApi, navigation} = scene;
  fakeApi.on('GET /rounds/:code', () =>
    buildErrorResponse(404, 'round_not_found'),
  );
  fakeApi.on('GET /duels/:code', () =>
    buildErrorResponse(404, 'duel_not_found'),
  );
  fakeApi.on(`GET /rounds/${ROUND_CODE}`, () =>
    buildSnapshot({...overrides, membership: null}),
  );
  fakeApi.on(`POST /rounds/${ROUND_CODE}/join`, ({body}) =>
    buildSnapshot({
      ...overrides,
      role: JSON.stringify(body).includes(SAM.id) ? 'player' : 'viewer',
    }),
  );
  return {
    ...scene,
    expectRoute: (name: string) =>
      waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name)),
  };
}

async function submitForm(code: string, displayName: string) {
  await fillFields({Code: code, 'Your name': displayName});
  await pressButton('Join');
}

it('offers the unclaimed player with the same name', async () => {
  const {expectRoute} = await renderJoin();
  await submitForm('k7m-2qx', 'sam');

  await pressButton('Join as Sam');

  await expectRoute('Round');
});

it('preselects watching for anyone else', async () => {
  const {expectRoute} = await renderJoin();
  await submitForm(ROUND_CODE, 'Priya');

  await pressButton('Watch the round');

  await expectRoute('Viewer');
});

it('lets a joiner with another name pick a player', async () => {
  const {expectRoute} = await renderJoin();
  await submitForm(ROUND_CODE, 'Sammy');

  await pressControl('radio', /Sam/);
  await pressButton('Join as Sam');

  await expectRoute('Round');
});

it('does not offer a claimed player', async () => {
  await renderJoin();

  await submitForm(ROUND_CODE, 'Alex');

  expect(await screen.findByRole('radio', {name: /Alex/})).toBeDisabled();
});

it('lets a player who picked the wrong name switch to their own', async () => {
  const {fakeApi} = await renderJoin();
  fakeApi.on(`GET /rounds/${ROUND_CODE}`, () =>
    buildSnapshot({...FOUR_BALL, role: 'player'}),
  );
  await submitForm(ROUND_CODE, 'Casey');

  await pressButton('Join as Casey');

  expect(fakeApi.requests).toContainEqual(
    expect.objectContaining({body: {displayName: 'Casey', playerId: CASEY.id}}),
  );
});

it('joins as a viewer without a choice when the code is watch only', async () => {
  const {expectRoute} = await renderJoin({joinRole: 'viewer'});

  await submitForm(ROUND_CODE, 'Sam');

  await expectRoute('Viewer');
});

it('says so when another phone claims the player first', async () => {
  const {fakeApi} = await renderJoin();
  fakeApi.on('POST /rounds/:code/join', () =>
    buildErrorResponse(409, 'player_claimed'),
  );
  await submitForm(ROUND_CODE, 'Sam');

  await pressButton('Join as Sam');

  expect(
    await screen.findByText(/already joined as that player/),
  ).toBeVisible();
});

it('remembers the display name', async () => {
  const {getState} = await renderJoin({joinRole: 'viewer'});

  await submitForm(ROUND_CODE, ' Priya ');

  await waitFor(() => expect(selectDisplayName(getState())).toBe('Priya'));
});

it('shortens a pasted share message to its code', async () => {
  await renderJoin();

  await fillFields({Code: `Follow us https://twodown.test/r/${ROUND_CODE}`});

  expect(screen.getByLabelText('Code')).toHaveDisplayValue(ROUND_CODE);
});

it('shows "Round not found" for an unknown code', async () => {
  await renderJoin();

  await submitForm('ZZZZZZ', 'Priya');

  expect(await screen.findByText('Round not found')).toBeVisible();
});

it('tells no signal apart from an unknown code', async () => {
  const {fakeApi} = await renderJoin();
  fakeApi.on('GET /rounds/:code', failWithNetworkError);

  await submitForm(ROUND_CODE, 'Priya');

  expect(await screen.findByText(/^No connection/)).toBeVisible();
  expect(screen.queryByText('Round not found')).toBeNull();
});

it('rejects a malformed code without asking the server', async () => {
  const {fakeApi} = await renderJoin();

  await submitForm('K7M2Q0', 'Priya');

  expect(await screen.findByText(/never contain O, I, 0 or 1/)).toBeVisible();
  expect(fakeApi.requests).toEqual([]);
});
