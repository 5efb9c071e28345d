import {memo} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {useTappedScore} from 'data/tappedScore';
import {
  getScoreDisplay,
  type MatchPlayer,
  type ScorecardCell,
} from 'features/match';

import {GridCell} from './GridCell';
import {useStyles} from './styles';

const MARKS = {
  doubleCircle: {shape: 'circle', isDouble: true},
  circle: {shape: 'circle', isDouble: false},
  square: {shape: 'square', isDouble: false},
  doubleSquare: {shape: 'square', isDouble: true},
} as const;

type Props = ScorecardCell & {
  player: MatchPlayer;
  onPress?: (playerId: string, hole: number) => void;
};

/** A gross with its par mark, a dot per stroke and the net. */
export const ScoreCell = memo(function ScoreCellView({
  player,
  onPress,
  ...cell
}: Props) {
  const styles = useStyles();
  const {hole, strokeCount, isWinner} = cell;
  const tappedScore = useTappedScore({playerId: player.id, hole});
  const {text, mark, net, spokenText} = tappedScore
    ? getScoreDisplay(player, cell, tappedScore)
    : cell;
  const {shape, isDouble} = mark ? MARKS[mark] : {shape: null, isDouble: false};
  return (
    <GridCell
      label={spokenText}
      onPress={onPress && (() => onPress(player.id, hole))}
      style={[styles.cell, isWinner && styles[`winner${player.team}`]]}>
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
