import { DETAIL_FIELDS, descriptionOf, endIsLength, TYPES } from './entryTypes.js';
import { isBlank } from './fields.js';
import { lengthOf, toInstant } from './records.js';
import { spelling } from './text.js';

// A value is "stated" when a parent typed, chose or timed it.

const KIND_FIELDS = Object.values(TYPES).flatMap(({ kindField }) => kindField ?? []);

/** What an entry was: its kind, with the details that only make sense beside it. */
export const WHAT_FIELDS = [...KIND_FIELDS, 'at_breast', ...DETAIL_FIELDS];

export const STATED_FIELDS = {
  entries: ['started_at', ...WHAT_FIELDS, 'note'],
  measurements: ['measured_on', 'height_cm', 'weight_kg', 'head_cm'],
  babies: ['name', 'birth_date', 'sex', 'due_date'],
};

export const SIDES = ['left_seconds', 'right_seconds'];
export const TIMER = ['timer', 'timer_at'];

/**
 * The fields that hold the sum of others, as a record is edited. `scale` is one of a part's unit. A
 * pumping's total `mayBeMore`, since either side can be left out.
 */
export const SUMS = [
  { whole: 'ended_at', parts: SIDES, scale: 1000 },
  { whole: 'amount_ml', parts: ['left_ml', 'right_ml'], scale: 1, mayBeMore: true },
];

/** A total and its sides are each rounded on screen, to a tenth of an ounce at worst. */
export const ROUNDING_ML = 4.5;

export const sumOf = (record, { parts, scale }) =>
  parts.reduce((sum, part) => sum + (record[part] ?? 0) * scale, 0);

export const isSame = (a, b) => a === b || (isBlank(a) && isBlank(b));

export const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/**
 * A record in the terms that a parent edits. A feed is a start and a length, so its `ended_at` stands
 * for that length: one parent can move it while the other says how long it took.
 */
export const asEdited = (record) =>
  record.started_at && endIsLength(record) ? { ...record, ended_at: lengthOf(record) } : record;

export const asStored = (record) =>
  typeof record.ended_at === 'number'
    ? { ...record, ended_at: toInstant(Date.parse(record.started_at) + record.ended_at) }
    : record;

/** Both breasts are one thing, and two medicines are two. */
function namesOf(entry) {
  const { isNursing, kindField } = descriptionOf(entry);
  return [
    isNursing ? 'nursing' : entry[kindField],
    entry.medicine_name && spelling(entry.medicine_name),
  ];
}

/** Whether `entry` has a detail that its kind, or that of `other`, has no place for. */
export function hasMisfit(entry, other = entry) {
  const { details, isNursing } = descriptionOf(other);
  const fits = (field) => details.includes(field) || (isNursing && field === 'ended_at');
  return DETAIL_FIELDS.some((field) => !isBlank(entry[field]) && !fits(field));
}

/** Whether two versions of an entry tell of different things, so that their details do not mix. */
export function areDifferentThings(a, b) {
  const [ofA, ofB] = [namesOf(a), namesOf(b)];
  if (ofA.some((name, at) => name && ofB[at] && name !== ofB[at])) return true;
  return Boolean(ofA[0]) !== Boolean(ofB[0]) && (ofA[0] ? hasMisfit(b, a) : hasMisfit(a, b));
}

/** Two notes as one, with no line twice. One that only goes on from the other stands for both. */
export function joinNotes(a, b) {
  if (!a || !b) return a || b;
  const [first, second] = [a, b].map((note) => note.split('\n'));
  const goesOnFrom = (line, start) => `${line} `.startsWith(`${start} `);
  const kept = first.filter((line) => !second.some((it) => it !== line && goesOnFrom(it, line)));
  return [...kept, ...second.filter((line) => !kept.some((it) => goesOnFrom(it, line)))].join('\n');
}
