import type {Hono} from 'hono';
import {randomBytes, randomUUID} from 'node:crypto';

import {findMember, requireDevice} from './access';
import {readBody} from './body';
import {deleteRound} from './rounds';
import {type Device, publishState, type State} from './state';

function deleteDevice(state: State, device: Device): void {
  for (const round of state.rounds.values()) {
    const member = findMember(round, device);
    if (member?.role === 'host') {
      deleteRound(state, round);
    } else if (member) {
      state.hooks.emit('memberDeleting', round, member);
      round.members = round.members.filter(other => other !== member);
      round.messages = round.messages.filter(({authorId}) => authorId !== member.id);
      publishState(state, round, 'content_removed');
    }
  }
  for (const [token, other] of state.devicesByToken) {
    if (other === device) {
      state.devicesByToken.delete(token);
    }
  }
}

export function addDeviceRoutes(app: Hono, state: State): void {
  app.post('/devices', async context => {
    const {hardwareId} = await readBody(context, 'DeviceCreate');
    const deviceId = randomUUID();
    const token = randomBytes(32).toString('base64url');
    state.devicesByToken.set(token, {id: deviceId, hardwareId: hardwareId ?? deviceId});
    return context.json({deviceId, token}, 201);
  });

  app.delete('/devices/me', context => {
    deleteDevice(state, requireDevice(state, context));
    return context.body(null, 204);
  });
}
