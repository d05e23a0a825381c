import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { chipsOf } from '../db/chips';
import { readHabits } from '../db/habits';
import { createQueue } from '../db/queue';
import { forChild } from '../db/rows';
import { moveTap, pressChipForAll, toggleAlso } from '../db/siblings';
import { idOfRepeat, isDose } from '../domain/medicine';
import { childOfTap, siblingChoicesFor } from '../domain/siblings';
import { describeChip, describeTap, namingChildren } from '../i18n/describeTap';
import { acknowledge, useHomeMemory } from '../stores/home';
import { hideToast, isShowing, showToast } from '../stores/toast';
import useDoseWords from './useDoseWords';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';
import useUndoTap from './useUndoTap';

const latestEntryOf = (tap) => tap.picks?.[0]?.entry ?? tap.entries[0];

/**
 * Gives `announce(tap, offer?)`: the toast after a stored tap, with Edit and Undo, the chips of a new
 * entry, and what can be done for the other children. `store` has what Home shows.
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
  const remarksOn = useLatestCallback((tap) => {
    const child = store.getState().children.find(({ childId }) => childId === childOfTap(tap));
    const remarks = (tap.picks ?? [])
      .filter(({ entry }) => isDose(entry))
      .map(({ entry }) => doseWords.remarksOn(entry, child?.treatment ?? []));
    return remarks.find(({ caution }) => caution) ?? remarks[0];
  });

  // On any other screen it would cover a field or a button.
  useFocusEffect(useCallback(() => () => isShowing(latest.current) && hideToast(), []));

  // This read waits behind Home's own, so that drawing the toast does not hold up the row.
  async function habitsOf(tap) {
    const read = (sql) => readHabits(forChild(sql, childOfTap(tap)), tap.bare?.type);
    const habits = await db.read(read).catch(console.error);
    return { ...habits, isTimed: useHomeMemory.getState().isTimed };
  }

  return async function announce(first, offer) {
    let tap = first;
    let habits = await habitsOf(tap);
    let toast;
    // Two quick presses each go on from the tap as the one before left it.
    const inTurn = createQueue();
    const edit = (focus) => navigation.navigate('Entry', { id: latestEntryOf(tap).id, focus });

    /** Takes the tap a step on, and resolves with whether its toast is there to be shown anew. */
    async function change(job, subject) {
      const next = await write((sql, now) => job(sql, tap, subject, now));
      if (next) tap = next;
      return next && isShowing(toast);
    }

    async function press(id) {
      const chip = chipsOf(tap, habits).find((each) => each.id === id);
      if (!chip || !(await change(pressChipForAll, chip))) return;
      if (chip.asksFor && !chip.isChosen) edit(chip.asksFor);
      else show();
    }

    async function choose({ action, childId }) {
      if (!(await change(action === 'move' ? moveTap : toggleAlso, childId))) return;
      if (action === 'move') habits = await habitsOf(tap);
      show();
    }

    async function takeBack() {
      if (await undo(tap)) showToast({ message: t('home.undone') });
    }

    function show() {
      const { children } = store.getState();
      const { repeat, caution, note } = remarksOn(tap) ?? {};
      // Home's card then need not say it again.
      if (repeat) acknowledge([idOfRepeat(repeat)]);
      const words = describeTap(tap, latestEntryOf(tap), t, format);
      toast = {
        message: namingChildren(words, tap, children, t),
        tone: caution || tap.isKept ? 'warning' : 'success',
        caution,
        note,
        offer: childOfTap(tap) === childOfTap(first) ? offer : undefined,
        chips: chipsOf(tap, habits).map((chip) => ({
          id: chip.id,
          label: describeChip(chip, t, format),
          isChosen: chip.isChosen,
          onPress: () => inTurn(() => press(chip.id)),
        })),
        furtherChips: siblingChoicesFor(tap, children).map((choice) => ({
          id: choice.id,
          label: t(`home.children.${choice.action}`, { name: choice.name }),
          isChosen: choice.isChosen,
          onPress: () => inTurn(() => choose(choice)),
        })),
        onUndo: () => inTurn(takeBack),
        onEdit: () => edit(),
      };
      latest.current = toast;
      showToast(toast);
    }

    if (navigation.isFocused()) show();
  };
}
