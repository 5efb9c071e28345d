import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {FieldError} from 'components/FieldError';
import {RadioGroup, RadioOption} from 'components/RadioOption';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/statusSlice';
import {getShortName, joinNames} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';
import {type Lineup, PAIR_SIZE} from './useLineup';

export function RoundPicker({lineup}: {lineup: Lineup}) {
  const title = translate('duels.lineup.round');
  return (
    <Card title={title}>
      <RadioGroup label={title}>
        {lineup.options.map(({round, obstacle}) => (
          <RadioOption
            key={round.id}
            title={round.courseName}
            subtitle={
              obstacle ??
              joinNames(
                round.players.map(player =>
                  getShortName(player, round.players),
                ),
              )
            }
            isSelected={round === lineup.round}
            isDisabled={obstacle !== null}
            onPress={() => lineup.selectRound(round.id)}
          />
        ))}
      </RadioGroup>
    </Card>
  );
}

/** Lets a group of four pick its pair. It draws nothing when everyone plays. */
export function PairPicker({
  lineup: {round, pairIds, togglePlayer},
  sideSize,
}: {
  lineup: Lineup;
  sideSize: number;
}) {
  const styles = useStyles();
  if (!round || round.players.length <= sideSize) {
    return null;
  }
  const title = translate('duels.lineup.pair');
  return (
    <Card title={title}>
      <View role="group" aria-label={title} style={styles.chips}>
        {round.players.map(player => (
          <Chip
            key={player.id}
            label={getShortName(player, round.players)}
            detail={player.handicapIndex.toFixed(1)}
            isSelected={pairIds.includes(player.id)}
            onPress={() => togglePlayer(player.id)}
          />
        ))}
      </View>
      {pairIds.length === PAIR_SIZE ? (
        <Text variant="caption" color="textSecondary">
          {translate('duels.lineup.pairHint')}
        </Text>
      ) : (
        <FieldError message={translate('duels.lineup.pairError')} />
      )}
    </Card>
  );
}

/** Says why a duel cannot be sent now: no connection, or a round with no code yet. */
export function ConnectionNotice({lineup}: {lineup?: Lineup}) {
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline && lineup?.round?.code !== null) {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      message={translate(
        isOffline ? 'duels.needsConnection' : 'duels.lineup.notSynced',
      )}
    />
  );
}
