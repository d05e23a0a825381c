import { isStatedSince } from '@baby-log/core';

// What converting and rounding can make of one value: half an ounce, and a tenth of an inch.
const TOLERANCES = { weight_kg: 0.015, height_cm: 0.26, head_cm: 0.26 };
export const MEASURE_FIELDS = Object.keys(TOLERANCES);

const has = (record, field) => (record[field] ?? null) !== null;

export const agreeOn = (a, b, field) =>
  has(a, field) && has(b, field) && Math.abs(a[field] - b[field]) <= TOLERANCES[field];

export const holdsAllOf = (record, other) =>
  MEASURE_FIELDS.every((field) => !has(other, field) || agreeOn(record, other, field));

// An imported row's id starts with its minute.
const isOfOneMinute = (a, b) => a.origin && a.id.slice(0, 14) === b.id.slice(0, 14);

/** Which of the log's measurements `ofDay` is the one that `given` tells of, under another id. */
export function findSame(given, ofDay = []) {
  const isSameAs = (stored) => {
    const shared = MEASURE_FIELDS.filter((field) => has(given, field) && has(stored, field));
    const agrees = shared.every((field) => agreeOn(given, stored, field));
    return shared.length > 0 && (agrees || isOfOneMinute(given, stored));
  };
  const same = ofDay.filter(isSameAs);
  return same.find(({ deleted }) => !deleted) ?? same[0];
}

/** The values of `given` that the `stored` measurement lacks, and so does the rest of its day. */
export function valuesLacking(given, stored, ofDay = []) {
  const wasCleared = (field) => stored.field_at?.[field] && isStatedSince(stored, field);
  const isLacking = (field) =>
    has(given, field) &&
    !has(stored, field) &&
    !wasCleared(field) &&
    !ofDay.some((other) => !other.deleted && agreeOn(given, other, field));
  return Object.fromEntries(MEASURE_FIELDS.filter(isLacking).map((field) => [field, given[field]]));
}
