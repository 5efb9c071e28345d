import type {Schemas} from 'data/api/types';
import {evaluateDuel, getDuelEarlyEnd} from 'domain/nassau';

import type {LinkedDuel} from './types';

/** Evaluates a server snapshot, and names the round revisions that it rests on. */
export function buildSettleRequest(duel: LinkedDuel): Schemas['DuelSettle'] {
  const result = evaluateDuel(duel);
  return {
    roundRevisionA: duel.sideA.roundRevision,
    roundRevisionB: duel.sideB.roundRevision,
    earlyEnd: getDuelEarlyEnd(result),
    bets: result.bets,
    netCentsByPlayer: result.netCentsByPlayer,
    lines: result.settlementLines,
  };
}
