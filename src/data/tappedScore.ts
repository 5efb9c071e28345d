// Saving a score re-renders much of the round. So a tap first re-renders only
// its own key and cell, and the score is saved after they have painted.

import {useSyncExternalStore} from 'react';

import type {Score} from 'domain/nassau';
import {createEmitter} from 'utils/createEmitter';

import {isSameCell} from './sync/snapshot';

const changes = createEmitter<void>();
let pendingTap: {score: Score; save: () => void} | null = null;

/** Saves the tapped score now, if there is one. Call it before an action that must follow the save. */
export function saveTappedScore(): void {
  if (pendingTap) {
    const {save} = pendingTap;
    pendingTap = null;
    changes.emit();
    save();
  }
}

/** Shows `score` through `useTappedScore` at once, and calls `save` by the next task. */
export function showScoreThenSave(score: Score, save: () => void): void {
  saveTappedScore();
  pendingTap = {score, save};
  changes.emit();
  setTimeout(saveTappedScore);
}

/** Returns the score that has been tapped for `cell` but is not yet in the store. */
export function useTappedScore(
  cell: Pick<Score, 'playerId' | 'hole'>,
): Score | null {
  return useSyncExternalStore(changes.subscribe, () =>
    pendingTap && isSameCell(pendingTap.score, cell) ? pendingTap.score : null,
  );
}
