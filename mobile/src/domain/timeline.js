import { set } from 'date-fns/set';
import { dayOf, MORNING_HOUR, shiftDay } from './calendar.js';
import { isDosePair, pairDuplicates } from './duplicates.js';
import { isTiming, lastNursingOf } from './nursing.js';
import { excerptOf } from './search.js';
import { isStaleSleep, runningSleeps, spanOf } from './sleep.js';
import { awakeBefore, totalsOfDay } from './totals.js';

const EVENING_HOUR = 18;

/** Where Home's list begins. Before 07:00 it takes in last evening, so it is not empty at 00:05. */
export function homeBegins(now) {
  const today = dayOf(now);
  if (new Date(now).getHours() >= MORNING_HOUR) return today;
  return set(shiftDay(today, -1), { hours: EVENING_HOUR }).getTime();
}

/** The days that an item stands on, from the `first` and the `last` that it reaches, latest first. */
const STANDS_ON = {
  everyDay: (first, last) => [last, first],
  lastDay: (first, last) => [last, last],
  firstDay: (first) => [first, first],
};

function groupByDay(rows, standsOn) {
  const days = new Map();
  for (const { span, ...row } of rows) {
    const [first, last] = [dayOf(span.start), dayOf(Math.max(span.start, span.end - 1))];
    const [latest, earliest] = standsOn(first, last);
    for (let day = latest; day >= earliest; day = shiftDay(day, -1)) {
      const nights = { isOvernight: first < last, beganEarlier: day > first };
      if (!days.has(day)) days.set(day, []);
      days.get(day).push({ ...row, ...nights, key: `${day} ${row.entry.id}`, onDay: day });
    }
  }
  return [...days].sort(([a], [b]) => b - a);
}

/**
 * Turns entries, newest first, into a list's items: a `{ day, totals }` heading, then that day's
 * `{ entry, ... }` rows. Every item has the day that it stands on, as `onDay`.
 *
 * - A sleep over midnight stands on both days, unless `isOnce`. One that is `only` listed stands on its first.
 * - `withGaps` puts an `{ awakeMs }` under each sleep, for the time since the one before.
 * - `only` has the ids to list, when the other entries are there just to tell which sleeps run.
 * - `members` tell which recorders are one parent.
 */
export function buildTimeline(entries, options) {
  const { from, to = Infinity, now, isOnce = false, withGaps = false, only, members } = options;
  // Sleeps that run side by side show as one, from the earliest start.
  const [running, ...alongside] = runningSleeps(entries, now);
  const shown = entries.filter((entry) =>
    only ? only.includes(entry.id) : !alongside.includes(entry),
  );
  const pairs = only ? [] : pairDuplicates(shown, members);
  const doubts = new Map(pairs.map((pair) => [pair[0], isDosePair(pair) ? 'given' : 'logged']));
  const lastNursing = lastNursingOf(entries, now);
  const rows = shown.map((entry) => ({
    entry,
    // A feed that runs past midnight stays on the day it began.
    span: spanOf(entry.type === 'sleep' ? entry : { ...entry, ended_at: null }, entries, now),
    isRunning: entry === running,
    isStale: isStaleSleep(entry, entries, now),
    isTiming: entry === lastNursing && isTiming(entry, now),
    twice: doubts.get(entry),
  }));
  const gaps = awakeBefore(withGaps ? shown : [], now);
  const withItsGap = (row) => {
    const awakeMs = !row.beganEarlier && gaps.get(row.entry);
    return awakeMs ? [row, { key: `awake ${row.key}`, onDay: row.onDay, awakeMs }] : row;
  };

  const inRange = rows.filter(({ span }) => span.start >= from || span.end > from);
  return groupByDay(inRange, STANDS_ON[only ? 'firstDay' : isOnce ? 'lastDay' : 'everyDay'])
    .filter(([day]) => day >= dayOf(from) && day < to)
    .flatMap(([day, rowsOfDay]) => {
      const counted = rowsOfDay.filter((row) => !row.isStale).map((row) => row.entry);
      const totals = only ? null : totalsOfDay(counted, day, now, options.volumeUnit);
      return [{ key: String(day), day, onDay: day, totals }, ...rowsOfDay.flatMap(withItsGap)];
    });
}

/** The items of one of History's pages. Of a note in which a search found `words`, it gives an `excerpt`. */
export function itemsOfPage({ entries, from, to, only }, { words, ...options }) {
  const items = buildTimeline(entries, { from, to, only, withGaps: !only, ...options });
  if (!words) return items;
  return items.map((item) =>
    item.entry?.note ? { ...item, excerpt: excerptOf(item.entry.note, words) } : item,
  );
}
