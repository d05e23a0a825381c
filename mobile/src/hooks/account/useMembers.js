import { currentMembers, findMember, partnerOf } from '../../domain/members';
import useLog from '../useLog';

/** This parent and their partner, of whom either may be missing. */
export default function useMembers() {
  const { members = [], userId } = useLog() ?? {};
  const me = findMember(currentMembers(members), userId);
  return { me, partner: partnerOf(members, userId), isOwner: me?.role === 'owner' };
}
