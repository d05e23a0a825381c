import { asEdited, isFromFile, isSame, stampOf, STATED_FIELDS } from '@baby-log/core';

// As `Map.groupBy`, which Node 20 lacks.
export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const each of list) {
    const key = keyOf(each);
    if (!groups.get(key)?.push(each)) groups.set(key, [each]);
  }
  return groups;
}

/** How many values of a file's `record` are not as an import left them in the `stored` one. */
function distance(kind, record, stored) {
  const [given, held] = [{ ended_at: null, ...record }, stored].map(asEdited);
  const differs = (field) =>
    field !== 'started_at' &&
    isFromFile(stampOf(stored, field)) &&
    !isSame(given[field], held[field]);
  return STATED_FIELDS[kind].filter(differs).length;
}

// Past this, each row is compared with few others, so that no crowd takes long.
const NEAREST = 50;

/**
 * The `records` of one event, a crowd, are told apart only by their place, which shifts when a later
 * export has one more or less. This gives each the id of the `stored` record that was made of the
 * same row, or else of the one most like it, or else the first free one of `ids`.
 */
export function dealIds(kind, records, stored, ids) {
  const byOrigin = groupBy(stored, ({ origin }) => origin);
  const matches = records.map(({ origin }) => byOrigin.get(origin)?.shift());
  const left = [...byOrigin.values()].flat();
  const unmatched = [...records.keys()].filter((at) => !matches[at]);

  const pairs = unmatched.flatMap((at, place) => {
    const near = left.slice(Math.max(0, place - NEAREST), place + NEAREST);
    return near.map((row) => ({ at, row, far: distance(kind, records[at], row) }));
  });
  // Of equals, the least edited choose first, as they are the surest.
  const editsIn = ({ row }) => Object.keys(row.field_at ?? {}).length;
  const taken = new Set();
  for (const { at, row } of pairs.sort((a, b) => a.far - b.far || editsIn(a) - editsIn(b))) {
    if (matches[at] || taken.has(row)) continue;
    taken.add((matches[at] = row));
  }

  const held = new Set(stored.map(({ id }) => id));
  const free = ids.filter((id) => !held.has(id)).reverse();
  return matches.map((row) => row?.id ?? free.pop());
}
