import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';

type Props = {
  label: string;
  detail?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function Chip({label, detail, isSelected, isDisabled, onPress}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={16} color="gold" />}
      <Text
        variant="label"
        color={isSelected ? 'gold' : 'text'}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

/** One scrolling line of chips that runs to the edges of a `Card`. */
export function ChipRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      role="group"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}
