import {
  areAlike,
  combinedEntry,
  descriptionOf,
  DUPLICATE_WINDOW_MS,
  endIsLength,
} from '@baby-log/core';
import { isImported } from './authors.js';
import { personOf } from './members.js';

/**
 * A sleep that was over when the other began is another sleep. So is one that was ended within
 * minutes while the other runs on.
 */
function sleptTogether(a, b) {
  const bothBegun = Math.max(Date.parse(a.started_at), Date.parse(b.started_at));
  const ends = [a, b].filter((sleep) => sleep.ended_at).map((sleep) => Date.parse(sleep.ended_at));
  return Math.min(...ends) > bothBegun + (ends.length === 1 ? DUPLICATE_WINDOW_MS : 0);
}

/** Whether the kind that the two would make has a place for each amount, as solids have none for ml. */
function detailsFit(a, b) {
  const { details, isKnown } = descriptionOf(combinedEntry([a, b]));
  const fits = (entry) =>
    descriptionOf(entry).details.every(
      (field) => field === 'ended_at' || entry[field] === null || details.includes(field),
    );
  return isKnown && fits(a) && fits(b);
}

/** Whether two entries, as they are shown, could be one event that no parent has answered for. */
export const isOpenPair = (a, b) =>
  areAlike(a, b) &&
  !(a.deleted || b.deleted || a.twin || b.twin) &&
  !(a.kept_both && b.kept_both) &&
  (endIsLength(a) || sleptTogether(a, b)) &&
  detailsFit(a, b);

/** Who logged an entry. An import is a source of its own, even where it bears a parent's name. */
const sourceOf = (entry, members) =>
  isImported(entry) ? entry.recorded_by : personOf(members, entry.recorded_by);

/**
 * The open pairs `[newer, older]` that two parents logged. `entries` are newest first, and each
 * stands in one pair at most.
 */
export function pairDuplicates(entries, members = []) {
  const pairs = [];
  const paired = new Set();
  entries.forEach((newer, index) => {
    const earliest = Date.parse(newer.started_at) - DUPLICATE_WINDOW_MS;
    for (let next = index + 1; next < entries.length && !paired.has(newer); next += 1) {
      const older = entries[next];
      if (Date.parse(older.started_at) < earliest) break;
      const isByTwo = sourceOf(older, members) !== sourceOf(newer, members);
      if (isByTwo && !paired.has(older) && isOpenPair(newer, older)) {
        pairs.push([newer, older]);
        paired.add(newer).add(older);
      }
    }
  });
  return pairs;
}

/** Two entries of a medicine may be two doses, which matters more than a tidy log. */
export const isDosePair = (pair) => pair.some((entry) => entry.other_kind === 'medicine');
