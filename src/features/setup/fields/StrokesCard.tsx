import {Fragment} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Pill} from 'components/Pill';
import {Text} from 'components/Text';
import {getStrokesReceived, type Side} from 'domain/nassau';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {
  players: {id: string; name: string; handicapIndex: number; team: Side}[];
  allowancePct: number;
};

/** The strokes that each player gets off the lowest player. */
export function StrokesCard({players, allowancePct}: Props) {
  const styles = useStyles();
  const strokeCounts = getStrokesReceived(players, allowancePct);
  return (
    <Card title={translate('setup.rules.strokes')} style={styles.strokesCard}>
      {players.map((player, index) => {
        const count = strokeCounts[index];
        return (
          <Fragment key={player.id}>
            <Divider />
            <View accessible style={styles.playerRow}>
              <Avatar name={player.name} team={player.team} />
              <Text variant="strong" numberOfLines={1} style={styles.shrink}>
                {player.name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {player.handicapIndex.toFixed(1)}
              </Text>
              <Pill
                label={
                  count
                    ? translate('setup.rules.gets', {count})
                    : translate('setup.rules.lowPlayer')
                }
                tone={count ? 'gold' : 'neutral'}
                style={styles.trailing}
              />
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}
