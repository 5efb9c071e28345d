import type {ComponentProps} from 'react';

import {TextField} from 'components/TextField';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** The stake of each bet, in whole units. `suffix` shows or picks the currency. */
export function StakeField(props: Partial<ComponentProps<typeof TextField>>) {
  return (
    <TextField
      label={translate('setup.stake.label')}
      hint={translate('setup.stake.hint')}
      keyboardType="number-pad"
      returnKeyType="done"
      {...props}
      style={useStyles().input}
    />
  );
}
