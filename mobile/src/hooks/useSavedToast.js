import { MINUTE_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { tapOf } from '../db/taps';
import { showToast } from '../stores/toast';
import useDoseWords from './useDoseWords';
import useSavedWords from './useSavedWords';
import useUndoTap from './useUndoTap';

// An older dose is being corrected, not given.
const JUST_GIVEN_MS = 15 * MINUTE_MS;

/**
 * Gives `announce(stored, form)`, for the toast after the editor. A new entry has one, since its row
 * may be out of sight, and so has a dose just given that needs a caution among the `others`.
 */
export default function useSavedToast(others = []) {
  const { t } = useTranslation();
  const wordSaved = useSavedWords();
  const { remarksOn } = useDoseWords();
  const undo = useUndoTap();

  return function announce(entry, { isNew, changes }) {
    const isStated = isNew || 'other_kind' in changes || 'medicine_name' in changes;
    const isJustGiven = isStated && Date.now() - Date.parse(entry.started_at) < JUST_GIVEN_MS;
    const { caution, note } = isJustGiven ? remarksOn(entry, others) : {};
    if (!isNew && !caution) return;
    const takeBack = async () =>
      (await undo(tapOf(entry))) && showToast({ message: t('home.undone') });
    showToast({
      message: wordSaved({ entry, wasNew: isNew }),
      tone: caution ? 'warning' : 'success',
      caution,
      note,
      // An entry that was there before may be the partner's, and is not the editor's to take back.
      onUndo: isNew ? takeBack : undefined,
    });
  };
}
