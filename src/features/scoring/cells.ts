import {findScore} from 'data/sync/snapshot';
import type {Score} from 'domain/nassau';

export const MIN_GROSS = 1;
export const MAX_GROSS = 15;

export type CellValue = Pick<Score, 'gross' | 'isPickedUp'>;
export type CellAddress = Pick<Score, 'playerId' | 'hole'>;

export const CLEARED: CellValue = {gross: null, isPickedUp: false};
export const PICKED_UP: CellValue = {gross: null, isPickedUp: true};

export function getCellValue(
  scores: readonly Score[],
  address: CellAddress,
): CellValue {
  const {gross, isPickedUp} = findScore(scores, address) ?? CLEARED;
  return {gross, isPickedUp};
}

export function isSameValue(a: CellValue, b: CellValue): boolean {
  return a.gross === b.gross && a.isPickedUp === b.isPickedUp;
}
