import {isScoreEntered, type Score} from 'domain/nassau';

export const MIN_GROSS = 1;
export const MAX_GROSS = 15;

export type CellValue = Pick<Score, 'gross' | 'isPickedUp'>;
export type CellAddress = Pick<Score, 'playerId' | 'hole'>;

export const CLEARED: CellValue = {gross: null, isPickedUp: false};
export const PICKED_UP: CellValue = {gross: null, isPickedUp: true};

function isAtAddress(score: CellAddress, {playerId, hole}: CellAddress) {
  return score.playerId === playerId && score.hole === hole;
}

export function findScore<Cell extends Score>(
  scores: readonly Cell[],
  address: CellAddress,
): Cell | undefined {
  return scores.find(score => isAtAddress(score, address));
}

export function getCellValue(
  scores: readonly Score[],
  address: CellAddress,
): CellValue {
  const {gross, isPickedUp} = findScore(scores, address) ?? CLEARED;
  return {gross, isPickedUp};
}

export function hasScore(scores: readonly Score[], address: CellAddress) {
  return isScoreEntered(getCellValue(scores, address));
}

export function isSameValue(a: CellValue, b: CellValue): boolean {
  return a.gross === b.gross && a.isPickedUp === b.isPickedUp;
}

export function replaceScore(scores: readonly Score[], score: Score): Score[] {
  return [...scores.filter(other => !isAtAddress(other, score)), score];
}
