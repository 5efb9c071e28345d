import {useCallback, useState} from 'react';
import {View} from 'react-native';

import {getAvailablePresses} from 'domain/nassau';
import {getShortName, sortBySide} from 'features/match';
import {getCellValue, PICKED_UP} from 'features/scoring/cells';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {findSkippedScores} from 'features/scoring/skippedScores';
import {useStableCallback} from 'utils/useStableCallback';

import {PressChooser} from '../presses/PressChooser';
import {useDensity} from '../useDensity';
import {CompletePanel} from './CompletePanel';
import {EditFeedback} from './EditFeedback';
import {HoleHeader} from './HoleHeader';
import {KeyRow} from './KeyRow';
import type {KeyValue} from './ScoreKey';
import {SkippedScoresLink} from './SkippedScoresLink';
import {StepperSheet} from './StepperSheet';
import type {ScoreEntry} from './useScoreEntry';

type Props = {
  entry: ScoreEntry;
  /** Offered once every hole is decided. */
  onFinish?: () => void;
};

/** Messages sit above the keys, so that the keys never move under a thumb. */
export function EntryPanel({entry, onFinish}: Props) {
  const density = useDensity();
  const {round, match} = useLoadedRound();
  const [isChoosingPress, setChoosingPress] = useState(false);
  const choosePress = useCallback(() => setChoosingPress(true), []);

  const {editDescription} = entry;
  const hole = round.holes.find(({number}) => number === entry.shownHole);
  const skipped = findSkippedScores(round.scores, match, entry.shownHole);
  const isHost = round.role === 'host';

  const handleKeyPress = useStableCallback(
    (playerId: string, key: KeyValue) => {
      if (!hole) {
        return;
      }
      if (key === 'more') {
        entry.openStepper(playerId, hole.number);
        return;
      }
      const value =
        key === 'pickedUp' ? PICKED_UP : {gross: key, isPickedUp: false};
      entry.saveScore({playerId, hole: hole.number, ...value});
    },
  );

  return (
    <View>
      {skipped && (
        <SkippedScoresLink
          message={skipped.message}
          onPress={() => entry.showHole(skipped.hole)}
        />
      )}
      {editDescription && (
        <EditFeedback
          key={editDescription.headline}
          description={editDescription}
          onUndo={entry.undo}
        />
      )}
      {hole ? (
        <>
          <HoleHeader
            hole={hole}
            hasPrevious={entry.hasPreviousHole}
            hasNext={entry.hasNextHole}
            onPrevious={entry.showPreviousHole}
            onNext={entry.showNextHole}
            canPress={
              isHost && getAvailablePresses(round, match.result).size > 0
            }
            onPress={isHost && !entry.isComplete ? choosePress : undefined}
            onFinish={entry.isComplete ? onFinish : undefined}
          />
          <View>
            {sortBySide(match.players).map(player => (
              <KeyRow
                key={player.id}
                {...getCellValue(round.scores, {
                  playerId: player.id,
                  hole: hole.number,
                })}
                player={player}
                shortName={getShortName(player, match.players)}
                hole={hole}
                strokeCount={
                  match.result.strokesByPlayer[player.id]?.[hole.number - 1] ??
                  0
                }
                density={density}
                onKeyPress={handleKeyPress}
              />
            ))}
          </View>
        </>
      ) : (
        <CompletePanel
          onPrevious={entry.showPreviousHole}
          onFinish={onFinish}
        />
      )}
      {entry.stepperCell && (
        <StepperSheet
          cell={entry.stepperCell}
          onSave={entry.saveScore}
          onClose={entry.closeStepper}
        />
      )}
      {isChoosingPress && (
        <PressChooser onClose={() => setChoosingPress(false)} />
      )}
    </View>
  );
}
