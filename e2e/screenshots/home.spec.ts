import {FOUR_BALL} from 'test/factories';

import {API_URL} from '../support/addresses';
import {hostRound, type HostedRoundOptions} from '../support/api';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  CAMERA_PERMISSIONS,
  setUpStreamingRound,
  startStream,
} from '../support/live';
import {openRoundAs} from '../support/openRoundAs';
import {getButton, getField} from '../support/setUpRound';

const LONG_NAMES = [
  'Maximiliana Featherstone',
  'Wolfeschlegelsteinhausen',
  'Bartholomew Montgomery J',
  'Christopher Worthington3',
];

const PAST_ROUNDS: HostedRoundOptions[] = [
  {courseName: 'Old Mill', holeWinners: 'H'.repeat(18)},
  {
    ...FOUR_BALL,
    courseName: 'The Honourable Company of Edinburgh Golfers',
    players: FOUR_BALL.players.map((player, index) => ({
      ...player,
      name: LONG_NAMES[index] ?? player.name,
    })),
    stakeCents: 1_000_000,
    autoPressMode: 'degenerate',
    holeWinners: 'A'.repeat(18),
  },
  {courseName: 'Harbor Links', holeWinners: 'BBHAHHHBHHAHBHHHBH'},
];

const ROUND_IN_PLAY: HostedRoundOptions = {
  ...FOUR_BALL,
  courseName: 'Cedar Ridge',
  stakeCents: 500,
  autoPressMode: 'standard',
  holeWinners: 'AAHBAABHAHBHAA',
};

test('Home without rounds', async ({openPhone}) => {
  const page = await openPhone();
  await expect(page.getByText('No rounds yet')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await page.evaluate('emitPushMessage()');
  await captureScreen(page, 'home-push-message');
});

test('Home with rounds', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound(ROUND_IN_PLAY);
  await openRoundAs(page, host, round);
  for (const options of PAST_ROUNDS) {
    const past = await hostRound(options);
    await past.host.finishRound(past.round);
    await host.joinRound(past.round, 'Alex', past.round.players.at(-1)?.id);
    await openRoundAs(page, host, past.round);
  }
  await getButton(page, 'Back').click();
  await captureScreen(page, 'home');

  const watched = await hostRound({...PAST_ROUNDS[1], holeWinners: 'BBB'});
  await openRoundAs(page, host, watched.round);
  await page.route(`${API_URL}/**`, route => route.abort());
  await getButton(page, 'Back').click();
  await expect(page.getByText('Offline – syncing later')).toBeVisible();
  await captureScreen(page, 'home-watching-offline');
});

test('Home with a round that is being streamed', async ({openPhone}) => {
  const host = await openPhone(CAMERA_PERMISSIONS);
  const code = await setUpStreamingRound(host);
  await getButton(host, 'Go Live').click();
  await startStream(host);
  const page = await openPhone();
  await page.goto(`/r/${code}`);
  await expect(page.getByRole('tab', {name: 'Scorecard'})).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('LIVE', {exact: true})).toBeVisible();
  await captureScreen(page, 'home-live');
});

test('Edit Round', async ({openPhone}) => {
  const page = await openPhone();
  const {host, round} = await hostRound(ROUND_IN_PLAY);
  await host.openPress(round, {parentKey: 'back', startHole: 15});
  await openRoundAs(page, host, round);
  await getButton(page, 'Round menu').click();
  await page.getByRole('button', {name: 'Edit round'}).click();
  await captureScreen(page, 'edit-round');

  await page.getByText('Starting hole').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-round-locked-start');

  await getField(page, 'Player 3 handicap').fill('14');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'edit-round-review');
});
