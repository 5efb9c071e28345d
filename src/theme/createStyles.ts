import {StyleSheet} from 'react-native';

import {useTheme, type Theme} from './ThemeProvider';
import type {ThemeName} from './tokens';

/** Returns a hook for a themed style sheet, which is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByTheme[theme.name] ??= StyleSheet.create(
      buildStyles(theme),
    ));
  };
}
