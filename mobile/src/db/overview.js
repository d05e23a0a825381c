import { isCutShort, isWhole, stateOf } from '../domain/standing.js';
import { readLog, readPhoneAndLog } from './logs.js';
import { readNotices } from './account/notices.js';

/**
 * What every screen may need, as of one moment, or `null` before a first launch has made the phone's
 * row. It reads no entries, so a tap does not wake its watcher.
 *
 * `standing` leaves out what changes with every sync, so that an idle screen is not drawn again.
 * `isWhole` is false while the log is still coming down, and `isCutShort` says that it stopped.
 * `contact` is what the sync status starts from.
 *
 * @returns {Promise<{
 *   log: ?object,
 *   standing: { state: string, email: ?string, isWhole: boolean, isCutShort: boolean, notices: object[] },
 * }>}
 */
export async function readOverview(sql) {
  const row = await readPhoneAndLog(sql);
  if (!row) return null;
  const { email, phase, synced_at, server_offset_ms } = row;
  const state = stateOf({ intent: JSON.parse(row.intent), phase });
  const notices = row.has_notices ? await readNotices(sql, phase) : [];
  const standing = { state, email, isWhole: isWhole(row), isCutShort: isCutShort(row), notices };
  return { log: await readLog(sql, row), standing, contact: { synced_at, server_offset_ms } };
}
