import {useController} from 'react-hook-form';

import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';
import {toTextFieldProps} from 'utils/forms';

import {useRoundFormContext} from '../roundForm';
import {CardField} from './CardField';
import {SavedCourses} from './SavedCourses';
import {StartingHoleField} from './StartingHoleField';

type Props = {isStartingHoleLocked?: boolean};

export function CourseSection({isStartingHoleLocked}: Props) {
  const {control} = useRoundFormContext();
  const courseName = useController({control, name: 'courseName'});
  return (
    <Card title={translate('setup.course.title')}>
      <TextField
        {...toTextFieldProps(courseName)}
        label={translate('setup.course.name')}
        placeholder={translate('setup.course.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SavedCourses />
      <CardField />
      <Divider />
      <StartingHoleField isLocked={isStartingHoleLocked} />
    </Card>
  );
}
