import type {LucideIcon} from 'lucide-react-native';
import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  Platform,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TONES, useTheme, type Tone} from 'theme';

import {useStyles} from './styles';

type Props = {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** A control at the right end. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A message that stays in the layout for as long as its state holds. */
export function Banner({icon, message, tone = 'gold', children, style}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {background, content} = TONES[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon icon={icon} size={16} color={content} />
      <Text
        aria-live="polite"
        variant="caption"
        color={content}
        style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}
