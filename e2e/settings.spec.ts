import type {Page} from '@playwright/test';

import {API_URL} from './support/addresses';
import {expect, test} from './support/fixtures';
import {
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from './support/setUpRound';

/** Hosts a round, then deletes the phone's data. Returns the round's code. */
async function hostRoundAndDeleteData(page: Page): Promise<string> {
  await setUpRound(page);
  const code = await getRoundCode(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  return code;
}

test('the theme and display name survive a restart', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', {name: 'Sunlight'}).click();
  await getField(page, 'Display name').fill('Maya');
  await getButton(page, 'Back').click();

  await page.goto('/');
  await getButton(page, 'Settings').click();

  await expect(page.getByRole('radio', {name: 'Sunlight'})).toBeChecked();
  await expect(getField(page, 'Display name')).toHaveValue('Maya');
});

test('Delete my data removes hosted rounds from the server', async ({
  openPhone,
  request,
}) => {
  const code = await hostRoundAndDeleteData(await openPhone());

  const response = await request.get(`${API_URL}/rounds/${code}`);

  expect(response.status()).toBe(404);
});

test('Delete my data leaves nothing on the phone after a restart', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await hostRoundAndDeleteData(page);

  await page.goto('/');

  await expect(page.getByText('No rounds yet')).toBeVisible();
  await getButton(page, 'New Round').click();
  await expect(getField(page, 'Course name')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a new round syncs after Delete my data', async ({openPhone}) => {
  const page = await openPhone();
  const deletedCode = await hostRoundAndDeleteData(page);

  await setUpRound(page);

  expect(await getRoundCode(page)).not.toBe(deletedCode);
});
