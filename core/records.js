import { z } from 'zod';
import { DIAPER_KINDS, ENTRY_TYPES, FEED_KINDS, MILKS, OTHER_KINDS } from './entryTypes.js';
import { DAY_MS, LIMITS, RANGES } from './limits.js';
import { freeText, nameText } from './text.js';

export const SEXES = ['female', 'male'];

export const toInstant = (ms) => new Date(ms).toISOString();

export const lengthOf = ({ started_at, ended_at }) =>
  ended_at === null ? null : Date.parse(ended_at) - Date.parse(started_at);

// Instants have one spelling, UTC with milliseconds, so that they compare as text.
const hasOneSpelling = (text) => text.length === 24 && text.endsWith('Z');
const instantRule = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (hasOneSpelling(text) ? text : toInstant(text)))
  .refine(hasOneSpelling);

/** A stamp at the end of time would leave no later one for an edit, so it counts as months before. */
export const withRoom = (stamp) => (stamp < '9999-07' ? stamp : '9999-01-01T00:00:00.000Z');

export const stampRule = instantRule.overwrite(withRoom);

export const idRule = z.guid();

/**
 * Makes a random UUID one of version 7, which starts with the time. Records then reach the end of
 * every index on their id, and storing a page of them rewrites a few disk pages, not all.
 */
export function timeOrderedId(randomUuid, ms) {
  const time = Math.max(Math.trunc(ms), 0).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}

export const userIdRule = z.string().regex(/^[\w-]{1,64}$/);

const optional = (rule) => rule.nullable().default(null);
const flag = z.boolean().default(false);
const dateRule = z.iso.date('date_invalid');
const inRange = (field) =>
  optional(
    z.number().min(RANGES[field].min, 'out_of_range').max(RANGES[field].max, 'out_of_range'),
  );

/**
 * `rules` are the fields that a parent edits and a fold compares. `linked` are those that
 * `together` checks as a group: it names the problem, or returns nothing. `leads` maps a field to
 * others that an edit of it also stamps, so that a fold takes them all from one side.
 *
 * A new field is optional, and holds text, a number or a flag: see fields.js.
 */
function recordKind({ rules: ownRules, owned, linked = [], together = () => {}, leads = {} }) {
  // Which values the record's edits have replaced: see replaced.js.
  const rules = { ...ownRules, replaced: optional(z.string().regex(/^[!\da-f ]{1,600}$/)) };
  const fields = Object.keys(rules);
  const stamped = [...fields, 'baby_id', 'length', 'rest'];
  const stamps = z.object(Object.fromEntries(stamped.map((name) => [name, stampRule.optional()])));
  const schema = z.object({
    id: idRule,
    ...owned,
    ...rules,
    updated_at: stampRule,
    field_at: optional(stamps),
  });
  const blanks = Object.fromEntries(
    fields.map((field) => [field, rules[field].safeParse(undefined).data]),
  );
  return {
    rules,
    fields,
    blanks,
    linked,
    together,
    leads,
    schema,
    columns: Object.keys(schema.shape),
  };
}

// The author never changes, and the child only by a parent's move.
const authorship = { baby_id: optional(idRule), recorded_by: optional(userIdRule) };

// `undone` marks a deletion that only took back a tap, a merge or an import.
const deletion = { deleted: flag, undone: optional(z.boolean()) };

/** The longest name that an import keeps of a file's caregiver. */
export const AUTHOR_CHARACTERS = 40;
const foreignName = optional(freeText(AUTHOR_CHARACTERS, 'name_too_long'));

// What a merge or an import leaves on a record. `steps` is explained in steps.js. `origin` is the
// app and a hash of the row that an import read, and `author_name` whom that row named.
const provenance = {
  steps: optional(z.string().regex(/^[\w@:. -]{1,2000}$/)),
  origin: optional(z.string().max(80)),
  author_name: foreignName,
};

