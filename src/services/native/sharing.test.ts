import {Platform, type View} from 'react-native';
import Share from 'react-native-share';

import {nativeSharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'data:image/png;base64,AAAA',
}));

const VIEW = {} as View;
const IMAGE = {title: 'Maya wins $10', fileName: 'result'};

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'result.png'],
  ['android', 'result'],
] as const)('names the image on %s %s', async (platform, filename) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeSharing.shareImage(VIEW, IMAGE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({filename, url: 'data:image/png;base64,AAAA'}),
  );
});

it('does not treat a dismissed share sheet as a failure', async () => {
  await nativeSharing.shareLink({
    title: '',
    message: '',
    url: 'https://a.test',
  });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({failOnCancel: false}),
  );
});
