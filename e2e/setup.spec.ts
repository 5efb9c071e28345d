import {FOUR_BALL} from 'test/factories';
import {COURSES} from 'test/nassau';

import {hostRound, registerDevice} from './support/api';
import {expect, test} from './support/fixtures';
import {openRoundAs} from './support/openRoundAs';
import {
  fillNewRound,
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from './support/setUpRound';

const HOLES = COURSES[0]?.holes ?? [];

async function fetchRound(code: string) {
  const stranger = await registerDevice();
  return stranger.getRound({id: '', code});
}

test('a 4-Ball reaches the server as it was typed', async ({openPhone}) => {
  const page = await openPhone({locale: 'en-GB'});

  await setUpRound(page, {
    courseName: '  Cedar <b>Ridge</b> ',
    holes: HOLES,
    stake: '£1,000',
    autoPress: 'Degenerate',
    players: [
      {name: 'Maya', handicap: '12,4'},
      {name: 'José', handicap: '0'},
      {name: 'Jordan', handicap: ' 54 '},
      {name: "O'Neil", handicap: '.5'},
    ],
  });

  expect(await fetchRound(await getRoundCode(page))).toMatchObject({
    courseName: 'Cedar <b>Ridge</b>',
    holes: HOLES,
    stakeCents: 100_000,
    currency: 'GBP',
    autoPressMode: 'degenerate',
    allowancePct: 90,
    players: [
      {name: 'Maya', handicapIndex: 12.4, team: 'A'},
      {name: 'José', handicapIndex: 0, team: 'A'},
      {name: 'Jordan', handicapIndex: 54, team: 'B'},
      {name: "O'Neil", handicapIndex: 0.5, team: 'B'},
    ],
  });
});

test('a whole card is typed in one pass', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'New Round').click();
  await fillNewRound(page);
  await getButton(page, 'Edit card').click();

  await getField(page, 'Hole 1 par').click();
  await page.keyboard.type(HOLES.map(hole => hole.par).join(''));
  // Only a stroke index of 1 needs the Next key.
  await page.keyboard.type(
    HOLES.map(({strokeIndex}) =>
      strokeIndex === 1 ? '1\n' : strokeIndex,
    ).join(''),
  );
  await getButton(page, 'Next: Match Rules').click();
  await getButton(page, 'Start').click();

  expect((await fetchRound(await getRoundCode(page))).holes).toEqual(HOLES);
});

test('Backspace returns to the previous hole', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'New Round').click();
  await getButton(page, 'Edit card').click();
  await getField(page, 'Hole 1 par').press('5');

  await page.keyboard.press('Backspace');

  await expect(getField(page, 'Hole 1 par')).toBeFocused();
});

test('the first invalid field takes the focus', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'New Round').click();
  await fillNewRound(page);
  await getButton(page, 'Edit card').click();
  await getField(page, 'Hole 12 par').fill('9');
  await getButton(page, 'Done').click();

  await getButton(page, 'Next: Match Rules').click();

  await expect(getField(page, 'Hole 12 par')).toBeFocused();
});

test('a second round takes no typing after a restart', async ({openPhone}) => {
  const page = await openPhone();
  const players = [
    {name: 'Maya', handicap: '4'},
    {name: 'Sam', handicap: '10'},
  ];
  await setUpRound(page, {holes: HOLES, players});
  await getRoundCode(page);
  await page.goto('/');

  await getButton(page, 'New Round').click();
  for (const name of ['Cedar Ridge', 'Maya', 'Sam']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await getButton(page, 'Next: Match Rules').click();

  await expect(page.getByText('Gets 6')).toBeVisible();
});

test('a rematch starts with swapped partners', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound({
    ...FOUR_BALL,
    holeWinners: 'A'.repeat(18),
  });
  await host.finishRound(round);
  await openRoundAs(page, host, round);
  await page.getByRole('button', {name: /settlement/i}).click();

  await getButton(page, 'Rematch').click();
  await getButton(page, 'Swap partners').click();
  await getButton(page, 'Next: Match Rules').click();
  await getButton(page, 'Start').click();

  expect((await fetchRound(await getRoundCode(page))).players).toMatchObject([
    {name: 'Alex', team: 'A'},
    {name: 'Sam', team: 'A'},
    {name: 'Casey', team: 'B'},
    {name: 'Jordan', team: 'B'},
  ]);
});

test('a mid-round handicap change is reviewed, then shared', async ({
  openPhone,
}) => {
  const page = await openPhone();
  const {host, round} = await hostRound({holeWinners: 'HHHHHHHHH'});
  await openRoundAs(page, host, round);
  await getButton(page, 'Round menu').click();
  await page.getByRole('button', {name: 'Edit round'}).click();

  await getField(page, 'Player 2 handicap').fill('18');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Sam +$10', {exact: true})).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await host.getRound(round)).termChanges)
    .toMatchObject([{field: 'handicapIndex', previousValue: 0, value: 18}]);
});
