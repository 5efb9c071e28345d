import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {HOLE_NUMBERS} from 'domain/nassau';
import {translate} from 'i18n';

import {useRoundFormContext} from '../roundForm';
import {useStyles} from './styles';

export function StartingHoleField({isLocked}: {isLocked?: boolean}) {
  const styles = useStyles();
  const {control} = useRoundFormContext();
  const {field} = useController({control, name: 'startingHole'});
  const [isPicking, setPicking] = useState(false);
  const title = translate('setup.course.startingHole');

  function selectHole(number: number) {
    field.onChange(number);
    setPicking(false);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={
          isLocked ? translate('setup.course.startingHoleLocked') : undefined
        }
        onPress={isLocked ? undefined : () => setPicking(true)}>
        <View style={styles.picker}>
          <Text variant="heading">{field.value}</Text>
          <Icon
            icon={isLocked ? Lock : ChevronDown}
            size={18}
            color="textSecondary"
          />
        </View>
      </ListRow>
      <Sheet
        isOpen={isPicking}
        title={title}
        subtitle={translate('setup.course.startingHoleHint')}
        onClose={() => setPicking(false)}>
        <View role="radiogroup" aria-label={title} style={styles.holeTiles}>
          {HOLE_NUMBERS.map(number => {
            const isSelected = number === field.value;
            return (
              <Touchable
                key={number}
                role="radio"
                aria-label={translate('setup.course.hole', {number})}
                aria-checked={isSelected}
                onPress={() => selectHole(number)}
                style={[styles.holeTile, isSelected && styles.selectedTile]}>
                <Text variant="heading" color={isSelected ? 'onFill' : 'text'}>
                  {number}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
