import { waitFor } from '@testing-library/react-native';
import { createServer } from '../../dev/testing/createServer';
import { addEventRoutes, buildEvent } from '../../dev/testing/routes/events';
import { getRestartOptions, startRuntime } from '../../dev/testing/testRuntime';

async function startWithAddedEvent() {
  const event = buildEvent();
  const server = createServer();
  addEventRoutes(server, [event]);
  const context = await startRuntime({ server });
  const { calendarSync, queryClient } = context.runtime;
  await calendarSync.addEvent(event);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return {
    context,
    event,
    calendarSync,
    queryClient,
    calendarStore: context.services.calendar.store,
  };
}

test('adding an event twice updates one entry', async () => {
  const { event, calendarSync, calendarStore } = await startWithAddedEvent();

  expect(await calendarSync.addEvent(event)).toBe('updated');
  expect(calendarStore.getState().entries).toHaveLength(1);
});

test('adding again recreates an entry that the user deleted', async () => {
  const { event, calendarSync, calendarStore } = await startWithAddedEvent();
  calendarStore.setState({ entries: [] });

  await calendarSync.addEvent(event);

  expect(calendarStore.getState().entries).toHaveLength(1);
});

test('a change does not bring back an entry that the user deleted', async () => {
  const { event, calendarSync, queryClient, calendarStore } =
    await startWithAddedEvent();
  calendarStore.setState({ entries: [] });

  event.address = 'Kalamış Park';
  await queryClient.invalidateQueries();

  await waitFor(() => expect(calendarSync.store.getState().links).toEqual([]));
  expect(calendarStore.getState().entries).toEqual([]);
});

test('a cancelled event leaves the calendar, with its reminders', async () => {
  const { event, queryClient, calendarStore } = await startWithAddedEvent();

  event.status = 'cancelled';
  await queryClient.invalidateQueries();

  await waitFor(() => expect(calendarStore.getState().entries).toEqual([]));
});

test('a change made while the app was closed is applied at the next start', async () => {
  const { context, event, calendarStore } = await startWithAddedEvent();
  const restartOptions = getRestartOptions(context);
  restartOptions.services.calendar = context.services.calendar;
  event.address = 'Kalamış Park';

  await startRuntime(restartOptions);

  await waitFor(() =>
    expect(calendarStore.getState().entries).toMatchObject([
      { location: 'Kalamış Park, İstanbul' },
    ]),
  );
});
