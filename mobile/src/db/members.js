import { CURRENT_LOG } from './rows.js';

const COLUMNS = ['user_id', 'display_name', 'colour', 'role', 'joined_at', 'left_at'];

/** The current log's members, former ones included. */
export const readMembers = (sql) =>
  sql.all(`SELECT ${COLUMNS} FROM members WHERE log_id = ${CURRENT_LOG} ORDER BY joined_at`);

/**
 * Takes the server's whole list. A restored server can be behind this phone in two ways: it lacks a
 * member, who becomes a former one, or it has one back whom this phone saw go. That one stays gone
 * here, and is marked for the owner to remove again.
 */
export async function storeMembers(sql, members) {
  const list = JSON.stringify(members);
  await sql.run(
    `UPDATE members SET left_at = coalesce(left_at, joined_at), to_remove = 0
     WHERE log_id = ${CURRENT_LOG}
       AND user_id NOT IN (SELECT value ->> 'user_id' FROM json_each(?))`,
    [list],
  );
  const isUndone = `excluded.left_at IS NULL AND excluded.joined_at < members.left_at
    AND excluded.user_id != (SELECT user_id FROM phone)`;
  await sql.run(
    `INSERT INTO members (log_id, ${COLUMNS})
     SELECT ${CURRENT_LOG}, ${COLUMNS.map((column) => `value ->> '${column}'`)}
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET
       display_name = excluded.display_name, colour = excluded.colour, role = excluded.role,
       joined_at = excluded.joined_at,
       left_at = iif(${isUndone}, members.left_at, excluded.left_at),
       to_remove = iif(${isUndone}, 1, 0)`,
    [list],
  );
}

export const markRemoved = (sql, userId) =>
  sql.run(`UPDATE members SET to_remove = 0 WHERE log_id = ${CURRENT_LOG} AND user_id = ?`, [
    userId,
  ]);
