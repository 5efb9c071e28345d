import {View} from 'react-native';

import {Text} from 'components/Text';
import type {Bet} from 'domain/nassau';
import {formatBetHoles, formatBetKind} from 'features/match';

import {useStyles} from './styles';

/** "Press  Holes 3–9". Where it wraps, the hole range stays in one piece. */
export function BetTitle({bet}: {bet: Bet}) {
  const styles = useStyles();
  return (
    <View style={styles.betTitle}>
      <Text variant="strong">{formatBetKind(bet)}</Text>
      <Text variant="label" color="textSecondary">
        {formatBetHoles(bet)}
      </Text>
    </View>
  );
}
