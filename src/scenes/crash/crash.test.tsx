import {render, screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';

import {Scenes} from 'scenes';
import {ServicesProvider} from 'services';
import {createTestServices} from 'test/createTestServices';

const mockScreens = jest.fn();
jest.mock('scenes/screens', () => ({Screens: () => mockScreens()}));

const RENDER_ERROR = new Error('render failed');

async function renderFailingScenes() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockScreens.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const services = createTestServices();
  render(
    <ServicesProvider services={services}>
      <Scenes />
    </ServicesProvider>,
  );
  const homeButton = await screen.findByRole('button', {name: 'Back to Home'});
  return {services, homeButton};
}

it('reports a render error', async () => {
  const {services} = await renderFailingScenes();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('restarts the navigator from Back to Home', async () => {
  const {homeButton} = await renderFailingScenes();
  mockScreens.mockReturnValue(<Text>Navigator</Text>);

  await userEvent.press(homeButton);

  expect(await screen.findByText('Navigator')).toBeOnTheScreen();
});
