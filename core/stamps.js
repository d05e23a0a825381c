import { isBasic, isBlank } from './fields.js';
import { toInstant, withRoom } from './records.js';

/** The later of two instants. */
export const later = (a, b) => (a > b ? a : b);

export const justAfter = (instant) => toInstant(Date.parse(instant) + 1);

/** What an import brings is stamped before 2000, so that it loses to any parent's edit. */
export const isFromFile = (stamp) => stamp < '2000';

/** When a record was last written. */
export const writtenAt = (record) => withRoom(record.updated_at);

/** When a field was last written. A record that was never edited carries no `field_at`. */
export function stampOf({ field_at, updated_at }, field) {
  // Records that 1.1 stored keep the stamp of a moved entry's length under this name.
  const ofLength = field === 'ended_at' ? field_at?.length : undefined;
  return withRoom(ofLength ?? field_at?.[field] ?? field_at?.rest ?? updated_at);
}

/** When a parent last moved a record to another child, or '' if none has. */
export const movedAt = (record) => record.field_at?.baby_id ?? '';

export const lastStamp = (record, fields) =>
  fields.map((field) => stampOf(record, field)).reduce(later);

function isLarger(a, b) {
  if (isBlank(a) || isBlank(b)) return !isBlank(a);
  return a > b;
}

/** The record that wrote `fields` last. A tie goes to the larger value, so every phone picks alike. */
export function laterSide(fields, a, b) {
  const [ofA, ofB] = [lastStamp(a, fields), lastStamp(b, fields)];
  if (ofA !== ofB) return ofA > ofB ? a : b;
  const differing = fields.find(
    (field) => isLarger(a[field], b[field]) || isLarger(b[field], a[field]),
  );
  return differing && isLarger(a[differing], b[differing]) ? a : b;
}

/**
 * Makes the `field_at` of `record`, from the `stamps` of its written fields. Most are never edited,
 * so the oldest stamp is given once, as `rest`. A later field that was cleared keeps its own, and
 * so does the time when the record was `moved` to another child.
 */
export function listStamps(record, stamps, moved) {
  const [rest] = Object.values(stamps).sort();
  const isListed = ([field, stamp]) =>
    stamp !== rest || (!isBasic(field) && isBlank(record[field]));
  const listed = Object.fromEntries(Object.entries(stamps).filter(isListed));
  return { ...listed, ...(moved && { baby_id: moved }), rest };
}
