import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {spacing} from 'theme';
import {createEmitter} from 'utils/createEmitter';

import {useStyles} from './styles';

const KINDS = {
  success: {icon: CircleCheck, color: 'success', durationMs: 2500},
  info: {icon: Info, color: 'gold', durationMs: 5000},
  error: {icon: CircleAlert, color: 'accentText', durationMs: 6000},
} as const;

type Toast = {message: string; kind: keyof typeof KINDS};

const toasts = createEmitter<Toast>();

/** Shows `message` briefly over the current screen. An open sheet covers it. */
export function showToast(
  message: string,
  kind: Toast['kind'] = 'success',
): void {
  toasts.emit({message, kind});
}

/** Draws the latest toast. The app mounts one, above the navigator. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => toasts.subscribe(setToast), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const {durationMs} = KINDS[toast.kind];
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {icon, color} = KINDS[toast.kind];
  return (
    <View style={[styles.overlay, {top: insets.top + spacing.sm}]}>
      <Animated.View
        key={toast.message}
        entering={FadeInUp.duration(180)}
        role="status"
        style={styles.toast}>
        <Icon icon={icon} color={color} />
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}
