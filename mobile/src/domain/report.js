import { dayOf, shiftDay } from './calendar.js';
import { totalsOfDay } from './totals.js';

/** The figures of `totalsOfDay` that a report shows. */
export const FIGURES = ['sleepMs', 'longestSleepMs', 'nightFeeds', 'volumeMl'];

/**
 * The report on the `length` days that end with `lastDay`. `firstAt` is when the log's first entry
 * started: days before it are not `isCounted`, and the `average` is over the `countedDays` alone.
 */
export function reportOf({ entries, firstAt, lastDay, length }, now) {
  const days = Array.from({ length }, (_, index) => {
    const day = shiftDay(lastDay, index + 1 - length);
    return { day, isCounted: day >= dayOf(firstAt), ...totalsOfDay(entries, day, now) };
  });
  const countedDays = days.filter(({ isCounted }) => isCounted).length;
  const sum = (figure) => days.reduce((total, totals) => total + totals[figure], 0);

  return {
    days,
    countedDays,
    average: Object.fromEntries(FIGURES.map((name) => [name, sum(name) / (countedDays || 1)])),
    feedsWithoutAmount: sum('feedsWithoutAmount'),
    hasEarlier: days[0].day > firstAt,
  };
}
