import { noop, onlineManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { setPushToken, type UserResponse } from '../api/generated';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';
import type { SecureStorage } from '../services';

const PUSH_TOKEN_KEY = 'pushToken';

/** Push has no vendor, so the token is a random identifier of this installation. */
async function getPushToken(storage: SecureStorage): Promise<string> {
  let pushToken = await storage.getItem(PUSH_TOKEN_KEY);
  if (!pushToken) {
    pushToken = createUuid();
    await storage.setItem(PUSH_TOKEN_KEY, pushToken);
  }
  return pushToken;
}

/** Move this installation's push token to the current session, retrying on each reconnection. */
export async function startPushTokenSync(
  { services }: AppRuntime,
  user: UserResponse,
): Promise<Cleanup> {
  const pushToken = await getPushToken(services.secureStorage);
  let isRegistered = user.pushToken === pushToken;

  async function sendPushToken(): Promise<void> {
    if (!isRegistered && onlineManager.isOnline()) {
      await setPushToken({ body: { pushToken } });
      isRegistered = true;
    }
  }

  sendPushToken().catch(noop);
  return onlineManager.subscribe(() => sendPushToken().catch(noop));
}
