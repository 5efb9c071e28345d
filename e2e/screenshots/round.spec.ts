import type {Page} from '@playwright/test';

import {LARGEST_TREE} from 'test/largestTree';
import {buildScores} from 'test/nassau';

import {hostRound, registerDevice} from '../support/api';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {hostFourBall} from '../support/fourBall';
import {openRoundAs} from '../support/openRoundAs';
import {openTab, scoreHole} from '../support/scoreHole';
import {getButton} from '../support/setUpRound';

const LONG_NAMES = [
  'Christopher Featherstone',
  'Wolfeschlegelsteinhausen',
  'Maximiliana Montgomery-W',
  'Bartholomew Cunningham 3',
];

/** Captures the sheet that the button `name` opens. */
async function captureSheet(page: Page, name: string | RegExp, file: string) {
  await page.getByRole('button', {name, exact: true}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, file);
}

async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
}

async function captureTab(page: Page, name: string, file: string) {
  await openTab(page, name);
  await captureScreen(page, file);
}

test('score entry', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostFourBall(6);
  await openRoundAs(page, host, round);
  await captureScreen(page, 'round-scorecard');

  await scoreHole(page, {Maya: 3, Theo: 5, Jordan: 5, Sam: 6});
  await captureScreen(page, 'round-hole-result');

  await captureSheet(page, /^Maya, hole 2/, 'round-stepper');
  await getButton(page, 'Picked up').click();
  await captureScreen(page, 'round-correction');

  await scoreHole(page, {Maya: 3, Theo: 4, Jordan: 3});
  await getButton(page, 'Next hole').click();
  await page.context().setOffline(true);
  await scoreHole(page, {Maya: 4, Jordan: 'X'});
  await expect(page.getByText('Offline – syncing later').last()).toBeVisible();
  await captureScreen(page, 'round-offline-skipped');

  await captureSheet(page, 'Press', 'round-press-chooser');
  await closeSheet(page);
  await captureSheet(page, 'Round menu', 'round-menu');
  await captureSheet(page, 'Delete round', 'round-delete');
});

test('a round after 14 holes', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostFourBall(14);
  await host.openPress(round, {parentKey: 'back', startHole: 15});
  await openRoundAs(page, host, round);
  await captureScreen(page, 'round-back-nine');
  await captureTab(page, 'Presses', 'round-presses');
  await captureSheet(page, /^Press Total, Base/, 'round-press-confirm');
  await closeSheet(page);
  await captureTab(page, 'Match', 'round-match');
  await captureTab(page, 'Payout', 'round-payout');
  await captureSheet(page, 'Finish Round', 'round-unscored');
  await captureSheet(page, 'End early', 'round-end-early');
  await page.getByRole('radio', {name: /Pay as they stand/}).click();
  await getButton(page, 'End round and settle').click();
  await captureScreen(page, 'settlement-ended-early');
});

test('a new Singles round', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound();
  await openRoundAs(page, host, round);
  await captureScreen(page, 'round-singles-new');
  await captureTab(page, 'Presses', 'round-presses-new');
  await captureTab(page, 'Match', 'round-match-new');
  await host.deleteRound(round);
  await captureSheet(page, /Sharing paused/, 'round-paused');
});

test('the finish', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostFourBall(18);
  await openRoundAs(page, host, round);
  await captureScreen(page, 'round-complete');
  await getButton(page, 'Finish Round').click();
  await captureScreen(page, 'settlement');
  const download = page.waitForEvent('download');
  await getButton(page, 'Share result').click();
  await (
    await download
  ).saveAs(`screenshots/${test.info().project.name}/settlement-image.png`);
  await captureSheet(page, 'Reopen Hole', 'settlement-reopen');
  await closeSheet(page);
  await page.getByLabel(/^Total, Base bet/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settlement-bets');
  await getButton(page, 'Show the scorecard').click();
  await captureScreen(page, 'round-finished');
});

test('a finish on a card that changed', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound({holeWinners: 'H'.repeat(18)});
  await page.routeWebSocket(/socket/, socket => socket.close());
  await openRoundAs(page, host, round);
  await page.context().setOffline(true);
  await getButton(page, 'Finish Round').click();
  await captureScreen(page, 'settlement-all-square');

  await host.writeScores(round, buildScores(round.players[1]?.id ?? '', [3]));
  await page.context().setOffline(false);
  await expect(getButton(page, 'Back to the round')).toBeVisible();
  await captureScreen(page, 'settlement-conflict');
});

test('long names and the largest stake', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostFourBall(17, {
    names: LONG_NAMES,
    courseName: 'The Honourable Company of Edinburgh Golfers',
    stakeCents: 1_000_000,
    autoPressMode: 'degenerate',
  });
  await openRoundAs(page, host, round);
  await captureScreen(page, 'round-long-names');
  await captureTab(page, 'Payout', 'round-payout-long-names');
  await openTab(page, 'Scorecard');
  await scoreHole(page, Object.fromEntries(LONG_NAMES.map(name => [name, 5])));
  await getButton(page, 'Finish Round').first().click();
  await captureScreen(page, 'settlement-long-names');
});

test('the 605-bet tree', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound(LARGEST_TREE);
  await openRoundAs(page, host, round);
  await captureTab(page, 'Presses', 'round-presses-605');

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 9000);
  await captureScreen(page, 'round-presses-605-scrolled');
});

test('Viewer mode', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostFourBall(6);
  const viewer = await registerDevice();
  await viewer.joinRound(round, 'Priya');
  await openRoundAs(page, viewer, round);
  await captureScreen(page, 'viewer-scorecard');

  await host.updateRound(round, {stakeCents: 1000, pressTrigger: 1});
  await host.postMessage(round, 'New rules, same result');
  await expect(page.getByText('The host changed the match')).toBeVisible();
  await captureTab(page, 'Presses', 'viewer-notice');
  await getButton(page, 'Dismiss').click();

  await host.finishRound(round, 'pay');
  await openTab(page, 'Scorecard');
  await expect(getButton(page, 'See settlement')).toBeVisible();
  await captureScreen(page, 'viewer-finished');

  await host.deleteRound(round);
  await expect(page.getByText('Round not found')).toBeVisible();
  await captureScreen(page, 'viewer-deleted');
});
