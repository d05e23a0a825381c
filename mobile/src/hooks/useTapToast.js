import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { chipsOf, pressChip } from '../db/chips';
import { readHabits } from '../db/habits';
import { createQueue } from '../db/queue';
import { isDose } from '../domain/medicine';
import { describeChip, describeTap } from '../i18n/describeTap';
import { useHomeMemory } from '../stores/home';
import { hideToast, isShowing, showToast } from '../stores/toast';
import useDoseWords from './useDoseWords';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';
import useUndoTap from './useUndoTap';

/**
 * Gives `announce(tap, offer?)`: the toast after a stored tap, with Edit and Undo, and the chips of a
 * new entry. `store` has what Home shows.
 */
export default function useTapToast(store) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { db } = usePhone();
  const write = useLogWrite();
  const undo = useUndoTap();
  const doseWords = useDoseWords();
  const latest = useRef();

  // A chip is pressed seconds after its toast was made, and the partner's dose may have come since.
  const remarksOn = useLatestCallback(({ picks = [] }) => {
    const remarks = picks
      .filter(({ entry }) => isDose(entry))
      .map(({ entry }) => doseWords.remarksOn(entry, store.getState().treatment));
    return remarks.find(({ caution }) => caution) ?? remarks[0];
  });

  // On any other screen it would cover a field or a button.
  useFocusEffect(useCallback(() => () => isShowing(latest.current) && hideToast(), []));

  return async function announce(first, offer) {
    let tap = first;
    let toast;
    // Two quick presses each go on from the tap as the one before left it.
    const inTurn = createQueue();
    // This read waits behind Home's own, so that drawing the toast does not hold up the row.
    const read = await db.read((sql) => readHabits(sql, tap.bare?.type)).catch(console.error);
    const habits = { ...read, isTimed: useHomeMemory.getState().isTimed };

    const latestEntry = () => tap.picks?.[0]?.entry ?? tap.entries[0];
    const edit = (focus) => navigation.navigate('Entry', { id: latestEntry().id, focus });

    async function press(id) {
      const chip = chipsOf(tap, habits).find((each) => each.id === id);
      const next = chip && (await write((sql, now) => pressChip(sql, tap, chip, now)));
      if (!next) return;
      tap = next;
      if (!isShowing(toast)) return;
      if (chip.asksFor && !chip.isChosen) edit(chip.asksFor);
      else show();
    }

    function show() {
      const remarks = remarksOn(tap);
      toast = {
        message: describeTap(tap, latestEntry(), t, format),
        tone: remarks?.caution || tap.isKept ? 'warning' : 'success',
        ...remarks,
        offer,
        chips: chipsOf(tap, habits).map((chip) => ({
          id: chip.id,
          label: describeChip(chip, t, format),
          isChosen: chip.isChosen,
          onPress: () => inTurn(() => press(chip.id)),
        })),
        onUndo: () =>
          inTurn(async () => (await undo(tap)) && showToast({ message: t('home.undone') })),
        onEdit: () => edit(),
      };
      latest.current = toast;
      showToast(toast);
    }

    if (navigation.isFocused()) show();
  };
}
