import { MINUTE_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { isFuture } from '../domain/calendar';
import { timeBetween } from '../domain/lengths';
import { findMember } from '../domain/members';
import { isDose, repeatedDose } from '../domain/medicine';
import { nameOfDetails } from '../i18n/describeTap';
import useMembers from './account/useMembers';
import useStanding from './account/useStanding';
import useFormat from './useFormat';
import useLog from './useLog';
import useNow from './useNow';
import useSyncStatus from './useSyncStatus';

// While the app is open, `lastSyncedAt` is never much more than a minute old.
const LATELY_MS = 3 * MINUTE_MS;

/**
 * What a parent is told about doses. `lineOf(dose)` says what, how long ago and by whom. `doubt` is
 * set while the partner's doses may not have arrived. `cautionFor(entry, others)` is both, for a dose
 * that has just been logged, and empty if there is nothing to say.
 */
export default function useDoseWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { members } = useLog();
  const { me, partner } = useMembers();
  const { isWhole } = useStanding();
  const isOutOfTouch = useSyncStatus(
    ({ offline, lastSyncedAt }) => offline || now - lastSyncedAt > LATELY_MS,
  );
  const isBehind = isOutOfTouch || !isWhole;
  const doubt =
    partner && isBehind ? t('home.medicine.doubt', { name: format.memberName(partner) }) : null;

  function lineOf(dose) {
    const when = isFuture(dose.started_at, now)
      ? format.dayAndTime(dose.started_at, now)
      : format.ago(timeBetween(dose.started_at, now));
    const member = findMember(members, dose.recorded_by);
    // A parent with no name is "Partner" elsewhere, which here would mean the other one.
    const who = member === me && !me?.display_name ? t('profile.you') : format.memberName(member);
    return [nameOfDetails(dose, t, format), when, who].join(' · ');
  }

  function cautionFor(entry, others) {
    if (!isDose(entry)) return '';
    const earlier = repeatedDose(entry, others);
    const repeat = earlier && t('home.medicine.repeated', { dose: lineOf(earlier) });
    return [repeat, doubt].filter(Boolean).join('\n');
  }

  return { lineOf, doubt, cautionFor };
}
