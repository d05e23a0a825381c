import {
  checkField,
  DAY_MS,
  descriptionOf,
  DETAIL_FIELDS,
  lengthOf,
  MINUTE_MS,
  normalise,
  toInstant,
} from '@baby-log/core';
import { inUnit, readNumber, readQuantity, unitOf } from './units.js';

const minutesText = (ms) => (ms === null ? '' : String(Math.round(ms / MINUTE_MS)));
export const endAfter = ({ started_at }, ms) =>
  ms ? toInstant(Date.parse(started_at) + ms) : null;

/** Reads typed minutes as whole seconds, which `toValue` turns into what is stored. */
function readMinutes(text, toValue) {
  const { value, suffix, error } = readNumber(text);
  if (error) return { error };
  if (!/^(m|mins?|minutes?|분)?$/.test(suffix)) return { error: 'not_a_number' };
  const seconds = Math.round(value * 60);
  return seconds < 0 || seconds * 1000 >= DAY_MS
    ? { error: 'duration_out_of_range' }
    : { value: toValue(seconds) };
}

const QUANTITY = {
  show: (field, entry, units) =>
    entry[field] === null ? '' : String(inUnit(entry[field], unitOf(field, units))),
  read: (field, text, entry, units) => readQuantity(field, text, units),
};

// How each sort of input shows a field of an entry, and reads it back.
const CONTROLS = {
  choice: { show: (field, entry) => entry[field], read: (field, value) => ({ value }) },
  quantity: QUANTITY,
  share: QUANTITY,
  length: {
    show: (field, entry) => minutesText(lengthOf(entry)),
    read: (field, text, entry) => readMinutes(text, (seconds) => endAfter(entry, seconds * 1000)),
  },
  side: {
    show: (field, entry) => minutesText(entry[field] && entry[field] * 1000),
    read: (field, text) => readMinutes(text, (seconds) => seconds || null),
  },
  line: {
    show: (field, entry) => entry[field] ?? '',
    read: (field, text) =>
      checkField('entries', field, normalise(text, 'NFC').replace(/\s+/g, ' ').trim() || null),
  },
  note: {
    show: (field, entry) => entry[field] ?? '',
    read: (field, text) => checkField('entries', field, text.trim() === '' ? null : text),
  },
};

// Both amounts have one `name`, so that a typed number stays when the kind changes under it.
export const INPUTS = {
  milk: { control: 'choice' },
  amount_ml: { control: 'quantity', name: 'amount' },
  amount_g: { control: 'quantity', name: 'amount' },
  left_ml: { control: 'share' },
  right_ml: { control: 'share' },
  temperature_c: { control: 'quantity' },
  ended_at: { control: 'length', name: 'duration' },
  left_seconds: { control: 'side' },
  right_seconds: { control: 'side' },
  food: { control: 'line' },
  medicine_name: { control: 'line' },
  dose: { control: 'line' },
  note: { control: 'note' },
};

/** The inputs of an entry's kind, then one for any other detail that it has, so that none is hidden. */
export function inputsOf(entry) {
  const { details, labels, endIsLength, side } = descriptionOf(entry);
  const others = DETAIL_FIELDS.filter((field) => !details.includes(field) && entry[field] !== null);
  const hasAmount = details.some((field) => INPUTS[field].name === 'amount');
  return [...details, ...others, 'note']
    .filter((field) => field !== 'ended_at' || (endIsLength && !side))
    .map((field) => {
      const { control, name = field } = INPUTS[field];
      const isSecondAmount = name === 'amount' && hasAmount && others.includes(field);
      const label = labels[field] ?? (field === 'ended_at' ? name : field);
      return { field, control, label, name: isSecondAmount ? field : name };
    });
}

/** What an input shows of an entry. */
export const shownBy = ({ control, field }, entry, units) =>
  CONTROLS[control].show(field, entry, units);

/** What was `typed` in an input, as `{ value }` to store or `{ error }`. */
export const readTyped = ({ control, field }, typed, entry, units) =>
  CONTROLS[control].read(field, typed, entry, units);

// An input that has been read has the `change` that it makes, or an `error`.

export const setsAny =
  (fields) =>
  ({ change }) =>
    change && fields.some((field) => field in change);
export const editedBy = (entry, inputs) =>
  Object.assign({}, entry, ...inputs.map(({ change }) => change));
export const refused = (input, error) => ({ ...input, change: null, error });
