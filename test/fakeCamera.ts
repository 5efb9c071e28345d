import {View} from 'react-native';

import type {
  CameraPermission,
  CameraService,
  CameraSession,
  CameraSettings,
  RecordedClip,
  Recording,
} from 'services/camera';
import {createEmitter} from 'utils/createEmitter';

interface FakeCamera extends CameraService {
  permission: CameraPermission;
  /** What the user answers when prompted. */
  promptAnswer: 'granted' | 'denied';
  /** When set, opening a session and starting a recording reject with it. */
  error: Error | null;
  /** The open session's settings, or null when the camera is released. */
  settings: CameraSettings | null;
  openSettingsCount: number;
  setInterrupted(isInterrupted: boolean): void;
}

/** A camera whose recordings run on timers, so that a fake clock drives them. */
export function createFakeCamera(
  overrides: Partial<
    Pick<FakeCamera, 'permission' | 'promptAnswer' | 'error'>
  > = {},
): FakeCamera {
  const interruptions = createEmitter<boolean>();
  let recording: Recording | undefined;
  let recordingCount = 0;

  function createRecording(maxDurationSeconds: number): Recording {
    const startedAtMs = Date.now();
    const uri = `file:///tmp/recording-${++recordingCount}.mp4`;
    let resolveFinished: (clip: RecordedClip) => void;
    const finished = new Promise<RecordedClip>(resolve => {
      resolveFinished = resolve;
    });
    const stop = () => {
      clearTimeout(stopTimer);
      resolveFinished({
        uri,
        durationSeconds: (Date.now() - startedAtMs) / 1000,
      });
    };
    const stopTimer = setTimeout(stop, maxDurationSeconds * 1000);
    return {startedAtMs, finished, stop};
  }

  const session: CameraSession = {
    Preview: View,
    async configure(settings) {
      camera.settings = settings;
    },
    async startRecording(maxDurationSeconds) {
      if (camera.error) {
        throw camera.error;
      }
      recording = createRecording(maxDurationSeconds);
      return recording;
    },
    onInterruption: interruptions.subscribe,
    async close() {
      recording?.stop();
      camera.settings = null;
    },
  };

  const camera: FakeCamera = {
    permission: 'granted',
    promptAnswer: 'granted',
    error: null,
    settings: null,
    openSettingsCount: 0,
    ...overrides,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = camera.promptAnswer;
      return camera.permission;
    },
    async openSettings() {
      camera.openSettingsCount += 1;
    },
    async openSession(settings) {
      if (camera.error) {
        throw camera.error;
      }
      camera.settings = settings;
      return session;
    },
    setInterrupted(isInterrupted) {
      if (isInterrupted) {
        recording?.stop();
      }
      interruptions.emit(isInterrupted);
    },
  };
  return camera;
}
