import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {Touchable} from 'components/Touchable';

import {THUMB_TRAVEL, useStyles} from './styles';

type Props = {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
};

export function Switch({label, value, isDisabled, onChange}: Props) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 140})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}
