import { toApiError } from '@damla/common/api/ApiError';
import { onlineManager } from '@tanstack/react-query';
import { startRuntime } from '../../dev/testing/testRuntime';
import { listCities } from './generated';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the app is online only while the device has a network', async () => {
  const { services } = await startRuntime({ isSignedIn: false });

  services.network.store.setState({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);

  services.network.store.setState({ isConnected: true });
  expect(onlineManager.isOnline()).toBe(true);
});

test('an unreachable server counts as offline until it answers again', async () => {
  const { server } = await startRuntime({ isSignedIn: false });
  server.isReachable = false;
  await expect(listCities()).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(false);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(15_000);

  expect(onlineManager.isOnline()).toBe(true);
});

test('an error response does not count as offline', async () => {
  const { server } = await startRuntime({ isSignedIn: false });
  server.respondWithError('GET', '/cities', 503, 'service_unavailable');

  await expect(listCities()).rejects.toThrow();

  expect(onlineManager.isOnline()).toBe(true);
});

test('a request has a 15-second timeout', async () => {
  await startRuntime({ isSignedIn: false });

  const response = await listCities();

  expect(response.config.timeout).toBe(15_000);
});

test('a timeout on one route leaves the app online', async () => {
  const { server } = await startRuntime({ isSignedIn: false });
  server.respondWithTimeout('GET', '/cities');

  const error = await listCities().catch(toApiError);
  await jest.advanceTimersByTimeAsync(0);

  expect(error.code).toBe('timeout');
  expect(onlineManager.isOnline()).toBe(true);
});

test('a timeout counts as offline when the health check also times out', async () => {
  const { server } = await startRuntime({ isSignedIn: false });
  server.respondWithTimeout('GET', '/cities');
  server.respondWithTimeout('GET', '/health');

  await expect(listCities()).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(false);
  expect(server.getRequests('GET', '/health')).toHaveLength(1);
});
