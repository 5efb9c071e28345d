export * from './createStyles';
export * from './ThemeProvider';
export * from './tokens';
export * from './tones';
