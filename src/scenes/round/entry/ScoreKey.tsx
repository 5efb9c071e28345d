import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Side} from 'domain/nassau';

import {KEY_GAP, useStyles} from './styles';

/** A gross, a pick-up, or the key that opens the stepper. */
export type KeyValue = number | 'pickedUp' | 'more';

type Props = {
  value: KeyValue;
  /** Null draws the "more" icon. */
  text: string | null;
  label: string;
  side: Side;
  isSelected: boolean;
  isPar?: boolean;
  onPress: (value: KeyValue) => void;
};

export const ScoreKey = memo(function ScoreKeyView({
  value,
  text,
  label,
  side,
  isSelected,
  isPar,
  onPress,
}: Props) {
  const styles = useStyles();
  const idleColor = typeof value === 'number' ? 'text' : 'textSecondary';
  return (
    <Touchable
      role={value === 'more' ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={value === 'more' ? undefined : isSelected}
      hitSlop={KEY_GAP / 2}
      onPress={() => onPress(value)}
      style={[
        styles.key,
        isPar && styles.parKey,
        isSelected && styles[`selectedKey${side}`],
      ]}>
      {text === null ? (
        <Icon icon={Ellipsis} color="textSecondary" />
      ) : (
        <Text
          variant="heading"
          color={isSelected ? 'onFill' : idleColor}
          style={styles.keyText}>
          {text}
        </Text>
      )}
    </Touchable>
  );
});
