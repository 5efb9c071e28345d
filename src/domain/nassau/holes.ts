import type {Score, Segment} from './types';

export const HOLE_COUNT = 18;
export const HOLE_NUMBERS: readonly number[] = Array.from(
  {length: HOLE_COUNT},
  (_, index) => index + 1,
);
export const SEGMENTS: readonly Segment[] = ['front', 'back', 'total'];

const LAST_FRONT_HOLE = 9;

export function isHoleInSegment(hole: number, segment: Segment): boolean {
  return (
    segment === 'total' || (segment === 'front') === hole <= LAST_FRONT_HOLE
  );
}

/** Returns the segment's holes from `startingHole`, wrapping from 18 to 1. */
export function getPlayOrder(
  startingHole: number,
  segment: Segment = 'total',
): number[] {
  const holes: number[] = [];
  for (let offset = 0; offset < HOLE_COUNT; offset++) {
    const hole = ((startingHole - 1 + offset) % HOLE_COUNT) + 1;
    if (isHoleInSegment(hole, segment)) {
      holes.push(hole);
    }
  }
  return holes;
}

/** True for a holed score or a pick-up, false for a cleared cell. */
export function isScoreEntered(score: Pick<Score, 'gross' | 'isPickedUp'>) {
  return score.isPickedUp || score.gross !== null;
}

export type HoleRange = {first: number; last: number};

/** Groups the undecided holes into ascending ranges, such as 4–4 and 16–18. */
export function getUnscoredRanges(
  holeResults: readonly unknown[],
): HoleRange[] {
  const ranges: HoleRange[] = [];
  holeResults.forEach((result, index) => {
    if (result !== null) {
      return;
    }
    const hole = index + 1;
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.last === hole - 1) {
      lastRange.last = hole;
    } else {
      ranges.push({first: hole, last: hole});
    }
  });
  return ranges;
}
