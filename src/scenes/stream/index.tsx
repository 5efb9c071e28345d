import {Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {translate} from 'i18n';
import {ThemeProvider} from 'theme';

import {GoLiveButton} from './GoLiveButton';
import {OffAirNotice} from './OffAirNotice';
import {Stage} from './Stage';
import {useStyles} from './styles';
import {useStreamViewModel} from './useStreamViewModel';

type Props = {roundId: string; isActive: boolean};

export function StreamTab({roundId, isActive}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const viewModel = useStreamViewModel(roundId, isActive);
  const {status} = viewModel.playback;

  if (status === 'idle' || status === 'ended') {
    return (
      <OffAirNotice
        status={status}
        match={viewModel.match}
        isFinished={viewModel.isFinished}
        onGoLive={viewModel.goLive}
      />
    );
  }

  const stage = (
    <ThemeProvider name="dark">
      <Stage
        viewModel={viewModel}
        status={status}
        insets={viewModel.isFullScreen ? insets : undefined}
      />
    </ThemeProvider>
  );

  if (viewModel.isFullScreen) {
    return (
      <Modal
        aria-label={translate('live.player.label')}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={viewModel.toggleFullScreen}>
        <StatusBar hidden />
        {stage}
      </Modal>
    );
  }
  return (
    <View style={[styles.tab, {paddingBottom}]}>
      <View style={styles.stageFrame}>{stage}</View>
      {viewModel.goLive && <GoLiveButton onPress={viewModel.goLive} />}
    </View>
  );
}
