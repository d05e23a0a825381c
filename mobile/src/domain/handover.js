import { DAY_MS, HOUR_MS } from '@baby-log/core';
import { isFuture } from './calendar.js';
import { isSolids } from './home.js';
import { isDose } from './medicine.js';
import { spanOf } from './sleep.js';
import { timeAsleep } from './totals.js';

const LONG_ABSENCE_MS = 3 * HOUR_MS;
// By then the parent has taken over, and the card is no news.
const OUTDATED_MS = 12 * HOUR_MS;

const isOutdated = (absence, now) => now - absence.to >= OUTDATED_MS;

/**
 * The absence `{ from, to }` to tell a parent of, who is back `now` and was last `seenAt`. A long one
 * takes in the `unread` one before it. Only its last day is summed up.
 */
export function absenceSince(seenAt, now, unread = null) {
  if (seenAt === null || now - seenAt < LONG_ABSENCE_MS) return unread;
  const from = unread && !isOutdated(unread, now) ? unread.from : seenAt;
  return { from: Math.max(from, now - DAY_MS), to: now };
}

/** When the partner last did something to an entry: logged it or ended it. */
function partnersTime(entry, isPartner) {
  if (entry.ended_at && isPartner(entry.ended_by)) return Date.parse(entry.ended_at);
  const isTheirs = [entry.recorded_by, entry.otherHalf?.recorded_by].some(isPartner);
  return isTheirs ? Date.parse(entry.started_at) : null;
}

/**
 * What the partner has logged since an `absence` began, or `null` if nothing during it. `isPartner`
 * takes a user id. `others` and `notes` are oldest first. The baby's sleep counts whoever logged
 * it, and doses are left to the lines that Home has for them.
 */
export function handoverOf(entries, absence, isPartner, now) {
  if (isOutdated(absence, now)) return null;
  const timeOf = (entry) => partnersTime(entry, isPartner);
  const isSince = (entry) =>
    timeOf(entry) >= absence.from ||
    (timeOf(entry) && entry.type === 'sleep' && spanOf(entry, entries, now).end > absence.from);
  const logged = entries
    .filter((entry) => isSince(entry) && !isFuture(timeOf(entry), now))
    .filter((entry) => !isDose(entry) || entry.note)
    .reverse();
  if (!logged.some((entry) => timeOf(entry) <= absence.to)) return null;

  const ofType = (type) => logged.filter((entry) => entry.type === type);
  const milk = ofType('feed').filter((feed) => !isSolids(feed));
  return {
    feeds: milk.length,
    areBottles: milk.every((feed) => feed.feed_kind === 'bottle'),
    volumeMl: milk.reduce((sum, feed) => sum + feed.amount_ml, 0),
    solids: logged.filter(isSolids).length,
    diapers: ofType('diaper').length,
    sleepMs: timeAsleep(entries, absence.from, Math.max(absence.to, ...logged.map(timeOf)), now),
    others: ofType('other').filter((entry) => !isDose(entry) && (entry.other_kind || !entry.note)),
    notes: logged.flatMap((entry) => entry.note ?? []),
  };
}
