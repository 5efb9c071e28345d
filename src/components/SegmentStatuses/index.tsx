import {View} from 'react-native';

import {BetStatusPill} from 'components/BetStatusPill';
import {Text} from 'components/Text';
import type {Bet} from 'domain/nassau';
import {translate} from 'i18n';
import {memoByValue} from 'utils/memoByValue';

import {useStyles} from './styles';

type Props = {
  bets: readonly Bet[];
  /** Puts each name above its status instead of before it. */
  isStacked?: boolean;
};

const StatusRow = memoByValue(function StatusRowView({bets, isStacked}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {bets.map(bet => (
        <View key={bet.key} style={isStacked ? styles.stack : styles.pair}>
          <Text
            variant={isStacked ? 'overline' : 'caption'}
            color="textSecondary">
            {translate(`match.shortSegments.${bet.segment}`)}
          </Text>
          <BetStatusPill bet={bet} />
        </View>
      ))}
    </View>
  );
});

/** The three base bets in one row. */
export function SegmentStatuses({bets, isStacked}: Props) {
  return (
    <StatusRow
      bets={bets.filter(bet => bet.kind === 'base')}
      isStacked={isStacked}
    />
  );
}
