import type {Page, Route} from '@playwright/test';

import {API_URL} from '../support/addresses';
import {startSubscribed} from '../support/billing';
import {captureScreen, captureWatchPage} from '../support/captureScreen';
import {installDrawnCamera} from '../support/drawnCamera';
import {expect, test as base} from '../support/fixtures';
import {joinRound} from '../support/joinRound';
import {CAMERA_PERMISSIONS, setCameraInterrupted} from '../support/live';
import {
  getPlayButtons,
  playNewestMoment,
  postClip,
  recordClip,
  waitForRecordedSeconds,
} from '../support/moments';
import {openTab} from '../support/scoreHole';
import {
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from '../support/setUpRound';

const NETWORK_CONDITIONS = {offline: false, latency: 0, downloadThroughput: -1};
const LONG_NAME = 'Maximiliana Wolfeschlege';
const LONG_CAPTION =
  'Downhill, left to right, forty feet for the half with two presses riding on it, and it never looked like missing at all';

const test = base.extend<{host: Page}>({
  host: async ({openPhone}, provide) => {
    const page = await openPhone(CAMERA_PERMISSIONS);
    await installDrawnCamera(page);
    await startSubscribed(page);
    await setUpRound(page, {
      players: [
        {name: LONG_NAME, handicap: '4'},
        {name: 'Sam', handicap: '10'},
      ],
    });
    await getRoundCode(page);
    await openTab(page, 'Moments');
    await provide(page);
  },
});

function routeUploads(page: Page, handleUpload: (route: Route) => unknown) {
  return page.route(`${API_URL}/moments`, handleUpload);
}

async function captureText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('recorder', async ({host}) => {
  await captureText(host, 'No Moments yet', 'moments-empty');

  await getButton(host, 'Record a Moment').click();
  await captureText(host, /Tap to record/, 'recorder-ready');

  await setCameraInterrupted(host, true);
  await captureText(host, /The camera is paused/, 'recorder-interrupted');
  await setCameraInterrupted(host, false);

  await getButton(host, 'Start recording').click();
  await waitForRecordedSeconds(host, 5);
  await captureScreen(host, 'recorder-recording');

  await expect(getButton(host, 'Post Moment')).toBeVisible({timeout: 45_000});
  await host.getByRole('slider', {name: 'Clip start'}).hover();
  await host.mouse.down();
  await host.mouse.move(110, 560, {steps: 10});
  await host.mouse.up();
  await captureScreen(host, 'recorder-review');

  await getField(host, 'Caption (optional)').fill(`${LONG_CAPTION}, honestly`);
  await captureText(
    host,
    'Keep it to 120 characters.',
    'recorder-caption-too-long',
  );

  await getButton(host, 'Retake').click();
  await captureText(host, 'Discard this clip?', 'recorder-discard');
});

test('camera unavailable or denied', async ({host}) => {
  await host.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new Error('Camera in use'));
  });
  await getButton(host, 'Record a Moment').click();
  await captureText(host, 'The camera won’t start', 'recorder-unavailable');

  await getButton(host, 'Close').click();
  await host.context().clearPermissions();
  await host.context().grantPermissions([]);
  await getButton(host, 'Record a Moment').click();
  await captureText(host, 'Camera access needed', 'recorder-denied');
});

test('uploads', async ({host}) => {
  await routeUploads(host, route =>
    route.fulfill({
      status: 402,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {code: 'subscription_required', message: 'Expired'},
    }),
  );
  await recordClip(host, 2);
  await postClip(host, LONG_CAPTION);
  await captureText(host, /Two Down Live has ended/, 'moments-upload-lapsed');

  await routeUploads(host, route => route.abort());
  await getButton(host, 'Retry upload').click();
  await recordClip(host, 2);
  await postClip(host, '');
  await captureText(host, /Upload failed/, 'moments-upload-failed');

  await host.context().setOffline(true);
  await expect(host.getByText(/back online/)).toHaveCount(2);
  await captureScreen(host, 'moments-upload-offline');

  await host.unrouteAll();
  // Neither the feed nor the upload's status answers, so a sent clip stays in processing.
  await host.route(`${API_URL}/rounds/*/moments*`, () => {});
  await host.route(`${API_URL}/moments/*`, () => {});
  const devTools = await host.context().newCDPSession(host);
  await host.context().setOffline(false);
  await devTools.send('Network.emulateNetworkConditions', {
    ...NETWORK_CONDITIONS,
    uploadThroughput: 25_000,
  });
  await captureText(host, /Uploading [2-9]\d%/, 'moments-uploading');

  await devTools.send('Network.emulateNetworkConditions', {
    ...NETWORK_CONDITIONS,
    uploadThroughput: -1,
  });
  await expect(host.getByText('Getting it ready')).toHaveCount(2);
  await captureScreen(host, 'moments-processing');
});

test('feed', async ({host, openPhone, watchPage}) => {
  const code = await getRoundCode(host);
  await watchPage.goto(`${API_URL}/r/${code}#moments`);
  await expect(watchPage.getByText('No Moments yet')).toBeVisible();
  await captureWatchPage(watchPage, 'moments-empty');

  for (const [hole, caption] of [
    ['No hole', 'Warming up'],
    ['Hole 3', ''],
    ['Hole 7', 'Up and down from the sand'],
    ['Hole 14', LONG_CAPTION],
  ] as const) {
    await recordClip(host, 2);
    await host.getByRole('radio', {name: hole, exact: true}).click();
    await postClip(host, caption);
  }
  await expect(getPlayButtons(host)).toHaveCount(4);
  await captureScreen(host, 'moments-feed');

  await playNewestMoment(host);
  await captureScreen(host, 'moments-player');
  await getButton(host, 'Close').click();

  await host
    .getByRole('button', {name: /^Options for/})
    .first()
    .click();
  await getButton(host, 'Delete Moment').click();
  await captureText(host, 'Delete this Moment?', 'moments-delete');

  await captureWatchPage(watchPage, 'moments-feed');
  await playNewestMoment(watchPage);
  await captureWatchPage(watchPage, 'moments-player');
  await watchPage.close();

  const viewer = await openPhone();
  await viewer.route(`${API_URL}/rounds/*/moments*`, route => route.abort());
  await joinRound(viewer, code, {displayName: 'Riley'});
  await openTab(viewer, 'Moments');
  await captureText(viewer, 'Moments didn’t load', 'moments-load-failed');

  await viewer.unrouteAll();
  await viewer.route('**/video.mp4', route => route.abort());
  // react-native-video's web build leaves a rejected play() unhandled.
  await viewer.evaluate(() => {
    HTMLMediaElement.prototype.play = async () => {};
  });
  await getButton(viewer, 'Try again').click();
  await captureText(viewer, 'Warming up', 'moments-feed-viewer');

  await getPlayButtons(viewer).first().click();
  await captureText(viewer, 'This clip won’t play', 'moments-player-failed');
  await getButton(viewer, 'Close').click();

  await viewer
    .getByRole('button', {name: /^Options for/})
    .first()
    .click();
  await captureText(viewer, 'Report Moment', 'moments-actions');
});
