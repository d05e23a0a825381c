import { DAY_MS, RESTORABLE_DAYS } from './limits.js';
import { isFromFile, justAfter, later, stampOf, writtenAt } from './stamps.js';

// A step is a merge or an import. A record that steps have brought lists them in `steps`, as a set of
// marks that only grows, so that two phones' lists are joined in any order:
//
//   <id>      this step brought the record
//   -<id>     and has been undone
//   @<stamp>  the values up to this stamp came with a step, and were not stated in this log
//   kept      a parent has made the record their own
//
// The record is in the log while a step holds it or it is a parent's. See docs/steps.md.

const KEPT = 'kept';
const LONGEST_LIST = 2000;
const TIME_DIGITS = 11;

/** A step's id starts with its time, so that any phone can tell whether it may still be undone. */
export const stepIdAt = (randomUuid, ms) =>
  Math.trunc(ms).toString(16).padStart(TIME_DIGITS, '0') + randomUuid.slice(0, 5);

export const timeOfStep = (id) => parseInt(id.slice(0, TIME_DIGITS), 16);

const marksOf = ({ steps }) => steps?.split(' ') ?? [];

function listOf(marks) {
  const last = boundIn(marks);
  const isNeeded = (mark) => mark && (mark[0] !== '@' || mark === `@${last}`);
  const list = [...new Set(marks)].filter(isNeeded).sort().join(' ');
  return list.length > LONGEST_LIST ? KEPT : list;
}

const boundIn = (marks) =>
  marks.reduce((last, mark) => (mark?.[0] === '@' ? later(last, mark.slice(1)) : last), '');

/** The ids of the steps that have brought a record, and have not been undone. */
export function holdersOf(record) {
  const marks = marksOf(record);
  return marks.filter((mark) => /^[\da-f]+$/.test(mark) && !marks.includes(`-${mark}`));
}

// Keep both and Combine say how two entries relate, and nothing about either.
export const ANSWERS = ['kept_both', 'combined_with', 'yields'];
const UNSTATED = new Set([
  ...ANSWERS,
  ...['deleted', 'undone', 'replaced', 'steps', 'origin', 'author_name', 'ender_name'],
  'moved_from',
]);

/** The values of a record that have been written since it was made. */
export const editsOf = ({ field_at }) =>
  Object.keys(field_at ?? {}).filter((field) => field !== 'rest' && !UNSTATED.has(field));

const lastValueAt = (record) =>
  editsOf(record).reduce(
    (last, field) => later(last, stampOf(record, field)),
    stampOf(record, 'rest'),
  );

const isAfter = (stamp, bound) => stamp > bound && !isFromFile(stamp);

/** Whether a parent has stated this field since the record was brought. */
export const isStatedSince = (record, field) =>
  isAfter(stampOf(record, field), boundIn(marksOf(record)));

/** Whether a parent has stated a value of a record, or put it back, since steps brought it. */
function isWanted(record, marks = marksOf(record)) {
  const bound = boundIn(marks);
  if (marks.includes(KEPT) || isAfter(lastValueAt(record), bound)) return true;
  // Every edit stamps `deleted`. One that stamped nothing else brought the record back.
  const explained = ['steps', ...ANSWERS].map((field) => record.field_at?.[field] ?? '');
  const lastAt = [bound, stampOf(record, 'steps'), ...explained].reduce(later);
  return !record.deleted && stampOf(record, 'deleted') > lastAt;
}

/** Whether no step's Undo may take a record. One that lists no step was here without any. */
export const isParents = (record) => (record.steps ? isWanted(record) : !record.deleted);

/** Whether a live record is in its log for good at `nowMs`, so that no further step need hold it. */
export const isLasting = (record, nowMs) =>
  isParents(record) ||
  holdersOf(record).some((id) => nowMs - timeOfStep(id) > (RESTORABLE_DAYS + 1) * DAY_MS);

/** Whether a record is deleted by an Undo, and not by a parent who did not know of that. */
export const isTakenBack = (record) =>
  Boolean(record.deleted && record.undone) &&
  stampOf(record, 'undone') >= stampOf(record, 'deleted');

/**
 * Writes `values` as a step does. Each is stamped just after the one that it replaces, or at
 * `stamp` if that is later, so that it loses to any edit that this phone has not yet heard of.
 */
