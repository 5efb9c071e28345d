import {useWindowDimensions} from 'react-native';

import {useTappedScore} from 'data/tappedScore';
import type {Hole} from 'domain/nassau';
import type {MatchPlayer} from 'features/match';
import type {CellValue} from 'features/scoring/cells';
import {translate} from 'i18n';
import {useStableCallback} from 'utils/useStableCallback';

import {ScoreKey, type KeyValue} from './ScoreKey';

const PAR_OFFSETS = [-1, 0, 1, 2];
const WIDE_PAR_OFFSETS = [...PAR_OFFSETS, 3];
const MIN_WIDE_WIDTH = 410;

export type PlayerKeysProps = CellValue & {
  player: MatchPlayer;
  hole: Hole;
  onKeyPress: (playerId: string, value: KeyValue) => void;
};

/** One player's likely scores on a hole, at one tap each. */
export function PlayerKeys({
  player: {id, name, team},
  hole: {number, par},
  onKeyPress,
  ...savedValue
}: PlayerKeysProps) {
  const {gross, isPickedUp} =
    useTappedScore({playerId: id, hole: number}) ?? savedValue;
  const {width} = useWindowDimensions();
  const offsets = width >= MIN_WIDE_WIDTH ? WIDE_PAR_OFFSETS : PAR_OFFSETS;
  const hasOtherGross = gross !== null && !offsets.includes(gross - par);
  const onPress = useStableCallback((value: KeyValue) => onKeyPress(id, value));
  return (
    <>
      {offsets.map(offset => (
        <ScoreKey
          key={offset}
          value={par + offset}
          text={String(par + offset)}
          label={`${name} ${par + offset}`}
          side={team}
          isSelected={gross === par + offset}
          isPar={offset === 0}
          onPress={onPress}
        />
      ))}
      <ScoreKey
        value="pickedUp"
        text={translate('match.card.pickedUp')}
        label={translate('round.entry.pickedUp', {name})}
        side={team}
        isSelected={isPickedUp}
        onPress={onPress}
      />
      <ScoreKey
        value="more"
        text={hasOtherGross ? String(gross) : null}
        label={
          hasOtherGross
            ? translate('round.entry.moreWithGross', {name, gross})
            : translate('round.entry.more', {name})
        }
        side={team}
        isSelected={hasOtherGross}
        onPress={onPress}
      />
    </>
  );
}
