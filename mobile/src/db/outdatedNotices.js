import { currentMembers } from '../domain/members.js';
import { readLog } from './logs.js';
import { dropNotice } from './notices.js';
import { CURRENT_LOG } from './rows.js';

/** Drops the notices that later events have made untrue, such as "you joined" after a removal. */
export async function dropOutdatedNotices(sql) {
  const log = await readLog(sql);
  if (!log) return;
  const hasSetAside = await sql.first(`SELECT 1 FROM logs WHERE id IS NOT ${CURRENT_LOG}`);
  const outdated = [
    ...(currentMembers(log.members).length > 1 ? [] : ['joined', 'partner_joined']),
    ...(log.onServer ? ['removed', 'left', 'household_deleted', 'moved'] : []),
    ...(hasSetAside ? [] : ['set_aside']),
  ];
  for (const kind of outdated) await dropNotice(sql, kind);
}
