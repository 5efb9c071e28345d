import type {CameraResolution} from '../camera';

const STEP_DOWN = {'720p': '480p', '480p': '360p', '360p': '360p'} as const;
const STEP_UP = {'360p': '480p', '480p': '720p', '720p': '720p'} as const;

// Each step doubles the bit rate, so a fast upload would still not be slow one step up.
const SLOW_UPLOAD_RATIO = 0.8;
const FAST_UPLOAD_RATIO = 0.35;
const FAST_UPLOADS_TO_STEP_UP = 3;

export interface Adaptation {
  resolution: CameraResolution;
  fastUploadCount: number;
}

export interface UploadSample {
  resolution: CameraResolution;
  /** Upload time divided by the segment's duration. Infinity for a failed upload. */
  uploadRatio: number;
}

export const INITIAL_ADAPTATION: Adaptation = {
  resolution: '720p',
  fastUploadCount: 0,
};

/** Steps down after one slow upload, and up after several fast ones in a row. */
export function adaptResolution(
  current: Adaptation,
  sample: UploadSample,
): Adaptation {
  const {resolution} = current;
  // A segment recorded before the last step says nothing about the current resolution.
  if (sample.resolution !== resolution) {
    return current;
  }
  if (sample.uploadRatio > SLOW_UPLOAD_RATIO) {
    return {resolution: STEP_DOWN[resolution], fastUploadCount: 0};
  }
  const fastUploadCount =
    sample.uploadRatio < FAST_UPLOAD_RATIO ? current.fastUploadCount + 1 : 0;
  return fastUploadCount < FAST_UPLOADS_TO_STEP_UP
    ? {resolution, fastUploadCount}
    : {resolution: STEP_UP[resolution], fastUploadCount: 0};
}
