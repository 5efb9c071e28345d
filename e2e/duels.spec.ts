import type {Page} from '@playwright/test';

import {API_URL} from './support/addresses';
import {
  getLabel,
  hostGroup,
  linkGroups,
  linkPairs,
  PAIR_A,
  PAIR_B,
  openDuelAs,
  repeatGross,
} from './support/duels';
import {expect, test} from './support/fixtures';
import {openTab, scoreHole} from './support/scoreHole';
import {
  fillNewRound,
  getButton,
  getField,
  setUpRound,
} from './support/setUpRound';

const FOUR_A = [...PAIR_A, 'Jordan', 'Sam'];
const FOUR_B = [...PAIR_B, 'Ana', 'Raj'];

function toScratchPlayers(names: string[]) {
  return names.map(name => ({name, handicap: '0'}));
}

async function findDuel(page: Page, code: string) {
  await getButton(page, 'Join Duel').click();
  await getField(page, 'Duel code').fill(code);
  await getButton(page, 'Find Duel').click();
}

test('acceptance check 10: hole 1 shows a dash until both groups have scored it', async ({
  openPhone,
}) => {
  const first = await openPhone();
  await setUpRound(first, {players: toScratchPlayers(PAIR_A)});
  await openTab(first, 'Duel');
  await getButton(first, 'Create Duel').click();
  await expect(
    first.getByRole('radio', {name: 'Two-man Best Ball'}),
  ).toBeChecked();
  await getButton(first, 'Create Duel').click();
  const codeTiles = first.getByRole('img', {name: /code.*( [A-Z2-9]){6}$/i});
  const code = (await codeTiles.innerText()).replace(/\s/g, '');

  const second = await openPhone();
  await setUpRound(second, {players: toScratchPlayers(PAIR_B)});
  await openTab(second, 'Duel');
  await findDuel(second, code.toLowerCase());
  await expect(second.getByText('You’re challenged')).toBeVisible();
  await getButton(second, 'Join Duel').click();
  await expect(getLabel(second, 'Them, hole 1, not played')).toHaveText('–');

  await openTab(first, 'Scorecard');
  await scoreHole(first, {Maya: 4, Theo: 5});
  await openTab(first, 'Duel');
  await expect(getLabel(second, 'Them, hole 1, net 4')).toBeVisible();
  for (const phone of [first, second]) {
    await expect(getLabel(phone, 'Hole 1: waiting for both groups')).toHaveText(
      '–',
    );
  }

  await openTab(second, 'Scorecard');
  await scoreHole(second, {Priya: 3, Lee: 6});
  await openTab(second, 'Duel');
  await expect(
    getLabel(first, 'Them, hole 1, net 3, won the hole'),
  ).toBeVisible();
  await expect(getLabel(first, 'After hole 1: Side B 1 up')).toHaveText('B1');
  await expect(getLabel(second, 'After hole 1: Side B 1 up')).toHaveText('B1');
});

test('acceptance check 11: a third round is told "Duel full"', async ({
  openPhone,
}) => {
  const {duel} = await linkPairs();
  const page = await openPhone();
  await openDuelAs(page, await hostGroup(['Ana', 'Raj']));

  await findDuel(page, duel.code);

  await expect(page.getByRole('heading', {name: 'Duel full'})).toBeVisible();
});

test('of two groups that tap Join at the same instant, exactly one gets in', async ({
  openPhone,
}) => {
  const duel = await (await hostGroup(PAIR_A)).createDuel();
  const pages = [await openPhone(), await openPhone()];
  for (const page of pages) {
    await openDuelAs(page, await hostGroup(PAIR_B));
    await findDuel(page, duel.code);
    await expect(page.getByText('You’re challenged')).toBeVisible();
  }

  await Promise.all(pages.map(page => getButton(page, 'Join Duel').click()));

  const outcomes = pages.map(page =>
    page
      .getByRole('heading', {name: 'Duel full'})
      .or(getLabel(page, 'Them, hole 1, not played'))
      .innerText(),
  );
  expect((await Promise.all(outcomes)).sort()).toEqual(['Duel full', '–']);
});

test('a duel code typed into Join Round leads to a new round on its course', async ({
  openPhone,
}) => {
  const groupA = await hostGroup(PAIR_A, {courseName: 'Guyan'});
  const duel = await groupA.createDuel();
  const page = await openPhone();

  await getButton(page, 'Join Round').click();
  await page.getByRole('textbox', {name: /code/i}).fill(duel.code);
  await page.getByRole('textbox', {name: /name/i}).fill('Priya');
  await page.getByRole('textbox', {name: /name/i}).press('Enter');
  await getButton(page, 'Start a Round There').click();
  await expect(getField(page, 'Course name')).toHaveValue('Guyan');
  await fillNewRound(page, {
    courseName: 'Guyan',
    players: toScratchPlayers(PAIR_B),
  });
  await getButton(page, 'Next: Match Rules').click();
  await getButton(page, 'Start').click();
  await getButton(page, 'Join Duel').click();

  await expect(getLabel(page, 'Them, hole 1, not played')).toBeVisible();
  expect((await groupA.getDuel(duel)).status).toBe('linked');
});

