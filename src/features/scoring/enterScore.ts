import {selectRound, setScore} from 'data/redux/rounds';
import type {AppThunk} from 'data/redux/store';
import type {Score} from 'domain/nassau';

import {getCellValue, isSameValue} from './cells';
import {describeEdit, type EditDescription} from './describeEdit';
import {selectMatch} from './selectMatch';

export type ScoreEdit = {
  score: Score;
  replacedScore: Score;
  isHoleDecided: boolean;
  /** Null while the hole is undecided and no result has changed. */
  description: EditDescription | null;
};

/** Saves `score` and returns what it changed, or null if its cell already holds it. */
export function enterScore(
  roundId: string,
  score: Score,
): AppThunk<ScoreEdit | null> {
  return (dispatch, getState) => {
    const scores = selectRound(getState(), roundId)?.scores ?? [];
    const replacedScore = {...score, ...getCellValue(scores, score)};
    const matchBefore = selectMatch(getState(), roundId);
    if (!matchBefore || isSameValue(score, replacedScore)) {
      return null;
    }
    dispatch(setScore(roundId, score));
    const match = selectMatch(getState(), roundId) ?? matchBefore;
    return {
      score,
      replacedScore,
      isHoleDecided: Boolean(match.result.holeResults[score.hole - 1]),
      description: describeEdit(matchBefore, match, score.hole),
    };
  };
}
