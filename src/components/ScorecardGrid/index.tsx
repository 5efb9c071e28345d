import {View} from 'react-native';

import type {Nine, Scorecard} from 'features/match';

import {HeaderRow} from './HeaderRow';
import {MatchRow} from './MatchRow';
import {PlayerRow} from './PlayerRow';
import {useStyles} from './styles';

export type Density = 'compact' | 'regular' | 'spacious';

type Props = {
  scorecard: Scorecard;
  nine: Nine;
  highlightedHole: number | null;
  density?: Density;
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
  density = 'regular',
  onToggleNine,
  onHolePress,
  onCellPress,
}: Props) {
  const styles = useStyles();
  const {holes, par, rows, matchCells} = scorecard;
  const highlightIndex = holes.findIndex(
    hole => hole.number === highlightedHole,
  );
  const isCompact = density === 'compact';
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
          density={density}
          onCellPress={onCellPress}
        />
      ))}
      <MatchRow cells={matchCells} isCompact={isCompact} />
    </View>
  );
}
