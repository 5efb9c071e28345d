import {captureScreen} from '../support/captureScreen';
import {joinAsGuest, sendMessage} from '../support/chat';
import {expect, test} from '../support/fixtures';
import {openTab} from '../support/scoreHole';
import {
  getButton,
  getField,
  getRoundCode,
  setUpRound,
} from '../support/setUpRound';

test('chat', async ({openPhone}) => {
  const page = await openPhone();
  await setUpRound(page);
  const code = await getRoundCode(page);
  await openTab(page, 'Chat');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  const priya = await joinAsGuest(code, 'Priya');
  await priya.postMessage('What a putt!');
  await priya.postMessage('This for the back nine');
  await (
    await joinAsGuest(code, 'Bartholomew Featherstone')
  ).postMessage(
    'Sam is already asking for a press, and we are on the second tee',
  );
  await sendMessage(page, 'He can ask all he likes');
  await expect(page.getByText('Sending')).toBeHidden();
  await captureScreen(page, 'chat');

  await page.getByRole('button', {name: 'What a putt!'}).click();
  await captureScreen(page, 'chat-actions');
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await sendMessage(page, 'No signal down by the creek');
  await getField(page, 'Message').fill('Fore! '.repeat(90));
  await captureScreen(page, 'chat-offline');
});
