import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';
import {
  addListingRoutes,
  createListing,
} from '../../../dev/testing/routes/listings';

async function renderFeed(listings = [createListing()]) {
  const server = createServer();
  addListingRoutes(server, listings);
  const context = await renderApp({ server });
  await waitFor(() =>
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen(),
  );
  const getLastQuery = () =>
    server.getRequests('GET', '/listings').at(-1).query;
  return { ...context, getLastQuery };
}

test.each([
  ['en', 'Deniz Yılmaz', /^Hello, \W?Deniz\W?$/],
  ['hu', 'Kovács Anna', /^Szia, \W?Anna\W?!$/],
])(
  'the greeting in %s has the given name of %s',
  async (language, displayName, expectedGreeting) => {
    await renderApp({
      server: createServer(createUser({ displayName })),
      language,
    });

    expect(await screen.findByText(expectedGreeting)).toBeOnTheScreen();
  },
);

test('the feed starts with the city and skills of the profile', async () => {
  const { getLastQuery } = await renderFeed();

  expect(getLastQuery().get('city')).toBe('istanbul-tr');
  expect(getLastQuery().getAll('skills')).toEqual(['gardening', 'teaching']);
});

test('turning My skills off keeps the city filter', async () => {
  const { getLastQuery } = await renderFeed();

  fireEvent.press(screen.getByText('My skills'));

  await waitFor(() => expect(String(getLastQuery())).toBe('city=istanbul-tr'));
});

test('a search in Saved covers every city and skill', async () => {
  const { getLastQuery } = await renderFeed();

  fireEvent.press(screen.getByText('Saved'));
  fireEvent.changeText(screen.getByLabelText('Search volunteering'), 'oak');

  await waitFor(() =>
    expect(String(getLastQuery())).toBe('saved=true&limit=100&q=oak'),
  );
});

test('a category from the filter sheet reaches the request', async () => {
  const { getLastQuery } = await renderFeed();

  fireEvent.press(screen.getByLabelText('Filters'));
  fireEvent.press(await screen.findByText('Animals'));

  await waitFor(() => expect(getLastQuery().get('categories')).toBe('animals'));
});

test('search text reaches the request', async () => {
  const { getLastQuery } = await renderFeed();

  fireEvent.changeText(screen.getByLabelText('Search volunteering'), 'oak');

  await waitFor(() => expect(getLastQuery().get('q')).toBe('oak'));
});

test('an empty filtered feed offers to clear the filters', async () => {
  await renderFeed([]);

  fireEvent.press(screen.getByText('Clear filters'));

  expect(await screen.findByText('Try another city')).toBeOnTheScreen();
});

test('the bookmark fills before the server answers', async () => {
  const { server } = await renderFeed();
  server.on(
    'PUT',
    '/saved-items/{item_type}/{item_id}',
    () => new Promise(() => {}),
  );

  fireEvent.press(screen.getByLabelText('Save Plant 500 oaks'));

  expect(
    await screen.findByLabelText('Remove Plant 500 oaks from saved'),
  ).toBeOnTheScreen();
});

test('a failed save restores the bookmark', async () => {
  const { server } = await renderFeed();
  server.respondWithError(
    'PUT',
    '/saved-items/{item_type}/{item_id}',
    500,
    'internal_error',
  );

  fireEvent.press(screen.getByLabelText('Save Plant 500 oaks'));
  await screen.findByText(/Something went wrong/);

  expect(await screen.findByLabelText('Save Plant 500 oaks')).toBeOnTheScreen();
});

describe('Shared with You', () => {
  async function openSharedListing(overrides = {}) {
    const listing = createListing(overrides);
    const { services } = await renderFeed([listing]);
    await act(async () =>
      services.links.receiveUrl(`damla://share/listing/${listing.id}`),
    );
    await screen.findByRole('button', { name: 'Share', disabled: false });
    fireEvent.press(screen.getByLabelText('Back'));
    await screen.findByText('For you');
  }

  test('lists an opened link', async () => {
    await openSharedListing();

    expect(screen.getByText('Shared with You')).toBeOnTheScreen();
  });

  test.each([
    ['has ended', { endAt: '2020-01-16T10:30:00Z' }],
    ['was cancelled', { status: 'cancelled' }],
  ])('omits a listing that %s', async (_description, overrides) => {
    await openSharedListing(overrides);

    expect(screen.queryByText('Shared with You')).not.toBeOnTheScreen();
  });
});
