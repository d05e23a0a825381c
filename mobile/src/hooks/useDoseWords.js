import { MINUTE_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { isFuture } from '../domain/calendar';
import { timeBetween } from '../domain/lengths';
import { authorOf } from '../domain/members';
import { isDose, previousDose, repeatedDose } from '../domain/medicine';
import { describeEntry } from '../i18n/describeEntry';
import useMembers from './account/useMembers';
import useStanding from './account/useStanding';
import useFormat from './useFormat';
import useLog from './useLog';
import useNow from './useNow';
import useSyncStatus from './useSyncStatus';

// While the app is open, `lastSyncedAt` is never much more than a minute old.
const LATELY_MS = 3 * MINUTE_MS;

/**
 * What a parent is told about doses. `whenAndWho(dose)` gives how long ago and by whom. `doubt` is set
 * while the partner's doses may not have arrived. For a dose that is being logged,
 * `remarksOn(entry, others)` gives any `repeat` with its `caution`, and a quiet `note`.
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

  function whenAndWho(dose) {
    const when = isFuture(dose.started_at, now)
      ? format.dayAndTime(dose.started_at, now)
      : format.ago(timeBetween(dose.started_at, now));
    const member = authorOf(members, dose);
    // A parent with no name is "Partner" elsewhere, which here would mean the other one.
    const who = member === me && !me?.display_name ? t('profile.you') : format.memberName(member);
    return [when, who];
  }

  const lineOf = (entry) =>
    [describeEntry({ entry }, t, format).title, ...whenAndWho(entry)].join(' · ');

  function remarksOn(entry, others) {
    if (!isDose(entry)) return {};
    const previous = previousDose(entry, others);
    // Until its medicine is chosen, a dose is no repeat of a named one.
    const isUnchosen = previous?.medicine_name && !entry.medicine_name;
    const isRepeat = !isUnchosen && repeatedDose(entry, others);
    const last = previous && !isRepeat && t('home.medicine.last', { dose: lineOf(previous) });
    return {
      repeat: isRepeat && [entry, previous],
      caution: isRepeat && t('home.medicine.repeated', { dose: lineOf(previous) }),
      note: [last, doubt].filter(Boolean).join('\n'),
    };
  }

  return { whenAndWho, doubt, remarksOn };
}
