import { checkField, RECORD_KINDS } from './records.js';
import { isUnseenBy, isUnsettled } from './replaced.js';
import { laterSide, stampOf } from './stamps.js';
import {
  areDifferentThings,
  asStored,
  hasMisfit,
  isSame,
  joinNotes,
  pick,
  ROUNDING_ML,
  SIDES,
  STATED_FIELDS,
  sumOf,
  SUMS,
  TIMER,
  WHAT_FIELDS,
} from './stated.js';

// Where the later value of each field is not good enough. A rule gets the two `sides`, and what they
// have `folded` to so far with its `stamps`. It gives the values that are to stand, or nothing.

const inOrderOf = (fields, [a, b]) => (laterSide(fields, a, b) === b ? [a, b] : [b, a]);

function keepBothNotes({ sides }) {
  const [earlier, later] = inOrderOf(['note'], sides);
  if (!isUnsettled(later, earlier, 'note')) return undefined;
  const { value, error } = checkField('entries', 'note', joinNotes(earlier.note, later.note));
  return !error && { note: value };
}

/** No entry is half a medicine and half a temperature. */
function keepKindWhole({ sides, folded }) {
  const fields = [...WHAT_FIELDS, ...TIMER];
  const isHybrid = hasMisfit(folded) && !sides.some((side) => hasMisfit(side));
  return (isHybrid || areDifferentThings(...sides)) && pick(laterSide(fields, ...sides), fields);
}

/** A tap on a timer that had been ended on the other phone neither reopens nor lengthens the feed. */
function keepFeedEnded({ sides }) {
  const tapOf = (side) => stampOf(side, 'timer_at');
  const [earlier, later] = inOrderOf(['timer_at'], sides);
  if (!later.field_at?.timer_at || tapOf(earlier) === tapOf(later)) return undefined;
  if (areDifferentThings(...sides) || !isUnsettled(later, earlier, 'ended_at')) return undefined;

  const isLonger = later.ended_at === null || later.ended_at > earlier.ended_at;
  const [standing, other] = isLonger ? [earlier, later] : [later, earlier];
  // A side that is newer than its timer's last tap was typed, and is no part of that timer.
  const typedAt = (side, field) => (stampOf(side, field) > tapOf(side) ? stampOf(side, field) : '');
  const typed = SIDES.filter((field) => typedAt(other, field) > typedAt(standing, field));
  return {
    ...pick(standing, ['feed_kind', 'ended_at', ...SIDES, ...TIMER]),
    ...pick(other, typed),
  };
}

/** A sum follows its parts, unless it was stated after them: then they give way. */
const keepSumTrue =
  (sum) =>
  ({ sides, folded, stamps }) => {
    const { whole, parts } = sum;
    const total = sumOf(folded, sum);
    if (!total || !folded[whole] || folded[whole] === total) return undefined;
    if (parts.every((part) => !(stamps[part] >= stamps[whole]))) {
      const isKnown = sides.every((side) => side[whole] === folded[whole]);
      const fits = sum.mayBeMore && folded[whole] > total - ROUNDING_ML;
      if (fits) return undefined;
      if (!isKnown) return { [whole]: folded[whole], ...pick({}, parts) };
    }

    // An imported nursing can be longer than its sides.
    const fields = [whole, ...parts];
    if (sides.some((side) => fields.every((field) => isSame(side[field], folded[field]))))
      return undefined;
    const isValid = whole === 'ended_at' || !checkField('entries', whole, total).error;
    return isValid
      ? { ...pick(folded, parts), [whole]: total }
      : pick(laterSide(fields, ...sides), fields);
  };

/** Two valid edits can make an invalid pair, such as an end before its start. */
function keepValid({ kind, sides, folded }) {
  const { linked, together } = RECORD_KINDS[kind];
  const isInvalid = together(asStored(folded)) && !together(asStored(sides[1]));
  return isInvalid && pick(laterSide(linked, ...sides), linked);
}

/** An Undo takes back only what its own tap or step brought. */
function keepWhatWasStated({ kind, sides: [a, b], folded }) {
  const [live, undone] = a.deleted ? [b, a] : [a, b];
  if (!folded.deleted || !undone.undone || live.deleted) return undefined;
  const isWanted = STATED_FIELDS[kind].some((field) => isUnsettled(undone, live, field));
  return isWanted && { deleted: false, undone: null };
}

export const SETTLING = {
  entries: [
    keepBothNotes,
    keepKindWhole,
    keepFeedEnded,
    ...SUMS.map(keepSumTrue),
    keepValid,
    keepWhatWasStated,
  ],
  measurements: [keepValid, keepWhatWasStated],
  babies: [],
};

/** The fields in which `side` stated what the `other` never saw, and `folded` does not show. */
export function fieldsOverruled(kind, side, other, folded) {
  const isShown = (field) =>
    !folded.deleted &&
    (field === 'note'
      ? joinNotes(folded.note, side.note) === folded.note
      : side[field] === folded[field]);
  // A sum is nobody's statement: its parts are.
  const isSum = (field) =>
    SUMS.some((sum) => sum.whole === field && sumOf(side, sum) === side[field]);
  if (side.deleted) return [];
  return STATED_FIELDS[kind].filter(
    (field) => isUnseenBy(other, side, field) && !isShown(field) && !isSum(field),
  );
}
