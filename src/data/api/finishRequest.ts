import {type EarlyEnd, evaluateRound, settleMatch} from 'domain/nassau';

import type {Schemas} from './types';

export type FinishRequest = Omit<Schemas['RoundFinish'], 'operationId'>;

function toSettledBet(bet: Schemas['SettledBet']): Schemas['SettledBet'] {
  return {
    key: bet.key,
    parentKey: bet.parentKey,
    segment: bet.segment,
    startHole: bet.startHole,
    endHole: bet.endHole,
    kind: bet.kind,
    openedBy: bet.openedBy,
    status: bet.status,
    result: bet.result,
    margin: bet.margin,
    holesRemaining: bet.holesRemaining,
  };
}

/** Settles `inputs`, and sends them along so that the server can compare its own. */
export function buildFinishRequest(
  inputs: Schemas['EngineInputs'],
  earlyEnd: EarlyEnd | null,
): FinishRequest {
  const result = evaluateRound(inputs);
  const {netCentsByPlayer, settlementLines} = settleMatch(result, earlyEnd);
  return {
    inputs,
    bets: result.bets.map(toSettledBet),
    earlyEnd,
    netCentsByPlayer,
    lines: settlementLines,
  };
}
