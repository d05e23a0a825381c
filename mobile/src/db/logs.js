import { MEMBER_COLOURS, NAME_PRESETS, toInstant } from '@baby-log/core';
import { createRecord, newId } from './edits.js';
import { CURRENT_LOG, selectRecords } from './rows.js';

/** Mints this phone's user on first launch. Says whether it did. */
export async function ensurePhone(sql) {
  const { changes } = await sql.run(
    'INSERT INTO phone (user_id) SELECT ? WHERE NOT EXISTS (SELECT 1 FROM phone)',
    [newId()],
  );
  return changes > 0;
}

/** Starts a log that lives on this phone only, owned by its parent. */
export async function startLog(sql, { baby, displayName = '' }, now) {
  const babyId = newId();
  const { lastInsertRowId: logId } = await sql.run(
    'INSERT INTO logs (household_id, baby_id, created_at) VALUES (?, ?, ?)',
    [newId(), babyId, toInstant(now)],
  );
  await sql.run('UPDATE phone SET log_id = ?', [logId]);
  await sql.run(
    `INSERT INTO members (log_id, user_id, display_name, colour, role, joined_at)
     SELECT log_id, user_id, ?, ?, 'owner', ? FROM phone`,
    [displayName, MEMBER_COLOURS[displayName === NAME_PRESETS.dad ? 1 : 0], toInstant(now)],
  );
  await createRecord(sql, 'babies', { ...baby, id: babyId }, now);
}

/** Whose log the phone shows, or `null` before onboarding. `members` includes former ones. */
export async function readLog(sql) {
  const log = await sql.first(
    `SELECT user_id, household_id, baby_id, on_server
     FROM phone JOIN logs ON logs.id = phone.log_id`,
  );
  if (!log) return null;
  const [baby] = await selectRecords(
    sql,
    `SELECT * FROM babies WHERE log_id = ${CURRENT_LOG} AND id = ?`,
    [log.baby_id],
  );
  const members = await sql.all(
    `SELECT user_id, display_name, colour, role, joined_at, left_at
     FROM members WHERE log_id = ${CURRENT_LOG} ORDER BY joined_at`,
  );
  return {
    userId: log.user_id,
    householdId: log.household_id,
    onServer: log.on_server === 1,
    baby,
    members,
  };
}
