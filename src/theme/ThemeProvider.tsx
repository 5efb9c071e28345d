import {createContext, useContext, type ReactNode} from 'react';

import {palettes, type Colors, type ThemeName} from './tokens';

export type Theme = {name: ThemeName; colors: Colors};

const themes: Record<ThemeName, Theme> = {
  dark: {name: 'dark', colors: palettes.dark},
  sunlight: {name: 'sunlight', colors: palettes.sunlight},
};

const ThemeContext = createContext(themes.dark);

type Props = {name: ThemeName; children: ReactNode};

/** Sets the theme of a subtree. Views drawn over video nest one with `dark`. */
export function ThemeProvider({name, children}: Props) {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
