import {getFrameAt, trim} from 'react-native-video-trim';

import type {TrimmerService} from '../trimmer';
import {toFileUri} from './fileUri';

function toMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000);
}

export const nativeTrimmerService: TrimmerService = {
  async trimVideo(videoUri, {startSeconds, endSeconds}) {
    const {outputPath} = await trim(videoUri, {
      startTime: toMilliseconds(startSeconds),
      endTime: toMilliseconds(endSeconds),
      // A stream copy cuts only at keyframes, so it would keep footage that the user removed.
      enablePreciseTrimming: true,
    });
    return toFileUri(outputPath);
  },

  async extractFrame(videoUri, timeSeconds, maxWidth) {
    const {outputPath} = await getFrameAt(videoUri, {
      time: toMilliseconds(timeSeconds),
      maxWidth,
    });
    return toFileUri(outputPath);
  },
};
