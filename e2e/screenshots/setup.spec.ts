import type {Locator} from '@playwright/test';

import {COURSES} from 'test/nassau';

import {hostRound} from '../support/api';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {openRoundAs} from '../support/openRoundAs';
import {
  fillNewRound,
  getButton,
  getField,
  setUpRound,
} from '../support/setUpRound';

const FOURSOME = {
  courseName: 'Cedar Ridge',
  holes: COURSES[0]?.holes,
  players: [
    {name: 'Maya', handicap: '4'},
    {name: 'Theo', handicap: '12'},
    {name: 'Jordan', handicap: '8'},
    {name: 'Sam', handicap: '17'},
  ],
};

const LONG_NAMES = {
  courseName: 'The Honourable Company of Edinburgh Golfers, Muirfield',
  stake: '10,000',
  players: [
    {name: 'Maximiliana Featherstone', handicap: '0'},
    {name: 'Wolfeschlegelsteinhausen', handicap: '54'},
    {name: 'Bartholomew Montgomery J', handicap: '28,4'},
    {name: 'Christopher Worthington3', handicap: '17.9'},
  ],
};

function scrollToTopOf(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

test('New Round', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'New Round').click();
  await captureScreen(page, 'new-round-empty');

  await fillNewRound(page, FOURSOME);
  await scrollToTopOf(page.getByRole('heading', {name: 'Players'}));
  await captureScreen(page, 'new-round-players');

  await getField(page, 'Player 1 handicap').fill('+2');
  await getField(page, 'Player 3 name').fill('');
  await getField(page, 'Stake for each bet').fill('2.50');
  await getButton(page, 'Next: Match Rules').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen(page, 'new-round-errors');

  await getButton(page, 'Edit card').click();
  await getField(page, 'Hole 2 stroke index').fill('9');
  await scrollToTopOf(getButton(page, 'Done'));
  await captureScreen(page, 'new-round-card-duplicate');

  await page.getByRole('button', {name: 'Starting hole'}).click();
  await captureScreen(page, 'new-round-starting-hole');
  await getButton(page, 'Close').click();

  await page.getByRole('button', {name: 'Currency'}).click();
  await captureScreen(page, 'new-round-currency');
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await captureScreen(page, 'new-round-discard');
});

test('Match Rules', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'New Round').click();
  await fillNewRound(page, FOURSOME);
  await getButton(page, 'Next: Match Rules').click();
  await captureScreen(page, 'match-rules');

  await getButton(page, 'Back').click();
  await fillNewRound(page, LONG_NAMES);
  await getButton(page, 'Next: Match Rules').click();
  await page.getByRole('radio', {name: 'Degenerate'}).click();
  await getButton(page, 'Decrease Press trigger').click();
  await captureScreen(page, 'match-rules-degenerate');

  await scrollToTopOf(getButton(page, 'How a Nassau works'));
  await captureScreen(page, 'match-rules-long-names');
});

test('saved courses and players', async ({openPhone}) => {
  const page = await openPhone();
  for (const options of [LONG_NAMES, FOURSOME]) {
    await setUpRound(page, options);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'New Round').click();
  await page.getByRole('checkbox', {name: 'Maya'}).click();
  await page.getByRole('checkbox', {name: 'Cedar Ridge'}).click();
  await captureScreen(page, 'new-round-saved');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Saved players'}).click();
  await captureScreen(page, 'settings-saved-players');
});

test('Edit Round after the finish', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound();
  await openRoundAs(page, host, round);
  await getButton(page, 'Round menu').click();
  await page.getByRole('button', {name: 'Edit round'}).click();
  await host.finishRound(round, 'void');
  await expect(page.getByText('This round can’t be edited')).toBeVisible();
  await captureScreen(page, 'edit-round-unavailable');
});

test('Settings', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');

  await page.getByRole('button', {name: 'Blocked people'}).click();
  await captureScreen(page, 'settings-nobody-blocked');
  await getButton(page, 'Close').click();

  await page.getByRole('button', {name: 'Delete my data'}).click();
  await captureScreen(page, 'settings-delete-data');
});

test('How a Nassau works', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'How a Nassau works').click();
  await captureScreen(page, 'how-it-works');

  await scrollToTopOf(page.getByRole('heading', {name: 'Read the board'}));
  await captureScreen(page, 'how-it-works-presses');

  await scrollToTopOf(page.getByRole('heading', {name: 'Settle on 18'}));
  await captureScreen(page, 'how-it-works-settlement');
});
