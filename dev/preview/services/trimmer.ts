import type {TrimmerService} from 'services/trimmer';

import {recordMediaStream} from './recordMediaStream';

type CapturableVideo = HTMLVideoElement & {captureStream(): MediaStream};

function waitForEvent(
  video: HTMLVideoElement,
  eventName: string,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, {once: true});
    video.addEventListener(
      'error',
      () => reject(new Error(video.error?.message)),
      {once: true},
    );
  });
}

async function loadVideoAt(
  uri: string,
  timeSeconds: number,
): Promise<CapturableVideo> {
  const video = document.createElement('video') as CapturableVideo;
  video.muted = true;
  video.src = uri;
  await waitForEvent(video, 'loadeddata');
  video.currentTime = timeSeconds;
  await waitForEvent(video, 'seeked');
  return video;
}

export const previewTrimmerService: TrimmerService = {
  /** Plays the range and records it again, so it takes as long as the range lasts. */
  async trimVideo(videoUri, {startSeconds, endSeconds}) {
    const video = await loadVideoAt(videoUri, startSeconds);
    await video.play();
    const recording = await recordMediaStream(
      video.captureStream(),
      endSeconds - startSeconds,
    );
    const {uri} = await recording.finished;
    video.pause();
    return uri;
  },

  async extractFrame(videoUri, timeSeconds, maxWidth) {
    const video = await loadVideoAt(videoUri, timeSeconds);
    const scale = Math.min(1, maxWidth / video.videoWidth);
    const canvas = new OffscreenCanvas(
      video.videoWidth * scale,
      video.videoHeight * scale,
    );
    canvas
      .getContext('2d')
      ?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(
      await canvas.convertToBlob({type: 'image/jpeg'}),
    );
  },
};
