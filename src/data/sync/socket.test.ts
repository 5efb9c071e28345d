import {createFakeApi} from 'test/fakeApi';

import {getBackoffDelayMs} from './backoff';
import {getSocketUrl, openSocket} from './socket';

const HEARTBEAT = {type: 'heartbeat', revision: 1};

function openTestSocket() {
  const {createWebSocket, sockets, emit} = createFakeApi();
  const onEvent = jest.fn();
  const onStatusChange = jest.fn();
  const socket = openSocket({
    url: 'wss://twodown.test/socket',
    createWebSocket,
    onEvent,
    onStatusChange,
    backoff: failureCount => failureCount * 1000,
  });
  const closeFromServer = (code?: number) =>
    sockets.at(-1)?.closeFromServer(code);
  return {socket, sockets, emit, closeFromServer, onEvent, onStatusChange};
}

beforeEach(() => jest.useFakeTimers());

it('counts as open from its first event', () => {
  const {emit, onEvent, onStatusChange} = openTestSocket();
  expect(onStatusChange).not.toHaveBeenCalled();

  emit(HEARTBEAT);

  expect(onStatusChange).toHaveBeenCalledWith('open');
  expect(onEvent).toHaveBeenCalledWith(HEARTBEAT);
});

it('waits longer after each failed connection', () => {
  const {sockets, closeFromServer} = openTestSocket();
  closeFromServer();
  jest.advanceTimersByTime(1000);
  closeFromServer();

  jest.advanceTimersByTime(1999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

it('replaces a connection that has gone silent', () => {
  const {sockets, emit} = openTestSocket();
  emit(HEARTBEAT);

  jest.advanceTimersByTime(26_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('stops for good on close code 4404', () => {
  const {sockets, closeFromServer, onStatusChange} = openTestSocket();

  closeFromServer(4404);
  jest.advanceTimersByTime(60_000);

  expect(onStatusChange).toHaveBeenLastCalledWith('notFound');
  expect(sockets).toHaveLength(1);
});

it('ignores a connection that it has replaced', () => {
  const {socket, sockets, onEvent} = openTestSocket();
  socket.reconnect();

  sockets[0]?.emit(HEARTBEAT);

  expect(onEvent).not.toHaveBeenCalled();
});

it('does not reconnect after close', () => {
  const {socket, sockets, closeFromServer} = openTestSocket();
  closeFromServer();

  socket.close();
  socket.reconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

it('uses wss for an https server', () => {
  expect(getSocketUrl('https://twodown.test', '/a')).toBe(
    'wss://twodown.test/a',
  );
});

it.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [50, 15_000, 30_000],
])('delays attempt %i by %i to %i ms', (failureCount, minMs, maxMs) => {
  const delayMs = getBackoffDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
