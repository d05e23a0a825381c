import { endIsLength, lengthOf, MINUTE_MS } from '@baby-log/core';

/** An instant as a clock shows it, without its seconds, in milliseconds. */
export const onTheMinute = (instant) =>
  Math.floor(new Date(instant).getTime() / MINUTE_MS) * MINUTE_MS;

/** The time between two instants as a parent works it out: 21:00:40 to 03:00:10 is six hours. */
export const timeBetween = (from, to) => onTheMinute(to) - onTheMinute(from);

export const hasSides = (entry) => entry.left_seconds > 0 || entry.right_seconds > 0;

const inWholeMinutes = (ms) => Math.round(ms / MINUTE_MS) * MINUTE_MS;

/**
 * An entry's length as it is shown and added up, or `null` if it has none. It is made of the whole
 * minutes on screen, so that a total is the sum of its rows, and a nursing of its two sides.
 */
export function shownLength(entry) {
  if (hasSides(entry)) {
    return inWholeMinutes(entry.left_seconds * 1000) + inWholeMinutes(entry.right_seconds * 1000);
  }
  if (!entry.ended_at) return null;
  return endIsLength(entry)
    ? inWholeMinutes(lengthOf(entry))
    : timeBetween(entry.started_at, entry.ended_at);
}
