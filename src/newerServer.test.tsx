import { screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../dev/testing/createServer';
import { pressButton } from '../dev/testing/interactions';
import { renderApp, renderScreen } from '../dev/testing/renderApp';
import { createUser } from '../dev/testing/routes/accounts';
import {
  addApplicationRoutes,
  addListingRoutes,
  createApplication,
  createListing,
} from '../dev/testing/routes/listings';

const UNKNOWN_VALUE = 'not_yet_released';

function renderListing(overrides, server = createServer()) {
  const listing = createListing(overrides);
  addListingRoutes(server, [listing]);
  return renderScreen('ListingDetail', { listingId: listing.id }, { server });
}

test.each([
  ['category', { category: UNKNOWN_VALUE, skills: [] }],
  ['skill', { skills: [UNKNOWN_VALUE] }],
])('the feed labels an unknown %s as Other', async (_field, overrides) => {
  const server = createServer();
  addListingRoutes(server, [createListing(overrides)]);

  await renderApp({ server });

  expect(await screen.findByText('Other')).toBeOnTheScreen();
});

test('an application in an unknown category is listed', async () => {
  const listing = createListing({ category: UNKNOWN_VALUE });
  const server = createServer();
  addApplicationRoutes(server, [createApplication({ listing })]);

  await renderScreen('ApplicationList', undefined, { server });

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test('a listing opens when its application has an unknown status', async () => {
  await renderListing({ application: { id: '1', status: UNKNOWN_VALUE } });

  expect(await screen.findByText('About')).toBeOnTheScreen();
});

test('a day with an unknown weather condition has its temperature', async () => {
  const server = createServer();
  server.on('GET', '/weather', () => ({
    days: [
      { date: '2100-01-16', condition: UNKNOWN_VALUE, maxTemperatureC: 9 },
    ],
    attribution: { name: 'Forecasts', url: 'https://example.org' },
  }));

  await renderListing({}, server);

  expect(await screen.findByLabelText(/Other, up to 9°/)).toBeOnTheScreen();
});

test('saving the profile keeps an unknown skill', async () => {
  const server = createServer(createUser({ skills: [UNKNOWN_VALUE] }));
  await renderScreen('ProfileForm', undefined, { server });

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRequests('PATCH', '/me').at(-1).body.skills).toEqual([
      UNKNOWN_VALUE,
    ]),
  );
});
