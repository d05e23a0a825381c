import { DAY_MS, ENTRY_TYPES, toInstant } from '@baby-log/core';
import { dayOf, shiftDay } from '../domain/calendar.js';
import { isOpenSleep } from '../domain/sleep.js';
import { END_OF_TIME, entriesAround, LIVE_ENTRIES, selectEntries } from './entries.js';
import { searchSources } from './search.js';

/**
 * Where the entries that pass a filter are found. Each source is the end of a query that reads along
 * an index in order of time, so what a page costs does not depend on the log's length.
 */
function sourcesOf({ type, kind, words }) {
  if (words) return searchSources(words);
  if (kind) return [{ from: `${LIVE_ENTRIES} AND other_kind = ?`, params: [kind] }];
  const ofType = (one) => ({ from: `${LIVE_ENTRIES} AND type = ?`, params: [one] });
  return (type ? [type] : ENTRY_TYPES).map(ofType);
}

const ALL = -1;

/** The `row` and `started_at` of the first `count` entries of a filter and a range, in `order`. */
function firstRows(sql, filter, { from, to }, count, order) {
  const sources = sourcesOf(filter);
  const first = `ORDER BY started_at ${order} LIMIT ?`;
  const ofEach = sources.map(
    (source) => `SELECT * FROM (SELECT rowid AS row, started_at FROM ${source.from}
                 AND started_at >= ? AND started_at < ? ${first})`,
  );
  const range = [toInstant(from), toInstant(to), count];
  return sql.all(`${ofEach.join(' UNION ')} ${first}`, [
    ...sources.flatMap(({ params }) => [...params, ...range]),
    count,
  ]);
}

const entriesOfRows = (sql, rows) =>
  selectEntries(
    sql,
    `SELECT * FROM entries WHERE rowid IN (SELECT value FROM json_each(?))
     ORDER BY started_at DESC, id`,
    [JSON.stringify(rows.map(({ row }) => row))],
  );

/** What was found is `only`. The last days' sleeps come too, to say whether one that was found runs. */
async function withSleeps(sql, found, now) {
  const only = found.map((entry) => entry.id);
  const sleeps = found.some(isOpenSleep)
    ? await entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep'])
    : [];
  return { entries: [...found, ...sleeps.filter((sleep) => !only.includes(sleep.id))], only };
}

/** The page of a range. `rows` are all that the range holds, if they are known. */
async function readRange(sql, filter, range, now, rows) {
  const { type, kind, words } = filter;
  if (!words && !kind) {
    // The day after says whether a sleep that is still open is stale.
    const types = type ? [type] : ENTRY_TYPES;
    return { ...range, entries: await entriesAround(sql, range.from, range.to + DAY_MS, types) };
  }
  const entries = await entriesOfRows(
    sql,
    rows ?? (await firstRows(sql, filter, range, ALL, 'DESC')),
  );
  return { ...range, ...(words ? await withSleeps(sql, entries, now) : { entries }) };
}

const dayOfLast = (rows) => dayOf(Date.parse(rows.at(-1).started_at));

/**
 * A page of History, `{ from, to, entries }`: the whole days that hold the last `count` entries before
 * `to`, going back no further than `from`. The log's oldest page is from 0. A filter has the `type`
 * to show and, of an Other, the `kind`, or else the `words` of `searchWords`.
 */
export async function readHistory(sql, { count, from = 0, to = END_OF_TIME, ...filter }, now) {
  const rows = await firstRows(sql, filter, { from, to }, count, 'DESC');
  if (rows.length < count) return readRange(sql, filter, { from, to }, now, rows);
  return readRange(sql, filter, { from: dayOfLast(rows), to }, now);
}

/** The page that holds the first `count` entries since `from`. The newest is to `END_OF_TIME`. */
export async function readLaterHistory(sql, { count, from, ...filter }, now) {
  const rows = await firstRows(sql, filter, { from, to: END_OF_TIME }, count, 'ASC');
  const to = rows.length < count ? END_OF_TIME : shiftDay(dayOfLast(rows), 1);
  return readRange(sql, filter, { from, to }, now);
}
