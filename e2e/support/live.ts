import {expect, type Locator, type Page} from '@playwright/test';

import {API_URL} from './addresses';
import {startSubscribed} from './billing';
import {
  getButton,
  getRoundCode,
  type RoundOptions,
  setUpRound,
} from './setUpRound';

export const CAMERA_PERMISSIONS = {permissions: ['camera', 'microphone']};

/** Three segments must be recorded and packaged before a player can start. */
export const PLAYBACK_TIMEOUT = {timeout: 60_000};

export async function openStreamTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: /^Stream/}).click();
}

/** Goes from Home to the Stream tab of a new round, as a subscriber. Returns the round's code. */
export async function setUpStreamingRound(
  host: Page,
  options?: RoundOptions,
): Promise<string> {
  await startSubscribed(host);
  await setUpRound(host, options);
  const code = await getRoundCode(host);
  await openStreamTab(host);
  return code;
}

/** Starts the stream from the Go Live scene, and waits for its first delivered segment. */
export async function startStream(host: Page): Promise<void> {
  await getButton(host, 'Start stream').click();
  await expect(host.getByText(/^LIVE \d+:\d\d$/)).toBeVisible(PLAYBACK_TIMEOUT);
}

export async function stopStream(host: Page): Promise<void> {
  await getButton(host, 'Stop stream').click();
  await getButton(host, 'End stream').click();
}

/** Takes the camera away from the app, or returns it, as a phone call does. */
export function setCameraInterrupted(
  host: Page,
  isInterrupted: boolean,
): Promise<void> {
  return host.evaluate(
    value => Reflect.get(window, 'setCameraInterrupted')(value),
    isInterrupted,
  );
}

export async function openWatchPageStream(
  page: Page,
  code: string,
): Promise<void> {
  await page.goto(`${API_URL}/r/${code}#stream`);
}

export function getVideo(page: Page): Locator {
  return page.locator('video').filter({visible: true});
}

/** Waits until the page's player has played `seconds` more, without a restart in between. */
export async function expectPlaybackToAdvance(
  page: Page,
  seconds: number,
): Promise<void> {
  const readPlayedSeconds = () =>
    getVideo(page).evaluateAll((videos: HTMLVideoElement[]) =>
      videos
        .flatMap(({played}) =>
          Array.from(
            {length: played.length},
            (_, index) => played.end(index) - played.start(index),
          ),
        )
        .reduce((total, duration) => total + duration, 0),
    );
  const initialSeconds = await readPlayedSeconds();
  await expect
    .poll(readPlayedSeconds, PLAYBACK_TIMEOUT)
    .toBeGreaterThan(initialSeconds + seconds);
}
