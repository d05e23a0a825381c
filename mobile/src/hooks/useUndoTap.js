import { useTranslation } from 'react-i18next';
import { isChangedSince, undoTap } from '../db/taps';
import { confirm } from '../stores/dialog';
import { hideToast } from '../stores/toast';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';

/** Gives `undo(tap)`, which asks first if the entry has changed since, and resolves with whether it did. */
export default function useUndoTap() {
  const { t } = useTranslation();
  const { db } = usePhone();
  const write = useLogWrite();

  return async function undo(tap) {
    hideToast();
    const question = {
      icon: 'arrow-undo',
      title: t('home.undoTitle'),
      message: t('home.undoMessage'),
      action: t('common.undo'),
    };
    const isChanged = await db.read((sql) => isChangedSince(sql, tap));
    if (isChanged && !(await confirm(question))) return false;
    return write((sql, now) => undoTap(sql, tap, now));
  };
}
