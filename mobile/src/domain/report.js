import { dayOf, shiftDay } from './calendar.js';
import { totalsOfDay } from './totals.js';

/** How many days each period spans. */
export const PERIODS = { day: 1, week: 7 };

/** The figures of `totalsOfDay` that a report shows. */
export const FIGURES = ['sleepMs', 'longestSleepMs', 'nightFeeds', 'volumeMl'];

/** A day on which no sleep ended has no longest one, which is not a sleep of no length. */
export const hasFigure = (day, figure) => day.isCounted && day[figure] !== null;

/**
 * The report on the `length` days that end with `lastDay`. `firstAt` is when the log's first entry
 * started: days before it are not `isCounted`. Each figure's `average` is over its `countedDays`,
 * the days that are counted and have that figure, and is `null` if there are none.
 */
export function reportOf({ entries, firstAt, lastDay, length }, now) {
  const days = Array.from({ length }, (_, index) => {
    const day = shiftDay(lastDay, index + 1 - length);
    const marks = { isCounted: day >= dayOf(firstAt), isToday: day === dayOf(now) };
    return { day, ...marks, ...totalsOfDay(entries, day, now) };
  });
  const counted = (figure) => days.filter((day) => hasFigure(day, figure)).length;
  const sum = (figure) => days.reduce((total, totals) => total + totals[figure], 0);
  const byFigure = (toValue) => Object.fromEntries(FIGURES.map((name) => [name, toValue(name)]));

  return {
    days,
    countedDays: byFigure(counted),
    average: byFigure((name) => (counted(name) > 0 ? sum(name) / counted(name) : null)),
    feedsWithoutAmount: sum('feedsWithoutAmount'),
    firstDay: dayOf(firstAt),
    hasEarlier: days[0].day > firstAt,
    hasLater: lastDay < dayOf(now),
  };
}
