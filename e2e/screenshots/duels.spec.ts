import type {Page} from '@playwright/test';

import {COURSES} from 'test/nassau';

import {captureScreen} from '../support/captureScreen';
import {type Group, hostGroup, linkGroups, openDuelAs} from '../support/duels';
import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/setUpRound';

const CARDS_A = [
  [4, 3, 4, 5, 5, 5, 4, 3, 5, 5, 3, 5, 3, 4, 5, 4, 4, 4],
  [5, 4, 5, 5, 7, 6, 5, 4, 5, 6, 4, 5, 4, 5, 6, 5, 4, 5],
  [5, 3, 4, 4, 6, 7, 5, 3, 4, 7, 3, 4, 4, 5, 5, 5, 5, 5],
  [6, 5, 5, 6, 7, 8, 6, 4, 6, 7, 5, 6, 4, 6, 7, 6, 5, 6],
];
const CARDS_B = [
  [5, 4, 6, 4, 6, 5, 5, 3, 5, 6, 3, 5, 4, 5, 5, 4, 5, 5],
  [6, 4, 5, 6, 6, 7, 4, 5, 5, 6, 4, 6, 3, 5, 7, 6, 5, 5],
  [6, 5, 6, 5, 7, 7, 6, 4, 6, 7, 5, 5, 5, 6, 6, 5, 6, 6],
  [7, 5, 6, 6, 8, 8, 7, 5, 5, 8, 5, 7, 5, 6, 8, 7, 6, 7],
];
const LONG_NAMES = [
  'Christopher Featherstone',
  'Wolfeschlegelsteinhausen',
  'Maximiliana Montgomery-W',
  'Bartholomew Cunningham 3',
];
const OTHER_LONG_NAMES = [
  'Alexandria Worthington-M',
  'Konstantinos Papadopoulo',
  'Wilhelmina Vanderbilt Jr',
  'Massimiliano Castelluzzo',
];
const ROUND = {
  courseName: 'Mid Pines',
  holes: COURSES[1]?.holes,
  stakeCents: 500,
};
const FOUR_BALL = {...ROUND, allowancePct: 90};

const hostGroupA = () =>
  hostGroup(['Maya', 'Theo', 'Jordan', 'Sam'], {
    ...FOUR_BALL,
    handicaps: [4, 12, 8, 17],
  });
const hostGroupB = () =>
  hostGroup(['Priya', 'Lee', 'Ana', 'Raj'], {
    ...FOUR_BALL,
    handicaps: [6.2, 11, 15.5, 21],
  });

function playHoles(group: Group, cards: number[][], holeCount: number) {
  return group.writeCards(...cards.map(card => card.slice(0, holeCount)));
}

async function captureText(page: Page, text: string | RegExp, name: string) {
  const element = page.getByText(text).filter({visible: true}).first();
  await expect(element).toBeVisible();
  await element.evaluate(node => node.scrollIntoView({block: 'nearest'}));
  await captureScreen(page, name);
}

/** Scrolls `text` to the top of its list. */
async function captureSection(page: Page, text: string, name: string) {
  await page.getByText(text).evaluate(node => node.scrollIntoView());
  await captureScreen(page, name);
}

async function openDuelList(page: Page) {
  await page.goto('/');
  await getButton(page, 'Duels').click();
}

test('a phone with no round', async ({openPhone}) => {
  const duel = await (
    await hostGroupA()
  ).createDuel({autoPressMode: 'standard'});
  const page = await openPhone();
  await openDuelList(page);
  await captureText(page, 'Take on another group', 'duels-empty');

  await getButton(page, 'Create Duel').click();
  await captureText(page, 'Start a round first', 'duel-create-no-round');
  await getButton(page, 'Back').click();

  await getButton(page, 'Join Duel').click();
  await getField(page, 'Duel code').fill('ZZZZZZ');
  await getButton(page, 'Find Duel').click();
  await captureText(page, 'Duel not found', 'duel-join-not-found');

  await getField(page, 'Duel code').fill(duel.code);
  await getButton(page, 'Find Duel').click();
  await captureText(page, 'You’re challenged', 'duel-join-no-round');
});

test('the creator opens its own link', async ({openPhone}) => {
  const group = await hostGroupA();
  const duel = await group.createDuel();
  const page = await openPhone();
  await openDuelAs(page, group);
  await page.goto(`/d/${duel.code}`);
  await captureText(page, 'Your group’s challenge', 'duel-join-own');
});

