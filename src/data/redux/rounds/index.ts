import {roundActions} from './slice';

export {loadRound, removeRound} from './archive';
export * from './hooks';
export {
  fetchSnapshot,
  getRoundQueryKey,
  joinRound,
  refreshRound,
  releasePlayer,
  setMemberMuted,
  watchRound,
} from './requests';
export * from './selectors';
export type {RoundSummary} from './summary';
export type {
  Notice,
  Round,
  RoundChanges,
  RoundSetup,
  ScoreChange,
} from './types';
export * from './writes';

export const {dismissNotice, roundRemoved} = roundActions;
