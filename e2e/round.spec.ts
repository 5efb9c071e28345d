import type {BrowserContext, Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {API_URL} from './support/addresses';
import {hostRound, registerDevice} from './support/api';
import {fillStorage} from './support/fillStorage';
import {expect, test} from './support/fixtures';
import {
  getHoleScores,
  GOLFERS,
  hostFourBall,
  MID_PINES,
} from './support/fourBall';
import {joinRound} from './support/joinRound';
import {openRoundAs} from './support/openRoundAs';
import {getScoreCell, openTab, scoreHole} from './support/scoreHole';
import {getButton, getRoundCode, setUpRound} from './support/setUpRound';

const VIEWER_DELAY_LIMIT_MS = 3_000;

function getOfflineBanner(page: Page) {
  return page.getByText('Offline – syncing later').filter({visible: true});
}

async function scoreHoles(page: Page, firstHole: number, lastHole: number) {
  for (let hole = firstHole; hole <= lastHole; hole++) {
    await expect(
      page.getByRole('heading', {name: `Hole ${hole}`}),
    ).toBeVisible();
    await scoreHole(page, getHoleScores(hole));
  }
}

/** Opens the app anew on the same phone, and its round from Home. */
async function relaunchApp(page: Page, courseName: string): Promise<Page> {
  const context = page.context();
  await page.close();
  const newPage = await context.newPage();
  await newPage.goto('/');
  await newPage.getByRole('button', {name: courseName}).click();
  return newPage;
}

/**
 * Cuts `context` off from the API until the returned function is called.
 * `setOffline` would also stop the preview, which a phone has installed, from loading.
 */
async function blockApi(context: BrowserContext) {
  await context.route(`${API_URL}/**`, route => route.abort());
  await context.routeWebSocket(/socket/, socket => socket.close());
  return () => context.unrouteAll();
}

/** Drags a finger across the middle of the screen, one step a frame. */
async function swipeLeft(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', x: number) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x, y: 560}],
    });
  await touch('touchStart', 370);
  for (let x = 350; x > 0; x -= 20) {
    await touch('touchMove', x);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a handicapped 4-Ball is played to its settlement at 4 taps a hole', async ({
  openPhone,
}) => {
  test.slow();
  const page = await openPhone();
  await setUpRound(page, {
    ...MID_PINES,
    players: GOLFERS.map(({name, handicapIndex}) => ({
      name,
      handicap: String(handicapIndex),
    })),
    autoPress: 'Standard',
  });
  const code = await getRoundCode(page);

  await scoreHoles(page, 1, 5);
  await page.reload();
  await page.getByRole('button', {name: MID_PINES.courseName}).click();
  await scoreHoles(page, 6, 8);
  await page.context().setOffline(true);
  await scoreHoles(page, 9, 13);
  await expect(getOfflineBanner(page)).toBeVisible();
  await page.context().setOffline(false);
  await scoreHoles(page, 14, 18);
  await getButton(page, 'Finish Round').click();

  // A wins the three base bets and two presses, and one press is halved.
  await expect(page.getByLabel('Jordan pays Maya $50')).toBeVisible();
  await expect(page.getByLabel('Sam pays Theo $50')).toBeVisible();
  const stranger = await registerDevice();
  await expect
    .poll(async () => {
      const {scores, settlement} = await stranger.getRound({id: '', code});
      return [scores.length, settlement?.lines.map(line => line.amountCents)];
    })
    .toEqual([72, [5000, 5000]]);
});

test("acceptance check 6: a viewer has five read-only tabs and sees the host's score within 3 s", async ({
  openPhone,
}) => {
  const [host, viewer] = [await openPhone(), await openPhone()];
  await setUpRound(host);
  await joinRound(viewer, await getRoundCode(host), {displayName: 'Priya'});

  await expect(viewer.getByRole('tab')).toHaveText([
    'Scorecard',
    'Presses',
    'Chat',
    'Moments',
    'Stream',
  ]);
  await expect(viewer.getByRole('radio')).toHaveCount(0);

  await scoreHole(host, {Maya: 5});

  await expect(getScoreCell(viewer, 'Maya', 1, 5)).toBeVisible({
    timeout: VIEWER_DELAY_LIMIT_MS,
  });
});

