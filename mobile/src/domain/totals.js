import { descriptionOf } from '@baby-log/core';
import { isNight, shiftDay } from './calendar.js';
import { hasSides, shownLength } from './lengths.js';
import { isStaleSleep, LONGEST_AWAKE_MS, spanOf } from './sleep.js';
import { inUnit, UNITS } from './units.js';

/** The time that `spans` cover between two instants, counting an overlap once. */
function covered(spans, from, to) {
  let total = 0;
  let reached = from;
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const until = Math.min(end, to);
    total += Math.max(0, until - Math.max(start, reached));
    reached = Math.max(reached, until);
  }
  return total;
}

/** When each sleep among `entries` began and ended. */
export const sleepSpans = (entries, now) =>
  entries.filter(({ type }) => type === 'sleep').map((sleep) => spanOf(sleep, entries, now));

/** The time asleep between two instants. Sleeps that overlap count once. */
export function timeAsleep(entries, from, to, now) {
  return covered(sleepSpans(entries, now), from, to);
}

/**
 * For each sleep among `entries`, which are newest first, how long the baby had been awake when it
 * began, where that is known.
 */
export function awakeBefore(entries, now) {
  const gaps = new Map();
  let wokeAt = -Infinity;
  for (const sleep of entries.filter(({ type }) => type === 'sleep').reverse()) {
    const { start, end } = spanOf(sleep, entries, now);
    if (start > wokeAt && start - wokeAt < LONGEST_AWAKE_MS) gaps.set(sleep, start - wokeAt);
    wokeAt = isStaleSleep(sleep, entries, now) ? -Infinity : Math.max(wokeAt, end);
  }
  return gaps;
}

const sum = (entries, valueOf) =>
  entries.reduce((total, entry) => total + (valueOf(entry) ?? 0), 0);

/** The time at the breast. A nursing that was not timed side by side may still have a length. */
const nursingMs = (feed) =>
  hasSides(feed) || descriptionOf(feed).isNursing ? shownLength(feed) : 0;

/** A nursing or solids are whole without an amount in ml. A bottle, or a feed of no kind, is not. */
const lacksAmount = (feed) =>
  feed.amount_ml === null &&
  (feed.feed_kind ?? 'bottle') === 'bottle' &&
  !descriptionOf(feed).isNursing;

const highest = (values) => (values.length > 0 ? Math.max(...values) : null);

/**
 * The figures of one local day. `entries` must reach from the day before it to the day after, for
 * the sleeps that cross midnight. Volumes are in millilitres, added up as their rows show them in
 * `volumeUnit`: twice 4.1 fl oz is 8.2. `feeds` are those of milk, since Korean has no word that takes
 * in solids too. A diaper that is both is also among the wet and the dirty ones.
 */
export function totalsOfDay(entries, day, now, volumeUnit = 'ml') {
  const nextDay = shiftDay(day, 1);
  const isOfDay = ({ started_at }) =>
    Date.parse(started_at) >= day && Date.parse(started_at) < nextDay;
  const [feeds, diapers, others] = ['feed', 'diaper', 'other'].map((type) =>
    entries.filter((entry) => entry.type === type && isOfDay(entry)),
  );
  const diapersThatAre = (kind) =>
    diapers.filter(({ diaper_kind }) => diaper_kind === kind || diaper_kind === 'both').length;
  const othersThatAre = (kind) => others.filter(({ other_kind }) => other_kind === kind);
  const solids = feeds.filter(({ feed_kind }) => feed_kind === 'solids').length;
  const volumeOf = (some) =>
    sum(some, ({ amount_ml }) => inUnit(amount_ml ?? 0, volumeUnit)) * UNITS[volumeUnit].metric;
  const sleeps = sleepSpans(entries, now);
  // A sleep counts whole as "longest" on the day that holds its last minute.
  const endedToday = sleeps.filter(({ end }) => end > day && end <= nextDay);
  const lengths = endedToday.map(({ start, end }) => end - start).filter((length) => length > 0);

  return {
    feeds: feeds.length - solids,
    solids,
    nightFeeds: feeds.filter((feed) => isNight(feed.started_at)).length,
    feedsWithoutAmount: feeds.filter(lacksAmount).length,
    volumeMl: volumeOf(feeds),
    solidsG: sum(feeds, (feed) => inUnit(feed.amount_g ?? 0, 'g')),
    nursingMs: sum(feeds, nursingMs),
    pumpedMl: volumeOf(othersThatAre('pump')),
    highestTemperatureC: highest(others.flatMap((other) => other.temperature_c ?? [])),
    diapers: diapers.length,
    wetDiapers: diapersThatAre('wet'),
    dirtyDiapers: diapersThatAre('dirty'),
    bothDiapers: diapersThatAre('both'),
    sleepMs: covered(sleeps, day, nextDay),
    longestSleepMs: highest(lengths),
  };
}
