import { findMember, foldMember } from '../../domain/members.js';
import { compareEarlierLogsAgain } from './earlierLogs.js';
import { CURRENT_LOG, updateRows } from '../rows.js';
import { keepShutOuts } from './shutOuts.js';

const SHOWN = ['user_id', 'account_id', 'display_name', 'colour', 'role', 'joined_at', 'left_at'];
const COLUMNS = [...SHOWN, 'profile_at', 'brought', 'to_send', 'to_remove'];
const OWN = '(log_id, user_id) = (SELECT log_id, user_id FROM phone)';

/** The current log's members, former ones included. */
export const readMembers = (sql) =>
  sql.all(`SELECT ${SHOWN} FROM members WHERE log_id = ${CURRENT_LOG} ORDER BY joined_at`);

/** The same as JSON text, for a statement that reads more. */
export const MEMBERS_AS_JSON = `(
  SELECT json_group_array(json_object(${SHOWN.map((name) => `'${name}', ${name}`)}) ORDER BY joined_at)
  FROM members WHERE log_id = ${CURRENT_LOG})`;

/** As `readMembers`, with what only sync needs. */
export async function readMemberRows(sql, condition = `log_id = ${CURRENT_LOG}`) {
  const rows = await sql.all(`SELECT ${COLUMNS} FROM members WHERE ${condition}`);
  return rows.map((row) => ({ ...row, brought: JSON.parse(row.brought) }));
}

export const readOwnMember = async (sql) => (await readMemberRows(sql, OWN))[0];

export const updateOwnMember = (sql, values) => updateRows(sql, 'members', values, OWN);

/** Stores rows as they are, in the current log unless `logId` names another. */
export const storeMemberRows = (sql, rows, logId = null) =>
  sql.run(
    `INSERT OR REPLACE INTO members (log_id, ${COLUMNS})
     SELECT coalesce(?, ${CURRENT_LOG}), ${COLUMNS.map((column) => `value ->> '${column}'`)}
     FROM json_each(?)`,
    [logId, JSON.stringify(rows)],
  );

/** Whether the server's `members` tell of a merge or an import by this parent, on another phone. */
export async function hasBroughtElsewhere(sql, members) {
  const own = await readOwnMember(sql);
  return Boolean(own) && findMember(members, own.user_id)?.brought?.at > (own.brought?.at ?? '');
}

/** Takes the server's whole list. A member whom it lacks, as after a restore, becomes a former one. */
export async function storeMembers(sql, members) {
  const { user_id } = await sql.first('SELECT user_id FROM phone');
  const stored = await readMemberRows(sql);
  await keepShutOuts(
    sql,
    members.flatMap((member) => member.shut_outs ?? []),
  );
  if (await hasBroughtElsewhere(sql, members)) await compareEarlierLogsAgain(sql);
  await storeMemberRows(sql, [
    ...members.map((given) =>
      foldMember(findMember(stored, given.user_id), given, given.user_id === user_id),
    ),
    // A seat that ends as it began was lost, and nobody's doing.
    ...stored
      .filter((member) => !findMember(members, member.user_id))
      .map((member) => ({ ...member, left_at: member.joined_at, to_remove: 0 })),
  ]);
}

export const markRemoved = (sql, userId) =>
  sql.run(`UPDATE members SET to_remove = 0 WHERE log_id = ${CURRENT_LOG} AND user_id = ?`, [
    userId,
  ]);
