import type {Ref} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Logo} from 'components/Logo';
import {PlayerNets} from 'components/PlayerNets';
import {SettlementCard} from 'components/SettlementCard';
import {Text} from 'components/Text';
import {WhoPaysWhom} from 'components/WhoPaysWhom';
import type {Match} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {
  /** The view to capture; see `useShareResult`. */
  ref: Ref<View>;
  match: Match;
  /** Where and when, such as "Cedar Ridge · Jan 10". */
  caption: string;
};

/** A settled match, as the screen shows it and as Share result captures it. */
export function ResultImage({ref, match, caption}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <SettlementCard match={match} caption={caption} />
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
