import { descriptionOf } from '@baby-log/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { findEntry } from '../db/entries';
import { readHabits } from '../db/habits';
import { editEntry, isChangedSince, undoTap } from '../db/taps';
import { changesOfChip, chipsFor } from '../domain/chips';
import { describeTap, nameOfDetails } from '../i18n/describeTap';
import { confirm } from '../stores/dialog';
import { useHomeMemory } from '../stores/home';
import { hideToast, isShowing, showToast } from '../stores/toast';
import useDoseWords from './useDoseWords';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';

/**
 * Gives `announce(tap, offer?)`: the toast after a stored tap, with Edit and Undo, and one-tap
 * detail for a new entry. `home` is what Home shows.
 */
export default function useTapToast(home) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { db } = usePhone();
  const write = useLogWrite();
  const { cautionFor } = useDoseWords();
  const latest = useRef();
  // A chip is tapped seconds after its toast was made, and the partner's dose may have come since.
  const cautionNow = useRef();
  useLayoutEffect(() => {
    cautionNow.current = (entry) => cautionFor(entry, home.entries);
  });

  // On any other screen it would cover a field or a button.
  useFocusEffect(useCallback(() => () => isShowing(latest.current) && hideToast(), []));

  async function undo(tap) {
    hideToast();
    const question = {
      icon: 'arrow-undo',
      title: t('home.undoTitle'),
      message: t('home.undoMessage'),
      action: t('common.undo'),
    };
    if ((await db.read((sql) => isChangedSince(sql, tap))) && !(await confirm(question))) return;
    if (await write((sql, now) => undoTap(sql, tap, now))) showToast({ message: t('home.undone') });
  }

  function show(tap, { offer, chips, chosen }) {
    const [entry] = tap.entries;
    const edit = (focus) => navigation.navigate('Entry', { id: entry.id, focus });

    async function choose(chip) {
      const changes = await write(async (sql, now) => {
        const made = changesOfChip(await findEntry(sql, entry.id), chip, chosen);
        await editEntry(sql, entry.id, made, now);
        return made;
      });
      if (!changes || !isShowing(toast)) return;
      if (chip.asksFor) return edit(chip.asksFor);
      // Kept on the tap, so that Undo does not take this parent's own detail for the partner's.
      show({ ...tap, entries: [{ ...entry, ...changes }] }, { offer, chips, chosen: chip });
    }

    const caution = cautionNow.current(entry);
    const { kindField } = descriptionOf(entry);
    const toast = {
      message: describeTap(entry, t, format),
      tone: caution ? 'warning' : 'success',
      caution,
      offer,
      chips: chips.map((chip) => ({
        id: chip.id,
        label: nameOfDetails(
          { type: entry.type, [kindField]: chip.kind, ...chip.values },
          t,
          format,
        ),
        selected: chip === chosen,
        onPress: () => choose(chip),
      })),
      onUndo: () => undo(tap),
      onEdit: () => edit(),
    };
    latest.current = toast;
    showToast(toast);
  }

  return async function announce(tap, offer) {
    const [entry] = tap.entries;
    // This read waits behind Home's own, so that drawing the toast does not hold up the row.
    const habits = await db.read((sql) => readHabits(sql, entry.type)).catch(console.error);
    const { isTimed } = useHomeMemory.getState();
    const chips = descriptionOf(entry).kind ? [] : chipsFor(entry, { ...habits, isTimed });
    if (navigation.isFocused()) show(tap, { offer, chips });
  };
}
