import { DAY_MS, ENTRY_TYPES, toInstant } from '@baby-log/core';
import { RHYTHM_MS } from '../domain/medicine.js';
import { LIVE_ENTRIES, OF_TYPES, selectEntries } from './entries.js';
import { CURRENT_LOG, OF_CHILD, SHOWN_CHILD } from './rows.js';

const lastBefore = (type, from) => [
  `${LIVE_ENTRIES} AND type = ? AND started_at < ? ORDER BY started_at DESC LIMIT 1`,
  type,
  from,
];

/** What to read from, each with its parameters. */
const partsOf = (from, dosesFrom) => [
  [`${LIVE_ENTRIES} AND ${OF_TYPES} AND started_at >= ?`, JSON.stringify(ENTRY_TYPES), from],
  [
    `${LIVE_ENTRIES} AND type = 'other' AND started_at >= ?
     AND other_kind IN ('medicine', 'temperature')`,
    dosesFrom,
  ],
  [
    `entries INDEXED BY entries_open_sleeps
     WHERE ${OF_CHILD} AND deleted = 0 AND type = 'sleep' AND ended_at IS NULL
     ORDER BY started_at DESC LIMIT 10`,
  ],
  lastBefore('feed', from),
  lastBefore('diaper', from),
];

/**
 * All that Home needs on `day`, of every child, newest first. `entries` reach two days back, as the sleep rules need.
 * `earlier` has the week's doses and temperatures before that, any open sleeps, and the last feed
 * and diaper.
 */
export async function readHome(sql, day) {
  const from = toInstant(day - 2 * DAY_MS);
  const parts = partsOf(from, toInstant(day - DAY_MS - RHYTHM_MS));
  const rowids = parts.map(([source]) => `SELECT * FROM (SELECT rowid FROM ${source})`);
  const ofEachChild = rowids.join(' UNION ALL ').replaceAll(SHOWN_CHILD, 'babies.id');
  // One statement, since every tap and every launch waits for it.
  const all = await selectEntries(
    sql,
    `SELECT entries.* FROM babies CROSS JOIN entries ON entries.rowid IN (${ofEachChild})
     WHERE babies.log_id = ${CURRENT_LOG} ORDER BY started_at DESC, entries.id`,
    parts.flatMap(([, ...params]) => params),
  );
  return {
    entries: all.filter((entry) => entry.started_at >= from),
    earlier: all.filter((entry) => entry.started_at < from),
  };
}
