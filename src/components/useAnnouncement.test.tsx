import { act, screen, userEvent } from '@testing-library/react-native';
import { getAnnouncements } from '../../dev/testing/announcements';
import { createServer } from '../../dev/testing/createServer';
import { disconnectNetwork } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { SESSION_TOKEN } from '../../dev/testing/routes/accounts';
import { addImpactRoutes } from '../../dev/testing/routes/impact';
import { addListingRoutes } from '../../dev/testing/routes/listings';

async function renderEmptyFeed() {
  const server = createServer();
  addListingRoutes(server, []);
  addImpactRoutes(server, {});
  const context = await renderApp({ server });
  await screen.findByText('Nothing here yet');
  return context;
}

test('an empty list is announced', async () => {
  await renderEmptyFeed();

  expect(getAnnouncements()).toContain('Nothing here yet');
});

test('going offline is announced by the focused tab only', async () => {
  const { services } = await renderEmptyFeed();
  await userEvent.press(screen.getByRole('tab', { name: 'Me' }));
  await screen.findByText('Badges');
  const earlierCount = getAnnouncements().length;

  await disconnectNetwork(services);

  expect(getAnnouncements().slice(earlierCount)).toEqual(['You’re offline']);
});

test('an expired session is announced', async () => {
  const { runtime } = await renderEmptyFeed();

  await act(() => runtime.auth.expireSession(SESSION_TOKEN));

  expect(getAnnouncements()).toContain(
    'Your session has ended. Please sign in again.',
  );
});
