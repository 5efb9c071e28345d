import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import {StatusBar, StyleSheet, View} from 'react-native';

import {CameraNotice} from 'components/CameraNotice';
import {OverlayButton} from 'components/OverlayButton';
import {RecordButton} from 'components/RecordButton';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {MAX_CLIP_SECONDS} from 'features/moments';
import {translate} from 'i18n';
import type {RecordedClip} from 'services/camera';
import {formatDuration} from 'utils/duration';

import {useStyles} from './styles';
import {useRecorderViewModel} from './useRecorderViewModel';

type Props = {onRecorded: (clip: RecordedClip) => void; onClose: () => void};

export function CameraStep({onRecorded, onClose}: Props) {
  const styles = useStyles();
  const viewModel = useRecorderViewModel(onRecorded);
  const {camera, recording, remainingSeconds, isBusy, isMuted} = viewModel;
  useKeepAwake();

  const header = (
    <View style={styles.cameraHeader}>
      <StatusBar barStyle="light-content" />
      {recording ? (
        <View role="timer" style={styles.countdown}>
          <View style={styles.recordingDot} />
          <Text variant="strong" style={styles.countdownText}>
            {translate('moments.recorder.remaining', {
              duration: formatDuration(Math.ceil(remainingSeconds)),
            })}
          </Text>
        </View>
      ) : (
        <OverlayButton
          icon={X}
          label={translate('common.close')}
          onPress={onClose}
        />
      )}
    </View>
  );

  if (camera.status !== 'ready') {
    return (
      <Screen header={header}>
        <CameraNotice
          status={camera.status}
          onOpenSettings={viewModel.openSettings}
        />
      </Screen>
    );
  }

  const {session, isInterrupted} = camera;
  const footer = (
    <View style={styles.cameraControls}>
      {!recording && (
        <OverlayButton
          icon={isMuted ? MicOff : Mic}
          label={translate(isMuted ? 'camera.unmute' : 'camera.mute')}
          isDisabled={isBusy}
          onPress={() => viewModel.toggleMute(session)}
        />
      )}
      <RecordButton
        label={translate(
          recording ? 'moments.recorder.stop' : 'moments.recorder.start',
        )}
        isRecording={recording !== null}
        remainingFraction={
          recording ? remainingSeconds / MAX_CLIP_SECONDS : undefined
        }
        isDisabled={!recording && (isBusy || isInterrupted)}
        onPress={() =>
          recording ? recording.stop() : viewModel.recordClip(session)
        }
      />
      {!recording && (
        <OverlayButton
          icon={SwitchCamera}
          label={translate('camera.flip')}
          isDisabled={isBusy}
          onPress={() => viewModel.flipCamera(session)}
        />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      backdrop={<session.Preview style={StyleSheet.absoluteFill} />}
      header={header}
      footer={footer}>
      {!recording && (
        <View style={styles.hint}>
          <Text aria-live="polite" variant="caption" align="center">
            {isInterrupted
              ? translate('moments.recorder.interrupted')
              : translate('moments.recorder.hint', {count: MAX_CLIP_SECONDS})}
          </Text>
        </View>
      )}
    </Screen>
  );
}
