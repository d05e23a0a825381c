import { DAY_MS, INVITE_ALPHABET, INVITE_LENGTH, LIMITS, toInstant } from '#core';
import { addInvite, deleteInviteOf, findInvite, spendInvite } from '../models/invites.js';
import { lockHouseholds } from '../models/locks.js';
import { findMembership, listCurrentMembers } from '../models/members.js';
import { Refusal } from '../refusal.js';
import { lockAccount, writeAsMember } from './access.js';
import { describeLog } from './households.js';
import { giveUpSeat, isShared, takeSeat } from './members.js';
import { randomCode } from './secrets.js';
import { limitGuesses, networkOf } from './tries.js';

export function createInvite(context, callerId, household_id) {
  const { config, now } = context;
  return writeAsMember(context, callerId, household_id, async (trx, { role }) => {
    if (role !== 'owner') throw new Refusal('owner_only');
    const members = await listCurrentMembers(trx, household_id);
    if (members.length >= LIMITS.members) throw new Refusal('household_full');

    await deleteInviteOf(trx, household_id);
    let invite;
    while (!invite) {
      const code = randomCode(INVITE_ALPHABET, INVITE_LENGTH);
      invite = await addInvite(trx, { household_id, code, expires_at: now() + DAY_MS });
    }
    return {
      code: invite.code,
      expires_at: toInstant(invite.expires_at),
      link: config.publicUrl ? `${config.publicUrl}/join/${invite.code}` : null,
    };
  });
}

/** Locks both logs that a code would touch, and reads it again: it may have just been used. */
async function lockInvite(trx, code, user) {
  const found = await findInvite(trx, code);
  if (!found) return undefined;
  await lockHouseholds(trx, found.household_id, user.household_id);
  const invite = await findInvite(trx, code);
  return invite?.household_id === found.household_id ? invite : undefined;
}

export function redeemInvite(context, { user_id, address }, { code, display_name, preview }) {
  const { now } = context;
  const budgets = [
    ['inviteGuesses', { user_id }],
    ['inviteGuesses', { network: networkOf(address) }],
    ['allInviteGuesses', null],
  ];
  return limitGuesses(context, budgets, async (trx) => {
    const invite = await lockInvite(trx, code, await lockAccount(trx, user_id));
    if (!invite) return new Refusal('code_not_valid');
    const { household_id } = invite;

    const current = await findMembership(trx, user_id);
    if (current?.household_id === household_id) {
      if (current.role === 'owner') throw new Refusal('own_code');
      // The joiner is asking again after a lost reply.
      return describeLog(trx, household_id);
    }
    if (invite.used_by || invite.expires_at <= now()) return new Refusal('code_not_valid');
    if (current && (await isShared(trx, current.household_id))) throw new Refusal('has_partner');

    if (!preview) {
      if (current) await giveUpSeat(trx, now(), current, 'moved');
      await takeSeat(trx, now(), { household_id, user_id, role: 'member', display_name });
      await spendInvite(trx, code, user_id);
    }
    return describeLog(trx, household_id);
  });
}
