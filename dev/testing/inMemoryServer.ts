import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ErrorCode, ErrorResponse } from '../../src/api/generated';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of a generated `<Operation>Data` type. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
}

export interface ServerRequest<Data extends OperationData = OperationData> {
  body: Data['body'];
  path: Data['path'];
  query: URLSearchParams;
  language: string | undefined;
  sessionToken: string | undefined;
}

interface Route {
  method: Method;
  url: string;
  handler(request: ServerRequest): unknown;
}

/** Thrown by a handler to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly fields?: ErrorResponse['fields'],
  ) {
    super(`The in-memory server answered ${status} ${code}.`);
  }
}

/** Return the request if `config` matches `method` and the `url` template, otherwise null. */
function matchRequest(
  config: InternalAxiosRequestConfig,
  method: Method,
  url: string,
): ServerRequest | null {
  const { pathname, searchParams } = new URL(config.url ?? '');
  const match = new RegExp(
    `^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  ).exec(pathname);
  if (!match || config.method?.toUpperCase() !== method) {
    return null;
  }
  return {
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    path: { ...match.groups },
    query: searchParams,
    language: config.headers['X-Language'],
    sessionToken: config.headers.Authorization?.toString().replace(
      'Bearer ',
      '',
    ),
  };
}

/**
 * An axios adapter that answers from the handlers registered with `on`, and
 * with 404 otherwise. Each file in routes/ registers one area's handlers.
 */
export class InMemoryServer {
  /** While false, every request fails with a network error. */
  isReachable = true;

  private routes: Route[] = [];
  private receivedConfigs: InternalAxiosRequestConfig[] = [];

  /** Register a handler, typed by the operation's generated types. The latest registration wins. */
  on<Data extends OperationData = OperationData, Response = unknown>(
    method: Method,
    url: Data['url'],
    handler: (request: ServerRequest<Data>) => Response | Promise<Response>,
  ): void {
    this.routes.unshift({ method, url, handler });
  }

  respondWithError(
    method: Method,
    url: string,
    ...error: ConstructorParameters<typeof HttpError>
  ): void {
    this.on(method, url, () => Promise.reject(new HttpError(...error)));
  }

  respondWithTimeout(method: Method, url: string): void {
    this.on(method, url, () =>
      Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT)),
    );
  }

  /** Return the received requests that match the `url` template, oldest first. */
  getRequests(method: Method, url: string): ServerRequest[] {
    return this.receivedConfigs.flatMap(
      config => matchRequest(config, method, url) ?? [],
    );
  }

  adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    this.receivedConfigs.push(config);

    try {
      return createResponse(config, 200, await this.dispatchRequest(config));
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message, fields } = error;
      const response = createResponse(config, status, {
        code,
        message,
        fields,
      });
      throw new AxiosError(
        message,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
  };

  private dispatchRequest(config: InternalAxiosRequestConfig): unknown {
    for (const { method, url, handler } of this.routes) {
      const request = matchRequest(config, method, url);
      if (request) {
        return handler(request);
      }
    }
    throw new HttpError(404, 'not_found');
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  // Serialised, so that the app never shares an object with a fixture.
  return {
    config,
    status,
    statusText: '',
    headers: {},
    data: JSON.stringify(body),
  };
}
