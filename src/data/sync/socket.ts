import {type Backoff, getBackoffDelayMs} from './backoff';

/** The server closes with this code when the round or duel does not exist. */
const CLOSE_CODE_NOT_FOUND = 4404;
/** Longer than two heartbeats: a connection this silent is half-open. */
const SILENCE_TIMEOUT_MS = 25_000;

export type SocketStatus = 'connecting' | 'open' | 'reconnecting' | 'notFound';

/** The part of the WebSocket API that browsers, React Native and `ws` share. */
export interface WebSocketLike {
  addEventListener(
    type: 'message' | 'close' | 'error',
    listener: (event: {type?: string; data?: unknown; code?: number}) => void,
  ): void;
  close(): void;
}

export type CreateWebSocket = (url: string) => WebSocketLike;

export interface SocketOptions<Event> {
  url: string;
  createWebSocket: CreateWebSocket;
  onEvent(event: Event): void;
  /** Events may have been missed before each `open`, so refetch the snapshot then. */
  onStatusChange(status: SocketStatus): void;
  backoff?: Backoff;
}

export interface Socket {
  /** Replaces the connection at once, as after a network change. */
  reconnect(): void;
  close(): void;
}

/** Turns the API's address and a path into a WebSocket address. */
export function getSocketUrl(serverUrl: string, path: string): string {
  return serverUrl.replace(/^http/, 'ws').replace(/\/$/, '') + path;
}

function parseFrame<Event>(data: unknown): Event | undefined {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/**
 * Opens a socket of JSON events that reconnects with backoff until closed.
 *
 * It counts as open from its first event, which the server sends once the
 * subscription is in place. A handshake alone does not promise events.
 */
export function openSocket<Event>({
  url,
  createWebSocket,
  onEvent,
  onStatusChange,
  backoff = getBackoffDelayMs,
}: SocketOptions<Event>): Socket {
  let connection: WebSocketLike | undefined;
  let status: SocketStatus = 'connecting';
  let failureCount = 0;
  let isClosed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(nextStatus: SocketStatus) {
    if (status !== nextStatus) {
      status = nextStatus;
      onStatusChange(nextStatus);
    }
  }

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    const previous = connection;
    connection = undefined;
    previous?.close();
  }

  function close() {
    isClosed = true;
    disconnect();
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    setTimer(connect, backoff(failureCount));
    setStatus('reconnecting');
  }

  function handleMessage(data: unknown) {
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    const event = parseFrame<Event>(data);
    if (event) {
      failureCount = 0;
      setStatus('open');
      onEvent(event);
    }
  }

  function handleClose(code: number | undefined) {
    if (code === CLOSE_CODE_NOT_FOUND) {
      close();
      setStatus('notFound');
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    const socket = createWebSocket(url);
    connection = socket;
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    socket.addEventListener('message', ({data}) => {
      if (connection === socket) {
        handleMessage(data);
      }
    });
    for (const type of ['close', 'error'] as const) {
      socket.addEventListener(type, ({code}) => {
        if (connection === socket) {
          handleClose(code);
        }
      });
    }
  }

  connect();

  return {
    reconnect() {
      if (!isClosed) {
        disconnect();
        connect();
        setStatus('connecting');
      }
    },
    close,
  };
}
