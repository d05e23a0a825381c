import { changeOfKind, DAY_MS, descriptionOf, displacedBy, SIDES } from '@baby-log/core';
import {
  endAfter,
  INPUTS,
  inputsOf,
  readTyped,
  refused,
  setsAny,
  shownBy,
  editedBy,
} from './entryInputs.js';
import { withSharesAdded } from './entryPumping.js';
import { hasSides } from './lengths.js';
import { FORGOTTEN_STEPS, hasTimer, isTiming, secondsAt, TIMER_STEPS } from './nursing.js';

/** The changes that end an entry's timer, if it has one. A forgotten one's last turn is not known. */
function endTimer(entry, now) {
  if (!hasTimer(entry)) return undefined;
  return isTiming(entry, now) ? TIMER_STEPS.done(entry, now) : FORGOTTEN_STEPS.abandon(entry);
}

function changeKind(entry, touched, { usualBottle, now }) {
  const { kind } = touched;
  const { kindField, isNursing } = descriptionOf(entry);
  if (kind === undefined || kind === entry[kindField]) return {};
  // Taking a kind away is never a way to lose what the partner has given it since.
  if (kind === null && (displacedBy(entry, kind).length > 0 || hasTimer(entry))) return {};
  const endsNursing =
    isNursing && !descriptionOf({ ...entry, ...changeOfKind(entry, kind) }).isNursing;
  // A nursing that becomes another feed loses its sides, but not the time that it took.
  const ofLength = endsNursing && endTimer(entry, now);
  const changes = { ...ofLength, ...changeOfKind({ ...entry, ...ofLength }, kind) };
  // The usual bottle fills only what nobody has spoken of, even in words that were refused.
  const isUnsaid = ([field]) =>
    entry[field] === null && touched[INPUTS[field].name ?? field] === undefined;
  const usual = Object.entries((kind === 'bottle' && usualBottle) || {}).filter(isUnsaid);
  return { ...changes, ...Object.fromEntries(usual) };
}

/** What reads as it did is no change, so that no rounding is ever written back. */
function readInput(input, entry, touched, units) {
  const opened = shownBy(input, entry, units);
  const typed = touched[input.name];
  // A side always counts as typed if the whole length stood there, or a timer is moving it on.
  const isSettled = input.control !== 'side' || (hasSides(entry) && entry.ended_at !== null);
  const isAsItWas = typed === opened && isSettled;
  if (typed === undefined || isAsItWas) return { ...input, value: opened };
  const { value, error } = readTyped(input, typed, entry, units);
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

const setsSide = setsAny(SIDES);

/** A nursing lasts as long as its two sides together. */
function withSidesAdded(inputs, entry) {
  if (!inputs.some(setsSide)) return inputs;
  const edited = editedBy(entry, inputs);
  const length = (edited.left_seconds + edited.right_seconds) * 1000;
  const ended_at = endAfter(entry, length);
  return inputs.map((input) => {
    if (!setsSide(input)) return input;
    return length < DAY_MS
      ? { ...input, change: { ...input.change, ended_at } }
      : refused(input, 'duration_out_of_range');
  });
}

/**
 * Reads what a parent has `touched` of an entry's kind, details and note. Each of `inputs` is
 * `{ name, field, control, label, value, error, pins }`, in the order shown. While the entry
 * `hasTimer` on, its sides are the timer's as they stand, and typing one ends it by `timerEnd`.
 */
export function readDetails(stored, touched, context) {
  const { units, now } = context;
  const ofKind = changeKind(stored, touched, context);
  const chosen = { ...stored, ...ofKind };
  const isTimed = isTiming(chosen, now);
  const entry = isTimed ? { ...chosen, ...secondsAt(chosen, now) } : chosen;
  const plain = inputsOf(entry).map((input) => readInput(input, entry, touched, units));
  const timed = withSidesAdded(withLengthOnSide(plain, entry, touched, units), entry);
  const inputs = withSharesAdded(timed, entry, touched, units);
  const timerEnd = inputs.some(setsSide) ? endTimer(chosen, now) : undefined;
  const changes = editedBy({ ...timerEnd, ...ofKind }, inputs);
  return { inputs, changes, hasTimer: isTimed, timerEnd };
}
