import { DAY_MS } from '@baby-log/core';
import { END_OF_TIME, entriesAround, latestEntry, LIVE_ENTRIES, selectEntries } from './entries.js';
import { CURRENT_LOG } from './rows.js';

// A bottle amount from further back than this many feeds is no guide to the next one.
const RECENT_FEEDS = 200;

export async function lastBottleAmount(sql) {
  const bottle = await sql.first(
    `SELECT amount_ml FROM (
       SELECT feed_kind, amount_ml FROM ${LIVE_ENTRIES} AND type = 'feed'
       ORDER BY started_at DESC LIMIT ${RECENT_FEEDS}
     ) WHERE amount_ml > 0 AND coalesce(feed_kind, 'bottle') = 'bottle' LIMIT 1`,
  );
  return bottle?.amount_ml ?? null;
}

/** All that Home shows on `day`. `entries` reach two days back, as the sleep rules need. */
export async function readHome(sql, day) {
  const entries = await entriesAround(sql, day - DAY_MS, END_OF_TIME);
  const latest = async (type) =>
    entries.find((entry) => entry.type === type) ?? latestEntry(sql, type);
  const openSleeps = await selectEntries(
    sql,
    `SELECT * FROM entries INDEXED BY entries_open_sleeps
     WHERE log_id = ${CURRENT_LOG} AND deleted = 0 AND type = 'sleep' AND ended_at IS NULL
     ORDER BY started_at DESC LIMIT 10`,
  );
  return {
    entries,
    openSleeps,
    lastFeed: await latest('feed'),
    lastDiaper: await latest('diaper'),
  };
}
