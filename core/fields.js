import { LIMITS } from './limits.js';
import { RECORD_KINDS, stampRule } from './records.js';
import { freeText } from './text.js';

// A record can carry fields that this version has no rule for. They are kept, stamped and folded
// like any other, so that nobody erases what a newer version wrote.

const FIELD_NAME = /^[a-z][a-z0-9_]{0,39}$/;

// What a record, its row or its `field_at` uses for something else.
const RESERVED = new Set([
  ...['id', 'household_id', 'baby_id', 'recorded_by', 'updated_at', 'field_at'],
  ...['log_id', 'sync_state', 'sync_error', 'goes_first', 'extra', 'rest', 'length', 'twin'],
]);

/** Every client knows these, so one that is left out or blank means just that. */
const BASIC_FIELDS = new Set([
  ...['type', 'started_at', 'ended_at', 'feed_kind', 'amount_ml', 'diaper_kind', 'note', 'deleted'],
  ...['measured_on', 'height_cm', 'weight_kg', 'head_cm', 'name', 'birth_date', 'sex'],
]);

export const isBasic = (field) => BASIC_FIELDS.has(field);

export const isBlank = (value) => (value ?? false) === false;

/** A later field that is blank, with no stamp of its own, was never set: its writer may not know it. */
export const isWritten = (record, field) =>
  isBasic(field) || !isBlank(record[field]) || Boolean(field in record && record.field_at?.[field]);

export function unknownFields(kind, record) {
  const { rules } = RECORD_KINDS[kind];
  return Object.keys(record).filter(
    (name) => !(name in rules) && !RESERVED.has(name) && FIELD_NAME.test(name),
  );
}

/** The fields that this version knows, and then any others that these records carry. */
export const fieldsOf = (kind, ...records) => [
  ...RECORD_KINDS[kind].fields,
  ...new Set(records.flatMap((record) => unknownFields(kind, record))),
];

/** Whether a record says something that only a newer version can show. */
export const hasUnknownDetail = (kind, record) =>
  unknownFields(kind, record).some((field) => !isBlank(record[field]));

const textRule = freeText(Infinity);
const isPlain = (value) => typeof value !== 'object' || value === null;

/** About what a record's unknown fields take, in characters. */
export const unknownSize = (kind, record) =>
  unknownFields(kind, record).reduce((sum, name) => sum + `${name}${record[name]}`.length, 0);

/** Names the problem with a record's unknown fields, if they pass their limits. */
export function checkUnknownFields(kind, record) {
  const fields = unknownFields(kind, record);
  if (fields.length > LIMITS.unknownFields) return { field: null, error: 'too_many_fields' };
  const nested = fields.find((field) => !isPlain(record[field]));
  if (nested) return { field: nested, error: 'invalid_value' };
  if (unknownSize(kind, record) > LIMITS.unknownCharacters)
    return { field: null, error: 'too_many_fields' };
  return undefined;
}

/** Adds the unknown fields of `input`, with their stamps, to the `record` that checking it gave. */
export function addUnknownFields(kind, record, input) {
  for (const field of unknownFields(kind, input)) {
    const value = input[field];
    record[field] = typeof value === 'string' ? textRule.parse(value) : value;
    const stamp = input.field_at?.[field] && stampRule.safeParse(input.field_at[field]).data;
    if (stamp) record.field_at[field] = stamp;
  }
  return record;
}
