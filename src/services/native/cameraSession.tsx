import {AppState} from 'react-native';
import {
  CommonDynamicRanges,
  NativePreviewView,
  VisionCamera,
  type CameraVideoOutput,
  type Constraint,
} from 'react-native-vision-camera';

import {createEmitter} from 'utils/createEmitter';

import {
  areCameraSettingsEqual,
  CAMERA_BIT_RATES,
  CAMERA_FRAME_SIZES,
  type CameraSession,
  type CameraSettings,
  type Recording,
} from '../camera';
import {startNativeRecording} from './cameraRecording';

// Stabilisation delays the start of each recording, and HDR makes the server transcode.
const CONSTRAINTS: Constraint[] = [
  {videoStabilizationMode: 'off'},
  {videoDynamicRange: CommonDynamicRanges.ANY_SDR},
  {fps: 30},
];

// iOS otherwise mutes haptics while the microphone is open, and scores are entered on Go Live.
const SESSION_OPTIONS = {allowHapticsAndSystemSoundsPlayback: true};

export async function openNativeCameraSession(
  initialSettings: CameraSettings,
): Promise<CameraSession> {
  const session = await VisionCamera.createCameraSession(false);
  const previewOutput = VisionCamera.createPreviewOutput();

  async function connectVideoOutput(
    settings: CameraSettings,
  ): Promise<CameraVideoOutput> {
    const output = VisionCamera.createVideoOutput({
      targetResolution: CAMERA_FRAME_SIZES[settings.resolution],
      targetBitRate: CAMERA_BIT_RATES[settings.resolution],
      enableAudio: !settings.isMuted,
    });
    await session.configure(
      [
        {
          input: settings.facing,
          outputs: [
            {output: previewOutput, mirrorMode: 'auto'},
            {output, mirrorMode: 'off'},
          ],
          constraints: [{resolutionBias: output}, ...CONSTRAINTS],
        },
      ],
      SESSION_OPTIONS,
    );
    return output;
  }

  let currentSettings = initialSettings;
  let videoOutput = await connectVideoOutput(initialSettings);
  await session.start();

  // The interface is locked to portrait, so the sensor says which way up a recording is.
  const orientationManager = VisionCamera.createOrientationManager('device');
  let orientation = orientationManager.currentOrientation ?? 'up';
  orientationManager.startOrientationUpdates(newOrientation => {
    orientation = newOrientation;
  });

  let recording: Recording | undefined;
  const interruptions = createEmitter<boolean>();
  const interruptionSources = new Set<'camera' | 'background'>();

  function setInterruption(source: 'camera' | 'background', isActive: boolean) {
    const wasInterrupted = interruptionSources.size > 0;
    if (isActive) {
      interruptionSources.add(source);
      recording?.stop();
    } else {
      interruptionSources.delete(source);
    }
    const isInterrupted = interruptionSources.size > 0;
    if (isInterrupted !== wasInterrupted) {
      interruptions.emit(isInterrupted);
    }
  }

  const subscriptions = [
    session.addOnInterruptionStartedListener(() =>
      setInterruption('camera', true),
    ),
    session.addOnInterruptionEndedListener(() =>
      setInterruption('camera', false),
    ),
    AppState.addEventListener('change', state =>
      setInterruption('background', state === 'background'),
    ),
  ];

  return {
    Preview: ({style}) => (
      <NativePreviewView
        style={style}
        resizeMode="cover"
        previewOutput={previewOutput}
      />
    ),

    async configure(settings) {
      if (!areCameraSettingsEqual(settings, currentSettings)) {
        videoOutput = await connectVideoOutput(settings);
        currentSettings = settings;
      }
    },

    async startRecording(maxDurationSeconds) {
      videoOutput.outputOrientation = orientation;
      recording = await startNativeRecording(videoOutput, maxDurationSeconds);
      return recording;
    },

    onInterruption: interruptions.subscribe,

    async close() {
      recording?.stop();
      subscriptions.forEach(subscription => subscription.remove());
      orientationManager.stopOrientationUpdates();
      await session.stop();
      await session.configure([]);
    },
  };
}
