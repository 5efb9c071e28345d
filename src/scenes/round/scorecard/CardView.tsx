import {memo, useState} from 'react';
import {ScrollView, View} from 'react-native';

import {ScorecardGrid} from 'components/ScorecardGrid';
import {SegmentCard} from 'components/SegmentCard';
import {SegmentStatuses} from 'components/SegmentStatuses';
import {
  getLastScoredHole,
  getNine,
  getScorecard,
  type Match,
} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useStableCallback} from 'utils/useStableCallback';

import {useDensity} from '../useDensity';
import {useStyles} from './styles';

const Summaries = memo(function SummariesView({
  match,
  hasChart,
}: {
  match: Match;
  hasChart: boolean;
}) {
  const styles = useStyles();
  const {bets} = match.result;
  const totalBet = bets.find(bet => bet.key === 'total');
  return (
    <>
      <View style={styles.statuses}>
        <SegmentStatuses bets={bets} />
      </View>
      {hasChart && totalBet && <SegmentCard match={match} baseBet={totalBet} />}
    </>
  );
});

type Props = {
  highlightedHole: number | null;
  /** Adds the 18-hole bet's chart, for when the entry panel leaves room. */
  hasChart: boolean;
  onHolePress?: (hole: number) => void;
  onCellPress?: (playerId: string, hole: number) => void;
};

/** The card, on the highlighted hole's nine until the user turns it over. */
export function CardView({highlightedHole, hasChart, ...handlers}: Props) {
  const styles = useStyles();
  const screenDensity = useDensity();
  const density = hasChart ? 'regular' : screenDensity;
  const {round, match} = useLoadedRound();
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

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        styles.card,
        density === 'compact' && styles.compactCard,
      ]}>
      <ScorecardGrid
        {...handlers}
        scorecard={getScorecard(round, match, nine)}
        nine={nine}
        highlightedHole={highlightedHole}
        density={density}
        onToggleNine={toggleNine}
      />
      <Summaries match={match} hasChart={hasChart} />
    </ScrollView>
  );
}
