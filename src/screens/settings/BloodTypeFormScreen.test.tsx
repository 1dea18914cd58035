import { screen, userEvent } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';

async function toggleConsent() {
  await userEvent.press(await screen.findByRole('switch', { name: /Allow/ }));
}

test('saves a selected type as a manual value', async () => {
  const { server } = await renderScreen('BloodTypeForm', undefined);

  await selectOption('B negative');
  await pressButton('Save');

  expect(await screen.findByText('Blood type saved')).toBeOnTheScreen();
  expect(server.getRequests('PUT', '/me/blood-type')).toMatchObject([
    { body: { bloodType: 'B-', source: 'manual' } },
  ]);
});

test('records health consent', async () => {
  const { server } = await renderScreen('BloodTypeForm', undefined);

  await toggleConsent();

  expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  expect(server.user.healthConsent).toBe(true);
});

test('displays the manual type again after consent is withdrawn', async () => {
  const server = createServer(
    createUser({
      bloodType: 'A+',
      bloodTypeSource: 'health',
      healthConsent: true,
    }),
  );
  server.on('PATCH', '/me', () =>
    Object.assign(server.user, createUser({ bloodType: 'B-' })),
  );
  await renderScreen('BloodTypeForm', undefined, { server });
  await screen.findByText(/came from your phone’s health data/);

  await toggleConsent();

  expect(
    await screen.findByRole('radio', { name: 'B negative', checked: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/came from your phone/)).not.toBeOnTheScreen();
});
