import type { PushMessage } from '../../src/api/generated';
import type { PushGateway, PushListener } from '../../src/api/pushGateway';

export interface FakePushGateway extends PushGateway {
  registeredTokens: Set<string>;
  sentMessages: { sessionToken: string; message: PushMessage }[];
  /** Record `message`, and deliver it if `sessionToken` is registered. */
  send(sessionToken: string, message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<PushListener>();
  const registeredTokens = new Set<string>();
  const sentMessages: FakePushGateway['sentMessages'] = [];

  return {
    registeredTokens,
    sentMessages,
    register(sessionToken) {
      registeredTokens.add(sessionToken);
      return () => registeredTokens.delete(sessionToken);
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send(sessionToken, message) {
      sentMessages.push({ sessionToken, message });
      if (registeredTokens.has(sessionToken)) {
        listeners.forEach(listener => listener(message));
      }
    },
  };
}
