import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createFakeConfig } from '../../../dev/fakes/config';
import { createGoogleClient } from './google';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const config = createFakeConfig({
  googleWebClientId: 'web-id',
  googleIosClientId: 'ios-id',
});

function signInWithToken(idToken) {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken, user: { givenName: 'Deniz', familyName: 'Yıldız' } },
  });
  return createGoogleClient(config).signIn();
}

afterEach(() => jest.clearAllMocks());

test('returns the ID token and the name', async () => {
  expect(await signInWithToken('token')).toEqual({
    status: 'authorized',
    credentials: { provider: 'google', idToken: 'token' },
    nameParts: { givenName: 'Deniz', familyName: 'Yıldız' },
  });
});

test("clears the library's cached token", async () => {
  await signInWithToken('token');

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('rejects a response without an ID token', async () => {
  await expect(signInWithToken(null)).rejects.toThrow('webClientId=web-id');
});

test('reports a cancellation', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await createGoogleClient(config).signIn()).toEqual({
    status: 'cancelled',
  });
});

test.each([
  ['ios', false],
  ['android', true],
])(
  'availability on %s without an iOS client ID is %p',
  (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const client = createGoogleClient({ ...config, googleIosClientId: '' });

    expect(client.isAvailable).toBe(expected);
  },
);
