import { MEMBER_COLOURS, NAME_PRESETS, timeOrderedId, toInstant } from '@baby-log/core';
import { isOnServer, PHASE } from '../domain/standing.js';
import { readChildren } from './children.js';
import { createRecord, newId } from './edits.js';
import { MEMBERS_AS_JSON } from './account/members.js';
import { CURRENT_LOG, selectRecords, updateRows } from './rows.js';

/** Mints this phone's user on first launch. Says whether it did. */
export async function ensurePhone(sql) {
  const { changes } = await sql.run(
    'INSERT INTO phone (user_id) SELECT ? WHERE NOT EXISTS (SELECT 1 FROM phone)',
    [newId()],
  );
  return changes > 0;
}

/** Adds an empty log, and gives its id. */
export async function addLog(sql, { householdId, babyId, phase }, now) {
  const { lastInsertRowId } = await sql.run(
    'INSERT INTO logs (household_id, baby_id, phase, part_of, created_at) VALUES (?, ?, ?, ?, ?)',
    [householdId, babyId, phase, phase === PHASE.catchingUp ? householdId : null, toInstant(now)],
  );
  return lastInsertRowId;
}

export const updateLog = (sql, values) => updateRows(sql, 'logs', values, `id = ${CURRENT_LOG}`);

/** Starts a log owned by this parent. It lives on this phone only, until an email is linked. */
export async function startLog(sql, { baby, displayName = '' }, now) {
  const babyId = timeOrderedId(newId(), now);
  const { email } = await sql.first('SELECT email FROM phone');
  const phase = email ? PHASE.toUpload : PHASE.deviceOnly;
  const logId = await addLog(sql, { householdId: newId(), babyId, phase }, now);
  await sql.run('UPDATE phone SET log_id = ?', [logId]);
  await sql.run(
    `INSERT INTO members (log_id, user_id, display_name, colour, role, joined_at)
     SELECT log_id, user_id, ?, ?, 'owner', ? FROM phone`,
    [displayName, MEMBER_COLOURS[displayName === NAME_PRESETS.dad ? 1 : 0], toInstant(now)],
  );
  await createRecord(sql, 'babies', { ...baby, id: babyId }, now);
}

/** A log's first child. */
export async function readBaby(sql, logId) {
  const [baby] = await selectRecords(
    sql,
    'SELECT * FROM babies WHERE (log_id, id) = (SELECT id, baby_id FROM logs WHERE id = ?)',
    [logId],
  );
  return baby;
}

/** The phone's row with its log's, or `null`. It is one statement, since a launch waits for it. */
export const readPhoneAndLog = (sql) =>
  sql.first(
    `SELECT phone.*, household_id, phase, part_of, was_cut_short, synced_at,
       ${MEMBERS_AS_JSON} AS members, EXISTS (SELECT 1 FROM notices) AS has_notices
     FROM phone LEFT JOIN logs ON logs.id = phone.log_id`,
  );

/**
 * Whose log the phone shows, or `null` before onboarding. `baby` is the one of its `children` who is
 * on screen. `members` includes former ones. `row` is that of `readPhoneAndLog`, if it is at hand.
 */
export async function readLog(sql, row) {
  const log = row ?? (await readPhoneAndLog(sql));
  if (!log?.phase) return null;
  const children = await readChildren(sql);
  return {
    userId: log.user_id,
    householdId: log.household_id,
    onServer: isOnServer(log.phase),
    baby: children.find(({ id }) => id === log.shown_baby_id),
    children,
    members: JSON.parse(log.members),
  };
}
