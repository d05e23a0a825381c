import { LIMITS } from '@baby-log/core';
import { findMember } from '../../domain/members.js';
import { childrenIn, mixesBirthDates, pairChildren } from '../../domain/pairing.js';
import { STATE } from '../../domain/standing.js';
import { mayBeSomeoneElse } from '../../domain/transitions.js';
import { readChildren } from '../children.js';
import { previewMerge } from '../merges.js';
import { CURRENT_LOG } from '../rows.js';
import { summariseLog } from './setAside.js';
import { readStanding } from './standing.js';

// An id and its JSON, with room to spare.
const BYTES_A_RECORD = 100;

/**
 * What a parent needs to see to answer "merge?", for a join and for a sign-in alike.
 *
 * @typedef {object} MergeChoice
 * @property {?object} baby The first child of the log being entered.
 * @property {object[]} children All of its children. Their profiles stand.
 * @property {object[]} ownChildren Those of `own`, to be paired with them: see domain/pairing.js.
 * @property {object[]} members That log's members, former ones included.
 * @property {?import('./setAside.js').LogSummary} own The records in question.
 *   `null` when there is nothing to ask.
 * @property {?import('../steps.js').Brought} brings What merging them would add and change.
 * @property {boolean} isRejoin `own` is an earlier copy of that very log: merging doubles nothing.
 * @property {boolean} suggestMerge False when two only children differ in birth date: offer "without" first.
 *
 * @returns {Promise<MergeChoice>} With every record taken as new. For a copy, the caller compares.
 */
export async function describeMerge(sql, log, ownLogId) {
  const { baby, members } = log;
  const summary = ownLogId && (await summariseLog(sql, ownLogId));
  const own = summary?.records ? summary : null;
  const [children, ownChildren] = [childrenIn(log), own ? await readChildren(sql, own.id) : []];
  const { pairing } = pairChildren(ownChildren, children);
  return {
    baby,
    children,
    ownChildren,
    members,
    own,
    brings: own,
    isRejoin: Boolean(own && baby?.id === own.baby.id),
    suggestMerge: !mixesBirthDates(ownChildren, children, pairing),
  };
}

/** The ids and stamps of the current log's live records, in lists that each suit one comparison. */
export async function listStamps(sql, kind) {
  // A comparison needs `rest`, which an edit by another program can lack.
  const rows = await sql.all(
    `SELECT id, json_insert(field_at, '$.rest', updated_at) AS field_at FROM ${kind}
     WHERE log_id = ${CURRENT_LOG} AND deleted = 0`,
  );
  const lists = [];
  let room = 0;
  for (const { id, field_at } of rows) {
    const size = BYTES_A_RECORD + (field_at?.length ?? 0);
    if (size > room) {
      lists.push([]);
      room = LIMITS.compareRecords * BYTES_A_RECORD;
    }
    lists.at(-1).push({ id, field_at: JSON.parse(field_at) });
    room -= size;
  }
  return lists;
}

/**
 * The open merge question, or `null`: a `MergeChoice` with an `email` and a `reason`. Sync waits for
 * `account.answerQuestion` or `account.cancelQuestion`. Logging goes on.
 *
 * These two are asked before the phone signs in. `holder` is the member whose email it is, if the
 * parent is first to be asked whether that is who they are.
 * - `signed_in`: the email's account has a log of its own.
 * - `other_account`: the email is not the one that was signed out. `baby` is `null` if that account
 *   has no log: "merge" then uploads this one, and "without" sets it aside.
 *
 * These two are asked inside the account's log, about records that it turns out to lack.
 * - `moved`: the phone has followed its account out of the log that it showed.
 * - `previous_log`: the account took this phone's seat, and had a solo log before.
 */
export async function readQuestion(sql, now = Date.now()) {
  const standing = await readStanding(sql);
  if (standing.state !== STATE.asking) return null;
  const { reason, account, setAsideId } = standing.intent;
  const choice = await describeMerge(sql, account, setAsideId ?? standing.log_id);
  const question = { reason, email: account.email, ...choice };
  if (setAsideId) return { ...question, brings: await previewMerge(sql, setAsideId, now) };

  const holder = findMember(account.members, account.user_id);
  if (mayBeSomeoneElse(standing, holder)) question.holder = holder;
  // What a copy adds is known once the log itself has come down, and is asked about then.
  return choice.isRejoin ? { ...question, own: null, ownChildren: [], brings: null } : question;
}
