import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { editEntry, isChangedSince, undoTap } from '../db/taps';
import { lastBottleAmount } from '../db/timeline';
import { KINDS_OF_TYPE } from '../domain/entryForm';
import { confirm } from '../stores/dialog';
import { hideToast, isShowing, showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';

/** Gives `announce(tap, message)`: the toast after a stored tap, with Edit, Undo and one-tap detail. */
export default function useTapToast() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { db } = usePhone();
  const write = useLogWrite();
  const latest = useRef();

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

  function chipsFor(tap, lastBottleMl, onDetailed) {
    const [entry] = tap.entries;
    const { field, choices = [] } = KINDS_OF_TYPE[entry.type] ?? {};
    return choices.map((kind) => {
      const amount_ml = kind === 'bottle' ? lastBottleMl : null;
      const words = [t(`chips.${kind}`), amount_ml && format.quantity('amount_ml', amount_ml)];
      return {
        id: kind,
        label: words.filter(Boolean).join(' '),
        selected: entry[field] === kind,
        async onPress() {
          // An amount that the bottle chip gave goes again with the next chip.
          const hasAmount = amount_ml ?? tap.entries[0].amount_ml;
          const changes = { [field]: kind, ...(hasAmount && { amount_ml }) };
          if (!(await write((sql, now) => editEntry(sql, entry.id, changes, now)))) return;
          // Kept on the tap, so that Undo does not take this parent's own detail for the partner's.
          tap.entries = [{ ...entry, ...changes }];
          onDetailed();
        },
      };
    });
  }

  function show(tap, message, lastBottleMl) {
    const toast = {
      message,
      chips: chipsFor(
        tap,
        lastBottleMl,
        () => isShowing(toast) && show(tap, message, lastBottleMl),
      ),
      onUndo: () => undo(tap),
      onEdit: () => navigation.navigate('Entry', { id: tap.entries[0].id }),
    };
    latest.current = toast;
    showToast(toast);
  }

  return async function announce(tap, message) {
    // This read waits behind Home's own, so that drawing the toast does not hold up the row.
    const lastBottleMl = await db.read(lastBottleAmount);
    if (navigation.isFocused()) show(tap, message, lastBottleMl);
  };
}
