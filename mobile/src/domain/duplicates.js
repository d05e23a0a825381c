import { checkField, lengthOf, MINUTE_MS, toInstant } from '@baby-log/core';

export const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;

/**
 * Pairs `[newer, older]` of one type that two parents logged within 5 minutes and have not answered
 * for. `entries` are newest first, and each stands in one pair at most.
 */
export function pairDuplicates(entries) {
  const pairs = [];
  const paired = new Set();
  entries.forEach((newer, index) => {
    const earliest = Date.parse(newer.started_at) - DUPLICATE_WINDOW_MS;
    for (let next = index + 1; next < entries.length && !paired.has(newer); next += 1) {
      const older = entries[next];
      if (Date.parse(older.started_at) < earliest) break;
      const isAlike = older.type === newer.type && older.recorded_by !== newer.recorded_by;
      if (isAlike && !paired.has(older) && !(older.kept_both && newer.kept_both)) {
        pairs.push([newer, older]);
        paired.add(newer).add(older);
      }
    }
  });
  return pairs;
}

const FILLABLE = [
  'ended_at',
  'ended_by',
  'feed_kind',
  'amount_ml',
  'diaper_kind',
  'other_kind',
  'note',
];

/**
 * How a pair becomes one entry. The lower id always survives: if each parent could choose, two
 * offline answers would delete both.
 */
export function combinePair(pair) {
  const [kept, dropped] = pair[0].id < pair[1].id ? pair : [pair[1], pair[0]];
  const changes = Object.fromEntries(
    FILLABLE.map((field) => [field, kept[field] ?? dropped[field]]),
  );
  changes.started_at = dropped.started_at < kept.started_at ? dropped.started_at : kept.started_at;
  // A feed is a start and a length, so its end moves with its start.
  const length = kept.type === 'feed' && (lengthOf(kept) ?? lengthOf(dropped));
  if (length) changes.ended_at = toInstant(Date.parse(changes.started_at) + length);
  if (kept.note && dropped.note && !kept.note.includes(dropped.note)) {
    changes.note =
      checkField('entries', 'note', `${kept.note}\n${dropped.note}`).value ?? kept.note;
  }
  return { kept, dropped, changes };
}
