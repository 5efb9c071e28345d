import {Text as NativeText, type TextProps} from 'react-native';

import {MAX_FONT_SCALE, type ColorName, type TextVariant} from 'theme';

import {useAlignStyles, useColorStyles, useVariantStyles} from './styles';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  const alignStyles = useAlignStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
    />
  );
}
