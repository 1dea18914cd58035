import { AxiosError, isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from '../generated';

/** The server's codes, and the failures that have no error body. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'unknown';

// What a reverse proxy answers while the API behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
    /** Maps a field name to the reason why the server rejected its value. */
    readonly fields: NonNullable<ErrorResponse['fields']> = {},
  ) {
    super(message);
  }
}

/** Normalise whatever a query or mutation rejected with. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return new ApiError('unknown', String(error));
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline', error.message);
  }

  const { data: body, status } = error.response;
  const fallbackCode = GATEWAY_STATUSES.includes(status)
    ? 'offline'
    : 'unknown';
  return new ApiError(
    body?.code ?? fallbackCode,
    body?.message ?? error.message,
    status,
    body?.fields ?? {},
  );
}
