import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { createFakeConfig } from '../../../dev/fakes/config';
import { createAppleClient } from './apple';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { ALL: 'ALL' },
  },
}));

const nonce = 'server-nonce';

function signIn() {
  const config = createFakeConfig({
    appleServicesId: 'org.damla.web',
    appleRedirectUrl: 'https://example.org/apple',
  });
  return createAppleClient(config).signIn(nonce);
}

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
      fullName: { givenName: 'Deniz', familyName: 'Yıldız' },
    });
  });

  test('returns the credentials with the nonce of the request', async () => {
    const result = await signIn();

    expect(appleAuth.performRequest).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce }),
    );
    expect(result).toEqual({
      status: 'authorized',
      credentials: {
        provider: 'apple',
        idToken: 'token',
        authorizationCode: 'code',
        nonce,
      },
      nameParts: { givenName: 'Deniz', familyName: 'Yıldız' },
    });
  });

  test('requires a nonce', async () => {
    const client = createAppleClient(createFakeConfig());

    await expect(client.signIn()).rejects.toThrow('requires a nonce');
  });

  test('reports a cancellation', async () => {
    appleAuth.performRequest.mockRejectedValue(
      Object.assign(new Error(), { code: '1001' }),
    );

    expect(await signIn()).toEqual({ status: 'cancelled' });
  });

  test('rethrows any other error', async () => {
    const error = Object.assign(new Error(), { code: '1004' });
    appleAuth.performRequest.mockRejectedValue(error);

    await expect(signIn()).rejects.toBe(error);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('is unavailable without a Services ID', () => {
    expect(createAppleClient(createFakeConfig()).isAvailable).toBe(false);
  });

  test('returns the credentials of the web flow', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'web-token',
      code: 'web-code',
    });

    const { credentials } = await signIn();

    expect(appleAuthAndroid.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce }),
    );
    expect(credentials).toEqual({
      provider: 'apple',
      idToken: 'web-token',
      authorizationCode: 'web-code',
      nonce,
    });
  });

  test('reports a cancellation', async () => {
    appleAuthAndroid.signIn.mockRejectedValue(
      new Error('E_SIGNIN_CANCELLED_ERROR'),
    );

    expect(await signIn()).toEqual({ status: 'cancelled' });
  });
});
