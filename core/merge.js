import { endIsLength } from './entryTypes.js';
import { lengthOf, RECORD_KINDS, toInstant } from './records.js';

/** The later of two instants. */
export const later = (a, b) => (a > b ? a : b);
const justAfter = (instant) => toInstant(Date.parse(instant) + 1);

/** When a field was last written. A record that was never edited carries no `field_at`. */
export const stampOf = ({ field_at, updated_at }, field) =>
  field_at?.[field] ?? field_at?.rest ?? updated_at;
const lastStamp = (record, fields) => fields.map((field) => stampOf(record, field)).reduce(later);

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

/** Makes a `field_at`. Most fields are never edited, so the oldest stamp is given once, as `rest`. */
function listStamps(fields, stampFor) {
  const stamps = fields.map((field) => [field, stampFor(field)]);
  const [rest] = stamps.map(([, stamp]) => stamp).sort();
  return { ...Object.fromEntries(stamps.filter(([, stamp]) => stamp !== rest)), rest };
}

/**
 * Applies a parent's edit at `nowMs` (server time, as far as the phone knows it). The stamp beats
 * the version that the parent saw, whatever the clock says.
 */
export function applyEdit(kind, record, changes, nowMs) {
  const updated_at = later(toInstant(nowMs), justAfter(record.updated_at));
  const [before, after] = [record, { ...record, ...changes }].map(asEdited);
  // Every edit also stamps `deleted`, so that edit against delete goes to the last writer.
  const isTouched = (field) => before[field] !== after[field] || field === 'deleted';
  const field_at = listStamps(RECORD_KINDS[kind].fields, (field) =>
    isTouched(field) ? updated_at : stampOf(record, field),
  );
  return { ...record, ...changes, updated_at, field_at };
}

function isLarger(a, b) {
  if (a === null || b === null) return a !== null;
  return a > b;
}

/** The side that wrote `fields` last. A tie goes to the larger value, so every phone picks alike. */
function laterSide(fields, local, server) {
  const [localStamp, serverStamp] = [lastStamp(local, fields), lastStamp(server, fields)];
  if (localStamp !== serverStamp) return localStamp > serverStamp ? local : server;
  const differing = fields.find((field) => local[field] !== server[field]);
  return differing && isLarger(local[differing], server[differing]) ? local : server;
}

/**
 * Folds the server's row into the phone's, field by field. `pending` says that the result holds
 * something the server lacks; it is then stamped above both, to win the server's last-writer-wins.
 */
export function mergeRecords(kind, localRow, serverRow) {
  const { fields, linked, together } = RECORD_KINDS[kind];
  const [local, server] = [localRow, serverRow].map(asEdited);
  const merged = { ...server };
  const stamps = {};
  const take = (group) => {
    const side = laterSide(group, local, server);
    const stamp = lastStamp(side, group);
    for (const field of group) {
      merged[field] = side[field];
      stamps[field] = stamp;
    }
  };
  for (const field of fields) take([field]);
  // Two valid edits can make an invalid pair, such as an end before its start.
  if (together(asStored(merged))) take(linked);

  const isOnServer = (field) =>
    merged[field] === server[field] && stamps[field] === stampOf(server, field);
  if (fields.every(isOnServer)) return { record: serverRow, pending: false };
  merged.field_at = listStamps(fields, (field) => stamps[field]);
  merged.updated_at = justAfter(later(local.updated_at, server.updated_at));
  return { record: asStored(merged), pending: true };
}
