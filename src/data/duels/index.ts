export {useFindDuel, usePastDuels} from './hooks';
export {cancelDuel, createDuel, joinDuel} from './requests';
export {selectDuel, selectDuelsById} from './slice';
export type {Duel, DuelGroup} from './types';
