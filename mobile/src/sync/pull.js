import { KINDS, later } from '@baby-log/core';
import { allowing } from '../api/errors.js';
import { routes } from '../api/routes.js';
import { foldRecords } from '../db/fold.js';
import { updateLog } from '../db/logs.js';
import { followMembers } from '../db/partner.js';
import { readStanding } from '../db/standing.js';
import { readLatestTaps } from '../db/waiting.js';
import { PHASE } from '../domain/standing.js';
import { push } from './push.js';

const countRecords = (page) => KINDS.reduce((total, kind) => total + page[kind].length, 0);

/** Says whether a screen could tell the difference. */
async function storePage(sql, standing, page, next) {
  let hasChanged = page.members.length > 0;
  if (hasChanged) await followMembers(sql, standing, page.members);
  for (const kind of KINDS) hasChanged = (await foldRecords(sql, kind, page[kind])) || hasChanged;
  await updateLog(sql, { cursor: next.cursor, seen: next.seen, phase: next.phase });
  return hasChanged || next.phase !== standing.phase;
}

/** A page and the cursor that follows it are committed together. */
const commitPage = (db, standing, page, next) =>
  db.write(
    (sql) => storePage(sql, standing, page, next),
    (hasChanged) => hasChanged && 'sync',
  );

/**
 * A long poll's page stands in for a pull if it starts at the cursor, and no push since has seen a
 * stamp that it lacks. That stamp could be from the other side of a restore, and hide it.
 */
const fits = ({ from, page }, standing) =>
  from.household_id === standing.household_id &&
  from.cursor === standing.cursor &&
  (from.seen === standing.seen || page.next_since === standing.seen);

/**
 * Sends what the parent has tapped during a long pull, and gives the new `seen`. It goes as from
 * `next`, so that the server vouches for the page in hand: a restore could have come since.
 */
async function pushTaps(context, next) {
  const taps = await context.db.read(readLatestTaps);
  // A member whom a restore has brought back is removed again before anything is pushed.
  if (taps.length === 0 || (await context.db.read(readStanding)).to_remove) return next.seen;
  return (await push(context, next, 'entries', taps).catch(allowing('log_full'))) ?? next.seen;
}

/** Pulls to the end of the log, fetching each page while the one before it is being stored. */
export async function pull(context, start, offer) {
  const { db, status, call } = context;
  let standing = start;
  let page =
    offer && fits(offer, standing)
      ? offer.page
      : await call(standing, routes.pull(standing, { count: 1 }));
  const total = countRecords(page) + (page.remaining ?? 0);
  let received = 0;

  while (page) {
    const next = {
      ...standing,
      cursor: page.next_since,
      seen: later(standing.seen ?? '', page.next_since),
      phase: page.has_more ? PHASE.catchingUp : PHASE.live,
    };
    if (next.cursor === standing.cursor && next.phase === standing.phase) return;
    if (page.has_more) {
      status.setState({ progress: { received, total: Math.max(total, received) } });
      // Not before the first page is stored: it says who is in the log.
      if (standing !== start) next.seen = await pushTaps(context, next);
    }
    received += countRecords(page);
    const fetching = page.has_more && call(next, routes.pull(next));
    const storing = commitPage(db, standing, page, next);
    [page] = await Promise.all([fetching, storing]).finally(() => storing);
    standing = next;
  }
}
