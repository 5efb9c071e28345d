import {View} from 'react-native';

import type {Outcome} from 'domain/nassau';
import {formatHolesWon, SEGMENT_RANGES} from 'features/match';
import {memoByValue} from 'utils/memoByValue';

import {useStyles} from './styles';

type Props = {
  /** 18 entries; index 0 is hole 1. */
  holeResults: readonly (Outcome | null)[];
};

/** One bar a hole, in the colour of the side that won it. */
export const HoleStrip = memoByValue(function HoleStripView({
  holeResults,
}: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={formatHolesWon(holeResults)}
      style={styles.strip}>
      {holeResults.map((outcome, index) => (
        <View
          key={index}
          style={[
            styles.hole,
            outcome && styles[outcome],
            index + 1 === SEGMENT_RANGES.back.first && styles.turn,
          ]}
        />
      ))}
    </View>
  );
});
