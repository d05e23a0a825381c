import { ApiError, isRefusal } from '../../api/errors.js';

/** A `catch` handler for a request that is worth one try, and must not hold its step up. */
export function ignoreServerFailure(error) {
  if (!(error instanceof ApiError)) throw error;
}

/** A `catch` handler for a request that needs the network, but whose "no" changes nothing. */
export function ignoreRefusal(error) {
  if (!isRefusal(error)) throw error;
}

/** For a step that must not go on while a sync has left records behind that will soon be taken. */
export function refuseIfBulkWaits(standing) {
  if (standing?.bulkProblem === 'bulk_waits') throw new ApiError('bulk_waits');
}
