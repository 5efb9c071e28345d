import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {
  getPayments,
  getShortName,
  type Match,
  type MatchPlayer,
} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** The transfers that settle `match`. It draws nothing when nobody pays. */
export function WhoPaysWhom({match}: {match: Match}) {
  const styles = useStyles();
  const payments = getPayments(match);
  if (payments.length === 0) {
    return null;
  }

  const renderPlayer = (player: MatchPlayer) => (
    <>
      <Avatar name={player.name} team={player.team} />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {getShortName(player, match.players)}
      </Text>
    </>
  );

  return (
    <Card title={translate('match.settlement.whoPaysWhom')} style={styles.card}>
      {payments.map(({from, to, amount, sentence}) => (
        <View
          key={`${from.id}:${to.id}`}
          accessible
          role="group"
          aria-label={sentence}
          style={styles.row}>
          <View style={styles.players}>
            <View style={styles.player}>{renderPlayer(from)}</View>
            <View style={styles.player}>
              <View>
                <Icon icon={ArrowRight} size={16} color="textSecondary" />
              </View>
              {renderPlayer(to)}
            </View>
          </View>
          <Text variant="heading" color="gold">
            {amount}
          </Text>
        </View>
      ))}
    </Card>
  );
}
