import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {FieldError} from 'components/FieldError';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';
import {toTextFieldProps} from 'utils/forms';

import {useRoundFormContext} from '../roundForm';
import {useStyles} from './styles';

type Props = {
  slotIndex: number;
  /** The player's position on screen, from 1. */
  number: number;
  nextSlotIndex: number | undefined;
};

export function PlayerRow({slotIndex, number, nextSlotIndex}: Props) {
  const styles = useStyles();
  const {control, setFocus} = useRoundFormContext();
  const name = toTextFieldProps(
    useController({
      control,
      name: `players.${slotIndex}.name`,
      // A change here can also resolve another player's duplicate name.
      rules: {deps: 'players'},
    }),
  );
  const handicap = toTextFieldProps(
    useController({control, name: `players.${slotIndex}.handicap`}),
  );
  const isLastRow = nextSlotIndex === undefined;

  // An empty `error` marks a field; the messages go below, across the full row.
  return (
    <View style={styles.playerFields}>
      <View style={styles.playerRow}>
        <TextField
          {...name}
          error={name.error && ''}
          label={translate('setup.players.nameLabel', {number})}
          isLabelHidden
          placeholder={translate('setup.players.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`players.${slotIndex}.handicap`)}
          containerStyle={styles.fill}
        />
        <TextField
          {...handicap}
          error={handicap.error && ''}
          label={translate('setup.players.handicapLabel', {number})}
          isLabelHidden
          placeholder={translate('setup.players.handicapRange')}
          keyboardType="decimal-pad"
          returnKeyType={isLastRow ? 'done' : 'next'}
          submitBehavior={isLastRow ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={() => {
            if (!isLastRow) {
              setFocus(`players.${nextSlotIndex}.name`);
            }
          }}
          containerStyle={styles.handicapColumn}
        />
      </View>
      <FieldError message={name.error} />
      <FieldError message={handicap.error} />
    </View>
  );
}
