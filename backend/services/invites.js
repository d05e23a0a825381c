import {
  DAY_MS,
  INVITE_ALPHABET,
  INVITE_KEY_LENGTH,
  INVITE_LENGTH,
  LIMITS,
  inviteLink,
  toInstant,
} from '#core';
import {
  addInvite,
  deleteInviteOf,
  findInvite,
  findInviteByKey,
  findInviteOf,
  spendInvite,
} from '../models/invites.js';
import { lockHouseholds } from '../models/locks.js';
import { findMembership, findSeat, listCurrentMembers } from '../models/members.js';
import { Refusal } from '../refusal.js';
import { lockAccount, requireSeat, writeAsMember } from './access.js';
import { describeLog } from './households.js';
import { giveUpSeat, isShared, takeSeat } from './members.js';
import { randomCode } from './secrets.js';
import { limitGuesses, networkOf } from './tries.js';

export const INVITE_MS = DAY_MS;

const describeInvite = ({ publicUrl }, { code, link_key: key, expires_at }) => ({
  code,
  key,
  expires_at: toInstant(expires_at),
  link: publicUrl ? inviteLink(publicUrl, { code, key }) : null,
});

export function createInvite(context, callerId, household_id) {
  const { config, now } = context;
  return writeAsMember(context, callerId, household_id, async (trx, { role }) => {
    if (role !== 'owner') throw new Refusal('owner_only');
    const members = await listCurrentMembers(trx, household_id);
    if (members.length >= LIMITS.members) throw new Refusal('household_full');

    await deleteInviteOf(trx, household_id);
    let invite;
    while (!invite) {
      invite = await addInvite(trx, {
        household_id,
        code: randomCode(INVITE_ALPHABET, INVITE_LENGTH),
        link_key: randomCode(INVITE_ALPHABET, INVITE_KEY_LENGTH),
        expires_at: now() + INVITE_MS,
      });
    }
    return describeInvite(config, invite);
  });
}

/** The log's unused invite, also when it has expired. */
export async function showInvite({ config, db }, callerId, householdId) {
  const { role } = await requireSeat(db, callerId, await findSeat(db, householdId, callerId));
  if (role !== 'owner') throw new Refusal('owner_only');
  const invite = await findInviteOf(db, householdId);
  return { invite: invite && !invite.used_by ? describeInvite(config, invite) : null };
}

/** Locks both logs that a code would touch, and reads it again: it may have just been used. */
async function lockInvite(trx, code, user) {
  const found = await findInvite(trx, code);
  if (!found) return undefined;
  await lockHouseholds(trx, found.household_id, user.household_id);
  const invite = await findInvite(trx, code);
  return invite?.household_id === found.household_id ? invite : undefined;
}

/** A link's key is too long to guess, so no limit applies to whoever holds the right one. */
async function budgetsFor(db, { user_id, address }, { code, key }) {
  const linked = key && (await findInviteByKey(db, key));
  if (linked?.code === code) return [];
  return [
    ['inviteGuesses', { user_id }],
    ['inviteGuessesFromNetwork', networkOf(address)],
    ['allInviteGuesses', null],
  ];
}

/**
 * Runs `work(trx, householdId, membership)` if the code lets the caller into a log, or has already:
 * a joiner asks again after a lost reply. `membership` is the one that the caller has now, if any.
 */
export async function withInvite(context, caller, given, work) {
  const { user_id } = caller;
  return limitGuesses(context, await budgetsFor(context.db, caller, given), async (trx) => {
    const invite = await lockInvite(trx, given.code, await lockAccount(trx, user_id));
    if (!invite) return new Refusal('code_not_valid');

    const current = await findMembership(trx, user_id);
    if (current?.household_id === invite.household_id) {
      if (current.role === 'owner') throw new Refusal('own_code');
    } else if (invite.used_by || invite.expires_at <= context.now()) {
      return new Refusal('code_not_valid');
    } else if (current && (await isShared(trx, current.household_id))) {
      throw new Refusal('has_partner');
    }
    return work(trx, invite.household_id, current);
  });
}

export function redeemInvite(context, caller, { display_name, preview, ...given }) {
  const { user_id } = caller;
  return withInvite(context, caller, given, async (trx, household_id, current) => {
    if (!preview && current?.household_id !== household_id) {
      if (current) await giveUpSeat(trx, context.now(), current, 'moved');
      await takeSeat(trx, context.now(), { household_id, user_id, role: 'member', display_name });
      await spendInvite(trx, given.code, user_id);
    }
    return describeLog(trx, household_id);
  });
}
