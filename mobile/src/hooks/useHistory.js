import { DAY_MS } from '@baby-log/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { readDeleted } from '../db/deleted';
import { createPages } from '../db/historyPages';
import { shiftDay } from '../domain/calendar';
import { searchWords } from '../domain/search';
import { itemsOfPage } from '../domain/timeline';
import { sortsOfEntry } from '../i18n/sortsOfEntry';
import { showFailure } from '../stores/toast';
import useFormat from './useFormat';
import useIsStalled from './useIsStalled';
import useLog from './useLog';
import useLogQuery from './useLogQuery';
import useNow from './useNow';
import usePhone from './usePhone';

function filterOf({ type, kind, day, search }) {
  const words = search ? searchWords(search, sortsOfEntry()) : [];
  if (words.length > 0) return { words };
  return { type, kind, to: day === null ? undefined : shiftDay(day, 1) };
}

const readHasDeleted = async (sql) => (await readDeleted(sql, 1, Date.now())).length > 0;

/** Gives `itemsOf(page, words, now)`, which builds a page again only if the time can change it. */
function itemsBuiltOnce(options) {
  const built = new WeakMap();
  return (page, words, now) => {
    // Only a sleep or a timer that runs changes by itself, and none runs for over a day.
    const asOf = Math.min(now, page.to + DAY_MS);
    if (built.get(page)?.asOf !== asOf) {
      built.set(page, { asOf, items: itemsOfPage(page, { ...options, now, words }) });
    }
    return built.get(page).items;
  };
}

/**
 * History's `items` for a `view`, newest first, and its `pages` (see db/historyPages.js) to ask for
 * more. A view has the `type` and `kind` to show, the `day` to open on and the text to `search` for,
 * each `null` for none. `shown` is the view that the items belong to, until a new one has been read.
 */
export default function useHistory(view) {
  const { db } = usePhone();
  const now = useNow();
  const showsWaiting = useIsStalled();
  const members = useLog()?.members;
  const volumeUnit = useFormat().units.volume_unit;
  const itemsOf = useMemo(() => itemsBuiltOnce({ members, volumeUnit }), [members, volumeUnit]);
  const filter = useMemo(() => filterOf(view), [view]);
  const pages = useMemo(() => createPages(db, filter), [db, filter]);
  const [read, setRead] = useState(null);

  useFocusEffect(
    useCallback(
      () =>
        pages.watch(
          (list) =>
            setRead((last) => (last?.list === list ? last : { list, view, words: filter.words })),
          (error) => showFailure(error, 'not_read'),
          showsWaiting,
        ),
      [pages, view, filter, showsWaiting],
    ),
  );

  return {
    pages,
    items: useMemo(
      () => read?.list.flatMap((page) => itemsOf(page, read.words, now)),
      [read, itemsOf, now],
    ),
    shown: read?.view,
    isFound: Boolean(read?.words),
    hasDeleted: useLogQuery(readHasDeleted),
  };
}
