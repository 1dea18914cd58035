import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { getAnnouncements } from '../../../dev/testing/announcements';
import { createServer } from '../../../dev/testing/createServer';
import { disconnectNetwork } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addListingRoutes,
  createListing,
} from '../../../dev/testing/routes/listings';

async function renderListing(overrides = {}, server = createServer()) {
  const listing = createListing(overrides);
  addListingRoutes(server, [listing]);
  const context = await renderScreen(
    'ListingDetail',
    { listingId: listing.id },
    { server },
  );
  await screen.findByText('About');
  return context;
}

test('a full listing disables Apply with a reason', async () => {
  await renderListing({ filled: 20, applyRefusal: 'listing_full' });

  const button = screen.getByRole('button', { name: 'Apply', disabled: true });

  expect(screen.getByText(button.props.accessibilityHint)).toBeOnTheScreen();
});

test('Apply is disabled offline', async () => {
  const { services } = await renderListing();

  await disconnectNetwork(services);

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a cancelled listing does not offer Withdraw', async () => {
  await renderListing({
    status: 'cancelled',
    application: { id: '1', status: 'accepted' },
  });

  expect(screen.queryByText('Withdraw')).not.toBeOnTheScreen();
});

test('a user who withdrew can apply again', async () => {
  await renderListing({ application: { id: '1', status: 'withdrawn' } });

  expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
});

test.each([
  [true, { lat: 40.95, lon: 29.23 }],
  [false, { address: 'Aydos Forest, İstanbul' }],
])(
  'with hasExactLocation=%s, directions lead to %j',
  async (hasExactLocation, expectedDestination) => {
    const { services } = await renderListing({ hasExactLocation });

    fireEvent.press(screen.getByText('Directions'));

    expect(services.links.store.getState().openedDirections).toEqual([
      expectedDestination,
    ]);
  },
);

test('Share passes the public link to the share sheet', async () => {
  const { services } = await renderListing();

  fireEvent.press(screen.getByLabelText('Share'));

  expect(services.sharing.store.getState().sharedContents).toMatchObject([
    { url: createListing().shareUrl },
  ]);
});

test('Translate shows the description in the language of the app', async () => {
  await renderListing({ language: 'tr', description: 'Eldivenler bizden.' });

  fireEvent.press(screen.getByText('Translate'));

  expect(await screen.findByText('[EN] Eldivenler bizden.')).toBeOnTheScreen();
});

test('Translate explains an unsupported language', async () => {
  await renderListing({ language: 'ha' });

  fireEvent.press(screen.getByText('Translate'));

  expect(await screen.findByText(/can’t translate/)).toBeOnTheScreen();
});

test('the weather strip marks the day of the listing', async () => {
  const server = createServer();
  server.on('GET', '/weather', () => ({
    days: [
      {
        date: '2100-01-16',
        condition: 'rain',
        minTemperatureC: 4,
        maxTemperatureC: 9,
      },
    ],
    attribution: { name: 'Forecasts', url: 'https://example.org' },
  }));

  await renderListing({}, server);

  expect(
    await screen.findByLabelText('On the day, Sat 16 Jan: Rain, up to 9°'),
  ).toBeOnTheScreen();
});

test('a removed listing shows the not-found state', async () => {
  await renderScreen('ListingDetail', { listingId: createListing().id });

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('the result of Translate is announced', async () => {
  await renderListing({ language: 'tr' });

  fireEvent.press(screen.getByText('Translate'));
  await screen.findByText('Show original');

  expect(getAnnouncements()).toContain(
    'Translated on this phone by Sample Translate',
  );
});

test('an ended listing shows no free spots', async () => {
  await renderListing({ applyRefusal: 'listing_ended' });

  expect(screen.queryByText('3 spots left')).not.toBeOnTheScreen();
});

test('after the listing ends, an accepted volunteer is told what happens next', async () => {
  await renderListing({
    endAt: '2020-01-16T10:30:00Z',
    application: { id: '1', status: 'accepted' },
  });

  expect(screen.getByText(/Once they confirm/)).toBeOnTheScreen();
});

test('the status bar is light on a cover photo', async () => {
  await renderListing({ coverUrl: 'https://damla.example/cover.jpg' });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
