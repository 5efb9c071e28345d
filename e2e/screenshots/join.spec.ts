import type {Page} from '@playwright/test';

import {API_URL} from '../support/addresses';
import {hostRound} from '../support/api';
import {captureScreen} from '../support/captureScreen';
import {joinAsGuest} from '../support/chat';
import {expect, test} from '../support/fixtures';
import {joinRound, submitCode} from '../support/joinRound';
import {openRoundAs} from '../support/openRoundAs';
import {
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from '../support/setUpRound';

const PLAYERS = [
  {name: 'Maya', handicap: '4'},
  {name: 'Maximiliana Featherstone', handicap: '12'},
  {name: 'Jordan', handicap: '8'},
  {name: 'Sam', handicap: '17'},
];

const VIEWER_NAMES = [
  'Priya',
  'Lee',
  'Ana',
  'Raj',
  'Noor',
  'Kai',
  'Elena',
  'Marcus',
  'Tom',
  'Wen',
];

/** Opens Share, and waits until its toast no longer covers the screen. */
async function openShare(page: Page) {
  await page.getByRole('button', {name: 'Share'}).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await expect(page.getByText('Link copied')).toBeHidden();
}

test('Share and the choice of player', async ({openPhone}) => {
  const host = await openPhone({permissions: ['clipboard-write']});
  await setUpRound(host, {players: PLAYERS});
  const code = await getRoundCode(host);
  await openShare(host);
  await captureScreen(host, 'share');

  await joinRound(await openPhone(), code, {displayName: 'Priya'});
  await joinRound(await openPhone(), code, {
    displayName: 'Maximiliana Featherstone',
    playerName: 'Maximiliana Featherstone',
  });
  await expect(host.getByRole('status')).toBeHidden();
  await host.getByText('Priya', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(host, 'share-members');

  await host.getByRole('button', {name: 'Release'}).click();
  await captureScreen(host, 'share-release');

  const guest = await openPhone();
  await submitCode(guest, code, 'sam');
  await expect(guest.getByText('Are you Sam?')).toBeVisible();
  await captureScreen(guest, 'join-player-offer');
});

test('Share without a connection', async ({openPhone}) => {
  const page = await openPhone();
  await page.route(`${API_URL}/**`, route => route.abort());
  await setUpRound(page);
  await getButton(page, 'Share').click();
  await expect(page.getByText('The code needs a connection')).toBeVisible();
  await captureScreen(page, 'share-offline');
});

test('Share while the code is on its way', async ({openPhone}) => {
  const page = await openPhone();
  // The handler leaves the request unanswered.
  await page.route(`${API_URL}/rounds`, () => {});
  await setUpRound(page);
  await getButton(page, 'Share').click();
  await expect(page.getByText('Getting the round’s code')).toBeVisible();
  await captureScreen(page, 'share-pending');
});

test('Share when the round is gone from the server', async ({openPhone}) => {
  const {host, round} = await hostRound();
  const hostPage = await openPhone({permissions: ['clipboard-write']});
  await openRoundAs(hostPage, host, round);
  await openShare(hostPage);
  const viewer = await openPhone({permissions: ['clipboard-write']});
  await viewer.goto(`/r/${round.code}`);
  await openShare(viewer);

  await host.deleteRound(round);
  await expect(hostPage.getByText('This round isn’t shared')).toBeVisible();
  await captureScreen(hostPage, 'share-paused');
  await expect(viewer.getByText('The host has deleted it.')).toBeVisible();
  await captureScreen(viewer, 'share-deleted');
});

test('a long list of members', async ({openPhone}) => {
  const {host, round} = await hostRound();
  for (const name of VIEWER_NAMES) {
    await joinAsGuest(round.code, name);
  }
  const page = await openPhone({permissions: ['clipboard-write']});
  await page.route('**/members', route => route.abort());
  await openRoundAs(page, host, round);
  await openShare(page);
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-members-failed');

  await page.unroute('**/members');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Show all 10').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-members-collapsed');
});

test('Join', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'Join Round').click();
  await captureScreen(page, 'join');

  await getField(page, 'Code').fill('WWWMMM');
  await getField(page, 'Your name').fill('Priya');
  await getButton(page, 'Join').click();
  await expect(page.getByText('Round not found')).toBeVisible();
  await captureScreen(page, 'join-not-found');

  await page.context().setOffline(true);
  await getButton(page, 'Join').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'join-offline');
});

test('a link that does not open', async ({openPhone}) => {
  const page = await openPhone();
  await page.goto('/r/WWWMMM');
  await expect(page.getByText('Round not found')).toBeVisible();
  await captureScreen(page, 'link-not-found');

  await page.route('**/rounds/WWWMMM', route => route.abort());
  await page.goto('/r/WWWMMM');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'link-offline');

  // The handler leaves the request unanswered.
  await page.route('**/rounds/WWWMMM', () => {});
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'link-loading');
});
