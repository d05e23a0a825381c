import { PHASE } from './logs.js';
import { readNotices } from './notices.js';
import { readPhone } from './phone.js';
import { summariseLog } from './setAside.js';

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
  const { intent, log_id } = await readPhone(sql);
  if (intent?.type !== 'question') return null;
  const { reason, account, setAsideId = log_id } = intent;
  return { reason, email: account.email, ...(await describeMerge(sql, account, setAsideId)) };
}

/**
 * Where this phone stands with its account. It is read after every write, so it counts no records.
 *
 * `notices` are `{ kind, ... }`, newest first, until `account.dismissNotice(kind)`.
 * - `removed`, `left`, `household_deleted`, `moved`: the log is now on this phone only.
 * - `server_restored`: the phone is sending back what the server lost. See also `needsInvite`.
 * - `partner_joined` with `member`, or `partner_left`: shown to the owner.
 * - `joined`, or `join_failed` with `code`: how a join ended.
 * - `merged` or `set_aside`: what became of the records that this phone had.
 *
 * @returns {Promise<{
 *   email: ?string,
 *   joining: boolean, // a join is saved, and finishes by itself once the server answers
 *   deleting: boolean, // the same, for the account's deletion
 *   hasQuestion: boolean, // see `readQuestion`
 *   catchingUp: boolean, // the log is still coming down; `sync.status` has the progress
 *   needsInvite: boolean, // a restored server has lost this seat: ask the owner for a new code
 *   notices: object[],
 * }>}
 */
export async function readAccount(sql) {
  const { email, phase, intent } = await readPhone(sql);
  return {
    email,
    joining: intent?.type === 'join',
    deleting: intent?.type === 'delete_account',
    hasQuestion: intent?.type === 'question',
    catchingUp: phase === PHASE.catchingUp,
    needsInvite: phase === PHASE.seatLost,
    notices: await readNotices(sql, phase),
  };
}
