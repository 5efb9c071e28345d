import {useState} from 'react';
import {useWatch} from 'react-hook-form';

import {Chip, ChipRow} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useAppSelector} from 'data/redux/hooks';
import {selectSavedCourses, type SavedCourse} from 'data/redux/savedSetupSlice';
import {translate} from 'i18n';
import {normalizeName} from 'utils/names';

import {isSameCard, PLACEHOLDER_CARD, toCardText} from '../card';
import {isSameName} from '../fieldSchemas';
import {useRoundFormContext} from '../roundForm';

const MAX_CHIP_COUNT = 20;

/** Saved courses, narrowed by the typed name. Picking one fills the name and the card. */
export function SavedCourses() {
  const courses = useAppSelector(selectSavedCourses);
  const {control, setField} = useRoundFormContext();
  const [courseName, card] = useWatch({control, name: ['courseName', 'card']});
  const [courseToConfirm, setCourseToConfirm] = useState<SavedCourse>();

  if (courses.length === 0) {
    return null;
  }

  const hasCard = (course: SavedCourse) =>
    isSameCard(card, toCardText(course.holes));
  const isSelected = (course: SavedCourse) =>
    isSameName(course.name, courseName) && hasCard(course);
  const query = normalizeName(courseName).toLowerCase();
  const matches = courses.filter(({name}) =>
    name.toLowerCase().includes(query),
  );
  const shownCourses =
    matches.length === 0 || courses.some(isSelected) ? courses : matches;

  function applyCourse(course: SavedCourse) {
    setCourseToConfirm(undefined);
    setField('courseName', course.name);
    setField('card', toCardText(course.holes));
  }

  function selectCourse(course: SavedCourse) {
    if (isSameCard(card, PLACEHOLDER_CARD) || courses.some(hasCard)) {
      applyCourse(course);
    } else {
      setCourseToConfirm(course);
    }
  }

  return (
    <>
      <ChipRow label={translate('setup.course.saved')}>
        {shownCourses.slice(0, MAX_CHIP_COUNT).map(course => (
          <Chip
            key={course.name}
            label={course.name}
            isSelected={isSelected(course)}
            onPress={() => selectCourse(course)}
          />
        ))}
      </ChipRow>
      {courseToConfirm && (
        <ConfirmSheet
          isOpen
          title={translate('setup.course.replaceTitle', {
            name: courseToConfirm.name,
          })}
          message={translate('setup.course.replaceMessage')}
          confirmLabel={translate('setup.course.replaceConfirm')}
          onConfirm={() => applyCourse(courseToConfirm)}
          onCancel={() => setCourseToConfirm(undefined)}
        />
      )}
    </>
  );
}
