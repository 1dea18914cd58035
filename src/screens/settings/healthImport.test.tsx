import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';

const READ_BUTTON_NAME = /Read from/;

async function renderForm(healthState = {}, healthConsent = true) {
  const server = createServer(createUser({ healthConsent }));
  const services = createFakeServices();
  services.health.store.setState(healthState);
  await renderScreen('BloodTypeForm', undefined, { server, services });
  return { server, health: services.health };
}

test('requests no system permission without consent', async () => {
  const { health } = await renderForm({}, false);

  await pressButton(READ_BUTTON_NAME);

  expect(screen.getByText('Allow health data access first')).toBeOnTheScreen();
  expect(health.store.getState().permissionStatus).toBe('undetermined');
});

test('reading stays disabled until the server has recorded consent', async () => {
  const { server } = await renderForm({}, false);
  server.on('PATCH', '/me', () => new Promise(() => {}));

  await userEvent.press(await screen.findByRole('switch'));

  expect(screen.getByRole('button', { name: READ_BUTTON_NAME })).toBeDisabled();
});

test('sends only the confirmed type and its source', async () => {
  const { server } = await renderForm({ bloodType: 'AB-' });
  await pressButton(READ_BUTTON_NAME);
  await screen.findByText('Is your blood type AB negative?');

  await pressButton('Yes, save it');

  await screen.findByText('Blood type saved');
  const [request] = server.getRequests('PUT', '/me/blood-type');
  expect(request.body).toEqual({ bloodType: 'AB-', source: 'health' });
});

test('sends nothing when the user rejects the type', async () => {
  const { server } = await renderForm();
  await pressButton(READ_BUTTON_NAME);

  await pressButton('Don’t save');

  expect(server.getRequests('PUT', '/me/blood-type')).toEqual([]);
});

test('an imported type replaces an unsaved selection', async () => {
  await renderForm({ bloodType: 'AB-' });
  await selectOption('A positive');

  await pressButton(READ_BUTTON_NAME);
  await pressButton('Yes, save it');

  expect(
    await screen.findByRole('radio', { name: 'AB negative', checked: true }),
  ).toBeOnTheScreen();
});

test('a failed save keeps the confirmation open', async () => {
  const { server } = await renderForm();
  server.respondWithError('PUT', '/me/blood-type', 500, 'internal_error');
  await pressButton(READ_BUTTON_NAME);

  await pressButton('Yes, save it');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByText(/Is your blood type/)).toBeOnTheScreen();
});

test.each([
  [{ promptResponse: 'denied' }, /Permission is off/],
  [{ bloodType: null }, /lab results in Health Connect don’t include/],
  [{ bloodType: null, provider: 'appleHealth' }, /isn’t allowed to read it/],
  [{ shouldFail: true }, /couldn’t read your health data/],
])('explains the result of a read with %j', async (state, expectedText) => {
  await renderForm(state);

  await pressButton(READ_BUTTON_NAME);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a denied permission offers the health app', async () => {
  const { health } = await renderForm({ promptResponse: 'denied' });
  await pressButton(READ_BUTTON_NAME);

  await pressButton('Open Health Connect');

  expect(health.store.getState().openedAppCount).toBe(1);
});

test('a device without a health store displays a notice instead of the button', async () => {
  await renderForm({ isAvailable: false });

  await screen.findByText('Not available on this phone');

  expect(screen.queryByRole('button', { name: READ_BUTTON_NAME })).toBeNull();
});
