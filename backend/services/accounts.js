import { randomUUID } from 'node:crypto';
import { eraseHousehold } from '../models/households.js';
import { lockHouseholds } from '../models/locks.js';
import { findMembership, listMembershipsOf, updateMember } from '../models/members.js';
import { announceChange, stampMembers } from '../models/stamps.js';
import { addToken, deleteToken, deleteTokensOf, listTokensOf } from '../models/tokens.js';
import { addUser, deleteUser } from '../models/users.js';
import { Refusal } from '../refusal.js';
import { lockAccount } from './access.js';
import { describeLog } from './households.js';
import { giveUpSeat } from './members.js';
import { hashSecret, randomToken } from './secrets.js';
import { networkOf, spendTries } from './tries.js';

// An anonymous account is one phone, which asks again only when it has lost its token or a reply.
const MOST_ANONYMOUS_TOKENS = 10;

export async function issueToken(db, userId) {
  const token = randomToken();
  await addToken(db, hashSecret(token), userId);
  return token;
}

/** Registers a phone's id, or signs it in again. Partners see each other's ids, hence the secret. */
export function signInAnonymously(context, address, identity) {
  const { user_id = randomUUID(), secret = randomToken() } = identity;
  const secret_hash = hashSecret(secret);
  return context.db.transaction().execute(async (trx) => {
    await spendTries(context, trx, [['anonymousFromNetwork', networkOf(address)]]);
    await addUser(trx, { id: user_id, secret_hash, created_at: context.now() });
    const user = await lockAccount(trx, user_id);
    if (user.secret_hash !== secret_hash) throw new Refusal('unauthorized');
    const tokens = await listTokensOf(trx, user_id);
    if (tokens.length >= MOST_ANONYMOUS_TOKENS) await deleteTokensOf(trx, user_id);
    return { token: await issueToken(trx, user_id), user_id };
  });
}

export const signOut = ({ db }, caller) => deleteToken(db, caller.token_hash);

export async function describeAccount(db, { user_id, email }) {
  const current = await findMembership(db, user_id);
  const log = current
    ? await describeLog(db, current.household_id)
    : { household_id: null, baby: null, members: [] };
  return { user_id, email, ...log };
}

/** Locks every log that the account has been in, and one other if given. Lists its memberships. */
export async function lockLogsOf(trx, userId, otherHouseholdId) {
  const memberships = await listMembershipsOf(trx, userId);
  await lockHouseholds(trx, otherHouseholdId, ...memberships.map((row) => row.household_id));
  return listMembershipsOf(trx, userId);
}

/** Erases the account, its name in every log, and the logs that it owns. */
export async function deleteAccount({ db, eraser, now }, userId) {
  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    const memberships = await lockLogsOf(trx, userId);
    for (const member of memberships.filter(({ role }) => role === 'member')) {
      await updateMember(trx, member, { display_name: '', account_id: null });
      if (member.left_at) await stampMembers(trx, member.household_id, now());
      else await giveUpSeat(trx, now(), member, 'left');
    }
    for (const { household_id } of memberships.filter(({ role }) => role === 'owner')) {
      await eraseHousehold(trx, household_id);
      await announceChange(trx, household_id);
    }
    await deleteUser(trx, userId);
  });
  await eraser.run();
}
