import type {Hono} from 'hono';
import {isDeepStrictEqual} from 'node:util';

import type {Schemas} from 'data/api/types';
import {evaluateRound, isScoreEntered} from 'domain/nassau';

import {applyOnce, requireHost} from './access';
import {readBody} from './body';
import {HttpError} from './errors';
import {buildSnapshot, listScores} from './snapshot';
import {getTimestamp, publishState, type State, type StoredRound} from './state';

/** Drops what cannot change the result: cleared cells, and the order of list entries. */
function normalizeInputs(inputs: Schemas['EngineInputs']) {
  return [
    inputs.stakeCents,
    inputs.autoPressMode,
    inputs.pressTrigger,
    inputs.autoPressTotal,
    inputs.allowancePct,
    inputs.startingHole,
    inputs.holes.map(h => [h.number, h.par, h.strokeIndex].join()).sort(),
    inputs.players.map(p => [p.id, p.handicapIndex, p.team].join()).sort(),
    inputs.manualPresses.map(p => [p.parentKey, p.startHole].join()).sort(),
    inputs.scores.filter(isScoreEntered).map(s => [s.playerId, s.hole, s.gross].join()).sort(),
  ];
}

function finishRound(state: State, round: StoredRound, body: Schemas['RoundFinish']): void {
  const {earlyEnd, netCentsByPlayer, lines} = body;
  const inputs = {...round, scores: listScores(round)};
  if (!isDeepStrictEqual(normalizeInputs(body.inputs), normalizeInputs(inputs))) {
    throw new HttpError(409, 'card_changed', "The settled inputs differ from the server's");
  }
  if (!earlyEnd && evaluateRound(inputs).holeResults.includes(null)) {
    throw new HttpError(409, 'holes_unscored', 'The round has unscored holes');
  }
  if (round.status === 'active') {
    const computedAt = getTimestamp();
    round.status = 'finished';
    round.finishedAt = computedAt;
    round.settlement = {earlyEnd, netCentsByPlayer, lines, computedAt};
    round.lateScores = [];
    publishState(state, round, 'finished');
    state.hooks.emit('roundChanged', round);
  }
}

function reopenRound(state: State, round: StoredRound): void {
  if (round.status === 'finished') {
    round.status = 'active';
    round.finishedAt = null;
    round.settlement = null;
    publishState(state, round, 'reopened');
    state.hooks.emit('roundChanged', round);
  }
}

export function addSettlementRoutes(app: Hono, state: State): void {
  app.post('/rounds/:roundId/finish', async context => {
    const body = await readBody(context, 'RoundFinish');
    const {round, member} = requireHost(state, context);
    applyOnce(round, body.operationId, () => finishRound(state, round, body));
    return context.json(buildSnapshot(state, round, member));
  });

  app.post('/rounds/:roundId/reopen', async context => {
    const {operationId} = await readBody(context, 'Operation');
    const {round, member} = requireHost(state, context);
    applyOnce(round, operationId, () => reopenRound(state, round));
    return context.json(buildSnapshot(state, round, member));
  });
}
