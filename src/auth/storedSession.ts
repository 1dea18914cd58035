import { z } from 'zod';
import type { UserResponse } from '../api/generated';
import type { SecureStorage } from '../services';
import { readStoredJson } from '../utils/storedJson';

const SESSION_KEY = 'session';

/** The profile is stored with the token: an offline start needs it, and it holds the blood type. */
export interface Session {
  sessionToken: string;
  user: UserResponse;
}

// Only the id is checked, so that a release with a new profile field signs nobody out.
const storedUserSchema = z.object({ id: z.string() });

const sessionSchema = z.object({
  sessionToken: z.string(),
  user: z.custom<UserResponse>(
    user => storedUserSchema.safeParse(user).success,
  ),
});

export function loadSession(storage: SecureStorage): Promise<Session | null> {
  return readStoredJson(storage, SESSION_KEY, sessionSchema);
}

export function saveSession(
  storage: SecureStorage,
  session: Session,
): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
