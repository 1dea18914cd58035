import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { addEventRoutes, buildEvent } from '../../../dev/testing/routes/events';
import { getRestartOptions } from '../../../dev/testing/testRuntime';

function createServices(locationState = {}) {
  const services = createFakeServices();
  services.location.store.setState({
    permissionStatus: 'granted',
    position: { lat: 40.7749, lon: 29.6651 },
    ...locationState,
  });
  return services;
}

function renderEvents(services = createServices(), events = [buildEvent()]) {
  const server = createServer();
  addEventRoutes(server, events);
  return renderScreen('Tabs', { screen: 'Events' }, { server, services });
}

function getLastSearchBody({ server }) {
  return server.getRequests('POST', '/events/search').at(-1)?.body;
}

test('sends the position rounded to two decimals, and shows the distance', async () => {
  const context = await renderEvents();

  expect(await screen.findByText(/1\.2\skm/)).toBeOnTheScreen();
  expect(getLastSearchBody(context)).toEqual({
    lat: 40.77,
    lon: 29.67,
    radiusKm: 25,
  });
});

test('without the permission, searches around the city centre and says so', async () => {
  const context = await renderEvents(
    createServices({ permissionStatus: 'denied' }),
  );

  expect(await screen.findByText(/Around the centre of/)).toBeOnTheScreen();
  expect(getLastSearchBody(context)).toEqual({ radiusKm: 25 });
});

test('granting the permission moves the search to the device', async () => {
  await renderEvents(createServices({ permissionStatus: 'undetermined' }));

  await pressButton('Use my location');

  expect(await screen.findByText(/Near you/)).toBeOnTheScreen();
});

test('a denied permission leads to the system settings', async () => {
  await renderEvents(createServices({ permissionStatus: 'denied' }));

  await pressButton('Use my location');

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('searches with the chosen radius', async () => {
  const context = await renderEvents();

  await pressButton(/Near you/);
  await selectOption('Within 50 km');

  await waitFor(() => expect(getLastSearchBody(context).radiusKm).toBe(50));
});

test('an empty result offers the widest radius', async () => {
  await renderEvents(createServices(), []);

  await pressButton('Look within 100 km');

  expect(await screen.findByText('No events within 100 km')).toBeOnTheScreen();
});

test('a selected pin shows its event', async () => {
  await renderEvents(createServices(), [
    buildEvent(),
    buildEvent({ id: '2', title: 'Seed swap', lat: 41.2 }),
  ]);

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Seed swap' }),
  );

  const selection = within(screen.getByLabelText('Selected on the map'));
  expect(await selection.findByText('Seed swap')).toBeOnTheScreen();
});

test('the list works when the map tiles fail', async () => {
  const services = createServices();
  services.map.store.setState({ areTilesFailing: true });

  await renderEvents(services);

  expect(await screen.findByText('Moda shore clean-up')).toBeOnTheScreen();
  expect(screen.getByText('The map didn’t load')).toBeOnTheScreen();
});

test('without a map token, only the list is shown', async () => {
  const services = createServices();
  services.map.isAvailable = false;

  await renderEvents(services);

  expect(await screen.findByText('Moda shore clean-up')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Moda/ })).toBeNull();
});

test('the list opens offline, from a cache that holds no coordinates', async () => {
  const context = await renderEvents();
  const getStoredText = () =>
    JSON.stringify(context.services.keyValueStorage.store.getState());
  await waitFor(() => expect(getStoredText()).toContain('distanceKm'));
  expect(getStoredText()).not.toMatch(/40\.77\b|29\.67\b/);
  const restartOptions = getRestartOptions(context);
  restartOptions.services.network.store.setState({ isConnected: false });
  restartOptions.server.isReachable = false;

  await renderScreen('Tabs', { screen: 'Events' }, restartOptions);

  expect(await screen.findByText('Moda shore clean-up')).toBeOnTheScreen();
});

test('a selected event keeps its distance', async () => {
  await renderEvents();

  await userEvent.press(await screen.findByRole('checkbox', { name: /Moda/ }));

  const selection = within(screen.getByLabelText('Selected on the map'));
  expect(await selection.findByText(/1\.2\skm/)).toBeOnTheScreen();
});

test('a failed search fixes the sheet at its full height', async () => {
  const server = createServer();
  addEventRoutes(server, []);
  server.respondWithError('POST', '/events/search', 500, 'internal_error');

  await renderScreen('Tabs', { screen: 'Events' }, { server });

  await screen.findByText('That didn’t load');
  expect(screen.queryByLabelText('Show the full list')).toBeNull();
});
