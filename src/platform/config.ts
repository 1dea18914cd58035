import Config from 'react-native-config';
import type { AppConfig } from '../services';

interface ConfigOptions {
  defaultApiUrl: string;
  requireHttps: boolean;
}

/** Reads the values that the native build copied from `.env`. */
export function readAppConfig({
  defaultApiUrl,
  requireHttps,
}: ConfigOptions): AppConfig {
  const apiUrl = Config.API_URL || defaultApiUrl;
  const allowedPrefixes = requireHttps ? ['https://'] : ['https://', 'http://'];
  if (!allowedPrefixes.some(prefix => apiUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL in .env must start with ${allowedPrefixes.join(' or ')}, got "${apiUrl}".`,
    );
  }

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID ?? '',
    googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID ?? '',
    appleServicesId: Config.APPLE_SERVICES_ID ?? '',
    appleRedirectUrl: Config.APPLE_REDIRECT_URI ?? '',
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN ?? '',
  };
}
