import {API_URL} from '../support/addresses';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {joinRound, submitCode} from '../support/joinRound';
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

test('Share and the choice of player', async ({openPhone}) => {
  const host = await openPhone({permissions: ['clipboard-write']});
  await setUpRound(host, {players: PLAYERS});
  const code = await getRoundCode(host);
  await host.getByRole('button', {name: 'Share'}).click();
  await expect(host.getByText('Link copied')).toBeVisible();
  await expect(host.getByText('Link copied')).toBeHidden();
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
