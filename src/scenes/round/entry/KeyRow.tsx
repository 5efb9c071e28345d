import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Density} from 'components/ScorecardGrid';
import {Text} from 'components/Text';
import {formatStrokeCount, type MatchPlayer} from 'features/match';
import type {CellValue} from 'features/scoring/cells';
import {translate} from 'i18n';
import {useStableCallback} from 'utils/useStableCallback';

import {ScoreKey, type KeyValue} from './ScoreKey';
import {useStyles} from './styles';

const PAR_OFFSETS = [-1, 0, 1, 2];
const WIDE_PAR_OFFSETS = [...PAR_OFFSETS, 3];
const MIN_WIDE_WIDTH = 410;

type Props = CellValue & {
  player: MatchPlayer;
  shortName: string;
  par: number;
  strokeCount: number;
  density: Density;
  onKeyPress: (playerId: string, value: KeyValue) => void;
};

/** One player's likely scores on a hole, at one tap each. */
export const KeyRow = memo(function KeyRowView({
  player: {id, name, team},
  shortName,
  par,
  strokeCount,
  gross,
  isPickedUp,
  density,
  onKeyPress,
}: Props) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const offsets = width >= MIN_WIDE_WIDTH ? WIDE_PAR_OFFSETS : PAR_OFFSETS;
  const hasOtherGross = gross !== null && !offsets.includes(gross - par);
  const onPress = useStableCallback((value: KeyValue) => onKeyPress(id, value));
  return (
    <View
      role="radiogroup"
      aria-label={name}
      style={[styles.keyRow, styles[`${density}KeyRow`]]}>
      <View accessible style={styles.player}>
        <Text variant="label" color={`side${team}Text`} numberOfLines={1}>
          {shortName}
        </Text>
        {strokeCount > 0 && (
          <View style={styles.strokes}>
            <View style={styles.strokeDot} />
            <Text
              variant="micro"
              color="gold"
              numberOfLines={1}
              style={styles.strokeText}>
              {formatStrokeCount(strokeCount)}
            </Text>
          </View>
        )}
      </View>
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
    </View>
  );
});
