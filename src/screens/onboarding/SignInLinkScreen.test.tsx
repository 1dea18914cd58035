import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { addSignInRoutes } from '../../../dev/testing/routes/accounts';

function launchWithLink(server) {
  const services = createFakeServices();
  services.links.store.setState({
    initialUrl: 'damla://sign-in#token=link-token',
  });
  return renderApp({ server, services, isSignedIn: false });
}

function launchWithExpiredLink() {
  const server = createServer();
  server.respondWithError('POST', '/auth/verify', 422, 'sign_in_link_invalid');
  return launchWithLink(server);
}

test('signs in by submitting the token once', async () => {
  const { server } = await launchWithLink(createServer());

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/verify')).toMatchObject([
    { body: { token: 'link-token' } },
  ]);
});

test('displays progress while the token is being verified', async () => {
  const server = createServer();
  server.on('POST', '/auth/verify', () => new Promise(() => {}));

  await launchWithLink(server);

  expect(await screen.findByText('Signing you in…')).toBeOnTheScreen();
});

test('an expired link leads to the address form', async () => {
  await launchWithExpiredLink();

  await pressButton('Get a new link');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a valid link signs in while an expired one is displayed', async () => {
  const { server, services } = await launchWithExpiredLink();
  await screen.findByText('This link no longer works');
  addSignInRoutes(server);

  act(() => services.links.receiveUrl('damla://sign-in#token=second-token'));

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});

test('Retry signs in after a server error', async () => {
  const server = createServer();
  server.respondWithError('POST', '/auth/verify', 500, 'internal_error');
  await launchWithLink(server);
  await screen.findByText('Retry');
  addSignInRoutes(server);

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});
