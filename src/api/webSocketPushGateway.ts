import { maintainPushConnection } from '@damla/common/api/pushConnection';
import type { PushGateway, PushListener } from './pushGateway';

interface ConnectionCallbacks {
  onConnectionLost(): void;
  onSessionRejected(sessionToken: string): void;
}

export function createWebSocketPushGateway(
  apiUrl: string,
  callbacks: ConnectionCallbacks,
): PushGateway {
  const listeners = new Set<PushListener>();

  return {
    register: sessionToken =>
      maintainPushConnection({
        apiUrl,
        sessionToken,
        onMessage: message => listeners.forEach(listener => listener(message)),
        onConnectionLost: callbacks.onConnectionLost,
        onSessionRejected: () => callbacks.onSessionRejected(sessionToken),
      }),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
