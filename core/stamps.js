import { endIsLength } from './entryTypes.js';
import { isBasic, isBlank } from './fields.js';
import { toInstant, withRoom } from './records.js';

/** The later of two instants. */
export const later = (a, b) => (a > b ? a : b);

export const justAfter = (instant) => toInstant(Date.parse(instant) + 1);

/** When a record was last written. */
export const writtenAt = (record) => withRoom(record.updated_at);

/** When a field was last written. A record that was never edited carries no `field_at`. */
export function stampOf({ field_at, updated_at }, field) {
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
  const listed = { ...Object.fromEntries(Object.entries(stamps).filter(isListed)), rest };

  // A phone of 1.0 takes every end but a feed's for an instant. Unless it sees that a move changed
  // the end as well, it puts the old one back.
  const hasMovedEnd =
    record.ended_at &&
    record.type !== 'feed' &&
    endIsLength(record) &&
    stamps.started_at > stamps.ended_at;
  return hasMovedEnd ? { ...listed, ended_at: stamps.started_at, length: stamps.ended_at } : listed;
}
