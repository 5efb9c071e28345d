import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';

import {expect, test, type Page} from '@playwright/test';

import {unwrapResponse} from 'data/api/client';

import type {ApiDevice} from './api';
import {getButton, getField} from './setUpRound';

/** Encodes a test pattern with a tone, and returns the MP4's bytes. */
export async function createClip({
  seconds = 1,
  size = '180x320',
  videoArguments = ['-c:v', 'libx264', '-preset', 'ultrafast'],
} = {}): Promise<Buffer<ArrayBuffer>> {
  const path = test.info().outputPath(`${randomUUID()}.mp4`);
  await promisify(execFile)('ffmpeg', [
    ...['-loglevel', 'error'],
    ...['-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=30`],
    ...['-f', 'lavfi', '-i', 'sine'],
    ...[...videoArguments, '-pix_fmt', 'yuv420p', '-t', String(seconds), path],
  ]);
  return readFile(path);
}

export function uploadMoment(
  {client}: ApiDevice,
  roundId: string,
  clip: Buffer<ArrayBuffer>,
  fields: {id?: string; hole?: number; caption?: string} = {},
) {
  return unwrapResponse(
    client.POST('/moments', {
      body: {
        id: randomUUID(),
        roundId,
        caption: '',
        ...fields,
        file: 'video.mp4',
      },
      bodySerializer({file, ...textFields}) {
        const form = new FormData();
        Object.entries(textFields).forEach(([name, value]) =>
          form.append(name, String(value)),
        );
        form.append('file', new Blob([clip]), file);
        return form;
      },
    }),
  );
}

export function listMoments(
  {client}: ApiDevice,
  code: string,
  query: {before?: number; limit?: number} = {},
) {
  return unwrapResponse(
    client.GET('/rounds/{code}/moments', {params: {path: {code}, query}}),
  );
}

/** Uploads a clip, waits for the server to publish it, and returns the Moment. */
export async function publishMoment(
  device: ApiDevice,
  round: {id: string; code: string},
  fields: Parameters<typeof uploadMoment>[3] = {},
) {
  const {id} = await uploadMoment(device, round.id, await createClip(), fields);
  const findMoment = async () =>
    (await listMoments(device, round.code)).moments.find(
      moment => moment.id === id,
    );
  await expect.poll(findMoment).toBeDefined();
  const moment = await findMoment();
  if (!moment) {
    throw new Error(`Moment ${id} disappeared after it was published`);
  }
  return moment;
}

export function getPlayButtons(page: Page) {
  return page.getByRole('button', {name: /^Play .*’s Moment/});
}

/** Goes from the Moments tab to the review of a clip that lasts at least `seconds`. */
export async function recordClip(page: Page, seconds: number): Promise<void> {
  await getButton(page, 'Record a Moment').click();
  await getButton(page, 'Start recording').click();
  await waitForRecordedSeconds(page, seconds);
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Post Moment')).toBeVisible();
}

export async function waitForRecordedSeconds(
  page: Page,
  seconds: number,
): Promise<void> {
  const getRemainingSeconds = async () =>
    Number((await page.getByRole('timer').innerText()).match(/0:(\d+)/)?.[1]);
  await expect
    .poll(getRemainingSeconds, {intervals: [100]})
    .toBeLessThanOrEqual(30 - seconds);
}

export async function postClip(page: Page, caption: string): Promise<void> {
  await getField(page, 'Caption (optional)').fill(caption);
  await getButton(page, 'Post Moment').click();
  await expect(getButton(page, 'Record a Moment')).toBeVisible();
}

/** Opens the newest Moment, waits for its playback time to advance, and returns its duration. */
export async function playNewestMoment(page: Page): Promise<number> {
  await getPlayButtons(page).first().click();
  const video = page.getByRole('dialog').locator('video');
  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime),
    )
    .toBeGreaterThan(0.3);
  return video.evaluate((element: HTMLVideoElement) => element.duration);
}
