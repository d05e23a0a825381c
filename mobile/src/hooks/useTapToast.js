import { descriptionOf } from '@baby-log/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { chipsOf, pressChip } from '../db/chips';
import { readHabits } from '../db/habits';
import { isChangedSince, undoTap } from '../db/taps';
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

  function show(tap, { offer, habits }) {
    const [entry] = tap.entries;
    const edit = (focus) => navigation.navigate('Entry', { id: entry.id, focus });

    async function choose(chip) {
      const next = await write((sql, now) => pressChip(sql, tap, chip, now));
      if (!next || !isShowing(toast)) return;
      if (chip.asksFor)
        return navigation.navigate('Entry', { id: next.picks[0].id, focus: chip.asksFor });
      show(next, { offer, habits });
    }

    const caution = cautionNow.current(entry);
    const { kindField } = descriptionOf(entry);
    const toast = {
      message: describeTap(entry, t, format),
      tone: caution ? 'warning' : 'success',
      caution,
      offer,
      chips: chipsOf(tap, habits).map((chip) => ({
        id: chip.id,
        label: nameOfDetails(
          { type: entry.type, [kindField]: chip.kind, ...chip.values },
          t,
          format,
        ),
        selected: chip.isChosen,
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
    if (navigation.isFocused()) show(tap, { offer, habits: { ...habits, isTimed } });
  };
}
