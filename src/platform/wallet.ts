import { Platform } from 'react-native';
import WalletManager, { type WalletError } from 'react-native-wallet-manager';
import type { AddPassOutcome, WalletService } from '../services';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, AddPassOutcome>> = {
  PASS_ALREADY_EXISTS: 'alreadyAdded',
  USER_CANCELLED: 'cancelled',
  RESULT_CANCELED: 'cancelled',
};

/** The library rejects with every outcome other than a newly added pass. */
async function getOutcome(request: Promise<unknown>): Promise<AddPassOutcome> {
  try {
    await request;
    return 'added';
  } catch (error) {
    const outcome = OUTCOMES_BY_ERROR_CODE[(error as WalletError).code];
    if (!outcome) {
      throw error;
    }
    return outcome;
  }
}

export const wallet: WalletService = {
  async getProvider() {
    // The check rejects on an Android device without Google Play services.
    const canAddPasses = await WalletManager.canAddPasses().catch(() => false);
    if (!canAddPasses) {
      return null;
    }
    return Platform.OS === 'ios' ? 'apple' : 'google';
  },
  addApplePass: (url, headers) =>
    getOutcome(WalletManager.addPassFromUrl(url, headers)),
  addGooglePass: jwt => getOutcome(WalletManager.addPassToGoogleWallet(jwt)),
};
