import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import {useImperativeHandle, useState} from 'react';
import {useController} from 'react-hook-form';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {ListRow} from 'components/ListRow';
import {HOLE_NUMBERS} from 'domain/nassau';
import {translate} from 'i18n';

import {findCardProblems, isSameCard, PLACEHOLDER_CARD, sumPars} from '../card';
import {useRoundFormContext} from '../roundForm';
import {CardEditor, type CellPosition} from './CardEditor';
import {CardPreview} from './CardPreview';

const MAX_SHOWN_PROBLEMS = 3;

/** The course's pars and stroke indexes: a compact card that opens into an editor. */
export function CardField() {
  const {control} = useRoundFormContext();
  const {field} = useController({control, name: 'card'});
  const [isEditing, setEditing] = useState(false);
  const [requestedFocus, setRequestedFocus] = useState<CellPosition | null>(
    null,
  );
  const card = field.value;
  const problems = findCardProblems(card);

  // The form calls `focus` when this is its first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus() {
      const [problem] = problems;
      const holeNumber = problem?.holeNumbers[0];
      setEditing(true);
      if (problem && holeNumber) {
        setRequestedFocus({row: problem.row, holeNumber});
      }
    },
  }));

  function toggleEditor() {
    setRequestedFocus(null);
    setEditing(!isEditing);
  }

  return (
    <>
      <ListRow
        title={translate('setup.card.totalPar', {
          par: sumPars(card, HOLE_NUMBERS),
        })}
        subtitle={translate('setup.card.holeCount')}>
        <Button
          label={translate(isEditing ? 'common.done' : 'setup.card.edit')}
          icon={isEditing ? Check : Pencil}
          variant={isEditing ? 'gold' : 'secondary'}
          isCompact
          onPress={toggleEditor}
        />
      </ListRow>
      {isEditing ? (
        <CardEditor
          card={card}
          problems={problems}
          requestedFocus={requestedFocus}
          onChange={field.onChange}
        />
      ) : (
        <CardPreview card={card} problems={problems} onPress={toggleEditor} />
      )}
      {problems.slice(0, MAX_SHOWN_PROBLEMS).map(({message}) => (
        <FieldError key={message} message={message} />
      ))}
      {isSameCard(card, PLACEHOLDER_CARD) && (
        <Banner icon={Info} message={translate('setup.card.placeholder')} />
      )}
    </>
  );
}
