import {memo} from 'react';
import {View} from 'react-native';

import type {Density} from 'components/ScorecardGrid';
import {Text} from 'components/Text';
import {formatStrokeCount} from 'features/match';

import {PlayerKeys, type PlayerKeysProps} from './PlayerKeys';
import {useStyles} from './styles';

type Props = PlayerKeysProps & {
  shortName: string;
  strokeCount: number;
  density: Density;
};

/** A player's name and strokes on a hole, beside the keys. */
export const KeyRow = memo(function KeyRowView({
  shortName,
  strokeCount,
  density,
  ...keysProps
}: Props) {
  const styles = useStyles();
  const {name, team} = keysProps.player;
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
      <PlayerKeys {...keysProps} />
    </View>
  );
});
