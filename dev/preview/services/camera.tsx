import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import {
  areCameraSettingsEqual,
  CAMERA_BIT_RATES,
  CAMERA_FRAME_SIZES,
  type CameraPermission,
  type CameraService,
  type CameraSession,
  type CameraSettings,
  type Recording,
} from 'services/camera';
import {createEmitter} from 'utils/createEmitter';

import {recordMediaStream} from './recordMediaStream';

const VIDEO_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** A browser keeps its camera in the background, so only `emit` interrupts it. */
export const cameraInterruptions = createEmitter<boolean>();

function openMediaStream({
  facing,
  isMuted,
  resolution,
}: CameraSettings): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {
      ...CAMERA_FRAME_SIZES[resolution],
      facingMode: facing === 'front' ? 'user' : 'environment',
    },
    audio: !isMuted,
  });
}

function stopMediaStream(stream: MediaStream) {
  stream.getTracks().forEach(track => track.stop());
}

async function getPermission(): Promise<CameraPermission> {
  const statuses = await Promise.all([
    navigator.permissions.query({name: 'camera'}),
    navigator.permissions.query({name: 'microphone'}),
  ]);
  if (statuses.every(({state}) => state === 'granted')) {
    return 'granted';
  }
  return statuses.some(({state}) => state === 'denied')
    ? 'denied'
    : 'undetermined';
}

async function requestPermission(): Promise<CameraPermission> {
  try {
    stopMediaStream(
      await navigator.mediaDevices.getUserMedia({video: true, audio: true}),
    );
  } catch (error) {
    // Any other error, such as a missing camera, is reported when a session opens.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return 'denied';
    }
  }
  return 'granted';
}

async function openSession(
  initialSettings: CameraSettings,
): Promise<CameraSession> {
  let currentSettings = initialSettings;
  let stream = await openMediaStream(initialSettings);
  let recording: Recording | undefined;
  const videoElements = new Set<HTMLVideoElement>();

  const Preview: CameraSession['Preview'] = ({style}) => {
    const videoRef = useRef<HTMLVideoElement>(null);
    useEffect(() => {
      const video = videoRef.current;
      if (!video) {
        return;
      }
      video.srcObject = stream;
      videoElements.add(video);
      return () => {
        videoElements.delete(video);
      };
    }, []);
    return (
      <View style={style}>
        <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline />
      </View>
    );
  };

  return {
    Preview,

    async configure(settings) {
      if (areCameraSettingsEqual(settings, currentSettings)) {
        return;
      }
      stopMediaStream(stream);
      stream = await openMediaStream(settings);
      currentSettings = settings;
      videoElements.forEach(video => {
        video.srcObject = stream;
      });
    },

    async startRecording(maxDurationSeconds) {
      recording = await recordMediaStream(
        stream,
        maxDurationSeconds,
        CAMERA_BIT_RATES[currentSettings.resolution],
      );
      return recording;
    },

    onInterruption: cameraInterruptions.subscribe,

    async close() {
      recording?.stop();
      stopMediaStream(stream);
    },
  };
}

export const previewCameraService: CameraService = {
  getPermission,
  requestPermission,
  openSession,

  // A page cannot open the browser's site settings, but a reload picks up a change made there.
  openSettings: async () => window.location.reload(),
};
