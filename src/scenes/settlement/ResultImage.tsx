import type {Ref} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Logo} from 'components/Logo';
import {PlayerNets} from 'components/PlayerNets';
import {SettlementCard} from 'components/SettlementCard';
import {Text} from 'components/Text';
import {WhoPaysWhom} from 'components/WhoPaysWhom';
import type {LoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';
import {formatDate} from 'utils/dates';

import {useStyles} from './styles';

/** The part of the settlement that Share result captures. */
export function ResultImage({
  ref,
  round,
  match,
}: LoadedRound & {ref: Ref<View>}) {
  const styles = useStyles();
  return (
    <View style={styles.imageFrame}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <SettlementCard
          match={match}
          caption={`${round.courseName} · ${formatDate(round.createdAt)}`}
        />
        <WhoPaysWhom match={match} />
        <Card>
          <PlayerNets match={match} />
        </Card>
        <View style={styles.brand}>
          <Logo size={18} />
          <Text variant="caption" color="textSecondary">
            {translate('settlement.brand')}
          </Text>
        </View>
      </View>
    </View>
  );
}
