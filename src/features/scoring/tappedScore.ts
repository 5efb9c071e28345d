// Saving a score re-renders much of the round. So a tap first re-renders only
// its own key and cell, and the score is saved after they have painted.

import {useSyncExternalStore} from 'react';

import {isSameCell} from 'data/sync/snapshot';
import type {Score} from 'domain/nassau';
import {createEmitter} from 'utils/createEmitter';

import type {CellAddress} from './cells';

const changes = createEmitter<void>();
let tappedScore: Score | null = null;

function setTappedScore(score: Score | null) {
  tappedScore = score;
  changes.emit();
}

/** Shows `score` through `useTappedScore` at once, and calls `save` in the next task. */
export function showScoreThenSave(score: Score, save: () => void): void {
  setTappedScore(score);
  setTimeout(() => {
    setTappedScore(null);
    save();
  });
}

/** Returns the score that has been tapped for `address` but is not yet in the store. */
export function useTappedScore(address: CellAddress): Score | null {
  return useSyncExternalStore(changes.subscribe, () =>
    tappedScore && isSameCell(tappedScore, address) ? tappedScore : null,
  );
}
