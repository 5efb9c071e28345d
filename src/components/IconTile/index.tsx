import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {TONES, useTheme, type Tone} from 'theme';

import {useStyles} from './styles';

type Props = {icon: LucideIcon; tone?: Tone; size?: number};

/** An icon on a tinted rounded square. */
export function IconTile({icon, tone = 'gold', size = 44}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {background, content} = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon icon={icon} size={size * 0.46} color={content} />
    </View>
  );
}
