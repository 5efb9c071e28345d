import type {Server} from 'node:http';
import {type WebSocket, WebSocketServer} from 'ws';

import {normalizeCode, publishViewerCount, type State} from './state';

const HEARTBEAT_INTERVAL_MS = 10_000;
const CLOSE_CODE_NOT_FOUND = 4404;
const SOCKET_PATH = /^\/\w+\/([\w-]+)\/socket$/;

function changeViewerCount(state: State, code: string, change: number): void {
  state.viewerCounts.set(code, (state.viewerCounts.get(code) ?? 0) + change);
  publishViewerCount(state, code);
}

function streamEvents(state: State, socket: WebSocket, url: URL): void {
  const code = normalizeCode(SOCKET_PATH.exec(url.pathname)?.[1] ?? '');
  const viewerWeight = url.searchParams.get('isViewer') === 'false' ? 0 : 1;
  const sendEvent = (event: object) => socket.send(JSON.stringify(event));

  function sendHeartbeat(): boolean {
    const channel = state.channels.get(code);
    if (channel) {
      sendEvent({type: 'heartbeat', revision: channel.revision});
    } else {
      socket.close(CLOSE_CODE_NOT_FOUND);
    }
    return Boolean(channel);
  }

  socket.on('error', () => socket.terminate());
  if (!sendHeartbeat()) {
    return;
  }
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  state.events.on(code, sendEvent);
  changeViewerCount(state, code, viewerWeight);
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    state.events.off(code, sendEvent);
    changeViewerCount(state, code, -viewerWeight);
  });
}

/** Serves `/rounds/:code/socket` and `/duels/:code/socket` from `state.events`. */
export function addSockets(server: Server, state: State): void {
  new WebSocketServer({server}).on('connection', (socket, request) =>
    streamEvents(state, socket, new URL(request.url ?? '', 'http://localhost')),
  );
}
