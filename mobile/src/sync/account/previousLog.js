import { KINDS } from '@baby-log/core';
import { routes } from '../../api/routes.js';
import { addLog, PHASE, readLog } from '../../db/logs.js';
import { saveIntent } from '../../db/phone.js';
import { storeRecords } from '../../db/rows.js';
import { dropLog, summariseLog } from '../../db/setAside.js';
import { ignoreRefusal } from './failures.js';
import { askQuestion } from './question.js';

async function fetchPages(ask, phone) {
  const pages = [];
  do {
    const from = { household_id: phone.intent.householdId, cursor: pages.at(-1)?.next_since };
    pages.push(await ask(phone, routes.pull(from, { previous: true })));
  } while (pages.at(-1).has_more);
  return pages;
}

async function offerPages(sql, phone, pages, now) {
  const [{ id: babyId }] = pages.flatMap((page) => page.babies);
  const log = { householdId: phone.intent.householdId, babyId, phase: PHASE.deviceOnly };
  const logId = await addLog(sql, log, now);
  for (const page of pages) {
    for (const kind of KINDS) await storeRecords(sql, kind, page[kind], 'pending', logId);
  }
  if ((await summariseLog(sql, logId)).records === 0) return dropLog(sql, logId);
  const { baby, members } = await readLog(sql);
  const account = { user_id: phone.user_id, email: phone.email, baby, members };
  return askQuestion(sql, 'previous_log', account, logId);
}

/**
 * An account that takes this phone's seat may leave a solo log behind on the server. This brings it
 * down as a set-aside log, and asks whether to merge it.
 */
export async function fetchPreviousLog({ db, ask, now }, phone) {
  const pages = await fetchPages(ask, phone).catch(ignoreRefusal);
  await db.write(async (sql) => {
    await saveIntent(sql, null);
    if (pages) await offerPages(sql, phone, pages, now());
  }, 'sync');
}
