import {View} from 'react-native';

import type {Nine, Scorecard} from 'features/match';

import {HeaderRow} from './HeaderRow';
import {MatchRow} from './MatchRow';
import {PlayerRow} from './PlayerRow';
import {useStyles} from './styles';

type Props = {
  scorecard: Scorecard;
  nine: Nine;
  highlightedHole: number | null;
  /** Lower rows, for short screens. */
  isCompact: boolean;
  onToggleNine: () => void;
  /** Without the two handlers below, the card is read-only. */
  onHolePress?: (hole: number) => void;
  onCellPress?: (playerId: string, hole: number) => void;
};

/** One nine of the card. Pass stable handlers: a score then redraws only its own cells. */
export function ScorecardGrid({
  scorecard,
  nine,
  highlightedHole,
  isCompact,
  onToggleNine,
  onHolePress,
  onCellPress,
}: Props) {
  const styles = useStyles();
  const {holes, par, rows, matchCells} = scorecard;
  const highlightIndex = holes.findIndex(
    hole => hole.number === highlightedHole,
  );
  const columnPct = 100 / holes.length;
  return (
    <View style={styles.grid}>
      {highlightIndex >= 0 && (
        <View style={styles.highlightTrack}>
          <View
            style={[
              styles.highlight,
              {left: `${highlightIndex * columnPct}%`, width: `${columnPct}%`},
            ]}
          />
        </View>
      )}
      <HeaderRow
        nine={nine}
        holes={holes}
        par={par}
        hasRoundTotal={rows.some(row => row.roundTotal !== '')}
        highlightedHole={highlightedHole}
        isCompact={isCompact}
        onToggleNine={onToggleNine}
        onHolePress={onHolePress}
      />
      {rows.map(row => (
        <PlayerRow
          key={row.player.id}
          row={row}
          nine={nine}
          isCompact={isCompact}
          onCellPress={onCellPress}
        />
      ))}
      <MatchRow cells={matchCells} isCompact={isCompact} />
    </View>
  );
}
