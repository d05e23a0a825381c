import {
  addUnknownFields,
  checkRecord,
  checkUnknownFields,
  keepUnstated,
  KINDS,
  LIMITS,
  mergeRecords,
  toInstant,
  writtenAt,
} from '#core';
import { findRecords, saveRecords } from '../models/records.js';
import { issueStamps } from '../models/stamps.js';
import { Refusal } from '../refusal.js';
import { requireSameHistory, writeAsMember } from './access.js';
import { createBreaks } from './breaks.js';
import { describeHead } from './head.js';
import { chargeLog, kilobytesOf } from './quota.js';

function check(kind, input) {
  const { record, ...problem } = checkRecord(kind, input);
  if (!record) return problem;
  return checkUnknownFields(kind, input) ?? { record: addUnknownFields(kind, record, input) };
}

/** Splits a list into the invalid records and the newest version of each valid one. */
async function checkRecords(kind, inputs) {
  const valid = new Map();
  const rejected = [];
  const takeBreak = createBreaks();
  for (const input of inputs) {
    await takeBreak();
    const { record, field = null, error } = check(kind, input);
    const id = typeof input?.id === 'string' ? input.id : null;
    if (error) rejected.push({ kind, id, field, error });
    else if (!(valid.get(id.toLowerCase())?.record.updated_at >= record.updated_at))
      valid.set(id.toLowerCase(), { record, input });
  }
  return { valid: [...valid.values()], rejected };
}

/**
 * Last writer wins, and a tie keeps the stored row, so a repeated push changes nothing. With
 * `ifSeen`, so does a stored row that holds something which the writer has not seen.
 */
const staysStored = (kind, stored, record, ifSeen) =>
  writtenAt(stored) >= record.updated_at || (ifSeen && mergeRecords(kind, stored, record).pending);

/** The row that takes the place of `stored`, if there is one, or the problem with it. */
function toRow(kind, { record, input }, stored, { baby_id, callerId }) {
  const row = keepUnstated(kind, record, input, stored);
  // An id keeps the spelling that phones first had. One in mixed case could not be found again.
  row.id = stored?.id ?? (/[a-f]/.test(row.id) ? row.id.toLowerCase() : row.id);
  if (kind === 'babies' && row.id !== baby_id) return { field: 'id', error: 'unknown_baby' };
  if (kind !== 'babies') {
    row.baby_id = baby_id;
    row.recorded_by = stored?.recorded_by ?? row.recorded_by ?? callerId;
  }
  // Unknown fields add up from one push to the next.
  return (stored && checkUnknownFields(kind, row)) ?? { row };
}

async function compareWithStored(trx, writer, kind, valid) {
  const ids = valid.map(({ record }) => record.id);
  const stored = await findRecords(trx, writer.household_id, kind, ids);
  const outcome = { winners: [], kept: [], rejected: [] };
  for (const given of valid) {
    const { id } = given.record;
    const before = stored.get(id);
    if (before && staysStored(kind, before, given.record, writer.ifSeen)) {
      outcome.kept.push(before);
      continue;
    }
    const { row, ...problem } = toRow(kind, given, before, writer);
    if (row) outcome.winners.push(row);
    else outcome.rejected.push({ kind, id, ...problem });
  }
  return outcome;
}

/** Comes before any record is checked. */
export function requireFewEnough(count) {
  if (count > LIMITS.pushRecords)
    throw new Refusal('too_many_records', { limit: LIMITS.pushRecords });
}

export async function push(context, caller, body) {
  const { household_id = caller.household_id } = body;
  requireFewEnough(KINDS.reduce((sum, kind) => sum + body[kind].length, 0));
  const checked = {};
  for (const kind of KINDS) checked[kind] = await checkRecords(kind, body[kind]);

  return writeAsMember(context, caller.user_id, household_id, async (trx, seat) => {
    await requireSameHistory(trx, seat, body);
    const writer = { ...seat, callerId: caller.user_id, ifSeen: body.if_seen };
    const reply = { rejected: [] };
    let last = seat;
    for (const kind of KINDS) {
      const { valid, rejected: invalid } = checked[kind];
      reply.rejected.push(...invalid);
      reply[kind] = [];
      if (valid.length === 0) continue;

      const { winners, kept, rejected } = await compareWithStored(trx, writer, kind, valid);
      reply.rejected.push(...rejected);
      reply[kind] = kept;
      if (winners.length === 0) continue;

      const kilobytes = winners.reduce((sum, record) => sum + kilobytesOf(kind, record), 0);
      await chargeLog(context, trx, household_id, kilobytes);
      last = await issueStamps(trx, household_id, winners.length, context.now());
      await saveRecords(trx, household_id, kind, winners, last.clock - winners.length + 1);
    }
    const head = describeHead(last);
    return { ...reply, changed_at: head.changed_at, head, server_time: toInstant(context.now()) };
  });
}
