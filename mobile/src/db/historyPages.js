import { replaceEqualDeep } from '@tanstack/react-query';
import { END_OF_TIME } from './entries.js';
import { readHistory, readLaterHistory } from './history.js';
import { concerns, recording } from './watch.js';

// About two screens, and then twice that, so that a fast scroll does not outrun the reads.
const FIRST_COUNT = 24;
const COUNT = 48;
// A page that an import has filled beyond this is cut short, and those after it are read afresh.
const MOST = 10 * COUNT;

/**
 * History's pages (see history.js) for one filter, newest first, starting with the one before `to`.
 * However far a parent has scrolled, a write makes it read only the pages around the day in view, and
 * the others when they come near. A page that has not changed stays the same object.
 */
export function createPages(db, { to = END_OF_TIME, ...filter }, now = Date.now) {
  const wanted = { earlier: false, later: false };
  const current = new Set();
  const statements = [];
  let pages = [];
  let dayInView = to - 1;
  let watcher = null;

  function toRefresh() {
    const inView = pages.findLastIndex((page) => page.to > dayInView);
    return pages.slice(Math.max(0, inView - 1), inView + 2).find((page) => !current.has(page));
  }

  async function read(sql, readPage, range) {
    const page = await readPage(sql, { ...filter, count: COUNT, ...range }, now());
    current.add(page);
    return page;
  }

  async function refresh(sql, page) {
    const range = { count: MOST, from: page.from, to: page.to };
    const next = replaceEqualDeep(page, await readHistory(sql, { ...filter, ...range }, now()));
    current.add(next);
    if (next === page) return;
    const at = pages.indexOf(page);
    pages = [...pages.slice(0, at), next, ...(next.from === page.from ? pages.slice(at + 1) : [])];
  }

  /** Reads whatever is missing or out of date. */
  async function update(sql) {
    if (pages.length === 0) {
      pages = [await read(sql, readHistory, { count: FIRST_COUNT, to })];
      // With no row to scroll from, nothing would ask for the later days.
      wanted.later = pages[0].entries.length === 0;
    }
    for (let page; (page = toRefresh());) await refresh(sql, page);
    const { earlier, later } = wanted;
    Object.assign(wanted, { earlier: false, later: false });
    if (earlier && pages.at(-1).from > 0)
      pages = [...pages, await read(sql, readHistory, { to: pages.at(-1).from })];
    if (later && pages[0].to < END_OF_TIME)
      pages = [await read(sql, readLaterHistory, { from: pages[0].to }), ...pages];
    return pages;
  }

  function run() {
    const asker = watcher;
    if (!asker) return;
    db.read((sql) => update(recording(sql, statements, asker.showsWaiting))).then(
      (next) => asker === watcher && asker.onPages(next),
      (error) => asker === watcher && asker.onError(error),
    );
  }

  function outdate() {
    current.clear();
    run();
  }

  const ask = (end) => () => {
    wanted[end] = true;
    run();
  };

  return {
    loadEarlier: ask('earlier'),
    loadLater: ask('later'),

    see(day) {
      dayInView = day;
      if (toRefresh()) run();
    },

    /** Tells `onPages` of the pages, and keeps them current until the returned function is called. */
    watch(onPages, onError, showsWaiting = true) {
      watcher = { onPages, onError, showsWaiting };
      const unsubscribe = db.subscribe((source, tables) => {
        if (concerns(statements, source, tables, showsWaiting)) outdate();
      });
      outdate();
      return () => {
        watcher = null;
        unsubscribe();
      };
    },
  };
}
