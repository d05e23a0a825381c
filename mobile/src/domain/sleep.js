import { DAY_MS, stampOf } from '@baby-log/core';

export const isOpenSleep = (entry) => entry.type === 'sleep' && entry.ended_at === null;

/**
 * An open sleep is stale once it is a day old, or another sleep has ended after it began. It then
 * needs an end time, counts nowhere and blocks nothing. `others` must hold the last two days' sleeps.
 */
export function isStaleSleep(entry, others, now) {
  if (!isOpenSleep(entry)) return false;
  // An end that was logged before this sleep was opened only looks later, by a partner's fast clock.
  const wasEndedFirst = (other) => other.field_at?.ended_at < stampOf(entry, 'type');
  const outlasts = (other) =>
    other.type === 'sleep' && other.ended_at > entry.started_at && !wasEndedFirst(other);
  return now - Date.parse(entry.started_at) >= DAY_MS || others.some(outlasts);
}

/** The open sleeps that are not stale, earliest first. Two offline phones can each start one. */
export const runningSleeps = (entries, now) =>
  entries
    .filter((entry) => isOpenSleep(entry) && !isStaleSleep(entry, entries, now))
    .sort((a, b) => Date.parse(a.started_at) - Date.parse(b.started_at));

/** Whether an edit from `before` to `after` sets a sleep running while one of the `others` runs. */
export function opensSecondSleep(before, after, others, now) {
  const runningWith = (entry) => runningSleeps(entry.deleted ? others : [entry, ...others], now);
  const running = runningWith(before);
  return running.length > 0 && !running.includes(before) && runningWith(after).includes(after);
}

/** When an entry began and ended, in milliseconds. A running sleep reaches to now; others end at once. */
export function spanOf(entry, others, now) {
  const start = Date.parse(entry.started_at);
  if (entry.ended_at) return { start, end: Date.parse(entry.ended_at) };
  const isRunning = isOpenSleep(entry) && !isStaleSleep(entry, others, now);
  return { start, end: isRunning ? Math.max(start, now) : start };
}
