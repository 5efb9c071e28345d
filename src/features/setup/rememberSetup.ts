import {
  saveCourse,
  savePlayers,
  selectSavedCourses,
} from 'data/redux/savedSetupSlice';
import type {AppThunk} from 'data/redux/store';

import {isSameCard, PLACEHOLDER_CARD, toCardText} from './card';
import {isSameName} from './fieldSchemas';
import type {RoundSetup} from './roundForm';

/** Saves the course and players for later rounds. A placeholder never replaces a saved card. */
export function rememberSetup({
  courseName,
  holes,
  players,
}: RoundSetup): AppThunk {
  return (dispatch, getState) => {
    const isSaved = selectSavedCourses(getState()).some(course =>
      isSameName(course.name, courseName),
    );
    if (!isSaved || !isSameCard(toCardText(holes), PLACEHOLDER_CARD)) {
      dispatch(saveCourse({name: courseName, holes}));
    }
    dispatch(
      savePlayers(
        players.map(({name, handicapIndex}) => ({name, handicapIndex})),
      ),
    );
  };
}
