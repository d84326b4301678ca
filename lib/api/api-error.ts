import type { ErrorResponse } from '@/domain/api/endpoint';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';
const RETRYABLE_STATUSES = [401, 408, 429];

/** A failed API call. `message` is a sentence that the app can show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** `network`: no answer came from the API, so the request may or may not have been applied. */
  readonly kind: 'network' | 'refused';
  readonly code: string;
  /** A message per invalid field path. */
  readonly fields: Record<string, string>;

  /** `status` is the HTTP status, or null when no answer came from the API. */
  constructor(
    readonly status: number | null,
    { code, message, fields = {} }: ErrorResponse['error'],
  ) {
    super(message);
    this.kind = status === null ? 'network' : 'refused';
    this.code = code;
    this.fields = fields;
  }
}

export function createNetworkError(): ApiError {
  return new ApiError(null, {
    code: 'network',
    message: "Can't reach Rousewell. Check your connection and try again.",
  });
}

export function createTimeoutError(): ApiError {
  return new ApiError(null, { code: 'timeout', message: 'Rousewell took too long to answer. Try again.' });
}

/** For a 5xx status from the hosting platform, as after a crash of the function. */
export function createGatewayError(): ApiError {
  return new ApiError(null, { code: 'gateway', message: createNetworkError().message });
}

/** True when the connection failed, so that any other request would have failed too. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'network';
}

/** True when the same request can succeed later. A 401 qualifies, because the ID token is renewed. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status >= 500 || RETRYABLE_STATUSES.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
