import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {showToast} from 'components/Toast';
import {useCameraSession} from 'features/camera';
import {MAX_CLIP_SECONDS, MIN_CLIP_SECONDS} from 'features/moments';
import {translate} from 'i18n';
import {useServices} from 'services';
import {
  INITIAL_CAMERA_SETTINGS,
  type CameraSession,
  type CameraSettings,
  type RecordedClip,
  type Recording,
} from 'services/camera';
import {useCurrentTime} from 'utils/useCurrentTime';

const COUNTDOWN_INTERVAL_MS = 50;

function useRemainingSeconds(recording: Recording | null): number {
  const nowMs = useCurrentTime(recording ? COUNTDOWN_INTERVAL_MS : null);
  const elapsedMs = recording ? Math.max(0, nowMs - recording.startedAtMs) : 0;
  return Math.max(0, MAX_CLIP_SECONDS - elapsedMs / 1000);
}

export function useRecorderViewModel(onRecorded: (clip: RecordedClip) => void) {
  const {camera: cameraService, files} = useServices();
  const camera = useCameraSession(INITIAL_CAMERA_SETTINGS);
  const [settings, setSettings] = useState(INITIAL_CAMERA_SETTINGS);
  const [recording, setRecording] = useState<Recording | null>(null);
  const [isBusy, setBusy] = useState(false);
  const remainingSeconds = useRemainingSeconds(recording);

  // Android's back button ends the recording, so that the clip reaches the review step.
  usePreventRemove(recording !== null, () => recording?.stop());

  async function recordClip(session: CameraSession) {
    setBusy(true);
    try {
      const started = await session.startRecording(MAX_CLIP_SECONDS);
      setRecording(started);
      const clip = await started.finished;
      if (clip.durationSeconds >= MIN_CLIP_SECONDS) {
        onRecorded(clip);
      } else {
        showToast(translate('moments.recorder.tooShort'), 'info');
        await files.deleteTemporaryFile(clip.uri);
      }
    } catch {
      showToast(translate('moments.recorder.failed'), 'error');
    } finally {
      setRecording(null);
      setBusy(false);
    }
  }

  async function changeSettings(
    session: CameraSession,
    changes: Partial<CameraSettings>,
  ) {
    const newSettings = {...settings, ...changes};
    setBusy(true);
    try {
      await session.configure(newSettings);
      setSettings(newSettings);
    } catch {
      showToast(translate('moments.recorder.switchFailed'), 'error');
    } finally {
      setBusy(false);
    }
  }

  return {
    camera,
    recording,
    remainingSeconds,
    isBusy,
    isMuted: settings.isMuted,
    openSettings: cameraService.openSettings,
    recordClip,
    flipCamera: (session: CameraSession) =>
      changeSettings(session, {
        facing: settings.facing === 'back' ? 'front' : 'back',
      }),
    toggleMute: (session: CameraSession) =>
      changeSettings(session, {isMuted: !settings.isMuted}),
  };
}
