import { isShared } from '../../domain/members.js';
import { PHASE } from '../../domain/standing.js';
import { readMembers } from './members.js';
import { hasSetAside, PLAN } from './setAside.js';

/** Keeps word of something that happened, one of each topic, until the parent dismisses it. */
export const addNotice = (sql, topic, detail = {}) =>
  sql.run('INSERT OR REPLACE INTO notices VALUES (?, ?)', [topic, JSON.stringify(detail)]);

export const dropNotice = (sql, topic) => sql.run('DELETE FROM notices WHERE topic = ?', [topic]);

/** For a phone that goes out of a log: what happened in it is no longer news. */
export const dropLogNotices = (sql) => sql.run("DELETE FROM notices WHERE topic != 'set_aside'");

async function isStillTrue(sql, topic, phase) {
  switch (topic) {
    case 'removed':
    case 'left':
    case 'household_deleted':
    case 'moved':
    case 'account_deleted':
      return phase === PHASE.deviceOnly;
    case 'joined':
    case 'partner_joined':
      return isShared(await readMembers(sql));
    case 'partner_lost':
      return !isShared(await readMembers(sql));
    case 'set_aside':
      return hasSetAside(sql, PLAN.keep, null);
    case 'merge_waiting':
      return hasSetAside(sql, PLAN.merge);
    default:
      return true;
  }
}

/** The notices that later events have not made untrue, newest first. `phase` is the log's. */
export async function readNotices(sql, phase) {
  // A merge's pairs can be thousands, and are read through duplicates.js.
  const rows = await sql.all(
    "SELECT topic, json_remove(detail, '$.pairs') AS detail FROM notices ORDER BY rowid DESC",
  );
  const notices = [];
  for (const { topic, detail } of rows) {
    if (await isStillTrue(sql, topic, phase)) notices.push({ topic, ...JSON.parse(detail) });
  }
  return notices;
}