/** The synced records, under the names that their tables and their lists on the wire share. */
export const RECORD_KINDS = {
  entries: recordKind({
    owned: authorship,
    rules: {
      type: z.enum(ENTRY_TYPES),
      started_at: instantRule,
      ended_at: optional(instantRule),
      ended_by: optional(userIdRule),
      feed_kind: optional(z.enum(FEED_KINDS)),
      amount_ml: inRange('amount_ml'),
      diaper_kind: optional(z.enum(DIAPER_KINDS)),
      other_kind: optional(z.enum(OTHER_KINDS)),
      left_seconds: inRange('left_seconds'),
      right_seconds: inRange('right_seconds'),
      timer: optional(z.enum(['running', 'paused'])),
      timer_at: optional(instantRule),
      milk: optional(z.enum(MILKS)),
      // A nursing whose side is not known has no `feed_kind`.
      at_breast: optional(z.boolean()),
      amount_g: inRange('amount_g'),
      food: optional(freeText(LIMITS.foodCharacters, 'food_too_long')),
      left_ml: inRange('left_ml'),
      right_ml: inRange('right_ml'),
      medicine_name: optional(freeText(LIMITS.medicineCharacters, 'medicine_too_long')),
      dose: optional(freeText(LIMITS.medicineCharacters, 'medicine_too_long')),
      temperature_c: inRange('temperature_c'),
      note: optional(freeText(LIMITS.noteCharacters, 'note_too_long')),
      // Set when a parent has answered "keep both" to a likely duplicate.
      kept_both: flag,
      // Two entries that name each other are shown as one. `yields` lists, with commas, the details
      // for which the parent chose the other's value.
      combined_with: optional(idRule),
      yields: optional(z.string().max(200)),
      ...deletion,
      ...provenance,
      ender_name: foreignName,
      // An imported entry that this one may stand for, if the other app has moved its row.
      moved_from: optional(idRule),
    },
    // Two phones' taps on one nursing timer end as the later one's, never as a sum of both.
    leads: { timer_at: ['timer', 'feed_kind', 'left_seconds', 'right_seconds', 'ended_at'] },
    linked: ['type', 'started_at', 'ended_at', 'ended_by'],
    together(entry) {
      const length = lengthOf(entry);
      if (length === null) return undefined;
      if (length <= 0) return { field: 'ended_at', error: 'end_before_start' };
      if (entry.type === 'sleep' && length >= DAY_MS)
        return { field: 'ended_at', error: 'sleep_too_long' };
      return undefined;
    },
  }),
  measurements: recordKind({
    owned: authorship,
    rules: {
      measured_on: dateRule,
      height_cm: inRange('height_cm'),
      weight_kg: inRange('weight_kg'),
      head_cm: inRange('head_cm'),
      ...deletion,
      ...provenance,
    },
    linked: ['height_cm', 'weight_kg', 'head_cm'],
    together: ({ height_cm, weight_kg, head_cm }) =>
      (height_cm ?? weight_kg ?? head_cm) === null
        ? { field: 'weight_kg', error: 'value_required' }
        : undefined,
  }),
  babies: recordKind({
    rules: {
      name: nameText(LIMITS.babyNameCharacters).refine(Boolean, 'name_required'),
      birth_date: dateRule,
      sex: z.enum(SEXES, 'sex_required'),
      due_date: optional(dateRule),
      // A child who has outgrown the log has no chip on Home.
      put_away: optional(z.boolean()),
      deleted: optional(z.boolean()),
    },
  }),
};

export const KINDS = Object.keys(RECORD_KINDS);

const asCodes = { error: () => 'invalid_value' };

/** Returns `{ record }`, cleaned and with every field present, or `{ field, error }`. */
export function checkRecord(kind, input) {
  const { schema, together } = RECORD_KINDS[kind];
  const { data, error } = schema.safeParse(input, asCodes);
  if (error) return { field: error.issues[0].path[0], error: error.issues[0].message };
  return together(data) ?? { record: data };
}

/** Checks one field alone, as a form does. Returns `{ value }`, cleaned, or `{ error }`. */
export function checkField(kind, field, input) {
  const { data, error } = RECORD_KINDS[kind].rules[field].safeParse(input, asCodes);
  return error ? { error: error.issues[0].message } : { value: data };
}

/**
 * Checks only what an edit changes, since the rest may be a newer version's, which these rules would
 * refuse. Returns `{ changes }`, cleaned, or `{ field, error }`.
 */
export function checkChanges(kind, record, input) {
  const { fields, linked, together } = RECORD_KINDS[kind];
  const changes = {};
  for (const field of fields.filter((name) => name in input && input[name] !== record[name])) {
    const { value, error } = checkField(kind, field, input[field]);
    if (error) return { field, error };
    changes[field] = value;
  }
  const isLinked = linked.some((field) => field in changes);
  return (isLinked && together({ ...record, ...changes })) || { changes };
}
