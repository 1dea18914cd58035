import { SESSION_TOKEN } from '../../dev/testing/routes/accounts';
import { CITIES } from '../../dev/testing/routes/cities';
import { getRestartOptions, startRuntime } from '../../dev/testing/testRuntime';
import {
  listCitiesOptions,
  listCitiesQueryKey,
} from './generated/@tanstack/react-query.gen';
import { MAX_CACHE_CHARACTERS, MAX_PERSISTED_PAGES } from './persistedCache';

const SAVE_DELAY_MS = 3_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function restartOffline(context) {
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  context.server.isReachable = false;
  const { runtime } = await startRuntime(getRestartOptions(context));
  return runtime.queryClient;
}

function fetchCities({ runtime }, options = {}) {
  return runtime.queryClient.prefetchQuery({
    ...listCitiesOptions(),
    staleTime: 0,
    ...options,
  });
}

test('a cold start without a network has the earlier responses', async () => {
  const context = await startRuntime();
  await fetchCities(context);

  const queryClient = await restartOffline(context);

  expect(queryClient.getQueryData(listCitiesQueryKey()).items).toMatchObject(
    CITIES,
  );
});

test('a query can opt out', async () => {
  const context = await startRuntime();
  await fetchCities(context, { meta: { isPersisted: false } });

  const queryClient = await restartOffline(context);

  expect(queryClient.getQueryData(listCitiesQueryKey())).toBeUndefined();
});

test('a failed refetch keeps the last good response', async () => {
  const context = await startRuntime();
  await fetchCities(context);
  context.server.isReachable = false;
  await fetchCities(context);

  const queryClient = await restartOffline(context);

  expect(queryClient.getQueryData(listCitiesQueryKey()).items).toMatchObject(
    CITIES,
  );
});

test('a response is dropped once the server answers 404 for it', async () => {
  const context = await startRuntime();
  await fetchCities(context);
  context.server.respondWithError('GET', '/cities', 404, 'not_found');
  await fetchCities(context);

  const queryClient = await restartOffline(context);

  expect(queryClient.getQueryData(listCitiesQueryKey())).toBeUndefined();
});

test('neither the session token nor the profile reaches unencrypted storage', async () => {
  const context = await startRuntime();
  await fetchCities(context);
  context.server.respondWithError('GET', '/cities', 500, 'internal_error');
  await fetchCities(context);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  const storedText = JSON.stringify(
    context.services.keyValueStorage.store.getState(),
  );

  expect(storedText).toContain('ankara-tr');
  expect(storedText).not.toContain(SESSION_TOKEN);
  expect(storedText).not.toContain('bloodType');
});

test('the oldest responses are dropped above the size limit', async () => {
  const context = await startRuntime();
  for (const key of ['oldest', 'middle', 'newest']) {
    context.runtime.queryClient.setQueryData(
      ['large', key],
      'x'.repeat(MAX_CACHE_CHARACTERS * 0.4),
    );
    await jest.advanceTimersByTimeAsync(1);
  }

  const queryClient = await restartOffline(context);

  const restoredKeys = queryClient
    .getQueriesData({ queryKey: ['large'] })
    .map(([queryKey]) => queryKey[1]);
  expect(restoredKeys).toEqual(['newest', 'middle']);
});

test('only the first pages of a list are kept', async () => {
  const context = await startRuntime();
  const pages = Array.from(
    { length: MAX_PERSISTED_PAGES + 2 },
    (_, index) => index,
  );
  context.runtime.queryClient.setQueryData(['list'], {
    pages,
    pageParams: pages,
  });

  const queryClient = await restartOffline(context);

  expect(queryClient.getQueryData(['list']).pages).toEqual(
    pages.slice(0, MAX_PERSISTED_PAGES),
  );
});
