import { spelling } from '@baby-log/core';
import { shiftDay } from './calendar.js';
import { isDose } from './medicine.js';
import { averageOf, daysOf, startingBetween } from './report.js';
import { awakeBefore, sleepSpans } from './totals.js';

/** The figures of `totalsOfDay` that the table can have, in its order. */
const COLUMNS = [
  'feeds',
  'volumeMl',
  'nursingMs',
  'solids',
  'diapers',
  'wetDiapers',
  'dirtyDiapers',
  'sleepMs',
  'pumpedMl',
  'highestTemperatureC',
];

/** All diapers are worth a column only where some were logged with no kind, and so are in no other. */
const uses = (column, day) =>
  column === 'diapers'
    ? day.diapers > day.wetDiapers + day.dirtyDiapers - day.bothDiapers
    : day[column] > 0;

/** The unbroken stretches that `spans` cover, earliest first. */
function joined(spans) {
  const stretches = [];
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    const last = stretches.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (end > start) stretches.push({ start, end });
  }
  return stretches;
}

function median(values) {
  const sorted = values.sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length > 0 ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2 : null;
}

/** Doses, oldest first, as a list for each medicine and amount. */
function byMedicineAndDose(doses) {
  const groups = new Map();
  for (const dose of doses) {
    const key = [dose.medicine_name, dose.dose].map((text) => spelling(text ?? '')).join('\n');
    groups.set(key, [...(groups.get(key) ?? []), dose]);
  }
  return [...groups.values()];
}

/**
 * Where an instant stands in its `day`'s row, from 0 to 1. It goes by the clock, so that 7 am is in one
 * place in every row, also on a day of 23 or 25 hours.
 */
export function placeInDay(instant, day) {
  if (instant >= shiftDay(day, 1)) return 1;
  const clock = new Date(instant);
  return (clock.getHours() * 60 + clock.getMinutes()) / (24 * 60);
}

/**
 * The `days` of a `source` (see `daysOf`), each with its `sleeps` as `{ start, end }`, and its `feedTimes`
 * and `solidsTimes`. `columns` are the figures that the family uses, and `average` their mean over the
 * `fullDays`. `usualAwakeMs` is the median of History's gaps between sleeps.
 */
export function patternOf(source, now, volumeUnit) {
  const { entries, lastDay, length } = source;
  const shown = startingBetween(
    entries,
    shiftDay(lastDay, 1 - length),
    shiftDay(lastDay, 1),
  ).reverse();
  const feeds = shown.filter(({ type }) => type === 'feed');
  const stretches = joined(sleepSpans(entries, now));

  const days = daysOf(source, now, volumeUnit).map((totals) => {
    const [from, to] = [totals.day, shiftDay(totals.day, 1)];
    const timesOf = (isSolids) =>
      startingBetween(feeds, from, to)
        .filter((feed) => (feed.feed_kind === 'solids') === isSolids)
        .map((feed) => Date.parse(feed.started_at));
    const sleeps = stretches
      .filter(({ start, end }) => start < to && end > from)
      .map(({ start, end }) => ({ start: Math.max(start, from), end: Math.min(end, to) }));
    return { ...totals, sleeps, feedTimes: timesOf(false), solidsTimes: timesOf(true) };
  });
  const columns = COLUMNS.filter((column) => days.some((day) => uses(column, day)));
  const fullDays = days.filter((day) => day.isFull);
  const gapsBySleep = awakeBefore(entries, now);
  const gaps = shown.flatMap((entry) => gapsBySleep.get(entry) ?? []);

  return {
    days,
    columns,
    fullDays: fullDays.length,
    // The mean of a few fevers would read as the baby's usual temperature.
    average: { ...averageOf(fullDays, columns), highestTemperatureC: null },
    usualAwakeMs: median(gaps),
    medicines: byMedicineAndDose(shown.filter(isDose)),
  };
}
