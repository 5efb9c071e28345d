import {View} from 'react-native';

import {Text} from 'components/Text';
import {
  getPlayOrder,
  getRunningMargins,
  type MatchResult,
  type Segment,
} from 'domain/nassau';

import {useStyles} from './styles';

const MAX_UNIT_HEIGHT = 13;
const MAX_CHART_HEIGHT = 64;

type Props = {result: MatchResult; segment: Segment};

/** A bar a hole: above the axis while A is up, below it while B is. */
export function MarginChart({result, segment}: Props) {
  const styles = useStyles();
  const margins = getRunningMargins(result, segment);
  const countedMargins = margins.filter(margin => margin !== null);
  const maxLeadA = Math.max(0, ...countedMargins);
  const maxLeadB = -Math.min(0, ...countedMargins);
  const unitHeight = Math.min(
    MAX_UNIT_HEIGHT,
    MAX_CHART_HEIGHT / (maxLeadA + maxLeadB),
  );
  return (
    <View aria-hidden style={styles.chart}>
      {getPlayOrder(result.startingHole, segment).map(hole => {
        const margin = margins[hole - 1] ?? 0;
        const outcome = result.holeResults[hole - 1];
        const barHeight = {height: Math.abs(margin) * unitHeight};
        return (
          <View key={hole} style={styles.column}>
            <View style={[styles.above, {height: maxLeadA * unitHeight}]}>
              {margin > 0 && <View style={[styles.barA, barHeight]} />}
            </View>
            <View style={[styles.hole, outcome && styles[outcome]]}>
              <Text
                variant="micro"
                maxFontSizeMultiplier={1}
                color={outcome ? 'onFill' : 'textSecondary'}
                style={styles.holeNumber}>
                {hole}
              </Text>
            </View>
            <View style={{height: maxLeadB * unitHeight}}>
              {margin < 0 && <View style={[styles.barB, barHeight]} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}
