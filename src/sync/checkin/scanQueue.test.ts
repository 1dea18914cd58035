import { HttpError } from '../../../dev/testing/inMemoryServer';
import { SESSION_TOKEN } from '../../../dev/testing/routes/accounts';
import { addAttendeeCheckinRoutes } from '../../../dev/testing/routes/checkin';
import { buildEvent } from '../../../dev/testing/routes/events';
import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';
import { countUnsentScans, flushCheckinQueues } from './flushCheckinQueues';
import { RESPONSE_TIMEOUT_MS } from './scanStatus';

const CODE = { eventId: buildEvent().id, payload: 'first', method: 'qr' };

async function startWithQueuedScans(...payloads) {
  const context = await startRuntime();
  addAttendeeCheckinRoutes(context.server, buildEvent());
  context.services.network.store.setState({ isConnected: false });
  for (const payload of payloads) {
    await context.runtime.scanQueue.submitScan({ ...CODE, payload });
  }
  return context;
}

async function reconnect({ runtime, services }) {
  services.network.store.setState({ isConnected: true });
  await flushCheckinQueues(runtime);
}

function getStatuses({ runtime }) {
  return runtime.scanQueue.store.getState().items.map(scan => scan.status);
}

afterEach(() => jest.useRealTimers());

test('an offline scan is sent once after a restart', async () => {
  const context = await startRuntime(
    getRestartOptions(await startWithQueuedScans('first')),
  );

  await reconnect(context);

  expect(context.server.getRequests('POST', '/checkin')).toHaveLength(1);
  expect(getStatuses(context)).toEqual(['checked_in']);
});

test('a scan without an answer in three seconds stays queued', async () => {
  const { runtime, server } = await startRuntime();
  server.on('POST', '/checkin', () => new Promise(() => {}));
  jest.useFakeTimers();

  const submission = runtime.scanQueue.submitScan(CODE);
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(await submission).toMatchObject({ status: 'pending' });
  expect(countUnsentScans(runtime)).toBe(1);
});

test.each([
  [500, 'internal_error'],
  [429, 'rate_limited'],
  [404, undefined],
])('a scan survives the answer %s %s', async (status, code) => {
  const context = await startWithQueuedScans('first');
  context.server.respondWithError('POST', '/checkin', status, code);

  await reconnect(context);

  expect(getStatuses(context)).toEqual(['pending']);
});

test('a scan survives a 401 until the same user signs in', async () => {
  const context = await startWithQueuedScans('first');
  context.server.respondWithError('POST', '/checkin', 401, 'unauthenticated');
  await reconnect(context);
  addAttendeeCheckinRoutes(context.server, buildEvent());

  await context.runtime.auth.signIn(SESSION_TOKEN);
  await reconnect(context);

  expect(getStatuses(context)).toEqual(['checked_in']);
});

test('signing out erases the queue', async () => {
  const { runtime } = await startWithQueuedScans('first');

  await runtime.auth.signOut();
  await runtime.auth.signIn(SESSION_TOKEN);

  expect(countUnsentScans(runtime)).toBe(0);
});

test.each(['first', 'second'])(
  'one success outweighs the refusal of the %s scan',
  async refusedPayload => {
    const context = await startWithQueuedScans('first', 'second');
    context.server.on('POST', '/checkin', ({ body }) =>
      body.payload === refusedPayload
        ? Promise.reject(new HttpError(409, 'nonce_reused'))
        : { event: buildEvent() },
    );

    await reconnect(context);

    expect(getStatuses(context)).toEqual(['checked_in']);
  },
);
