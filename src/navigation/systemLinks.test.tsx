import { act, fireEvent, screen } from '@testing-library/react-native';
import { createServer, PUBLIC_URL } from '../../dev/testing/createServer';
import { renderApp } from '../../dev/testing/renderApp';
import {
  addListingRoutes,
  createListing,
} from '../../dev/testing/routes/listings';

const listing = createListing();

async function launchApp() {
  const server = createServer();
  addListingRoutes(server, [listing]);
  const context = await renderApp({ server });
  await screen.findByText(listing.title);
  const openLink = path =>
    act(async () => context.services.links.receiveUrl(`damla://open/${path}`));
  return { ...context, openLink };
}

test('a tab shortcut selects its tab from another screen', async () => {
  const { openLink } = await launchApp();
  await openLink('shortcut/tickets');
  await screen.findByText('My tickets');

  await openLink('shortcut/blood');

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
    'Blood',
  );
});

test('a tab shortcut works a second time', async () => {
  const { openLink } = await launchApp();
  await openLink('shortcut/blood');
  await act(async () => fireEvent.press(screen.getByText('Discover')));

  await openLink('shortcut/blood');

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
    'Blood',
  );
});

test('an unknown shortcut is ignored', async () => {
  const { openLink } = await launchApp();

  await openLink('shortcut/constructor');

  expect(screen.getByText(listing.title)).toBeOnTheScreen();
});

test('a search result opens without being recorded as shared', async () => {
  const { runtime, openLink } = await launchApp();

  await openLink(`listing/${listing.id}`);

  expect(await screen.findByText(listing.description)).toBeOnTheScreen();
  expect(runtime.sharedItems.store.getState().items).toEqual([]);
});

test('a link received in Messages appears under Shared with You', async () => {
  const { services } = await launchApp();
  const urls = [`${PUBLIC_URL}/share/listing/${listing.id}`, PUBLIC_URL];

  await act(async () => services.messageHighlights.store.setState({ urls }));

  expect(await screen.findByText('Shared with You')).toBeOnTheScreen();
});
