import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('Home without rounds', async ({openPhone}) => {
  const page = await openPhone();
  await expect(page.getByText('No rounds yet')).toBeVisible();
  await captureScreen(page, 'home-empty');
});
