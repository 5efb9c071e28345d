import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {ColorName} from 'theme';

import {useStyles} from './styles';

type Props = {
  icon: LucideIcon;
  label: string;
  /** Read by screen readers in place of `label`. */
  spokenLabel?: string;
  color?: ColorName;
};

/** A status pill that stays legible over video. Use it under the dark theme. */
export function OverlayPill({
  icon,
  label,
  spokenLabel = label,
  color = 'text',
}: Props) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={spokenLabel} style={styles.pill}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}
