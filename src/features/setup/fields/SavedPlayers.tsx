import {useWatch} from 'react-hook-form';

import {Chip, ChipRow} from 'components/Chip';
import {useAppSelector} from 'data/redux/hooks';
import {selectSavedPlayers} from 'data/redux/savedSetupSlice';
import {translate} from 'i18n';

import {findOpenSlot, findSlotByName} from '../playerSlots';
import {useRoundFormContext} from '../roundForm';

const MAX_CHIP_COUNT = 30;

/** Remembered players. A tap adds one with their last handicap, or takes them out. */
export function SavedPlayers() {
  const savedPlayers = useAppSelector(selectSavedPlayers);
  const {control, setField} = useRoundFormContext();
  const [players, format] = useWatch({control, name: ['players', 'format']});

  if (savedPlayers.length === 0) {
    return null;
  }

  function fillSlot(slotIndex: number, name: string, handicap: string) {
    setField(`players.${slotIndex}.name`, name);
    setField(`players.${slotIndex}.handicap`, handicap);
  }

  return (
    <ChipRow label={translate('setup.players.remembered')}>
      {savedPlayers.slice(0, MAX_CHIP_COUNT).map(({name, handicapIndex}) => {
        const filledSlot = findSlotByName(players, format, name);
        const openSlot = findOpenSlot(players, format, name);
        return (
          <Chip
            key={name}
            label={name}
            detail={handicapIndex.toFixed(1)}
            isSelected={filledSlot !== undefined}
            isDisabled={filledSlot === undefined && openSlot === undefined}
            onPress={() => {
              if (filledSlot !== undefined) {
                fillSlot(filledSlot, '', '');
              } else if (openSlot !== undefined) {
                fillSlot(openSlot, name, String(handicapIndex));
              }
            }}
          />
        );
      })}
    </ChipRow>
  );
}
