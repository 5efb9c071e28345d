import {memo, useMemo} from 'react';

import {BetSections, type BetSectionsFrame} from 'components/BetSections';
import type {Bet, Segment} from 'domain/nassau';
import {getBranches, type Match} from 'features/match';

import {PressRow} from './PressRow';

const FULL_INDENT = 22;
const MAX_TREE_WIDTH = 80;

/** Narrows the indent so that a segment's deepest press keeps room for its text. */
function getIndent(bets: readonly Bet[], segment: Segment): number {
  const depths = bets
    .filter(bet => bet.segment === segment)
    .map(bet => bet.depth);
  return Math.min(FULL_INDENT, MAX_TREE_WIDTH / Math.max(...depths));
}

/** What the host may do to the bets. Without it the tree is read-only. */
export type PressControls = {
  canPress: (bet: Bet) => boolean;
  canCancel: (bet: Bet) => boolean;
  onPress: (bet: Bet) => void;
  onCancel: (bet: Bet) => void;
};

type Props = BetSectionsFrame & {match: Match; controls?: PressControls};

/** Every bet under its parent, with why it opened. It scrolls and fills its parent. */
export const PressTree = memo(function PressTreeList({
  match,
  controls,
  ...frame
}: Props) {
  const {bets} = match.result;
  const branchesByKey = useMemo(() => getBranches(bets), [bets]);
  const indents = useMemo(
    () => ({
      front: getIndent(bets, 'front'),
      back: getIndent(bets, 'back'),
      total: getIndent(bets, 'total'),
    }),
    [bets],
  );
  return (
    <BetSections
      {...frame}
      bets={bets}
      renderBet={bet => (
        <PressRow
          bet={bet}
          earlyEnd={match.earlyEnd}
          branches={branchesByKey.get(bet.key)}
          indent={indents[bet.segment]}
          onPress={controls?.canPress(bet) ? controls.onPress : undefined}
          onCancel={controls?.canCancel(bet) ? controls.onCancel : undefined}
        />
      )}
    />
  );
});
