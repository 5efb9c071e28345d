import type {LucideIcon} from 'lucide-react-native';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TONES, useTheme, type Tone} from 'theme';

import {useStyles} from './styles';

type Props = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

export function Pill({label, tone = 'neutral', icon, style}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {background, content} = TONES[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <Text variant="label" color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
