import type { AppConfig } from '../../src/services';

export function createFakeConfig(
  overrides: Partial<AppConfig> = {},
): AppConfig {
  return {
    apiUrl: 'http://localhost:8000',
    googleWebClientId: '',
    googleIosClientId: '',
    appleServicesId: '',
    appleRedirectUrl: '',
    mapboxAccessToken: '',
    ...overrides,
  };
}
