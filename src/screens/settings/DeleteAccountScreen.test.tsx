import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { SESSION_TOKEN } from '../../../dev/testing/routes/accounts';
import { loadSession } from '../../auth/storedSession';
import { openUserStorage } from '../../auth/userStorage';

async function openConfirmation() {
  const context = await renderScreen('DeleteAccount', undefined);
  context.server.on('DELETE', '/me', () => null);
  await pressButton('Delete my account');
  return context;
}

test('deletes nothing when the confirmation is cancelled', async () => {
  const { server } = await openConfirmation();

  await pressButton('Keep my account');

  expect(server.getRequests('DELETE', '/me')).toEqual([]);
});

test('erases the session and the data on the device', async () => {
  const { server, services } = await openConfirmation();
  const storage = openUserStorage(services.keyValueStorage, server.user.id);
  await storage.setItem('draft', 'personal');

  await pressButton('Delete for good');

  expect(await screen.findByText(/account was deleted/)).toBeOnTheScreen();
  expect(await loadSession(services.secureStorage)).toBeNull();
  expect(await storage.getItem('draft')).toBeNull();
});

test('does not report an expired session when the socket closes before the response', async () => {
  const { server, runtime } = await openConfirmation();
  server.on('DELETE', '/me', () => {
    runtime.auth.expireSession(SESSION_TOKEN);
  });

  await pressButton('Delete for good');

  expect(await screen.findByText(/account was deleted/)).toBeOnTheScreen();
  expect(runtime.auth.store.getState().isSessionExpired).toBe(false);
});

test('stays signed in and displays the error when the deletion fails', async () => {
  const { server, runtime } = await openConfirmation();
  server.respondWithError('DELETE', '/me', 500, 'internal_error');

  await pressButton('Delete for good');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(runtime.auth.store.getState().status).toBe('signedIn');
});
