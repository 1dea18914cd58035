import { invalidateTags } from '@damla/common/api/invalidation';
import { waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  addEventRoutes,
  buildEvent,
  buildSchedule,
} from '../../../dev/testing/routes/events';
import {
  addListingRoutes,
  createListing,
} from '../../../dev/testing/routes/listings';
import { startRuntime } from '../../../dev/testing/testRuntime';

async function startWithSavedItems() {
  const event = buildEvent({ isSaved: true });
  const listing = createListing({ isSaved: true, ...buildSchedule(24) });
  const server = createServer();
  addEventRoutes(server, [event]);
  addListingRoutes(server, [listing]);
  const { runtime, services } = await startRuntime({ server });
  const getItems = () => services.systemSearch.store.getState().items;
  await waitFor(() => expect(getItems()).toHaveLength(2));
  return { event, listing, runtime, getItems };
}

test('saved items are indexed with their links, earliest first', async () => {
  const { event, listing, getItems } = await startWithSavedItems();

  expect(getItems()).toMatchObject([
    { title: event.title, url: `damla://open/event/${event.id}` },
    { title: listing.title, url: `damla://open/listing/${listing.id}` },
  ]);
});

test.each([
  ['unsaved', { isSaved: false }],
  ['cancelled', { status: 'cancelled' }],
  ['over', buildSchedule(-5)],
])('an event that is %s leaves the index', async (_, changes) => {
  const { event, listing, runtime, getItems } = await startWithSavedItems();

  Object.assign(event, changes);
  await invalidateTags(runtime.queryClient, ['events']);

  await waitFor(() =>
    expect(getItems()).toMatchObject([{ title: listing.title }]),
  );
});

test('signing out empties the index', async () => {
  const { runtime, getItems } = await startWithSavedItems();

  await runtime.auth.signOut();

  expect(getItems()).toEqual([]);
});
