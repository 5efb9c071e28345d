import {memo, useDeferredValue} from 'react';
import {ScrollView} from 'react-native';

import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {SegmentCard} from 'components/SegmentCard';
import {sortBySide} from 'features/match';
import {type LoadedRound, useLoadedRound} from 'features/scoring/RoundProvider';
import {StrokesCard} from 'features/setup/fields/StrokesCard';

import {RulesCard} from './RulesCard';
import {useStyles} from './styles';

const MatchSummary = memo(function MatchSummaryView({
  round,
  match,
}: LoadedRound) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      {match.result.bets
        .filter(bet => bet.kind === 'base')
        .map(bet => (
          <SegmentCard key={bet.key} match={match} baseBet={bet} />
        ))}
      <StrokesCard
        players={sortBySide(round.players)}
        allowancePct={round.allowancePct}
      />
      <RulesCard round={round} />
    </ScrollView>
  );
});

export function MatchTab() {
  return <MatchSummary {...useDeferredValue(useLoadedRound())} />;
}
