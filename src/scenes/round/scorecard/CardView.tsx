import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {ScorecardGrid} from 'components/ScorecardGrid';
import {SegmentCard} from 'components/SegmentCard';
import {SegmentStatuses} from 'components/SegmentStatuses';
import {getLastScoredHole, getNine, getScorecard} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useStableCallback} from 'utils/useStableCallback';

import {useIsCompact} from '../useIsCompact';
import {useStyles} from './styles';

type Props = {
  highlightedHole: number | null;
  /** Adds the 18-hole bet's chart, for when the entry panel leaves room. */
  hasSummary: boolean;
  onHolePress?: (hole: number) => void;
  onCellPress?: (playerId: string, hole: number) => void;
};

/** The card, on the highlighted hole's nine until the user turns it over. */
export function CardView({highlightedHole, hasSummary, ...handlers}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact() && !hasSummary;
  const {round, match} = useLoadedRound();
  const {bets} = match.result;
  const followedHole =
    highlightedHole ??
    getLastScoredHole(round.scores, round.startingHole) ??
    round.startingHole;
  const [turnedOverOnHole, setTurnedOverOnHole] = useState<number | null>(null);
  if (turnedOverOnHole !== null && turnedOverOnHole !== followedHole) {
    setTurnedOverOnHole(null);
  }
  const isTurnedOver = turnedOverOnHole !== null;
  const otherNine = getNine(followedHole) === 'front' ? 'back' : 'front';
  const nine = isTurnedOver ? otherNine : getNine(followedHole);
  const toggleNine = useStableCallback(() =>
    setTurnedOverOnHole(isTurnedOver ? null : followedHole),
  );
  const totalBet = bets.find(bet => bet.key === 'total');

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.card, isCompact && styles.compactCard]}>
      <ScorecardGrid
        {...handlers}
        scorecard={getScorecard(round, match, nine)}
        nine={nine}
        highlightedHole={highlightedHole}
        isCompact={isCompact}
        onToggleNine={toggleNine}
      />
      <View style={styles.statuses}>
        <SegmentStatuses bets={bets} />
      </View>
      {hasSummary && totalBet && (
        <SegmentCard match={match} baseBet={totalBet} />
      )}
    </ScrollView>
  );
}
