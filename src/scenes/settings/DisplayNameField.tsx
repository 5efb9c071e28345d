import {useState} from 'react';

import {TextField} from 'components/TextField';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectDisplayName, setDisplayName} from 'data/redux/preferencesSlice';
import {personNameSchema} from 'features/setup/fieldSchemas';
import {translate} from 'i18n';

/** Saves as it is typed. Unlike in Join, the name may be empty here. */
export function DisplayNameField() {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(useAppSelector(selectDisplayName));
  const [error, setError] = useState<string>();

  function changeText(newText: string) {
    const name =
      newText.trim() === '' ? null : personNameSchema.safeParse(newText);
    setText(newText);
    setError(name?.error?.issues[0]?.message);
    if (!name?.error) {
      dispatch(setDisplayName(name?.data ?? ''));
    }
  }

  return (
    <TextField
      label={translate('settings.displayName')}
      hint={translate('settings.displayNameHint')}
      placeholder={translate('join.name')}
      value={text}
      error={error}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeText}
    />
  );
}
