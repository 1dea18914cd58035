import type { NameParts } from '@damla/common/personNames';

export type SocialProvider = 'apple' | 'google';

/** The body of `POST /auth/oauth`. */
export type SocialCredentials =
  | { provider: 'google'; idToken: string }
  | {
      provider: 'apple';
      idToken: string;
      /** Raw value. The token's `nonce` claim is its SHA-256 hex digest. */
      nonce: string;
      authorizationCode: string;
    };

export type SocialSignInResult =
  | {
      status: 'authorized';
      credentials: SocialCredentials;
      /** Apple provides the name only on the first authorization. */
      nameParts: NameParts;
    }
  | { status: 'cancelled' };

export interface SocialSignInService {
  /** Whether this device and build support `provider`. The server must support it too. */
  isAvailable(provider: SocialProvider): boolean;
  /** Apple requires a `nonce` from `POST /auth/nonce`. Google's library accepts none. */
  signIn(provider: SocialProvider, nonce?: string): Promise<SocialSignInResult>;
}
