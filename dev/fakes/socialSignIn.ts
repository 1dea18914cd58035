import { createStore } from 'zustand/vanilla';
import type {
  SocialCredentials,
  SocialProvider,
  SocialSignInService,
} from '../../src/services';
import type { Fake } from './fake';

interface SocialSignInState {
  availableProviders: SocialProvider[];
  outcome: 'authorized' | 'cancelled' | 'error';
  requestedProviders: SocialProvider[];
}

/** The dev server's OAuth fake maps this token to the sample volunteer. */
const SAMPLE_ID_TOKEN = 'sample-volunteer';

function createCredentials(
  provider: SocialProvider,
  nonce?: string,
): SocialCredentials {
  if (provider === 'google') {
    return { provider, idToken: SAMPLE_ID_TOKEN };
  }
  if (!nonce) {
    throw new Error('signIn requires a nonce for provider=apple.');
  }
  return {
    provider,
    idToken: SAMPLE_ID_TOKEN,
    nonce,
    authorizationCode: 'sample-authorization-code',
  };
}

export function createFakeSocialSignIn(): Fake<
  SocialSignInService,
  SocialSignInState
> {
  const store = createStore<SocialSignInState>(() => ({
    availableProviders: ['apple', 'google'],
    outcome: 'authorized',
    requestedProviders: [],
  }));

  return {
    store,
    isAvailable: provider =>
      store.getState().availableProviders.includes(provider),
    async signIn(provider, nonce) {
      const { outcome, requestedProviders } = store.getState();
      store.setState({ requestedProviders: [...requestedProviders, provider] });
      if (outcome === 'error') {
        throw new Error(`Simulated sign-in failure for provider=${provider}.`);
      }
      if (outcome === 'cancelled') {
        return { status: 'cancelled' };
      }
      return {
        status: 'authorized',
        credentials: createCredentials(provider, nonce),
        nameParts: {},
      };
    },
  };
}
