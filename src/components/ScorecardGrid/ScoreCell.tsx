import {memo} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import type {Side} from 'domain/nassau';
import type {ScorecardCell} from 'features/match';

import {GridCell} from './GridCell';
import {useStyles} from './styles';

const MARKS = {
  doubleCircle: {shape: 'circle', isDouble: true},
  circle: {shape: 'circle', isDouble: false},
  square: {shape: 'square', isDouble: false},
  doubleSquare: {shape: 'square', isDouble: true},
} as const;

type Props = ScorecardCell & {
  playerId: string;
  side: Side;
  onPress?: (playerId: string, hole: number) => void;
};

/** A gross with its par mark, a dot per stroke and the net. */
export const ScoreCell = memo(function ScoreCellView({
  playerId,
  side,
  hole,
  text,
  mark,
  strokeCount,
  net,
  isWinner,
  spokenText,
  onPress,
}: Props) {
  const styles = useStyles();
  const {shape, isDouble} = mark ? MARKS[mark] : {shape: null, isDouble: false};
  return (
    <GridCell
      label={spokenText}
      onPress={onPress && (() => onPress(playerId, hole))}
      style={[styles.cell, isWinner && styles[`winner${side}`]]}>
      {shape && <View style={[styles.mark, styles[shape]]} />}
      {shape && isDouble && (
        <View style={[styles.mark, styles[shape], styles.innerMark]} />
      )}
      <Text
        variant="label"
        color={shape === 'circle' ? 'gold' : 'text'}
        style={isDouble || text.length > 1 ? styles.smallGross : styles.gross}>
        {text}
      </Text>
      {strokeCount > 0 && (
        <View style={styles.dots}>
          {Array.from({length: strokeCount}, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </View>
      )}
      {net !== null && (
        <Text variant="micro" color="textSecondary" style={styles.net}>
          {net}
        </Text>
      )}
    </GridCell>
  );
});
