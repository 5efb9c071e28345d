import {findNearestBet, getPressKey} from './betKeys';
import {getPlayOrder, isScoreEntered, SEGMENTS} from './holes';
import type {ManualPress, MatchResult, RoundInput, Score} from './types';

export const MAX_MANUAL_PRESSES = 50;

function getHolesWithAnyScore(scores: readonly Score[]): Set<number> {
  return new Set(scores.filter(isScoreEntered).map(score => score.hole));
}

/** Returns the press that the host may open on each bet, by the bet's key. */
export function getAvailablePresses(
  round: Pick<RoundInput, 'scores' | 'manualPresses'>,
  result: MatchResult,
): Map<string, ManualPress> {
  const presses = new Map<string, ManualPress>();
  if (round.manualPresses.length >= MAX_MANUAL_PRESSES) {
    return presses;
  }
  const scoredHoles = getHolesWithAnyScore(round.scores);
  const betKeys = new Set(result.bets.map(bet => bet.key));

  for (const segment of SEGMENTS) {
    const holes = getPlayOrder(result.startingHole, segment);
    const lastScoredHole = holes.filter(hole => scoredHoles.has(hole)).pop();
    const lastDecidedHole = holes
      .filter(hole => result.holeResults[hole - 1])
      .pop();
    const startHole =
      lastScoredHole && holes[holes.indexOf(lastScoredHole) + 1];
    if (!startHole) {
      continue;
    }
    for (const bet of result.bets) {
      const isPressable =
        bet.segment === segment &&
        (bet.status === 'live' || bet.closedOnHole === lastDecidedHole) &&
        !betKeys.has(getPressKey(bet.key, startHole));
      if (isPressable) {
        presses.set(bet.key, {parentKey: bet.key, startHole});
      }
    }
  }
  return presses;
}

/**
 * Returns the stored presses to delete in order to cancel a bet, by the bet's
 * key. After a score edit, a stored `parentKey` can differ from the bet's, and
 * several stored presses can be one bet.
 */
export function getCancellablePresses<Press extends ManualPress>(
  round: {scores: readonly Score[]; manualPresses: readonly Press[]},
  result: MatchResult,
): Map<string, Press[]> {
  const scoredHoles = getHolesWithAnyScore(round.scores);
  const betsByKey = new Map(result.bets.map(bet => [bet.key, bet]));
  const presses = new Map<string, Press[]>();
  for (const press of round.manualPresses) {
    const parent = findNearestBet(betsByKey, press.parentKey);
    if (parent && !scoredHoles.has(press.startHole)) {
      const key = getPressKey(parent.key, press.startHole);
      presses.set(key, [...(presses.get(key) ?? []), press]);
    }
  }
  return presses;
}
