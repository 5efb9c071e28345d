// The contract suite runs once against the real server and once against dev/server.

import {test as base, expect} from '@playwright/test';
import {WebSocket} from 'ws';

import type {RoundEvent} from 'data/api/types';
import {getSocketUrl} from 'data/sync/socket';

import {
  type ApiDevice,
  hostRound,
  type HostedRoundOptions,
  registerDevice,
} from '../support/api';

type Subscription<Event> = {
  events: Event[];
  getCloseCode(): number | undefined;
};

type Fixtures = {
  apiUrl: string;
  createDevice(): Promise<ApiDevice>;
  hostRound(options?: HostedRoundOptions): ReturnType<typeof hostRound>;
  /** Opens the socket at `path`, and waits for its first frame or its close. */
  subscribe<Event = RoundEvent>(path: string): Promise<Subscription<Event>>;
};

export const test = base.extend<Fixtures>({
  apiUrl: ({baseURL}, provide) => provide(baseURL ?? ''),
  createDevice: ({apiUrl}, provide) => provide(() => registerDevice(apiUrl)),
  hostRound: ({apiUrl}, provide) =>
    provide(options => hostRound(options, apiUrl)),
  subscribe: async ({apiUrl}, provide) => {
    const sockets: WebSocket[] = [];
    await provide(async <Event>(path: string) => {
      const socket = new WebSocket(getSocketUrl(apiUrl, path));
      sockets.push(socket);
      const events: Event[] = [];
      let closeCode: number | undefined;
      socket.on('message', data => events.push(JSON.parse(String(data))));
      socket.on('close', code => (closeCode = code));
      await new Promise(resolve =>
        socket.once('message', resolve).once('close', resolve),
      );
      return {events, getCloseCode: () => closeCode};
    });
    sockets.forEach(socket => socket.close());
  },
});

export async function expectRefusal(
  request: Promise<unknown>,
  status: number,
  code: string,
) {
  await expect(request).rejects.toMatchObject({status, code});
}

export async function expectEvent(
  subscription: Subscription<unknown>,
  fields: Record<string, unknown>,
) {
  await expect
    .poll(() => subscription.events)
    .toContainEqual(expect.objectContaining(fields));
}

export {expect};
