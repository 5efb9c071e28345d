import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';

type Props<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: Value; label: string; isDisabled?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="label"
              color={isSelected ? 'onFill' : 'textSecondary'}
              numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
