import type {Side} from 'domain/nassau';

import type {MatchPlayer} from './types';

const MAX_UNSHORTENED_LENGTH = 9;

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

/**
 * Shortens a long name to its first word, for narrow columns. When another of
 * `players` has that first word, it returns the last word instead.
 */
export function getShortName(
  player: MatchPlayer,
  players: readonly MatchPlayer[],
): string {
  if (player.name.length <= MAX_UNSHORTENED_LENGTH) {
    return player.name;
  }
  const words = splitWords(player.name);
  const isFirstWordShared = players.some(
    other => other.id !== player.id && splitWords(other.name)[0] === words[0],
  );
  return words[isFirstWordShared ? words.length - 1 : 0] ?? player.name;
}

export function getSideNames(
  players: readonly MatchPlayer[],
  side: Side,
): string[] {
  return players
    .filter(player => player.team === side)
    .map(player => getShortName(player, players));
}

/** "Maya", "Maya & Theo" or "Maya, Theo & Sam". */
export function joinNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), ...names.slice(-1)]
    .filter(Boolean)
    .join(' & ');
}

/** Side A's players, then side B's, each in their given order. */
export function sortBySide<Player extends MatchPlayer>(
  players: readonly Player[],
): Player[] {
  return [
    ...players.filter(player => player.team === 'A'),
    ...players.filter(player => player.team === 'B'),
  ];
}
