import type {Fetch} from 'data/api/client';
import type {CreateWebSocket, WebSocketLike} from 'data/sync/socket';

export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  body: unknown;
}

/** A `Response`, or the JSON body of a 200. Throw to fail as the network would. */
type Handler = (request: RecordedRequest) => unknown;

export function buildErrorResponse(status: number, code: string): Response {
  return new Response(JSON.stringify({code, message: code}), {status});
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

export interface FakeSocket extends WebSocketLike {
  url: string;
  isClosed: boolean;
  emit(event: object): void;
  closeFromServer(code?: number): void;
}

function createFakeSocket(url: string): FakeSocket {
  type Listener = Parameters<WebSocketLike['addEventListener']>[1];
  const listeners = new Map<string, Listener>();
  const socket: FakeSocket = {
    url,
    isClosed: false,
    addEventListener: (type, listener) => listeners.set(type, listener),
    close() {
      socket.isClosed = true;
    },
    emit: event =>
      listeners.get('message')?.({
        type: 'message',
        data: JSON.stringify(event),
      }),
    closeFromServer(code = 1006) {
      socket.isClosed = true;
      listeners.get('close')?.({type: 'close', code});
    },
  };
  return socket;
}

/** A scripted network. A request to a route with no handler never gets its answer. */
export function createFakeApi() {
  const routes: {pattern: RegExp; handler: Handler}[] = [];
  const requests: RecordedRequest[] = [];
  const sockets: FakeSocket[] = [];
  const pendingRejections: (() => void)[] = [];

  const fetch: Fetch = async request => {
    const {pathname: path, searchParams: query} = new URL(request.url);
    const text = await request.text();
    const {method} = request;
    const recorded = {
      method,
      path,
      query,
      body: text ? JSON.parse(text) : null,
    };
    requests.push(recorded);
    const route = routes.find(({pattern}) => pattern.test(`${method} ${path}`));
    if (!route) {
      return new Promise((_resolve, reject) => pendingRejections.push(reject));
    }
    const result = await route.handler(recorded);
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result ?? null));
  };

  const createWebSocket: CreateWebSocket = url => {
    const socket = createFakeSocket(url);
    sockets.push(socket);
    return socket;
  };

  return {
    fetch,
    createWebSocket,
    requests,
    sockets,
    /** Answers a route such as `'GET /rounds/:code'`. The latest handler wins. */
    on(route: string, handler: Handler) {
      const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
      routes.unshift({pattern, handler});
    },
    /** Delivers an event on every open socket. */
    emit(event: object) {
      sockets.filter(s => !s.isClosed).forEach(socket => socket.emit(event));
    },
    failUnansweredRequests() {
      pendingRejections.splice(0).forEach(reject => reject());
    },
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
