import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {IconButton} from 'components/IconButton';
import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {spacing} from 'theme';

import {useStyles} from './styles';

const SLIDE = {duration: 220, easing: Easing.out(Easing.cubic)};
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export type SheetPanelProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const {height: hiddenOffset} = useWindowDimensions();
  const offset = useSharedValue(hiddenOffset);

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  function slideOut() {
    'worklet';
    offset.set(withTiming(hiddenOffset, SLIDE, () => scheduleOnRN(onClose)));
  }

  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        slideOut();
      } else {
        offset.set(withTiming(0, SLIDE));
      }
    },
  });

  const panelPosition = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const backdropOpacity = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / hiddenOffset,
  }));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropOpacity]}>
        <Pressable tabIndex={-1} onPress={slideOut} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, {paddingTop: insets.top + spacing.xl}]}>
        <Animated.View style={[styles.panel, {paddingBottom}, panelPosition]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="caption" color="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={translate('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
