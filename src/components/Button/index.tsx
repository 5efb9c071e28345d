import type {LucideIcon} from 'lucide-react-native';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTheme, type ColorName} from 'theme';

import {useStyles} from './styles';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'accentText',
  gold: 'gold',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** A 44-point pill, for actions inside a card or a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  'aria-label': accessibleName = label,
  style,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  const isLarge = variant === 'primary' && !isCompact;
  const labelVariant = isLarge ? 'heading' : 'strong';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}>
      {isLarge && (
        <View style={styles.gradientClip}>
          <Gradient from="accentDeep" to="accentBright" isMirrored />
        </View>
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!isLoading && icon && (
          <Icon icon={icon} color={color} size={isCompact ? 16 : 20} />
        )}
        <Text
          variant={isCompact ? 'label' : labelVariant}
          color={color}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
