import { allowing } from '../api/errors.js';
import { syncRoutes } from '../api/syncRoutes.js';
import { updateLog } from '../db/logs.js';
import { updatePhone } from '../db/account/phone.js';
import { readStanding } from '../db/account/standing.js';
import { readBatch } from '../db/waiting.js';
import { followServer, isSamePlace, seenIn } from './head.js';
import { afterPage, storePage } from './page.js';
import { push } from './push.js';

async function commitPage(db, standing, page, next) {
  async function store(sql) {
    const isNews = await followServer(sql, standing, next);
    return (await storePage(sql, standing, page, next)) || isNews;
  }
  await db.write(store, (hasChanged) => hasChanged && 'sync');
}

/**
 * A long poll's page stands in for a pull if it starts at the cursor, and no push since has seen a
 * change that it lacks. That could be from the other side of a restore, and hide it.
 */
const fits = ({ from, page }, standing) =>
  from.household_id === standing.household_id &&
  from.cursor === standing.cursor &&
  (from.seen === standing.seen || seenIn(page) === standing.seen);

/**
 * Sends what the parent has written during a long pull. It goes as from `next`, so that the server
 * vouches for the page in hand: a restore could have come since.
 *
 * An edit must not replace a version that has yet to come down, so the server is asked to hand any
 * such back.
 */
async function pushOwn(context, next) {
  const { db } = context;
  const stored = await db.read(readStanding);
  const { kind, batch } = await db.read((sql) => readBatch(sql, stored.waiting, { onlyFew: true }));
  // A member whom a restore has brought back is removed again before anything is pushed.
  if (batch.length === 0 || stored.to_remove) return next;
  const pushing = push(context, next, kind, batch, { if_seen: true });
  return (await pushing.catch(allowing('log_full', 'too_many_tries'))) ?? next;
}

/** A version that knew of one child has left the cursor past the others' records. */
async function pullEveryChild(context, standing) {
  await context.db.write(async (sql) => {
    await updateLog(sql, { cursor: null });
    await updatePhone(sql, { first_child_only: 0 });
  }, null);
  return pull(context, { ...standing, cursor: null, first_child_only: 0 });
}

/** Pulls to the end of the log, fetching each page while the one before it is being stored. */
export async function pull(context, start, offer) {
  const { db, call } = context;
  let standing = start;
  let page =
    offer && fits(offer, standing) ? offer.page : await call(standing, syncRoutes.pull(standing));

  while (page) {
    if (standing.first_child_only && page.head.children > 1)
      return pullEveryChild(context, standing);
    let next = afterPage(standing, page);
    if (isSamePlace(next, standing)) break;
    // Not before the first page is stored: it says who is in the log.
    if (page.has_more && standing !== start) next = await pushOwn(context, next);
    const fetching = page.has_more && call(next, syncRoutes.nextPage(next, page));
    const storing = commitPage(db, standing, page, next);
    [page] = await Promise.all([fetching, storing]).finally(() => storing);
    standing = next;
  }
}
