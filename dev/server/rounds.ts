import type {Hono} from 'hono';
import {randomUUID} from 'node:crypto';

import type {Schemas} from 'data/api/types';

import {
  type Access,
  applyOnce,
  findDevice,
  findMember,
  getRoundByCode,
  requireDevice,
  requireHost,
  requirePlayer,
} from './access';
import {readBody} from './body';
import {HttpError} from './errors';
import {buildSnapshot} from './snapshot';
import {
  assignCode,
  type Device,
  getTimestamp,
  publishState,
  type State,
  type StoredRound,
} from './state';
import {updateTerms, validateTerms} from './terms';

function createRound(
  state: State,
  device: Device,
  {hostName, hostPlayerId = null, ...details}: Schemas['RoundCreate'],
): Access {
  validateTerms(details);
  const hostPlayer = requirePlayer(details, hostPlayerId ?? details.players[0]?.id ?? '');
  const member = {
    id: randomUUID(),
    device,
    displayName: hostName ?? hostPlayer.name,
    role: 'host' as const,
    playerId: hostPlayerId,
    joinedAt: getTimestamp(),
  };
  const round: StoredRound = {
    ...details,
    code: assignCode(state),
    status: 'active',
    revision: 1,
    scoreEdits: [],
    lateScores: [],
    manualPresses: [],
    termChanges: [],
    settlement: null,
    finishedAt: null,
    cardUpdatedAt: null,
    live: null,
    duel: null,
    members: [member],
    mutedHardwareIds: new Set(),
    appliedOperationIds: new Set(),
    messages: [],
  };
  state.rounds.set(round.id, round);
  state.channels.set(round.code, round);
  return {round, member};
}

export function deleteRound(state: State, round: StoredRound): void {
  state.hooks.emit('roundDeleting', round);
  publishState(state, round, 'deleted');
  state.rounds.delete(round.id);
  state.channels.delete(round.code);
  state.deletedRoundIds.add(round.id);
}

export function addRoundRoutes(app: Hono, state: State): void {
  app.post('/rounds', async context => {
    const device = requireDevice(state, context);
    const body = await readBody(context, 'RoundCreate');
    const existingRound = state.rounds.get(body.id);
    if (existingRound && findMember(existingRound, device)?.role !== 'host') {
      throw new HttpError(409, 'id_conflict', `Round id ${body.id} belongs to another host`);
    }
    const {round, member} =
      existingRound || state.deletedRoundIds.has(body.id)
        ? requireHost(state, context, body.id)
        : createRound(state, device, body);
    return context.json(buildSnapshot(state, round, member), 201);
  });

  app.get('/rounds/:code', context => {
    const device = findDevice(state, context);
    const round = getRoundByCode(state, context.req.param('code'));
    return context.json(buildSnapshot(state, round, findMember(round, device)));
  });

  app.patch('/rounds/:roundId', async context => {
    const {operationId, ...changes} = await readBody(context, 'RoundUpdate');
    const {round, member} = requireHost(state, context);
    applyOnce(round, operationId, () => updateTerms(state, round, changes));
    return context.json(buildSnapshot(state, round, member));
  });

  app.delete('/rounds/:roundId', context => {
    requireDevice(state, context);
    if (state.rounds.has(context.req.param('roundId'))) {
      deleteRound(state, requireHost(state, context).round);
    }
    return context.body(null, 204);
  });
}
