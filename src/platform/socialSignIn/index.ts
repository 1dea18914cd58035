import type { AppConfig, SocialSignInService } from '../../services';
import { createAppleClient } from './apple';
import { createGoogleClient } from './google';

export function createSocialSignIn(config: AppConfig): SocialSignInService {
  const clients = {
    apple: createAppleClient(config),
    google: createGoogleClient(config),
  };

  return {
    isAvailable: provider => clients[provider].isAvailable,
    signIn: (provider, nonce) => clients[provider].signIn(nonce),
  };
}
