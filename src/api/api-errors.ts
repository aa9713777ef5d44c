/** The server answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** From the `Retry-After` header. */
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

/** No complete response arrived: the phone is offline, or the request timed out. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns true if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.status >= 500) ||
    hasErrorCode(error, 'TOO_MANY_REQUESTS')
  );
}
