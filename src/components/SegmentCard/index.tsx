import {View} from 'react-native';

import {BetStatusPill} from 'components/BetStatusPill';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {type Bet, getPlayOrder} from 'domain/nassau';
import {formatBetProgress, formatHolesWon, type Match} from 'features/match';
import {translate} from 'i18n';

import {MarginChart} from './MarginChart';
import {useStyles} from './styles';

type Props = {match: Match; baseBet: Bet};

/** A segment's status, and how its margin moved hole by hole. */
export function SegmentCard({match, baseBet}: Props) {
  const styles = useStyles();
  const {result, earlyEnd} = match;
  const {segment} = baseBet;
  const holes = getPlayOrder(result.startingHole, segment);
  const pressCount = result.bets.filter(
    bet => bet.segment === segment && bet.kind === 'press',
  ).length;
  const details = [
    formatBetProgress(baseBet, earlyEnd),
    pressCount > 0 && translate('round.match.pressCount', {count: pressCount}),
  ];
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {translate(`match.segments.${segment}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <BetStatusPill bet={baseBet} />
      </View>
      <MarginChart result={result} segment={segment} />
      {baseBet.status !== 'pending' && (
        <Text variant="caption" color="textSecondary">
          {formatHolesWon(
            holes.map(hole => result.holeResults[hole - 1] ?? null),
          )}
        </Text>
      )}
    </Card>
  );
}
