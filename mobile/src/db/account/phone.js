import { KINDS } from '@baby-log/core';
import { PHASE } from '../../domain/standing.js';
import { ensurePhone } from '../logs.js';
import { CURRENT_LOG, LOGGED_KINDS, updateRows } from '../rows.js';

const TABLES = [...KINDS, 'members', 'logs', 'notices', 'shut_outs', 'phone'];

export const updatePhone = (sql, values) => updateRows(sql, 'phone', values);

/** The server's time at the device's `now`, as far as this phone knows it. */
export const readServerTime = async (sql, now) =>
  now + (await sql.first('SELECT server_offset_ms FROM phone')).server_offset_ms;

/** Saves a step that must outlive a crash, or clears it with `null`. Sync waits while one is saved. */
export const saveIntent = (sql, intent) =>
  updatePhone(sql, { intent: intent && JSON.stringify(intent) });

/** Whether any log on this phone has had a member other than this parent. */
export const hasShared = async (sql) =>
  Boolean(await sql.first('SELECT 1 FROM members WHERE user_id != (SELECT user_id FROM phone)'));

/** Makes this phone the account's. What the server has yet to take goes under the account's id. */
export async function adoptAccount(sql, { user_id, email, earlier_household_ids = [] }) {
  const { user_id: oldId } = await sql.first('SELECT user_id FROM phone');
  const held = (await sql.all('SELECT household_id FROM logs')).map((log) => log.household_id);
  const to_fetch = JSON.stringify(earlier_household_ids.filter((id) => !held.includes(id)));
  await updatePhone(sql, { user_id, email, to_fetch });
  if (user_id === oldId) return;

  const renamePending = (table, column) =>
    sql.run(`UPDATE ${table} SET ${column} = ? WHERE ${column} = ? AND sync_state = 'pending'`, [
      user_id,
      oldId,
    ]);
  for (const kind of LOGGED_KINDS) await renamePending(kind, 'recorded_by');
  await renamePending('entries', 'ended_by');
  await sql.run(`UPDATE OR REPLACE members SET user_id = ?, account_id = NULL WHERE user_id = ?`, [
    user_id,
    oldId,
  ]);
  // What the old account had on the server is nothing to this one.
  await updatePhone(sql, { others_ended_at: null, to_end_others: 0, to_claim: null });
  await sql.run(`UPDATE logs SET phase = ? WHERE id IS NOT ${CURRENT_LOG}`, [PHASE.deviceOnly]);
}

/** Leaves the phone as on its first launch. `purgeErased` must follow. */
export async function clearPhone(sql) {
  const { to_sign_out } = await sql.first('SELECT to_sign_out FROM phone');
  for (const table of TABLES) await sql.run(`DELETE FROM ${table}`);
  await ensurePhone(sql);
  await updatePhone(sql, { to_purge: 1, to_sign_out });
}

/** Rids the file of the rows that were deleted before `to_purge` was set. */
export async function purgeErased(db) {
  await db.purge();
  await db.write((sql) => updatePhone(sql, { to_purge: 0 }), null);
}
