import { DETAIL_FIELDS, descriptionOf, endIsLength } from './entryTypes.js';
import { MINUTE_MS } from './limits.js';
import { lengthOf, toInstant } from './records.js';
import { areDifferentThings, asEdited, joinNotes, pick, TIMER } from './stated.js';
import { spelling } from './text.js';

// Combine rewrites neither entry: it links the two, and they are shown as one while the link holds.
// Whatever the partner does to either meanwhile, nothing is doubled and nothing is lost.

export const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;

// These say together how long an entry took, so they all come from one of the two.
const LENGTH = ['ended_at', 'ended_by', 'left_seconds', 'right_seconds'];
const TIMES = ['started_at', ...LENGTH, ...TIMER];

// Where these differ, the two are different things. Other details may just be remembered differently.
const NAMES = ['milk', 'medicine_name'];

/** The question that stands for all that makes up a length. */
const HOW_LONG = 'ended_at';

/** What a parent can be asked about a pair. */
const QUESTIONS = [
  HOW_LONG,
  ...DETAIL_FIELDS.filter((field) => !LENGTH.includes(field) && !NAMES.includes(field)),
];

const isStated = (value) => value !== null && value !== undefined && value !== '';
const fieldsOf = (question) => (question === HOW_LONG ? LENGTH : [question]);
const states = (entry, question) => fieldsOf(question).some((field) => isStated(entry[field]));

const agree = (a, b) => !isStated(a) || !isStated(b) || spelling(a) === spelling(b);

/** The same order on every phone. The first gives the combined entry its id. */
export const inOrder = ([a, b]) => (a.id < b.id ? [a, b] : [b, a]);

/** Whether a nursing has had a turn on the side that the `other` names. Its own kind is only its last. */
const wasOnSideOf = (nursing, other) =>
  Boolean(descriptionOf(nursing).side) && nursing[descriptionOf(other).side] > 0;

/** Whether two entries are of one child and type, minutes apart, and name no two different things. */
export function areAlike(a, b) {
  const apart = Math.abs(Date.parse(a.started_at) - Date.parse(b.started_at));
  if (a.type !== b.type || a.baby_id !== b.baby_id || apart > DUPLICATE_WINDOW_MS) return false;
  // Wet and dirty are one diaper, seen by two parents.
  if (a.type === 'diaper') return true;
  const sidesFit = agree(a.feed_kind, b.feed_kind) || wasOnSideOf(a, b) || wasOnSideOf(b, a);
  return sidesFit && agree(a.milk, b.milk) && !areDifferentThings(a, b);
}

const fateOf = ({ deleted, undone }) => deleted && (undone ? 'undone' : 'deleted');

/**
 * Whether two stored entries are shown as one. Each names the other, so none is in two pairs. The
 * partner's "keep both", or a deletion or a move of one alone, leaves them as two.
 */
export const isCombined = (a, b) =>
  a.combined_with === b.id &&
  b.combined_with === a.id &&
  fateOf(a) === fateOf(b) &&
  !(a.kept_both && b.kept_both) &&
  areAlike(a, b);

/** The questions that both entries answer, and not with the same values. */
export function disagreements([a, b]) {
  const answerOf = (entry, question) => {
    const measured = { ...entry, ended_by: null };
    if (endIsLength(entry)) measured.ended_at = lengthOf(entry);
    return JSON.stringify(pick(measured, fieldsOf(question)));
  };
  return QUESTIONS.filter(
    (question) =>
      states(a, question) && states(b, question) && answerOf(a, question) !== answerOf(b, question),
  );
}

/** The values of a pair's `disagreements` in `fields` that its entry does not show, as clashes. */
export function valuesHidden(pair, fields) {
  const shown = asEdited(combinedEntry(pair));
  const asked = disagreements(pair).flatMap((question) =>
    fieldsOf(question).some((field) => fields.includes(field)) ? fieldsOf(question) : [],
  );
  const isHidden = (was) => (field) => asEdited(was)[field] !== shown[field];
  // The later start always gives way, which is news only if a parent picked it.
  const start = (was) =>
    fields.includes('started_at') && was.field_at?.started_at ? ['started_at'] : [];
  return pair
    .map((was) => ({ was, fields: [...asked, ...start(was)].filter(isHidden(was)) }))
    .filter((clash) => clash.fields.length > 0);
}