test('a cancelled duel frees the round for another', async ({openPhone}) => {
  const group = await hostGroup(PAIR_A);
  await group.createDuel();
  const page = await openPhone();
  await openDuelAs(page, group);

  await getButton(page, 'Cancel Duel').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(getButton(page, 'Create Duel')).toBeVisible();
});

for (const {format, playerCount, expectedLabel} of [
  {format: 'bestBall2', playerCount: 2, expectedLabel: 'Us, hole 1, net 5'},
  {
    format: 'bestBall4',
    playerCount: 4,
    expectedLabel: 'Us, hole 1, net 3, won the hole',
  },
  {format: 'aggregate2', playerCount: 4, expectedLabel: 'Us, hole 1, net 8'},
] as const) {
  test(`${format} scores a hole by its own rule`, async ({openPhone}) => {
    const groupA = await hostGroup(FOUR_A);
    const groupB = await hostGroup(FOUR_B);
    const duel = await groupA.createDuel({
      format,
      playerIds: groupA.playerIds.slice(0, playerCount),
    });
    await groupB.joinDuel(duel, {
      playerIds: groupB.playerIds.slice(0, playerCount),
    });
    await groupA.writeCards([5], [6], [3], [7]);
    await groupB.writeCards([4]);
    const page = await openPhone();

    await openDuelAs(page, groupA);

    await expect(getLabel(page, expectedLabel)).toBeVisible();
  });
}

test('strokes come off the lowest player across both groups', async ({
  openPhone,
}) => {
  const groupA = await hostGroup(PAIR_A, {handicaps: [20, 20]});
  const groupB = await hostGroup(PAIR_B, {handicaps: [2, 2]});
  await linkGroups(groupA, groupB);
  await groupA.writeCards([5]);
  const page = await openPhone();

  await openDuelAs(page, groupA);

  await expect(getLabel(page, 'Us, hole 1, net 4')).toBeVisible();
});

test('a group five holes behind is compared on the holes both have played', async ({
  openPhone,
}) => {
  const {groupA, groupB} = await linkPairs();
  await groupA.writeCards(repeatGross(4, 7));
  await groupB.writeCards(repeatGross(5, 2));
  const page = await openPhone();

  await openDuelAs(page, groupB);

  await expect(getLabel(page, /Side A 2 up, Thru 2/)).toBeVisible();
  await expect(getLabel(page, 'Them, hole 7, net 4')).toBeVisible();
  await expect(getLabel(page, 'Us, hole 3, not played')).toHaveText('–');
});

test('nine holes scored offline reach the other group on reconnection', async ({
  openPhone,
}) => {
  const {groupA, groupB} = await linkPairs();
  await groupA.writeCards(repeatGross(5, 9));
  const [first, second] = [await openPhone(), await openPhone()];
  await openDuelAs(first, groupA);
  await openDuelAs(second, groupB);
  await expect(getLabel(second, 'Them, hole 9, net 5')).toBeVisible();

  await second.context().setOffline(true);
  await openTab(second, 'Scorecard');
  for (let hole = 1; hole <= 9; hole++) {
    await expect(
      second.getByRole('heading', {name: `Hole ${hole}`}),
    ).toBeVisible();
    await scoreHole(second, {Priya: 4, Lee: 4});
  }
  await openTab(second, 'Duel');
  await expect(getLabel(second, /Side B 9 up, Thru 9/)).toBeVisible();
  await expect(getLabel(first, 'Them, hole 9, not played')).toBeVisible();
  await second.context().setOffline(false);

  await expect(getLabel(first, /Side B 9 up, Thru 9/)).toBeVisible();
});

test('the last known state shows after a relaunch with no server', async ({
  openPhone,
}) => {
  const {groupA, groupB} = await linkPairs();
  const page = await openPhone();
  await openDuelAs(page, groupA);
  await groupB.writeCards([3]);
  await expect(getLabel(page, 'Them, hole 1, net 3')).toBeVisible();

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.goto('/');
  await getButton(page, 'Duels').click();
  await page.getByRole('button', {name: /Two-man Best Ball/}).click();

  await expect(getLabel(page, 'Them, hole 1, net 3')).toBeVisible();
});
