import { areAlike, descriptionOf, DUPLICATE_WINDOW_MS, endIsLength } from '@baby-log/core';
import { authorNameOf } from './authors.js';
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

/** Whether one of two imported entries may be the other, at the time that a later export gives. */
export const isMovedPair = ([a, b]) =>
  (a.moved_from === b.id || b.moved_from === a.id) && a.baby_id === b.baby_id;

const couldCombine = (a, b) =>
  areAlike(a, b) &&
  (endIsLength(a) || sleptTogether(a, b)) &&
  [a, b].every((entry) => descriptionOf(entry).isKnown);

/** Whether two entries, as they are shown, could be one event that no parent has answered for. */
export const isOpenPair = (a, b) =>
  !(a.deleted || b.deleted || a.otherHalf || b.otherHalf) &&
  !(a.kept_both && b.kept_both) &&
  (isMovedPair([a, b]) || couldCombine(a, b));

/** Who logged an entry. An import is a source of its own, even where it bears a parent's name. */
const sourceOf = (entry, members) =>
  authorNameOf(entry) ? `file ${authorNameOf(entry)}` : personOf(members, entry.recorded_by);

/**
 * The open pairs `[newer, older]` that two parents logged, or that an export moved. `entries` are newest first, and each
 * stands in one pair at most.
 */
export function pairDuplicates(entries, members = []) {
  const pairs = [];
  const paired = new Set();
  const moved = entries.filter((entry) => entry.moved_from);
  const placeOf = new Map(moved.length > 0 ? entries.map(({ id }, at) => [id, at]) : []);
  for (const { id, moved_from } of moved.filter((entry) => placeOf.has(entry.moved_from))) {
    const places = [placeOf.get(id), placeOf.get(moved_from)].sort((a, b) => a - b);
    const pair = places.map((at) => entries[at]);
    if (pair.some((entry) => paired.has(entry)) || !isOpenPair(...pair)) continue;
    pairs.push(pair);
    paired.add(pair[0]).add(pair[1]);
  }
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
