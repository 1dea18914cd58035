import { onlineManager } from '@tanstack/react-query';
import { createWebSocketPushGateway } from './webSocketPushGateway';

const READY = { type: 'ready', heartbeatIntervalSeconds: 25 };

let sockets;
let gateway;
let unregister;
let callbacks;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  // Removes the jitter from the backoff.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  global.WebSocket = FakeWebSocket;
  onlineManager.setOnline(true);
  sockets = [];
  callbacks = { onConnectionLost: jest.fn(), onSessionRejected: jest.fn() };
  gateway = createWebSocketPushGateway('https://damla.example', callbacks);
  unregister = gateway.register('token');
});

afterEach(() => {
  unregister();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the token is sent as the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://damla.example/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"sessionToken":"token"}');
});

test('listeners receive parsed messages', () => {
  const listener = jest.fn();
  gateway.onReceive(listener);

  sockets[0].receiveMessage(READY);

  expect(listener).toHaveBeenCalledWith(READY);
});

test('the reconnect delay doubles up to 30 seconds', () => {
  const delays = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return (Date.now() - closedAt) / 1000;
  });

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a successful connection resets the reconnect delay', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);
  sockets[1].receiveMessage(READY);

  sockets[1].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(3);
});

test('heartbeats keep the socket open', () => {
  sockets[0].receiveMessage(READY);

  jest.advanceTimersByTime(49_000);
  sockets[0].receiveMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(49_000);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a socket that misses two heartbeats is replaced', () => {
  sockets[0].receiveMessage(READY);

  jest.advanceTimersByTime(51_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a lost connection is reported', () => {
  sockets[0].onclose({ code: 1006 });

  expect(callbacks.onConnectionLost).toHaveBeenCalledTimes(1);
});

test('a rejected session is reported and not retried', () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(callbacks.onSessionRejected).toHaveBeenCalledWith('token');
  expect(sockets).toHaveLength(1);
});

test('reconnection waits while offline and is immediate once online', () => {
  onlineManager.setOnline(false);
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);

  onlineManager.setOnline(true);
  expect(sockets).toHaveLength(2);
});

test('unregistering closes the socket permanently', () => {
  unregister();
  jest.advanceTimersByTime(60_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
