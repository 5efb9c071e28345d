export {useDuelLookup, useFindDuel, usePastDuels} from './hooks';
export {cancelDuel, createDuel, joinDuel} from './requests';
export {selectDuelRoundId} from './selectors';
export {selectDuel, selectDuelsById} from './slice';
export type {Duel} from './types';
