import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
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

function createServerWithEvent(event) {
  const server = createServer();
  addEventRoutes(server, [event]);
  return server;
}

test('a ticket that was never opened online is available after an offline cold start', async () => {
  const server = createServerWithEvent(buildRegistration().event);
  const context = await startRuntime({ server });
  const { store } = context.services.keyValueStorage;
  await waitFor(() =>
    expect(JSON.stringify(store.getState())).toContain('K7QM4XD29TRW'),
  );
  server.isReachable = false;

  await renderScreen('TicketList', undefined, getRestartOptions(context));
  await pressButton(/Moda shore clean-up/);

  expect(await screen.findByText('K7QM 4XD2 9TRW')).toBeOnTheScreen();
});

test.each([
  ['Saved', { isSaved: true }],
  ['Staff', { isStaff: true }],
])('the %s segment lists its events', async (name, overrides) => {
  await renderScreen('TicketList', undefined, {
    server: createServerWithEvent(buildEvent(overrides)),
  });
  await screen.findByText('No tickets yet');

  await userEvent.press(await screen.findByRole('tab', { name }));

  expect(await screen.findByText('Moda shore clean-up')).toBeOnTheScreen();
});

test('a missed event displays no points', async () => {
  const { event } = buildRegistration({ event: buildEvent(buildSchedule(-4)) });

  await renderScreen('TicketList', undefined, {
    server: createServerWithEvent(event),
  });

  await screen.findByText('Ended');
  expect(screen.queryByText(/50 points/)).toBeNull();
});
