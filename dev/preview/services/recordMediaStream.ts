import type {RecordedClip, Recording} from 'services/camera';

/** Records `stream` as H.264 in MP4, the container that a phone produces and the server accepts. */
export async function recordMediaStream(
  stream: MediaStream,
  maxDurationSeconds: number,
  videoBitsPerSecond?: number,
): Promise<Recording> {
  const codecs =
    stream.getAudioTracks().length > 0 ? 'avc1.42E01E,opus' : 'avc1.42E01E';
  const recorder = new MediaRecorder(stream, {
    mimeType: `video/mp4;codecs=${codecs}`,
    videoBitsPerSecond,
  });
  const chunks: Blob[] = [];
  recorder.ondataavailable = event => chunks.push(event.data);
  recorder.start();
  const startedAtMs = Date.now();

  const stop = () => recorder.stop();
  const stopTimer = setTimeout(stop, maxDurationSeconds * 1000);
  const finished = new Promise<RecordedClip>((resolve, reject) => {
    recorder.onerror = event => reject(event.error);
    recorder.onstop = () => {
      clearTimeout(stopTimer);
      resolve({
        uri: URL.createObjectURL(new Blob(chunks, {type: 'video/mp4'})),
        durationSeconds: Math.min(
          (Date.now() - startedAtMs) / 1000,
          maxDurationSeconds,
        ),
      });
    };
  });

  return {startedAtMs, finished, stop};
}
