import { ENTRY_TYPES } from '@baby-log/core';
import { useCallback, useMemo, useState } from 'react';
import { readHistory } from '../db/timeline';
import { fromDateText, shiftDay } from '../domain/calendar';
import { buildTimeline } from '../domain/timeline';
import useLogQuery from './useLogQuery';
import useNow from './useNow';

const PAGE = 60;

/**
 * History's `items`, newest first, a page at a time. `view` is the `type` to show and the `date` to
 * go back from, each `null` for all; `shown` is the view that the items belong to.
 */
export default function useHistory() {
  const now = useNow();
  const [view, setView] = useState({ type: null, date: null, count: PAGE });

  const page = useLogQuery(
    useCallback(
      async (sql) => {
        const { type, date, count } = view;
        const to = date ? shiftDay(fromDateText(date), 1) : undefined;
        return {
          view,
          ...(await readHistory(sql, { count, to, types: type ? [type] : ENTRY_TYPES })),
        };
      },
      [view],
    ),
  );
  const items = useMemo(
    () => page && buildTimeline(page.entries, { from: page.from, to: page.to, now }),
    [page, now],
  );

  return {
    items,
    view,
    shown: page?.view,
    changeView: (changes) => setView({ ...view, ...changes, count: PAGE }),
    loadMore() {
      // Growing by half keeps a long scroll from reading the same rows over and over.
      const count = view.count + Math.max(PAGE, Math.floor(view.count / 2));
      if (page?.hasMore && page.view.count === view.count) setView({ ...view, count });
    },
  };
}
