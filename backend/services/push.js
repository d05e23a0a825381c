import { KINDS, LIMITS, checkRecord, toInstant } from '#core';
import { findRecords, saveRecords } from '../models/records.js';
import { issueStamps } from '../models/stamps.js';
import { Refusal } from '../refusal.js';
import { requireSameHistory, writeAsMember } from './access.js';
import { chargeLog, kilobytesOf } from './quota.js';

/** Splits a list into the invalid records and the newest version of each valid one. */
function checkRecords(kind, inputs, { baby_id }) {
  const valid = new Map();
  const rejected = [];
  for (const input of inputs) {
    const { record, field = null, error } = checkRecord(kind, input);
    const id = typeof input?.id === 'string' ? input.id : null;
    if (error) rejected.push({ kind, id, field, error });
    else if (kind === 'babies' && id !== baby_id)
      rejected.push({ kind, id, field: 'id', error: 'unknown_baby' });
    else if (!(valid.get(id)?.updated_at >= record.updated_at)) valid.set(id, record);
  }
  return { valid, rejected };
}

/** Last writer wins, and a tie keeps the stored row, so a repeated push changes nothing. */
async function compareWithStored(trx, seat, callerId, kind, records) {
  const stored = await findRecords(trx, seat.household_id, kind, [...records.keys()]);
  const winners = [];
  const kept = [];
  for (const record of records.values()) {
    const before = stored.get(record.id);
    if (before?.updated_at >= record.updated_at) {
      kept.push(before);
      continue;
    }
    if (kind !== 'babies') {
      record.baby_id = seat.baby_id;
      record.recorded_by = before?.recorded_by ?? record.recorded_by ?? callerId;
    }
    winners.push(record);
  }
  return { winners, kept };
}

export function push(context, caller, { household_id = caller.household_id, seen, ...lists }) {
  if (KINDS.reduce((sum, kind) => sum + lists[kind].length, 0) > LIMITS.pushRecords)
    throw new Refusal('too_many_records', { limit: LIMITS.pushRecords });

  return writeAsMember(context, caller.user_id, household_id, async (trx, seat) => {
    await requireSameHistory(trx, seat, seen);
    const reply = { rejected: [] };
    let { clock } = seat;
    for (const kind of KINDS) {
      const { valid, rejected } = checkRecords(kind, lists[kind], seat);
      reply.rejected.push(...rejected);
      reply[kind] = [];
      if (valid.size === 0) continue;

      const { winners, kept } = await compareWithStored(trx, seat, caller.user_id, kind, valid);
      reply[kind] = kept;
      if (winners.length === 0) continue;

      const kilobytes = winners.reduce((sum, record) => sum + kilobytesOf(record), 0);
      await chargeLog(context, trx, household_id, kilobytes);
      clock = await issueStamps(trx, household_id, winners.length, context.now());
      await saveRecords(trx, household_id, kind, winners, clock - winners.length + 1);
    }
    return { ...reply, changed_at: toInstant(clock), server_time: toInstant(context.now()) };
  });
}
