import { DAY_MS } from '@baby-log/core';
import { dayOf } from '../domain/calendar.js';
import { isOpenSleep } from '../domain/sleep.js';
import { END_OF_TIME, entriesAround, selectEntries, startOfLastEntries } from './entries.js';
import { CURRENT_LOG } from './rows.js';

/** Whole days of History: those that hold the last `count` entries before `to`. */
export async function readHistory(sql, { count, to = END_OF_TIME, types }) {
  const earliest = await startOfLastEntries(sql, count, to, types);
  const from = earliest === null ? 0 : dayOf(earliest);
  // The day after `to` says whether a sleep that is still open is stale.
  const entries = await entriesAround(sql, from, to + DAY_MS, types);
  return { entries, from, to, hasMore: earliest !== null };
}

const WORDS = "lower(concat_ws(' ', note, medicine_name))";

function holds({ spellings, ignoresSpaces }) {
  const text = ignoresSpaces ? `replace(${WORDS}, ' ', '')` : WORDS;
  const isSpelt = `(note LIKE ? OR medicine_name LIKE ?) AND ${text} GLOB ?`;
  return `(${spellings.map(() => isSpelt).join(' OR ')})`;
}

/**
 * The last `count` entries whose note or medicine holds all the `words` of `searchWords`. Their ids
 * are `only`; the other `entries` are the last days' sleeps, which say whether one that was found runs.
 */
export async function searchHistory(sql, { count, words }, now) {
  const found = await selectEntries(
    sql,
    `SELECT * FROM entries WHERE rowid IN (
       SELECT rowid FROM entries INDEXED BY entries_with_words
       WHERE log_id = ${CURRENT_LOG} AND deleted = 0 AND coalesce(note, medicine_name) IS NOT NULL
         AND ${words.map(holds).join(' AND ')}
       ORDER BY started_at DESC LIMIT ${count}
     ) ORDER BY started_at DESC, id`,
    words.flatMap((word) => word.spellings).flatMap(({ rough, exact }) => [rough, rough, exact]),
  );
  const only = found.map((entry) => entry.id);
  const sleeps = found.some(isOpenSleep)
    ? await entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep'])
    : [];
  return {
    entries: [...found, ...sleeps.filter((sleep) => !only.includes(sleep.id))],
    only,
    from: 0,
    // A combined entry may have been two of the rows that were counted.
    hasMore: found.length + found.filter((entry) => entry.twin).length >= count,
  };
}
