import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';

type Props = {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A choice with a line of explanation, which stays legible when it is disabled. */
export function RadioOption({isSelected, isDisabled, onPress, ...row}: Props) {
  const styles = useStyles();
  if (isDisabled) {
    return (
      <View
        accessible
        role="radio"
        aria-checked={false}
        aria-disabled
        style={[styles.option, styles.disabled]}>
        <ListRow {...row} titleColor="textSecondary">
          <Icon icon={Ban} color="neutralFill" size={22} />
        </ListRow>
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <ListRow {...row}>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'neutralFill'}
          size={22}
        />
      </ListRow>
    </Touchable>
  );
}

export function RadioGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}
