import type {Page} from '@playwright/test';

import {API_URL} from './support/addresses';
import {expect, test as base} from './support/fixtures';
import {joinRound} from './support/joinRound';
import {
  CAMERA_PERMISSIONS,
  expectPlaybackToAdvance,
  getVideo,
  openStreamTab,
  openWatchPageStream,
  PLAYBACK_TIMEOUT,
  setCameraInterrupted,
  setUpStreamingRound,
  startStream,
  stopStream,
} from './support/live';
import {getButton} from './support/setUpRound';

type Fixtures = {
  /** A host who streams Chromium's fake camera through the real server. */
  broadcast: {host: Page; code: string};
  /** A watch page that has begun to play the broadcast. */
  viewer: Page;
};

const test = base.extend<Fixtures>({
  broadcast: async ({openPhone}, provide) => {
    const host = await openPhone(CAMERA_PERMISSIONS);
    const code = await setUpStreamingRound(host);
    await getButton(host, 'Go Live').click();
    await startStream(host);
    await provide({host, code});
  },
  viewer: async ({broadcast, openBrowser}, provide) => {
    const viewer = await openBrowser();
    await openWatchPageStream(viewer, broadcast.code);
    await expectPlaybackToAdvance(viewer, 1);
    await provide(viewer);
  },
});

async function expectSoundToToggle(viewer: Page) {
  await getButton(viewer, 'Turn sound on').click();
  await expect(getVideo(viewer)).toHaveJSProperty('muted', false);

  await getButton(viewer, 'Mute').click();
  await expect(getVideo(viewer)).toHaveJSProperty('muted', true);
}

test.describe.configure({timeout: 180_000});

test('the watch page plays the stream', async ({viewer}) => {
  await expectPlaybackToAdvance(viewer, 10);
});

test('the app plays the stream', async ({broadcast, openPhone}) => {
  const viewer = await openPhone();
  await joinRound(viewer, broadcast.code, {displayName: 'Priya'});

  await openStreamTab(viewer);

  await expectPlaybackToAdvance(viewer, 10);
});

test('the app turns the sound on and off', async ({broadcast, openPhone}) => {
  const viewer = await openPhone();
  await joinRound(viewer, broadcast.code, {displayName: 'Priya'});
  await openStreamTab(viewer);
  await expectPlaybackToAdvance(viewer, 1);

  await expectSoundToToggle(viewer);
});

test('the watch page turns the sound on and off', async ({viewer}) => {
  await expectSoundToToggle(viewer);
});

test('the watch page keeps the scoreboard in full screen', async ({viewer}) => {
  await getButton(viewer, 'Full screen').click();
  await expect(viewer.locator(':fullscreen .scoreboard')).toBeVisible();

  await getButton(viewer, 'Exit full screen').click();
  await expect(viewer.locator(':fullscreen')).toHaveCount(0);
});

test('the watch page offers Play when the browser refuses to start', async ({
  broadcast,
  openBrowser,
}) => {
  const viewer = await openBrowser();
  await viewer.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function (this: HTMLMediaElement) {
      if (window.event?.type !== 'click') {
        throw new DOMException('A tap is required', 'NotAllowedError');
      }
      return play.call(this);
    };
  });
  await openWatchPageStream(viewer, broadcast.code);

  await getButton(viewer, 'Play').click(PLAYBACK_TIMEOUT);

  await expectPlaybackToAdvance(viewer, 2);
  await expect(getButton(viewer, 'Play')).toBeHidden();
});

test('the watch page loads hls.js only for the Stream tab', async ({
  broadcast,
  openBrowser,
}) => {
  const viewer = await openBrowser();
  const playerUrls: string[] = [];
  viewer.on(
    'request',
    request => request.url().includes('hls') && playerUrls.push(request.url()),
  );
  await viewer.goto(`${API_URL}/r/${broadcast.code}`);
  await expect(viewer.getByRole('tab', {name: 'Stream LIVE'})).toBeVisible();
  expect(playerUrls).toEqual([]);

  await openStreamTab(viewer);

  await expect.poll(() => playerUrls, PLAYBACK_TIMEOUT).toHaveLength(1);
});

test('the viewer count rises and falls with viewers', async ({
  broadcast,
  openBrowser,
}) => {
  const getCount = (page: Page, count: number) =>
    page.getByRole('img', {name: `${count} watching`});
  const [first, second] = [await openBrowser(), await openBrowser()];

  await openWatchPageStream(first, broadcast.code);
  await openWatchPageStream(second, broadcast.code);
  await expect(getCount(broadcast.host, 2)).toBeVisible();
  await expect(first.getByText('2 watching')).toBeAttached();

  await second.close();
  await expect(getCount(broadcast.host, 1)).toBeVisible();
  await expect(first.getByText('1 watching')).toBeAttached();
});

test('a score entered while live reaches the overlay with the picture', async ({
  broadcast: {host},
  viewer,
}) => {
  await getButton(host, 'Scores').click();
  await host.getByRole('radio', {name: 'Maya 3'}).click();
  await host.getByRole('radio', {name: 'Sam 5'}).click();

  const overlay = viewer.locator('.stage .scoreboard');
  await expect(viewer.locator('#scoreboard')).toContainText('A 1 UP');
  await expect(overlay).not.toContainText('A 1 UP');
  await expect(overlay).toContainText('A 1 UP', PLAYBACK_TIMEOUT);
});

test('playback continues through a mute and a camera flip', async ({
  broadcast: {host},
  viewer,
}) => {
  await getButton(host, 'Mute microphone').click();
  await getButton(host, 'Flip camera').click();

  await expectPlaybackToAdvance(viewer, 20);
});

test('playback resumes after a phone call', async ({
  broadcast: {host},
  viewer,
}) => {
  await setCameraInterrupted(host, true);
  await expect(host.getByText('Camera paused')).toBeVisible();
  await expect(viewer.getByRole('heading', {name: 'Reconnecting'})).toBeVisible(
    PLAYBACK_TIMEOUT,
  );

  await setCameraInterrupted(host, false);

  await expectPlaybackToAdvance(viewer, 5);
});

test('playback resumes after the host loses the connection', async ({
  broadcast: {host},
  viewer,
}) => {
  await host.context().setOffline(true);
  await expect(host.getByText('Reconnecting')).toBeVisible(PLAYBACK_TIMEOUT);
  await expect(
    viewer.getByRole('heading', {name: 'Reconnecting'}),
  ).toBeVisible();

  await host.context().setOffline(false);

  await expectPlaybackToAdvance(viewer, 10);
});

test('viewers see the last seconds, then the end, when the host stops', async ({
  broadcast: {host},
  viewer,
}) => {
  await stopStream(host);

  await expectPlaybackToAdvance(viewer, 5);
  await expect(viewer.getByText('The stream has ended')).toBeVisible(
    PLAYBACK_TIMEOUT,
  );
  await expect(getVideo(viewer)).toHaveCount(0);
});
