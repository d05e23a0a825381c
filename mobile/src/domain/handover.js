import { DAY_MS, HOUR_MS } from '@baby-log/core';
import { isFuture } from './calendar.js';
import { timeAsleep } from './totals.js';

const LONG_ABSENCE_MS = 3 * HOUR_MS;
// By then the parent has taken over, and the card is no news.
const OUTDATED_MS = 12 * HOUR_MS;

/** The absence `{ from, to }` that ends `now`, if it was long. Only its last day is summed up. */
export const absenceSince = (seenAt, now) =>
  seenAt !== null && now - seenAt >= LONG_ABSENCE_MS
    ? { from: Math.max(seenAt, now - DAY_MS), to: now }
    : null;

/** When the partner last did something to an entry: logged it or ended it. */
function partnersTime(entry, isPartner) {
  if (entry.ended_at && isPartner(entry.ended_by)) return Date.parse(entry.ended_at);
  const isTheirs = [entry.recorded_by, entry.twin?.recorded_by].some(isPartner);
  return isTheirs ? Date.parse(entry.started_at) : null;
}

/**
 * What the partner has logged since an `absence` began, or `null` if nothing during it.
 * `isPartner` takes a user id. The summary's `others` are the entries of that type, oldest first.
 */
export function handoverOf(entries, absence, isPartner, now) {
  if (now - absence.to >= OUTDATED_MS) return null;
  const timeOf = (entry) => partnersTime(entry, isPartner);
  const logged = entries.filter(
    (entry) => timeOf(entry) >= absence.from && !isFuture(timeOf(entry), now),
  );
  if (!logged.some((entry) => timeOf(entry) <= absence.to)) return null;

  const ofType = (type) => logged.filter((entry) => entry.type === type);
  const feeds = ofType('feed');
  return {
    since: absence.from,
    feeds: feeds.length,
    areBottles: feeds.every((feed) => feed.feed_kind === 'bottle'),
    volumeMl: feeds.reduce((sum, feed) => sum + feed.amount_ml, 0),
    diapers: ofType('diaper').length,
    sleepMs: timeAsleep(ofType('sleep'), absence.from, now, now),
    others: ofType('other').reverse(),
  };
}
