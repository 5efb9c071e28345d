import {CachesDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import {getFrameAt, trim} from 'react-native-video-trim';
import {v4 as createUuid} from 'uuid';

import type {TrimmerService} from '../trimmer';
import {toFilePath, toFileUri} from './fileUri';

function toMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000);
}

/** The library names an output by the current second, so the next one would overwrite it. */
async function moveToCache(
  outputPathOrUri: string,
  extension: string,
): Promise<string> {
  const cachePath = `${CachesDirectoryPath}/${createUuid()}.${extension}`;
  await moveFile(toFilePath(toFileUri(outputPathOrUri)), cachePath);
  return toFileUri(cachePath);
}

export const nativeTrimmerService: TrimmerService = {
  async trimVideo(videoUri, {startSeconds, endSeconds}) {
    const {outputPath} = await trim(videoUri, {
      startTime: toMilliseconds(startSeconds),
      endTime: toMilliseconds(endSeconds),
      // A stream copy cuts only at keyframes, so it would keep footage that the user removed.
      enablePreciseTrimming: true,
    });
    return moveToCache(outputPath, 'mp4');
  },

  async extractFrame(videoUri, timeSeconds, maxWidth) {
    const {outputPath} = await getFrameAt(videoUri, {
      time: toMilliseconds(timeSeconds),
      maxWidth,
    });
    return moveToCache(outputPath, 'jpg');
  },
};
