import { asEdited, DAY_MS, descriptionOf, HOUR_MS, MINUTE_MS, pick } from '@baby-log/core';
import { authorNameOf } from '../authors.js';
import { groupBy } from './crowds.js';
import { appOf } from './planned.js';

// A row's id is made of its minute and its kind. If the other app has corrected either, a later
// export has a new row, and lacks the old one. The two are then offered for review.

/** What an entry is, as far as an app may keep it in a file of its own. */
export function sortOf(entry) {
  const { kind, isNursing } = descriptionOf(entry);
  if (entry.type === 'diaper') return entry.type;
  return [entry.type, isNursing ? 'nursing' : [kind, entry.milk]].join();
}

/** How far outside a file's span an entry may lie, and still have been moved into it. */
export const MOVED_PAST_END_MS = HOUR_MS;

const DETAILS = [
  'ended_at',
  'amount_ml',
  'amount_g',
  'diaper_kind',
  'dose',
  'temperature_c',
  'note',
];

function detailsOf(entry) {
  const edited = asEdited({ ended_at: null, ...entry });
  // A sleep whose start was corrected has the same end.
  return JSON.stringify(pick(edited, DETAILS));
}

/** Whether a `file` would hold this stored entry, were it as it was. */
function covers(file, entry) {
  const isOfApp = entry.origin ? appOf(entry) === file.app : file.authors.has(authorNameOf(entry));
  const types = new Set([...file.sorts].map((sort) => sort.split(',')[0]));
  return isOfApp && { hasSort: types.size > 1 || file.sorts.has(sortOf(entry)) };
}

/** How unlikely it is that `added` of `file` stands for the `missing` entry, or `Infinity`. */
function unlikeness(added, file, missing) {
  const covered = covers(file, missing);
  if (!covered) return Infinity;
  const gap = Math.abs(Date.parse(added.started_at) - Date.parse(missing.started_at));
  const isAlike = detailsOf(added) === detailsOf(missing);
  if (gap < MINUTE_MS && (isAlike || covered.hasSort)) return 0;
  if (sortOf(added) !== sortOf(missing)) return Infinity;

  const isWithin = missing.started_at >= file.from && missing.started_at <= file.to;
  const isNear = gap <= MOVED_PAST_END_MS;
  if (isAlike && (isNear || (isWithin && gap <= DAY_MS))) return gap;
  return isNear && isWithin ? DAY_MS + gap : Infinity;
}

const dayOf = ({ started_at }) => Math.floor(Date.parse(started_at) / DAY_MS);

/**
 * Matches the `added` rows, each `{ item, record }`, with the imported entries that are `missing`
 * from the files. Gives pairs of ids: a new entry's, and that of the one which it may stand for.
 */
export function matchMoved(added, missing) {
  const byDay = groupBy(missing, (entry) => `${entry.type} ${dayOf(entry)}`);
  const around = (entry) =>
    [-1, 0, 1].flatMap((by) => byDay.get(`${entry.type} ${dayOf(entry) + by}`) ?? []);
  const candidates = added.flatMap(({ item, record }) =>
    around(record)
      .map((entry) => ({ ids: [record.id, entry.id], far: unlikeness(record, item.file, entry) }))
      .filter(({ far }) => far < Infinity),
  );
  const taken = new Set();
  const pairs = [];
  for (const { ids } of candidates.sort((a, b) => a.far - b.far)) {
    if (ids.some((id) => taken.has(id))) continue;
    for (const id of ids) taken.add(id);
    pairs.push(ids);
  }
  return pairs;
}
