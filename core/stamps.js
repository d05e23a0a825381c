import { isBasic, isBlank } from './fields.js';
import { toInstant, withRoom } from './records.js';

/** The later of two instants. */
export const later = (a, b) => (a > b ? a : b);

export const justAfter = (instant) => toInstant(Date.parse(instant) + 1);

/** When a record was last written. */
export const writtenAt = (record) => withRoom(record.updated_at);

/** When a field was last written. A record that was never edited carries no `field_at`. */
export function stampOf({ field_at, updated_at }, field) {
  // Records that 1.1 stored keep the stamp of a moved entry's length under this name.
  const ofLength = field === 'ended_at' ? field_at?.length : undefined;
  return withRoom(ofLength ?? field_at?.[field] ?? field_at?.rest ?? updated_at);
}

export const lastStamp = (record, fields) =>
  fields.map((field) => stampOf(record, field)).reduce(later);

/**
 * Makes the `field_at` of `record`, from the `stamps` of its written fields. Most are never edited,
 * so the oldest stamp is given once, as `rest`. A later field that was cleared keeps its own.
 */
export function listStamps(record, stamps) {
  const [rest] = Object.values(stamps).sort();
  const isListed = ([field, stamp]) =>
    stamp !== rest || (!isBasic(field) && isBlank(record[field]));
  return { ...Object.fromEntries(Object.entries(stamps).filter(isListed)), rest };
}
