import {useEffect, useRef, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PEAK_SCALE = 1.16;

type Props = {value: string; children: ReactNode};

/** Swells once whenever `value` changes. Reanimated skips it under reduced motion. */
export function Pulse({value, children}: Props) {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);

  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, {duration: 120}),
          withTiming(1, {duration: 220}),
        ),
      );
    }
  }, [scale, value]);

  const style = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return <Animated.View style={style}>{children}</Animated.View>;
}
