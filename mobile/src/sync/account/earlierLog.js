import { KINDS } from '@baby-log/core';
import { routes } from '../../api/routes.js';
import { addLog, readLog } from '../../db/logs.js';
import { saveIntent } from '../../db/phone.js';
import { storeRecords } from '../../db/rows.js';
import { dropLog, summariseLog } from '../../db/setAside.js';
import { PHASE } from '../../domain/standing.js';
import { ignoreRefusal } from './failures.js';
import { saveQuestion } from './question.js';

async function fetchPages(call, standing) {
  const pages = [];
  do {
    const from = { household_id: standing.intent.householdId, cursor: pages.at(-1)?.next_since };
    pages.push(await call(standing, routes.pull(from, { previous: true })));
  } while (pages.at(-1).has_more);
  return pages;
}

async function offerPages(sql, standing, pages, now) {
  const [{ id: babyId }] = pages.flatMap((page) => page.babies);
  const log = { householdId: standing.intent.householdId, babyId, phase: PHASE.deviceOnly };
  const logId = await addLog(sql, log, now);
  for (const page of pages) {
    for (const kind of KINDS) await storeRecords(sql, kind, page[kind], 'pending', logId);
  }
  if ((await summariseLog(sql, logId)).records === 0) return dropLog(sql, logId);
  const { baby, members } = await readLog(sql);
  const account = { user_id: standing.user_id, email: standing.email, baby, members };
  return saveQuestion(sql, 'previous_log', account, logId);
}

/**
 * An account that takes this phone's seat may leave a solo log behind on the server. This brings it
 * down as a set-aside log, and asks whether to merge it.
 */
export async function fetchEarlierLog({ db, call, now }, standing) {
  const pages = await fetchPages(call, standing).catch(ignoreRefusal);
  await db.write(async (sql) => {
    await saveIntent(sql, null);
    if (pages) await offerPages(sql, standing, pages, now());
  }, 'sync');
}
