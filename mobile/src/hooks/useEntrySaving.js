import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { moveEntry } from '../db/moveEntry';
import { saveEntry } from '../db/saveEntry';
import { tapOf } from '../db/taps';
import { confirm } from '../stores/dialog';
import useLeaveGuard, { confirmLeaving } from './useLeaveGuard';
import useLogWrite from './useLogWrite';
import useSavedToast from './useSavedToast';

const hasAny = (object) => Object.keys(object).length > 0;

/**
 * Every way out of the editor. `readNow()` gives its form as it stands, with `release()`, which
 * lets go of what has been stored.
 */
export default function useEntrySaving({ readNow, isDirty, others, refusalOf, onRefused, onNext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useLogWrite();
  const announce = useSavedToast(others);

  /** Stores all that is valid. Gives the form, what was `stored`, and the `reason` why anything is left. */
  async function store({ staysOpen } = {}) {
    const form = readNow();
    const isToStore = !form.isHeldBack && (form.isNew || hasAny(form.changes));
    const stored = isToStore && (await write((sql, now) => saveEntry(sql, form, now)));
    if (isToStore && !stored) return { form, reason: t('entry.notSaved') };
    const isRefused = hasAny(form.errors);
    if (!form.isHeldBack && (staysOpen || isRefused)) form.release();
    if (isRefused && !staysOpen) onRefused();
    return { form, stored, reason: isRefused && refusalOf(form) };
  }

  async function saveToLeave() {
    const { form, stored, reason } = await store();
    if (stored && !reason) announce(stored, form);
    return reason || true;
  }

  const storeTyped = () => isDirty && store({ staysOpen: true });

  // The system may end the app at any time once it is out of view.
  const saveInBackground = useEffectEvent((state) => state !== 'active' && storeTyped());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveInBackground);
    return () => subscription.remove();
  }, []);

  const leave = useLeaveGuard(isDirty, saveToLeave);

  /** Leaving saves what was changed. Done also adds a new entry just as it was offered. */
  async function done() {
    if (readNow().isNew && !isDirty && (await saveToLeave()) !== true) return;
    if (navigation.isFocused()) navigation.goBack();
  }

  /** Saves, and goes on to the `opening` of a new entry for the same child and time. */
  async function addAnother(opening) {
    const { form, stored, reason } = await store();
    if (reason && !(await confirmLeaving(t, reason))) return;
    const entry = stored || form.entry;
    const isSaved = Boolean(stored) || !form.isNew;
    onNext({
      ...opening,
      babyId: entry.baby_id,
      start: entry.started_at,
      saved: isSaved && { entry, wasNew: form.isNew, tap: form.isNew && tapOf(entry) },
    });
  }

  /**
   * Gives a stored entry to another child, with what has been typed. Resolves with `{ isAsleep }`
   * if that child's own running sleep is in the way, since a toast would cover Done.
   */
  async function move(babyId) {
    const { id } = readNow().entry;
    await storeTyped();
    return write((sql, now) =>
      moveEntry(sql, id, babyId, now).catch((error) => {
        if (error.code !== 'sleep_already_open') throw error;
        return { isAsleep: true };
      }),
    );
  }

  /** Leaves a new entry out of the log. */
  async function discard() {
    const question = {
      icon: 'trash-outline',
      title: t('entry.discardTitle'),
      message: t('entry.notAdded'),
      action: t('entry.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (!isDirty || (await confirm(question))) leave();
  }

  return { done, leave, addAnother, discard, move, storeTyped };
}
