import { mergeRecords, RECORD_KINDS } from '@baby-log/core';
import { findRecords, storeRecords } from './rows.js';

/** `field_at` is compared as text: a false alarm only costs a write. */
const isSameRow = (kind, a, b) =>
  RECORD_KINDS[kind].columns.every(
    (column) => a[column] === b[column] || JSON.stringify(a[column]) === JSON.stringify(b[column]),
  );

/**
 * Folds the server's rows into the current log, and says whether anything changed. Pulled rows and
 * push replies both come through here, so there is no "mark synced" step to overwrite an edit that
 * was made while a push was on its way.
 */
export async function foldRecords(sql, kind, serverRows) {
  if (serverRows.length === 0) return false;
  const ids = serverRows.map((row) => row.id);
  const localRows = new Map((await findRecords(sql, kind, ids)).map((row) => [row.id, row]));
  const synced = [];
  const pending = [];
  for (const row of serverRows) {
    const local = localRows.get(row.id);
    if (local?.sync_state === 'synced' && isSameRow(kind, local, row)) continue;
    const merge = local ? mergeRecords(kind, local, row) : { record: row };
    (merge.pending ? pending : synced).push(merge.record);
  }
  await storeRecords(sql, kind, synced, 'synced');
  await storeRecords(sql, kind, pending, 'pending');
  return synced.length + pending.length > 0;
}
