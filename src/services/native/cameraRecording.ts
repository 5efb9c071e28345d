import {isValidFile} from 'react-native-video-trim';
import type {CameraVideoOutput} from 'react-native-vision-camera';

import type {RecordedClip, Recording} from '../camera';
import {toFileUri} from './fileUri';

/** iOS reports an error when a call interrupts a recording, although it completes the file. */
async function recoverClip(uri: string, error: Error): Promise<RecordedClip> {
  const {isValid, duration: durationMs} = await isValidFile(uri);
  if (!isValid) {
    throw error;
  }
  return {uri, durationSeconds: durationMs / 1000};
}

export async function startNativeRecording(
  videoOutput: CameraVideoOutput,
  maxDurationSeconds: number,
): Promise<Recording> {
  const recorder = await videoOutput.createRecorder({
    maxDuration: maxDurationSeconds,
  });
  const uri = toFileUri(recorder.filePath);

  let resolveEnded: (error?: Error) => void;
  const ended = new Promise<Error | undefined>(resolve => {
    resolveEnded = resolve;
  });
  await recorder.startRecording(
    () => resolveEnded(),
    error => resolveEnded(error),
  );
  const startedAtMs = Date.now();

  let isActive = true;
  const finished = ended.then(error => {
    isActive = false;
    if (error) {
      return recoverClip(uri, error);
    }
    const elapsedSeconds = (Date.now() - startedAtMs) / 1000;
    return {uri, durationSeconds: Math.min(elapsedSeconds, maxDurationSeconds)};
  });

  return {
    startedAtMs,
    finished,
    stop() {
      // On iOS all recorders share the output, so a late stop would end the next recording.
      if (isActive) {
        isActive = false;
        // Rejects only if the recording ended first, which `finished` reports.
        recorder.stopRecording().catch(() => {});
      }
    },
  };
}
