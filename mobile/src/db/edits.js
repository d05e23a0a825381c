import { applyEdit, checkRecord, timeOrderedId, toInstant } from '@baby-log/core';
import { v4 } from 'react-native-uuid/dist/v4.js';
import { findRecord, storeRecords } from './rows.js';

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
  sql.first(
    'SELECT user_id, baby_id, server_offset_ms FROM phone JOIN logs ON logs.id = phone.log_id',
  );

async function storeAsPending(sql, kind, input) {
  const { record, ...refusal } = checkRecord(kind, input);
  if (!record) throw new RuleError(refusal);
  await storeRecords(sql, kind, [record], 'pending');
  return record;
}

/** Adds a record by this parent to the current log. `now` is the device's time, in milliseconds. */
export async function createRecord(sql, kind, values, now) {
  const { user_id, baby_id, server_offset_ms } = await readAuthor(sql);
  return storeAsPending(sql, kind, {
    id: timeOrderedId(newId(), now),
    ...values,
    baby_id,
    recorded_by: user_id,
    updated_at: toInstant(now + server_offset_ms),
  });
}

/** Writes the fields of `changes` that differ, and nothing if none does. Returns the record. */
export async function editRecord(sql, kind, id, changes, now) {
  const stored = await findRecord(sql, kind, id);
  if (!stored) throw new RuleError({ error: 'record_gone' });
  const differing = Object.entries(changes).filter(([field, value]) => stored[field] !== value);
  if (differing.length === 0) return stored;

  const { server_offset_ms } = await readAuthor(sql);
  const edited = applyEdit(kind, stored, Object.fromEntries(differing), now + server_offset_ms);
  return storeAsPending(sql, kind, edited);
}
