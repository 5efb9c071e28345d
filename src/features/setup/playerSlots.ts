import type {Side} from 'domain/nassau';
import {normalizeName} from 'utils/names';

import {isSameName} from './fieldSchemas';

export type RoundFormat = 'singles' | 'fourball';

export type PlayerText = {id: string; name: string; handicap: string};

/**
 * The form always holds four slots, so that changing the format loses no text.
 * Sides alternate, which makes Singles the first two.
 */
export const SLOT_COUNT = 4;

export function getPlayerCount(format: RoundFormat): number {
  return format === 'singles' ? 2 : 4;
}

/** The slots in use, in display order: side A, then side B. */
export function getSlotIndexes(format: RoundFormat): number[] {
  return format === 'singles' ? [0, 1] : [0, 2, 1, 3];
}

export function getSlotSide(slotIndex: number): Side {
  return slotIndex % 2 === 0 ? 'A' : 'B';
}

/** Gives the first player the next partner. Three swaps restore the order. */
export function swapPartners(players: PlayerText[]): PlayerText[] {
  return [...players.slice(0, 1), ...players.slice(3), ...players.slice(1, 3)];
}

/** The slot that holds `name` and a handicap. */
export function findSlotByName(
  players: PlayerText[],
  format: RoundFormat,
  name: string,
): number | undefined {
  return getSlotIndexes(format).find(
    index =>
      isSameName(players[index]?.name ?? '', name) &&
      players[index]?.handicap !== '',
  );
}

/**
 * The slot that a remembered player can fill without replacing typed text: one
 * whose name is the start of theirs, or else the first empty one.
 */
export function findOpenSlot(
  players: PlayerText[],
  format: RoundFormat,
  name: string,
): number | undefined {
  const getTypedName = (index: number) =>
    normalizeName(players[index]?.name ?? '').toLowerCase();
  const openIndexes = getSlotIndexes(format).filter(
    index =>
      players[index]?.handicap === '' &&
      name.toLowerCase().startsWith(getTypedName(index)),
  );
  return (
    openIndexes.find(index => getTypedName(index) !== '') ?? openIndexes[0]
  );
}
