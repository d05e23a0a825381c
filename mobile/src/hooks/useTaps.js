import { impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { stepTimer, topUp } from '../db/nursing';
import { endSleep, logEntry, tapOf, tapSleep } from '../db/taps';
import { findMember } from '../domain/members';
import { interrupts } from '../domain/sleep';
import { hideToast, showToast } from '../stores/toast';
import useDoseFromEditor from './useDoseFromEditor';
import useFormat from './useFormat';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useSeenSleep from './useSeenSleep';
import useTapToast from './useTapToast';

/**
 * What a tap on Home can do. `home` is what it shows. `log(type)` is for the four buttons,
 * `wake(entry)` ends the running sleep at that entry's time, and `time(step, changes?)` takes a step
 * of the nursing timer.
 */
export default function useTaps(home) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId, members } = useLog();
  const write = useLogWrite();
  const announce = useTapToast(home);
  const takeSeenId = useSeenSleep(home, userId);
  useDoseFromEditor(home.entries, userId, (dose) => announce(tapOf(dose)));

  function tellAlreadyEnded(sleep) {
    const member = findMember(members, sleep.ended_by);
    const name = format.memberName(member);
    showToast({
      tone: 'warning',
      message: t(member ? 'home.endedBy' : 'home.alreadyEnded', { name }),
    });
  }

  /** Commits a job that gives a tap, and resolves with the tap if it wrote anything. */
  async function commit(job) {
    const tap = await write(job);
    if (tap.ended) tellAlreadyEnded(tap.ended);
    if (!tap.entries?.length) return undefined;
    impactAsync();
    return tap;
  }

  async function wake(entry) {
    hideToast();
    const tap = await commit((sql, now) =>
      endSleep(sql, userId, now, Date.parse(entry.started_at)),
    );
    if (tap) announce(tap);
  }

  function offerFor(entry) {
    if (!home.runningSleep || !interrupts(entry, home.runningSleep, Date.now())) return undefined;
    return { id: 'end-sleep', label: t('home.endSleep'), onPress: () => wake(entry) };
  }

  async function log(type) {
    const seenId = type === 'sleep' && takeSeenId();
    const tap = await commit((sql, now) =>
      type === 'sleep' ? tapSleep(sql, seenId, userId, now) : logEntry(sql, type, now),
    );
    if (tap) announce(tap, offerFor(tap.entries[0]));
  }

  async function time(step, changes) {
    hideToast();
    const tap = await commit((sql, now) =>
      changes
        ? topUp(sql, home.timedNursing.id, changes.amount_ml && { milk: null, ...changes }, now)
        : stepTimer(sql, home.timedNursing.id, step, now),
    );
    if (tap && step === 'done') announce(tap);
  }

  return { log, wake, time };
}
