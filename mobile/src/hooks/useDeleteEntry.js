import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { editEntry } from '../db/taps';
import { childToName } from '../domain/children';
import { describeEntry } from '../i18n/describeEntry';
import { confirm } from '../stores/dialog';
import { usePhoneStore } from '../stores/phone';
import { hideToast, showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';

/**
 * Gives `deleteEntry(entry, changes?)`, which asks first, and resolves with whether it was deleted.
 * An editor's unsaved `changes` are stored too, so that Undo brings back what the parent last saw.
 */
export default function useDeleteEntry() {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useLogWrite();

  return useCallback(
    async (entry, changes) => {
      const edit = (fields) => write((sql, now) => editEntry(sql, entry.id, fields, now));
      const { title } = describeEntry({ entry }, t, format);
      const child = childToName(usePhoneStore.getState().log, entry);
      const when = format.dayAndTime(entry.started_at, Date.now());
      const isWanted = await confirm({
        icon: 'trash-outline',
        title: t('entry.deleteTitle'),
        message: [child?.name, title, when].filter(Boolean).join(' · '),
        action: t('common.delete'),
      });
      if (!isWanted || !(await edit({ ...changes, deleted: true }))) return false;
      showToast({
        message: t('entry.deleted'),
        onUndo() {
          hideToast();
          edit({ deleted: false });
        },
      });
      return true;
    },
    [t, format, write],
  );
}
