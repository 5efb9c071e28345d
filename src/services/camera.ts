import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** Camera and microphone together: `granted` means that both are. */
export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export type CameraResolution = '360p' | '480p' | '720p';

/** Target frame sizes in portrait. A device records the nearest size that it supports. */
export const CAMERA_FRAME_SIZES = {
  '360p': {width: 360, height: 640},
  '480p': {width: 480, height: 854},
  '720p': {width: 720, height: 1280},
} as const satisfies Record<CameraResolution, {width: number; height: number}>;

/** Bits per second. A phone's default for 720p is several times what a course's uplink carries. */
export const CAMERA_BIT_RATES: Record<CameraResolution, number> = {
  '360p': 600_000,
  '480p': 1_200_000,
  '720p': 2_500_000,
};

export interface CameraSettings {
  facing: 'back' | 'front';
  /** A muted recording has no audio track. */
  isMuted: boolean;
  resolution: CameraResolution;
}

export const INITIAL_CAMERA_SETTINGS: CameraSettings = {
  facing: 'back',
  isMuted: false,
  resolution: '720p',
};

export interface RecordedClip {
  /** A temporary file that the caller owns. See `FileService`. */
  uri: string;
  durationSeconds: number;
}

export interface Recording {
  /** Epoch time, on the device's clock, at which capture began. */
  startedAtMs: number;
  /** Resolves once the file is complete: after `stop`, the maximum duration or an interruption. */
  finished: Promise<RecordedClip>;
  /** Has no effect on a recording that has ended. */
  stop(): void;
}

export interface CameraSession {
  /** Shows the camera's picture, cropped to fill `style`. */
  Preview: ComponentType<{style?: StyleProp<ViewStyle>}>;
  /** Call between recordings. Settings equal to the current ones cost nothing. */
  configure(settings: CameraSettings): Promise<void>;
  /** Resolves when capture has begun. One recording runs at a time. */
  startRecording(maxDurationSeconds: number): Promise<Recording>;
  /**
   * Reports `true` when a call, another app or leaving this app takes the camera, which ends the
   * current recording, and `false` when it is back. Returns the unsubscribe function.
   */
  onInterruption(listener: (isInterrupted: boolean) => void): () => void;
  /** Ends the current recording and releases the camera. */
  close(): Promise<void>;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompts for whatever is still undetermined. */
  requestPermission(): Promise<CameraPermission>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Requires the `granted` permission. Rejects if the device has no usable camera. */
  openSession(settings: CameraSettings): Promise<CameraSession>;
}

export function areCameraSettingsEqual(
  first: CameraSettings,
  second: CameraSettings,
): boolean {
  return (
    first.facing === second.facing &&
    first.isMuted === second.isMuted &&
    first.resolution === second.resolution
  );
}
