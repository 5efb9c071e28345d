import type {Locator, Page} from '@playwright/test';

import {LARGEST_TREE} from 'test/largestTree';

import {hostRound} from './support/api';
import {expect, test} from './support/fixtures';
import {openRoundAs} from './support/openRoundAs';
import {openTab} from './support/scoreHole';
import {getButton} from './support/setUpRound';

const SCROLL_STEP_PX = 400;

async function scrollUntilInViewport(
  page: Page,
  target: Locator,
  stepPx: number,
) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, stepPx);
    await expect(target).toBeInViewport({timeout: 100});
  }).toPass({intervals: [0], timeout: 60_000});
}

test('the 605-bet tree scrolls to its end', async ({openPhone}) => {
  const {host, round} = await hostRound(LARGEST_TREE);
  const page = await openPhone();
  await openRoundAs(page, host, round);
  await openTab(page, 'Presses');

  await scrollUntilInViewport(
    page,
    page.getByText(/^Degenerate/),
    10 * SCROLL_STEP_PX,
  );

  await expect(page.getByLabel('Total, Press, Hole 18').last()).toBeVisible();
});

test('a row far down the tree presses the bet that it shows', async ({
  openPhone,
}) => {
  const {host, round} = await hostRound({
    ...LARGEST_TREE,
    holeWinners: 'AAAAABBH',
  });
  const page = await openPhone();
  await openRoundAs(page, host, round);
  await openTab(page, 'Presses');
  const pressButton = getButton(page, 'Press Total, Base bet, Holes 1–18');
  await scrollUntilInViewport(page, pressButton, SCROLL_STEP_PX);

  await pressButton.click();
  await getButton(page, 'Open press').click();

  await expect
    .poll(async () => (await host.getRound(round)).manualPresses)
    .toMatchObject([{parentKey: 'total', startHole: 9}]);
});
