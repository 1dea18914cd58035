import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { AppConfig } from '../../services';
import type { SignInClient } from './signInClient';

interface AppleAuthorization {
  idToken?: string | null;
  authorizationCode: string | null;
  givenName?: string | null;
  familyName?: string | null;
}

async function requestNativeAuthorization(
  nonce: string,
): Promise<AppleAuthorization> {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonce,
  });
  return {
    idToken: response.identityToken,
    authorizationCode: response.authorizationCode,
    givenName: response.fullName?.givenName,
    familyName: response.fullName?.familyName,
  };
}

async function requestWebAuthorization(
  nonce: string,
  config: AppConfig,
): Promise<AppleAuthorization> {
  appleAuthAndroid.configure({
    clientId: config.appleServicesId,
    redirectUri: config.appleRedirectUrl,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce,
  });
  const response = await appleAuthAndroid.signIn();
  return {
    idToken: response.id_token,
    authorizationCode: response.code,
    givenName: response.user?.name?.firstName,
    familyName: response.user?.name?.lastName,
  };
}

/** The library reports a cancellation in `code` on iOS and in `message` on Android. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export function createAppleClient(config: AppConfig): SignInClient {
  const isNative = Platform.OS === 'ios';

  return {
    isAvailable:
      isNative ||
      (config.appleServicesId !== '' && config.appleRedirectUrl !== ''),

    async signIn(nonce) {
      if (!nonce) {
        throw new Error('signIn requires a nonce for provider=apple.');
      }

      let authorization: AppleAuthorization;
      try {
        authorization = isNative
          ? await requestNativeAuthorization(nonce)
          : await requestWebAuthorization(nonce, config);
      } catch (error) {
        if (isCancellation(error)) {
          return { status: 'cancelled' };
        }
        throw error;
      }

      const { idToken, authorizationCode, givenName, familyName } =
        authorization;
      if (!idToken || !authorizationCode) {
        throw new Error('Apple returned no idToken or no authorizationCode.');
      }
      return {
        status: 'authorized',
        credentials: { provider: 'apple', idToken, nonce, authorizationCode },
        nameParts: { givenName, familyName },
      };
    },
  };
}
