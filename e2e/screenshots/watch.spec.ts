import {FOUR_BALL} from 'test/factories';
import {LARGEST_TREE} from 'test/largestTree';
import {COURSES} from 'test/nassau';

import {API_URL} from '../support/addresses';
import {hostRound} from '../support/api';
import {captureWatchPage} from '../support/captureScreen';
import {getWatchUrl, joinAsGuest, sendMessage} from '../support/chat';
import {expect, test as base} from '../support/fixtures';
import {openTab} from '../support/scoreHole';
import {getButton, getField} from '../support/setUpRound';

const HANDICAP_INDEXES = [4, 12, 8, 17];

const ROUND = {
  ...FOUR_BALL,
  autoPressMode: 'standard',
  courseName: COURSES[1].name,
  holes: COURSES[1].holes,
  players: FOUR_BALL.players.map((player, index) => ({
    ...player,
    handicapIndex: HANDICAP_INDEXES[index],
  })),
};

const test = base.extend({
  page: ({watchPage}, provide) => provide(watchPage),
});

test('watch page of a round in play', async ({page}) => {
  const {host, round} = await hostRound({
    ...ROUND,
    holeWinners: 'AAHBAAHBAHBAAH',
  });
  await page.goto(getWatchUrl(round));
  await captureWatchPage(page, 'scorecard');

  await openTab(page, 'Presses');
  await captureWatchPage(page, 'presses');

  await openTab(page, 'Chat');
  await captureWatchPage(page, 'chat-empty');

  await (
    await joinAsGuest(round.code, 'Lee')
  ).postMessage('Sam is already asking for a press');
  await host.postMessage(round, 'He can ask all he likes');
  await getField(page, 'Your name').fill('Priya');
  await sendMessage(page, 'This for the back nine');
  await expect(page.getByText('Sending')).toBeHidden();
  await page.context().setOffline(true);
  await sendMessage(page, 'Did it drop?');
  await captureWatchPage(page, 'chat-reconnecting');

  await getButton(page, 'Options for Lee’s message').click();
  await captureWatchPage(page, 'chat-actions');
});

test('watch page of a finished round with long names and a large stake', async ({
  page,
}) => {
  const {host, round} = await hostRound({
    ...ROUND,
    stakeCents: 1_000_000,
    autoPressMode: 'degenerate',
    players: ROUND.players.map(player => ({
      ...player,
      name: `${player.name} Featherstonehaugh`.slice(0, 24),
    })),
    holeWinners: 'AAAAAABBAAHAAAABAA',
  });
  await host.finishRound(round);
  await page.goto(getWatchUrl(round));
  await captureWatchPage(page, 'finished');

  await openTab(page, 'Presses');
  await captureWatchPage(page, 'finished-presses');
});

test('watch page of the 605-bet tree', async ({page}) => {
  const {round} = await hostRound(LARGEST_TREE);
  await page.goto(getWatchUrl(round));
  await openTab(page, 'Presses');
  await getButton(page, 'Show all 42 bets').focus();
  await captureWatchPage(page, 'presses-605');
});

test('pages without a round', async ({page}) => {
  await captureWatchPage(page, 'home');

  await page.goto(getWatchUrl({code: 'ZZZZZZ'}));
  await captureWatchPage(page, 'not-found');

  await page.goto(`${API_URL}/d/K7PX4M`);
  await captureWatchPage(page, 'duel-invitation');
});
