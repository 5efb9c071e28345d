import type {Page} from '@playwright/test';

import {hostRound, registerDevice} from '../support/api';
import {captureScreen, captureWatchPage} from '../support/captureScreen';
import {installDrawnCamera} from '../support/drawnCamera';
import {expect, test} from '../support/fixtures';
import {joinRound} from '../support/joinRound';
import {
  CAMERA_PERMISSIONS,
  expectPlaybackToAdvance,
  openStreamTab,
  openWatchPageStream,
  PLAYBACK_TIMEOUT,
  setCameraInterrupted,
  setUpStreamingRound,
  startStream,
  stopStream,
} from '../support/live';
import {getButton} from '../support/setUpRound';

const ROUND_OPTIONS = {
  stake: '10000',
  players: ['Maya', 'Theo', 'Bartholomew Featherstone', 'Sam'].map(name => ({
    name,
    handicap: '0',
  })),
};

async function captureWhenShown(page: Page, text: string, name: string) {
  await expect(page.getByText(text, {exact: true})).toBeVisible(
    PLAYBACK_TIMEOUT,
  );
  await captureScreen(page, name);
}

async function postMessage(code: string, authorName: string, text: string) {
  const device = await registerDevice();
  await device.postMessage(
    await device.joinRound({id: '', code}, authorName),
    text,
  );
}

async function scoreHole(host: Page) {
  for (const [index, {name}] of ROUND_OPTIONS.players.entries()) {
    await host
      .getByRole('radio', {name: `${name} ${index === 0 ? 3 : 4}`})
      .click();
  }
}

test('Go Live', async ({openPhone}) => {
  const host = await openPhone(CAMERA_PERMISSIONS);
  await installDrawnCamera(host);
  const code = await setUpStreamingRound(host, ROUND_OPTIONS);
  await captureWhenShown(host, 'Stream this round', 'stream-host-idle');
  await postMessage(code, 'Priya', 'This for the back nine');
  await postMessage(
    code,
    'Lee',
    'Sam is already asking for a press, and they have not left the first green yet',
  );
  await getButton(host, 'Go Live').click();
  await captureWhenShown(host, 'Ready when you are', 'go-live-ready');

  await host.context().setOffline(true);
  await getButton(host, 'Start stream').click();
  await captureWhenShown(host, 'Couldn’t go live', 'go-live-failed');
  await host.context().setOffline(false);

  await host.route('**/segments/*', route => route.abort());
  await getButton(host, 'Start stream').click();
  await captureWhenShown(host, 'Going live', 'go-live-connecting');
  await host.unroute('**/segments/*');
  await getButton(host, 'Scores').click();
  await scoreHole(host);
  await captureScreen(host, 'go-live-scores');
  await host.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await captureWhenShown(host, 'Good', 'go-live');

  await getButton(host, 'Mute microphone').click();
  await host.context().setOffline(true);
  await captureWhenShown(host, 'Reconnecting', 'go-live-reconnecting');
  await host.context().setOffline(false);
  await captureWhenShown(host, 'Weak', 'go-live-weak');

  await getButton(host, 'Stop stream').click();
  await captureWhenShown(host, 'End the stream?', 'go-live-confirm-stop');
  await getButton(host, 'End stream').click();
  await captureWhenShown(host, 'Stream ended', 'go-live-ended');
  await getButton(host, 'Close').click();
  await captureWhenShown(host, 'Your stream has ended', 'stream-host-ended');
});

test('Go Live through a phone call and a long outage', async ({openPhone}) => {
  const host = await openPhone(CAMERA_PERMISSIONS);
  await installDrawnCamera(host);
  await setUpStreamingRound(host);
  await getButton(host, 'Go Live').click();
  await startStream(host);

  await setCameraInterrupted(host, true);
  await captureWhenShown(host, 'Camera paused', 'go-live-interrupted');
  await setCameraInterrupted(host, false);

  await host.context().setOffline(true);
  await expect(host.getByText('Stream ended')).toBeVisible({timeout: 150_000});
  await captureScreen(host, 'go-live-timed-out');
});

test('Go Live when the round is gone from the server', async ({openPhone}) => {
  const host = await openPhone(CAMERA_PERMISSIONS);
  await installDrawnCamera(host);
  const code = await setUpStreamingRound(host);
  await getButton(host, 'Go Live').click();

  await host.route(`**/rounds/${code}`, route =>
    route.fulfill({
      status: 404,
      json: {code: 'round_not_found', message: 'Round not found'},
    }),
  );
  await host.context().setOffline(true);
  await host.context().setOffline(false);

  await captureWhenShown(host, 'Sharing is paused', 'go-live-paused');
});

test('Go Live without permission', async ({openPhone}) => {
  const host = await openPhone({permissions: []});
  await setUpStreamingRound(host);
  await getButton(host, 'Go Live').click();
  await captureWhenShown(host, 'Camera access needed', 'go-live-denied');
});

test('Stream tab and watch page', async ({openPhone, watchPage}) => {
  const host = await openPhone(CAMERA_PERMISSIONS);
  await installDrawnCamera(host);
  const code = await setUpStreamingRound(host, ROUND_OPTIONS);
  const viewer = await openPhone();
  await joinRound(viewer, code, {displayName: 'Priya'});
  await openStreamTab(viewer);
  await openWatchPageStream(watchPage, code);

  async function captureBoth(title: string, name: string) {
    await captureWhenShown(viewer, title, name);
    await expect(watchPage.getByRole('heading', {name: title})).toBeVisible(
      PLAYBACK_TIMEOUT,
    );
    await captureWatchPage(watchPage, name);
  }

  await captureBoth('Nobody is live', 'stream-idle');
  await getButton(host, 'Go Live').click();
  await getButton(host, 'Scores').click();
  await scoreHole(host);
  await host.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await host.route('**/segments/*', route => route.abort());
  await getButton(host, 'Start stream').click();
  await captureBoth('Going live', 'stream-connecting');
  await host.unroute('**/segments/*');

  await expectPlaybackToAdvance(viewer, 2);
  await captureScreen(viewer, 'stream-live');
  await expectPlaybackToAdvance(watchPage, 1);
  await captureWatchPage(watchPage, 'stream-live');
  await getButton(viewer, 'Full screen').click();
  await expectPlaybackToAdvance(viewer, 2);
  await captureScreen(viewer, 'stream-full-screen');
  await getButton(viewer, 'Exit full screen').click();

  await host.context().setOffline(true);
  await captureBoth('Reconnecting', 'stream-reconnecting');
  await host.context().setOffline(false);
  await stopStream(host);
  await captureBoth('The stream has ended', 'stream-ended');
});

test('Stream tab of a finished round', async ({openPhone}) => {
  const {host, round} = await hostRound({holeWinners: 'A'.repeat(18)});
  const viewer = await openPhone();
  await joinRound(viewer, round.code, {displayName: 'Priya'});
  await openStreamTab(viewer);
  await host.finishRound(round);
  await captureWhenShown(viewer, 'The round is over', 'stream-finished');
});
