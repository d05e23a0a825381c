import { isWhole } from '../domain/standing.js';
import { CURRENT_LOG } from './rows.js';

/**
 * How far a pull of many pages has come, as `{ received, total }`, or `null` if none is under way.
 * It is stored with each page, so it outlives a restart.
 */
export const readDownload = (sql) =>
  sql.first(
    `SELECT received, total FROM logs
     WHERE id = ${CURRENT_LOG} AND cursor IS NOT NULL AND total IS NOT NULL`,
  );

/** The progress after a page of `count` records. Only a pull's first page says how many remain. */
export async function downloadAfter(sql, count, { has_more, remaining }) {
  if (!has_more) return { received: null, total: null };
  const before = await readDownload(sql);
  const received = (before?.received ?? 0) + count;
  const total = remaining === undefined ? (before?.total ?? 0) : received + remaining;
  return { received, total: Math.max(total, received + 1) };
}

/** Whether all of a log has come down: the current one, unless `logId` names another. */
export const isLogWhole = async (sql, logId = null) =>
  isWhole(await sql.first(`SELECT * FROM logs WHERE id = coalesce(?, ${CURRENT_LOG})`, [logId]));
