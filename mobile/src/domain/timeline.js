import { set } from 'date-fns';
import { dayOf, MORNING_HOUR, shiftDay } from './calendar.js';
import { pairDuplicates } from './duplicates.js';
import { isStaleSleep, runningSleeps, spanOf } from './sleep.js';
import { totalsOfDay } from './totals.js';

const EVENING_HOUR = 18;

/** Where Home's list begins. Before 07:00 it takes in last evening, so it is not empty at 00:05. */
export function homeBegins(now) {
  const today = dayOf(now);
  if (new Date(now).getHours() >= MORNING_HOUR) return today;
  return set(shiftDay(today, -1), { hours: EVENING_HOUR }).getTime();
}

function groupByDay(rows, isOnce) {
  const days = new Map();
  for (const { span, ...row } of rows) {
    const [first, last] = [dayOf(span.start), dayOf(Math.max(span.start, span.end - 1))];
    for (let day = last; day >= (isOnce ? last : first); day = shiftDay(day, -1)) {
      if (!days.has(day)) days.set(day, []);
      days.get(day).push({ ...row, key: `${day} ${row.entry.id}`, beganEarlier: day > first });
    }
  }
  return [...days].sort(([a], [b]) => b - a);
}

/**
 * Turns entries, newest first, into a list's items: a `{ day, totals }` heading, then that day's
 * `{ entry, ... }` rows. A sleep over midnight stands on both days, unless `isOnce`.
 */
export function buildTimeline(entries, { from, to = Infinity, now, isOnce = false }) {
  // Sleeps that run side by side show as one, from the earliest start.
  const [running, ...alongside] = runningSleeps(entries, now);
  const shown = entries.filter((entry) => !alongside.includes(entry));
  const duplicates = new Set(pairDuplicates(shown).map(([newer]) => newer));
  const rows = shown
    .map((entry) => ({
      entry,
      // A feed that runs past midnight stays on the day it began.
      span: spanOf(entry.type === 'sleep' ? entry : { ...entry, ended_at: null }, entries, now),
      isRunning: entry === running,
      isStale: isStaleSleep(entry, entries, now),
      isDuplicate: duplicates.has(entry),
    }))
    .filter(({ span }) => span.start >= from || span.end > from);

  return groupByDay(rows, isOnce)
    .filter(([day]) => day >= dayOf(from) && day < to)
    .flatMap(([day, rowsOfDay]) => {
      const counted = rowsOfDay.filter((row) => !row.isStale).map((row) => row.entry);
      return [{ key: String(day), day, totals: totalsOfDay(counted, day, now) }, ...rowsOfDay];
    });
}
