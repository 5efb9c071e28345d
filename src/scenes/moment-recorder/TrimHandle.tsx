import {View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {formatDuration} from 'utils/duration';

import {useStyles} from './trimStyles';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP_SECONDS = 1;

type Props = {
  edge: 'start' | 'end';
  label: string;
  seconds: number;
  minSeconds: number;
  maxSeconds: number;
  pointsPerSecond: number;
  onChange: (seconds: number) => void;
};

export function TrimHandle({
  edge,
  label,
  seconds,
  minSeconds,
  maxSeconds,
  pointsPerSecond,
  onChange,
}: Props) {
  const styles = useStyles();
  const dragOriginSeconds = useSharedValue(0);

  function moveTo(targetSeconds: number) {
    onChange(Math.min(maxSeconds, Math.max(minSeconds, targetSeconds)));
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveTo(seconds + direction * ACCESSIBILITY_STEP_SECONDS);
  }

  const drag = usePanGesture({
    activeOffsetX: [-2, 2],
    onBegin: () => dragOriginSeconds.set(seconds),
    onUpdate: event =>
      scheduleOnRN(
        moveTo,
        dragOriginSeconds.get() + event.translationX / pointsPerSecond,
      ),
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={Math.round(minSeconds)}
        aria-valuemax={Math.round(maxSeconds)}
        aria-valuenow={Math.round(seconds)}
        aria-valuetext={formatDuration(seconds)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[
          styles.handleTarget,
          styles[`${edge}Target`],
          {left: seconds * pointsPerSecond},
        ]}>
        <View style={[styles.handle, styles[`${edge}Handle`]]}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}
