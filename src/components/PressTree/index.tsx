import {memo, useMemo} from 'react';

import {BetSections, type BetSectionsFrame} from 'components/BetSections';
import type {Bet} from 'domain/nassau';
import {getBranches, type Match} from 'features/match';

import {PressRow} from './PressRow';

const FULL_INDENT = 22;
const MAX_TREE_WIDTH = 72;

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
  const maxDepth = Math.max(...bets.map(bet => bet.depth));
  const indent = Math.min(FULL_INDENT, MAX_TREE_WIDTH / maxDepth);
  return (
    <BetSections
      {...frame}
      bets={bets}
      renderBet={bet => (
        <PressRow
          bet={bet}
          earlyEnd={match.earlyEnd}
          branches={branchesByKey.get(bet.key)}
          indent={indent}
          controls={controls}
        />
      )}
    />
  );
});
