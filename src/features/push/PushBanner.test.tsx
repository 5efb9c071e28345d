import {act, screen} from '@testing-library/react-native';

import {createFakePush} from 'dev/fakePush';
import {pressButton} from 'test/pressButton';
import {renderElement} from 'test/renderScene';

import {PushBanner} from './PushBanner';

const MESSAGE = {title: 'Cedar Ridge', body: 'A press is on.'};

async function renderBanner() {
  const push = createFakePush();
  await renderElement(<PushBanner />, {services: {push}});
  return push;
}

afterEach(() => jest.useRealTimers());

it('shows a push message', async () => {
  const push = await renderBanner();

  act(() => push.emit(MESSAGE));

  expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
});

it('hides the message when it is closed', async () => {
  const push = await renderBanner();
  act(() => push.emit(MESSAGE));

  await pressButton('Close');

  expect(screen.queryByText(MESSAGE.body)).toBeNull();
});

it('hides the message after six seconds', async () => {
  const push = await renderBanner();
  jest.useFakeTimers();
  act(() => push.emit(MESSAGE));

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText(MESSAGE.body)).toBeNull();
});

it('reports a failed registration', async () => {
  const error = new Error('registration failed');
  const push = {...createFakePush(), register: () => Promise.reject(error)};

  const {services} = await renderElement(<PushBanner />, {services: {push}});

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
});
