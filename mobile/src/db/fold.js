import { mergeRecords, RECORD_KINDS, unknownFields } from '@baby-log/core';
import { noteClashes } from './clashes.js';
import { findRecords, storeRecords } from './rows.js';

/** `field_at` is compared as text: a false alarm only costs a write. */
function isSameRow(kind, local, row) {
  const { columns, blanks } = RECORD_KINDS[kind];
  const isSame = (name, value = blanks[name]) =>
    local[name] === value || JSON.stringify(local[name]) === JSON.stringify(value);
  const names = [...columns, ...unknownFields(kind, local), ...unknownFields(kind, row)];
  return names.every((name) => isSame(name, row[name]));
}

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
  const clashed = [];
  for (const row of serverRows) {
    const local = localRows.get(row.id);
    const differs = local && !isSameRow(kind, local, row);
    if (!differs && local?.sync_state === 'synced') continue;
    const merge = differs ? mergeRecords(kind, local, row) : { record: row };
    (merge.pending ? pending : synced).push(merge.record);
    if (merge.hasClashed && !merge.record.deleted) clashed.push({ kind, id: row.id });
  }
  await storeRecords(sql, kind, synced, 'synced');
  await storeRecords(sql, kind, pending, 'pending');
  await noteClashes(sql, clashed);
  return synced.length + pending.length > 0;
}
