import type {Page} from '@playwright/test';

import {API_URL} from './support/addresses';
import {hostRound} from './support/api';
import {hostGroup} from './support/duels';
import {expect, test} from './support/fixtures';
import {joinRound, submitCode} from './support/joinRound';
import {openRoundAs} from './support/openRoundAs';
import {
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from './support/setUpRound';

const CLIPBOARD_ACCESS = {permissions: ['clipboard-read', 'clipboard-write']};
const VIEWER_TABS = ['Scorecard', 'Presses', 'Chat', 'Moments', 'Stream'];

function openShare(page: Page): Promise<void> {
  return page.getByRole('button', {name: /^Share/}).click();
}

function getPayoutTab(page: Page) {
  return page.getByRole('tab', {name: 'Payout'});
}

test('Share copies the link of the round', async ({openPhone}) => {
  const page = await openPhone(CLIPBOARD_ACCESS);
  await setUpRound(page);
  const code = await getRoundCode(page);

  await openShare(page);

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${API_URL}/r/${code}`);
});

test('the code of an offline round arrives with the connection', async ({
  openPhone,
}) => {
  const page = await openPhone(CLIPBOARD_ACCESS);
  await page.context().setOffline(true);
  await setUpRound(page);
  await openShare(page);
  await expect(page.getByText('The code needs a connection')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('img', {name: /^Code /})).toBeVisible();
});

test('a player joins with a loosely typed code', async ({openPhone}) => {
  const {round} = await hostRound();
  const page = await openPhone();
  const typedCode =
    ` ${round.code.slice(0, 3)}-${round.code.slice(3)}`.toLowerCase();

  await submitCode(page, typedCode, 'sam');
  await getButton(page, 'Join as Sam').click();

  await expect(getPayoutTab(page)).toBeVisible();
});

test('a watch-only code admits a player as a viewer', async ({openPhone}) => {
  const {host, round} = await hostRound();
  const hostPage = await openPhone(CLIPBOARD_ACCESS);
  await openRoundAs(hostPage, host, round);
  await openShare(hostPage);
  await hostPage.getByRole('radio', {name: 'Watch only'}).click();
  await expect
    .poll(async () => (await host.getRound(round)).joinRole)
    .toBe('viewer');
  const page = await openPhone();

  await submitCode(page, `${API_URL}/r/${round.code}`, 'Sam');

  await expect(page.getByRole('tab')).toHaveText(VIEWER_TABS);
});

test('the host sees a player join and releases them', async ({openPhone}) => {
  const {host, round} = await hostRound();
  const hostPage = await openPhone(CLIPBOARD_ACCESS);
  await openRoundAs(hostPage, host, round);
  await openShare(hostPage);
  const page = await openPhone();
  await joinRound(page, round.code, {displayName: 'Sammy', playerName: 'Sam'});
  await expect(getPayoutTab(page)).toBeVisible();

  await getButton(hostPage, 'Release Sam').click();
  await getButton(hostPage, 'Release').click();

  await expect(page.getByRole('tab')).toHaveText(VIEWER_TABS);
});

test('a link opens Viewer mode and adds the round to Home', async ({
  openPhone,
}) => {
  const {round} = await hostRound({holeWinners: 'AA'});
  const page = await openPhone();

  await page.goto(`/r/${round.code.toLowerCase()}`);

  await expect(page.getByRole('tab')).toHaveText(VIEWER_TABS);
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('button', {name: /Guyan.*Watching/}),
  ).toBeVisible();
});

test('a viewer from a link joins as a player later', async ({openPhone}) => {
  const {round} = await hostRound();
  const page = await openPhone();
  await page.goto(`/r/${round.code}`);
  await getButton(page, 'Round menu').click();
  await page.getByRole('button', {name: 'Playing in this round?'}).click();

  await getField(page, 'Your name').fill('Sam');
  await getButton(page, 'Join').click();
  await getButton(page, 'Join as Sam').click();

  await expect(getPayoutTab(page)).toBeVisible();
});

test("a duel's code leads to the duel", async ({openPhone}) => {
  const group = await hostGroup(['Maya', 'Theo']);
  const duel = await group.createDuel();
  const page = await openPhone();

  await submitCode(page, duel.code, 'Priya');

  await expect(page.getByRole('heading', {name: 'Join Duel'})).toBeVisible();
});

test('a deleted round leaves every Home, and its code is not found', async ({
  openPhone,
}) => {
  const hostPage = await openPhone();
  await setUpRound(hostPage);
  const code = await getRoundCode(hostPage);
  const page = await openPhone();
  await joinRound(page, code, {displayName: 'Priya'});

  await getButton(hostPage, 'Round menu').click();
  await hostPage.getByRole('button', {name: 'Delete round'}).click();
  await hostPage
    .getByRole('dialog', {name: 'Delete this round?'})
    .getByRole('button', {name: 'Delete'})
    .click();

  await expect(hostPage.getByText('No rounds yet')).toBeVisible();
  await getButton(page, 'Back to Home').click();
  await expect(page.getByText('No rounds yet')).toBeVisible();
  await submitCode(page, code, 'Priya');
  await expect(page.getByText('Round not found')).toBeVisible();
});

test('a push message opens the round that it names', async ({openPhone}) => {
  const {round} = await hostRound();
  const page = await openPhone();
  await expect(page.getByText('No rounds yet')).toBeVisible();
  const message = {
    title: 'Guyan',
    body: 'A press is on.',
    roundCode: round.code,
  };

  await page.evaluate(`emitPushMessage(${JSON.stringify(message)})`);
  await page.getByRole('button', {name: message.body}).click();

  await expect(page.getByRole('tab')).toHaveText(VIEWER_TABS);
});
