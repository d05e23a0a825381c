import { useTranslation } from 'react-i18next';
import { dayOf } from '../domain/calendar';
import { handoverOf } from '../domain/handover';
import { personOf } from '../domain/members';
import { describeHandover } from '../i18n/describeHome';
import { useHomeMemory } from '../stores/home';
import useMembers from './account/useMembers';
import useFormat from './useFormat';
import useLog from './useLog';

/**
 * Gives a function of what Home shows: the `heading` of what the partner logged while this parent was
 * away and the parts `ofEach` child, the one on screen first, or `null` if there is nothing to tell.
 */
export default function useHandover() {
  const { t } = useTranslation();
  const format = useFormat();
  const { members } = useLog();
  const { partner } = useMembers();
  const absence = useHomeMemory((memory) => memory.absence);

  const isPartner = (userId) =>
    Boolean(userId) && personOf(members, userId) === personOf(members, partner.user_id);
  return ({ children, childId, isWhole, now }) => {
    if (!partner || !absence || !isWhole) return null;
    const ofEach = [...children]
      .sort((a, b) => (b.childId === childId) - (a.childId === childId))
      .map(({ name, entries }) => {
        const handover = handoverOf(entries, absence, isPartner, now);
        const [first, ...rest] = handover ? describeHandover(handover, t, format) : [];
        if (!first) return [];
        return [
          children.length > 1 ? t('home.children.of', { name, words: first }) : first,
          ...rest,
        ];
      })
      .filter((parts) => parts.length > 0);
    if (ofEach.length === 0) return null;
    const key = absence.from < dayOf(now) ? 'home.handover.sinceYesterday' : 'home.handover.since';
    const heading = t(key, { time: format.time(absence.from), name: format.memberName(partner) });
    return { heading, ofEach };
  };
}
