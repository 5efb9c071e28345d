import {moveFile} from '@dr.pogodin/react-native-fs';
import {getFrameAt, trim} from 'react-native-video-trim';

import {nativeTrimmerService} from './trimmer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  moveFile: jest.fn(),
}));
jest.mock('react-native-video-trim', () => ({
  trim: jest.fn(async () => ({outputPath: '/data/trimmed.mp4'})),
  getFrameAt: jest.fn(),
}));

it('trims to the frame, with the range in milliseconds', async () => {
  await nativeTrimmerService.trimVideo('file:///clip.mov', {
    startSeconds: 1.25,
    endSeconds: 9,
  });

  expect(trim).toHaveBeenCalledWith('file:///clip.mov', {
    startTime: 1250,
    endTime: 9000,
    enablePreciseTrimming: true,
  });
});

it.each([
  ['Android', '/data/frame.jpg'],
  ['iOS', 'file:///data/frame.jpg'],
])(
  'moves the output that %s reports into the cache',
  async (_platform, outputPath) => {
    jest.mocked(getFrameAt).mockResolvedValue({outputPath});

    const uri = await nativeTrimmerService.extractFrame(
      'file:///clip.mov',
      1,
      160,
    );

    expect(moveFile).toHaveBeenLastCalledWith(
      '/data/frame.jpg',
      uri.replace('file://', ''),
    );
  },
);

it('gives each frame its own URI when the library reuses a name', async () => {
  jest.mocked(getFrameAt).mockResolvedValue({outputPath: '/data/frame.jpg'});

  const firstUri = await nativeTrimmerService.extractFrame(
    'file:///clip.mov',
    1,
    160,
  );
  const secondUri = await nativeTrimmerService.extractFrame(
    'file:///clip.mov',
    2,
    160,
  );

  expect(firstUri).not.toBe(secondUri);
});
