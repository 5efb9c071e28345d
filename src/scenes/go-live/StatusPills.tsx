import SignalHigh from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-medium';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';

import {LiveBadge} from 'components/LiveBadge';
import {OverlayPill} from 'components/OverlayPill';
import {ViewerCount} from 'components/ViewerCount';
import type {BroadcastStatus} from 'features/live/useBroadcast';
import {translate} from 'i18n';
import {formatDuration} from 'utils/duration';
import {useCurrentTime} from 'utils/useCurrentTime';

import {useStyles} from './styles';

const QUALITY_STYLES = {
  good: {icon: SignalHigh, color: 'success'},
  weak: {icon: SignalLow, color: 'gold'},
  lost: {icon: WifiOff, color: 'accentText'},
} as const;

function ElapsedBadge({startedAtMs}: {startedAtMs: number}) {
  const nowMs = useCurrentTime(1000);
  return (
    <LiveBadge
      isLarge
      elapsedTime={formatDuration((nowMs - startedAtMs) / 1000)}
    />
  );
}

export function StatusPills({broadcast}: {broadcast: BroadcastStatus}) {
  const styles = useStyles();
  const {state, startedAtMs, viewerCount, quality} = broadcast;
  const qualityLabel =
    quality && translate(`live.broadcast.quality.${quality}`);
  return (
    <View style={styles.pills}>
      {state !== 'connecting' && <ElapsedBadge startedAtMs={startedAtMs} />}
      {state !== 'connecting' && <ViewerCount count={viewerCount} />}
      {quality && qualityLabel && (
        <OverlayPill
          {...QUALITY_STYLES[quality]}
          label={qualityLabel}
          spokenLabel={translate('live.broadcast.qualityLabel', {
            quality: qualityLabel,
          })}
        />
      )}
    </View>
  );
}