/** The `yields` of a pair's first entry. `choices` has, for each question, the id that was chosen. */
export const yieldsFor = (first, choices) =>
  QUESTIONS.filter((question) => choices[question] && choices[question] !== first.id).join() ||
  null;

/**
 * The one entry that a pair makes: the earlier start and all that either states. Its `otherHalf` has the
 * other's id and recorder. With `choices` it is what Combine would make of the pair.
 */
export function combinedEntry(pair, choices) {
  const [first, second] = inOrder(pair);
  const yields = (choices ? yieldsFor(first, choices) : first.yields)?.split(',') ?? [];
  const sourceOf = (question) =>
    states(second, question) && (yields.includes(question) || !states(first, question))
      ? second
      : first;

  const entry = { otherHalf: pick(second, ['id', 'recorded_by']) };
  for (const field of Object.keys(first)) entry[field] = sourceOf(field)[field];
  // The stamps go with the length, because the sleep rules ask when an end was logged.
  const timed = sourceOf(pair.some((row) => states(row, HOW_LONG)) ? HOW_LONG : 'timer');
  Object.assign(entry, pick(timed, [...LENGTH, ...TIMER, 'field_at', 'updated_at']));
  [entry.started_at] = [first.started_at, second.started_at].sort();
  if (timed.ended_at && endIsLength(timed)) {
    entry.ended_at = toInstant(Date.parse(entry.started_at) + lengthOf(timed));
  }
  if (!agree(first.feed_kind, second.feed_kind)) entry.feed_kind = timed.feed_kind;
  if (!agree(first.diaper_kind, second.diaper_kind)) entry.diaper_kind = 'both';
  entry.note = joinNotes(first.note, second.note);
  if (second.sync_state === 'pending') entry.sync_state = 'pending';
  return entry;
}

/**
 * Puts one entry in the place of each combined pair among `rows`: the place of its last row, which in
 * a list from the newest is its start. `others` holds the other halves that `rows` may lack.
 */
export function withPairsCombined(rows, others = []) {
  const byId = new Map([...others, ...rows].map((row) => [row.id, row]));
  const shown = new Map();
  for (const row of rows) {
    const otherHalf = byId.get(row.combined_with);
    const entry = otherHalf && isCombined(row, otherHalf) ? combinedEntry([row, otherHalf]) : row;
    shown.delete(entry.id);
    shown.set(entry.id, entry);
  }
  return [...shown.values()];
}

/**
 * Shares out `changes` to a combined entry, as `[row, itsChanges]` for each of the two. An amount
 * goes only where one is stated already, so that it counts once should the pair come apart.
 */
export function shareChanges(pair, changes) {
  const [first, second] = inOrder(pair);
  const shown = combinedEntry(pair);
  const changed = Object.keys(changes).filter((field) => changes[field] !== shown[field]);
  const isMoved = changed.some((field) => TIMES.includes(field));
  // A nursing's last side goes with its times, or the two would no longer be alike.
  const times = isMoved && pick({ ...shown, ...changes }, [...TIMES, 'feed_kind']);
  const goesTo = (row, field) =>
    !(QUESTIONS.includes(field) || field === 'note') ||
    isStated(row[field]) ||
    (row === first && !isStated(second[field]));
  return [first, second].map((row) => {
    const fields = changed.filter((field) => goesTo(row, field));
    // A detail would make no sense on its own without its kind.
    const { kindField } = descriptionOf(shown);
    const needsKind =
      kindField && !row[kindField] && fields.some((field) => DETAIL_FIELDS.includes(field));
    return [
      row,
      { ...(needsKind && pick(shown, [kindField])), ...pick(changes, fields), ...times },
    ];
  });
}
