import { checkRecord } from '@baby-log/core';
import { syncRoutes } from '../api/syncRoutes.js';
import { foldRecords } from '../db/fold.js';
import { updateLog } from '../db/logs.js';
import { followRules, parkRecords, SERVER_TOO_OLD } from '../db/waiting.js';
import { afterReply } from './head.js';

const byId = (list) => new Map(list.map((item) => [item.id, item]));

/** A value that this phone's own rules accept, such as a new kind, is nothing for the parent to fix. */
const whyParked = (kind, record, { error }) =>
  error === 'invalid_value' && checkRecord(kind, record).record ? SERVER_TOO_OLD : error;

/**
 * Pushes one batch and commits the reply. Gives `standing` with what the reply has taught it. Only a
 * pull moves the cursor.
 */
export async function push({ db, call }, standing, kind, batch, options) {
  const reply = await call(standing, syncRoutes.push(standing, kind, batch, options));
  const rejected = byId(reply.rejected);
  const winners = byId(reply[kind]);
  const next = afterReply(standing, reply);

  await db.write(async (sql) => {
    await followRules(sql, next.server_rules);
    const serverRows = [];
    for (const sent of batch) {
      const rejection = rejected.get(sent.id);
      if (rejection) await parkRecords(sql, kind, [sent], whyParked(kind, sent, rejection));
      // An accepted record, as it was sent, is the server's row, until a pull says otherwise.
      else serverRows.push(winners.get(sent.id) ?? sent);
    }
    await foldRecords(sql, kind, serverRows);
    await updateLog(sql, { seen: next.seen });
  }, 'sync');
  return next;
}
