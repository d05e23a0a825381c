// A shut-out is the end of an account's other phones, or of the partner's seat in a log. It must
// outlive a restore, so it is also kept in a file and on the log's phones, and repeated from either.
import { toInstant } from '#core';
import { deleteInviteOf, findInviteOf } from '../models/invites.js';
import { findMembership, listCurrentMembers, listMembershipsOf } from '../models/members.js';
import { addShutOut, listShutOuts } from '../models/shutOuts.js';
import { noteMembersChanged } from '../models/changeTimes.js';
import { deleteTokensOf, listTokensOf } from '../models/tokens.js';
import { findUser, updateUser } from '../models/users.js';
import { Refusal } from '../refusal.js';
import { lockAccount, writeAsMember } from './access.js';
import { INVITE_MS } from './invites.js';
import { giveUpSeat } from './members.js';
import { describeShutOut, sealOf } from './seals.js';
import { fileShutOut } from './shutOutFile.js';

/**
 * @typedef {object} EndOfPhones
 * @property {string} user_id
 * @property {string[]} earlier_ids Anonymous ids whose seats the account took.
 * @property {number} until Tokens that were issued up to then end.
 * @property {string} spared The hash of the one token that does not.
 * @property {number} at Its change time in the account's log, or the time if there was none.
 *
 * @typedef {{ household_id: string, reason: 'left' | 'removed', at: number }} EndOfSeat
 */

/** Stores a shut-out, and resolves to its row, or to nothing if it is no news to this database. */
export async function recordShutOut(trx, shutOut) {
  const body = JSON.stringify(shutOut);
  const subject_id = shutOut.user_id ?? shutOut.household_id;
  return addShutOut(trx, { body, subject_id, ended_at: shutOut.at, seal: await sealOf(trx, body) });
}

/** Ends a locked log's invite, and a seat taken after `seatsAfter`, unless the invite is newer. */
export async function closeWaysIn(trx, now, householdId, { invitesUntil, seatsAfter, reason }) {
  const invite = await findInviteOf(trx, householdId);
  if (invite?.expires_at - INVITE_MS > invitesUntil) return;
  if (!invite?.used_by) await deleteInviteOf(trx, householdId);
  for (const member of await listCurrentMembers(trx, householdId)) {
    if (member.role !== 'owner' && member.joined_at > seatsAfter)
      await giveUpSeat(trx, now, member, reason);
  }
}

/** Resolves to how many ways to sign in as a locked user it has ended. */
async function endSignIns(trx, user, { until, spared }) {
  const tokens = await listTokensOf(trx, user.id);
  // In a backup from before the email was linked, the lost phone's secret still makes new tokens.
  const endsSecret = user.secret_hash && !tokens.some(({ hash }) => hash === spared);
  if (endsSecret) await updateUser(trx, user.id, { secret_hash: null });
  await deleteTokensOf(trx, user.id, endsSecret ? {} : { except: spared, until });
  return tokens.length - (await listTokensOf(trx, user.id)).length + (endsSecret ? 1 : 0);
}

export async function endPhones(trx, now, shutOut) {
  const { user_id, earlier_ids, at } = shutOut;
  let ended = 0;
  for (const id of [user_id, ...earlier_ids]) {
    const user = await findUser(trx, id);
    if (user) ended += await endSignIns(trx, user, shutOut);
  }
  const seat = await findMembership(trx, user_id);
  if (seat?.role !== 'owner') return;
  // A phone that a restore let back in may have made a code of its own, and used it.
  const invitesUntil = ended > 0 ? Infinity : at;
  await closeWaysIn(trx, now, seat.household_id, {
    invitesUntil,
    seatsAfter: at,
    reason: 'removed',
  });
}

/** The change ends long polls, and brings the shut-out to the log's phones. */
export async function noteChangeInLogOf(trx, now, userId) {
  const seat = await findMembership(trx, userId);
  return seat ? noteMembersChanged(trx, seat.household_id, now) : now;
}

async function listEarlierIds(trx, userId) {
  const ids = [];
  for (const { user_id } of await listMembershipsOf(trx, userId)) {
    const user = await findUser(trx, user_id);
    if (user && !user.email && !user.secret_hash) ids.push(user_id);
  }
  return ids;
}

/**
 * Ends all that the account's other phones hold. With `before`, a phone repeats that itself after a
 * restore, and spares the phones that have signed in since.
 */
export async function signOutOthers(context, { user_id, token_hash: spared }, { before }) {
  const now = context.now();
  const row = await context.db.transaction().execute(async (trx) => {
    await lockAccount(trx, user_id);
    const signIns = (await listTokensOf(trx, user_id)).map((token) => token.signed_in_at);
    const until = before ? Date.parse(before) : Math.max(now, ...signIns);
    const [last] = await listShutOuts(trx, [user_id], 1);
    if (before && last && JSON.parse(last.body).until >= until) return undefined;

    const at = await noteChangeInLogOf(trx, now, user_id);
    const shutOut = { user_id, earlier_ids: await listEarlierIds(trx, user_id), until, spared, at };
    await endPhones(trx, now, shutOut);
    return recordShutOut(trx, shutOut);
  });
  if (!row) return { ended_at: before ?? toInstant(now), shut_outs: [] };
  await fileShutOut(context, row);
  return { ended_at: toInstant(JSON.parse(row.body).until), shut_outs: [describeShutOut(row)] };
}

/** Ends the partner's seat in a locked log. Resolves to the row for `fileShutOut`. */
export async function endSeat(trx, now, member, reason) {
  const at = await giveUpSeat(trx, now, member, reason);
  return recordShutOut(trx, { household_id: member.household_id, reason, at });
}

export async function removeMember(context, callerId, { id, userId }) {
  const row = await writeAsMember(context, callerId, id, async (trx, { role }) => {
    const isSelf = userId === callerId;
    if (isSelf && role === 'owner') throw new Refusal('owner_cannot_leave');
    if (!isSelf && role !== 'owner') throw new Refusal('owner_only');
    const member = (await listCurrentMembers(trx, id)).find(({ user_id }) => user_id === userId);
    return member && endSeat(trx, context.now(), member, isSelf ? 'left' : 'removed');
  });
  if (row) await fileShutOut(context, row);
}
