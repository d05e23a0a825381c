import { handoverOf } from '../domain/handover';
import { personOf } from '../domain/members';
import { useHomeMemory } from '../stores/home';
import useMembers from './account/useMembers';
import useLog from './useLog';
import useNow from './useNow';

/** What the `partner` logged while this parent was away, as `handover`, until they `dismiss` it. */
export default function useHandover(entries) {
  const now = useNow();
  const { members } = useLog();
  const { partner } = useMembers();
  const absence = useHomeMemory((memory) => memory.absence);

  const isPartner = (userId) =>
    Boolean(userId) && personOf(members, userId) === personOf(members, partner.user_id);
  return {
    partner,
    handover: partner && absence && handoverOf(entries, absence, isPartner, now),
    dismiss: () => useHomeMemory.setState({ absence: null }),
  };
}
