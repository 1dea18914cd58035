import axios, { isAxiosError } from 'axios';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** For uploads and downloads, whose duration depends on the file and the connection. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;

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

  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    const response = isAxiosError(error) ? error.response : undefined;
    // With `responseType: 'blob'`, the error body is a Blob too.
    if (
      response?.data instanceof Blob &&
      response.data.type === 'application/json'
    ) {
      response.data = JSON.parse(await response.data.text());
    }
    if (response?.status === 401) {
      onSessionRejected();
    }
    throw error;
  });

  client.setConfig({ axios: httpClient, baseURL: window.location.origin });
}
