import {useState} from 'react';

import {ScorecardGrid} from 'components/ScorecardGrid';
import {SegmentedControl} from 'components/SegmentedControl';
import {getPlayOrder} from 'domain/nassau';
import {type DuelView, getTeamCard} from 'features/duels';
import {getNine, getScorecard, type Match, type Nine} from 'features/match';
import {translate} from 'i18n';

const ROW_KINDS = ['teamNets', 'players'] as const;

/** One nine of the duel: each group's net, or every player's card. */
export function DuelCard({view, match}: {view: DuelView; match: Match}) {
  const [rowKind, setRowKind] =
    useState<(typeof ROW_KINDS)[number]>('teamNets');
  const [pickedNine, setPickedNine] = useState<Nine>();
  const {holes, startingHole} = view.duel;
  const playOrder = getPlayOrder(startingHole);
  const isDecided = (hole: number) => match.result.holeResults[hole - 1];
  const lastDecidedHole = playOrder.filter(isDecided).pop();
  const nextHole = playOrder.find(hole => !isDecided(hole));
  const nine = pickedNine ?? getNine(lastDecidedHole ?? startingHole);
  return (
    <>
      <ScorecardGrid
        scorecard={
          rowKind === 'teamNets'
            ? getTeamCard(holes, match, view.ownSide, nine)
            : getScorecard({holes, scores: view.scores}, match, nine)
        }
        nine={nine}
        highlightedHole={match.isFinished ? null : (nextHole ?? null)}
        isCompact={false}
        onToggleNine={() => setPickedNine(nine === 'front' ? 'back' : 'front')}
      />
      <SegmentedControl
        label={translate('duels.tab.cardView')}
        options={ROW_KINDS.map(value => ({
          value,
          label: translate(`duels.tab.${value}`),
        }))}
        value={rowKind}
        onChange={setRowKind}
      />
    </>
  );
}
