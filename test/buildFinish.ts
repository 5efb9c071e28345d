import type {RoundSetup} from 'data/redux/rounds/types';
import {evaluateRound} from 'domain/nassau';

import {buildSnapshot} from './factories';

/** Builds the snapshot overrides of a round that was finished on `holeWinners`. */
export function buildFinish(
  holeWinners: string,
  {
    finishedAt = new Date().toISOString(),
    ...overrides
  }: Partial<RoundSetup> & {finishedAt?: string} = {},
) {
  const result = evaluateRound(buildSnapshot({...overrides, holeWinners}));
  return {
    ...overrides,
    holeWinners,
    status: 'finished' as const,
    finishedAt,
    settlement: {
      earlyEnd: null,
      netCentsByPlayer: result.netCentsByPlayer,
      lines: result.settlementLines,
      computedAt: finishedAt,
    },
  };
}