export function rewrite(record, values, stamp = '') {
  const field_at = { ...record.field_at, rest: stampOf(record, 'rest') };
  let lastAt = writtenAt(record);
  for (const field in values) {
    field_at[field] = later(stamp, justAfter(stampOf(record, field)));
    lastAt = later(lastAt, field_at[field]);
  }
  if ('ended_at' in values) delete field_at.length;
  return { ...record, ...values, field_at, updated_at: lastAt };
}

/** Whether a merge brought a record that was deleted already, for Recently deleted to list. */
const cameDeleted = (record) =>
  Boolean(record.deleted) && stampOf(record, 'deleted') <= boundIn(marksOf(record));

/** How a record must be deleted, or not, given its marks. A parent's deletion always stands. */
function fateOf(record, isKept) {
  const isGone = !isKept && holdersOf(record).length === 0;
  const isByParent = record.deleted && !isTakenBack(record);
  if (isByParent && !(isGone && cameDeleted(record))) return { deleted: true, undone: null };
  return { deleted: isGone, undone: isGone || null };
}

const hasFate = (record, { deleted, undone }) =>
  Boolean(record.deleted) === deleted &&
  Boolean(record.undone) === Boolean(undone) &&
  (!undone || isTakenBack(record));

/** Gives a record these `marks`, and puts it in the log or out of it as they say. */
function withMarks(record, marks, isKept) {
  const marked = rewrite({ ...record, steps: listOf([...marks, isKept && KEPT]) }, {});
  const fate = fateOf(marked, isKept || marked.steps === KEPT);
  if (!hasFate(marked, fate)) {
    const stamp = justAfter(later(stampOf(record, 'deleted'), stampOf(record, 'undone')));
    Object.assign(marked, fate);
    // One that only leaves the list of the undone was deleted when it was.
    if (fate.undone || !fate.deleted) marked.field_at.deleted = stamp;
    marked.field_at.undone = stamp;
  }
  marked.updated_at = justAfter(marked.updated_at);
  if (marked.field_at.undone > marked.updated_at) marked.updated_at = marked.field_at.undone;
  marked.field_at.steps = marked.updated_at;
  return marked;
}

const boundAt = (stamp) => !isFromFile(stamp) && `@${stamp}`;

/** The stored record `before`, once the step `id` has brought it too, and made it `after`. */
export function holdRecord(id, before, after = before) {
  const bound = later(lastValueAt(after), after.deleted ? stampOf(after, 'deleted') : '');
  return withMarks(after, [...marksOf(before), id, boundAt(bound)], isParents(before));
}

/** The record `before`, once an Undo has put back the values that make it `after`. */
export const revertRecord = (before, after) =>
  withMarks(after, [...marksOf(before), boundAt(lastValueAt(after))], isParents(before));

/** A record that a parent relies on, so that no Undo takes it. */
export const keepRecord = (record) => withMarks(record, marksOf(record), true);

/** A record once the step `id` is undone. It stays if it is a parent's, or `isNeeded` by one. */
export const releaseRecord = (id, record, isNeeded) =>
  withMarks(record, [...marksOf(record), `-${id}`], isNeeded || isParents(record));

/**
 * Joins the steps of the two `sides` that have `folded` field by field, and settles whether the
 * record is in the log. Gives `folded` itself if nothing is amiss.
 */
export function settleSteps(folded, sides) {
  const marks = sides.flatMap(marksOf);
  if (marks.length === 0) return folded;
  // A merge deletes nothing, even of a record that its phone had not yet heard of.
  const [live, deleted] = sides[0].deleted ? [sides[1], sides[0]] : sides;
  if (folded.deleted && !live.deleted && cameDeleted(deleted) && !isTakenBack(deleted))
    return withMarks(rewrite(folded, { deleted: false }), marks, isParents(live));

  // A side with no marks is a record that was logged, unless it is the very one that a step brought.
  const isKeptBy = (side) =>
    side.steps ? isWanted(side) : !side.deleted && lastValueAt(side) > boundIn(marks);
  const isKept = sides.some(isKeptBy) || isWanted(folded, marks);
  const isSettled =
    folded.steps === listOf(marks) &&
    isWanted(folded) === isKept &&
    hasFate(folded, fateOf(folded, isKept));
  return isSettled ? folded : withMarks(folded, marks, isKept);
}
