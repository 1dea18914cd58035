import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes';
import { createServer } from '../../../../dev/testing/createServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { SESSION_TOKEN } from '../../../../dev/testing/routes/accounts';
import { buildRegistration } from '../../../../dev/testing/routes/events';
import {
  addWalletRoutes,
  TICKET_JWT,
} from '../../../../dev/testing/routes/wallet';
import { WalletAction } from './WalletAction';

const ACTION_NAME = 'Add ticket to wallet';

async function renderActions({
  walletState = {},
  features = { appleWallet: true, googleWallet: true },
  registration = buildRegistration(),
} = {}) {
  const server = createServer();
  server.on('GET', '/config', () => ({ features }));
  addWalletRoutes(server);
  const services = createFakeServices();
  services.wallet.store.setState(walletState);
  const { runtime } = await renderComponent(
    <WalletAction registration={registration} />,
    { server, services },
  );
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  return { server, services, registration };
}

test('passes the signed ticket to Google Wallet', async () => {
  const { services } = await renderActions();

  await pressButton(ACTION_NAME);

  expect(await screen.findByText('Added to your wallet')).toBeOnTheScreen();
  expect(services.wallet.store.getState().passes).toEqual([
    { jwt: TICKET_JWT },
  ]);
});

test('passes an authenticated ticket URL to Apple Wallet', async () => {
  const { services, registration } = await renderActions({
    walletState: { provider: 'apple' },
  });

  await pressButton(ACTION_NAME);

  expect(services.wallet.store.getState().passes).toEqual([
    {
      url: `${services.config.apiUrl}/wallet/apple/tickets/${registration.id}`,
      headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
    },
  ]);
});

test.each([
  ['device', { walletState: { provider: null } }],
  ['server', { features: { appleWallet: true, googleWallet: false } }],
])('offers the file if the %s lacks Google Wallet', async (_name, options) => {
  const { services } = await renderActions(options);

  await pressButton(ACTION_NAME);
  await pressButton('Download wallet file');

  await waitFor(() =>
    expect(services.files.store.getState().savedFileNames).toEqual([
      'damla-ticket.pkpass',
    ]),
  );
});

test.each([
  ['alreadyAdded', 'Already in your wallet'],
  ['failed', 'We couldn’t add it to your wallet. Try again.'],
])('displays the outcome %s', async (outcome, expectedMessage) => {
  await renderActions({ walletState: { outcome } });

  await pressButton(ACTION_NAME);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('displays the reason why the server refused the ticket', async () => {
  const { server } = await renderActions();
  const url = '/wallet/google/tickets/{registration_id}';
  server.respondWithError('GET', url, 409, 'ticket_not_active');

  await pressButton(ACTION_NAME);

  expect(await screen.findByText(/don’t have a ticket/)).toBeOnTheScreen();
});

test('is hidden without credentials', async () => {
  await renderActions({
    features: { appleWallet: false, googleWallet: false },
  });

  expect(screen.queryByRole('button', { name: ACTION_NAME })).toBeNull();
});

test('on the waitlist, says that it needs a ticket', async () => {
  await renderActions({
    registration: buildRegistration({ status: 'waitlisted' }),
  });

  await pressButton(ACTION_NAME);

  expect(
    await screen.findByText('Available once you have a ticket'),
  ).toBeOnTheScreen();
});
