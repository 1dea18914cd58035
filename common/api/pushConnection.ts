import { focusManager, onlineManager } from '@tanstack/react-query';
import { getBackoffDelay } from '../backoff';
import type { PushMessage } from '../generated';

const SESSION_REJECTED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const MAX_MISSED_HEARTBEATS = 2;

interface ConnectionOptions {
  apiUrl: string;
  /** Omitted when the handshake carries the session cookie. */
  sessionToken?: string;
  onMessage(message: PushMessage): void;
  onConnectionLost?(): void;
  onSessionRejected(): void;
}

/** Keep one authenticated socket open. Returns the function that closes it permanently. */
export function maintainPushConnection({
  apiUrl,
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
    onConnectionLost?.();
  }

  function handleMessage(message: PushMessage): void {
    if (message.type === 'ready') {
      failedAttemptCount = 0;
      silenceTimeoutMs =
        message.heartbeatIntervalSeconds * 1000 * MAX_MISSED_HEARTBEATS;
    }
    // A WebSocket has no read timeout, so a dead connection would never close.
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, silenceTimeoutMs);
    onMessage(message);
  }

  function handleClose(code: number | undefined): void {
    if (code === SESSION_REJECTED_CLOSE_CODE) {
      stop();
      onSessionRejected();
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
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    if (sessionToken) {
      socket.onopen = () => socket?.send(JSON.stringify({ sessionToken }));
    }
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
