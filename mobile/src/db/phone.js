import { KINDS } from '@baby-log/core';
import { ensurePhone } from './logs.js';
import { LOGGED_KINDS, updateRows } from './rows.js';
import { readStanding } from './standing.js';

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
  if (user_id !== (await readStanding(sql)).user_id) {
    for (const kind of LOGGED_KINDS) await rename(kind, 'recorded_by');
    await rename('entries', 'ended_by');
    await rename('members', 'user_id', 'TRUE');
  }
  await updatePhone(sql, { user_id, email });
}

/** Leaves the phone as on its first launch. */
export async function clearPhone(sql) {
  for (const table of [...KINDS, 'members', 'logs', 'notices', 'clashes', 'phone']) {
    await sql.run(`DELETE FROM ${table}`);
  }
  await ensurePhone(sql);
}
