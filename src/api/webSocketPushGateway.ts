import { focusManager, onlineManager } from '@tanstack/react-query';
import { getBackoffDelay } from '../utils/backoff';
import type { PushMessage } from './generated';
import type { PushGateway, PushListener } from './pushGateway';

const SESSION_REJECTED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const MAX_MISSED_HEARTBEATS = 2;

interface ConnectionCallbacks {
  onConnectionLost(): void;
  onSessionRejected(sessionToken: string): void;
}

interface ConnectionOptions extends ConnectionCallbacks {
  url: string;
  sessionToken: string;
  onMessage: PushListener;
}

/** Keep one authenticated socket open. Returns the function that closes it permanently. */
function maintainConnection({
  url,
  sessionToken,
  onMessage,
  onConnectionLost,
  onSessionRejected,
}: ConnectionOptions): () => void {
  let socket: WebSocket | null = null;
  // The silence timeout while there is a socket, and the reconnect delay while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimeoutMs = CONNECT_TIMEOUT_MS;
  let failedAttemptCount = 0;

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect(): void {
    disconnect();
    timer = setTimeout(
      connect,
      getBackoffDelay(failedAttemptCount, MAX_RECONNECT_DELAY_MS),
    );
    failedAttemptCount += 1;
    onConnectionLost();
  }

  function handleMessage(message: PushMessage): void {
    if (message.type === 'ready') {
      failedAttemptCount = 0;
      silenceTimeoutMs =
        message.heartbeatIntervalSeconds * 1000 * MAX_MISSED_HEARTBEATS;
    }
    // React Native sets no read timeout, so a dead connection would never close.
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, silenceTimeoutMs);
    onMessage(message);
  }

  function handleClose(code: number | undefined): void {
    if (code === SESSION_REJECTED_CLOSE_CODE) {
      stop();
      onSessionRejected(sessionToken);
    } else {
      scheduleReconnect();
    }
  }

  function connect(): void {
    if (socket || !onlineManager.isOnline()) {
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ sessionToken }));
    socket.onmessage = event => handleMessage(JSON.parse(event.data));
    socket.onclose = event => handleClose(event.code);
  }

  const unsubscribeFromFocus = focusManager.subscribe(connect);
  const unsubscribeFromOnline = onlineManager.subscribe(isOnline =>
    isOnline ? connect() : disconnect(),
  );

  function stop(): void {
    unsubscribeFromFocus();
    unsubscribeFromOnline();
    disconnect();
  }

  connect();
  return stop;
}

export function createWebSocketPushGateway(
  apiUrl: string,
  callbacks: ConnectionCallbacks,
): PushGateway {
  const listeners = new Set<PushListener>();

  return {
    register: sessionToken =>
      maintainConnection({
        url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
        sessionToken,
        onMessage: message => listeners.forEach(listener => listener(message)),
        ...callbacks,
      }),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
