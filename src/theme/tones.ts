import type {ColorName} from './tokens';

/** Background and text colour pairs that keep a 4.5:1 contrast in both themes. */
export const TONES = {
  neutral: {background: 'control', content: 'textSecondary'},
  accent: {background: 'accentTint', content: 'accentText'},
  accentSolid: {background: 'accent', content: 'onFill'},
  sideA: {background: 'sideATint', content: 'sideAText'},
  sideASolid: {background: 'sideA', content: 'onFill'},
  sideB: {background: 'sideBTint', content: 'sideBText'},
  sideBSolid: {background: 'sideB', content: 'onFill'},
  gold: {background: 'goldTint', content: 'gold'},
  success: {background: 'successTint', content: 'success'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

export type Tone = keyof typeof TONES;
