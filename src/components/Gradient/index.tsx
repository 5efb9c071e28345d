import {memo, useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import {useTheme, type ColorName} from 'theme';

import {useStyles} from './styles';

type Props = {
  from: ColorName;
  to: ColorName;
  /** Returns to `from` at the far end, with `to` in the middle. */
  isMirrored?: boolean;
};

/** Fills its parent from left to right. The parent clips it with `overflow`. */
export const Gradient = memo(function GradientFill({
  from,
  to,
  isMirrored,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const id = useId();
  const stops = isMirrored ? [from, to, from] : [from, to];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0.35">
            {stops.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={colors[color]}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

/** A crimson light that fades out from the top centre of its parent. */
export function Glow() {
  const styles = useStyles();
  const {name, colors} = useTheme();
  const id = useId();
  const peakOpacity = name === 'dark' ? 0.42 : 0.14;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="50%" cy="0%" fx="50%" fy="0%" r="70%">
            <Stop
              offset={0}
              stopColor={colors.accent}
              stopOpacity={peakOpacity}
            />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
