import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pencil from 'lucide-react-native/icons/pencil';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {OverlayButton} from 'components/OverlayButton';
import {RecordButton} from 'components/RecordButton';
import {Scoreboard} from 'components/Scoreboard';
import {Screen} from 'components/Screen';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';
import {ScoreEntryPanel} from 'scenes/round/ScoreEntryPanel';
import type {CameraSession} from 'services/camera';

import {BroadcastNotice} from './BroadcastNotice';
import {LatestChat} from './LatestChat';
import {StatusPills} from './StatusPills';
import {useStyles} from './styles';
import {useGoLiveViewModel} from './useGoLiveViewModel';

type Props = {session: CameraSession; isInterrupted: boolean};

export function BroadcastView({session, isInterrupted}: Props) {
  const styles = useStyles();
  const viewModel = useGoLiveViewModel(session);
  const {round, broadcast, controls, isActive} = viewModel;
  useKeepAwake();

  const header = (
    <View style={styles.header}>
      <OverlayButton
        icon={X}
        label={translate('common.close')}
        onPress={viewModel.close}
      />
      {isActive && <StatusPills broadcast={broadcast} />}
    </View>
  );

  const footer = (
    <>
      <Scoreboard match={viewModel.match} />
      <View style={styles.controls}>
        <OverlayButton
          icon={controls.isMuted ? MicOff : Mic}
          label={translate(controls.isMuted ? 'camera.unmute' : 'camera.mute')}
          style={controls.isMuted && styles.mutedButton}
          onPress={viewModel.toggleMute}
        />
        <RecordButton
          label={translate(
            isActive ? 'live.broadcast.stop' : 'live.broadcast.start',
          )}
          isRecording={isActive}
          isDisabled={!isActive && (isInterrupted || viewModel.isSharingPaused)}
          onPress={isActive ? viewModel.requestStop : viewModel.start}
        />
        <OverlayButton
          icon={SwitchCamera}
          label={translate('camera.flip')}
          onPress={viewModel.flipCamera}
        />
      </View>
    </>
  );

  return (
    <Screen
      isScrollable={false}
      backdrop={<session.Preview style={StyleSheet.absoluteFill} />}
      header={header}
      footer={footer}>
      <View style={styles.noticeArea}>
        <BroadcastNotice
          broadcast={broadcast}
          isInterrupted={isInterrupted}
          isSharingPaused={viewModel.isSharingPaused}
          code={round.code}
        />
      </View>
      <View style={styles.chatArea}>
        <LatestChat roundId={round.id} />
        {round.status !== 'finished' && (
          <Button
            isCompact
            variant="secondary"
            icon={Pencil}
            label={translate('live.broadcast.scores')}
            onPress={viewModel.openScores}
          />
        )}
      </View>

      <Sheet
        isOpen={viewModel.isScoring}
        title={translate('live.broadcast.scores')}
        subtitle={
          isActive ? translate('live.broadcast.scoresWhileLive') : undefined
        }
        onClose={viewModel.closeScores}>
        <ScoreEntryPanel roundId={round.id} />
      </Sheet>
      <ConfirmSheet
        isOpen={viewModel.isConfirmingStop}
        title={translate('live.broadcast.confirmStop.title')}
        message={translate('live.broadcast.confirmStop.message')}
        confirmLabel={translate('live.broadcast.confirmStop.confirm')}
        cancelLabel={translate('live.broadcast.confirmStop.cancel')}
        onConfirm={viewModel.confirmStop}
        onCancel={viewModel.cancelStop}
      />
    </Screen>
  );
}
