import { SERVER_TOO_OLD } from '../db/waiting';
import { blockerOf, STATE } from '../domain/standing';
import useStanding from './account/useStanding';
import useSyncStatus from './useSyncStatus';

/**
 * What a record's row says of sync: 'toFix', 'waiting' or `null`. While sync runs, a record waits
 * only for a moment, and its mark would flicker.
 */
export default function useSyncMark({ sync_state, sync_error }) {
  const standing = useStanding();
  return useSyncStatus(({ offline, problem, signedOut }) => {
    if (sync_state !== 'pending' || standing.state === STATE.deviceOnly) return null;
    if (sync_error) return sync_error === SERVER_TOO_OLD ? 'waiting' : 'toFix';
    return offline || problem || blockerOf(standing, signedOut) ? 'waiting' : null;
  });
}
