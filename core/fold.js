import { fieldsOf, isBasic, isBlank, isWritten } from './fields.js';
import { RECORD_KINDS, toInstant } from './records.js';
import { listReplaced, tokensGone } from './replaced.js';
import { fieldsOverruled, SETTLING } from './settle.js';
import {
  justAfter,
  lastStamp,
  later,
  laterSide,
  listStamps,
  movedAt,
  stampOf,
  writtenAt,
} from './stamps.js';
import { asEdited, asStored, isSame } from './stated.js';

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
  const touched = [...changed, ...led, 'deleted', 'replaced'];
  const stamps = {};
  for (const field of fields) {
    if (touched.includes(field)) stamps[field] = updated_at;
    else if (isWritten(record, field)) stamps[field] = stampOf(record, field);
  }
  edited.replaced = listReplaced([record], tokensGone(kind, before, after, stamps));
  return { ...edited, field_at: listStamps(edited, stamps, movedAt(record)) };
}

/** The side whose child stands: the last to be moved by a parent, or else the server's. */
function laterMover(local, server) {
  if (movedAt(local) !== movedAt(server)) return movedAt(local) > movedAt(server) ? local : server;
  return movedAt(local) && local.baby_id > server.baby_id ? local : server;
}

/** The later value of each field that either side has written, and its stamp. */
function laterOfEach(kind, sides) {
  const folded = { ...sides[1] };
  const stamps = {};
  for (const field of fieldsOf(kind, ...sides)) {
    const writers = sides.filter((side) => isWritten(side, field));
    if (writers.length === 0) continue;
    folded[field] = (writers[1] ? laterSide([field], ...sides) : writers[0])[field] ?? null;
    stamps[field] = later(...sides.map((side) => stampOf(side, field)));
  }
  return { folded, stamps };
}

/**
 * Folds the server's row into the phone's, field by field and then by the rules of settle.js.
 *
 * A result that holds something which the server lacks is `pending`, and stamped above both, to win
 * the server's last-writer-wins. Each of `clashes` is `{ was, fields }`: one of the two rows, and its
 * stated values that gave way to a parent who never saw them.
 */
export function foldRecord(kind, localRow, serverRow) {
  const rows = [localRow, serverRow];
  const sides = rows.map(asEdited);
  const [local, server] = sides;
  const { folded, stamps } = laterOfEach(kind, sides);
  for (const settle of SETTLING[kind]) {
    const values = settle({ kind, sides, folded, stamps }) || {};
    const fields = Object.keys(values).filter((field) => field in stamps);
    if (fields.every((field) => isSame(values[field], folded[field]))) continue;
    // Above both, so that it also wins on a phone that knows no such rule.
    const stamp = justAfter(fields.map((field) => stamps[field]).reduce(later));
    for (const field of fields) [folded[field], stamps[field]] = [values[field], stamp];
  }

  const overruled = sides.map((side, at) => fieldsOverruled(kind, side, sides[1 - at], folded));
  const clashes = rows
    .map((was, at) => ({ was, fields: overruled[at] }))
    .filter(({ fields }) => fields.length > 0);

  const isOnServer = (field) =>
    isWritten(server, field) &&
    isSame(folded[field], server[field]) &&
    stamps[field] === stampOf(server, field);
  const mover = laterMover(local, server);
  // A server of 1.1 drops the stamp of a move, so the stamp alone is no reason to push again.
  const isMoveAhead = mover.baby_id !== server.baby_id || (movedAt(server) && mover === local);
  const isAhead =
    isMoveAhead || Object.keys(stamps).some((field) => field !== 'replaced' && !isOnServer(field));
  if (!isAhead) return { record: serverRow, pending: false, clashes };

  const latest = Object.values(stamps).reduce(later);
  const gone = sides.flatMap((side, at) => tokensGone(kind, side, folded, stamps, overruled[at]));
  const lists = (local.replaced ?? '') < (server.replaced ?? '') ? sides : [server, local];
  const record = asStored({ ...folded, replaced: listReplaced(lists, gone.sort()) });
  if (mover === local) record.baby_id = local.baby_id;
  record.field_at = listStamps(record, { ...stamps, replaced: latest }, movedAt(mover));
  record.updated_at = justAfter([latest, ...rows.map(writtenAt)].reduce(later));
  return { record, pending: true, clashes };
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
