import { descriptionOf, HOUR_MS, toInstant } from '@baby-log/core';
import { isFuture } from './calendar.js';

// Nothing counts in the background. A timer is the seconds of each side up to its last tap, the time
// of that tap (`timer_at`), and whether it has been 'running' or 'paused' since.

const FORGOTTEN_MS = HOUR_MS;
const OTHER_SIDE = { breast_left: 'breast_right', breast_right: 'breast_left' };

export const isNursing = (entry) => Boolean(descriptionOf(entry).side);

/** The latest nursing of `entries`, newest first. Any timer of an older one was plainly forgotten. */
export const lastNursingOf = (entries, now) =>
  entries.find((entry) => isNursing(entry) && !isFuture(entry.started_at, now));

/** The side to offer after this nursing. */
export const otherSide = (nursing) => OTHER_SIDE[nursing.feed_kind];

/** Whether an entry's timer is on. A length or another kind, given by any version, stops it. */
export const isTiming = (entry, now) =>
  Boolean(entry.timer) &&
  entry.ended_at === null &&
  isNursing(entry) &&
  Math.abs(now - Date.parse(entry.timer_at)) < FORGOTTEN_MS;

/** `left_seconds` and `right_seconds` as they stand at `now`. */
export function secondsAt(entry, now) {
  const { left_seconds, right_seconds, timer, timer_at } = entry;
  const { side } = descriptionOf(entry);
  const since = timer === 'running' ? Math.floor((now - Date.parse(timer_at)) / 1000) : 0;
  return { left_seconds, right_seconds, ...(since > 0 && { [side]: (entry[side] ?? 0) + since }) };
}

/** The fields of a timer that runs from the start of its feed. */
export const startTimer = (entry) => ({ timer: 'running', timer_at: entry.started_at });

const goOn = (entry, now, timer) => ({ ...secondsAt(entry, now), timer, timer_at: toInstant(now) });

/** The changes that each of the timer's buttons makes. */
export const TIMER_STEPS = {
  pause: (entry, now) => goOn(entry, now, 'paused'),
  resume: (entry, now) => goOn(entry, now, 'running'),
  switch: (entry, now) => ({ ...goOn(entry, now, 'running'), feed_kind: otherSide(entry) }),
  done(entry, now) {
    const seconds = secondsAt(entry, now);
    const length = 1000 * (seconds.left_seconds + seconds.right_seconds);
    const ended_at = length > 0 ? toInstant(Date.parse(entry.started_at) + length) : null;
    return { ...seconds, ended_at, timer: null, timer_at: null };
  },
};
