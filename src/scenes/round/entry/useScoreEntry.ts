import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {trigger as triggerHaptic} from 'react-native-haptic-feedback';

import {useAppDispatch} from 'data/redux/hooks';
import {saveTappedScore, showScoreThenSave} from 'data/tappedScore';
import {getPlayOrder, type Score} from 'domain/nassau';
import {getCurrentHole} from 'features/match';
import {
  type CellAddress,
  getCellValue,
  isSameValue,
} from 'features/scoring/cells';
import type {EditDescription} from 'features/scoring/describeEdit';
import {enterScore, type ScoreEdit} from 'features/scoring/enterScore';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useStableCallback} from 'utils/useStableCallback';

type HoleSelection = {hole: number; wasDecided: boolean};

function getHaptic(description: EditDescription | null) {
  if (!description) {
    return 'impactLight';
  }
  return description.hasNewPress
    ? 'notificationWarning'
    : 'notificationSuccess';
}

function announceEdit(description: EditDescription | null) {
  triggerHaptic(getHaptic(description));
  if (description) {
    AccessibilityInfo.announceForAccessibility(
      [description.headline, description.detail].filter(Boolean).join('. '),
    );
  }
}

export type ScoreEntry = ReturnType<typeof useScoreEntry>;

/** The state of score entry: the hole shown, the open stepper and the latest edit. */
export function useScoreEntry() {
  const dispatch = useAppDispatch();
  const {round, match} = useLoadedRound();
  const [selection, setSelection] = useState<HoleSelection | null>(null);
  const [stepperCell, setStepperCell] = useState<CellAddress | null>(null);
  const [lastEdit, setLastEdit] = useState<ScoreEdit | null>(null);

  const isDecided = (hole: number) =>
    Boolean(match.result.holeResults[hole - 1]);

  // An undecided hole stays selected only until it is decided, on any phone.
  const shownHole =
    selection && (selection.wasDecided || !isDecided(selection.hole))
      ? selection.hole
      : getCurrentHole(round.scores, match.result);
  const playOrder = getPlayOrder(round.startingHole);
  const shownIndex =
    shownHole === null ? playOrder.length : playOrder.indexOf(shownHole);
  const isComplete = playOrder.every(isDecided);

  const showHole = useStableCallback((hole: number | undefined) => {
    saveTappedScore();
    setLastEdit(null);
    setSelection(
      hole === undefined ? null : {hole, wasDecided: isDecided(hole)},
    );
  });

  function updateSelection({score: {hole}, isHoleDecided}: ScoreEdit) {
    if (!isHoleDecided) {
      setSelection({hole, wasDecided: false});
    } else if (selection?.hole === hole && !selection.wasDecided) {
      setSelection(null);
    }
  }

  function applyScore(score: Score, {isUndoable}: {isUndoable: boolean}) {
    showScoreThenSave(score, () => {
      const edit = dispatch(enterScore(round.id, score));
      if (edit) {
        setLastEdit(isUndoable ? edit : null);
        updateSelection(edit);
        announceEdit(edit.description);
      }
    });
  }

  const saveScore = useStableCallback((score: Score) => {
    if (stepperCell) {
      setStepperCell(null);
    }
    applyScore(score, {isUndoable: true});
  });

  // Once another phone overwrites the cell, Undo would discard that phone's score.
  const undoableEdit =
    lastEdit &&
    isSameValue(lastEdit.score, getCellValue(round.scores, lastEdit.score))
      ? lastEdit
      : null;

  const undo = useStableCallback(() => {
    if (undoableEdit) {
      applyScore(undoableEdit.replacedScore, {isUndoable: false});
    }
  });

  return {
    /** Null once every hole is decided and none is selected. */
    shownHole,
    isComplete,
    hasPreviousHole: shownIndex > 0,
    hasNextHole: isComplete || shownIndex < playOrder.length - 1,
    stepperCell,
    editDescription: undoableEdit?.description ?? null,
    showHole,
    showPreviousHole: useStableCallback(() =>
      showHole(playOrder[shownIndex - 1]),
    ),
    showNextHole: useStableCallback(() => showHole(playOrder[shownIndex + 1])),
    openStepper: useStableCallback((playerId: string, hole: number) =>
      setStepperCell({playerId, hole}),
    ),
    closeStepper: () => setStepperCell(null),
    saveScore,
    undo,
  };
}
