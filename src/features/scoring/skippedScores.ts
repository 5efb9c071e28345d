import {getPlayOrder, isScoreEntered, type Score} from 'domain/nassau';
import {
  getLastScoredHole,
  getShortName,
  joinNames,
  type Match,
} from 'features/match';
import {translate} from 'i18n';

import {getCellValue} from './cells';

export type SkippedScores = {hole: number; message: string};

/**
 * Names the first undecided hole that the group or the entry panel has passed,
 * such as "Hole 2 needs Sam". `shownHole` itself is never named.
 */
export function findSkippedScores(
  scores: readonly Score[],
  {result, players}: Match,
  shownHole: number | null,
): SkippedScores | null {
  const playOrder = getPlayOrder(result.startingHole);
  const lastScoredHole = getLastScoredHole(scores, result.startingHole);
  const furthestIndex = Math.max(
    playOrder.findIndex(hole => hole === lastScoredHole),
    playOrder.findIndex(hole => hole === shownHole),
  );
  const [hole, ...laterHoles] = playOrder.filter(
    (other, index) =>
      index < furthestIndex &&
      other !== shownHole &&
      !result.holeResults[other - 1],
  );
  if (hole === undefined) {
    return null;
  }
  const missingNames = players
    .filter(
      player =>
        !isScoreEntered(getCellValue(scores, {playerId: player.id, hole})),
    )
    .map(player => getShortName(player, players));
  const first = translate('round.entry.skipped', {
    hole,
    names:
      missingNames.length === players.length
        ? translate('round.entry.everyone')
        : joinNames(missingNames),
  });
  return {
    hole,
    message:
      laterHoles.length === 0
        ? first
        : translate('round.entry.moreSkipped', {
            first,
            count: laterHoles.length,
          }),
  };
}
