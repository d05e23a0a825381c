import {
  changeOfKind,
  checkField,
  DAY_MS,
  descriptionOf,
  DETAIL_FIELDS,
  lengthOf,
  MINUTE_MS,
  toInstant,
  normalise,
} from '@baby-log/core';
import { hasSides } from './lengths.js';
import { isTiming, secondsAt, TIMER_STEPS } from './nursing.js';
import { inUnit, readNumber, readQuantity, unitOf } from './units.js';

const SIDES = ['left_seconds', 'right_seconds'];

const minutesText = (ms) => (ms === null ? '' : String(Math.round(ms / MINUTE_MS)));
const endAfter = ({ started_at }, ms) => (ms ? toInstant(Date.parse(started_at) + ms) : null);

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

// How each sort of input shows a field of an entry, and reads it back.
const CONTROLS = {
  choice: { show: (field, entry) => entry[field], read: (field, value) => ({ value }) },
  quantity: {
    show: (field, entry, units) =>
      entry[field] === null ? '' : String(inUnit(entry[field], unitOf(field, units))),
    read: (field, text, entry, units) => readQuantity(field, text, units),
  },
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
const INPUTS = {
  milk: { control: 'choice' },
  amount_ml: { control: 'quantity', name: 'amount' },
  amount_g: { control: 'quantity', name: 'amount' },
  left_ml: { control: 'quantity' },
  right_ml: { control: 'quantity' },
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
function inputsOf(entry) {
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

function changeKind(entry, kind, usualBottle) {
  if (kind === undefined || kind === entry[descriptionOf(entry).kindField]) return {};
  const usual = Object.entries((kind === 'bottle' && usualBottle) || {});
  const unsaid = usual.filter(([field]) => entry[field] === null);
  return { ...changeOfKind(entry, kind), ...Object.fromEntries(unsaid) };
}

/** What reads as it did is no change, so that no rounding is ever written back. */
function readInput(input, entry, touched, units) {
  const { show, read } = CONTROLS[input.control];
  const opened = show(input.field, entry, units);
  const typed = touched[input.name];
  // A side always counts as typed if the whole length stood there, or a timer is moving it on.
  const isSettled = input.control !== 'side' || (hasSides(entry) && entry.ended_at !== null);
  const isAsItWas = typed === opened && isSettled;
  if (typed === undefined || isAsItWas) return { ...input, value: opened };
  const { value, error } = read(input.field, typed, entry, units);
  return { ...input, value: typed, error, change: !error && { [input.field]: value } };
}

/**
 * A nursing with a length but no sides was all on one side, so its length shows there. Typing in
 * either side `pins` that text to its own, which then no longer follows the kind.
 */
function withLengthOnSide(inputs, entry, touched, units) {
  const { side } = descriptionOf(entry);
  const isSplit = hasSides(entry) || SIDES.some((field) => touched[field] !== undefined);
  if (!side || isSplit) return inputs;
  const length = { ...INPUTS.ended_at, field: 'ended_at' };
  const { value, error, change } = readInput(length, entry, touched, units);
  return inputs.map((input) => ({
    ...input,
    ...(input.control === 'side' && { pins: { [side]: value } }),
    ...(input.field === side && { value, error, change }),
  }));
}

const setsSide = ({ change }) => change && SIDES.some((field) => field in change);

/** A nursing lasts as long as its two sides together. */
function withSidesAdded(inputs, entry) {
  if (!inputs.some(setsSide)) return inputs;
  const edited = Object.assign({}, entry, ...inputs.map(({ change }) => change));
  const length = (edited.left_seconds + edited.right_seconds) * 1000;
  const ended_at = endAfter(entry, length);
  return inputs.map((input) => {
    if (!setsSide(input)) return input;
    return length < DAY_MS
      ? { ...input, change: { ...input.change, ended_at } }
      : { ...input, change: null, error: 'duration_out_of_range' };
  });
}

/**
 * Reads what a parent has `touched` of an entry's kind, details and note. Each of `inputs` is
 * `{ name, field, control, label, value, error, pins }`, in the order shown. While the entry
 * `hasTimer` on, its sides are the timer's as they stand, and typing one ends the timer there.
 */
export function readDetails(stored, touched, { units, usualBottle, now }) {
  const ofKind = changeKind(stored, touched.kind, usualBottle);
  const chosen = { ...stored, ...ofKind };
  const hasTimer = isTiming(chosen, now);
  const entry = hasTimer ? { ...chosen, ...secondsAt(chosen, now) } : chosen;
  const plain = inputsOf(entry).map((input) => readInput(input, entry, touched, units));
  const inputs = withSidesAdded(withLengthOnSide(plain, entry, touched, units), entry);
  const ofTimer = hasTimer && inputs.some(setsSide) && TIMER_STEPS.done(chosen, now);
  const changes = Object.assign(ofKind, ofTimer, ...inputs.map(({ change }) => change));
  return { inputs, changes, hasTimer };
}
