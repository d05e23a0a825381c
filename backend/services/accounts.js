import { randomUUID } from 'node:crypto';
import { toInstant } from '#core';
import { listLogsNaming } from '../models/authors.js';
import { wasDeleted } from '../models/deletions.js';
import { lockHouseholds } from '../models/locks.js';
import { findMembership, findSeat, listMembershipsOf } from '../models/members.js';
import { addToken, deleteToken, deleteTokensOf, listTokensOf } from '../models/tokens.js';
import { addUser, findUser } from '../models/users.js';
import { deletedAccount, Refusal } from '../refusal.js';
import { lockAccount } from './access.js';
import { describeLog } from './households.js';
import { hashSecret, randomToken } from './secrets.js';
import { networkOf, spendTries } from './tries.js';

// An anonymous account is one phone, which asks again only when it has lost its token or a reply.
const MOST_ANONYMOUS_TOKENS = 10;

export async function issueToken(db, userId, now) {
  const token = randomToken();
  await addToken(db, hashSecret(token), userId, now);
  return token;
}

/** Registers a phone's id, or signs it in again. Partners see each other's ids, hence the secret. */
export function signInAnonymously(context, address, identity) {
  const { user_id = randomUUID(), secret = randomToken() } = identity;
  const secret_hash = hashSecret(secret);
  return context.db.transaction().execute(async (trx) => {
    await spendTries(context, trx, [['anonymousFromNetwork', networkOf(address)]]);
    if (await wasDeleted(trx, hashSecret(user_id))) throw deletedAccount();
    await addUser(trx, { id: user_id, secret_hash, created_at: context.now() });
    const user = await lockAccount(trx, user_id);
    if (user.secret_hash !== secret_hash) throw new Refusal('unauthorized');
    const tokens = await listTokensOf(trx, user_id);
    if (tokens.length >= MOST_ANONYMOUS_TOKENS) await deleteTokensOf(trx, user_id);
    return { token: await issueToken(trx, user_id, context.now()), user_id };
  });
}

export const signOut = ({ db }, caller) => deleteToken(db, caller.token_hash);

/** Why an account is no longer in the log that it was last in, and since when it had been in it. */
async function describeLastSeat(db, userId, memberships) {
  const seat = await findSeat(db, (await findUser(db, userId))?.household_id ?? null, userId);
  if (!seat) return {};
  const ended = memberships.find(
    ({ household_id, user_id }) => household_id === seat.household_id && user_id === userId,
  );
  return {
    why_no_log: seat.baby_id ? seat.left_reason : 'household_deleted',
    last_joined_at: ended ? toInstant(ended.joined_at) : null,
  };
}

/** Whether the account's name stands on records of a log other than `householdId`. */
async function isNamedElsewhere(db, userId, memberships, householdId) {
  const joined = memberships.filter(({ role }) => role === 'member');
  const ids = [
    ...joined.map((member) => member.household_id),
    ...(await listLogsNaming(db, userId)),
  ];
  return ids.some((id) => id !== householdId);
}

export async function describeAccount(db, { user_id, email }) {
  const current = await findMembership(db, user_id);
  const memberships = await listMembershipsOf(db, user_id);
  const log = current
    ? await describeLog(db, current.household_id)
    : { household_id: null, baby: null, babies: [], members: [] };
  const partner = log.members.find((member) => !member.left_at && member.user_id !== user_id);
  const countPhones = async (id) => (await listTokensOf(db, id)).length;
  return {
    user_id,
    email,
    ...log,
    why_no_log: null,
    last_joined_at: null,
    ...(!current && (await describeLastSeat(db, user_id, memberships))),
    earlier_household_ids: memberships
      .filter(({ role, left_at }) => role === 'owner' && left_at)
      .map(({ household_id }) => household_id),
    phones: await countPhones(user_id),
    partner_phones: partner ? await countPhones(partner.user_id) : null,
    named_elsewhere: await isNamedElsewhere(db, user_id, memberships, log.household_id),
  };
}

/** Locks every log that the account has been in, and any others given. Lists its memberships. */
export async function lockLogsOf(trx, userId, ...otherIds) {
  const memberships = await listMembershipsOf(trx, userId);
  await lockHouseholds(trx, ...otherIds, ...memberships.map((row) => row.household_id));
  return listMembershipsOf(trx, userId);
}
