// A set-aside log that its account has moved out of, and of which the server has every record. Any
// phone of the account can add it, so none has to stop and ask about it.
import { PHASE } from '../../domain/standing.js';
import { CURRENT_LOG, LOGGED_KINDS } from '../rows.js';
import { PLAN } from './setAside.js';

const hasUnsent = (kind) =>
  `EXISTS (SELECT 1 FROM ${kind} WHERE log_id = logs.id AND sync_state = 'pending' AND deleted = 0)`;

const ON_SERVER = `id IS NOT ${CURRENT_LOG} AND phase IN ('${PHASE.live}', '${PHASE.catchingUp}')`;
const ALL_ON_SERVER = `${ON_SERVER} AND NOT (${LOGGED_KINDS.map(hasUnsent).join(' OR ')})`;

export const isAllOnServer = async (sql, id) =>
  Boolean(await sql.first(`SELECT 1 FROM logs WHERE id = ? AND ${ALL_ON_SERVER}`, [id]));

/** For when another phone of the account has brought records in: they may be these. */
export const compareEarlierLogsAgain = (sql) =>
  sql.run(`UPDATE logs SET plan = ? WHERE plan IS NULL AND ${ALL_ON_SERVER}`, [PLAN.moved]);

/** Takes the ids of those that the server still has, and says whether it had lost any. */
export async function keepOnlyHere(sql, householdIds) {
  const { changes } = await sql.run(
    `UPDATE logs SET phase = ? WHERE ${ON_SERVER} AND household_id NOT IN (SELECT value FROM json_each(?))`,
    [PHASE.deviceOnly, JSON.stringify(householdIds)],
  );
  return changes > 0;
}
