import type {Hono} from 'hono';

import type {Schemas} from 'data/api/types';
import {canPlayDuel, type DuelFormat, getDuelSideSize, type Side} from 'domain/nassau';

import {findMember, requireActive, requireDevice, requireHost, requirePlayer} from './access';
import {readBody} from './body';
import {
  buildDuelSnapshot,
  createGroup,
  detachRound,
  type DuelState,
  followRound,
  getRoundTerms,
  publishDuelState,
  type StoredDuel,
} from './duelState';
import {HttpError} from './errors';
import {
  assignCode,
  getTimestamp,
  normalizeCode,
  publishState,
  type State,
  type StoredRound,
} from './state';

function requireDuel(duel: StoredDuel | undefined): StoredDuel {
  if (!duel) {
    throw new HttpError(404, 'duel_not_found', 'Duel not found');
  }
  return duel;
}

function getDuelByCode({duels}: DuelState, typedCode: string): StoredDuel {
  const code = normalizeCode(typedCode);
  return requireDuel([...duels.values()].find(duel => duel.code === code));
}

function validateLineup(
  state: DuelState,
  round: StoredRound,
  playerIds: string[],
  format: DuelFormat,
  sideSize: number,
): void {
  requireActive(round);
  if (round.duel && state.duels.get(round.duel.id)?.status !== 'void') {
    throw new HttpError(409, 'round_in_duel', 'The round is already in a duel');
  }
  playerIds.forEach(playerId => requirePlayer(round, playerId));
  if (new Set(playerIds).size !== sideSize || !canPlayDuel(format, sideSize, round.players.length)) {
    throw new HttpError(422, 'duel_lineup_invalid', `format ${format} takes ${sideSize} players`);
  }
}

function linkRound(state: DuelState, round: StoredRound, duel: {id: string; code: string}, side: Side) {
  detachRound(state, round);
  round.duel = {id: duel.id, code: duel.code, side};
  publishState(state, round, 'duel');
}

function createDuel(state: DuelState, round: StoredRound, body: Schemas['DuelCreate']): StoredDuel {
  const {roundId: _roundId, playerIds, ...terms} = body;
  if (round.duel?.id === body.id) {
    return requireDuel(state.duels.get(body.id));
  }
  const sideSize = getDuelSideSize(body.format, round.players.length);
  validateLineup(state, round, playerIds, body.format, sideSize);
  if (state.duels.has(body.id)) {
    throw new HttpError(409, 'id_conflict', `Duel id ${body.id} was used before`);
  }
  const code = assignCode(state);
  linkRound(state, round, {id: body.id, code}, 'A');
  const duel: StoredDuel = {
    ...terms,
    ...getRoundTerms(round),
    code,
    revision: 1,
    status: 'open',
    settlement: null,
    createdAt: getTimestamp(),
    groups: {A: createGroup(round, playerIds)},
  };
  state.duels.set(duel.id, duel);
  state.channels.set(code, duel);
  return duel;
}

function joinDuel(state: DuelState, duel: StoredDuel, round: StoredRound, body: Schemas['DuelJoin']) {
  if (duel.groups.B?.round === round) {
    return;
  }
  if (duel.groups.A.round === round) {
    throw new HttpError(409, 'own_duel', 'A round cannot join the duel that it created');
  }
  if (duel.status !== 'open') {
    throw new HttpError(409, 'duel_full', 'Duel full');
  }
  if (body.revision !== duel.revision) {
    throw new HttpError(409, 'duel_changed', `revision must be ${duel.revision}`);
  }
  validateLineup(state, round, body.playerIds, duel.format, duel.groups.A.players.length);
  linkRound(state, round, duel, 'B');
  duel.groups.B = createGroup(round, body.playerIds);
  duel.status = 'linked';
  publishDuelState(state, duel, 'linked');
}

function settleDuel(state: DuelState, duel: StoredDuel, body: Schemas['DuelSettle']): void {
  const {A, B} = duel.groups;
  if (duel.status === 'finished') {
    return;
  }
  if (duel.status === 'void' || !A.isFinished || !B?.isFinished) {
    throw new HttpError(409, 'duel_unfinished', 'Both rounds must be finished to settle the duel');
  }
  if (body.roundRevisionA !== A.roundRevision || body.roundRevisionB !== B.roundRevision) {
    throw new HttpError(409, 'duel_changed', 'roundRevisionA or roundRevisionB is stale');
  }
  const {earlyEnd, netCentsByPlayer, lines} = body;
  A.settledScores = A.scores;
  B.settledScores = B.scores;
  duel.settlement = {earlyEnd, netCentsByPlayer, lines, computedAt: getTimestamp()};
  duel.status = 'finished';
  publishDuelState(state, duel, 'settled');
}

export function addDuelRoutes(app: Hono, roundState: State): void {
  const state: DuelState = {...roundState, duels: new Map()};
  state.hooks.on('roundChanged', round => followRound(state, round));
  state.hooks.on('roundDeleting', round => detachRound(state, round));

  app.post('/duels', async context => {
    const body = await readBody(context, 'DuelCreate');
    const {round} = requireHost(state, context, body.roundId);
    return context.json(buildDuelSnapshot(createDuel(state, round, body)), 201);
  });

  app.get('/duels/:code', context =>
    context.json(buildDuelSnapshot(getDuelByCode(state, context.req.param('code')))),
  );

  app.post('/duels/:code/join', async context => {
    const body = await readBody(context, 'DuelJoin');
    const duel = getDuelByCode(state, context.req.param('code'));
    joinDuel(state, duel, requireHost(state, context, body.roundId).round, body);
    return context.json(buildDuelSnapshot(duel));
  });

  app.delete('/duels/:duelId', context => {
    requireDevice(state, context);
    const duel = state.duels.get(context.req.param('duelId'));
    if (duel) {
      const creator = duel.groups.A.round;
      const round = creator && requireHost(state, context, creator.id).round;
      if (!round || duel.status !== 'open') {
        throw new HttpError(409, 'duel_linked', 'A linked duel cannot be cancelled');
      }
      detachRound(state, round);
      publishState(state, round, 'duel');
    }
    return context.body(null, 204);
  });

  app.put('/duels/:duelId/settlement', async context => {
    const device = requireDevice(state, context);
    const body = await readBody(context, 'DuelSettle');
    const duel = requireDuel(state.duels.get(context.req.param('duelId')));
    const isCaptain = Object.values(duel.groups).some(
      ({round}) => round && findMember(round, device)?.role === 'host',
    );
    if (!isCaptain) {
      throw new HttpError(403, 'host_only', 'Only the host can do this');
    }
    settleDuel(state, duel, body);
    return context.json(buildDuelSnapshot(duel));
  });
}
