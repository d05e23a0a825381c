import { useTranslation } from 'react-i18next';
import { editEntry } from '../db/taps';
import { describeEntry } from '../i18n/describeEntry';
import { confirm } from '../stores/dialog';
import { hideToast, showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';

/** Gives `deleteEntry(entry)`, which asks first, and resolves with whether it was deleted. */
export default function useDeleteEntry() {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useLogWrite();

  return async function deleteEntry(entry) {
    const setDeleted = (deleted) => write((sql, now) => editEntry(sql, entry.id, { deleted }, now));
    const { title } = describeEntry({ entry }, t, format);
    const isWanted = await confirm({
      icon: 'trash-outline',
      title: t('entry.deleteTitle'),
      message: `${title} · ${format.dayAndTime(entry.started_at, Date.now())}`,
      action: t('common.delete'),
    });
    if (!isWanted || !(await setDeleted(true))) return false;
    showToast({
      message: t('entry.deleted'),
      onUndo() {
        hideToast();
        setDeleted(false);
      },
    });
    return true;
  };
}
