import {delay} from 'utils/delay';

import type {CameraSession, CameraSettings, Recording} from '../camera';
import type {LiveSegment} from '.';

export const SEGMENT_DURATION_MS = 4000;
const RETRY_DELAY_MS = 500;

interface Options {
  camera: CameraSession;
  /** Read before each segment. */
  getSettings: () => CameraSettings;
  onSegment: (segment: LiveSegment) => void;
}

export interface SegmentRecorder {
  /** Ends the current segment early, so that new settings apply at once. */
  restartSegment(): void;
  /** Resolves after the last segment has been passed to `onSegment`. */
  stop(): Promise<void>;
}

/** Records segments back to back, and waits out interruptions and camera errors. */
export function startSegmentRecorder({
  camera,
  getSettings,
  onSegment,
}: Options): SegmentRecorder {
  let isStopped = false;
  let isInterrupted = false;
  let isRestartRequested = false;
  let recording: Recording | undefined;
  let nextSequence = 0;

  async function recordSegment() {
    isRestartRequested = false;
    const settings = getSettings();
    await camera.configure(settings);
    recording = await camera.startRecording(SEGMENT_DURATION_MS / 1000);
    if (isRestartRequested) {
      recording.stop();
    }
    const clip = await recording.finished;
    onSegment({
      sequence: nextSequence++,
      uri: clip.uri,
      startedAtMs: recording.startedAtMs,
      durationMs: clip.durationSeconds * 1000,
      resolution: settings.resolution,
    });
  }

  async function recordUntilStopped() {
    const unsubscribe = camera.onInterruption(value => {
      isInterrupted = value;
    });
    while (!isStopped) {
      // A camera that keeps failing delivers no video, which the broadcast's timeouts report.
      await (isInterrupted
        ? delay(RETRY_DELAY_MS)
        : recordSegment().catch(() => delay(RETRY_DELAY_MS)));
    }
    unsubscribe();
  }

  function restartSegment() {
    isRestartRequested = true;
    recording?.stop();
  }

  const finished = recordUntilStopped();
  return {
    restartSegment,
    stop() {
      isStopped = true;
      restartSegment();
      return finished;
    },
  };
}
