import { STATE } from '../domain/standing.js';
import { summariseLog } from './setAside.js';
import { readStanding } from './standing.js';

/**
 * What a parent needs to see to answer "merge?", for a join and for a sign-in alike.
 *
 * @typedef {object} MergeChoice
 * @property {?object} baby The baby of the log being entered, who wins.
 * @property {object[]} members That log's members, former ones included.
 * @property {?import('./setAside.js').LogSummary} own What this phone would add, and its own baby.
 *   `null` when there is nothing to ask.
 * @property {boolean} isRejoin `own` is an earlier copy of that very log: merging doubles nothing.
 * @property {boolean} suggestMerge False when the birth dates differ: offer "without" first.
 *
 * @returns {Promise<MergeChoice>}
 */
export async function describeMerge(sql, { baby, members }, ownLogId) {
  const summary = ownLogId && (await summariseLog(sql, ownLogId));
  const own = summary?.records ? summary : null;
  return {
    baby,
    members,
    own,
    isRejoin: Boolean(own && baby?.id === own.baby.id),
    suggestMerge: !own || !baby || baby.birth_date === own.baby.birth_date,
  };
}

/**
 * The open merge question, or `null`: a `MergeChoice` with an `email` and a `reason`. Sync waits for
 * `account.answerQuestion` or `account.cancelQuestion`. Logging goes on.
 * - `signed_in`: the email's account has a log of its own.
 * - `other_account`: the email is not the one that was signed out. `own` may be `null`. `baby` is
 *   `null` if that account has no log: "merge" then uploads this one, and "without" sets it aside.
 * - `moved`: another phone of this account has gone into a different log.
 * - `previous_log`: the account took this phone's seat, and `own` is the solo log it had before.
 */
export async function readQuestion(sql) {
  const { state, intent, log_id } = await readStanding(sql);
  if (state !== STATE.asking) return null;
  const { reason, account, setAsideId = log_id } = intent;
  return { reason, email: account.email, ...(await describeMerge(sql, account, setAsideId)) };
}
