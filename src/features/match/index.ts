// Labels and view data for a match. The watch page shares this directory, so it
// imports only the engine and its own strings: no React and no `translate`.
export * from './betLabels';
export * from './betTree';
export * from './holeLabels';
export * from './money';
export * from './names';
export * from './progress';
export * from './scoreboard';
export * from './scorecard';
export * from './settlement';
export * from './toMatch';
export type * from './types';
