import { endIsLength } from './entryTypes.js';
import { fieldsOf, isBasic, isBlank, isWritten } from './fields.js';
import { lengthOf, RECORD_KINDS, toInstant } from './records.js';
import { justAfter, lastStamp, later, listStamps, stampOf, writtenAt } from './stamps.js';

/**
 * A record in the terms that a parent edits. A feed is a start and a length, so its `ended_at` stands
 * for that length: one parent can move it while the other says how long it took.
 */
const asEdited = (record) =>
  record.started_at && endIsLength(record) ? { ...record, ended_at: lengthOf(record) } : record;

const asStored = (record) =>
  typeof record.ended_at === 'number'
    ? { ...record, ended_at: toInstant(Date.parse(record.started_at) + record.ended_at) }
    : record;

const isSame = (a, b) => a === b || (isBlank(a) && isBlank(b));

/**
 * Applies a parent's edit at `nowMs` (server time, as far as the phone knows it). The stamp beats
 * the version that the parent saw, and each of its fields, whatever the clock says.
 */
export function applyEdit(kind, record, changes, nowMs) {
  const fields = fieldsOf(kind, record);
  const seenAt = later(writtenAt(record), lastStamp(record, fields));
  const updated_at = later(toInstant(nowMs), justAfter(seenAt));
  const edited = { ...record, ...changes, updated_at };
  const [before, after] = [record, edited].map(asEdited);
  const changed = fields.filter((field) => !isSame(before[field], after[field]));
  const led = changed.flatMap((field) => RECORD_KINDS[kind].leads[field] ?? []);
  // Every edit also stamps `deleted`, so that edit against delete goes to the last writer.
  const touched = [...changed, ...led, 'deleted'];
  const stamps = {};
  for (const field of fields) {
    if (touched.includes(field)) stamps[field] = updated_at;
    else if (isWritten(record, field)) stamps[field] = stampOf(record, field);
  }
  return { ...edited, field_at: listStamps(edited, stamps) };
}

function isLarger(a, b) {
  if (isBlank(a) || isBlank(b)) return !isBlank(a);
  return a > b;
}

/** The side that wrote `fields` last. A tie goes to the larger value, so every phone picks alike. */
function laterSide(fields, local, server) {
  const [localStamp, serverStamp] = [lastStamp(local, fields), lastStamp(server, fields)];
  if (localStamp !== serverStamp) return localStamp > serverStamp ? local : server;
  const differing = fields.find((field) => !isSame(local[field], server[field]));
  return differing && isLarger(local[differing], server[differing]) ? local : server;
}

/** Whether another phone has settled a clash against an edit that this one made. */
function wasOverruled(linked, local, server) {
  // No parent edits an entry's type, so only a settled clash gives it a stamp of its own.
  const isSettled = server.field_at?.type > lastStamp(local, ['type']);
  const isLost = (field) => local.field_at?.[field] && !isSame(local[field], server[field]);
  return isSettled && linked.some(isLost);
}

/**
 * Folds the server's row into the phone's, field by field.
 *
 * `ahead` lists the fields in which the result holds something that the server lacks. With any, it is
 * stamped above both, to win the server's last-writer-wins. `hasClashed` says that two edits could
 * not both hold, and that one was dropped.
 */
export function mergeRecords(kind, localRow, serverRow) {
  const { linked, together } = RECORD_KINDS[kind];
  const [local, server] = [localRow, serverRow].map(asEdited);
  const merged = { ...server };
  const stamps = {};
  const writersOf = (field) => [local, server].filter((side) => isWritten(side, field));
  const take = (group, side) => {
    const stamp = later(lastStamp(local, group), lastStamp(server, group));
    for (const field of group.filter((name) => writersOf(name).length > 0)) {
      merged[field] = side[field] ?? null;
      stamps[field] = stamp;
    }
  };
  for (const field of fieldsOf(kind, local, server)) {
    const [writer, rival] = writersOf(field);
    if (writer) take([field], rival ? laterSide([field], local, server) : writer);
  }
  // Two valid edits can make an invalid pair, such as an end before its start.
  const isInvalid = Boolean(together(asStored(merged)) && !together(serverRow));
  if (isInvalid) take(linked, laterSide(linked, local, server));
  const hasClashed = isInvalid || wasOverruled(linked, local, server);

  const isOnServer = (field) =>
    isWritten(server, field) &&
    isSame(merged[field], server[field]) &&
    stamps[field] === stampOf(server, field);
  const ahead = Object.keys(stamps).filter((field) => !isOnServer(field));
  if (ahead.length === 0) return { record: serverRow, ahead, pending: false, hasClashed };
  const record = asStored(merged);
  record.field_at = listStamps(record, stamps);
  record.updated_at = justAfter(later(writtenAt(local), writtenAt(server)));
  return { record, ahead, pending: true, hasClashed };
}

/**
 * What the server stores when `record` replaces `stored`, if there is one. A later field that the
 * writer's `input` leaves out is one that it does not know, and stays as it was, with its stamp.
 */
export function keepUnstated(kind, record, input, stored = {}) {
  const kept = { ...record };
  const stamps = { ...record.field_at };
  for (const field of fieldsOf(kind, stored).filter((name) => !isBasic(name))) {
    if (input[field] === undefined) {
      delete stamps[field];
      if (!isWritten(stored, field)) continue;
      kept[field] = stored[field];
      stamps[field] = stampOf(stored, field);
    } else if (!record.field_at && isBlank(record[field]) && isWritten(stored, field)) {
      // Cleared by a client that keeps no stamps: without one, it would read as never set.
      stamps[field] = record.updated_at;
    }
  }
  return { ...kept, field_at: Object.keys(stamps).length > 0 ? stamps : null };
}
