import type {LucideIcon} from 'lucide-react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';

import {useStyles} from './styles';

type Props = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'square' | 'circle' | 'accent';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onFill' : 'text',
  isDisabled,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}>
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}
