import { KINDS } from '@baby-log/core';
import { isCutShort, isWhole } from '../../domain/standing.js';
import { CURRENT_LOG } from '../rows.js';

/**
 * How far a pull of many pages has come, as `{ received, total }`, or `null` if none is under way.
 * It is stored with each page, so it outlives a restart.
 */
export const readDownload = (sql) =>
  sql.first(
    `SELECT received, total FROM logs
     WHERE id = ${CURRENT_LOG} AND cursor IS NOT NULL AND total IS NOT NULL`,
  );

async function bringsNews(sql, page) {
  for (const kind of KINDS) {
    const stamps = page[kind].map(({ id, updated_at }) => [id, updated_at]);
    const news = await sql.first(
      `SELECT 1 FROM json_each(?) AS given WHERE NOT EXISTS (SELECT 1 FROM ${kind}
         WHERE log_id = ${CURRENT_LOG} AND id = given.value ->> 0 AND updated_at >= given.value ->> 1)`,
      [JSON.stringify(stamps)],
    );
    if (news) return true;
  }
  return false;
}

/**
 * The log's columns once a page of `count` records is stored, which it must not be yet. Only a pull's
 * first page says how many remain. Pages of what the phone has already, as after a restore or its own
 * upload, do not make its log a part.
 */
export async function downloadAfter(sql, count, page) {
  const log = await sql.first(`SELECT * FROM logs WHERE id = ${CURRENT_LOG}`);
  const was_cut_short = Number(isCutShort(log));
  if (!page.has_more) return { received: null, total: null, part_of: null, was_cut_short };
  const before = await readDownload(sql);
  const received = (before?.received ?? 0) + count;
  const total = page.remaining === undefined ? (before?.total ?? 0) : received + page.remaining;
  const isPart = !isWhole(log) || (await bringsNews(sql, page));
  const part_of = isPart ? log.household_id : null;
  return { received, total: Math.max(total, received + 1), part_of, was_cut_short };
}

/** Whether a log lacks nothing: the current one, unless `logId` names another. */
export async function isLogWhole(sql, logId = null) {
  const log = await sql.first(`SELECT * FROM logs WHERE id = coalesce(?, ${CURRENT_LOG})`, [logId]);
  return isWhole(log) && !isCutShort(log);
}
