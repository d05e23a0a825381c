import { applyEdit, endIsLength, lengthOf, RECORD_KINDS, toInstant } from '@baby-log/core';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isFuture } from './calendar.js';
import { onTheMinute } from './lengths.js';
import {
  endOf,
  isOnGuessedDay,
  isPicked,
  startOf,
  timeOf,
  toTimeText,
  unguessedStart,
} from './pickedTime.js';
import { isOpenSleep, isStaleSleep, opensSecondSleep, runningSleeps, spanOf } from './sleep.js';

// An earlier time is a slip in the year.
const EARLIEST = Date.UTC(2000, 0, 1);

/** The errors that only say what is left to fill in. They are hints until the parent tries to leave. */
export const UNFINISHED = [
  'needs_time',
  'needs_start',
  'needs_end',
  'needs_end_while_asleep',
  'overlaps_sleep',
];

const unpicked = (stored) => {
  const instant = stored && Date.parse(stored);
  return { instant, time: stored && toTimeText(instant) };
};

function picked(pick, instant, start, now) {
  const time = timeOf(pick);
  const shown = { instant, time, isGuess: isOnGuessedDay(pick, instant, start) };
  if (instant < EARLIEST) return { ...shown, error: 'date_invalid' };
  if (toTimeText(instant) !== time) return { ...shown, error: 'time_skipped' };
  if (!isFuture(instant, now)) return shown;
  return { ...shown, error: pick.isTimed ? 'time_in_future' : 'needs_time' };
}

/** A sleep may start in the minute in which the last one ended, whatever that one's seconds. */
function afterAdjoining(start, otherSleeps) {
  const ends = otherSleeps.map(({ ended_at }) => Date.parse(ended_at));
  return Math.max(start, ...ends.filter((end) => onTheMinute(end) === onTheMinute(start)));
}

function showStart(entry, pick, { otherSleeps, now }) {
  if (!isPicked(pick)) return unpicked(entry.started_at);
  const start = startOf(pick);
  const isMovedSleep = entry.type === 'sleep' && start !== pick.from;
  const instant = isMovedSleep ? afterAdjoining(start, otherSleeps) : start;
  return { ...picked(pick, instant, start, now), otherDay: unguessedStart(pick) };
}

const fitsAsSleep = (start, end) =>
  !RECORD_KINDS.entries.together({
    type: 'sleep',
    started_at: toInstant(start),
    ended_at: toInstant(end),
  });

/** A finished sleep whose start is given a date that its end cannot reach moves there whole. */
function carriedEnd(entry, startPick, start, now) {
  if (!startPick?.date || !entry.ended_at || fitsAsSleep(start, entry.ended_at)) return undefined;
  const end = addDays(entry.ended_at, differenceInCalendarDays(start, entry.started_at)).getTime();
  return fitsAsSleep(start, end) && !isFuture(end, now)
    ? { ...unpicked(toInstant(end)), isGuess: true, from: Date.parse(entry.ended_at) }
    : undefined;
}

function showEnd(entry, touched, start, { isNew, now }) {
  const pick = touched.ended_at;
  if (pick === null) return unpicked(null);
  if (!isPicked(pick))
    return carriedEnd(entry, touched.started_at, start, now) ?? unpicked(entry.ended_at);
  const end = picked(pick, endOf(pick, start), start, now);
  // A new sleep's start is only a stand-in until it is picked, and the end's day follows it.
  const waitsForStart = isNew && end.error === 'time_in_future' && !touched.started_at?.isTimed;
  return waitsForStart && !pick.isDated ? { ...end, error: 'needs_start' } : end;
}

