import { createStore } from 'zustand/vanilla';
import type {
  AddPassOutcome,
  WalletProvider,
  WalletService,
} from '../../src/services';
import type { Fake } from './fake';

export interface ApplePassRequest {
  url: string;
  headers: Record<string, string>;
}

type ReceivedPass = ApplePassRequest | { jwt: string };

interface WalletState {
  provider: WalletProvider | null;
  /** How the next confirmation sheet ends. */
  outcome: AddPassOutcome | 'failed';
  passes: ReceivedPass[];
}

export function createFakeWallet(): Fake<WalletService, WalletState> {
  const store = createStore<WalletState>(() => ({
    provider: 'google',
    outcome: 'added',
    passes: [],
  }));

  async function addPass(pass: ReceivedPass): Promise<AddPassOutcome> {
    const { outcome, passes, provider } = store.getState();
    if (outcome === 'failed') {
      throw new Error(`Simulated wallet failure for provider=${provider}.`);
    }
    if (outcome === 'added') {
      store.setState({ passes: [...passes, pass] });
    }
    return outcome;
  }

  return {
    store,
    getProvider: async () => store.getState().provider,
    addApplePass: (url, headers) => addPass({ url, headers }),
    addGooglePass: jwt => addPass({ jwt }),
  };
}
