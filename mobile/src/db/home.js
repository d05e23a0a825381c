import { DAY_MS } from '@baby-log/core';
import { END_OF_TIME, entriesAround, latestEntry, selectEntries } from './entries.js';
import { CURRENT_LOG } from './rows.js';

/**
 * All that Home needs on `day`. `entries` reach two days back, as the sleep rules need, and
 * `earlier` has the last feed or diaper before today where they do not hold it.
 */
export async function readHome(sql, day) {
  const entries = await entriesAround(sql, day - DAY_MS, END_OF_TIME);
  const openSleeps = await selectEntries(
    sql,
    `SELECT * FROM entries INDEXED BY entries_open_sleeps
     WHERE log_id = ${CURRENT_LOG} AND deleted = 0 AND type = 'sleep' AND ended_at IS NULL
     ORDER BY started_at DESC LIMIT 10`,
  );
  const earlier = {};
  for (const type of ['feed', 'diaper']) {
    const isHeld = entries.some(
      (entry) => entry.type === type && Date.parse(entry.started_at) < day,
    );
    if (!isHeld) earlier[type] = await latestEntry(sql, type, day);
  }
  return { entries, openSleeps, earlier };
}
