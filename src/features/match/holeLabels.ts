import {
  type Bet,
  getUnscoredRanges,
  HOLE_COUNT,
  type HoleRange,
  type Outcome,
} from 'domain/nassau';
import {match as strings} from 'i18n/en/match';
import {interpolate} from 'i18n/interpolate';

import {formatPlural} from './plural';

export const SEGMENT_RANGES = {
  front: {first: 1, last: 9},
  back: {first: 10, last: HOLE_COUNT},
  total: {first: 1, last: HOLE_COUNT},
};

/** "Hole 7", "Holes 16–18" or "Holes 4, 16–18". */
function formatHoleRanges(ranges: readonly HoleRange[]): string {
  const holeCount = ranges.reduce(
    (sum, {first, last}) => sum + last - first + 1,
    0,
  );
  return formatPlural(strings.holes, holeCount, {
    ranges: ranges
      .map(({first, last}) => (first === last ? first : `${first}–${last}`))
      .join(', '),
  });
}

/** "Holes 3–9", or "Holes 12–18, 1–9" when the play order wraps. */
export function formatBetHoles({
  segment,
  startHole,
  endHole,
}: Pick<Bet, 'segment' | 'startHole' | 'endHole'>): string {
  const {first, last} = SEGMENT_RANGES[segment];
  return formatHoleRanges(
    startHole <= endHole
      ? [{first: startHole, last: endHole}]
      : [
          {first: startHole, last},
          {first, last: endHole},
        ],
  );
}

/** "Holes 16–18 unscored", or null when every hole is decided. */
export function formatUnscoredHoles(
  holeResults: readonly (Outcome | null)[],
): string | null {
  const ranges = getUnscoredRanges(holeResults);
  return ranges.length === 0
    ? null
    : interpolate(strings.unscored, {holes: formatHoleRanges(ranges)});
}

/** "A won 4 · B won 2 · 1 halved". */
export function formatHolesWon(
  holeResults: readonly (Outcome | null)[],
): string {
  const countOutcome = (outcome: Outcome) =>
    holeResults.filter(result => result === outcome).length;
  return interpolate(strings.holesWon, {
    wonByA: countOutcome('A'),
    wonByB: countOutcome('B'),
    halved: countOutcome('halved'),
  });
}
