import { LIVE_ENTRIES } from './entries.js';

// What was logged further back than this many entries of its type is no guide to the next one.
const RECENT = 200;

const recent = (type, columns) =>
  `SELECT ${columns} FROM ${LIVE_ENTRIES} AND type = '${type}'
   ORDER BY started_at DESC LIMIT ${RECENT}`;

const lastOfFeeds = (column, condition) =>
  `(SELECT ${column} FROM (${recent('feed', `feed_kind, ${column}`)}) WHERE ${condition} LIMIT 1)`;

/** The last bottle's `amount_ml` and `milk`. Either is `null` if no recent bottle states it. */
export const usualBottle = (sql) =>
  sql.first(
    `SELECT
       ${lastOfFeeds('amount_ml', "amount_ml > 0 AND coalesce(feed_kind, 'bottle') = 'bottle'")} AS amount_ml,
       ${lastOfFeeds('milk', 'milk IS NOT NULL')} AS milk`,
  );

/** The last top-up after nursing, in millilitres, or `null`. */
export async function usualTopUp(sql) {
  const topUp = lastOfFeeds('amount_ml', "amount_ml > 0 AND feed_kind LIKE 'breast%'");
  return (await sql.first(`SELECT ${topUp} AS amount_ml`)).amount_ml;
}

/** The latest entries of the type 'other', newest first, with the fields that make a habit. */
export const recentOthers = (sql) =>
  sql.all(
    recent(
      'other',
      'id, type, started_at, recorded_by, other_kind, amount_ml, medicine_name, dose',
    ),
  );

/** What the chips after a tap of `type` offer again. */
export async function readHabits(sql, type) {
  if (type === 'feed') return { bottle: await usualBottle(sql) };
  return type === 'other' ? { others: await recentOthers(sql) } : {};
}
