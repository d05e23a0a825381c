import { isNight, shiftDay } from './calendar.js';
import { spanOf } from './sleep.js';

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

/**
 * The figures of one local day. `entries` must reach from the day before it to the day after, for
 * the sleeps that cross midnight.
 */
export function totalsOfDay(entries, day, now) {
  const nextDay = shiftDay(day, 1);
  const ofType = (type) => entries.filter((entry) => entry.type === type);
  const isOfDay = ({ started_at }) =>
    Date.parse(started_at) >= day && Date.parse(started_at) < nextDay;
  const feeds = ofType('feed').filter(isOfDay);
  const sleeps = ofType('sleep').map((sleep) => spanOf(sleep, entries, now));
  // A sleep counts whole as "longest" on the day that holds its last minute.
  const endedToday = sleeps.filter(({ end }) => end > day && end <= nextDay);
  const lengths = endedToday.map(({ start, end }) => end - start).filter((length) => length > 0);

  return {
    feeds: feeds.length,
    nightFeeds: feeds.filter((feed) => isNight(feed.started_at)).length,
    feedsWithoutAmount: feeds.filter((feed) => feed.amount_ml === null).length,
    volumeMl: feeds.reduce((sum, feed) => sum + feed.amount_ml, 0),
    diapers: ofType('diaper').filter(isOfDay).length,
    sleepMs: covered(sleeps, day, nextDay),
    longestSleepMs: lengths.length > 0 ? Math.max(...lengths) : null,
  };
}
