import { invalidateTags } from '@damla/common/api/invalidation';
import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes';
import { createServer } from '../../dev/testing/createServer';
import {
  createNewUser,
  SESSION_TOKEN,
} from '../../dev/testing/routes/accounts';
import { getRestartOptions, startRuntime } from '../../dev/testing/testRuntime';
import { listCities } from '../api/generated';
import { listCitiesOptions } from '../api/generated/@tanstack/react-query.gen';
import { getAuthHeaders } from '../api/httpClient';

const SHARED_ITEM = {
  type: 'listing',
  id: '00000000-0000-4000-8000-0000000000aa',
};

async function receiveUnauthenticated({ runtime, server }) {
  server.respondWithError('GET', '/cities', 401, 'unauthenticated');
  await expect(listCities()).rejects.toThrow();
  await waitFor(() =>
    expect(runtime.auth.store.getState().status).toBe('signedOut'),
  );
}

describe('signing in', () => {
  test('a cold start resumes the session without the server', async () => {
    const context = await startRuntime({ isSignedIn: false });
    await context.runtime.auth.signIn(SESSION_TOKEN);
    context.server.isReachable = false;

    const { runtime } = await startRuntime(getRestartOptions(context));

    expect(runtime.auth.store.getState()).toMatchObject({
      status: 'signedIn',
      session: { user: { displayName: 'Deniz Yıldız' } },
    });
  });

  test('requests carry the session token', async () => {
    const { runtime, server } = await startRuntime({ isSignedIn: false });
    await runtime.auth.signIn('new-token');

    await listCities();

    expect(server.getRequests('GET', '/cities')).toMatchObject([
      { sessionToken: 'new-token' },
    ]);
  });

  test('onboarding lasts until it is finished, although the profile is complete', async () => {
    const server = createServer(createNewUser());
    const { runtime } = await startRuntime({ server });

    Object.assign(server.user, { displayName: 'Ada', city: 'ankara-tr' });
    await invalidateTags(runtime.queryClient, ['me']);
    expect(runtime.auth.store.getState()).toMatchObject({
      status: 'onboarding',
      session: { user: { displayName: 'Ada' } },
    });

    runtime.auth.finishOnboarding();
    expect(runtime.auth.store.getState().status).toBe('signedIn');
  });

  test('a malformed stored session starts signed out', async () => {
    const services = createFakeServices();
    await services.secureStorage.setItem('session', '{"sessionToken":');

    const { runtime } = await startRuntime({ services, isSignedIn: false });

    expect(runtime.auth.store.getState().status).toBe('signedOut');
  });
});

describe('signing out', () => {
  test('erases the session, the cache and the user’s stored data', async () => {
    const { runtime, services } = await startRuntime();
    runtime.sharedItems.addItem(SHARED_ITEM);
    await runtime.queryClient.fetchQuery(listCitiesOptions());
    await waitFor(async () =>
      expect(await services.keyValueStorage.getAllKeys()).toHaveLength(3),
    );

    await runtime.auth.signOut();

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await services.secureStorage.getItem('session')).toBeNull();
    expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(runtime.sharedItems.store.getState().items).toEqual([]);
  });

  test('revokes the token on the server', async () => {
    const { runtime, server } = await startRuntime();

    await runtime.auth.signOut();

    await waitFor(() =>
      expect(server.getRequests('DELETE', '/auth/session')).toMatchObject([
        { sessionToken: SESSION_TOKEN },
      ]),
    );
  });

  test('works while the server is unreachable', async () => {
    const { runtime, server } = await startRuntime();
    server.isReachable = false;

    await runtime.auth.signOut();

    expect(runtime.auth.store.getState()).toEqual({
      status: 'signedOut',
      session: null,
      isSessionExpired: false,
    });
  });
});

describe('a 401', () => {
  test('ends the session as expired', async () => {
    const context = await startRuntime();

    await receiveUnauthenticated(context);

    expect(context.runtime.auth.store.getState().isSessionExpired).toBe(true);
  });

  test('for an earlier token leaves the current session alone', async () => {
    const { runtime, server } = await startRuntime();
    server.respondWithError('GET', '/cities', 401, 'unauthenticated');

    await expect(
      listCities({ headers: getAuthHeaders('earlier-token') }),
    ).rejects.toThrow();
    await invalidateTags(runtime.queryClient, ['me']);

    expect(runtime.auth.store.getState().session?.sessionToken).toBe(
      SESSION_TOKEN,
    );
  });

  test('keeps stored data for the same user', async () => {
    const context = await startRuntime();
    context.runtime.sharedItems.addItem(SHARED_ITEM);
    await receiveUnauthenticated(context);

    await context.runtime.auth.signIn('new-token');

    expect(context.runtime.sharedItems.store.getState().items).toEqual([
      SHARED_ITEM,
    ]);
  });

  test('followed by another user’s sign-in erases the first user’s data', async () => {
    const context = await startRuntime();
    const firstUserId = context.server.user.id;
    context.runtime.sharedItems.addItem(SHARED_ITEM);
    await receiveUnauthenticated(context);

    context.server.user.id = 'second-user';
    await context.runtime.auth.signIn('new-token');

    expect(
      (await context.services.keyValueStorage.getAllKeys()).join(),
    ).not.toContain(firstUserId);
  });
});
