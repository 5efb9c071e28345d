import {expect, type Page} from '@playwright/test';

import {getButton, getField} from './setUpRound';

/** Goes from Home to Join Round and submits the form. */
export async function submitCode(
  page: Page,
  code: string,
  displayName: string,
): Promise<void> {
  await getButton(page, 'Join Round').click();
  await getField(page, 'Code').fill(code);
  await getField(page, 'Your name').fill(displayName);
  await getButton(page, 'Join').click();
}

/** Joins from Home as the player `playerName`, or as a viewer without one. */
export async function joinRound(
  page: Page,
  code: string,
  {displayName, playerName}: {displayName: string; playerName?: string},
): Promise<void> {
  await submitCode(page, code, displayName);
  const scorecardTab = page.getByRole('tab', {name: 'Scorecard'});
  const choiceSheet = page.getByRole('dialog');
  await expect(scorecardTab.or(choiceSheet)).toBeVisible();
  if (await choiceSheet.isVisible()) {
    await choiceSheet
      .getByRole('radio', {name: playerName ?? 'Just watch'})
      .click();
    await getButton(
      page,
      playerName ? `Join as ${playerName}` : 'Watch the round',
    ).click();
  }
  await expect(scorecardTab).toBeVisible();
}
