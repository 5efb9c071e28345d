import {findScore} from 'data/sync/snapshot';
import type {Score} from 'domain/nassau';

import type {ConfirmedRound, Notice, PendingOp, ScoreChange} from './types';

/** Lists what `current` tells the user that `previous` did not. */
export function findSnapshotNotices(
  previous: ConfirmedRound,
  current: ConfirmedRound,
): Notice[] {
  const notices: Notice[] = [];
  const changes = current.termChanges.filter(
    change => change.revision > previous.revision,
  );
  if (changes.length > 0 && current.membership?.role !== 'host') {
    notices.push({
      id: `terms:${current.revision}`,
      kind: 'termsChanged',
      changes,
    });
  }
  const knownIds = previous.lateScores.map(score => score.operationId);
  const scores = current.lateScores.filter(
    score => !knownIds.includes(score.operationId),
  );
  if (scores.length > 0) {
    notices.push({id: `late:${current.revision}`, kind: 'lateScores', scores});
  }
  return notices;
}

export function findScoreChanges(
  settledScores: readonly Score[],
  {scores}: ConfirmedRound,
): ScoreChange[] {
  return scores
    .map(current => ({
      settled: findScore(settledScores, current) ?? null,
      current,
    }))
    .filter(
      ({settled, current}) =>
        current.gross !== (settled?.gross ?? null) ||
        current.isPickedUp !== (settled?.isPickedUp ?? false),
    );
}

/** Adds a refusal. Writes of one type that are refused for one reason share a notice. */
export function addRefusal(
  notices: Notice[],
  operation: PendingOp,
  code: string,
): Notice[] {
  const id = `refused:${operation.type}:${code}`;
  const existing = notices.find(notice => notice.id === id);
  const holes = new Set(existing?.kind === 'refused' ? existing.holes : []);
  if (operation.type === 'score') {
    holes.add(operation.payload.hole);
  }
  return [
    ...notices.filter(notice => notice !== existing),
    {
      id,
      kind: 'refused',
      writeType: operation.type,
      code,
      holes: [...holes].sort((a, b) => a - b),
    },
  ];
}
