import { KINDS, mergeRecords } from '@baby-log/core';
import { PHASE } from '../domain/standing.js';
import { newId } from './edits.js';
import { addLog, updateLog } from './logs.js';
import { storeMembers } from './members.js';
import { addNotice, dropLogNotices } from './notices.js';
import { updateOwnMember, updatePhone } from './phone.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, selectRecords, storeRecords } from './rows.js';
import { dropLog, summariseLog } from './setAside.js';
import { readStanding } from './standing.js';

/** Forgets all that the server is known to have: everything is pulled, and pushed, again. */
export async function restartSync(sql, phase) {
  for (const kind of KINDS) {
    await sql.run(
      `UPDATE ${kind} SET sync_state = 'pending'
       WHERE log_id = ${CURRENT_LOG} AND sync_state = 'synced'`,
    );
  }
  await updateLog(sql, { phase, cursor: null, seen: null });
}

/** Cuts the current log loose from its household, and keeps all of it as this parent's own. */
export async function detachLog(sql, phase = PHASE.deviceOnly) {
  await restartSync(sql, phase);
  await updateLog(sql, { household_id: newId(), synced_at: null });
  await sql.run(
    `UPDATE members SET role = 'member', left_at = coalesce(left_at, joined_at), to_remove = 0
     WHERE log_id = ${CURRENT_LOG}`,
  );
  await updateOwnMember(sql, { role: 'owner', left_at: null });
  await dropLogNotices(sql);
}

/** As `detachLog`, for a parent who did not ask for it. `why` is the topic of the notice that they get. */
export async function loseLog(sql, why) {
  await detachLog(sql);
  await addNotice(sql, why);
}

/** Moves a set-aside log's records into the current log, with their ids, stamps and tombstones. */
export async function mergeLog(sql, logId) {
  const { records, from, to } = await summariseLog(sql, logId);
  if (records > 0) await addNotice(sql, 'merged', { from, to });
  for (const kind of LOGGED_KINDS) {
    await sql.run(
      `UPDATE OR IGNORE ${kind}
       SET (log_id, baby_id) = (SELECT id, baby_id FROM logs WHERE id = ${CURRENT_LOG})
       WHERE log_id = ?`,
      [logId],
    );
    // What stayed behind is in both logs, as after leaving and rejoining.
    const copies = await selectRecords(sql, `SELECT * FROM ${kind} WHERE log_id = ?`, [logId]);
    const copyOf = new Map(copies.map((copy) => [copy.id, copy]));
    const changed = (await findRecords(sql, kind, [...copyOf.keys()]))
      .map((record) => mergeRecords(kind, copyOf.get(record.id), record))
      .filter((merge) => merge.pending)
      .map((merge) => merge.record);
    await storeRecords(sql, kind, changed, 'pending');
  }
  await dropLog(sql, logId);
}

/** Keeps a log that the phone no longer shows, and says so, unless it is empty. */
export async function setAside(sql, logId) {
  if ((await summariseLog(sql, logId)).records === 0) await dropLog(sql, logId);
  else await addNotice(sql, 'set_aside');
}

/** Makes the server's `log` the one that the phone shows, with or without the records it had. */
export async function enterLog(sql, { household_id, baby, members }, { merge }, now) {
  const before = await readStanding(sql);
  if (before.household_id === household_id) {
    await restartSync(sql, PHASE.catchingUp);
    await storeMembers(sql, members);
    return;
  }
  if (before.log_id) await detachLog(sql);
  const log = { householdId: household_id, babyId: baby.id, phase: PHASE.catchingUp };
  await updatePhone(sql, { log_id: await addLog(sql, log, now) });
  await storeRecords(sql, 'babies', [baby], 'synced');
  await storeMembers(sql, members);
  if (before.log_id) await (merge ? mergeLog : setAside)(sql, before.log_id);
}
