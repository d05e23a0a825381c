import { blockerOf, STATE } from '../domain/standing';
import useStanding from './account/useStanding';
import useSyncStatus from './useSyncStatus';

/**
 * Whether something keeps this log's records from the server. While sync runs, a record waits only
 * for a moment, and a mark that said so would flicker.
 */
export default function useIsStalled() {
  const standing = useStanding();
  return useSyncStatus(
    ({ offline, problem, signedOut }) =>
      standing.state !== STATE.deviceOnly &&
      Boolean(offline || problem || blockerOf(standing, signedOut)),
  );
}
