import { currentMembers } from '../../domain/members';
import useLog from '../useLog';

/** This parent and their partner, of whom either may be missing. */
export default function useMembers() {
  const log = useLog();
  const members = currentMembers(log?.members ?? []);
  const me = members.find((member) => member.user_id === log.userId);
  const partner = members.find((member) => member !== me);
  return { me, partner, isOwner: me?.role === 'owner' };
}
