import { HOUR_MS } from '@baby-log/core';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parse } from 'date-fns/parse';
import { fromDateText } from './calendar.js';
import { onTheMinute } from './lengths.js';

// The editor keeps what a parent has picked, and works the instant out from all of it each time, so
// the order of picking makes no difference. A pick holds:
//   from      the instant that it started from, or `null` for a sleep with no end yet
//   date      2027-01-06, and `time`, 23:50, where they were picked
//   at        when the last of those was picked, so that no guess changes as the clock moves on
//   isDated   the day is the parent's own, and is never guessed
//   isTimed   the clock time is the parent's own

// A change this small is a correction, even across midnight, however old the entry is.
const SLIP_MS = 2 * HOUR_MS;
// For a recent entry, so is one this small.
const NEARBY_MS = 3 * HOUR_MS;
const RECENT_MS = 12 * HOUR_MS;

export const toTimeText = (instant) => format(instant, 'HH:mm');

/** A clock time on a day that has every one, to word it or to put it under a picker's wheel. */
export const onPlainDay = (timeText, now) =>
  parse(timeText, 'HH:mm', new Date(now).setMonth(0, 15));

// Each of these three adds to the `pick` so far, if any. `shown` is the instant on screen.

export const pickDate = (pick, shown, date, at) => ({
  from: shown,
  ...pick,
  date,
  at,
  isDated: true,
});

export const pickTime = (pick, shown, time, at) => ({
  from: shown,
  ...pick,
  time,
  at,
  isTimed: true,
});

export const pickInstant = (pick, instant) => ({
  from: instant,
  isDated: pick?.isDated,
  isTimed: true,
});

/** What is left of a pick once it is stored: a day that the parent chose stays theirs. */
export const afterStoring = (pick) => (pick?.isDated ? { isDated: true } : undefined);

export const isPicked = (pick) => pick?.from !== undefined;

/** The clock time that a pick asks for. The day may lack it, if the clocks went forward. */
export const timeOf = (pick) => pick.time ?? toTimeText(pick.from);

/** A pick's clock time on `day`. Of an hour that a clock change repeats, the pass that fits best. */
function onDay(day, pick, notBefore = -Infinity) {
  const { from, at } = pick;
  const time = timeOf(pick);
  if (from !== null && isSameDay(from, day) && time === toTimeText(from)) return from;
  const first = parse(time, 'HH:mm', day).getTime();
  const second = first + HOUR_MS;
  if (toTimeText(second) !== time) return first;
  const isSecondNearer = from !== null && second <= at && second - from < from - first;
  return first < notBefore || isSecondNearer ? second : first;
}

const isGuessed = (pick) => Boolean(pick.time) && !pick.isDated;
const onOwnDay = (pick, notBefore) =>
  onDay(pick.date ? fromDateText(pick.date) : pick.from, pick, notBefore);

/**
 * The start that a pick means. Its day changes only if no date was picked: 23:50 corrected to 00:10
 * is twenty minutes later, and at 10:00, 21:00 is last night.
 */
export function startOf(pick) {
  const same = onOwnDay(pick);
  if (!isGuessed(pick) || same === pick.from) return same;
  const { from, at } = pick;
  const [before, after] = [-1, 1].map((days) => onDay(addDays(from, days), pick));
  if (same > at) return same - at > NEARBY_MS || from - before <= NEARBY_MS ? before : same;
  if (from - before <= SLIP_MS) return before;
  const reach = at - from <= RECENT_MS ? NEARBY_MS : SLIP_MS;
  return after - from <= reach && after <= at ? after : same;
}

/** The start that a pick would mean had its day not been guessed, if that has gone by too. */
export function unguessedStart(pick) {
  const same = onOwnDay(pick);
  return same !== startOf(pick) && same <= pick.at ? same : undefined;
}

/**
 * The end that a pick means for a sleep: the first such time after its `start`. If that is hours
 * away, the parent means the one gone by, and has yet to move the start.
 */
export function endOf(pick, start) {
  const earliest = onTheMinute(start);
  if (!isGuessed(pick)) return onOwnDay(pick, earliest);
  const days = onDay(start, pick, earliest) < earliest ? 1 : 0;
  const next = onDay(addDays(start, days), pick, earliest);
  return next - pick.at > NEARBY_MS ? onDay(addDays(start, days - 1), pick) : next;
}

/** Whether a pick came to another day than it started from, without the parent saying so. */
export const isOnGuessedDay = (pick, instant, start) =>
  isGuessed(pick) && !isSameDay(instant, pick.from ?? start);
