import { lengthOf } from '@baby-log/core';
import { impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { endSleep, logEntry, startSleep } from '../db/taps';
import { findMember } from '../domain/members';
import { showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import usePartnerEnding from './usePartnerEnding';
import useTapToast from './useTapToast';

/** Gives `tap(type)`, for Home's four buttons. `home` is what they show. */
export default function useTaps(home) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId, members } = useLog();
  const write = useLogWrite();
  const announce = useTapToast();
  const takePartnerEnding = usePartnerEnding(home, userId);

  function tellAlreadyEnded(sleep) {
    const member = findMember(members, sleep?.ended_by);
    const name = format.memberName(member);
    showToast({
      tone: 'warning',
      message: t(member ? 'home.endedBy' : 'home.alreadyEnded', { name }),
    });
  }

  // Sleep does what its button said, so a sleep that the partner starts meanwhile is not ended by it.
  function jobFor(type) {
    if (type !== 'sleep') return (sql, now) => logEntry(sql, type, now);
    return home.runningSleep ? (sql, now) => endSleep(sql, userId, now) : startSleep;
  }

  const messageFor = (entry) =>
    entry.ended_at
      ? t('home.sleepEnded', { duration: format.duration(lengthOf(entry)) })
      : t(`home.logged.${entry.type}`);

  return async function tap(type) {
    const justEnded = type === 'sleep' && takePartnerEnding();
    const stored = justEnded ? { entries: [] } : await write(jobFor(type));
    if (!stored) return;
    const [entry] = stored.entries;
    if (!entry) return tellAlreadyEnded(justEnded);
    impactAsync();
    announce(stored, messageFor(entry));
  };
}
