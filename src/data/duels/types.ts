import type {Schemas} from 'data/api/types';

export type Duel = Schemas['DuelSnapshot'];
export type DuelGroup = Schemas['DuelGroup'];
export type LinkedDuel = Duel & {sideB: DuelGroup};
export type DuelEvent = Schemas['DuelEvent'];

/** A round's link to its duel. */
export type DuelLink = Schemas['DuelSummary'];
