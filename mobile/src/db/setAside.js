import { KINDS } from '@baby-log/core';
import { readBaby } from './logs.js';
import { CURRENT_LOG } from './rows.js';

const SET_ASIDE = `logs WHERE id IS NOT ${CURRENT_LOG}`;

/**
 * What a log holds, tombstones aside.
 *
 * @typedef {object} LogSummary
 * @property {number} id The `log_id` of its rows.
 * @property {object} baby
 * @property {number} entries
 * @property {number} measurements
 * @property {number} records The two together.
 * @property {?string} from When its first entry started; `null` with no entries.
 * @property {?string} to When its last entry started.
 *
 * @returns {Promise<LogSummary>}
 */
export async function summariseLog(sql, id) {
  const totals = await sql.first(
    `SELECT count(*) AS entries, min(started_at) AS "from", max(started_at) AS "to",
       (SELECT count(*) FROM measurements WHERE log_id = ? AND deleted = 0) AS measurements
     FROM entries WHERE log_id = ? AND deleted = 0`,
    [id, id],
  );
  const records = totals.entries + totals.measurements;
  return { id, baby: await readBaby(sql, id), records, ...totals };
}

/**
 * The logs that a declined merge left on this phone, oldest first.
 *
 * @returns {Promise<LogSummary[]>}
 */
export async function listSetAside(sql) {
  const logs = await sql.all(`SELECT id FROM ${SET_ASIDE} ORDER BY id`);
  const summaries = [];
  for (const { id } of logs) summaries.push(await summariseLog(sql, id));
  return summaries;
}

export const hasSetAside = async (sql) => Boolean(await sql.first(`SELECT 1 FROM ${SET_ASIDE}`));

export const isSetAside = async (sql, id) =>
  Boolean(await sql.first(`SELECT 1 FROM ${SET_ASIDE} AND id = ?`, [id]));

export async function dropLog(sql, id) {
  for (const table of [...KINDS, 'members']) {
    await sql.run(`DELETE FROM ${table} WHERE log_id = ?`, [id]);
  }
  await sql.run('DELETE FROM logs WHERE id = ?', [id]);
}
