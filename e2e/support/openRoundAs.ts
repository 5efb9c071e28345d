import {expect, type Page} from '@playwright/test';

import type {ApiDevice} from './api';

// Where the preview's keychain keeps the device token.
const TOKEN_KEY = 'preview.token';

/** Gives `page` the identity of `device`, and opens the round's link. */
export async function openRoundAs(
  page: Page,
  device: ApiDevice,
  round: {code: string},
): Promise<void> {
  await page.evaluate(({key, token}) => localStorage.setItem(key, token), {
    key: TOKEN_KEY,
    token: device.token,
  });
  await page.goto(`/r/${round.code}`);
  await expect(page.getByRole('tab', {name: 'Scorecard'})).toBeVisible();
}
