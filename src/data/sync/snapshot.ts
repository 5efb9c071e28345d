// Pure functions that keep a snapshot current. The watch page shares them.

import type {RoundEvent, RoundScore, RoundSnapshot} from 'data/api/types';

type Cell = Pick<RoundScore, 'playerId' | 'hole'>;
type SyncedFields = Pick<
  RoundSnapshot,
  'revision' | 'scores' | 'manualPresses' | 'cardUpdatedAt'
>;

export function isSameCell(a: Cell, b: Cell): boolean {
  return a.playerId === b.playerId && a.hole === b.hole;
}

export function findScore<Score extends Cell>(
  scores: readonly Score[],
  cell: Cell,
): Score | undefined {
  return scores.find(score => isSameCell(score, cell));
}

/** Puts `score` in its cell, keeping the order of the list. */
export function replaceScore(
  scores: RoundScore[],
  score: RoundScore,
): RoundScore[] {
  return findScore(scores, score)
    ? scores.map(other => (isSameCell(other, score) ? score : other))
    : [...scores, score];
}

/** The server's rule: the later `updatedAt` wins, then the higher operation id. */
export function isLaterScore(a: RoundScore, b: RoundScore): boolean {
  return a.updatedAt === b.updatedAt
    ? a.operationId > b.operationId
    : a.updatedAt > b.updatedAt;
}

/** Merges scores that the server has accepted, in whatever order they arrive. */
export function mergeScores(
  scores: RoundScore[],
  incomingScores: RoundScore[],
): RoundScore[] {
  return incomingScores.reduce((merged, incoming) => {
    const existing = findScore(merged, incoming);
    return existing && isLaterScore(existing, incoming)
      ? merged
      : replaceScore(merged, incoming);
  }, scores);
}

/** Takes `incoming` unless it is older, and never moves a score backwards. */
export function mergeSnapshot<Snapshot extends SyncedFields>(
  current: Snapshot,
  incoming: Snapshot,
): Snapshot {
  return incoming.revision < current.revision
    ? current
    : {...incoming, scores: mergeScores(current.scores, incoming.scores)};
}

/** Whether `event` is the one write that follows `revision`. */
function isNextWrite(revision: number, event: RoundEvent): boolean {
  return (
    event.type !== 'heartbeat' &&
    event.type !== 'viewers' &&
    event.revision === revision + 1
  );
}

/** Returns the revision up to which chat and Moments are complete once `event` is applied. */
export function advanceContentRevision(
  revision: number,
  event: RoundEvent,
): number {
  const hidesContent =
    event.type === 'state' && event.reason === 'content_removed';
  return isNextWrite(revision, event) && !hidesContent
    ? event.revision
    : revision;
}

/**
 * Applies a socket event. The revision advances only when the result is
 * complete, so refetch whenever it is still below `event.revision`.
 */
export function applyEvent<Snapshot extends SyncedFields>(
  snapshot: Snapshot,
  event: RoundEvent,
): Snapshot {
  if (event.revision <= snapshot.revision) {
    return snapshot;
  }
  const isNext = isNextWrite(snapshot.revision, event);
  const revision = isNext ? event.revision : snapshot.revision;
  switch (event.type) {
    case 'score':
      return {
        ...snapshot,
        revision,
        scores: mergeScores(snapshot.scores, event.scores),
        cardUpdatedAt: event.cardUpdatedAt,
      };
    case 'bet':
      return isNext
        ? {...snapshot, revision, manualPresses: event.manualPresses}
        : snapshot;
    case 'chat':
    case 'moment':
      return isNext ? {...snapshot, revision} : snapshot;
    default:
      return snapshot;
  }
}
