/**
 * Why a sync or an account step failed. `code` is the key of its message under `errors`: `offline`,
 * `signed_out`, one of the server's refusals (docs/api.md), or one that the step documents.
 */
export class ApiError extends Error {
  name = 'ApiError';

  /** `status` is absent when the server gave no answer. `retryAfterMs` is the wait it asked for. */
  constructor(code, { status, retryAfterMs, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { code, status, retryAfterMs });
  }
}

/** The same request may well succeed later, and may even have succeeded already. */
export const isPassing = (error) =>
  error.code === 'offline' || error.status >= 500 || error.status === 429;

/** The server looked at the request and said no. */
export const isRefusal = (error) => error.status !== undefined && !isPassing(error);

/** A `catch` handler that lets the errors with these codes go, and throws any other. */
export const allowing =
  (...codes) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };
