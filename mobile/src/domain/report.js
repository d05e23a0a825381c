import { DAY_MS, toInstant } from '@baby-log/core';
import { dayOf, shiftDay } from './calendar.js';
import { runningSleeps, spanOf } from './sleep.js';
import { sleepSpans, totalsOfDay } from './totals.js';

/** How many days each period spans. */
export const PERIODS = { day: 1, week: 7, pattern: 14 };

/** The figures of `totalsOfDay` that have a card. */
export const FIGURES = ['sleepMs', 'longestSleepMs', 'nightFeeds', 'volumeMl'];

/** A day on which no sleep ended has no longest one, which is not a sleep of no length. */
export const hasFigure = (day, figure) => day.isCounted && day[figure] !== null;

export function startingBetween(entries, from, to) {
  const [first, last] = [from, to].map(toInstant);
  return entries.filter(({ started_at }) => started_at >= first && started_at < last);
}

/** The mean of each of `figures` over the `days` that have it, or `null` if none does. */
export function averageOf(days, figures) {
  function mean(figure) {
    const values = days.filter((day) => hasFigure(day, figure)).map((day) => day[figure]);
    return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
  }
  return Object.fromEntries(figures.map((figure) => [figure, mean(figure)]));
}

/**
 * The totals of the `length` days that end with `lastDay`, oldest first. Days before `firstAt`, when
 * the log's first entry started, are not `isCounted`. A day `isFull` if the log ran through all of it:
 * it is not the log's first day, not today, and not one on which nothing was logged.
 */
export function daysOf({ entries, firstAt, lastDay, length }, now, volumeUnit) {
  return Array.from({ length }, (_, index) => {
    const day = shiftDay(lastDay, index + 1 - length);
    const isToday = day === dayOf(now);
    const around = startingBetween(entries, day - 2 * DAY_MS, day + 2 * DAY_MS);
    return {
      day,
      isToday,
      isCounted: day >= dayOf(firstAt),
      isFull:
        day >= firstAt && !isToday && startingBetween(entries, day, shiftDay(day, 1)).length > 0,
      ...totalsOfDay(around, day, now, volumeUnit),
    };
  });
}

/** Whether a day's longest sleep still runs, and how much of it the day before has in its total. */
function aboutLongest(entries, { day, longestSleepMs }, now) {
  const isLongest = ({ start, end }) => dayOf(end - 1) === day && end - start === longestSleepMs;
  const span = sleepSpans(entries, now).find(isLongest);
  if (!span) return null;
  return {
    isRunning: runningSleeps(entries, now).some((sleep) => isLongest(spanOf(sleep, entries, now))),
    beforeMidnightMs: Math.max(0, day - span.start),
  };
}

/**
 * The report on the `days` of a `source` (see `daysOf`). Its `average` takes in today, and
 * `fullDayAverage` only full days. `longest` tells of the last day's longest sleep.
 */
export function reportOf(source, now, volumeUnit) {
  const days = daysOf(source, now, volumeUnit);
  return {
    days,
    average: averageOf(days, FIGURES),
    fullDayAverage: averageOf(
      days.filter((day) => day.isFull),
      FIGURES,
    ),
    longest: aboutLongest(source.entries, days.at(-1), now),
    feedsWithoutAmount: days.reduce((sum, day) => sum + day.feedsWithoutAmount, 0),
    firstDay: dayOf(source.firstAt),
    hasEarlier: days[0].day > source.firstAt,
    hasLater: source.lastDay < dayOf(now),
  };
}
