import type {Page} from '@playwright/test';

import type {FakeBillingOptions} from 'test/fakeBilling';

import {API_URL} from '../support/addresses';
import {configureStore, startSubscribed} from '../support/billing';
import {captureScreen, captureWatchPage} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/setUpRound';

type PaywallState = {
  name: string;
  store?: Partial<FakeBillingOptions>;
  /** A billing route that fails with a network error. */
  failingRoute?: string;
  buttonName?: string;
  expectedText: RegExp;
};

const START_TRIAL = 'Start free trial';

const PAYWALL_STATES: PaywallState[] = [
  {name: 'trial', expectedText: /First 14 days free/},
  {
    name: 'trial-used',
    store: {entitlement: 'expired'},
    expectedText: /^Subscribe$/,
  },
  {
    name: 'loading',
    store: {availability: 'unresponsive'},
    expectedText: /Loading plans/,
  },
  {
    name: 'store-unavailable',
    store: {availability: 'unavailable'},
    expectedText: /reach the App Store/,
  },
  {name: 'offline', failingRoute: 'stores', expectedText: /reach Two Down/},
  {
    name: 'pending',
    store: {purchaseOutcome: 'pending'},
    buttonName: START_TRIAL,
    expectedText: /is waiting/,
  },
  {
    name: 'cancelled',
    store: {purchaseOutcome: 'cancelled'},
    buttonName: START_TRIAL,
    expectedText: /Purchase cancelled/,
  },
  {
    name: 'failed',
    store: {purchaseOutcome: 'failed'},
    buttonName: START_TRIAL,
    expectedText: /go through/,
  },
  {
    name: 'unconfirmed',
    failingRoute: 'purchases',
    buttonName: START_TRIAL,
    expectedText: /confirm it yet/,
  },
  {
    name: 'nothing-to-restore',
    buttonName: 'Restore',
    expectedText: /No active subscription/,
  },
];

async function captureSettings(page: Page, name: string, expectedText: RegExp) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, `settings-plan-${name}`);
}

for (const {
  name,
  store,
  failingRoute,
  buttonName,
  expectedText,
} of PAYWALL_STATES) {
  test(`paywall: ${name}`, async ({openPhone}) => {
    const page = await openPhone();
    await configureStore(page, store ?? {});
    if (failingRoute) {
      await page.route(`**/billing/${failingRoute}`, route => route.abort());
    }
    await getButton(page, 'Settings').click();
    await getButton(page, 'See plans').click();
    if (buttonName) {
      await getButton(page, buttonName).click();
    }
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}

test('the plan in Settings', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'Settings').click();
  await startSubscribed(page, 'expired');
  await captureSettings(page, 'ended', /has ended/);
  await startSubscribed(page, 'trial');
  await captureSettings(page, 'trial', /Free until/);
  await startSubscribed(page, 'active');
  await captureSettings(page, 'active', /Renews/);
});

test('terms and privacy', async ({watchPage: page}) => {
  for (const name of ['terms', 'privacy']) {
    await page.goto(`${API_URL}/${name}`);
    await captureWatchPage(page, name);
  }
});
