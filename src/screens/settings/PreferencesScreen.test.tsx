import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';

const renderPreferences = () => renderScreen('Preferences', undefined);
const findSwitch = name => screen.findByRole('switch', { name });

async function downloadExport(server) {
  server.on('GET', '/me/export', () => ({}));
  await pressButton(/Download my data/);
  await screen.findByText('Saved to Downloads');
}

test('changes the language', async () => {
  await renderPreferences();

  await pressButton(/Language/);
  await selectOption('Türkçe');

  expect(await screen.findByText('Ayarlar')).toBeOnTheScreen();
});

test('changes the appearance', async () => {
  const { runtime } = await renderPreferences();

  await pressButton(/Appearance/);
  await selectOption('Dark');

  expect(runtime.preferences.store.getState().appearance).toBe('dark');
});

test('turns reduced motion on', async () => {
  const { runtime } = await renderPreferences();

  await userEvent.press(await findSwitch(/Reduce motion/));

  expect(runtime.preferences.store.getState().isMotionReduced).toBe(true);
});

test('opts out of leaderboards', async () => {
  const { server } = await renderPreferences();

  await userEvent.press(await findSwitch(/leaderboards/));

  await waitFor(() => expect(server.user.showOnLeaderboards).toBe(false));
  expect(await findSwitch(/leaderboards/)).not.toBeChecked();
});

test('restores a switch whose change failed', async () => {
  const { server } = await renderPreferences();
  server.respondWithError('PATCH', '/me', 500, 'internal_error');

  await userEvent.press(await findSwitch(/leaderboards/));

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(await findSwitch(/leaderboards/)).toBeChecked();
});

test('saves the data export as a file', async () => {
  const { server, services } = await renderPreferences();

  await downloadExport(server);

  expect(services.files.store.getState().savedFileNames).toEqual([
    'damla-data.json',
  ]);
});

test('saves no file when the export fails', async () => {
  const { server, services } = await renderPreferences();
  server.respondWithError('GET', '/me/export', 500, 'internal_error');

  await pressButton(/Download my data/);

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(services.files.store.getState().savedFileNames).toEqual([]);
});

test('opens the privacy policy in the language of the app', async () => {
  const { services } = await renderPreferences();

  await pressButton('Privacy policy');

  expect(services.links.store.getState().openedUrls).toEqual([
    `${services.config.apiUrl}/privacy?lang=en`,
  ]);
});

test('signing out erases the temporary files', async () => {
  const { server, services } = await renderPreferences();
  await downloadExport(server);

  await pressButton(/Sign out/);
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
  expect(services.files.store.getState().savedFileNames).toEqual([]);
});

test.each([
  ['A+', 'Alerts are on'],
  ['unknown', 'Alerts are off'],
])(
  'with the permission and blood type %s, it says "%s"',
  async (bloodType, expectedText) => {
    const services = createFakeServices();
    services.notifications.store.setState({ permissionStatus: 'granted' });
    const server = createServer(createUser({ bloodType }));

    await renderScreen('Preferences', undefined, { server, services });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
