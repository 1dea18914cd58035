import { act, screen, userEvent } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  disconnectNetwork,
  pressButton,
  selectOption,
} from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  createNewUser,
  createUser,
} from '../../../dev/testing/routes/accounts';
import { addAlertRoutes } from '../../../dev/testing/routes/notifications';

const PAUSED = { pausedUntil: '2027-05-08T09:00:00Z' };

function renderPreferences(preferences, user) {
  const server = createServer(createUser(user));
  addAlertRoutes(server, preferences);
  return renderScreen('AlertPreferences', undefined, { server });
}

async function toggleSwitch(name) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

test('saves the chosen scope', async () => {
  const { server } = await renderPreferences();

  await selectOption(/My city only/);

  expect(
    await screen.findByRole('radio', { name: /My city only/, checked: true }),
  ).toBeOnTheScreen();
  expect(server.getRequests('PATCH', '/me/alerts')).toMatchObject([
    { body: { scope: 'own_city' } },
  ]);
});

test('restores the saved scope when saving fails', async () => {
  const { server } = await renderPreferences();
  server.respondWithTimeout('PATCH', '/me/alerts');

  await selectOption(/My city only/);

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('radio', { name: /All cities/, checked: true }),
  ).toBeOnTheScreen();
});

test('"I donated blood" pauses alerts', async () => {
  await renderPreferences();

  await pressButton(/I donated blood/);

  expect(
    await screen.findByText('Alerts paused until 8 May 2027'),
  ).toBeOnTheScreen();
});

test('the end of the pause can be moved', async () => {
  const { services } = await renderPreferences(PAUSED);
  await pressButton(/Change the date/);

  await act(async () =>
    screen
      .UNSAFE_getByType(services.DatePicker)
      .props.onConfirm(new Date('2027-04-01T09:00:00Z')),
  );

  expect(
    await screen.findByText('Alerts paused until 1 April 2027'),
  ).toBeOnTheScreen();
});

test('resuming ends the pause', async () => {
  await renderPreferences(PAUSED);

  await pressButton(/Resume alerts now/);

  expect(await screen.findByText('I donated blood')).toBeOnTheScreen();
});

test('"Stay connected" starts the foreground service', async () => {
  const { services } = await renderPreferences();

  await toggleSwitch(/Stay connected/);

  expect(services.backgroundWork.store.getState().runningService).toMatchObject(
    {
      title: 'Listening for blood calls',
    },
  );
});

test('asks for an unknown blood type', async () => {
  await renderPreferences({}, { bloodType: 'unknown' });

  expect(
    await screen.findByText('We don’t know your blood type'),
  ).toBeOnTheScreen();
});

test('e-mail is unavailable without an address', async () => {
  await renderPreferences({}, { email: null });

  expect(
    await screen.findByRole('switch', { name: /Also e-mail me/ }),
  ).toBeDisabled();
});

test('onboarding offers the e-mail option too', async () => {
  const server = createServer(createNewUser());
  await renderScreen('NotificationStep', undefined, { server });

  await toggleSwitch(/Also e-mail me/);

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
  expect(server.getRequests('PATCH', '/me/alerts')).toMatchObject([
    { body: { isMailEnabled: true } },
  ]);
});

test('the scope cannot be changed offline', async () => {
  const { services } = await renderPreferences();
  await screen.findByText('My city only');

  await disconnectNetwork(services);

  expect(screen.getByRole('radio', { name: /My city only/ })).toBeDisabled();
});
