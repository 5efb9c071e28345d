import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import {ScrollView, View} from 'react-native';

import {EmptyState} from 'components/EmptyState';
import {Scoreboard} from 'components/Scoreboard';
import {useBottomPadding} from 'components/Screen/useBottomPadding';
import type {Match} from 'features/match';
import {translate} from 'i18n';

import {GoLiveButton} from './GoLiveButton';
import {useStyles} from './styles';

type Props = {
  status: 'idle' | 'ended';
  match: Match;
  isFinished: boolean;
  /** Set for a host who can go live. */
  onGoLive?: () => void;
};

export function OffAirNotice({status, match, isFinished, onGoLive}: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const key = onGoLive
    ? (`live.host.${status}` as const)
    : (`live.status.${isFinished ? 'finished' : status}` as const);
  return (
    <View style={[styles.tab, {paddingBottom}]}>
      {/* The round hides its own scoreboard on this tab once it has had a stream. */}
      {status === 'ended' && <Scoreboard match={match} />}
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <EmptyState
          icon={status === 'idle' && !isFinished ? Radio : Flag}
          title={translate(`${key}.title`)}
          message={translate(`${key}.message`)}
        />
      </ScrollView>
      {onGoLive && <GoLiveButton onPress={onGoLive} />}
    </View>
  );
}
