import { KINDS } from '@baby-log/core';
import { isOnServer } from '../../domain/standing.js';
import { readBaby } from '../logs.js';
import { CURRENT_LOG } from '../rows.js';

/** What is to become of a set-aside log once the current one is whole, and the two can be compared. */
export const PLAN = {
  merge: 'merge',
  keep: 'keep',
  // These two ask the parent, and are the question's reason.
  moved: 'moved',
  previousLog: 'previous_log',
  /** Done. The emptied log stays out of sight, for Undo to fill again. */
  merged: 'merged',
};

const SET_ASIDE = `logs WHERE id IS NOT ${CURRENT_LOG} AND plan IS NOT '${PLAN.merged}'`;
export const PLANNED = `${SET_ASIDE} AND plan IS NOT NULL`;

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

export const summariseCurrent = async (sql) =>
  summariseLog(sql, (await sql.first('SELECT log_id FROM phone')).log_id);

/**
 * The logs that this phone keeps apart, oldest first. One that is `onServer` is the parent's own
 * earlier log, which the server still holds. One that `wasMerged` has left hidden copies in a log.
 *
 * @returns {Promise<(LogSummary & { onServer: boolean, wasMerged?: true })[]>}
 */
export async function listSetAside(sql) {
  const summaries = [];
  for (const { id, phase, was_merged } of await sql.all(`SELECT * FROM ${SET_ASIDE} ORDER BY id`)) {
    const facts = { onServer: isOnServer(phase), ...(was_merged && { wasMerged: true }) };
    summaries.push({ ...(await summariseLog(sql, id)), ...facts });
  }
  return summaries;
}

/** Whether any log is set aside for one of `plans`. With `null`, nothing more is due for it. */
export const hasSetAside = async (sql, ...plans) =>
  (await sql.all(`SELECT plan FROM ${SET_ASIDE}`)).some(({ plan }) => plans.includes(plan));

export const findSetAside = (sql, id) => sql.first(`SELECT * FROM ${SET_ASIDE} AND id = ?`, [id]);

export const findPlanned = (sql) => sql.first(`SELECT * FROM ${PLANNED} ORDER BY id`);

export const planLog = (sql, id, plan) =>
  sql.run('UPDATE logs SET plan = ? WHERE id = ?', [plan, id]);

export async function dropLog(sql, id) {
  for (const table of [...KINDS, 'members']) {
    await sql.run(`DELETE FROM ${table} WHERE log_id = ?`, [id]);
  }
  await sql.run('DELETE FROM logs WHERE id = ?', [id]);
}
