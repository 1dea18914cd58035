import { noop, type QueryClient, QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteMe, getMe, signOut as revokeSession } from '../api/generated';
import { getMeOptions } from '../api/generated/@tanstack/react-query.gen';
import { getAuthHeaders } from '../api/httpClient';
import type { Services } from '../services';
import { createMutex } from '../utils/mutex';
import {
  type Cleanup,
  type SessionTask,
  startSessionTasks,
} from './sessionTasks';
import {
  loadSession,
  removeSession,
  saveSession,
  type Session,
} from './storedSession';
import { eraseUserData, openUserStorage } from './userStorage';

interface AuthState {
  /** A session that begins without a name or city is `onboarding` until `finishOnboarding`. */
  status: 'signedOut' | 'onboarding' | 'signedIn';
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  isSessionExpired: boolean;
}

export interface Auth {
  store: StoreApi<AuthState>;
  /** Resume the stored session, if any. `tasks` run for it and for every later session. */
  start(tasks: SessionTask[]): Promise<void>;
  signIn(sessionToken: string): Promise<void>;
  finishOnboarding(): void;
  /** End the session and erase the user's data from the device. Works offline. */
  signOut(): Promise<void>;
  /** Delete the account on the server, then end the session and erase its data from the device. */
  deleteAccount(): Promise<void>;
  /** End a session that the server rejected, and keep the user's storage for their return. */
  expireSession(sessionToken: string): Promise<void>;
}

export function createAuth(
  { keyValueStorage, secureStorage }: Services,
  queryClient: QueryClient,
): Auth {
  const store = createStore<AuthState>(() => ({
    status: 'signedOut',
    session: null,
    isSessionExpired: false,
  }));
  let sessionTasks: SessionTask[] = [];
  let stopSessionTasks: Cleanup = noop;

  /** Keep the `/me` query active, and copy each new result into the session. */
  function observeProfile({ sessionToken }: Session): Cleanup {
    const observer = new QueryObserver(queryClient, getMeOptions());
    return observer.subscribe(({ data: user }) => {
      const { session } = store.getState();
      if (
        user &&
        session?.sessionToken === sessionToken &&
        user !== session.user
      ) {
        store.setState({ session: { sessionToken, user } });
        saveSession(secureStorage, { sessionToken, user });
      }
    });
  }

  async function beginSession(
    session: Session,
    profileUpdatedAt: number,
  ): Promise<void> {
    const { user } = session;
    const { queryKey } = getMeOptions();
    queryClient.setQueryDefaults(queryKey, { meta: { isPersisted: false } });
    queryClient.setQueryData(queryKey, user, { updatedAt: profileUpdatedAt });

    store.setState({ session, isSessionExpired: false });

    const storage = openUserStorage(keyValueStorage, user.id);
    stopSessionTasks = await startSessionTasks(sessionTasks, {
      ...session,
      storage,
    });
    store.setState({
      status: user.displayName && user.city ? 'signedIn' : 'onboarding',
    });
  }

  async function endSession(isSessionExpired: boolean): Promise<void> {
    store.setState({ status: 'signedOut', session: null, isSessionExpired });
    // Before any await: clearing later would cancel the queries of the sign-in screens.
    queryClient.clear();
    await Promise.all([stopSessionTasks(), removeSession(secureStorage)]);
  }

  async function start(tasks: SessionTask[]): Promise<void> {
    sessionTasks = [observeProfile, ...tasks];
    const session = await loadSession(secureStorage);
    if (session) {
      await beginSession(session, 0);
    }
  }

  async function signIn(sessionToken: string): Promise<void> {
    const { data: user } = await getMe({
      headers: getAuthHeaders(sessionToken),
    });
    await signOut();
    await eraseUserData(keyValueStorage, user.id);
    await saveSession(secureStorage, { sessionToken, user });
    await beginSession({ sessionToken, user }, Date.now());
  }

  async function signOut(): Promise<void> {
    const { session } = store.getState();
    if (session) {
      // A token that cannot be revoked now is forgotten here, and expires on the server.
      revokeSession({ headers: getAuthHeaders(session.sessionToken) }).catch(
        noop,
      );
      await endSession(false);
      await eraseUserData(keyValueStorage);
    }
  }

  async function deleteAccount(): Promise<void> {
    await deleteMe();
    await endSession(false);
    await eraseUserData(keyValueStorage);
  }

  async function expireSession(sessionToken: string): Promise<void> {
    // A late 401 for an earlier token must not end the current session.
    if (sessionToken === store.getState().session?.sessionToken) {
      await endSession(true);
    }
  }

  // Transitions must not interleave: a 401 can arrive while the session's tasks are starting.
  const runExclusive = createMutex();

  return {
    store,
    start: tasks => runExclusive(() => start(tasks)),
    signIn: sessionToken => runExclusive(() => signIn(sessionToken)),
    signOut: () => runExclusive(signOut),
    deleteAccount: () => runExclusive(deleteAccount),
    expireSession: sessionToken =>
      runExclusive(() => expireSession(sessionToken)),
    finishOnboarding() {
      if (store.getState().status === 'onboarding') {
        store.setState({ status: 'signedIn' });
      }
    },
  };
}
