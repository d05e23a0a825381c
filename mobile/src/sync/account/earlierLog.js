import { KINDS } from '@baby-log/core';
import { routes } from '../../api/routes.js';
import { addLog } from '../../db/logs.js';
import { storeMemberRows } from '../../db/members.js';
import { setAside } from '../../db/moves.js';
import { saveIntent } from '../../db/phone.js';
import { storeRecords } from '../../db/rows.js';
import { PLAN } from '../../db/setAside.js';
import { PHASE } from '../../domain/standing.js';
import { ignoreRefusal } from './failures.js';

async function fetchPages(call, standing) {
  const pages = [];
  do {
    const from = { household_id: standing.intent.householdId, cursor: pages.at(-1)?.next_since };
    pages.push(await call(standing, routes.pull(from, { previous: true })));
  } while (pages.at(-1).has_more);
  return pages;
}

async function storePages(sql, standing, pages, now) {
  const [{ id: babyId }] = pages.flatMap((page) => page.babies);
  const log = { householdId: standing.intent.householdId, babyId, phase: PHASE.live };
  const logId = await addLog(sql, log, now);
  for (const page of pages) {
    await storeMemberRows(sql, page.members, logId);
    for (const kind of KINDS) await storeRecords(sql, kind, page[kind], 'synced', logId);
  }
  await setAside(sql, logId, PLAN.previousLog);
}

/**
 * An account that takes this phone's seat may leave a solo log behind on the server. This brings it
 * down as a set-aside log, to be asked about.
 */
export async function fetchEarlierLog({ db, call, now }, standing) {
  const pages = await fetchPages(call, standing).catch(ignoreRefusal);
  await db.write(async (sql) => {
    await saveIntent(sql, null);
    if (pages) await storePages(sql, standing, pages, now());
  }, 'sync');
}
