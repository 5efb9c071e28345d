import {getFrameAt, trim} from 'react-native-video-trim';

import {nativeTrimmerService} from './trimmer';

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
  'returns a file URI for the output that %s reports',
  async (_platform, outputPath) => {
    jest.mocked(getFrameAt).mockResolvedValue({outputPath});

    expect(
      await nativeTrimmerService.extractFrame('file:///clip.mov', 1, 160),
    ).toBe('file:///data/frame.jpg');
  },
);
