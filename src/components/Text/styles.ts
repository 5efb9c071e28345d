import type {TextStyle} from 'react-native';

import {createStyles, typography, type ColorName} from 'theme';

export const useVariantStyles = createStyles(() => typography);

export const useColorStyles = createStyles(
  ({colors}) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, {color}]),
    ) as Record<ColorName, TextStyle>,
);

export const useAlignStyles = createStyles(() => ({
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
}));
