import {
  getLabel,
  getVisibleText,
  linkPairs,
  openDuelAs,
  repeatGross,
} from './support/duels';
import {expect, test} from './support/fixtures';
import {openRoundAs} from './support/openRoundAs';
import {openTab} from './support/scoreHole';
import {getButton} from './support/setUpRound';

/** Side A wins all three bets by a stroke on holes 1 and 10, and finishes. */
async function playUntilGroupAFinishes() {
  const {groupA, groupB, duel} = await linkPairs();
  const nine = [3, ...repeatGross(4, 8)];
  await groupA.writeCards([...nine, ...nine]);
  await groupB.writeCards(repeatGross(4, 18));
  await groupA.finishRound();
  return {groupA, groupB, duel};
}

test('an edit after the other group has finished changes the settlement', async ({
  openPhone,
}) => {
  const {groupB, duel} = await playUntilGroupAFinishes();
  const page = await openPhone();
  await openDuelAs(page, groupB);
  await expect(
    getVisibleText(page, 'The other group has finished'),
  ).toBeVisible();

  await groupB.writeCards([2], [4]);
  await openTab(page, 'Payout');
  await getButton(page, 'Finish Round').click();
  await page.getByRole('radio', {name: 'Duel · Even'}).click();

  await expect(page.getByRole('heading', {name: 'All square'})).toBeVisible();
  await expect
    .poll(() => groupB.getDuel(duel))
    .toMatchObject({status: 'finished', settlement: {lines: []}});
});

test("a captain's phone stores the settlement, which can be shared as an image", async ({
  openPhone,
}) => {
  const {groupA, groupB, duel} = await playUntilGroupAFinishes();
  const page = await openPhone();
  await openDuelAs(page, groupA);

  await groupB.finishRound();

  await expect(getLabel(page, 'Priya pays Maya $30')).toBeVisible();
  await expect
    .poll(async () => (await groupB.getDuel(duel)).settlement?.lines)
    .toMatchObject([{amountCents: 3000}, {amountCents: 3000}]);
  const download = page.waitForEvent('download');
  await getButton(page, 'Share duel result').click();
  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test('a reopened duel is under review, and its result stands if that round is deleted', async ({
  openPhone,
}) => {
  const {groupA, groupB, duel} = await playUntilGroupAFinishes();
  await groupB.finishRound();
  await groupB.settleDuel(duel);
  const page = await openPhone();
  await openDuelAs(page, groupA);

  await groupB.host.reopenRound(groupB.round);
  await groupB.writeCards(repeatGross(2, 18));
  await expect(getVisibleText(page, /Under review.*\+\$30/)).toBeVisible();
  await groupB.host.deleteRound(groupB.round);

  await expect(getVisibleText(page, 'This result stands')).toBeVisible();
  await expect(getLabel(page, 'Priya pays Maya $30')).toBeVisible();
});

test('a group is told on its scorecard when the other deletes its round', async ({
  openPhone,
}) => {
  const {groupA, groupB} = await linkPairs();
  const page = await openPhone();
  await openRoundAs(page, groupA.host, groupA.round);

  await groupB.host.deleteRound(groupB.round);

  await expect(
    page.getByRole('alert').filter({hasText: 'Duel void'}),
  ).toBeVisible();
});
