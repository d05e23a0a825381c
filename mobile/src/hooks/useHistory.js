import { ENTRY_TYPES } from '@baby-log/core';
import { useCallback, useMemo, useState } from 'react';
import { readDeleted } from '../db/deleted';
import { readHistory, searchHistory } from '../db/history';
import { fromDateText, shiftDay } from '../domain/calendar';
import { searchWords } from '../domain/search';
import { buildTimeline } from '../domain/timeline';
import useFormat from './useFormat';
import useLog from './useLog';
import useLogQuery from './useLogQuery';
import useNow from './useNow';

// About three screens. More are read as the list nears its end.
const PAGE = 30;

async function readPage(sql, view) {
  const { type, date, search, count } = view;
  const words = searchWords(search ?? '');
  if (words.length > 0)
    return { view, ...(await searchHistory(sql, { count, words }, Date.now())) };

  const to = date ? shiftDay(fromDateText(date), 1) : undefined;
  const page = await readHistory(sql, { count, to, types: type ? [type] : ENTRY_TYPES });
  return { view, ...page, hasDeleted: (await readDeleted(sql, 1, Date.now())).length > 0 };
}

/**
 * History's `items`, newest first, a page at a time. `view` has the `type` to show, the `date` to go
 * back from and the text to `search` for, each `null` for none. `shown` is the view that the items
 * belong to; its `turn` differs after every change of view.
 */
export default function useHistory() {
  const now = useNow();
  const members = useLog()?.members;
  const volumeUnit = useFormat().units.volume_unit;
  const [view, setView] = useState({ type: null, date: null, search: null, count: PAGE, turn: 0 });
  const page = useLogQuery(useCallback((sql) => readPage(sql, view), [view]));
  const items = useMemo(() => {
    if (!page) return undefined;
    const { entries, from, to, only } = page;
    const layout = only ? { only, isOnce: true } : { withGaps: true };
    return buildTimeline(entries, { from, to, now, members, volumeUnit, ...layout });
  }, [page, now, members, volumeUnit]);

  return {
    items,
    view,
    shown: page?.view,
    isFound: Boolean(page?.only),
    hasDeleted: page?.hasDeleted,
    changeView: (changes) => setView({ ...view, ...changes, count: PAGE, turn: view.turn + 1 }),
    loadMore() {
      // Growing by half keeps a long scroll from reading the same rows over and over.
      const count = view.count + Math.max(2 * PAGE, Math.floor(view.count / 2));
      if (page?.hasMore && page.view.count === view.count) setView({ ...view, count });
    },
  };
}
