import {gzipSync} from 'node:zlib';

import {ALEX, buildCardScores, SAM} from 'test/factories';
import {LARGEST_TREE} from 'test/largestTree';

import {hostRound} from './support/api';
import {getWatchUrl, joinAsGuest, sendMessage} from './support/chat';
import {expect, test as base} from './support/fixtures';
import {openTab} from './support/scoreHole';
import {getButton, getField} from './support/setUpRound';

const MARKUP = '<img src=x>';

/** The front nine has 30 bets. */
const LONG_TREE = {...LARGEST_TREE, holeWinners: 'AAAAABB'};

const test = base.extend({
  /** Opens the watch page of a new round. A breach of its security policy fails the test. */
  watchRound: async ({openBrowser}, provide) => {
    const violations = [];
    await provide(async options => {
      const {host, round} = await hostRound(options);
      const page = await openBrowser();
      page.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          violations.push(message.text());
        }
      });
      await page.goto(getWatchUrl(round));
      return {host, round, page};
    });
    expect(violations).toEqual([]);
  },
});

function getScoreboard(page) {
  return page.locator('#scoreboard');
}

test('has the five tabs', async ({watchRound}) => {
  const {page} = await watchRound();

  await expect(page.getByRole('tab')).toHaveText([
    'Scorecard',
    'Presses',
    'Chat',
    'Moments',
    'Stream',
  ]);
});

test('shows scores and the press that they open, live', async ({
  watchRound,
}) => {
  const {host, round, page} = await watchRound({autoPressMode: 'standard'});
  await openTab(page, 'Presses');

  await host.writeScores(round, buildCardScores('AA', round.players));

  await expect(getScoreboard(page)).toContainText('A 2 UP');
  await expect(page.getByText('Auto · B was 2 down after 2')).toBeVisible();
});

test('lists the rest of a long segment on request', async ({watchRound}) => {
  const {page} = await watchRound(LONG_TREE);
  await openTab(page, 'Presses');
  const frontNine = page.locator('section', {hasText: 'Front nine'});
  await expect(frontNine.getByRole('listitem')).toHaveCount(20);

  await frontNine.getByRole('button', {name: 'Show all 30 bets'}).click();

  await expect(frontNine.getByRole('listitem')).toHaveCount(30);
});

test("lists the base bet's own presses in a shortened segment", async ({
  watchRound,
}) => {
  const {host, round, page} = await watchRound(LONG_TREE);
  await openTab(page, 'Presses');

  await host.openPress(round, {parentKey: 'front', startHole: 8});

  await expect(page.getByText(/^Manual/)).toBeVisible();
});

test('shortens a segment again from the same focused button', async ({
  watchRound,
}) => {
  const {page} = await watchRound(LONG_TREE);
  await openTab(page, 'Presses');
  const frontNine = page.locator('section', {hasText: 'Front nine'});
  await frontNine.getByRole('button').press('Enter');
  await expect(frontNine.getByRole('listitem')).toHaveCount(30);

  await page.keyboard.press('Enter');

  await expect(frontNine.getByRole('listitem')).toHaveCount(20);
});

test('keeps a long segment expanded when a score arrives', async ({
  watchRound,
}) => {
  const {host, round, page} = await watchRound(LONG_TREE);
  await openTab(page, 'Presses');
  const frontNine = page.locator('section', {hasText: 'Front nine'});
  await frontNine.getByRole('button').click();

  await host.writeScores(round, buildCardScores('AAAAABBH', round.players));

  await expect(getScoreboard(page)).toContainText('Thru 8');
  await expect(frontNine.getByRole('listitem')).toHaveCount(30);
});

test('shows the result when the host finishes', async ({watchRound}) => {
  const {host, round, page} = await watchRound({
    holeWinners: 'AHHHHHHHHHHHHHHHHH',
  });

  await host.finishRound(round);

  await expect(
    page.getByRole('heading', {name: `${ALEX.name} wins`}),
  ).toBeVisible();
});

test('catches up after losing its connection', async ({watchRound}) => {
  const {host, round, page} = await watchRound();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await host.writeScores(round, buildCardScores('BBB', round.players));

  await page.context().setOffline(false);

  await expect(getScoreboard(page)).toContainText('B 3 UP');
  await expect(page.getByText('Reconnecting')).toBeHidden();
});

test('shows "Round not found" once the round is deleted', async ({
  watchRound,
}) => {
  const {host, round, page} = await watchRound();

  await host.deleteRound(round);

  await expect(
    page.getByRole('heading', {name: 'Round not found'}),
  ).toBeVisible();
});

test('posts to chat under a display name', async ({
  watchRound,
  openBrowser,
}) => {
  const {round, page} = await watchRound();
  const otherPage = await openBrowser();
  await otherPage.goto(`${getWatchUrl(round)}#chat`);
  await openTab(page, 'Chat');

  await getField(page, 'Your name').fill('Priya');
  await sendMessage(page, 'Press them');

  await expect(otherPage.locator('.bubble')).toContainText(/Priya.*Press them/);
});

test('keeps a message that failed and sends it again', async ({watchRound}) => {
  const {page} = await watchRound();
  await openTab(page, 'Chat');
  await getField(page, 'Your name').fill('Priya');
  await page.context().setOffline(true);
  await sendMessage(page, 'Press them');
  await expect(page.getByText('Not sent. No connection.')).toBeVisible();
  await page.context().setOffline(false);

  await getButton(page, 'Send again').click();

  await expect(page.locator('.bubble')).toContainText(/Priya · \d.*Press them/);
});

test('hides a blocked author', async ({watchRound}) => {
  const {round, page} = await watchRound();
  await (await joinAsGuest(round.code, 'Lee')).postMessage('Spam');
  await openTab(page, 'Chat');

  await getButton(page, 'Options for Lee’s message').click();
  await getButton(page, 'Block Lee').click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('shows markup in names and messages as text', async ({watchRound}) => {
  const {round, page} = await watchRound({
    courseName: MARKUP,
    players: [{...ALEX, name: MARKUP}, SAM],
  });
  await (await joinAsGuest(round.code, MARKUP)).postMessage(MARKUP);

  await openTab(page, 'Chat');

  await expect(page.locator('.bubble')).toContainText(
    /<img src=x>.*<img src=x>/,
  );
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});

test('is under 60 KB gzipped before fonts and video', async ({openBrowser}) => {
  const {round} = await hostRound({holeWinners: 'ABABABABABABABABAB'});
  const page = await openBrowser();
  const bodies = [];
  page.on('response', response => {
    if (
      ['document', 'script', 'stylesheet', 'image'].includes(
        response.request().resourceType(),
      )
    ) {
      bodies.push(response.body());
    }
  });

  await page.goto(getWatchUrl(round), {waitUntil: 'networkidle'});

  const sizes = (await Promise.all(bodies)).map(body => gzipSync(body).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(60_000);
});
