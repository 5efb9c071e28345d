import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';

import {Button} from 'components/Button';
import {ScorecardGrid} from 'components/ScorecardGrid';
import {getPlayOrder} from 'domain/nassau';
import {type DuelView, getTeamCard} from 'features/duels';
import {getNine, getScorecard, type Match, type Nine} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** One nine of the duel: each group's net, or every player's card. */
export function DuelCard({view, match}: {view: DuelView; match: Match}) {
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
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
          isExpanded
            ? getScorecard({holes, scores: view.scores}, match, nine)
            : getTeamCard(holes, match, view.ownSide, nine)
        }
        nine={nine}
        highlightedHole={match.isFinished ? null : (nextHole ?? null)}
        onToggleNine={() => setPickedNine(nine === 'front' ? 'back' : 'front')}
      />
      <Button
        label={translate(
          isExpanded ? 'duels.tab.showTeams' : 'duels.tab.showPlayers',
        )}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="plain"
        isCompact
        onPress={() => setExpanded(!isExpanded)}
        style={styles.cardToggle}
      />
    </>
  );
}
