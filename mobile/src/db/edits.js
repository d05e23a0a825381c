import {
  applyEdit,
  areAlike,
  checkChanges,
  checkRecord,
  combinedEntry,
  isCombined,
  shareChanges,
  timeOrderedId,
  toInstant,
} from '@baby-log/core';
import { v4 } from 'react-native-uuid/dist/v4.js';
import { findRecord, SHOWN_CHILD, storeRecords } from './rows.js';
import { keepStandIns } from './standIns.js';

/** A write that the record rules refuse. `code` is the key of its message under `errors`. */
export class RuleError extends Error {
  constructor({ error, field }) {
    super(error);
    this.code = error;
    this.field = field;
  }
}

export const newId = () => v4();

const readAuthor = (sql) =>
  sql.first(`SELECT user_id, ${SHOWN_CHILD} AS baby_id, server_offset_ms FROM phone`);

/**
 * Adds a record by this parent to the current log, for the child on screen unless `values` name
 * another. `now` is the device's time, in milliseconds.
 */
export async function createRecord(sql, kind, values, now) {
  const { user_id, baby_id, server_offset_ms } = await readAuthor(sql);
  const { record, ...refusal } = checkRecord(kind, {
    id: timeOrderedId(newId(), now),
    updated_at: toInstant(now + server_offset_ms),
    ...values,
    baby_id: values.baby_id ?? baby_id,
    recorded_by: user_id,
  });
  if (!record) throw new RuleError(refusal);
  await storeRecords(sql, kind, [record], 'pending');
  return record;
}

/** Writes to one `stored` row the fields of `input` that differ, and nothing if none does. */
export async function editRow(sql, kind, stored, input, now) {
  const { changes, ...refusal } = checkChanges(kind, stored, input);
  if (!changes) throw new RuleError(refusal);
  if (Object.keys(changes).length === 0) return stored;

  const { server_offset_ms } = await readAuthor(sql);
  const { sync_state, sync_error, ...before } = stored;
  // A record that is edited is wanted after all, so deleting it later is no undo.
  const fields = { ...(stored.undone && !input.undone && { undone: null }), ...changes };
  const record = applyEdit(kind, before, fields, now + server_offset_ms);
  await storeRecords(sql, kind, [record], 'pending');
  if (changes.deleted && !record.undone && kind !== 'babies') await keepStandIns(sql, kind, record);
  return record;
}

async function findToEdit(sql, kind, id) {
  const stored = await findRecord(sql, kind, id);
  if (!stored) throw new RuleError({ error: 'record_gone' });
  return stored;
}

/** Edits the one row with this `id`, and not another that it is combined with. */
export const editAlone = async (sql, kind, id, changes, now) =>
  editRow(sql, kind, await findToEdit(sql, kind, id), changes, now);

/** Edits a record as the parent sees it, which for a combined entry is two rows. Returns it. */
export async function editRecord(sql, kind, id, changes, now) {
  const stored = await findToEdit(sql, kind, id);
  const otherHalf = stored.combined_with && (await findRecord(sql, kind, stored.combined_with));
  if (!otherHalf || !isCombined(stored, otherHalf)) {
    // The parent sees two entries, so no link that is still on its way may hide what they now state.
    const isApart = otherHalf && (otherHalf.combined_with !== id || !areAlike(stored, otherHalf));
    const unlink = isApart && { combined_with: null, yields: null };
    return editRow(sql, kind, stored, { ...changes, ...unlink }, now);
  }

  const edited = [];
  for (const [row, share] of shareChanges([stored, otherHalf], changes)) {
    edited.push(await editRow(sql, kind, row, share, now));
  }
  return combinedEntry(edited);
}
