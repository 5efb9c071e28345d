import type {ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomPadding} from './useBottomPadding';
import {useStyles} from './styles';

type Props = {
  header?: ReactNode;
  /** Actions pinned to the bottom, above the home bar and the keyboard. */
  footer?: ReactNode;
  /**
   * False when the content scrolls by itself. It then fills the screen with no
   * padding, and without a footer it pads its own end with `useBottomPadding`.
   */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Drawn behind everything, status bar included. */
  backdrop?: ReactNode;
  children: ReactNode;
};

/** The frame of a scene: safe areas, keyboard avoidance, header and footer. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  backdrop,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={{paddingTop: insets.top}}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && {paddingBottom}]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
