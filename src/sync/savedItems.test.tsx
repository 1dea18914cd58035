import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createServer } from '../../dev/testing/createServer';
import { renderApp, renderScreen } from '../../dev/testing/renderApp';
import { addEventRoutes, buildEvent } from '../../dev/testing/routes/events';
import {
  addListingRoutes,
  createListing,
} from '../../dev/testing/routes/listings';
import { getRestartOptions, startRuntime } from '../../dev/testing/testRuntime';

/** Run without a screen until `title` is stored. Returns the options of an offline restart. */
async function syncAndDisconnect(server, title) {
  const context = await startRuntime({ server });
  const { store } = context.services.keyValueStorage;
  await waitFor(() =>
    expect(JSON.stringify(store.getState())).toContain(title),
  );
  server.isReachable = false;
  return getRestartOptions(context);
}

test('saved listings are available offline before their first visit', async () => {
  const listing = createListing({ isSaved: true });
  const server = createServer();
  addListingRoutes(server, [listing]);
  await renderApp(await syncAndDisconnect(server, listing.title));

  await userEvent.press(await screen.findByText('Saved'));

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test('saved events are available offline before their first visit', async () => {
  const event = buildEvent({ isSaved: true });
  const server = createServer();
  addEventRoutes(server, [event]);
  await renderScreen(
    'TicketList',
    undefined,
    await syncAndDisconnect(server, event.title),
  );

  await userEvent.press(await screen.findByRole('tab', { name: 'Saved' }));

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});
