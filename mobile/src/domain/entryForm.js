import {
  checkField,
  DAY_MS,
  DIAPER_KINDS,
  FEED_KINDS,
  lengthOf,
  MINUTE_MS,
  OTHER_KINDS,
  RECORD_KINDS,
  toInstant,
} from '@baby-log/core';
import { isOpenSleep, isStaleSleep, opensSecondSleep } from './sleep.js';
import { inUnit, rangeInUnit, readNumber, readQuantity, unitOf, UNITS } from './units.js';

export const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;
// An earlier time is a slip in the year.
const EARLIEST = Date.UTC(2000, 0, 1);

/** The field that holds each type's kind, and its choices. A sleep has none. */
export const KINDS_OF_TYPE = {
  feed: { field: 'feed_kind', choices: FEED_KINDS },
  diaper: { field: 'diaper_kind', choices: DIAPER_KINDS },
  other: { field: 'other_kind', choices: OTHER_KINDS },
};

/** An entry as the editor shows it: text for what is typed, and milliseconds for its times. */
export function toEntryForm(entry, units) {
  const { feed_kind, diaper_kind, other_kind, amount_ml, ended_at } = entry;
  return {
    feed_kind,
    diaper_kind,
    other_kind,
    amount_ml: amount_ml === null ? '' : String(inUnit(amount_ml, unitOf('amount_ml', units))),
    duration: ended_at === null ? '' : String(Math.round(lengthOf(entry) / MINUTE_MS)),
    started_at: Date.parse(entry.started_at),
    ended_at: ended_at && Date.parse(ended_at),
    note: entry.note ?? '',
  };
}

/** The amount's text after one press of a stepper. An empty field starts from `usualMl`. */
export function stepAmount(text, direction, units, usualMl) {
  const unit = unitOf('amount_ml', units);
  const { value, error } = readQuantity('amount_ml', text, units);
  if (value === null && usualMl) return String(inUnit(usualMl, unit));
  const { step } = UNITS[unit];
  const { min, max } = rangeInUnit('amount_ml', unit);
  if (error === 'out_of_range') return String(readNumber(text).value < 0 ? min : max);
  const round = direction > 0 ? Math.floor : Math.ceil;
  const stepped = (round(inUnit(value ?? 0, unit) / step) + direction) * step;
  return String(Math.min(max, Math.max(min, stepped)));
}

function readDuration(text) {
  const { value, suffix, error } = readNumber(text);
  if (error) return { error };
  if (!/^(m|mins?|minutes?|분)?$/.test(suffix)) return { error: 'not_a_number' };
  const length = Math.round(value * MINUTE_MS);
  return length < 0 || length >= DAY_MS
    ? { error: 'duration_out_of_range' }
    : { value: length || null };
}

function readTime(instant, { now }) {
  if (instant === null) return { value: null };
  if (instant < EARLIEST) return { error: 'date_invalid' };
  return instant > now + FUTURE_ALLOWANCE_MS
    ? { error: 'time_in_future' }
    : { value: toInstant(instant) };
}

const READERS = {
  amount_ml: (text, { units }) => readQuantity('amount_ml', text, units),
  duration: readDuration,
  started_at: readTime,
  ended_at: readTime,
  note: (text) => checkField('entries', 'note', text.trim() === '' ? null : text),
};

/** A feed is a start and a length, so its end follows a change to either. */
function followFeedEnd(entry, changes) {
  if (!('started_at' in changes || 'duration' in changes)) return;
  const length = 'duration' in changes ? changes.duration : lengthOf(entry);
  const start = Date.parse(changes.started_at ?? entry.started_at);
  if (length !== null || entry.ended_at) changes.ended_at = length && toInstant(start + length);
  delete changes.duration;
}

/** Why an edit may not leave a sleep open, if it may not. */
function openSleepProblem(entry, edited, { otherSleeps, now }) {
  // Saving also brings back an entry that the partner has deleted.
  if (opensSecondSleep(entry, { ...edited, deleted: false }, otherSleeps, now)) {
    return 'sleep_already_open';
  }
  // Either of these would leave it stale, under the parent's eyes.
  const isMovedInto = ({ ended_at }) =>
    ended_at > edited.started_at && ended_at <= entry.started_at;
  if (otherSleeps.some(isMovedInto)) return 'overlaps_sleep';
  return entry.ended_at && isStaleSleep(edited, otherSleeps, now) ? 'later_sleep' : undefined;
}

/** Refuses a sleep's new end, and then its new start, until they fit each other and the log. */
function fitSleepTimes(entry, changes, errors, context) {
  for (const field of ['ended_at', 'started_at'].filter((name) => name in changes)) {
    const edited = { ...entry, ...changes };
    const problem = isOpenSleep(edited)
      ? openSleepProblem(entry, edited, context)
      : RECORD_KINDS.entries.together(edited)?.error;
    if (!problem) continue;
    errors[field] = problem;
    delete changes[field];
  }
  if ('ended_at' in changes && !(entry.ended_at && changes.ended_at)) {
    changes.ended_by = changes.ended_at && context.userId;
  }
}

/**
 * Reads the fields that a parent has `touched` into the `changes` to store, and an error code for
 * each that can't be. What reads as it did is no change, so that no rounding is ever written back.
 */
export function readEntryForm(entry, touched, context) {
  const shown = toEntryForm(entry, context.units);
  const changes = {};
  const errors = {};
  for (const [field, input] of Object.entries(touched)) {
    if (input === undefined || input === shown[field]) continue;
    const { value, error } = READERS[field]?.(input, context) ?? { value: input };
    if (error) errors[field] = error;
    else changes[field] = value;
  }
  if (entry.type === 'sleep') fitSleepTimes(entry, changes, errors, context);
  else followFeedEnd(entry, changes);
  return { changes, errors };
}
