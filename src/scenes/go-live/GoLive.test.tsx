import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceSeconds} from 'test/advanceSeconds';
import {cacheEntitlement, scriptBillingApi} from 'test/billingApi';
import {buildChatMessage, buildSnapshot, ROUND_ID} from 'test/factories';
import {
  buildErrorResponse,
  createFakeApi,
  failWithNetworkError,
} from 'test/fakeApi';
import {createFakeCamera} from 'test/fakeCamera';
import {createFakeFiles} from 'test/fakeFiles';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';

const START_ROUTE = 'POST /rounds/:id/live';

async function renderGoLive(camera = createFakeCamera()) {
  const files = createFakeFiles();
  files.handleUpload = async () => ({status: 202, body: '{"viewerCount":12}'});
  const fakeApi = createFakeApi();
  fakeApi.on(START_ROUTE, () => ({}));
  fakeApi.on('DELETE /rounds/:id/live/:sessionId', () => null);
  const app = await renderScene(
    'GoLive',
    {roundId: ROUND_ID},
    {
      rounds: [buildSnapshot({holeWinners: 'AA'})],
      services: {camera, files},
      fakeApi,
      prepare: cacheEntitlement,
    },
  );
  await advanceSeconds(0);
  const getSceneName = () => app.navigation.getCurrentRoute()?.name;
  const hasClosedSession = () =>
    fakeApi.requests.some(({method}) => method === 'DELETE');
  return {...app, camera, files, getSceneName, hasClosedSession};
}

/** Returns just after the first segment is delivered. */
async function renderLive() {
  const app = await renderGoLive();
  await pressButton('Start stream');
  await advanceSeconds(4.5);
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('before the stream', () => {
  it('links to Settings when camera access is denied', async () => {
    const {camera} = await renderGoLive(
      createFakeCamera({permission: 'denied'}),
    );

    await pressButton('Open Settings');

    expect(screen.getByText('Camera access needed')).toBeOnTheScreen();
    expect(camera.openSettingsCount).toBe(1);
  });

  it('says who will be able to watch', async () => {
    await renderGoLive();

    expect(screen.getByText(/Anyone with the code K7M2QX/)).toBeOnTheScreen();
  });

  it('closes without asking', async () => {
    const {getSceneName} = await renderGoLive();

    await pressButton('Close');

    expect(getSceneName()).toBe('Home');
  });

  it.each([
    [
      () => buildErrorResponse(409, 'live_capacity_reached'),
      /Too many rounds are live/,
    ],
    [failWithNetworkError, /No connection/],
  ])('explains a failed start (%#)', async (handler, expectedText) => {
    const {fakeApi} = await renderGoLive();
    fakeApi.on(START_ROUTE, handler);

    await pressButton('Start stream');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the Paywall when the subscription has lapsed', async () => {
    const {fakeApi, getSceneName} = await renderGoLive();
    scriptBillingApi({fakeApi});
    fakeApi.on(START_ROUTE, () =>
      buildErrorResponse(402, 'subscription_required'),
    );

    await pressButton('Start stream');
    await advanceSeconds(1);

    expect(getSceneName()).toBe('Paywall');
  });
});

describe('while live', () => {
  it('shows the elapsed time, the viewer count and the connection', async () => {
    await renderLive();

    await advanceSeconds(60);

    expect(screen.getByText(/^LIVE 1:0\d$/)).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: '12 watching'})).toBeOnTheScreen();
    expect(
      screen.getByRole('img', {name: 'Connection: Good'}),
    ).toBeOnTheScreen();
  });

  it('shows the latest chat', async () => {
    const {fakeApi} = await renderLive();
    const message = buildChatMessage({text: 'This for the back nine'});

    act(() => fakeApi.emit({type: 'chat', revision: 2, message}));

    expect(screen.getByText('Morgan This for the back nine')).toBeOnTheScreen();
  });

  it('takes scores without stopping', async () => {
    const {files} = await renderLive();
    await pressButton('Scores');

    fireEvent.press(await screen.findByRole('radio', {name: 'Alex 3'}));
    fireEvent.press(screen.getByRole('radio', {name: 'Sam 5'}));
    await advanceSeconds(10);

    expect(screen.getByText(/Alex wins hole 3/)).toBeOnTheScreen();
    expect(files.uploads.length).toBeGreaterThan(1);
  });

  it.each([
    ['Mute microphone', {isMuted: true}],
    ['Flip camera', {facing: 'front'}],
  ])('applies %s to the camera', async (name, expectedSettings) => {
    const {camera} = await renderLive();

    await pressButton(name);

    expect(camera.settings).toMatchObject(expectedSettings);
  });

  it('says so when the server no longer knows the round', async () => {
    const {fakeApi} = await renderLive();
    fakeApi.on('GET /rounds/:code', () =>
      buildErrorResponse(404, 'round_not_found'),
    );

    await act(async () => {
      fakeApi.emit({type: 'heartbeat', revision: 9});
      fakeApi.failUnansweredRequests();
    });

    expect(await screen.findByText('Sharing is paused')).toBeOnTheScreen();
  });

  it('says that a call has paused the camera', async () => {
    const {camera} = await renderLive();

    await act(async () => camera.setInterrupted(true));

    expect(screen.getByText('Camera paused')).toBeOnTheScreen();
  });

  it.each([
    [32, 'Reconnecting'],
    [122, /The video stopped getting through/],
  ])('explains %i s without a connection', async (seconds, expectedText) => {
    const {files} = await renderLive();
    files.handleUpload = async () => failWithNetworkError();

    await advanceSeconds(seconds);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [409, 'live_session_ended', 'Start stream'],
    [422, 'invalid_segment', 'Stop stream'],
  ])('after a %i %s offers %s', async (status, code, name) => {
    const {files} = await renderLive();
    files.handleUpload = async () => ({
      status,
      body: JSON.stringify({code, message: code}),
    });

    await advanceSeconds(4);

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });
});

describe('ending the stream', () => {
  it('sums the stream up', async () => {
    await renderLive();

    await pressButton('Stop stream');
    await pressButton('End stream');

    expect(
      screen.getByText(/^Live for 0:0\d, with 12 viewers at the peak/),
    ).toBeOnTheScreen();
  });

  it('stays live when the host cancels leaving', async () => {
    const {getSceneName, hasClosedSession} = await renderLive();

    await pressButton('Close');
    await pressButton('Stay live');

    expect(getSceneName()).toBe('GoLive');
    expect(hasClosedSession()).toBe(false);
  });

  it('closes the session when the host confirms leaving', async () => {
    const {getSceneName, hasClosedSession} = await renderLive();

    await pressButton('Close');
    await pressButton('End stream');
    await advanceSeconds(1);

    expect(getSceneName()).toBe('Home');
    expect(hasClosedSession()).toBe(true);
  });
});
