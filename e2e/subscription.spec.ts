import type {Page} from '@playwright/test';

import {configureStore, startSubscribed} from './support/billing';
import {expect, test} from './support/fixtures';
import {CAMERA_PERMISSIONS} from './support/live';
import {getButton, getRoundCode, setUpRound} from './support/setUpRound';

function getPaywallHeading(page: Page) {
  return page.getByRole('heading', {name: /Put the gallery/});
}

async function tapGoLive(page: Page) {
  await setUpRound(page);
  await getRoundCode(page);
  await page.getByRole('tab', {name: 'Stream'}).click();
  await getButton(page, 'Go Live').click();
}

async function expectGoLiveScreen(page: Page) {
  await expect(page.getByRole('button', {name: /^Start stream/})).toBeVisible();
  await expect(getPaywallHeading(page)).toHaveCount(0);
}

test('acceptance check 9: Go Live opens the Paywall when the trial is used', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await startSubscribed(page, 'expired');

  await tapGoLive(page);

  await expect(getPaywallHeading(page)).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText('First 14 days free')).toHaveCount(0);
});

test('a purchase continues to Go Live', async ({openPhone}) => {
  const page = await openPhone(CAMERA_PERMISSIONS);
  await tapGoLive(page);

  await getButton(page, 'Start free trial').click();

  await expectGoLiveScreen(page);
});

test('an approved pending purchase continues to Go Live', async ({
  openPhone,
}) => {
  const page = await openPhone(CAMERA_PERMISSIONS);
  await configureStore(page, {purchaseOutcome: 'pending'});
  await tapGoLive(page);
  await getButton(page, 'Start free trial').click();
  await expect(getButton(page, 'Waiting for approval')).toBeVisible();

  await page.evaluate(() => window.fakeBilling.approvePendingPurchase());

  await expectGoLiveScreen(page);
});

test('the plan survives a restart with the server unreachable', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await getButton(page, 'Settings').click();
  await getButton(page, 'See plans').click();
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('Two Down Live is on')).toBeVisible();
  await expect(page.getByText('Two Down Live is on')).toBeHidden();
  await page.route('**/billing/**', route => route.abort());

  await page.goto('/');
  await getButton(page, 'Settings').click();

  await expect(page.getByText(/^Free until/)).toBeVisible();
});

test('the Paywall links to the server’s terms', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'Settings').click();
  await getButton(page, 'See plans').click();
  const termsPage = page.context().waitForEvent('page');

  await page.getByRole('link', {name: 'Terms'}).click();

  await expect(
    (await termsPage).getByRole('heading', {name: 'Terms of use'}),
  ).toBeVisible();
});
