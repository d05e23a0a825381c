import { toInstant } from '@baby-log/core';
import { foodsOf, HABIT_MS } from '../domain/chips.js';
import { RECENT_MEDICINE_MS } from '../domain/medicine.js';
import { isNursing } from '../domain/nursing.js';
import { LIVE_ENTRIES, selectEntries } from './entries.js';

// More than any baby has in two weeks. What lies further back is no guide to the next feed.
const RECENT_FEEDS = 400;

/** The latest feed of each sort, newest first, both from the last two weeks and from before. */
const sortsOfFeed = (sql, now) =>
  selectEntries(
    sql,
    `SELECT * FROM (
       SELECT * FROM ${LIVE_ENTRIES} AND type = 'feed' ORDER BY started_at DESC LIMIT ${RECENT_FEEDS}
     )
     GROUP BY feed_kind, at_breast, food, amount_ml > 0, milk IS NULL, started_at > ?
     ORDER BY max(started_at) DESC`,
    [toInstant(now - HABIT_MS)],
  );

/** The last two weeks' entries of the type 'other', and a month's doses, newest first. */
const recentOthers = (sql, now) =>
  selectEntries(
    sql,
    `SELECT * FROM ${LIVE_ENTRIES} AND type = 'other' AND started_at > ?
     AND (other_kind = 'medicine' OR started_at > ?) ORDER BY started_at DESC`,
    [toInstant(now - RECENT_MEDICINE_MS), toInstant(now - HABIT_MS)],
  );

/**
 * What is offered again after a tap of `type`. For an 'other' that is the recent `others`. For a feed
 * it is the last `bottle`'s `amount_ml` and `milk` (either may be `null`), the same of the last
 * `topUp` if there was one, the recent `foods`, and the `feeds` that these come from.
 */
export async function readHabits(sql, type, now = Date.now()) {
  if (type === 'other') return { others: await recentOthers(sql, now) };
  if (type !== 'feed') return {};
  const feeds = await sortsOfFeed(sql, now);
  const bottles = feeds.filter(
    (feed) => (feed.feed_kind ?? 'bottle') === 'bottle' && !isNursing(feed),
  );
  const last = (field) => bottles.find((feed) => feed[field])?.[field] ?? null;
  const toppedUp = feeds.find((feed) => isNursing(feed) && feed.amount_ml);
  return {
    feeds,
    bottle: { amount_ml: last('amount_ml'), milk: last('milk') },
    topUp: toppedUp && { amount_ml: toppedUp.amount_ml, milk: toppedUp.milk },
    foods: foodsOf(feeds),
  };
}
