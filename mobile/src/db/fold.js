import { isSame, foldRecord, RECORD_KINDS, settleSteps, unknownFields } from '@baby-log/core';
import { noteClashes, noteHidden } from './clashes.js';
import { findRecords, storeRecords } from './rows.js';

/** `field_at` is compared as text: a false alarm only costs a write. */
function isSameRow(kind, local, row) {
  const { columns, blanks } = RECORD_KINDS[kind];
  const isAsLocal = (name, value = blanks[name]) =>
    local[name] === value || JSON.stringify(local[name]) === JSON.stringify(value);
  const names = [...columns, ...unknownFields(kind, local), ...unknownFields(kind, row)];
  return names.every((name) => isAsLocal(name, row[name]));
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
  const clashes = [];
  const crossed = [];
  for (const row of serverRows) {
    const local = localRows.get(row.id);
    const differs = local && !isSameRow(kind, local, row);
    if (!differs && local?.sync_state === 'synced') continue;
    if (!differs) {
      synced.push(row);
      continue;
    }
    const fold = foldRecord(kind, local, row);
    const record = settleSteps(fold.record, [local, row]);
    (record === row ? synced : pending).push(record);
    clashes.push(...fold.clashes);
    if (isSame(local.combined_with, row.combined_with)) continue;
    if (fold.record.combined_with) crossed.push([local, row]);
  }
  await storeRecords(sql, kind, synced, 'synced');
  await storeRecords(sql, kind, pending, 'pending');
  await noteClashes(sql, kind, clashes);
  await noteHidden(sql, crossed);
  return synced.length + pending.length > 0;
}
