import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {Touchable} from 'components/Touchable';
import {useTheme} from 'theme';

import {BUTTON_SIZE, useStyles} from './styles';

const RING_WIDTH = 5;
const CENTER = BUTTON_SIZE / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

type Props = {
  /** Read by screen readers. */
  label: string;
  isRecording: boolean;
  /** The fraction of a countdown that remains, drawn as an arc from the top. */
  remainingFraction?: number;
  isDisabled?: boolean;
  onPress: () => void;
};

/** The shutter: a disc to start, a square to stop. */
export function RecordButton({
  label,
  isRecording,
  remainingFraction,
  isDisabled,
  onPress,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isCountingDown = remainingFraction !== undefined;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <View aria-hidden style={styles.ring}>
        <Svg width={BUTTON_SIZE} height={BUTTON_SIZE}>
          <Circle
            {...RING}
            stroke={colors.onFill}
            strokeOpacity={isCountingDown ? 0.3 : 1}
          />
          {isCountingDown && (
            <Circle
              {...RING}
              stroke={colors.gold}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH, RING_LENGTH]}
              strokeDashoffset={RING_LENGTH * (remainingFraction - 1)}
            />
          )}
        </Svg>
      </View>
      <View style={isRecording ? styles.stopSquare : styles.startDisc} />
    </Touchable>
  );
}
