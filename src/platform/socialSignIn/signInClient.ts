import type { SocialSignInResult } from '../../services';

export interface SignInClient {
  isAvailable: boolean;
  signIn(nonce?: string): Promise<SocialSignInResult>;
}
