import {hostRound} from './support/api';
import {joinAsGuest, sendMessage} from './support/chat';
import {expect, test as base} from './support/fixtures';
import {joinRound} from './support/joinRound';
import {openTab} from './support/scoreHole';
import {
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from './support/setUpRound';

const test = base.extend({
  /** A host on the Chat tab, and Priya watching on hers. */
  chat: async ({openPhone}, provide) => {
    const [host, viewer] = await Promise.all([openPhone(), openPhone()]);
    await setUpRound(host);
    const code = await getRoundCode(host);
    await joinRound(viewer, code, {displayName: 'Priya'});
    await openTab(host, 'Chat');
    await openTab(viewer, 'Chat');
    await provide({host, viewer, code});
  },
});

function getMessage(page, text) {
  return page.getByRole('button', {name: text});
}

async function confirmAction(page, text, action) {
  await getMessage(page, text).click();
  await page.getByRole('dialog').getByRole('button', {name: action}).click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await getButton(page, action).click();
}

test('a message reaches the other phone with its markup as text', async ({
  chat: {host, viewer},
}) => {
  await sendMessage(viewer, '<b>Nice</b> putt');

  await expect(getMessage(host, 'Priya: <b>Nice</b> putt')).toBeVisible();
});

test('the Chat tab counts unread messages', async ({chat: {host, viewer}}) => {
  await openTab(host, 'Scorecard');

  await sendMessage(viewer, 'One');
  await sendMessage(viewer, 'Two');

  await expect(host.getByRole('tab', {name: 'Chat'})).toContainText('2');
});

test('a message written offline is sent on reconnection', async ({
  chat: {host, viewer},
}) => {
  await viewer.context().setOffline(true);
  await sendMessage(viewer, 'From the woods');
  await expect(viewer.getByText('Waiting for signal')).toBeVisible();

  await viewer.context().setOffline(false);

  await expect(getMessage(host, 'From the woods')).toBeVisible();
});

test('a message over 500 characters stays in the field with its error', async ({
  chat: {viewer},
}) => {
  await getField(viewer, 'Message').fill('a'.repeat(501));

  await expect(
    viewer.getByText('1 over the 500-character limit.'),
  ).toBeVisible();
  await expect(getButton(viewer, 'Send')).toBeDisabled();
});

test('the host removes a message for everyone', async ({
  chat: {host, viewer},
}) => {
  await sendMessage(viewer, 'Rude remark');

  await confirmAction(host, 'Rude remark', 'Remove message');

  await expect(viewer.getByText('No messages yet')).toBeVisible();
});

test('a muted viewer is told and has no composer', async ({
  chat: {host, viewer},
}) => {
  await sendMessage(viewer, 'Rude remark');

  await confirmAction(host, 'Rude remark', 'Mute Priya');

  await expect(
    viewer.getByText('The host has muted you in this round.'),
  ).toBeVisible();
  await expect(getField(viewer, 'Message')).toBeHidden();
});

test('blocking an author hides their messages on that phone only', async ({
  chat: {host, viewer, code},
}) => {
  await (await joinAsGuest(code, 'Lee')).postMessage('Spam');

  await getMessage(viewer, 'Spam').click();
  await viewer.getByRole('button', {name: 'Block Lee'}).click();

  await expect(viewer.getByText('No messages yet')).toBeVisible();
  await expect(getMessage(host, 'Spam')).toBeVisible();
});

test('a viewer reports a message', async ({chat: {viewer, code}}) => {
  await (await joinAsGuest(code, 'Lee')).postMessage('Spam');

  await confirmAction(viewer, 'Spam', 'Report message');

  await expect(
    viewer.getByText('Reported. Thanks for telling us.'),
  ).toBeVisible();
});

test('earlier messages load a page at a time', async ({openPhone}) => {
  const {host, round} = await hostRound();
  for (let number = 1; number <= 52; number++) {
    await host.postMessage(round, `Message ${number}!`);
  }
  const viewer = await openPhone();
  await joinRound(viewer, round.code, {displayName: 'Priya'});
  await openTab(viewer, 'Chat');

  await getMessage(viewer, 'Message 3!').scrollIntoViewIfNeeded();
  await getButton(viewer, 'Earlier messages').click();

  await expect(getMessage(viewer, 'Message 1!')).toBeAttached();
});
