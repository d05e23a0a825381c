import { LIVE_ENTRIES, selectEntries } from './entries.js';

// What was logged further back than this many entries of its type is no guide to the next one.
const RECENT = 200;

const recent = (type) =>
  `SELECT * FROM ${LIVE_ENTRIES} AND type = '${type}' ORDER BY started_at DESC LIMIT ${RECENT}`;

async function lastOfFeeds(sql, field, condition) {
  const statement = `SELECT * FROM (${recent('feed')}) WHERE ${condition} LIMIT 1`;
  const [feed] = await selectEntries(sql, statement);
  return feed?.[field] ?? null;
}

const IS_BOTTLE = "coalesce(feed_kind, 'bottle') = 'bottle'";

/** The last bottle's `amount_ml` and `milk`. Either is `null` if no recent bottle states it. */
export const usualBottle = async (sql) => ({
  amount_ml: await lastOfFeeds(sql, 'amount_ml', `amount_ml > 0 AND ${IS_BOTTLE}`),
  milk: await lastOfFeeds(sql, 'milk', 'milk IS NOT NULL'),
});

/** The last top-up after nursing, in millilitres, or `null`. */
export const usualTopUp = (sql) =>
  lastOfFeeds(sql, 'amount_ml', "amount_ml > 0 AND feed_kind LIKE 'breast%'");

/** The latest entries of the type 'other', newest first. */
export const recentOthers = (sql) => selectEntries(sql, recent('other'));

/** What the chips after a tap of `type` offer again. */
export async function readHabits(sql, type) {
  if (type === 'feed') return { bottle: await usualBottle(sql) };
  return type === 'other' ? { others: await recentOthers(sql) } : {};
}
