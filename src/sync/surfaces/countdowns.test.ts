import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  addEventRoutes,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../../dev/testing/routes/events';
import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';
import { runBackgroundSync } from '../backgroundSync';

const HOUR_MS = 3_600_000;
const EMPTY_STATE = { countdowns: [], reminders: [] };

async function startWithTicket(startsInHours) {
  const { event } = buildRegistration({
    event: buildEvent(buildSchedule(startsInHours)),
  });
  const server = createServer();
  addEventRoutes(server, [event]);
  const context = await startRuntime({ server });
  await waitFor(() => expect(context.runtime.queryClient.isFetching()).toBe(0));
  return { ...context, event, ...context.services.countdown.store };
}

async function startWithCountdown(startsInHours) {
  const context = await startWithTicket(startsInHours);
  await context.runtime.countdowns.addEvent(context.event);
  return context;
}

function advanceClock(hours) {
  const now = Date.now() + hours * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

afterEach(() => jest.restoreAllMocks());

test('an event within 8 hours counts down at once', async () => {
  const { event, getState } = await startWithCountdown(7);

  expect(getState()).toMatchObject({
    countdowns: [{ title: event.title, startAt: Date.parse(event.startAt) }],
    reminders: [],
  });
});

test('a later event gets a reminder 8 hours before its start', async () => {
  const { event, getState } = await startWithCountdown(30);

  expect(getState()).toMatchObject({
    countdowns: [],
    reminders: [{ timestamp: Date.parse(event.startAt) - 8 * HOUR_MS }],
  });
});

test('pressing the reminder starts the countdown', async () => {
  const { services, getState } = await startWithCountdown(30);
  advanceClock(23);

  services.notifications.press(getState().reminders[0]);

  await waitFor(() => expect(getState().countdowns).toHaveLength(1));
});

test('a due countdown starts at an offline launch', async () => {
  const context = await startWithCountdown(30);
  context.server.isReachable = false;
  advanceClock(23);

  const { services } = await startRuntime(getRestartOptions(context));

  await waitFor(() =>
    expect(services.countdown.store.getState().countdowns).toHaveLength(1),
  );
});

test('an event cancelled before its reminder leaves no reminder and no countdown', async () => {
  const { event, runtime, getState } = await startWithCountdown(30);

  event.status = 'cancelled';
  await runBackgroundSync(runtime);
  expect(getState()).toMatchObject(EMPTY_STATE);

  advanceClock(23);
  await runtime.countdowns.syncAll();
  expect(getState()).toMatchObject(EMPTY_STATE);
});

test('cancelling the registration ends the countdown', async () => {
  const { event, runtime, getState } = await startWithCountdown(3);

  event.registration = null;
  await runtime.queryClient.invalidateQueries();

  await waitFor(() => expect(getState()).toMatchObject(EMPTY_STATE));
});

test('the countdown follows a moved start', async () => {
  const { event, runtime, getState } = await startWithCountdown(3);

  Object.assign(event, buildSchedule(5));
  await runBackgroundSync(runtime);

  expect(getState().countdowns).toMatchObject([
    { startAt: Date.parse(event.startAt) },
  ]);
});

test('a postponement beyond 8 hours replaces the countdown with a reminder', async () => {
  const { event, runtime, getState } = await startWithCountdown(3);

  Object.assign(event, buildSchedule(48));
  await runBackgroundSync(runtime);

  expect(getState()).toMatchObject({
    countdowns: [],
    reminders: [{ title: event.title }],
  });
});

test('the countdown ends once the event has started', async () => {
  const { runtime, getState } = await startWithCountdown(1);
  advanceClock(2);

  await runtime.countdowns.syncAll();

  expect(getState()).toMatchObject(EMPTY_STATE);
});

test('a start that fails in the background is retried in the foreground', async () => {
  const { runtime, services, getState } = await startWithCountdown(30);
  advanceClock(23);
  jest.spyOn(services.countdown, 'display').mockRejectedValueOnce(new Error());
  await runtime.countdowns.syncAll();

  focusManager.onFocus();

  await waitFor(() => expect(getState().countdowns).toHaveLength(1));
});

test('a refresh does not bring back a dismissed countdown', async () => {
  const { runtime, getState, setState } = await startWithCountdown(3);
  setState(EMPTY_STATE);

  await runBackgroundSync(runtime);

  expect(getState()).toMatchObject(EMPTY_STATE);
});

test('a reminder is refused without the notification permission', async () => {
  const { event, runtime, services } = await startWithTicket(30);
  services.notifications.store.setState({ permissionStatus: 'denied' });

  expect(await runtime.countdowns.addEvent(event)).toBe('denied');
});

test('signing out ends the countdown', async () => {
  const { runtime, getState } = await startWithCountdown(3);

  await runtime.auth.signOut();

  expect(getState()).toMatchObject(EMPTY_STATE);
});
