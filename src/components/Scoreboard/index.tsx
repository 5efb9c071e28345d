import {View} from 'react-native';

import {Gradient} from 'components/Gradient';
import {Pulse} from 'components/Pulse';
import {Text} from 'components/Text';
import type {Side} from 'domain/nassau';
import {
  getScoreboard,
  type Match,
  type ScoreboardData,
  type ScoreboardSide,
} from 'features/match';
import {memoByValue} from 'utils/memoByValue';

import {useStyles} from './styles';

// Keeps a minus sign on the same line as its amount.
const WORD_JOINER = '\u2060';

const GRADIENTS = {
  A: {from: 'sideADeep', to: 'sideA'},
  B: {from: 'sideB', to: 'sideBDeep'},
} as const;

const SidePanel = memoByValue(function SidePanelView({
  side,
  nameList,
  net,
}: ScoreboardSide & {side: Side}) {
  const styles = useStyles();
  const isRight = side === 'B';
  return (
    <View style={styles.side}>
      <Gradient {...GRADIENTS[side]} />
      <View style={[styles.names, isRight && styles.rightNames]}>
        {nameList.map((name, index) => (
          <Text
            key={index}
            variant="label"
            color="onFill"
            numberOfLines={1}
            style={styles.name}>
            {index < nameList.length - 1 ? `${name} ·` : name}
          </Text>
        ))}
      </View>
      <Text
        variant="micro"
        color="onFill"
        align={isRight ? 'right' : undefined}>
        {net.replace('−', `−${WORD_JOINER}`)}
      </Text>
    </View>
  );
});

const Board = memoByValue(function BoardView({
  sides,
  status,
  progress,
  spokenText,
  isCompact,
}: ScoreboardData & {isCompact?: boolean}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={spokenText}
      style={[styles.board, isCompact && styles.compactBoard]}>
      <SidePanel side="A" {...sides.A} />
      <View style={styles.center}>
        <Pulse value={status}>
          <Text variant="title" color="onFill" style={styles.status}>
            {status}
          </Text>
        </Pulse>
        <Text variant="micro" style={styles.progress}>
          {progress}
        </Text>
      </View>
      <SidePanel side="B" {...sides.B} />
    </View>
  );
});

type Props = {
  match: Match;
  /** A lower board, for short screens. */
  isCompact?: boolean;
};

/** The broadcast scoreboard: a side at each end and the 18-hole bet between them. */
export function Scoreboard({match, isCompact}: Props) {
  return <Board {...getScoreboard(match)} isCompact={isCompact} />;
}
