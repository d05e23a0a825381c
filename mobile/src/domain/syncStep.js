import { LIMITS } from '@baby-log/core';
import { isSyncing, STATE } from './standing.js';
import { chooseUpkeep } from './transitions.js';

/**
 * The next step of a sync: 'pull', 'push', what `chooseUpkeep` names, or nothing. `batch` holds the
 * records that would be pushed next, and `taken` the names of the steps that this sync has finished.
 */
export function chooseSyncStep(standing, { batch, wantsPull, taken }) {
  const upkeep = chooseUpkeep(standing, { wantsPull, taken });
  if (upkeep || !isSyncing(standing.state)) return upkeep;
  // A new record cannot conflict and goes at once. An edit folds in the partner's first, and a long
  // upload, which is slow to time out, first hears that the server is there.
  const needsPull = batch.length > LIMITS.fewRecords || batch.some((record) => record.field_at);
  const isPullDue = batch.length > 0 ? needsPull : wantsPull;
  if (standing.state !== STATE.live || (isPullDue && !taken.has('pull'))) return 'pull';
  return batch.length > 0 ? 'push' : undefined;
}
