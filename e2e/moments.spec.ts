import type {Page} from '@playwright/test';

import {API_URL} from './support/addresses';
import {hostRound} from './support/api';
import {startSubscribed, subscribeDevice} from './support/billing';
import {expect, test as base} from './support/fixtures';
import {joinRound} from './support/joinRound';
import {CAMERA_PERMISSIONS} from './support/live';
import {
  getPlayButtons,
  playNewestMoment,
  postClip,
  publishMoment,
  recordClip,
} from './support/moments';
import {openTab} from './support/scoreHole';
import {getButton, getRoundCode, setUpRound} from './support/setUpRound';

type Fixtures = {
  /** A subscribed host, on the Moments tab of a new round. */
  host: Page;
  openWatchPage: (code: string) => Promise<Page>;
};

const test = base.extend<Fixtures>({
  host: async ({openPhone}, provide) => {
    const page = await openPhone(CAMERA_PERMISSIONS);
    await startSubscribed(page);
    await setUpRound(page);
    await getRoundCode(page);
    await openTab(page, 'Moments');
    await provide(page);
  },
  openWatchPage: ({openBrowser}, provide) =>
    provide(async code => {
      const page = await openBrowser();
      await page.goto(`${API_URL}/r/${code}#moments`);
      return page;
    }),
});

test('acceptance 8: recording stops at 30 s, and the Moment plays on other devices', async ({
  host,
  openPhone,
  openWatchPage,
}) => {
  test.slow();
  const code = await getRoundCode(host);
  const viewer = await openPhone();
  await joinRound(viewer, code, {displayName: 'Riley'});
  await openTab(viewer, 'Moments');
  const watchPage = await openWatchPage(code);

  await getButton(host, 'Record a Moment').click();
  await getButton(host, 'Start recording').click();
  await expect(getButton(host, 'Post Moment')).toBeVisible({timeout: 45_000});
  await host.getByRole('radio', {name: 'Hole 2', exact: true}).click();
  await postClip(host, 'Für Eagle 🦅');

  for (const page of [viewer, watchPage]) {
    await expect(page.getByText('Für Eagle 🦅')).toBeVisible();
    await expect(getPlayButtons(page)).toContainText(['Hole 20:30']);
    expect(await playNewestMoment(page)).toBeCloseTo(30, 0);
  }
});

test('posts only the part between the trim handles', async ({host}) => {
  await recordClip(host, 6);
  const startHandle = host.getByRole('slider', {name: 'Clip start'});
  const endHandle = host.getByRole('slider', {name: 'Clip end'});
  const recordedSeconds = Number(await endHandle.getAttribute('aria-valuenow'));

  await startHandle.hover();
  await host.mouse.down();
  await host.mouse.move(195, (await startHandle.boundingBox())?.y ?? 0, {
    steps: 10,
  });
  await host.mouse.up();
  await postClip(host, 'Second half');

  const durationSeconds = await playNewestMoment(host);
  expect(Math.abs(durationSeconds - recordedSeconds / 2)).toBeLessThan(1.2);
});

test('keeps a clip through a failed upload and a restart', async ({host}) => {
  await host.route('**/moments', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await recordClip(host, 2);
  await postClip(host, 'Out of signal');
  await expect(getButton(host, 'Retry upload')).toBeVisible();

  await host.goto('/');
  await host.unrouteAll();
  await host.getByRole('button', {name: /Cedar Ridge/}).click();
  await openTab(host, 'Moments');

  await expect(getPlayButtons(host)).toHaveCount(1);
  await expect(host.getByText('Out of signal')).toHaveCount(1);
});

test('removes a deleted Moment from the watch page, even while it plays', async ({
  host,
  openWatchPage,
}) => {
  await recordClip(host, 2);
  await postClip(host, 'Shank');
  const watchPage = await openWatchPage(await getRoundCode(host));
  await playNewestMoment(watchPage);

  await getButton(host, 'Options for Maya’s Moment').click();
  await getButton(host, 'Delete Moment').click();
  await expect(host.getByText('Delete this Moment?')).toBeVisible();
  await getButton(host, 'Delete Moment').click();

  await expect(watchPage.getByText('No Moments yet')).toBeVisible();
  await expect(watchPage.getByRole('dialog')).toHaveCount(0);
});

test('asks for camera access when it is denied', async ({host}) => {
  await host.context().clearPermissions();
  await host.context().grantPermissions([]);

  await getButton(host, 'Record a Moment').click();

  await expect(host.getByText('Camera access needed')).toBeVisible();
});

test.describe('on the watch page', () => {
  async function publishCaption(caption: string): Promise<string> {
    const {host, round} = await hostRound();
    await subscribeDevice(host);
    await publishMoment(host, round, {caption});
    return round.code;
  }

  test('shows a caption as text, not markup', async ({openWatchPage}) => {
    const page = await openWatchPage(await publishCaption('<b>Eagle</b>'));

    await expect(page.getByText('<b>Eagle</b>')).toBeVisible();
  });

  test('reports a Moment', async ({openWatchPage}) => {
    const page = await openWatchPage(await publishCaption('Rude'));

    await getButton(page, 'Options for Alex’s Moment').click();
    await getButton(page, 'Report Moment').click();

    await expect(
      page.getByText('Reported. Thanks for telling us.'),
    ).toBeVisible();
  });

  test('hides a blocked author’s Moments until they are unblocked', async ({
    openWatchPage,
  }) => {
    const page = await openWatchPage(await publishCaption('Rude'));

    await getButton(page, 'Options for Alex’s Moment').click();
    await getButton(page, 'Block Alex').click();

    await expect(getPlayButtons(page)).toHaveCount(0);
    await getButton(page, 'Show 1 blocked person').click();
    await expect(getPlayButtons(page)).toHaveCount(1);
  });
});
