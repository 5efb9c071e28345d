import type {RoundEvent, RoundScore} from 'data/api/types';
import {buildRoundScore, buildSnapshot, buildUuid} from 'test/factories';

import {applyEvent, mergeScores, mergeSnapshot} from './snapshot';

const FIVE = buildRoundScore({gross: 5, updatedAt: '2026-06-06T14:00:00.000Z'});
const LATER_FOUR = buildRoundScore({
  gross: 4,
  updatedAt: '2026-06-06T14:00:00.001Z',
});

function buildScoreEvent(revision: number, score: RoundScore): RoundEvent {
  return {
    type: 'score',
    revision,
    scores: [score],
    cardUpdatedAt: score.updatedAt,
  };
}

it('keeps the later score in either order of arrival', () => {
  expect(mergeScores([FIVE], [LATER_FOUR])).toEqual([LATER_FOUR]);
  expect(mergeScores([LATER_FOUR], [FIVE])).toEqual([LATER_FOUR]);
});

it('breaks a tie by the higher operation id', () => {
  const higher = {...FIVE, gross: 6, operationId: buildUuid(999)};

  expect(mergeScores([higher], [FIVE])).toEqual([higher]);
});

it('advances the revision with the next event', () => {
  const snapshot = applyEvent(buildSnapshot(), buildScoreEvent(2, FIVE));

  expect(snapshot).toMatchObject({revision: 2, scores: [FIVE]});
});

it('shows a score from beyond a gap without advancing the revision', () => {
  const snapshot = applyEvent(buildSnapshot(), buildScoreEvent(5, FIVE));

  expect(snapshot).toMatchObject({revision: 1, scores: [FIVE]});
});

it('ignores an event that the snapshot already includes', () => {
  const snapshot = buildSnapshot({revision: 3});
  const manualPresses = [{parentKey: 'front', startHole: 3}];

  expect(applyEvent(snapshot, {type: 'bet', revision: 3, manualPresses})).toBe(
    snapshot,
  );
});

it.each<RoundEvent>([
  {type: 'heartbeat', revision: 2},
  {type: 'state', revision: 2, reason: 'finished', joinedName: null},
])(
  'leaves the revision behind a $type event, so that the caller refetches',
  event => {
    expect(applyEvent(buildSnapshot(), event).revision).toBe(1);
  },
);

it('rejects an older snapshot', () => {
  const current = buildSnapshot({revision: 3});

  expect(mergeSnapshot(current, buildSnapshot({revision: 2}))).toBe(current);
});

it('keeps a score that is newer than the incoming snapshot', () => {
  const current = buildSnapshot({scores: [LATER_FOUR]});
  const incoming = buildSnapshot({revision: 2, scores: [FIVE]});

  expect(mergeSnapshot(current, incoming).scores).toEqual([LATER_FOUR]);
});
