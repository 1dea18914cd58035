import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { AppConfig } from '../../services';
import type { SignInClient } from './signInClient';

export function createGoogleClient({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
}: AppConfig): SignInClient {
  return {
    isAvailable:
      webClientId !== '' && (Platform.OS === 'android' || iosClientId !== ''),

    async signIn() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return { status: 'cancelled' };
      }
      // The server accepts an ID token once, and the library would return it again.
      await GoogleSignin.signOut();

      const { idToken, user } = response.data;
      if (!idToken) {
        throw new Error(
          `Google returned no idToken for webClientId=${webClientId}.`,
        );
      }
      return {
        status: 'authorized',
        credentials: { provider: 'google', idToken },
        nameParts: { givenName: user.givenName, familyName: user.familyName },
      };
    },
  };
}
