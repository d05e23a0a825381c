import { DAY_MS, RESTORABLE_DAYS, toInstant } from '@baby-log/core';
import { editRecord } from './edits.js';
import { selectEntries } from './entries.js';
import { CURRENT_LOG, selectRecords } from './rows.js';
import { editEntry } from './taps.js';

/**
 * The last `count` records that a parent deleted and can still bring back, as `{ kind, record }`, the
 * latest first. Nothing edits a deleted record, so its `updated_at` is when it was deleted.
 */
export async function readDeleted(sql, count, now) {
  const lastOf = (kind) => `SELECT * FROM ${kind}
    WHERE log_id = ${CURRENT_LOG} AND deleted = 1 AND undone IS NOT 1 AND updated_at >= ?
    ORDER BY updated_at DESC LIMIT ?`;
  const since = toInstant(now - RESTORABLE_DAYS * DAY_MS);
  // A combined entry is two rows.
  const entries = await selectEntries(sql, lastOf('entries'), [since, 2 * count]);
  const measurements = await selectRecords(sql, lastOf('measurements'), [since, count]);
  return [
    ...entries.map((record) => ({ kind: 'entries', record })),
    ...measurements.map((record) => ({ kind: 'measurements', record })),
  ]
    .sort((a, b) => Date.parse(b.record.updated_at) - Date.parse(a.record.updated_at))
    .slice(0, count);
}

export const restore = (sql, kind, id, now) =>
  kind === 'entries'
    ? editEntry(sql, id, { deleted: false }, now)
    : editRecord(sql, kind, id, { deleted: false }, now);
