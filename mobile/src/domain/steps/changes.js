import {
  areDifferentThings,
  asEdited,
  asStored,
  isFromFile,
  isSame,
  justAfter,
  listReplaced,
  MINUTE_MS,
  pick,
  RECORD_KINDS,
  rewrite,
  stampOf,
  STATED_FIELDS,
  SUMS,
  toInstant,
  tokensGone,
  WHAT_FIELDS,
} from '@baby-log/core';
import { authorNameOf, isImported } from '../authors.js';
import { agreeOn, MEASURE_FIELDS } from './measurements.js';
import { isAsRecent } from './planned.js';

// The changes that a step makes to a stored record, and that its Undo takes back. They are values by
// field, in the terms that a parent edits: the end of a feed is its length.

/** Writes `changes` as a step does: see `rewrite`. */
export function withChanges(kind, record, changes, stamp) {
  const before = asEdited(record);
  const after = rewrite(before, changes, stamp);
  // The partner's phone must not take a value that was put back for one that nobody saw.
  const gone = tokensGone(kind, before, after, after.field_at);
  if (gone.length === 0) return asStored(after);
  return asStored(rewrite(after, { replaced: listReplaced([before], gone) }, after.updated_at));
}

/** A record whose `fields` are stamped after `stamp`, as they are. */
export const withOwnValues = (kind, record, fields, stamp) =>
  withChanges(kind, record, pick(asEdited(record), fields), justAfter(stamp));

/** What differs between two versions of a record, as `{ before, after }`. */
export function differenceOf(kind, ...versions) {
  const [before, after] = versions.map(asEdited);
  const differs = (field) =>
    !['steps', 'replaced', 'undone'].includes(field) && !isSame(before[field], after[field]);
  const fields = [...RECORD_KINDS[kind].fields, 'baby_id'].filter(differs);
  return { before: pick(before, fields), after: pick(after, fields) };
}

/** Those of the `changes` whose field `isFree`, and that make sense without the others. */
function freeChanges(kind, record, changes, isFree) {
  const edited = asEdited(record);
  const wanted = { ...edited, ...changes };
  const groups = [
    areDifferentThings(edited, wanted) ? ['type', ...WHAT_FIELDS] : [],
    ...SUMS.map(({ whole, parts }) => [whole, ...parts]),
    ['ended_at', 'ended_by', 'ender_name'],
  ];
  const taken = Object.keys(changes).filter((field) => !isFree(field));
  const held = groups.filter((group) => taken.some((field) => group.includes(field))).flat();
  const fields = Object.keys(changes).filter((field) => ![...taken, ...held].includes(field));
  const free = pick(changes, fields);
  const { together, linked } = RECORD_KINDS[kind];
  const isValid = !together(asStored({ ...edited, ...free }));
  const unlinked = fields.filter((field) => !linked.includes(field));
  return isValid ? free : pick(changes, unlinked);
}

/** What Undo puts back of a `change`: the values that are still as the step left them. */
export function revertedValues(kind, record, { before, after, stamp }) {
  const edited = asEdited(record);
  const isAsLeft = (field) =>
    isSame(edited[field], after[field]) &&
    (stampOf(record, field) <= stamp || isFromFile(stampOf(record, field)));
  return freeChanges(kind, record, before, isAsLeft);
}

const apart = (a, b) => Math.abs(new Date(a) - new Date(b));

/**
 * A file's entry at the times of the `stored` one, where they differ only by how it was read: a
 * spreadsheet drops seconds, and a row that `isKeyed` by nothing but its clock can be read in any zone.
 */
function onStoredClock(given, stored, isKeyed) {
  const isSameStart = isKeyed
    ? apart(given.started_at, stored.started_at) < MINUTE_MS
    : isFromFile(stampOf(stored, 'started_at'));
  const shift = isSameStart ? Date.parse(stored.started_at) - Date.parse(given.started_at) : 0;
  const shifted = (instant) => (instant ? toInstant(Date.parse(instant) + shift) : null);
  const entry = asEdited({
    ...given,
    started_at: shifted(given.started_at),
    ended_at: shifted(given.ended_at),
  });
  const { ended_at } = asEdited(stored);
  const isSameEnd = ended_at && entry.ended_at && apart(ended_at, entry.ended_at) < MINUTE_MS;
  return isSameEnd && entry.type === stored.type ? { ...entry, ended_at } : entry;
}

/** The values in which a file's row differs from the record that was made of it. */
export function differingValues(kind, given, stored, isKeyed) {
  const row = kind === 'entries' ? onStoredClock(given, stored, isKeyed) : given;
  const held = asEdited(stored);
  const fields = [...STATED_FIELDS[kind], 'type'].filter(
    (field) => !isSame(row[field], held[field]),
  );
  if (fields.includes('ended_at')) fields.push('ended_by', 'ender_name');
  const isRenamed = isImported(stored) && authorNameOf(stored) !== given.author_name;
  // The server never changes a `recorded_by`, and one that version 1.1 wrote holds the name itself.
  if (isRenamed && stored.author_name) fields.push('author_name');
  return pick(row, fields);
}

/**
 * What a file with this `stamp` corrects of a stored record: the `differing` values that no parent
 * has stated, and no later export. It never takes an end from a sleep, nor a value from a measurement.
 */
export function correctionsOf(kind, differing, stored, stamp) {
  const isKept = (field) =>
    MEASURE_FIELDS.includes(field)
      ? !differing[field] || !stored[field] || agreeOn(differing, stored, field)
      : field === 'ended_at' && stored.type === 'sleep' && !differing.ended_at;
  const isFree = (field) =>
    isFromFile(stampOf(stored, field)) &&
    isAsRecent(stamp, stampOf(stored, field)) &&
    !isKept(field);
  return freeChanges(kind, stored, differing, isFree);
}
