import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createServer } from '../../dev/testing/createServer';
import { renderApp } from '../../dev/testing/renderApp';
import { addImpactRoutes } from '../../dev/testing/routes/impact';
import { addListingRoutes } from '../../dev/testing/routes/listings';

const announce = AccessibilityInfo.announceForAccessibility;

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

  expect(announce).toHaveBeenCalledWith('Nothing here yet');
});

test('going offline is announced by the focused tab only', async () => {
  const { services } = await renderEmptyFeed();
  await userEvent.press(screen.getByRole('tab', { name: 'Me' }));
  await screen.findByText('Badges');
  announce.mockClear();

  await act(async () =>
    services.network.store.setState({ isConnected: false }),
  );

  expect(announce.mock.calls).toEqual([['You’re offline']]);
});
