import {memo} from 'react';
import {View} from 'react-native';

import {Gradient} from 'components/Gradient';
import {Pulse} from 'components/Pulse';
import {Text} from 'components/Text';
import type {Side} from 'domain/nassau';
import {getScoreboard, type Match, type ScoreboardSide} from 'features/match';

import {useStyles} from './styles';

const GRADIENTS = {
  A: {from: 'sideADeep', to: 'sideA'},
  B: {from: 'sideB', to: 'sideBDeep'},
} as const;

const SidePanel = memo(function SidePanelView({
  side,
  names,
  net,
}: ScoreboardSide & {side: Side}) {
  const styles = useStyles();
  const align = side === 'B' ? 'right' : undefined;
  return (
    <View style={styles.side}>
      <Gradient {...GRADIENTS[side]} />
      <Text
        variant="label"
        color="onFill"
        align={align}
        numberOfLines={2}
        style={styles.names}>
        {names}
      </Text>
      <Text variant="micro" color="onFill" align={align} numberOfLines={1}>
        {net}
      </Text>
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
  const styles = useStyles();
  const {sides, status, progress, spokenText} = getScoreboard(match);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenText}
      style={[styles.board, isCompact && styles.compactBoard]}>
      <SidePanel side="A" names={sides.A.names} net={sides.A.net} />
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
      <SidePanel side="B" names={sides.B.names} net={sides.B.net} />
    </View>
  );
}
