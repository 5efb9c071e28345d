import type {LucideIcon} from 'lucide-react-native';

import {useTheme, type ColorName} from 'theme';

type Props = {icon: LucideIcon; size?: number; color?: ColorName};

/** A decorative icon. The control around it carries the label. */
export function Icon({icon: Glyph, size = 20, color = 'text'}: Props) {
  const {colors} = useTheme();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={2.25} />
  );
}
