import { DAY_MS, descriptionOf, HOUR_MS, toInstant } from '@baby-log/core';
import { isFuture } from './calendar.js';

// Nothing counts in the background. A timer is the seconds of each side up to its last tap, the time
// of that tap (`timer_at`), and whether it has been 'running' or 'paused' since.

const FORGOTTEN_MS = HOUR_MS;
// No turn at the breast is shorter: a Switch that is followed so soon by another tap began none.
const LEAST_TURN_SECONDS = 15;
const OTHER_SIDE = { breast_left: 'breast_right', breast_right: 'breast_left' };

export const isNursing = (entry) => descriptionOf(entry).isNursing;

/** The latest nursing of `entries`, newest first. */
export const lastNursingOf = (entries, now) =>
  entries.find((entry) => isNursing(entry) && !isFuture(entry.started_at, now));

/** The side to offer after this nursing, if its own is known. */
export const otherSide = (nursing) => OTHER_SIDE[nursing.feed_kind];

/** The fields that time a nursing's present side and its other one. */
export const sidesOf = (nursing) =>
  [nursing.feed_kind, otherSide(nursing)].map(
    (feed_kind) => descriptionOf({ type: 'feed', feed_kind }).side,
  );

/** The time since a timer's last tap. An entry that is read has `tappedAt`: see db/timerClock.js. */
const sinceTap = (entry, now) => now - (entry.tappedAt ?? Date.parse(entry.timer_at));

/** Whether a timer has yet to be ended. A length or another kind, given by any version, ends it. */
export const hasTimer = (entry) =>
  Boolean(entry.timer && otherSide(entry)) && entry.ended_at === null;

/** Whether an entry's timer is on, and was touched lately enough to be believed. */
export const isTiming = (entry, now) =>
  hasTimer(entry) && Math.abs(sinceTap(entry, now)) < FORGOTTEN_MS;

/** The nursing under way among `entries`, newest first. */
export function timedNursingOf(entries, now) {
  const last = lastNursingOf(entries, now);
  return last && isTiming(last, now) ? last : undefined;
}

/**
 * The latest timer of the last day that was left on, for an hour or until a later nursing. Only the
 * parent knows how long that feed was.
 */
export function forgottenNursingOf(entries, now) {
  const timed = timedNursingOf(entries, now);
  const isOfLastDay = ({ started_at }) =>
    now - Date.parse(started_at) < DAY_MS && !isFuture(started_at, now);
  return entries.find((entry) => hasTimer(entry) && entry !== timed && isOfLastDay(entry));
}

const runningSeconds = (entry, now) =>
  entry.timer === 'running' ? Math.max(0, Math.floor(sinceTap(entry, now) / 1000)) : 0;

/** `left_seconds` and `right_seconds` as they stand at `now`, with the running turn on `side`. */
export function secondsAt(entry, now, side = sidesOf(entry)[0]) {
  const { left_seconds, right_seconds } = entry;
  return { left_seconds, right_seconds, [side]: entry[side] + runningSeconds(entry, now) || null };
}

/** The sides at a tap, and the one that the baby was last really on. */
function settled(entry, now) {
  const [side, other] = sidesOf(entry);
  const isSlip =
    entry.timer === 'running' &&
    runningSeconds(entry, now) < LEAST_TURN_SECONDS &&
    entry[other] >= LEAST_TURN_SECONDS;
  return {
    ...secondsAt(entry, now, isSlip ? other : side),
    feed_kind: isSlip ? otherSide(entry) : entry.feed_kind,
  };
}

/** The fields of a timer that runs from the start of its feed. */
export const startTimer = (entry) => ({ timer: 'running', timer_at: entry.started_at });

function ended(entry, sides) {
  const length = 1000 * (sides.left_seconds + sides.right_seconds);
  const ended_at = length > 0 ? toInstant(Date.parse(entry.started_at) + length) : null;
  return { ...sides, ended_at, timer: null, timer_at: null };
}

/** The changes that each of the timer's buttons makes, with `timer_at` on this phone's clock. */
export const TIMER_STEPS = {
  pause: (entry, now) => ({ ...settled(entry, now), timer: 'paused', timer_at: toInstant(now) }),
  // It takes up the last seconds of its turn again, so that it does not pass for a slip.
  resume(entry, now) {
    const [side] = sidesOf(entry);
    const seconds = secondsAt(entry, now);
    const takenUp = Math.min(seconds[side] ?? 0, LEAST_TURN_SECONDS);
    const timer_at = toInstant(now - 1000 * takenUp);
    return { ...seconds, [side]: seconds[side] - takenUp || null, timer: 'running', timer_at };
  },
  switch: (entry, now) => ({
    ...settled(entry, now),
    feed_kind: otherSide(entry),
    timer: 'running',
    timer_at: toInstant(now),
  }),
  done: (entry, now) => ended(entry, settled(entry, now)),
};

/** What a parent can say of a forgotten timer: that it is right, or that its last turn is unknown. */
export const FORGOTTEN_STEPS = {
  resume: TIMER_STEPS.resume,
  abandon: (entry) =>
    ended(entry, { left_seconds: entry.left_seconds, right_seconds: entry.right_seconds }),
};

/**
 * The changes to a timer whose feed is given another start. The minutes go to, or come from, the
 * side that it has switched from, if there is one.
 */
export function moveStart(entry, startedAt, now) {
  if (!isTiming(entry, now)) return {};
  const [side, other] = sidesOf(entry);
  const changes = {};
  let gain = Math.round((Date.parse(entry.started_at) - Date.parse(startedAt)) / 1000);
  for (const field of entry[other] ? [other, side] : [side]) {
    const seconds = Math.max(0, entry[field] + gain);
    gain -= seconds - entry[field];
    changes[field] = seconds || null;
  }
  const ofRunningTurn = Math.min(-gain, runningSeconds(entry, now));
  if (ofRunningTurn > 0) {
    changes.timer_at = toInstant(Date.parse(entry.timer_at) + 1000 * ofRunningTurn);
    if (entry.tappedAt) changes.tappedAt = entry.tappedAt + 1000 * ofRunningTurn;
  }
  return changes;
}
