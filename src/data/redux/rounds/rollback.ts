// A server that is restored from a backup forgets writes that it had confirmed.

import {findScore, isLaterScore} from 'data/sync/snapshot';

import type {ConfirmedRound, PendingOp} from './types';

function findLostScores(known: ConfirmedRound, current: ConfirmedRound) {
  return known.scores.filter(score => {
    const currentScore = findScore(current.scores, score);
    return !currentScore || isLaterScore(score, currentScore);
  });
}

/** `known` must date from before the request that returned `current`. */
export function isRolledBack(
  known: ConfirmedRound,
  current: ConfirmedRound,
): boolean {
  return (
    current.revision < known.revision ||
    findLostScores(known, current).length > 0
  );
}

/** Rebuilds the operations of the scores that the server lost, with their own ids and stamps. */
export function buildLostScoreOperations(
  known: ConfirmedRound,
  current: ConfirmedRound,
): PendingOp[] {
  return findLostScores(known, current).map(
    ({operationId, enteredByName: _enteredByName, ...payload}) => ({
      type: 'score',
      id: operationId,
      createdAt: payload.updatedAt,
      payload,
    }),
  );
}
