import { useTranslation } from 'react-i18next';
import { handoverOf } from '../domain/handover';
import { personOf } from '../domain/members';
import { describeHandover } from '../i18n/describeHome';
import { useHomeMemory } from '../stores/home';
import useMembers from './account/useMembers';
import useFormat from './useFormat';
import useLog from './useLog';

/**
 * Gives a function of what Home shows: the `heading` and `parts` of what the partner logged while
 * this parent was away, or `null` if there is nothing to tell.
 */
export default function useHandover() {
  const { t } = useTranslation();
  const format = useFormat();
  const { members } = useLog();
  const { partner } = useMembers();
  const absence = useHomeMemory((memory) => memory.absence);

  const isPartner = (userId) =>
    Boolean(userId) && personOf(members, userId) === personOf(members, partner.user_id);
  return ({ entries, isWhole, now }) => {
    const handover = partner && absence && isWhole && handoverOf(entries, absence, isPartner, now);
    const words = handover && describeHandover(handover, partner, now, t, format);
    return words?.parts?.length > 0 ? words : null;
  };
}
