import { checkRecord, LIMITS } from '@baby-log/core';
import { syncRoutes } from '../api/syncRoutes.js';
import { foldRecords } from '../db/fold.js';
import { updateLog } from '../db/logs.js';
import { markSent, parkRecords, SERVER_TOO_OLD } from '../db/waiting.js';
import { PHASE } from '../domain/standing.js';
import { afterReply, followServer } from './head.js';
import { afterPage, storePage } from './page.js';

const byId = (list) => new Map(list.map((item) => [item.id, item]));

const areEqual = (a, b) =>
  (a ?? null) === (b ?? null) ||
  (a instanceof Object &&
    b instanceof Object &&
    Object.keys({ ...a, ...b }).every((name) => areEqual(a[name], b[name])));

/** A server that holds one child would file any other's records as the first one's. */
const isBeyondServer = ({ server_has_children, baby_id }, kind, record) =>
  !server_has_children && ((kind === 'babies' ? record.id : record.baby_id) ?? baby_id) !== baby_id;

/** What this phone's own rules accept, such as a new kind, is nothing for the parent to fix. */
function whyParked(standing, kind, record, { error }) {
  const isNewValue = error === 'invalid_value' && checkRecord(kind, record).record;
  return isNewValue || isBeyondServer(standing, kind, record) ? SERVER_TOO_OLD : error;
}

/** Says whether more has changed than that records stopped being pending. */
async function storeReply(sql, standing, { kind, batch }, reply, next) {
  const isNews = await followServer(sql, standing, next);
  const rejected = byId(reply.rejected);
  for (const sent of batch.filter(({ id }) => rejected.has(id)))
    await parkRecords(sql, kind, [sent], whyParked(next, kind, sent, rejected.get(sent.id)));

  // An accepted record, as it was sent, is the server's row, until a page says otherwise.
  const sent = byId(batch);
  const isOther = (row) => !areEqual(row, sent.get(row.id));
  const [winners, paged] = [reply[kind], reply.page?.[kind] ?? []].map((rows) =>
    rows.filter(isOther),
  );
  const others = byId([...reply.rejected, ...winners, ...paged]);
  await markSent(
    sql,
    kind,
    batch.filter(({ id }) => !others.has(id)),
  );
  let hasChanged = await foldRecords(sql, kind, winners);
  if (!reply.page) await updateLog(sql, { seen: next.seen });
  else if (await storePage(sql, standing, { ...reply.page, [kind]: paged }, next))
    hasChanged = true;
  return hasChanged || isNews || rejected.size > 0;
}

/**
 * Pushes one batch and commits the reply. Gives `standing` with what the reply has taught it.
 *
 * A few records also ask for the page after the cursor, which holds them, so that one request and one
 * commit do for a tap. Only a page moves the cursor.
 */
export async function push({ db, call }, standing, kind, batch, { if_seen } = {}) {
  const held = batch.filter((record) => isBeyondServer(standing, kind, record));
  if (held.length > 0) {
    await db.write((sql) => parkRecords(sql, kind, held, SERVER_TOO_OLD), 'sync');
    return standing;
  }

  const isInStep = standing.phase === PHASE.live && !standing.first_child_only;
  const since = isInStep && batch.length <= LIMITS.fewRecords ? standing.cursor : undefined;
  const reply = await call(standing, syncRoutes.push(standing, kind, batch, { if_seen, since }));
  // A long download is for a pull to make.
  if (reply.page?.has_more) delete reply.page;
  const next = reply.page ? afterPage(standing, reply.page) : afterReply(standing, reply);
  await db.write(
    (sql) => storeReply(sql, standing, { kind, batch }, reply, next),
    (hasChanged) => (hasChanged ? 'sync' : 'sent'),
  );
  return next;
}
