import { mergeLog } from '../../db/merges.js';
import { detachLog, enterLog, setAside } from '../../db/account/moves.js';
import { addNotice, dropNotice } from '../../db/account/notices.js';
import { savePairing } from '../../db/account/pairing.js';
import { adoptAccount, hasShared, saveIntent, updatePhone } from '../../db/account/phone.js';
import { readQuestion } from '../../db/account/question.js';
import { PLAN } from '../../db/account/setAside.js';
import { readStanding } from '../../db/account/standing.js';
import { PHASE, STATE } from '../../domain/standing.js';
import { finishSignOut, retireToken } from './phones.js';

/** Saves the merge question. `account` is the server's: who the phone would be, and in which log. */
export function saveQuestion(sql, reason, { token, ...account }, setAsideId) {
  return saveIntent(sql, { type: 'question', reason, account, setAsideId });
}

/** Makes the phone the account's, in the account's log if it has one. `plan` is for the log it had. */
export async function followAccount(sql, account, plan, now) {
  const { log_id, household_id, user_id, email } = await readStanding(sql);
  const isNewId = user_id !== account.user_id;
  const isStaying = plan === PLAN.merge && household_id === account.household_id;
  // Whatever is not bound for the log that it is already in counts as never having left the phone.
  if (log_id && isNewId && !isStaying) {
    await detachLog(sql, plan === PLAN.merge ? PHASE.toUpload : PHASE.deviceOnly);
  }
  const hasNameToClaim = isNewId && !email && (await hasShared(sql));
  await adoptAccount(sql, account);
  if (hasNameToClaim) await updatePhone(sql, { to_claim: user_id });

  if (account.household_id) {
    await enterLog(sql, account, plan, now);
  } else if (plan !== PLAN.merge) {
    await updatePhone(sql, { log_id: null });
    await setAside(sql, log_id, plan);
  }
  await saveIntent(sql, null);
}

async function answer(sql, { intent: { account, setAsideId }, log_id }, { merge, pairing }, now) {
  await savePairing(sql, setAsideId ?? log_id, pairing);
  if (setAsideId) {
    await (merge ? mergeLog(sql, setAsideId, now) : addNotice(sql, 'set_aside'));
    return saveIntent(sql, null);
  }
  const { isRejoin } = await readQuestion(sql);
  const isElsewhere = account.household_id !== (await readStanding(sql)).household_id;
  // The question showed none of a copy's records. They are asked about if the log lacks them.
  if (isRejoin && isElsewhere) return followAccount(sql, account, PLAN.moved, now);
  return followAccount(sql, account, merge ? PLAN.merge : PLAN.keep, now);
}

/** Drops the merge question, and ends the token of a sign-in that waited for its answer. */
export async function cancelQuestion(context, { intent: { account }, user_id }) {
  await context.db.write((sql) => saveIntent(sql, null), 'sync');
  if (account.user_id === user_id) return;
  await retireToken(context, account);
  await finishSignOut(context);
}

/** The steps that settle what `readQuestion` shows, and a notice. All work offline. */
export function questionSteps(context) {
  const { db, exclusive, now } = context;
  const withQuestion = (step) =>
    exclusive((standing) => standing.state === STATE.asking && step(standing));

  return {
    /** Takes `{ merge, pairing }`. Without `merge`, the records are set aside, never deleted. */
    answerQuestion: (given) =>
      withQuestion((standing) => db.write((sql) => answer(sql, standing, given, now()), 'sync')),

    /** Gives up the sign-in that raised the merge question. The phone is as it was before. */
    cancelQuestion: () => withQuestion((standing) => cancelQuestion(context, standing)),

    dismissNotice: (topic) => db.write((sql) => dropNotice(sql, topic), 'sync'),
  };
}
