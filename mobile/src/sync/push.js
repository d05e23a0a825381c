import { later } from '@baby-log/core';
import { routes } from '../api/routes.js';
import { foldRecords } from '../db/fold.js';
import { updateLog } from '../db/logs.js';
import { parkRecord } from '../db/waiting.js';

const byId = (list) => new Map(list.map((item) => [item.id, item]));

/** Pushes one batch, commits the reply and gives the new `seen`. Only a pull moves the cursor. */
export async function push({ db, call }, standing, kind, batch) {
  const reply = await call(standing, routes.push(standing, kind, batch));
  const rejected = byId(reply.rejected);
  const winners = byId(reply[kind]);
  const seen = later(standing.seen ?? '', reply.changed_at);

  await db.write(async (sql) => {
    const serverRows = [];
    for (const sent of batch) {
      if (rejected.has(sent.id)) await parkRecord(sql, kind, sent, rejected.get(sent.id).error);
      // An accepted record, as it was sent, is the server's row.
      else serverRows.push(winners.get(sent.id) ?? sent);
    }
    await foldRecords(sql, kind, serverRows);
    await updateLog(sql, { seen });
  }, 'sync');
  return seen;
}
