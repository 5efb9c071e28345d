import {View} from 'react-native';

import {Text} from 'components/Text';
import {settleMatch} from 'domain/nassau';
import {formatNet, getShortName, type Match, sortBySide} from 'features/match';

import {useStyles} from './styles';

// The longest net, in characters, that fits four to a row on a 360-point screen.
const MAX_NARROW_NET_LENGTH = 5;

/** Each player's net, side A first. */
export function PlayerNets({match}: {match: Match}) {
  const styles = useStyles();
  const {netCentsByPlayer} = settleMatch(match.result, match.earlyEnd);
  const nets = sortBySide(match.players).map(player => {
    const cents = netCentsByPlayer[player.id] ?? 0;
    return {player, cents, text: formatNet(cents, match.currency)};
  });
  const isWide = nets.some(({text}) => text.length > MAX_NARROW_NET_LENGTH);
  return (
    <View style={styles.row}>
      {nets.map(({player, cents, text}) => (
        <View
          key={player.id}
          accessible
          role="group"
          aria-label={`${player.name} ${text}`}
          style={[styles.player, isWide && styles.widePlayer]}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {getShortName(player, match.players)}
          </Text>
          <Text variant="heading" color={cents > 0 ? 'success' : 'text'}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
