import { screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';

const renderMe = overrides =>
  renderScreen(
    'Tabs',
    { screen: 'Me' },
    { server: createServer(createUser(overrides)) },
  );

test('displays the statistics of the profile', async () => {
  await renderMe({
    points: 1240,
    hours: 38.5,
    streakDays: 5,
    certificateCount: 7,
  });

  expect(await screen.findByText('1,240')).toBeOnTheScreen();
  expect(screen.getByText('38.5')).toBeOnTheScreen();
  expect(screen.getByText('5')).toBeOnTheScreen();
  expect(screen.getByText('7 earned')).toBeOnTheScreen();
});

test.each(['Certificates', 'My applications'])(
  'the row "%s" opens its screen',
  async title => {
    await renderMe();

    await pressButton(new RegExp(title));

    expect(
      await screen.findByRole('heading', { name: title }),
    ).toBeOnTheScreen();
  },
);

test('selecting a language translates the screen and updates the profile', async () => {
  const { server } = await renderMe();

  await pressButton(/Language/);
  await selectOption('Türkçe');

  expect(await screen.findByText('Etki puanı')).toBeOnTheScreen();
  await waitFor(() => expect(server.user.locale).toBe('tr'));
});

test('confirming sign-out revokes the session and returns to the intro', async () => {
  const { server } = await renderMe();

  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  expect(server.getRequests('DELETE', '/auth/session')).toHaveLength(1);
});

test('cancelling sign-out keeps the session', async () => {
  const { runtime } = await renderMe();

  await pressButton(/^Sign out/);
  await pressButton('Stay signed in');

  expect(screen.queryByText('Sign out of Damla?')).not.toBeOnTheScreen();
  expect(runtime.auth.store.getState().status).toBe('signedIn');
});
