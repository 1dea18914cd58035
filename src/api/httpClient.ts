import { toApiError } from '@damla/common/api/ApiError';
import axios, {
  type AxiosAdapter,
  type AxiosError,
  isAxiosError,
  isCancel,
} from 'axios';
import type { ConnectivityMonitor } from './connectivity';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  connectivity: ConnectivityMonitor;
  /** The language of the city names in responses. */
  getLanguage(): string;
  getSessionToken(): string | undefined;
  onSessionRejected(sessionToken: string): void;
}

export function getAuthHeaders(sessionToken: string) {
  return { Authorization: BEARER_PREFIX + sessionToken };
}

/** Create the axios instance behind every generated SDK function. */
export function configureHttpClient({
  apiUrl,
  adapter,
  connectivity,
  getLanguage,
  getSessionToken,
  onSessionRejected,
}: HttpClientOptions): void {
  const httpClient = axios.create({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function reportFailure(error: AxiosError): void {
    const { code, status } = toApiError(error);
    if (code === 'timeout') {
      // One slow route does not prove that the server is down.
      connectivity.checkServer();
    } else {
      connectivity.setServerReachable(code !== 'offline');
    }

    const authorization = error.config?.headers.Authorization;
    if (status === 401 && typeof authorization === 'string') {
      onSessionRejected(authorization.slice(BEARER_PREFIX.length));
    }
  }

  httpClient.interceptors.request.use(request => {
    request.headers.set('X-Language', getLanguage());
    const sessionToken = getSessionToken();
    if (sessionToken && !request.headers.has('Authorization')) {
      request.headers.set(getAuthHeaders(sessionToken));
    }
    return request;
  });

  httpClient.interceptors.response.use(
    response => {
      connectivity.setServerReachable(true);
      return response;
    },
    (error: unknown) => {
      if (!isCancel(error) && isAxiosError(error)) {
        reportFailure(error);
      }
      throw error;
    },
  );

  client.setConfig({ axios: httpClient, baseURL: apiUrl });
}
