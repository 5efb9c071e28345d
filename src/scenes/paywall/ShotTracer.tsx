import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';

import {useTheme} from 'theme';

import {useStyles} from './styles';

const MIN_HEIGHT = 72;
const FLIGHT_PATH = 'M34 108C110 -14 208 -26 254 92';

/** A drawing of an approach shot. It takes only the height that the text leaves free. */
export function ShotTracer() {
  const styles = useStyles();
  const {colors} = useTheme();
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.tracer}>
      {height >= MIN_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 360 120"
            preserveAspectRatio="xMidYMax meet"
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round">
            <Ellipse
              cx={262}
              cy={100}
              rx={94}
              ry={19}
              fill={colors.successTint}
            />
            <Ellipse
              cx={266}
              cy={99}
              rx={62}
              ry={11}
              fill={colors.successTint}
            />
            <Ellipse
              cx={34}
              cy={110}
              rx={30}
              ry={7}
              fill={colors.successTint}
            />
            <Path d={FLIGHT_PATH} stroke={colors.accentTint} strokeWidth={9} />
            <Path
              d={FLIGHT_PATH}
              stroke={colors.accentText}
              strokeWidth={2.5}
            />
            <Circle cx={256} cy={97} r={4} fill={colors.text} />
            <Path d="M284 98V34" stroke={colors.text} strokeWidth={2.5} />
            <Path d="M286 34l28 10-28 10z" fill={colors.gold} />
          </Svg>
        </View>
      )}
    </View>
  );
}
