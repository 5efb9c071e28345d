import type {Hono} from 'hono';
import {randomUUID} from 'node:crypto';

import type {Schemas} from 'data/api/types';

import {findMember, getRoundByCode, requireDevice, requireHost, requirePlayer} from './access';
import {readBody} from './body';
import {HttpError, requireValid} from './errors';
import {buildSnapshot, toMember} from './snapshot';
import {
  type Device,
  getTimestamp,
  publishState,
  publishViewerCount,
  type State,
  type StoredMember,
  type StoredRound,
} from './state';

const ROLE_ORDER = ['host', 'player', 'viewer'];

function findClaimant(round: StoredRound, playerId: string) {
  requirePlayer(round, playerId);
  return round.members.find(member => member.playerId === playerId);
}

/** Adds or renames the member. Joining again never lowers a role. */
function joinRound(
  state: State,
  round: StoredRound,
  device: Device,
  {displayName, playerId}: Schemas['RoundJoin'],
): StoredMember {
  const existingMember = findMember(round, device);
  const member = existingMember ?? {
    id: randomUUID(),
    device,
    displayName,
    role: 'viewer',
    playerId: null,
    joinedAt: getTimestamp(),
  };
  const mayClaim = round.joinRole === 'player' || member.role === 'host';
  const isClaim = mayClaim && playerId && playerId !== member.playerId;
  if (isClaim && findClaimant(round, playerId)) {
    throw new HttpError(409, 'player_claimed', 'Another member has claimed this player');
  }
  member.displayName = displayName;
  if (!existingMember) {
    round.members.push(member);
  }
  if (isClaim) {
    member.playerId = playerId;
    member.role = member.role === 'host' ? 'host' : 'player';
    publishState(state, round, 'player_joined', displayName);
  } else if (!existingMember) {
    publishViewerCount(state, round.code, displayName);
  }
  return member;
}

export function addMemberRoutes(app: Hono, state: State): void {
  app.post('/rounds/:code/join', async context => {
    const device = requireDevice(state, context);
    const body = await readBody(context, 'RoundJoin');
    const round = getRoundByCode(state, context.req.param('code'));
    return context.json(buildSnapshot(state, round, joinRound(state, round, device, body)));
  });

  app.get('/rounds/:roundId/members', context => {
    const {round} = requireHost(state, context);
    const members = round.members
      .map(member => toMember({round, member}))
      .sort((a, b) => ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role));
    return context.json({members});
  });

  app.delete('/rounds/:roundId/players/:playerId/claim', context => {
    const {round} = requireHost(state, context);
    const member = findClaimant(round, context.req.param('playerId'));
    if (member) {
      member.playerId = null;
      member.role = member.role === 'host' ? 'host' : 'viewer';
      publishState(state, round, 'members_changed');
    }
    return context.body(null, 204);
  });

  app.on(['PUT', 'DELETE'], '/rounds/:roundId/members/:memberId/mute', context => {
    const {round} = requireHost(state, context);
    const member = round.members.find(({id}) => id === context.req.param('memberId'));
    if (!member) {
      throw new HttpError(404, 'member_not_found', 'Member not found');
    }
    requireValid(member.role !== 'host', 'memberId must not be the host');
    if (context.req.method === 'PUT') {
      round.mutedHardwareIds.add(member.device.hardwareId);
    } else {
      round.mutedHardwareIds.delete(member.device.hardwareId);
    }
    publishState(state, round, 'members_changed');
    return context.body(null, 204);
  });
}
