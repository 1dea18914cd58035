import Config from 'react-native-config';
import { readAppConfig } from './config';

jest.mock('react-native-config', () => ({}));

const DEBUG_OPTIONS = {
  defaultApiUrl: 'http://localhost:8000',
  requireHttps: false,
};
const RELEASE_OPTIONS = { ...DEBUG_OPTIONS, requireHttps: true };

test.each([undefined, ''])(
  'a debug build uses the default when API_URL is %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readAppConfig(DEBUG_OPTIONS).apiUrl).toBe('http://localhost:8000');
  },
);

test('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://api.example.org/';

  expect(readAppConfig(RELEASE_OPTIONS).apiUrl).toBe('https://api.example.org');
});

test.each([undefined, 'http://api.example.org', 'api.example.org'])(
  'a release build rejects API_URL %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(() => readAppConfig(RELEASE_OPTIONS)).toThrow(
      'API_URL in .env must start with https://',
    );
  },
);
