import { DAY_MS, HOUR_MS, MINUTE_MS, stampOf } from '@baby-log/core';
import { isFuture } from './calendar.js';
import { onTheMinute, timeBetween } from './lengths.js';

// No baby is awake for longer: a sleep has gone unlogged, and the figure would be wrong.
export const LONGEST_AWAKE_MS = 12 * HOUR_MS;
const JUST_NOW_MS = 5 * MINUTE_MS;

export const isOpenSleep = (entry) => entry.type === 'sleep' && entry.ended_at === null;

const hasEnded = (entry, now) =>
  entry.type === 'sleep' && entry.ended_at !== null && !isFuture(entry.ended_at, now);

/** Whether a sleep began so lately that a tap on Sleep was probably meant to begin it too. */
export const hasJustBegun = ({ started_at }, now) => now - Date.parse(started_at) < JUST_NOW_MS;

/** Whether a sleep ended so lately that a tap on Sleep was probably meant to end it too. */
export const hasJustEnded = ({ ended_at }, now) =>
  ended_at !== null && now - Date.parse(ended_at) < JUST_NOW_MS;

/**
 * An open sleep is stale once it is a day old, or another sleep has ended after it began. It then
 * needs an end time, counts nowhere and blocks nothing. `others` must hold the last two days' sleeps.
 */
export function isStaleSleep(entry, others, now) {
  if (!isOpenSleep(entry)) return false;
  // An end that was logged before this sleep was opened only looks later, by a partner's fast clock.
  const wasEndedFirst = (other) => other.field_at?.ended_at < stampOf(entry, 'type');
  const outlasts = (other) =>
    hasEnded(other, now) && other.ended_at > entry.started_at && !wasEndedFirst(other);
  return now - Date.parse(entry.started_at) >= DAY_MS || others.some(outlasts);
}

/** The open sleeps that have begun and are not stale, earliest first. Two offline phones can each start one. */
export const runningSleeps = (entries, now) =>
  entries
    .filter((entry) => isOpenSleep(entry) && !isFuture(entry.started_at, now))
    .filter((sleep) => !isStaleSleep(sleep, entries, now))
    .sort((a, b) => Date.parse(a.started_at) - Date.parse(b.started_at));

/** Whether an edit from `before` to `after` sets a sleep running while one of the `others` runs. */
export function opensSecondSleep(before, after, others, now) {
  const runningWith = (entry) => runningSleeps(entry.deleted ? others : [entry, ...others], now);
  const running = runningWith(before);
  return running.length > 0 && !running.includes(before) && runningWith(after).includes(after);
}

/**
 * When an entry began and ended, in milliseconds and on the minute, as its times are shown.
 * A running sleep reaches to now; others end at once.
 */
export function spanOf(entry, others, now) {
  const start = onTheMinute(entry.started_at);
  if (entry.ended_at) return { start, end: onTheMinute(entry.ended_at) };
  const isRunning = isOpenSleep(entry) && !isStaleSleep(entry, others, now);
  return { start, end: isRunning ? Math.max(start, onTheMinute(now)) : start };
}

/** How long the baby has been awake, or `null` if the log cannot tell. */
export function awakeFor(entries, now) {
  const ends = entries.filter((entry) => hasEnded(entry, now)).map((sleep) => sleep.ended_at);
  const wokeAt = ends.sort().at(-1);
  const isSinceWaking = ({ started_at }) => started_at >= wokeAt && !isFuture(started_at, now);
  if (!wokeAt || entries.filter(isOpenSleep).some(isSinceWaking)) return null;
  const awake = Math.max(0, timeBetween(wokeAt, now));
  return awake < LONGEST_AWAKE_MS ? awake : null;
}

/** Whether `entry` is a feed or a diaper during a running `sleep`, which may have ended unlogged. */
export const interrupts = (entry, sleep, now) =>
  ['feed', 'diaper'].includes(entry.type) &&
  entry.started_at > sleep.started_at &&
  !isFuture(entry.started_at, now);
