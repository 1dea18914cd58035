import { toApiError } from '@damla/common/api/ApiError';
import axios, { isAxiosError } from 'axios';
import { getPreferredLanguage } from '../i18n/language';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** For uploads and downloads, whose duration depends on the file and the connection. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;

export function isSessionRejected(error: unknown): boolean {
  return toApiError(error).status === 401;
}

/** Create the axios instance behind every generated SDK function. The browser adds the session cookie. */
export function configureHttpClient({
  onSessionRejected,
}: {
  onSessionRejected: () => void;
}): void {
  const httpClient = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  // Selects the script of city names.
  httpClient.interceptors.request.use(config => {
    config.headers.set('X-Language', getPreferredLanguage());
    return config;
  });
  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    const response = isAxiosError(error) ? error.response : undefined;
    // With `responseType: 'blob'`, the error body is a Blob too.
    if (
      response?.data instanceof Blob &&
      response.data.type === 'application/json'
    ) {
      response.data = JSON.parse(await response.data.text());
    }
    if (isSessionRejected(error)) {
      onSessionRejected();
    }
    throw error;
  });

  client.setConfig({ axios: httpClient, baseURL: window.location.origin });
}
