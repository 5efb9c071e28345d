import {recordError} from '@react-native-firebase/crashlytics';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {AppRegistry, Platform} from 'react-native';

import {createFakeApi} from './fakeApi';

// Only native modules are mocked. The services, the store and the scenes are the release's own.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'unique-id',
}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({password: 'device-token'}),
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video-trim', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({CommonDynamicRanges: {}}));
jest.mock('services/native/specs/NativeStoreBilling', () => ({
  getCurrentProof: async () => 'store-proof',
  onPurchasesChanged: () => ({remove: jest.fn()}),
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [appName, getRootComponent] = registerComponent.mock.calls[0] ?? [];

it('registers the component that the native projects start', () => {
  expect(appName).toBe('TwoDown');
});

describe.each([
  ['ios', 'apple'],
  ['android', 'google'],
] as const)('on %s', (platform, store) => {
  let fakeApi = createFakeApi();

  function renderRelease() {
    const Root = getRootComponent?.() as ComponentType<{serverHost: string}>;
    render(<Root serverHost="golf.twodown.test" />);
  }

  beforeEach(() => {
    fakeApi = createFakeApi();
    jest.replaceProperty(Platform, 'OS', platform);
    jest
      .spyOn(global, 'fetch')
      .mockImplementation(request => fakeApi.fetch(request as Request));
  });

  afterEach(() => {
    screen.unmount();
    fakeApi.failUnansweredRequests();
  });

  it('opens on Home with no sample data and no error', async () => {
    renderRelease();

    expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
    expect(recordError).not.toHaveBeenCalled();
  });

  it('navigates from Home to Settings', async () => {
    renderRelease();

    fireEvent.press(await screen.findByRole('button', {name: 'Settings'}));

    expect(await screen.findByText('Delete my data')).toBeOnTheScreen();
  });

  it('sends the store’s proof to the build’s server with the keychain’s token', async () => {
    renderRelease();

    await waitFor(() => expect(fakeApi.requests).toHaveLength(1));

    const request = jest.mocked(fetch).mock.lastCall?.[0] as Request;
    expect(request.url).toBe('https://golf.twodown.test/billing/purchases');
    expect(request.headers.get('Authorization')).toBe('Bearer device-token');
    expect(fakeApi.requests[0]?.body).toEqual({store, proof: 'store-proof'});
  });
});
