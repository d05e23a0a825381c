import { DAY_MS, ENTRY_TYPES } from '@baby-log/core';
import { shiftDay } from '../domain/calendar.js';
import { entriesAround, LIVE_ENTRIES } from './entries.js';

// The index is by type, so each type's first entry is one step away, and the first of all is not.
async function firstEntryAt(sql) {
  const { first } = await sql.first(
    `SELECT min((SELECT min(started_at) FROM ${LIVE_ENTRIES} AND type = types.value)) AS first
     FROM json_each(?) AS types`,
    [JSON.stringify(ENTRY_TYPES)],
  );
  return first && Date.parse(first);
}

/** What `daysOf` needs for the `length` days that end with `lastDay`. `null` with no entries. */
export async function readReportSource(sql, lastDay, length) {
  const firstAt = await firstEntryAt(sql);
  if (firstAt === null) return null;
  // A further day on each side holds any sleep that makes an open one stale.
  const from = shiftDay(lastDay, 1 - length) - DAY_MS;
  const to = shiftDay(lastDay, 1) + DAY_MS;
  const entries = await entriesAround(sql, from, to);
  return { entries, firstAt, lastDay, length };
}
