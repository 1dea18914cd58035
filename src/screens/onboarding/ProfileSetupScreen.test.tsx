import { screen, userEvent } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { createNewUser } from '../../../dev/testing/routes/accounts';

const renderProfileSetup = (user = createNewUser()) =>
  renderApp({ server: createServer(user) });

async function fillProfile(displayName) {
  await userEvent.paste(screen.getByLabelText('Full name'), displayName);
  await pressButton('City: Choose a city');
  await selectOption(/Ankara/);
}

test('saves the name, city and skills, then opens the blood type step', async () => {
  const { server } = await renderProfileSetup();
  await fillProfile('  Çağrı   Işık ');
  await userEvent.press(screen.getByRole('checkbox', { name: 'First aid' }));

  await pressButton('Continue');

  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
  expect(server.user).toMatchObject({
    displayName: 'Çağrı Işık',
    city: 'ankara-tr',
    skills: ['first_aid'],
  });
});

test('requires a name and a city, but no skills', async () => {
  await renderProfileSetup();

  await pressButton('Continue');

  const alerts = await screen.findAllByRole('alert');
  expect(alerts).toHaveLength(2);
  expect(alerts[0]).toHaveTextContent('Enter your name.');
  expect(alerts[1]).toHaveTextContent('Choose your city.');
});

test('opens the city picker when only the city is missing', async () => {
  await renderProfileSetup({ ...createNewUser(), displayName: 'Leyla Kaya' });

  await pressButton('Continue');

  expect(
    await screen.findByRole('radio', { name: /Ankara/ }),
  ).toBeOnTheScreen();
});

test('rejects a name that exceeds the limit of the server', async () => {
  await renderProfileSetup();
  await fillProfile('a'.repeat(81));

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /name is too long/,
  );
});

test('prefills the name that a sign-in provider supplied', async () => {
  await renderProfileSetup({ ...createNewUser(), displayName: 'Leyla Kaya' });

  expect(await screen.findByDisplayValue('Leyla Kaya')).toBeOnTheScreen();
});

test('keeps the entered values when saving fails', async () => {
  const { server } = await renderProfileSetup();
  server.respondWithTimeout('PATCH', '/me');
  await fillProfile('Çağrı Işık');

  await pressButton('Continue');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Çağrı Işık')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'City: Ankara' }),
  ).toBeOnTheScreen();
});

test('signs out of an incomplete profile', async () => {
  await renderProfileSetup();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});
