import { isCutShort, isWhole } from '../domain/standing.js';
import { readLog } from './logs.js';
import { readNotices } from './notices.js';
import { readStanding } from './standing.js';

/**
 * What every screen may need, as of one moment. It is read after each write, so it counts no records.
 *
 * `standing` leaves out what changes with every sync, so that an idle screen is not drawn again.
 * `isWhole` is false while the log is still coming down, and `isCutShort` says that it stopped.
 *
 * @returns {Promise<{
 *   log: ?object,
 *   standing: { state: string, email: ?string, isWhole: boolean, isCutShort: boolean, notices: object[] },
 * }>}
 */
export async function readOverview(sql) {
  const { state, email, ...log } = await readStanding(sql);
  const notices = await readNotices(sql, log.phase);
  const standing = { state, email, isWhole: isWhole(log), isCutShort: isCutShort(log), notices };
  return { log: await readLog(sql), standing };
}
