import { DAY_MS, ENTRY_TYPES, toInstant, withPairsCombined } from '@baby-log/core';
import { findRecords, OF_CHILD, selectRecords } from './rows.js';
import { withTimersOnOwnClock } from './timerClock.js';

export const LIVE_ENTRIES = `entries WHERE ${OF_CHILD} AND deleted = 0`;

/** An upper bound that also takes in what a partner's fast clock has put in the future. */
export const END_OF_TIME = Date.UTC(9999, 0, 1);

export const OF_TYPES = 'type IN (SELECT value FROM json_each(?))';

/** Costs nothing unless a row is linked, and then one look-up by id. */
async function withPairs(sql, rows) {
  const halfIds = rows.map((row) => row.combined_with).filter(Boolean);
  if (halfIds.length === 0) return rows;
  return withPairsCombined(rows, await findRecords(sql, 'entries', halfIds));
}

const asShown = async (sql, rows) => withTimersOnOwnClock(sql, await withPairs(sql, rows));

/**
 * Runs a query over whole rows of the current log's entries, and gives them as a parent sees them,
 * with each combined pair as one. All that shows or counts entries reads through here.
 */
export const selectEntries = async (sql, statement, params) =>
  asShown(sql, await selectRecords(sql, statement, params));

/** Entries by id, deleted ones too. Either id of a combined pair finds the one entry. */
export const findEntries = async (sql, ids) => asShown(sql, await findRecords(sql, 'entries', ids));

export const findEntry = async (sql, id) => (await findEntries(sql, [id]))[0];

/** Entries that start from `from` until before `to` (milliseconds), newest first. */
export function entriesBetween(sql, from, to, types = ENTRY_TYPES) {
  return selectEntries(
    sql,
    `SELECT * FROM ${LIVE_ENTRIES} AND ${OF_TYPES} AND started_at >= ? AND started_at < ?
     ORDER BY started_at DESC, id`,
    [JSON.stringify(types), toInstant(from), toInstant(to)],
  );
}

/** As `entriesBetween`, and the day before too: a sleep begun then can reach into the range. */
export const entriesAround = (sql, from, to, types) =>
  entriesBetween(sql, from - DAY_MS, to, types);

/** The newest entry of a type, of those that start no later than `until`. */
export async function latestEntry(sql, type, until = END_OF_TIME) {
  const [entry] = await selectEntries(
    sql,
    `SELECT * FROM ${LIVE_ENTRIES} AND type = ? AND started_at <= ?
     ORDER BY started_at DESC LIMIT 1`,
    [type, toInstant(until)],
  );
  return entry ?? null;
}
