import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer, PUBLIC_URL } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

test('starts in the device language', async () => {
  await renderApp({ isSignedIn: false, language: 'tr' });

  expect(
    await screen.findByRole('button', { name: 'Dil: Türkçe' }),
  ).toBeOnTheScreen();
});

test('selecting Arabic translates the screen and applies right-to-left layout', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await pressButton('Language: English');
  await selectOption('العربية');

  expect(
    await screen.findByText('المتابعة بالبريد الإلكتروني'),
  ).toBeOnTheScreen();
  expect(services.localization.store.getState().layoutDirection).toBe('rtl');
});

test('hides a provider that the server has not configured', async () => {
  const server = createServer();
  server.on('GET', '/config', () => ({
    publicUrl: PUBLIC_URL,
    features: { appleSignIn: false, googleSignIn: true },
  }));

  await renderApp({ server, isSignedIn: false });

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
});

test('hides a provider that the device does not support', async () => {
  const services = createFakeServices();
  services.socialSignIn.store.setState({ availableProviders: ['apple'] });

  await renderApp({ services, isSignedIn: false });

  expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
});

test('signs in with Apple using the nonce that the server issued', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.on('POST', '/auth/nonce', () => ({ nonce: 'issued-nonce' }));

  await pressButton('Continue with Apple');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/oauth')).toMatchObject([
    { body: { provider: 'apple', nonce: 'issued-nonce' } },
  ]);
});

test('signs in with Google without requesting a nonce', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/nonce')).toEqual([]);
});

test('cancelling the provider dialog sends no credentials', async () => {
  const { server, services } = await renderApp({ isSignedIn: false });
  services.socialSignIn.store.setState({ outcome: 'cancelled' });

  await pressButton('Continue with Google');

  expect(services.socialSignIn.store.getState().requestedProviders).toEqual([
    'google',
  ]);
  expect(server.getRequests('POST', '/auth/oauth')).toEqual([]);
});

test('reports a provider token that the server rejects', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.respondWithError('POST', '/auth/oauth', 422, 'oauth_token_invalid');

  await pressButton('Continue with Google');

  expect(
    await screen.findByText(/couldn’t confirm that sign-in/),
  ).toBeOnTheScreen();
});

test('explains that the session expired after a 401', async () => {
  const server = createServer();
  server.respondWithError('GET', '/me', 401, 'unauthenticated');

  await renderApp({ server });

  expect(await screen.findByText(/sign in again/i)).toBeOnTheScreen();
});
