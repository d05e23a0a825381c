import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { answerTimer, stepTimer, topUp } from '../db/nursing';
import { forChild } from '../db/rows';
import { endSleep, logEntry, tapSleep } from '../db/taps';
import { authorOf, enderOf } from '../domain/members';
import { interrupts } from '../domain/sleep';
import { hideToast, showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useSeenSleep from './useSeenSleep';
import useTapToast from './useTapToast';

/**
 * What a tap on Home can do. `store` has what it shows. `log(type)` is for the four buttons, and
 * `wake(startedAt)` ends the running sleep at an entry's time. `time(id, step)`, `addTopUp(id, usual)`
 * and `answer(id, step)` are those of db/nursing.js.
 */
export default function useTaps(store) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { userId, members } = useLog();
  const write = useLogWrite();
  const announce = useTapToast(store);
  const takeSeenId = useSeenSleep(store, userId);

  function tellOfPartners({ begun, ended }) {
    const member = begun ? authorOf(members, begun) : enderOf(members, ended);
    const [named, unnamed] = begun
      ? ['home.begunBy', 'home.alreadyBegun']
      : ['home.endedBy', 'home.alreadyEnded'];
    const message = t(member ? named : unnamed, { name: format.memberName(member) });
    showToast({ tone: 'warning', message });
  }

  /** Commits a job that gives a tap for the child on screen, and resolves with the tap if it wrote anything. */
  async function commit(job) {
    const { childId } = store.getState();
    const tap = await write((sql, now) => job(forChild(sql, childId), now));
    if (tap.begun || tap.ended) tellOfPartners(tap);
    if (!tap.entries?.length) return undefined;
    impactAsync();
    return tap;
  }

  const wake = useLatestCallback(async (startedAt) => {
    hideToast();
    const tap = await commit((sql, now) => endSleep(sql, userId, now, Date.parse(startedAt)));
    if (tap) announce(tap);
  });

  function offerFor(entry) {
    const { runningSleep } = store.getState();
    if (!runningSleep || !interrupts(entry, runningSleep, Date.now())) return undefined;
    return { id: 'end-sleep', label: t('home.endSleep'), onPress: () => wake(entry.started_at) };
  }

  const log = useLatestCallback(async (type) => {
    const seenId = type === 'sleep' && takeSeenId();
    const tap = await commit((sql, now) =>
      type === 'sleep' ? tapSleep(sql, seenId, userId, now) : logEntry(sql, type, now),
    );
    if (tap) announce(tap, offerFor(tap.entries[0]));
  });

  const time = useLatestCallback(async (id, step) => {
    hideToast();
    const tap = await commit((sql, now) => stepTimer(sql, id, step, now));
    if (tap && step === 'done') announce(tap);
  });

  const addTopUp = useLatestCallback(async (id, usual) => {
    hideToast();
    const tap = await commit((sql, now) => topUp(sql, id, usual, now));
    if (tap?.asksFor) navigation.navigate('Entry', { id, focus: tap.asksFor });
  });

  const answer = useLatestCallback(async (id, step) => {
    const tap = await commit((sql, now) => answerTimer(sql, id, step, now));
    if (tap) announce({ ...tap, isCarriedOn: step === 'resume' });
  });

  return useMemo(
    () => ({ log, wake, time, addTopUp, answer }),
    [log, wake, time, addTopUp, answer],
  );
}
