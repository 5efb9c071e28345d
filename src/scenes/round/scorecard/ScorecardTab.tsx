import {useEffect} from 'react';
import {View} from 'react-native';

import {getCurrentHole} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';

import {Dock} from '../Dock';
import {EntryPanel} from '../entry/EntryPanel';
import {useScoreEntry} from '../entry/useScoreEntry';
import {useFinishRound} from '../finish/FinishProvider';
import {ResultDock} from '../finish/ResultDock';
import type {RoundTarget} from '../useRoundViewModel';
import {CardAge} from './CardAge';
import {CardView} from './CardView';
import {useStyles} from './styles';

function EditableScorecard({target}: {target: RoundTarget}) {
  const {round} = useLoadedRound();
  const requestFinish = useFinishRound();
  const entry = useScoreEntry();
  const {showHole} = entry;

  useEffect(() => showHole(target.hole), [showHole, target]);

  return (
    <>
      <CardView
        highlightedHole={entry.shownHole}
        hasChart={round.format === 'singles' || entry.shownHole === null}
        onHolePress={showHole}
        onCellPress={entry.openStepper}
      />
      <Dock>
        <EntryPanel
          entry={entry}
          onFinish={round.role === 'host' ? requestFinish : undefined}
        />
      </Dock>
    </>
  );
}

function ReadOnlyScorecard() {
  const {round, match} = useLoadedRound();
  const currentHole = getCurrentHole(round.scores, match.result);
  return (
    <>
      <CardView
        highlightedHole={match.isFinished ? null : currentHole}
        hasChart
      />
      {match.isFinished ? <ResultDock /> : <CardAge />}
    </>
  );
}

export function ScorecardTab({target}: {target: RoundTarget}) {
  const styles = useStyles();
  const {round} = useLoadedRound();
  return (
    <View style={styles.tab}>
      {round.canScore ? (
        <EditableScorecard target={target} />
      ) : (
        <ReadOnlyScorecard />
      )}
    </View>
  );
}
