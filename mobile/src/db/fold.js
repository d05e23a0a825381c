import { mergeRecords, RECORD_KINDS, unknownFields } from '@baby-log/core';
import { noteClashes } from './clashes.js';
import { findRecords, storeRecords } from './rows.js';
import { parkRecords, SERVER_TOO_OLD } from './waiting.js';

/** `field_at` is compared as text: a false alarm only costs a write. */
function isSameRow(kind, local, row) {
  const { columns, blanks } = RECORD_KINDS[kind];
  const isSame = (name, value = blanks[name]) =>
    local[name] === value || JSON.stringify(local[name]) === JSON.stringify(value);
  const names = [...columns, ...unknownFields(kind, local), ...unknownFields(kind, row)];
  return names.every((name) => isSame(name, row[name]));
}

/**
 * Whether a push would be in vain, on a server that drops the fields it does not know. Its rows have
 * all that it does know. It also takes a stamp at the end of time as it stands, and nothing beats that.
 */
const isBeyond = (row, { record, ahead }) =>
  ahead.every((field) => !(field in row)) || record.updated_at <= row.updated_at;

/**
 * Folds the server's rows into the current log, and says whether anything changed. Pulled rows and
 * push replies both come through here, so there is no "mark synced" step to overwrite an edit that
 * was made while a push was on its way. `keepsUnknown` is whether the server keeps any field.
 */
export async function foldRecords(sql, kind, serverRows, { keepsUnknown }) {
  if (serverRows.length === 0) return false;
  const ids = serverRows.map((row) => row.id);
  const localRows = new Map((await findRecords(sql, kind, ids)).map((row) => [row.id, row]));
  const synced = [];
  const pending = [];
  const held = [];
  const clashed = [];
  for (const row of serverRows) {
    const local = localRows.get(row.id);
    const differs = local && !isSameRow(kind, local, row);
    if (!differs && local?.sync_state === 'synced') continue;
    const merge = differs ? mergeRecords(kind, local, row) : { record: row };
    (merge.pending ? pending : synced).push(merge.record);
    if (merge.pending && !keepsUnknown && isBeyond(row, merge)) held.push(merge.record);
    if (merge.hasClashed && !merge.record.deleted) clashed.push({ kind, id: row.id });
  }
  await storeRecords(sql, kind, synced, 'synced');
  await storeRecords(sql, kind, pending, 'pending');
  await parkRecords(sql, kind, held, SERVER_TOO_OLD);
  await noteClashes(sql, clashed);
  return synced.length + pending.length > 0;
}
