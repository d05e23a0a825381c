import { ApiError } from '../../api/errors.js';
import { detachLog, enterLog, mergeLog, setAside } from '../../db/moves.js';
import { dropNotice } from '../../db/notices.js';
import { adoptAccount, saveIntent, updatePhone } from '../../db/phone.js';
import { dropLog, isSetAside, summariseLog } from '../../db/setAside.js';
import { readStanding } from '../../db/standing.js';
import { PHASE, STATE } from '../../domain/standing.js';

/** Saves the merge question. `account` is the server's: who the phone would be, and in which log. */
export function saveQuestion(sql, reason, { token, ...account }, setAsideId) {
  return saveIntent(sql, { type: 'question', reason, account, setAsideId });
}

/** Makes the phone the account's, in the account's log if it has one. */
async function follow(sql, account, { merge }, now) {
  const { log_id, household_id } = await readStanding(sql);
  // Whatever is not bound for the log that it is already in counts as never having left the phone.
  if (log_id && !(merge && household_id === account.household_id)) {
    await detachLog(sql, merge ? PHASE.toUpload : PHASE.deviceOnly);
  }
  await adoptAccount(sql, account);
  if (account.household_id) {
    await enterLog(sql, account, { merge }, now);
  } else if (!merge) {
    await updatePhone(sql, { log_id: null });
    await setAside(sql, log_id);
  }
  await saveIntent(sql, null);
}

/** Enters the account's log, or asks first if this phone has records. Says whether it asked. */
export async function offerLog(sql, reason, account, now) {
  const { log_id } = await readStanding(sql);
  const hasRecords = log_id !== null && (await summariseLog(sql, log_id)).records > 0;
  if (hasRecords) await saveQuestion(sql, reason, account);
  else await follow(sql, account, { merge: false }, now);
  return hasRecords;
}

/** The steps that settle what `readQuestion` shows, and the logs set aside. All work offline. */
export function questionSteps({ db, session, exclusive, now }) {
  const withQuestion = (step) =>
    exclusive((standing) => standing.state === STATE.asking && step(standing.intent, standing));

  /** Settles a set-aside log, and with it any question about it. */
  const settleSetAside = (change, id, intent) =>
    db.write(async (sql) => {
      if (!(await isSetAside(sql, id))) throw new ApiError('record_gone');
      await change(sql, id);
      if (intent?.setAsideId === id) await saveIntent(sql, null);
    }, 'sync');

  return {
    /** Answers the merge question. Without `merge`, the records are set aside, never deleted. */
    answerQuestion: ({ merge }) =>
      withQuestion((intent) =>
        intent.setAsideId
          ? settleSetAside(merge ? mergeLog : setAside, intent.setAsideId, intent)
          : db.write((sql) => follow(sql, intent.account, { merge }, now()), 'sync'),
      ),

    /** Gives up the sign-in that raised the merge question. The phone is as it was before. */
    cancelQuestion: () =>
      withQuestion(async ({ account: { user_id } }, standing) => {
        await db.write((sql) => saveIntent(sql, null), 'sync');
        if (user_id !== standing.user_id) await session.keepToken({ user_id });
      }),

    /** Takes the `id` of one of `listSetAside` (db/setAside.js). Fails with `record_gone`. */
    mergeSetAside: (id) => exclusive(({ intent }) => settleSetAside(mergeLog, id, intent)),
    deleteSetAside: (id) => exclusive(({ intent }) => settleSetAside(dropLog, id, intent)),

    dismissNotice: (topic) => db.write((sql) => dropNotice(sql, topic), 'sync'),
  };
}
