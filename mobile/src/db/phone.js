import { KINDS } from '@baby-log/core';
import { ensurePhone } from './logs.js';
import { CURRENT_LOG, LOGGED_KINDS, updateRows } from './rows.js';
import { WAITING } from './waiting.js';

/**
 * All that a sync needs to choose its next step, in one statement. The log's columns are `null`
 * before onboarding. `waiting` lists the kinds that have something to push.
 */
export async function readPhone(sql) {
  const hasWaiting = KINDS.map((kind) => `EXISTS (SELECT 1 FROM ${kind} WHERE ${WAITING})`);
  const row = await sql.first(
    `SELECT phone.*, household_id, baby_id, phase, cursor, seen, synced_at,
       role, display_name, colour, json_array(${hasWaiting}) AS waiting,
       (SELECT user_id FROM members WHERE log_id = ${CURRENT_LOG} AND to_remove) AS to_remove
     FROM phone
     LEFT JOIN logs ON logs.id = phone.log_id
     LEFT JOIN members USING (log_id, user_id)`,
  );
  if (!row) return null;
  const waiting = JSON.parse(row.waiting);
  return { ...row, intent: JSON.parse(row.intent), waiting: KINDS.filter((_, at) => waiting[at]) };
}

export const updatePhone = (sql, values) => updateRows(sql, 'phone', values);

/** Saves a step that must outlive a crash, or clears it with `null`. Sync waits while one is saved. */
export const saveIntent = (sql, intent) =>
  updatePhone(sql, { intent: intent && JSON.stringify(intent) });

export const updateOwnMember = (sql, values) =>
  updateRows(sql, 'members', values, '(log_id, user_id) = (SELECT log_id, user_id FROM phone)');

/** Makes this phone the account's. What the server has yet to take goes under the account's id. */
export async function adoptAccount(sql, { user_id, email }) {
  const rename = (table, column, condition = "sync_state = 'pending'") =>
    sql.run(
      `UPDATE OR REPLACE ${table} SET ${column} = ?
       WHERE ${column} = (SELECT user_id FROM phone) AND ${condition}`,
      [user_id],
    );
  if (user_id !== (await readPhone(sql)).user_id) {
    for (const kind of LOGGED_KINDS) await rename(kind, 'recorded_by');
    await rename('entries', 'ended_by');
    await rename('members', 'user_id', 'TRUE');
  }
  await updatePhone(sql, { user_id, email });
}

/** Leaves the phone as on its first launch. */
export async function clearPhone(sql) {
  for (const table of [...KINDS, 'members', 'logs', 'notices', 'phone']) {
    await sql.run(`DELETE FROM ${table}`);
  }
  await ensurePhone(sql);
}
