import { KINDS } from '@baby-log/core';
import { allowing } from '../api/errors.js';
import { syncRoutes } from '../api/syncRoutes.js';
import { downloadAfter } from '../db/download.js';
import { foldRecords } from '../db/fold.js';
import { updateLog } from '../db/logs.js';
import { followMembers } from '../db/partner.js';
import { readStanding } from '../db/standing.js';
import { followRules, readLatest } from '../db/waiting.js';
import { PHASE } from '../domain/standing.js';
import { afterReply, seenIn } from './head.js';
import { push } from './push.js';

const countRecords = (page) => KINDS.reduce((total, kind) => total + page[kind].length, 0);

/** Says whether a screen could tell the difference. */
async function storePage(sql, standing, page, next) {
  const hasNewRules = await followRules(sql, next.server_rules);
  let hasChanged = hasNewRules || page.has_more || page.members.length > 0;
  if (page.members.length > 0) await followMembers(sql, standing, page.members);
  for (const kind of KINDS) {
    for (const rows of [page[kind], page.latest?.[kind] ?? []])
      hasChanged = (await foldRecords(sql, kind, rows)) || hasChanged;
  }
  const download = await downloadAfter(sql, countRecords(page), page);
  await updateLog(sql, { cursor: next.cursor, seen: next.seen, phase: next.phase, ...download });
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
  (from.seen === standing.seen || seenIn(page) === standing.seen);

/**
 * Sends what the parent has written during a long pull. It goes as from `next`, so that the server
 * vouches for the page in hand: a restore could have come since.
 *
 * An edit must not replace a version that has yet to come down, so the server is asked to hand any
 * such back.
 */
async function pushLatest(context, next) {
  const { db } = context;
  let standing = next;
  for (const kind of KINDS) {
    const batch = await db.read((sql) => readLatest(sql, kind));
    // A member whom a restore has brought back is removed again before anything is pushed.
    if (batch.length === 0 || (await db.read(readStanding)).to_remove) continue;
    const pushing = push(context, standing, kind, batch, { if_seen: true });
    standing = (await pushing.catch(allowing('log_full', 'too_many_tries'))) ?? standing;
  }
  return standing;
}

const isSamePlace = (a, b) =>
  ['cursor', 'seen', 'phase', 'server_rules'].every((name) => a[name] === b[name]);

/** Pulls to the end of the log, fetching each page while the one before it is being stored. */
export async function pull(context, start, offer) {
  const { db, call } = context;
  let standing = start;
  let page =
    offer && fits(offer, standing) ? offer.page : await call(standing, syncRoutes.pull(standing));

  while (page) {
    let next = {
      ...afterReply(standing, page),
      cursor: page.next_since,
      phase: page.has_more ? PHASE.catchingUp : PHASE.live,
    };
    if (isSamePlace(next, standing)) return;
    // Not before the first page is stored: it says who is in the log.
    if (page.has_more && standing !== start) next = await pushLatest(context, next);
    const fetching = page.has_more && call(next, syncRoutes.nextPage(next, page));
    const storing = commitPage(db, standing, page, next);
    [page] = await Promise.all([fetching, storing]).finally(() => storing);
    standing = next;
  }
}
