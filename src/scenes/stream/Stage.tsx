import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';
import Video from 'react-native-video';

import {Glow} from 'components/Gradient';
import {LiveBadge} from 'components/LiveBadge';
import {OverlayButton} from 'components/OverlayButton';
import {Scoreboard} from 'components/Scoreboard';
import {Text} from 'components/Text';
import {ViewerCount} from 'components/ViewerCount';
import {translate} from 'i18n';
import {useTheme} from 'theme';

import {useStyles} from './styles';
import type {StreamViewModel} from './useStreamViewModel';

const PROGRESS_INTERVAL_MS = 500;

type Props = {
  viewModel: StreamViewModel;
  status: 'connecting' | 'loading' | 'playing' | 'reconnecting';
  /** Set in full screen, to keep the overlay clear of the notch and the home bar. */
  insets?: EdgeInsets;
};

/** The picture, with the match and the player's controls over it. */
export function Stage({viewModel, status, insets}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isPortrait, setPortrait] = useState(false);
  const {playback, isMuted, isFullScreen} = viewModel;
  return (
    <View style={styles.stage}>
      {status !== 'playing' && <Glow />}
      {playback.playlistUrl && (
        <Video
          key={playback.playlistUrl}
          testID="live-video"
          source={{uri: playback.playlistUrl}}
          muted={isMuted}
          resizeMode={isPortrait ? 'cover' : 'contain'}
          ignoreSilentSwitch="ignore"
          mixWithOthers={isMuted ? 'mix' : 'inherit'}
          disableFocus={isMuted}
          progressUpdateInterval={PROGRESS_INTERVAL_MS}
          style={StyleSheet.absoluteFill}
          onLoad={({naturalSize}) =>
            setPortrait(naturalSize.height > naturalSize.width)
          }
          onProgress={viewModel.handleProgress}
          onError={viewModel.handleStopped}
          onEnd={viewModel.handleStopped}
        />
      )}
      <View
        style={[
          styles.overlay,
          {marginTop: insets?.top, marginBottom: insets?.bottom},
        ]}>
        <View style={styles.topRow}>
          <View style={styles.pills}>
            {(status === 'playing' || status === 'loading') && (
              <LiveBadge isLarge />
            )}
            <ViewerCount count={viewModel.viewerCount} />
          </View>
          <OverlayButton
            icon={isMuted ? VolumeX : Volume2}
            label={translate(
              isMuted ? 'live.player.unmute' : 'live.player.mute',
            )}
            onPress={viewModel.toggleMute}
          />
          <OverlayButton
            icon={isFullScreen ? Minimize : Maximize}
            label={translate(
              isFullScreen
                ? 'live.player.exitFullScreen'
                : 'live.player.enterFullScreen',
            )}
            onPress={viewModel.toggleFullScreen}
          />
        </View>
        {status !== 'playing' && (
          <View role="status" aria-live="polite" style={styles.notice}>
            <ActivityIndicator aria-hidden size="large" color={colors.gold} />
            <Text variant="title" align="center">
              {translate(`live.status.${status}.title`)}
            </Text>
            <Text color="textSecondary" align="center">
              {translate(`live.status.${status}.message`)}
            </Text>
          </View>
        )}
        <Scoreboard match={viewModel.match} />
      </View>
    </View>
  );
}
