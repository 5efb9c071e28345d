import {ALEX, SAM} from 'test/factories';
import storedValues from 'test/fixtures/phoneStorage.v1.json';

import {hostRound, registerDevice} from '../support/api';
import {captureScreen} from '../support/captureScreen';
import {fillStorage} from '../support/fillStorage';
import {expect, test} from '../support/fixtures';
import {openRoundAs} from '../support/openRoundAs';
import {scoreHole} from '../support/scoreHole';
import {getButton} from '../support/setUpRound';
import {writeStorage} from '../support/writeStorage';

test('a round with full storage and no signal', async ({openPhone}) => {
  const {host, round} = await hostRound({holeWinners: 'AB'});
  const page = await openPhone();
  await openRoundAs(page, host, round);
  await page.context().setOffline(true);
  await fillStorage(page);

  await scoreHole(page, {[ALEX.name]: 4});

  await expect(page.getByText(/Couldn’t save/).last()).toBeVisible();
  await captureScreen(page, 'sync-storage-full');
});

test('Home after a score is refused', async ({openPhone}) => {
  const {host, round} = await hostRound({
    holeWinners: 'AB',
    playersMayScore: true,
  });
  const player = await registerDevice();
  await player.joinRound(round, SAM.name, SAM.id);
  const page = await openPhone();
  await openRoundAs(page, player, round);
  await page.route('**/scores', route => route.abort());
  await scoreHole(page, {[SAM.name]: 4});
  await getButton(page, 'Back').click();

  await host.updateRound(round, {playersMayScore: false});
  await page.unroute('**/scores');

  await expect(page.getByText(/needs a look/)).toBeVisible();
  await captureScreen(page, 'sync-needs-attention');
});

test('a past round whose read fails', async ({openPhone}) => {
  const page = await openPhone();
  await writeStorage(page, [
    ['persist:archive', storedValues['persist:archive']],
  ]);
  await page.goto('/');
  const pastRound = page.getByRole('button', {name: /Mid Pines/});
  await pastRound.waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('I/O error', 'UnknownError');
    };
  });

  await pastRound.click();

  await expect(page.getByText('Couldn’t open this round')).toBeVisible();
  await captureScreen(page, 'sync-load-failed');
});

test('Home with unreadable storage', async ({openPhone}) => {
  const page = await openPhone();
  await writeStorage(page, [['persist:savedSetup', 'not JSON']]);

  await page.goto('/');

  await expect(page.getByText(/couldn’t be opened/)).toBeVisible();
  await captureScreen(page, 'sync-unreadable');
});