test('creating', async ({openPhone}) => {
  const page = await openPhone();
  await openDuelAs(page, await hostGroupA());
  await captureText(page, 'Take on another group', 'duel-tab-empty');

  await getButton(page, 'Create Duel').click();
  await captureText(page, 'Your round', 'duel-create');
  await page.getByRole('radio', {name: 'Degenerate'}).click();
  await captureText(page, 'Auto-press the total', 'duel-create-end');

  await getButton(page, 'Create Duel').click();
  await captureText(page, 'Waiting for the other group', 'duel-tab-open');
  await captureText(page, 'Cancel Duel', 'duel-tab-open-end');
  await getButton(page, 'Cancel Duel').click();
  await captureText(page, 'Cancel this duel?', 'duel-cancel');

  await openDuelList(page);
  await captureText(page, 'Waiting', 'duels-open');
});

test('creating as a pair, offline', async ({openPhone}) => {
  const page = await openPhone();
  await openDuelAs(page, await hostGroup(['Maya', 'Theo'], ROUND));
  await getButton(page, 'Create Duel').click();

  await page.context().setOffline(true);

  await captureText(page, 'Duels need a connection', 'duel-create-offline');
});

test('joining', async ({openPhone}) => {
  const groupA = await hostGroupA();
  const playerIds = groupA.playerIds.slice(0, 2);
  const duel = await groupA.createDuel({format: 'bestBall2', playerIds});
  const page = await openPhone();
  await openDuelAs(
    page,
    await hostGroup(['Priya', 'Lee', 'Ana', 'Raj'], {
      handicaps: [6.2, 11, 15.5, 21],
    }),
  );

  await getButton(page, 'Join Duel').click();
  await captureText(page, 'See the terms first', 'duel-join-code');
  await getField(page, 'Duel code').fill(duel.code);
  await getButton(page, 'Find Duel').click();
  await captureText(page, 'You’re challenged', 'duel-join');
  await captureSection(page, 'Strokes on the first tee', 'duel-join-end');

  await (await hostGroup(['Kim', 'Ola'])).joinDuel(duel);
  await getButton(page, 'Join Duel').click();
  await captureText(page, 'Two groups have already joined', 'duel-full');
});

test('from the first holes to the settlement', async ({openPhone}) => {
  const [groupA, groupB] = [await hostGroupA(), await hostGroupB()];
  const duel = await linkGroups(groupA, groupB, {autoPressMode: 'standard'});
  await playHoles(groupA, CARDS_A, 8);
  await playHoles(groupB, CARDS_B, 5);
  const page = await openPhone();
  await openDuelAs(page, groupA);
  await captureText(page, 'Thru 8', 'duel-tab-live');
  await getButton(page, 'Show every player').click();
  await captureText(page, 'Show team nets', 'duel-tab-players');
  await captureSection(page, 'Running net', 'duel-tab-presses');

  await openDuelList(page);
  await captureText(page, 'In play', 'duels-live');
  await page.getByRole('button', {name: /Best Ball of Four/}).click();
  await page.context().setOffline(true);
  await captureText(page, 'as you last saw them', 'duel-tab-offline');
  await page.context().setOffline(false);

  await playHoles(groupA, CARDS_A, 18);
  await groupA.host.finishRound(groupA.round);
  await captureText(page, 'The duel settles when', 'duel-tab-waiting');

  await playHoles(groupB, CARDS_B, 18);
  await groupB.host.finishRound(groupB.round);
  await captureText(page, 'Share duel result', 'duel-tab-settled');
  await page.getByRole('tab', {name: 'Scorecard'}).click();
  await getButton(page, 'See settlement').click();
  await page.getByRole('radio', {name: /^Duel/}).click();
  await captureText(page, 'Share duel result', 'duel-settlement');

  await expect
    .poll(() => groupB.getDuel(duel))
    .toMatchObject({status: 'finished'});
  await groupB.host.reopenRound(groupB.round);
  await captureText(page, 'Under review until', 'duel-under-review');
  await groupB.host.deleteRound(groupB.round);
  await captureText(page, 'This result stands', 'duel-result-stands');
  await openDuelList(page);
  await captureText(page, 'Settled', 'duels-settled');
});

test('long names at the highest stake, then a void duel', async ({
  openPhone,
}) => {
  const courseName = 'The Royal and Ancient Golf Club of St Andrews';
  const groupA = await hostGroup(LONG_NAMES, {courseName});
  const groupB = await hostGroup(OTHER_LONG_NAMES, {courseName});
  await linkGroups(groupA, groupB, {
    format: 'aggregate2',
    stakeCents: 1_000_000,
    autoPressMode: 'degenerate',
    pressTrigger: 1,
  });
  await playHoles(groupA, CARDS_A, 14);
  await playHoles(groupB, CARDS_B, 12);
  const page = await openPhone();
  await openDuelAs(page, groupB);
  await captureText(page, 'Thru 14', 'duel-tab-long-names');

  await groupA.host.deleteRound(groupA.round);
  await captureText(page, 'before the duel was settled', 'duel-tab-void');
});
