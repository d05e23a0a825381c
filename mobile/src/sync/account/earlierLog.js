import { KINDS } from '@baby-log/core';
import { syncRoutes } from '../../api/syncRoutes.js';
import { addLog } from '../../db/logs.js';
import { storeMemberRows } from '../../db/account/members.js';
import { setAside } from '../../db/account/moves.js';
import { saveIntent, updatePhone } from '../../db/account/phone.js';
import { storeRecords } from '../../db/rows.js';
import { PLAN } from '../../db/account/setAside.js';
import { PHASE } from '../../domain/standing.js';
import { ignoreRefusal } from './failures.js';

// Nothing is shown until all of it has come, so no record needs to come ahead of its turn.
const LAST_INSTANT = '9999-01-01T00:00:00.000Z';

async function fetchPages(call, standing, household_id) {
  const pages = [];
  do {
    const from = { household_id, cursor: pages.at(-1)?.next_since };
    pages.push(
      await call(standing, syncRoutes.pull(from, { previous: true, latest_since: LAST_INSTANT })),
    );
  } while (pages.at(-1).has_more);
  return pages;
}

async function storePages(sql, householdId, pages, plan, now) {
  const babyId = pages[0].head.first_child ?? pages.flatMap((page) => page.babies)[0].id;
  const log = { householdId, babyId, phase: PHASE.live };
  const logId = await addLog(sql, log, now);
  for (const page of pages) {
    await storeMemberRows(sql, page.members, logId);
    for (const kind of KINDS) await storeRecords(sql, kind, page[kind], 'synced', logId);
  }
  await setAside(sql, logId, plan);
}

async function bringDown({ db, call, now }, standing, householdId, plan) {
  const pages = await fetchPages(call, standing, householdId).catch(ignoreRefusal);
  const to_fetch = JSON.stringify(standing.to_fetch.filter((id) => id !== householdId));
  await db.write(async (sql) => {
    await saveIntent(sql, null);
    await updatePhone(sql, { to_fetch });
    if (pages) await storePages(sql, householdId, pages, plan, now());
  }, 'sync');
}

/**
 * An account that takes this phone's seat may leave a solo log behind on the server. This brings it
 * down as a set-aside log, to be asked about.
 */
export const fetchEarlierLog = (context, standing) =>
  bringDown(context, standing, standing.intent.householdId, PLAN.previousLog);

/** Brings down a log that the account moved out of on another phone, so that Settings offers it. */
export const offerEarlierLog = (context, standing) =>
  bringDown(context, standing, standing.to_fetch[0], PLAN.moved);
