import { Platform } from 'react-native';
import WalletManager from 'react-native-wallet-manager';
import { wallet } from './wallet';

jest.mock('react-native-wallet-manager', () => ({
  canAddPasses: jest.fn(),
  addPassFromUrl: jest.fn(),
  addPassToGoogleWallet: jest.fn(),
}));

const PASS_URL = 'https://damla.example/wallet/apple/volunteer-card';
const HEADERS = { Authorization: 'Bearer token' };

test.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('the provider on %s is %s', async (system, expectedProvider) => {
  jest.replaceProperty(Platform, 'OS', system);
  WalletManager.canAddPasses.mockResolvedValueOnce(true);

  expect(await wallet.getProvider()).toBe(expectedProvider);
});

test('a device that accepts no passes has no provider', async () => {
  WalletManager.canAddPasses.mockResolvedValueOnce(false);

  expect(await wallet.getProvider()).toBeNull();
});

test('a device without Google Play services has no provider', async () => {
  WalletManager.canAddPasses.mockRejectedValueOnce({ code: 'ERROR' });

  expect(await wallet.getProvider()).toBeNull();
});

test('downloads an Apple pass with the headers', async () => {
  expect(await wallet.addApplePass(PASS_URL, HEADERS)).toBe('added');
  expect(WalletManager.addPassFromUrl).toHaveBeenCalledWith(PASS_URL, HEADERS);
});

test('passes the JWT to Google Wallet', async () => {
  expect(await wallet.addGooglePass('a.b.c')).toBe('added');
  expect(WalletManager.addPassToGoogleWallet).toHaveBeenCalledWith('a.b.c');
});

test.each([
  ['USER_CANCELLED', 'cancelled'],
  ['PASS_ALREADY_EXISTS', 'alreadyAdded'],
])('maps the iOS code %s to %s', async (code, expectedOutcome) => {
  WalletManager.addPassFromUrl.mockRejectedValueOnce({ code });

  expect(await wallet.addApplePass(PASS_URL, HEADERS)).toBe(expectedOutcome);
});

test('maps the Android code RESULT_CANCELED to cancelled', async () => {
  WalletManager.addPassToGoogleWallet.mockRejectedValueOnce({
    code: 'RESULT_CANCELED',
  });

  expect(await wallet.addGooglePass('a.b.c')).toBe('cancelled');
});

test('rejects with any other error', async () => {
  const error = { code: 'INVALID_PASS' };
  WalletManager.addPassFromUrl.mockRejectedValueOnce(error);

  await expect(wallet.addApplePass(PASS_URL, HEADERS)).rejects.toBe(error);
});
