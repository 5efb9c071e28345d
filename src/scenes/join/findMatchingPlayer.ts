import type {RoundPlayer} from 'data/api/types';

/** Lower case, without accents, so that "jose" matches "José". */
function simplifyName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/**
 * The unclaimed player called `displayName`. Failing that, the only player
 * whose name is its first word or starts with it, as "Sam" and "Sam Reed".
 */
export function findMatchingPlayer(
  players: RoundPlayer[],
  displayName: string,
): RoundPlayer | undefined {
  const typedName = simplifyName(displayName);
  const exactMatches = players.filter(
    ({name}) => simplifyName(name) === typedName,
  );
  const partialMatches = players.filter(
    ({name}) =>
      simplifyName(name).startsWith(`${typedName} `) ||
      typedName.startsWith(`${simplifyName(name)} `),
  );
  const matches = exactMatches.length > 0 ? exactMatches : partialMatches;
  return matches.length === 1
    ? matches.find(player => !player.isClaimed)
    : undefined;
}
