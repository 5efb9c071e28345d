import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';

import {nativeFileService} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

it('moves a temporary file into the documents directory by path', async () => {
  await nativeFileService.saveDurableFile(
    'file:///tmp/my%20clip.mov',
    'clip.mp4',
  );

  expect(moveFile).toHaveBeenCalledWith(
    '/tmp/my clip.mov',
    '/App Data/uploads/clip.mp4',
  );
});

it('returns a durable file as an encoded URI', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  expect(await nativeFileService.getDurableFileUri('clip.mp4')).toBe(
    'file:///App%20Data/uploads/clip.mp4',
  );
});

it('returns null for a durable file that does not exist', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  expect(await nativeFileService.getDurableFileUri('clip.mp4')).toBeNull();
});

it('ignores the deletion of a file that does not exist', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await nativeFileService.deleteTemporaryFile('file:///tmp/clip.mov');

  expect(unlink).not.toHaveBeenCalled();
});
