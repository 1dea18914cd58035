import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes';
import { createServer } from '../../../../dev/testing/createServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createUser } from '../../../../dev/testing/routes/accounts';
import { addImpactRoutes } from '../../../../dev/testing/routes/impact';
import {
  addWalletRoutes,
  VOLUNTEER_CARD_JWT,
} from '../../../../dev/testing/routes/wallet';

async function openCardFromMeTab(walletState = {}) {
  const server = createServer(createUser({ certificateCount: 17 }));
  addImpactRoutes(server);
  addWalletRoutes(server);
  const services = createFakeServices();
  services.wallet.store.setState(walletState);
  await renderScreen('Tabs', { screen: 'Me' }, { server, services });
  await pressButton(/Volunteer card/);
  return services;
}

test('displays the join date and the certificate count', async () => {
  await openCardFromMeTab();

  expect(screen.getByText('Member since 1 January 2027')).toBeOnTheScreen();
  expect(screen.getByText('17')).toBeOnTheScreen();
});

test('adds the card to the wallet', async () => {
  const { wallet } = await openCardFromMeTab();

  await pressButton('Add to Google Wallet');

  expect(await screen.findByText('Added to your wallet')).toBeOnTheScreen();
  expect(wallet.store.getState().passes).toEqual([{ jwt: VOLUNTEER_CARD_JWT }]);
});

test('downloads the file on a device without a wallet', async () => {
  const { files } = await openCardFromMeTab({ provider: null });

  await pressButton('Download wallet file');

  await waitFor(() =>
    expect(files.store.getState().savedFileNames).toEqual([
      'damla-volunteer-card.pkpass',
    ]),
  );
});
