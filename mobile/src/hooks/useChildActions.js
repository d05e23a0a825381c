import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { bringBack, deleteChild, putAway, whyUndeletable } from '../db/children';
import { confirm } from '../stores/dialog';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

/** What can be done with one `child` among several. `onDeleted` closes the profile. */
export default function useChildActions({ id, name }, onDeleted) {
  const { t } = useTranslation();
  const write = useLogWrite();
  const isDeletable = useLogQuery(
    useCallback(async (sql) => !(await whyUndeletable(sql, id)), [id]),
  );
  const act = (job) => write((sql, now) => job(sql, id, now));

  return {
    isDeletable,
    bringBack: () => act(bringBack),
    async putAway() {
      const isSure = await confirm({
        icon: 'archive-outline',
        title: t('children.putAwayQuestion', { name }),
        message: t('children.putAwayMessage'),
        action: t('children.putAway'),
        variant: 'main',
      });
      if (isSure) await act(putAway);
    },
    async remove() {
      const isSure = await confirm({
        icon: 'trash-outline',
        title: t('children.deleteQuestion', { name }),
        message: t('children.deleteMessage'),
        action: t('common.delete'),
      });
      if (isSure && (await act(deleteChild))) onDeleted();
    },
  };
}
