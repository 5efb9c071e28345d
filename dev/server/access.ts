import type {Context} from 'hono';

import {HttpError} from './errors';
import {
  type Device,
  normalizeCode,
  type State,
  type StoredMember,
  type StoredRound,
} from './state';

export type Access = {round: StoredRound; member: StoredMember};

export function requireDevice(state: State, context: Context): Device {
  const token = context.req.header('Authorization')?.replace(/^Bearer /, '');
  const device = state.devicesByToken.get(token ?? '');
  if (!device) {
    throw new HttpError(401, 'unauthorized', 'A valid device token is required');
  }
  return device;
}

/** Returns undefined without a token, and refuses an unknown one. */
export function findDevice(state: State, context: Context): Device | undefined {
  return context.req.header('Authorization')
    ? requireDevice(state, context)
    : undefined;
}

export function findMember(round: StoredRound, device: Device | undefined) {
  return round.members.find(member => member.device === device);
}

export function getRoundByCode(state: State, typedCode: string): StoredRound {
  const code = normalizeCode(typedCode);
  const round = [...state.rounds.values()].find(each => each.code === code);
  if (!round) {
    throw new HttpError(404, 'round_not_found', 'Round not found');
  }
  return round;
}

/** `roundId` defaults to the route's parameter of that name. */
export function requireMember(
  state: State,
  context: Context,
  roundId = context.req.param('roundId') ?? '',
): Access {
  const device = requireDevice(state, context);
  const round = state.rounds.get(roundId);
  if (!round) {
    const isDeleted = state.deletedRoundIds.has(roundId);
    const code = isDeleted ? 'round_deleted' : 'round_not_found';
    throw new HttpError(404, code, 'Round not found');
  }
  const member = findMember(round, device);
  if (!member) {
    throw new HttpError(403, 'not_a_member', 'This device has not joined the round');
  }
  return {round, member};
}

export function requireHost(state: State, context: Context, roundId?: string): Access {
  const access = requireMember(state, context, roundId);
  if (access.member.role !== 'host') {
    throw new HttpError(403, 'host_only', 'Only the host can do this');
  }
  return access;
}

export function canScore({round, member}: Access): boolean {
  return member.role === 'host' || (member.role === 'player' && round.playersMayScore);
}

export function isMuted({round, member}: Access): boolean {
  return member.role !== 'host' && round.mutedHardwareIds.has(member.device.hardwareId);
}

export function requireUnmuted(access: Access): void {
  if (isMuted(access)) {
    throw new HttpError(403, 'muted', 'The host has muted this member');
  }
}

export function requireActive(round: StoredRound): void {
  if (round.status === 'finished') {
    throw new HttpError(409, 'round_finished', 'The round is finished');
  }
}

export function requirePlayer(round: Pick<StoredRound, 'players'>, playerId: string) {
  const player = round.players.find(({id}) => id === playerId);
  if (!player) {
    throw new HttpError(422, 'unknown_player', `playerId ${playerId} is not a player of this round`);
  }
  return player;
}

/** Runs `apply` unless `operationId` has already been applied. A refusal is not recorded. */
export function applyOnce(round: StoredRound, operationId: string, apply: () => void): void {
  if (!round.appliedOperationIds.has(operationId)) {
    apply();
    round.appliedOperationIds.add(operationId);
  }
}
