import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {ActivityIndicator, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {getErrorText} from 'data/api/errorText';
import type {BroadcastStatus} from 'features/live/useBroadcast';
import {translate} from 'i18n';
import {useTheme} from 'theme';
import {formatDuration} from 'utils/duration';

import {useStyles} from './styles';

type Props = {
  broadcast: BroadcastStatus;
  isInterrupted: boolean;
  isSharingPaused: boolean;
  code: string | null;
};

/** Without an icon, a notice shows a spinner. */
type Notice = {icon?: LucideIcon; title: string; message: string};

function getNotice({
  broadcast,
  isInterrupted,
  isSharingPaused,
  code,
}: Props): Notice | null {
  const {state, error} = broadcast;
  if (isSharingPaused) {
    return {
      icon: CircleAlert,
      title: translate('round.paused.title'),
      message: translate('round.paused.message'),
    };
  }
  if (state === 'ended' && broadcast.isStoppedByHost) {
    return {
      icon: Flag,
      title: translate('live.broadcast.stopped'),
      message: translate('live.broadcast.stoppedHint', {
        duration: formatDuration(
          (broadcast.endedAtMs - broadcast.startedAtMs) / 1000,
        ),
        count: broadcast.peakViewerCount,
      }),
    };
  }
  if (state === 'ended') {
    return {
      icon: WifiOff,
      title: translate('live.broadcast.stopped'),
      message: translate('live.broadcast.lostHint'),
    };
  }
  if (isInterrupted) {
    return {
      icon: CirclePause,
      title: translate('live.broadcast.interrupted'),
      message: translate('live.broadcast.interruptedHint'),
    };
  }
  if (error) {
    return {
      icon: CircleAlert,
      title: translate('live.broadcast.failed'),
      message: code
        ? getErrorText(error)
        : translate('live.broadcast.unsharedHint'),
    };
  }
  if (state === 'idle') {
    return {
      icon: Radio,
      title: translate('live.broadcast.ready'),
      message: code
        ? translate('live.broadcast.readyHint', {code})
        : translate('live.broadcast.unsharedHint'),
    };
  }
  if (state === 'live') {
    return null;
  }
  return {
    title: translate(`live.broadcast.${state}`),
    message: translate(`live.broadcast.${state}Hint`),
  };
}

/** Says what is happening whenever the broadcast is not simply live. */
export function BroadcastNotice(props: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const notice = getNotice(props);
  if (!notice) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      {notice.icon ? (
        <Icon icon={notice.icon} size={24} color="gold" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.gold} />
      )}
      <View style={styles.noticeTexts}>
        <Text variant="strong">{notice.title}</Text>
        <Text variant="caption">{notice.message}</Text>
      </View>
    </View>
  );
}
