import useSyncStatus from '../useSyncStatus';
import useAccount from './useAccount';

/** What holds sync up on the account's side, as a key under `account.notices`. Most days, nothing. */
export default function useBlocker() {
  const { deleting, hasQuestion, joining, needsInvite, email } = useAccount();
  const isSignedOut = useSyncStatus((status) => status.signedOut);
  if (deleting) return 'deleting';
  if (hasQuestion) return 'question';
  if (isSignedOut && email) return 'signed_out';
  if (joining) return 'joining';
  if (needsInvite) return 'needs_invite';
  return isSignedOut ? 'secret_lost' : null;
}
