import { KINDS } from '@baby-log/core';
import { isOnServer, PHASE } from '../../domain/standing.js';
import { newId } from '../edits.js';
import { addLog, updateLog } from '../logs.js';
import { storeMembers, updateOwnMember } from './members.js';
import { addNotice, dropLogNotices } from './notices.js';
import { updatePhone } from './phone.js';
import { CURRENT_LOG, storeRecords } from '../rows.js';
import { dropLog, PLAN, planLog, summariseLog } from './setAside.js';
import { readStanding } from './standing.js';
import { forgetSteps } from '../steps.js';

/** Forgets all that the server is known to have: everything is pulled, and pushed, again. */
export async function restartSync(sql, phase) {
  for (const kind of KINDS) {
    await sql.run(
      `UPDATE ${kind} SET sync_state = 'pending', sync_error = NULL
       WHERE log_id = ${CURRENT_LOG} AND (sync_state = 'synced' OR sync_error IS NOT NULL)`,
    );
  }
  await updateLog(sql, { phase, cursor: null, seen: null });
  await sql.run('UPDATE phone SET to_end_others = others_ended_at IS NOT NULL');
}

/** Cuts the current log loose from its household, and keeps all of it as this parent's own. */
export async function detachLog(sql, phase = PHASE.deviceOnly) {
  await restartSync(sql, phase);
  await updateLog(sql, { household_id: newId(), synced_at: null });
  await sql.run(
    `UPDATE members SET role = 'member', left_at = coalesce(left_at, joined_at), to_remove = 0
     WHERE log_id = ${CURRENT_LOG}`,
  );
  await updateOwnMember(sql, { role: 'owner', left_at: null, brought: null });
  await forgetSteps(sql);
  await dropLogNotices(sql);
}

/** As `detachLog`, for a parent who did not ask for it. `why` is the topic of their notice. */
export async function loseLog(sql, why) {
  await detachLog(sql);
  await addNotice(sql, why);
}

const NOTICE_OF_PLAN = { [PLAN.merge]: 'merge_waiting', [PLAN.keep]: 'set_aside' };

/** Keeps a log that the phone does not show, for `plan`, unless it is empty. */
export async function setAside(sql, logId, plan) {
  if ((await summariseLog(sql, logId)).records === 0) return dropLog(sql, logId);
  await planLog(sql, logId, plan);
  return NOTICE_OF_PLAN[plan] && addNotice(sql, NOTICE_OF_PLAN[plan]);
}

/** Makes the server's `log` the one that the phone shows, and sets the one it had aside for `plan`. */
export async function enterLog(sql, { household_id, baby, babies = [baby], members }, plan, now) {
  const before = await readStanding(sql);
  if (before.household_id === household_id) {
    await restartSync(sql, PHASE.catchingUp);
    await storeMembers(sql, members);
    return;
  }
  // The server keeps a solo log that its owner moves out of, and the phone remembers that it does.
  const staysOnServer = before.role === 'owner' && isOnServer(before.phase);
  if (before.log_id && !staysOnServer) await updateLog(sql, { phase: PHASE.deviceOnly });
  await forgetSteps(sql);
  await dropLogNotices(sql);
  // A merge that is still waiting was agreed to for another log.
  await sql.run('UPDATE logs SET plan = ? WHERE plan = ?', [PLAN.moved, PLAN.merge]);

  const log = { householdId: household_id, babyId: baby.id, phase: PHASE.catchingUp };
  await updatePhone(sql, { log_id: await addLog(sql, log, now) });
  await storeRecords(sql, 'babies', babies, 'synced');
  await storeMembers(sql, members);
  if (before.log_id) await setAside(sql, before.log_id, plan);
}
