const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A failed request. `code` is the server's error code, or one of the two below. */
export class ApiError extends Error {
  /** No response arrived. */
  static readonly NETWORK_ERROR = 'network_error';
  /** The response did not come from the API, such as a proxy's error page. */
  static readonly UNEXPECTED_RESPONSE = 'unexpected_response';

  readonly code: string;
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(code: string, status: number, message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }

  /** Whether the API refused the request, so that repeating it cannot succeed. */
  get isRefusal(): boolean {
    return (
      this.status >= 400 &&
      this.status < 500 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status) &&
      this.code !== ApiError.UNEXPECTED_RESPONSE
    );
  }
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isRefusal;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Builds the error for a non-2xx response from its status and parsed body. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfterSeconds = 0,
): ApiError {
  const retryAfterMs = retryAfterSeconds * 1000;
  if (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  ) {
    const {code, message} = body;
    return new ApiError(String(code), status, String(message), retryAfterMs);
  }
  return new ApiError(
    ApiError.UNEXPECTED_RESPONSE,
    status,
    `Response with status ${status} has no error code`,
    retryAfterMs,
  );
}
