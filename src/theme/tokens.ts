// Plain values with no React Native import: the watch page builds its CSS from them.

const darkColors = {
  background: '#050505',
  card: '#0E0E10',
  control: '#17181C',
  controlStrong: '#2A2C33',
  border: 'rgba(255, 255, 255, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#FFFFFF',
  textSecondary: '#A3A5AD',
  /** Text and icons on an accent or side fill. */
  onFill: '#FFFFFF',
  neutralFill: '#6B6E77',

  accent: '#C91D24',
  accentDeep: '#8F1117',
  accentBright: '#D8232A',
  accentText: '#FF6B66',
  accentTint: 'rgba(201, 29, 36, 0.2)',
  accentBorder: 'rgba(255, 107, 102, 0.45)',
  accentGlow: 'rgba(201, 29, 36, 0.35)',

  sideA: '#C91D24',
  sideADeep: '#8F1117',
  sideAText: '#FF6B66',
  sideATint: 'rgba(201, 29, 36, 0.2)',
  sideB: '#1F66D6',
  sideBDeep: '#143F85',
  sideBText: '#6FB1FF',
  sideBTint: 'rgba(31, 102, 214, 0.24)',

  gold: '#F1BE4C',
  goldTint: 'rgba(241, 190, 76, 0.14)',
  success: '#3DDC84',
  successTint: 'rgba(61, 220, 132, 0.14)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const sunlightColors: Colors = {
  ...darkColors,
  background: '#F3F2EE',
  card: '#FFFFFF',
  control: '#E9E8E3',
  controlStrong: '#C9C8C1',
  border: 'rgba(0, 0, 0, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  text: '#0B0B0D',
  textSecondary: '#53555C',
  accentText: '#B3141B',
  accentTint: 'rgba(201, 29, 36, 0.11)',
  accentBorder: 'rgba(179, 20, 27, 0.45)',
  accentGlow: 'rgba(201, 29, 36, 0.22)',
  sideAText: '#B3141B',
  sideATint: 'rgba(201, 29, 36, 0.11)',
  sideBText: '#1554B8',
  sideBTint: 'rgba(31, 102, 214, 0.12)',
  gold: '#7A5200',
  goldTint: 'rgba(241, 190, 76, 0.3)',
  success: '#0B7A3B',
  successTint: 'rgba(61, 220, 132, 0.1)',
};

export const palettes = {dark: darkColors, sunlight: sunlightColors};
export type ThemeName = keyof typeof palettes;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {control: 12, card: 18, sheet: 24, pill: 999};

/** The smallest width and height of a touch target, in points. */
export const MIN_TARGET_SIZE = 44;

/** The largest system text scale that layouts are built for. */
export const MAX_FONT_SCALE = 1.3;

export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
};

export const typography = {
  hero: {fontFamily: fonts.black, fontSize: 56, lineHeight: 66},
  display: {fontFamily: fonts.black, fontSize: 32, lineHeight: 38},
  title: {fontFamily: fonts.black, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  micro: {fontFamily: fonts.extraBold, fontSize: 11, lineHeight: 14},
} as const;

export type TextVariant = keyof typeof typography;
