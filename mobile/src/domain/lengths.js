import { endIsLength, lengthOf, MINUTE_MS } from '@baby-log/core';

/** An instant as a clock shows it, without its seconds, in milliseconds. */
export const onTheMinute = (instant) =>
  Math.floor(new Date(instant).getTime() / MINUTE_MS) * MINUTE_MS;

/** The time between two instants as a parent works it out: 21:00:40 to 03:00:10 is six hours. */
export const timeBetween = (from, to) => onTheMinute(to) - onTheMinute(from);

/** An entry's length as it is shown and added up, or `null` if it has no end. */
export const shownLength = (entry) =>
  entry.ended_at && !endIsLength(entry)
    ? timeBetween(entry.started_at, entry.ended_at)
    : lengthOf(entry);