test('acceptance check 7: scores entered in flight mode survive a relaunch and reach the viewer', async ({
  openPhone,
}) => {
  const [host, viewer] = [await openPhone(), await openPhone()];
  await setUpRound(host);
  await joinRound(viewer, await getRoundCode(host), {displayName: 'Priya'});
  const expectScores = async (page: Page) => {
    await expect(getScoreCell(page, 'Maya', 1, 4)).toBeVisible();
    await expect(getScoreCell(page, 'Sam', 1, 5)).toBeVisible();
    await expect(getScoreCell(page, 'Maya', 2, 3)).toBeVisible();
  };

  const unblockApi = await blockApi(host.context());
  await scoreHole(host, {Maya: 4, Sam: 5});
  await scoreHole(host, {Maya: 3});
  await expect(getOfflineBanner(host)).toBeVisible();
  const relaunchedHost = await relaunchApp(host, 'Cedar Ridge');

  await expectScores(relaunchedHost);
  await expect(viewer.getByText('Waiting for the first score')).toBeVisible();

  await unblockApi();

  await expectScores(viewer);
});

test("a player's score completes the hole on the host's phone", async ({
  openPhone,
}) => {
  const [host, player] = [await openPhone(), await openPhone()];
  await setUpRound(host, {playersMayScore: true});
  await joinRound(player, await getRoundCode(host), {
    displayName: 'Sam',
    playerName: 'Sam',
  });

  await scoreHole(host, {Maya: 4});
  await scoreHole(player, {Sam: 5});

  await expect(host.getByRole('heading', {name: 'Hole 2'})).toBeVisible();
});

test('a manual press reaches a viewer', async ({openPhone}) => {
  const [page, viewer] = [await openPhone(), await openPhone()];
  const {host, round} = await hostRound({holeWinners: 'B'});
  await openRoundAs(page, host, round);
  await viewer.goto(`/r/${round.code}`);
  await openTab(viewer, 'Presses');

  await getButton(page, 'Press').click();
  await page.getByRole('button', {name: /^Front nine/}).click();

  await expect(viewer.getByText('Manual · A was 1 down after 1')).toBeVisible();
});

test('a full storage tells the user that saving failed', async ({
  openPhone,
}) => {
  const page = await openPhone();
  const {host, round} = await hostRound();
  await openRoundAs(page, host, round);
  await page.context().setOffline(true);
  await fillStorage(page);

  await scoreHole(page, {Alex: 4});

  await expect(page.getByText(/Couldn’t save/).last()).toBeVisible();
});

test('a swipe moves to the next tab', async ({openPhone}) => {
  const page = await openPhone({hasTouch: true});
  const {host, round} = await hostRound();
  await openRoundAs(page, host, round);

  await swipeLeft(page);

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Presses');
});

test('a reopened hole is corrected and settled again', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound({holeWinners: 'H'.repeat(18)});
  await host.finishRound(round);
  await openRoundAs(page, host, round);
  await getButton(page, 'See settlement').click();

  await getButton(page, 'Reopen Hole').click();
  await getButton(page, 'Reopen hole 18').click();
  await scoreHole(page, {Sam: 4});
  await expect(page.getByText('Sam +$20')).toBeVisible();
  await getButton(page, 'Finish').click();

  await expect(page.getByLabel('Alex pays Sam $20')).toBeVisible();
  await expect
    .poll(async () => (await host.getRound(round)).settlement?.lines)
    .toMatchObject([{amountCents: 2000}]);
});

test('Share result makes a PNG of the settlement', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostFourBall(18);
  await openRoundAs(page, host, round);
  await getButton(page, 'Finish Round').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share result').click();

  const image = await readFile(await (await download).path());
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
});

test("deleting a round takes it off a viewer's screen", async ({openPhone}) => {
  const [page, viewer] = [await openPhone(), await openPhone()];
  const {host, round} = await hostRound();
  await openRoundAs(page, host, round);
  await viewer.goto(`/r/${round.code}`);
  await expect(viewer.getByText('Waiting for the first score')).toBeVisible();

  await getButton(page, 'Round menu').click();
  await getButton(page, 'Delete round').click();
  await expect(page.getByText('Delete this round?')).toBeVisible();
  await getButton(page, 'Delete round').click();

  await expect(page.getByText('No rounds yet')).toBeVisible();
  await expect(viewer.getByText('Round not found')).toBeVisible();
});
