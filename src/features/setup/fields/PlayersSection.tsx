import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {getSlotIndexes, getSlotSide, swapPartners} from '../playerSlots';
import {useRoundFormContext} from '../roundForm';
import {PlayerRow} from './PlayerRow';
import {SavedPlayers} from './SavedPlayers';
import {useStyles} from './styles';

const FORMATS = ['singles', 'fourball'] as const;
const SIDES = ['A', 'B'] as const;

type Props = {
  /** Mid-round, scores belong to the players, so none can be added or removed. */
  isRosterLocked?: boolean;
};

export function PlayersSection({isRosterLocked}: Props) {
  const styles = useStyles();
  const {control, getValues, setField} = useRoundFormContext();
  const {field: format} = useController({control, name: 'format'});
  const slotIndexes = getSlotIndexes(format.value);

  return (
    <Card title={translate('setup.players.title')}>
      {!isRosterLocked && (
        <>
          <SegmentedControl
            label={translate('setup.players.format')}
            options={FORMATS.map(value => ({
              value,
              label: translate(`match.formats.${value}`),
            }))}
            value={format.value}
            onChange={format.onChange}
          />
          <SavedPlayers />
        </>
      )}
      {SIDES.map(side => (
        <View key={side} style={[styles.side, styles[side]]}>
          <View style={styles.playerRow}>
            <Text
              role="heading"
              variant="label"
              color={`side${side}Text`}
              style={styles.fill}>
              {translate('setup.players.side', {side})}
            </Text>
            <Text
              aria-hidden
              variant="caption"
              color="textSecondary"
              style={styles.handicapColumn}>
              {translate('setup.players.handicap')}
            </Text>
          </View>
          {slotIndexes.map(
            (slotIndex, position) =>
              getSlotSide(slotIndex) === side && (
                <PlayerRow
                  key={slotIndex}
                  slotIndex={slotIndex}
                  number={position + 1}
                  nextSlotIndex={slotIndexes[position + 1]}
                />
              ),
          )}
        </View>
      ))}
      {format.value === 'fourball' && (
        <Button
          label={translate('setup.players.swap')}
          icon={ArrowUpDown}
          variant="secondary"
          isCompact
          onPress={() =>
            setField('players', swapPartners(getValues('players')))
          }
        />
      )}
    </Card>
  );
}
