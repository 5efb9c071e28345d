import {NavigationIndependentTree} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {renderElement} from 'test/renderScene';

import {Scenes} from '.';

function launchWithUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  return renderElement(
    <NavigationIndependentTree>
      <Scenes />
    </NavigationIndependentTree>,
  );
}

it.each([
  ['twodown://r/K7M2QX', 'Opening the round'],
  ['https://twodown.test/r/K7M2QX?utm_source=sms', 'Opening the round'],
  ['https://twodown.test/d/K7M2QX', 'Join Duel'],
  ['https://twodown.test/terms', 'No rounds yet'],
])('launches from %s on the screen with %j', async (url, expectedText) => {
  await launchWithUrl(url);

  expect(await screen.findByText(expectedText)).toBeVisible();
});
