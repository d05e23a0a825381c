import { ApiError, isRefusal } from '../../api/errors.js';

/** A `catch` handler for a request that is worth one try, and must not hold its step up. */
export function ignoreServerFailure(error) {
  if (!(error instanceof ApiError)) throw error;
}

/** A `catch` handler for a request that needs the network, but whose "no" changes nothing. */
export function ignoreRefusal(error) {
  if (!isRefusal(error)) throw error;
}
