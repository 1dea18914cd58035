import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { returnToForeground } from '../../../dev/testing/appState';
import { pressButton } from '../../../dev/testing/interactions';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';

const TITLE = 'Notifications are off';

async function renderBanner(permissionStatus) {
  const services = createFakeServices();
  services.notifications.store.setState({ permissionStatus });
  await renderComponent(<NotificationsDeniedBanner />, { services });
  await screen.findByText(TITLE);
  return services;
}

test('prompts a user who was never asked, then disappears', async () => {
  await renderBanner('undetermined');

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});

test('opens the system settings after a denial', async () => {
  const { links } = await renderBanner('denied');

  await pressButton('Settings');

  expect(links.store.getState().systemSettingsOpenCount).toBe(1);
});

test('disappears when the user returns with the permission granted', async () => {
  const { notifications } = await renderBanner('denied');

  notifications.store.setState({ permissionStatus: 'granted' });
  await act(async () => returnToForeground());

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});
