import { applyEdit, DAY_MS, toInstant } from '@baby-log/core';
import { editRecord } from './edits.js';
import { selectEntries } from './entries.js';
import { readServerTime } from './phone.js';
import { CURRENT_LOG, findRecords, selectRecords, storeRecords } from './rows.js';
import { editEntry } from './taps.js';

export const RESTORABLE_DAYS = 30;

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

/**
 * Deletes what a merge or an import brought, without listing it as deleted. An entry that was
 * combined with one of these stays, on its own.
 */
export async function takeBack(sql, kind, ids, now) {
  const at = await readServerTime(sql, now);
  const live = (await findRecords(sql, kind, ids)).filter((row) => !row.deleted);
  const undone = live.map((row) => applyEdit(kind, row, { deleted: true, undone: true }, at));
  await storeRecords(sql, kind, undone, 'pending');
}
