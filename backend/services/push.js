import { setImmediate } from 'node:timers/promises';
import {
  addUnknownFields,
  checkRecord,
  checkUnknownFields,
  keepUnstated,
  KINDS,
  LIMITS,
  foldRecord,
  toInstant,
  writtenAt,
} from '#core';
import { countChildren, findRecords, saveRecords } from '../models/records.js';
import { issueChangeTimes } from '../models/changeTimes.js';
import { Refusal } from '../refusal.js';
import { requireSameHistory, writeAsMember } from './access.js';
import { createBreaks } from './breaks.js';
import { asFirstChilds, createPlacer } from './children.js';
import { describeHead } from './head.js';
import { readerOf, readPage } from './page.js';
import { chargeLog, kilobytesOf } from './quota.js';

// A record may be of a child that comes in the same push.
const IN_ORDER = new Set(['babies', ...KINDS]);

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
  writtenAt(stored) >= record.updated_at || (ifSeen && foldRecord(kind, stored, record).pending);

/** The row that takes the place of `stored`, if there is one, or the problem with it. */
async function toRow(kind, { record, input }, stored, { user_id, place }) {
  const row = keepUnstated(kind, record, input, stored);
  // An id keeps the spelling that phones first had. One in mixed case could not be found again.
  row.id = stored?.id ?? (/[a-f]/.test(row.id) ? row.id.toLowerCase() : row.id);
  if (kind !== 'babies') row.recorded_by = stored?.recorded_by ?? row.recorded_by ?? user_id;
  // Unknown fields add up from one push to the next.
  return (stored && checkUnknownFields(kind, row)) ?? place(kind, row, input, stored);
}

/** What the writer may see of a stored record. */
function asShown(kind, stored, { firstChildOnly, baby_id }) {
  if (!stored || !firstChildOnly) return stored;
  if (kind === 'babies') return stored.id === baby_id ? stored : undefined;
  return asFirstChilds(stored, baby_id);
}

async function compareWithStored(trx, writer, kind, valid) {
  const ids = valid.map(({ record }) => record.id);
  const stored = await findRecords(trx, writer.household_id, kind, ids);
  const outcome = { winners: [], kept: [], rejected: [] };
  for (const given of valid) {
    const { id } = given.record;
    const shown = asShown(kind, stored.get(id), writer);
    if (shown && staysStored(kind, shown, given.record, writer.ifSeen)) {
      outcome.kept.push(shown);
      continue;
    }
    const { row, ...problem } = await toRow(kind, given, stored.get(id), writer);
    if (row) outcome.winners.push(row);
    else if (problem.error) outcome.rejected.push({ kind, id, ...problem });
  }
  return outcome;
}

/** Stores rows, and resolves to what that changes in the writer's seat. */
async function store(context, trx, { household_id, baby_id, isBulk }, kind, rows) {
  const kilobytes = rows.reduce((sum, record) => sum + kilobytesOf(kind, record), 0);
  await chargeLog(context, trx, household_id, kilobytes, { isBulk });
  const last = await issueChangeTimes(trx, household_id, rows.length, context.now());
  await saveRecords(trx, household_id, kind, rows, last.clock - rows.length + 1, baby_id);
  return kind === 'babies' ? { ...last, children: await countChildren(trx, household_id) } : last;
}

/** Comes before any record is checked. */
export function requireFewEnough(count) {
  if (count > LIMITS.pushRecords)
    throw new Refusal('too_many_records', { limit: LIMITS.pushRecords });
}

/** Resolves to the `reply`, and to the `writer`: the caller's seat as the push has left it. */
async function write(context, caller, body) {
  const { household_id = caller.household_id } = body;
  const count = KINDS.reduce((sum, kind) => sum + body[kind].length, 0);
  requireFewEnough(count);
  const checked = {};
  for (const kind of KINDS) checked[kind] = await checkRecords(kind, body[kind]);

  return writeAsMember(context, caller.user_id, household_id, async (trx, seat) => {
    await requireSameHistory(trx, seat, body);
    const writer = {
      ...readerOf(seat, caller, body),
      ifSeen: body.if_seen,
      isBulk: count > LIMITS.fewRecords,
      place: createPlacer(trx, seat, body),
    };
    const reply = { rejected: [] };
    for (const kind of IN_ORDER) {
      const { valid, rejected: invalid } = checked[kind];
      reply.rejected.push(...invalid);
      reply[kind] = [];
      if (valid.length === 0) continue;

      const { winners, kept, rejected } = await compareWithStored(trx, writer, kind, valid);
      reply.rejected.push(...rejected);
      reply[kind] = kept;
      if (winners.length > 0)
        Object.assign(writer, await store(context, trx, writer, kind, winners));
    }
    reply.rejected.sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
    const head = await describeHead(trx, writer, body);
    const server_time = toInstant(context.now());
    return { writer, reply: { ...reply, changed_at: head.changed_at, head, server_time } };
  });
}

/** With `since`, the reply also has a short `page` from there, which spares the writer a pull. */
export async function push(context, caller, body) {
  const { reply, writer } = await write(context, caller, body);
  if (body.since === undefined) return reply;
  // The partner's long poll is answered first.
  await setImmediate();
  const page = await readPage(context, writer, body, 2 * LIMITS.fewRecords);
  return { ...reply, page: JSON.parse(page) };
}
