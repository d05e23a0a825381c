import { blockerOf } from '../../domain/standing';
import useSyncStatus from '../useSyncStatus';
import useStanding from './useStanding';

/** What holds sync up on the account's side, as a key under `account.notices`. Most days, nothing. */
export default function useBlocker() {
  const isSignedOut = useSyncStatus((status) => status.signedOut);
  return blockerOf(useStanding(), isSignedOut);
}
