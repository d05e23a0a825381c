import { KINDS } from '@baby-log/core';
import { downloadAfter } from '../db/account/download.js';
import { foldRecords } from '../db/fold.js';
import { updateLog } from '../db/logs.js';
import { followMembers } from '../db/account/partner.js';
import { PHASE } from '../domain/standing.js';
import { afterReply } from './head.js';

const countRecords = (page) => KINDS.reduce((total, kind) => total + page[kind].length, 0);

/** Where the phone stands once `page` is stored. */
export const afterPage = (standing, page) => ({
  ...afterReply(standing, page),
  cursor: page.next_since,
  phase: page.has_more ? PHASE.catchingUp : PHASE.live,
});

/** Stores a page with the cursor that follows it. Says whether a screen could tell the difference. */
export async function storePage(sql, standing, page, next) {
  const isInStep = standing.phase === PHASE.live && !page.has_more;
  const download = isInStep ? {} : await downloadAfter(sql, countRecords(page), page);
  let hasChanged = page.has_more || page.members.length > 0;
  if (page.members.length > 0) await followMembers(sql, standing, page.members);
  for (const kind of KINDS) {
    for (const rows of [page[kind], page.latest?.[kind] ?? []])
      hasChanged = (await foldRecords(sql, kind, rows)) || hasChanged;
  }
  await updateLog(sql, { cursor: next.cursor, seen: next.seen, phase: next.phase, ...download });
  return hasChanged || next.phase !== standing.phase;
}
