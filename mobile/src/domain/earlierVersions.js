import {
  areDifferentThings,
  asEdited,
  asStored,
  hasMisfit,
  isSame,
  MINUTE_MS,
  pick,
  RECORD_KINDS,
  STATED_FIELDS,
  sumOf,
  SUMS,
  WHAT_FIELDS,
} from '@baby-log/core';
import { hasSides, onTheMinute } from './lengths.js';

// An earlier version is `{ was, fields }`: a record as it was, and the fields that lost their values.

/** Whether a version tells of another thing than its entry does now, as a dose beside a temperature. */
export const isOtherThing = (kind, record, { was, fields }) =>
  kind === 'entries' &&
  fields.some((field) => WHAT_FIELDS.includes(field)) &&
  areDifferentThings(was, record);

/** The values of a version that come back: those that were lost, and all that belongs with them. */
function valuesOf(kind, record, version) {
  const was = asEdited(version.was);
  const values = pick(was, version.fields);
  const needsItsKind =
    kind === 'entries' && !hasMisfit(record) && hasMisfit({ ...record, ...values });
  if (needsItsKind || isOtherThing(kind, record, version))
    Object.assign(values, pick(was, WHAT_FIELDS));
  // Sides from two versions would add up to what nobody timed or measured.
  for (const sum of SUMS) {
    const { whole, parts } = sum;
    if (![whole, ...parts].some((field) => field in values)) continue;
    Object.assign(values, pick(was, parts), { [whole]: was[whole] ?? (sumOf(was, sum) || null) });
    if (whole === 'ended_at' && hasSides(was)) values.feed_kind = was.feed_kind;
  }
  // Time that comes back is not timed on from there.
  return values.ended_at && record.timer ? { ...values, timer: null, timer_at: null } : values;
}

/** The changes that bring a version back. What was stated since, in other fields, stays. */
export function changesToRestore(kind, record, version) {
  const { linked, together, fields } = RECORD_KINDS[kind];
  let restored = asStored({ ...asEdited(record), ...valuesOf(kind, record, version) });
  if (together(restored)) {
    restored = {
      ...restored,
      ...pick(
        version.was,
        linked.filter((field) => field in version.was),
      ),
    };
  }
  return pick(
    restored,
    fields.filter((field) => !isSame(restored[field], record[field])),
  );
}

/** A value as exactly as a screen shows it. */
function asRead(field, value) {
  if (value === null || value === undefined) return null;
  if (field.endsWith('_seconds')) return Math.round(value / 60) || null;
  if (!field.endsWith('_at')) return value;
  return typeof value === 'number' ? Math.round(value / MINUTE_MS) : onTheMinute(value);
}

/** The stated fields in which two versions of a record read differently. */
export function fieldsDiffering(kind, ...records) {
  const [a, b] = records.map(asEdited);
  return STATED_FIELDS[kind].filter((field) => asRead(field, a[field]) !== asRead(field, b[field]));
}

/** A version with the record that restoring it gives, and the fields that a parent would see change. */
export function withOutcome(kind, record, version) {
  const restored = { ...record, ...changesToRestore(kind, record, version) };
  return { ...version, restored, differing: fieldsDiffering(kind, record, restored) };
}