/** Why a sleep may not be left open, if it may not. */
function openProblem(entry, edited, { otherSleeps, isNew, now }) {
  const isReopened = entry.ended_at !== null;
  // Saving adds a new entry to the log, and brings back one that the partner has deleted.
  const before = isNew ? { ...entry, deleted: true } : entry;
  if (opensSecondSleep(before, { ...edited, deleted: false }, otherSleeps, now)) {
    return { error: isReopened ? 'sleep_already_open' : 'needs_end_while_asleep' };
  }
  // Any of these would leave it stale, under the parent's eyes.
  const isMovedInto = ({ ended_at }) =>
    ended_at > edited.started_at && ended_at <= entry.started_at;
  if (otherSleeps.some(isMovedInto)) return { error: 'overlaps_sleep' };
  if (!(isReopened || isNew) || !isStaleSleep(edited, otherSleeps, now)) return undefined;
  return { error: isNew ? 'needs_end' : 'later_sleep' };
}

/** Why a sleep's start and end do not fit. It is no fault while either has yet to be set. */
function pairProblem(edited, touched) {
  const problem = RECORD_KINDS.entries.together(edited);
  if (problem && !isPicked(touched.started_at)) return { error: 'needs_start' };
  if (problem && !touched.ended_at?.isTimed) return { error: 'needs_end' };
  return problem && !touched.started_at.isTimed ? { error: 'needs_start' } : problem;
}

/** Refuses a sleep's new end, and then its new start, until they fit each other and the log. */
function fitSleep(entry, touched, { changes, errors }, context) {
  const changed = ['ended_at', 'started_at'].filter((field) => field in changes);
  // A new sleep is stored whole or not at all, so it has one thing to say.
  const isSettled = Object.keys(errors).length === 0;
  for (const field of context.isNew ? ['ended_at'].filter(() => isSettled) : changed) {
    const edited = { ...entry, ...changes };
    const problem = isOpenSleep(edited)
      ? openProblem(entry, edited, context)
      : pairProblem(edited, touched);
    if (!problem) continue;
    errors[field] = errors.ended_at ? 'needs_end' : problem.error;
    delete changes[field];
  }
  if ('ended_at' in changes && !(entry.ended_at && changes.ended_at)) {
    changes.ended_by = changes.ended_at && context.userId;
  }
}

/**
 * Reads the picks for an entry's start and end. `times` are what to show for each:
 * `{ instant, time, isGuess, otherDay, from }`, where `from` is what a pick starts from if that is not
 * the instant. `changes` are what can be stored, and `errors` why the rest can't.
 */
export function readTimes(entry, touched, context) {
  const times = { started_at: showStart(entry, touched.started_at, context) };
  if (!endIsLength(entry)) {
    times.ended_at = showEnd(entry, touched, times.started_at.instant, context);
  }

  const read = { times, changes: {}, errors: {} };
  for (const [field, { instant, error }] of Object.entries(times)) {
    const value = instant === null ? null : toInstant(instant);
    if (error) read.errors[field] = error;
    else if (value !== entry[field]) read.changes[field] = value;
  }

  if (!endIsLength(entry)) fitSleep(entry, touched, read, context);
  else if (read.changes.started_at && entry.ended_at) {
    read.changes.ended_at = toInstant(times.started_at.instant + lengthOf(entry));
  }
  return read;
}

/**
 * What saving `changes` to a sleep would do to the `others`: the running sleep that it `stops`, by
 * ending after that one began, and an ended one that it `overlaps`.
 */
export function clashesOf(sleep, changes, others, { isNew, now }) {
  const edited = applyEdit('entries', sleep, changes, now);
  const running = runningSleeps(isNew ? others : [sleep, ...others], now);
  const { start, end } = spanOf(edited, others, now);
  const isOverlapped = (other) =>
    other.ended_at &&
    Math.max(onTheMinute(start), onTheMinute(other.started_at)) <
      Math.min(onTheMinute(end), onTheMinute(other.ended_at));
  return {
    // Sleeps that run side by side show as one, and are ended as one.
    stops: running.includes(sleep)
      ? undefined
      : running.find((other) => isStaleSleep(other, [edited], now)),
    overlaps: others.find(isOverlapped),
  };
}
