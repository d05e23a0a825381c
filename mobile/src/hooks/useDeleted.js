import { RESTORABLE_DAYS } from '@baby-log/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDeleted, restore } from '../db/deleted';
import { showToast } from '../stores/toast';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

const PAGE = 30;

/** What was recently `deleted`, a page at a time, and the way to `restore` one of them. */
export default function useDeleted() {
  const { t } = useTranslation();
  const write = useLogWrite();
  const [count, setCount] = useState(PAGE);
  // One more than is shown says whether there are more.
  const read = useLogQuery(useCallback((sql) => readDeleted(sql, count + 1, Date.now()), [count]));

  return {
    days: RESTORABLE_DAYS,
    deleted: read?.slice(0, count),
    showMore: read?.length > count && (() => setCount(count + PAGE)),
    async restore({ kind, record }) {
      const isBack = await write((sql, now) => restore(sql, kind, record.id, now));
      if (isBack) showToast({ message: t(`deleted.restored.${kind}`) });
    },
  };
}
