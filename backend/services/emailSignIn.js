import { randomUUID } from 'node:crypto';
import { lockUsers } from '../models/locks.js';
import { findLastMove, findMembership, updateMember } from '../models/members.js';
import { noteMembersChanged } from '../models/changeTimes.js';
import { deleteTokensOf, findCaller } from '../models/tokens.js';
import { addUser, findUser, findUserByEmail, updateUser } from '../models/users.js';
import { Refusal } from '../refusal.js';
import { describeAccount, issueToken, lockLogsOf } from './accounts.js';
import { withEmailCode } from './emailCodes.js';
import { giveUpSeat, isShared, takeSeat } from './members.js';
import { hashSecret } from './secrets.js';

/** From here on the email is the way in: the secret, and any other token it made, stop working. */
async function replaceSecret(trx, guest, { email = null, keepToken } = {}) {
  await updateUser(trx, guest.user_id, { email, secret_hash: null });
  await deleteTokensOf(trx, guest.user_id, { except: keepToken });
}

/** Makes an anonymous id's memberships, which are locked, an account's: they are one parent's. */
async function passOn(trx, now, memberships, account_id) {
  for (const member of memberships) {
    await updateMember(trx, member, { account_id });
    await noteMembersChanged(trx, member.household_id, now);
  }
}

/** The email's account takes over what the phone's anonymous one had. Tells if a seat moved. */
async function absorbGuest(trx, now, { guest, account, keep_seat }) {
  const memberships = await lockLogsOf(trx, guest.user_id, account.household_id);
  const seat = memberships.find((member) => !member.left_at);
  const own = await findMembership(trx, account.id);
  // The phone has yet to ask whose account this is, and calls `claimEarlierId` once it knows.
  if (!seat && own && keep_seat) return false;
  await passOn(trx, now, memberships, account.id);
  if (!seat) return false;

  const isElsewhere = own && own.household_id !== seat.household_id;
  if (isElsewhere && (await isShared(trx, own.household_id))) throw new Refusal('different_logs');
  if (own && !isElsewhere && keep_seat) throw new Refusal('owners_email');

  await giveUpSeat(trx, now, seat, 'left');
  await replaceSecret(trx, guest);
  // The owner had joined their own log from a second phone, and needs no second seat.
  if (own && !isElsewhere) return false;

  if (own) await giveUpSeat(trx, now, own, 'moved');
  await takeSeat(trx, now, { ...seat, user_id: account.id });
  return true;
}

/** Resolves to the email's account and the bearer's, both locked and read after the lock. */
async function lockBoth(trx, email, token) {
  const read = async () => ({
    account: await findUserByEmail(trx, email),
    caller: token && (await findCaller(trx, hashSecret(token))),
  });
  const { account, caller } = await read();
  await lockUsers(trx, account?.id, caller?.user_id);
  return read();
}

async function signIn(trx, now, token, { email, keep_seat }) {
  const { account, caller } = await lockBoth(trx, email, token);
  const guest = caller && !caller.email ? caller : undefined;

  if (account) {
    const user_id = account.id;
    const hasSeatMoved = guest && (await absorbGuest(trx, now, { guest, account, keep_seat }));
    return {
      outcome: hasSeatMoved ? 'seat_moved' : 'signed_in',
      user_id,
      token: caller?.user_id === user_id ? token : await issueToken(trx, user_id, now),
    };
  }
  if (guest) {
    // The phone keeps its token, so a lost reply costs it nothing.
    await replaceSecret(trx, guest, { email, keepToken: guest.token_hash });
    return { outcome: 'linked', user_id: guest.user_id, token };
  }
  const { id } = await addUser(trx, { id: randomUUID(), email, created_at: now });
  return { outcome: 'created', user_id: id, token: await issueToken(trx, id, now) };
}

export function signInByEmail(context, token, body) {
  return withEmailCode(context, body, async (trx) => {
    const result = await signIn(trx, context.now(), token, body);
    const account = await describeAccount(trx, { user_id: result.user_id, email: body.email });
    // Told at every sign-in, since the reply that moved the seat may have been lost.
    const previous = await findLastMove(trx, result.user_id);
    return { ...result, ...account, previous_household_id: previous?.household_id ?? null };
  });
}

/** Counts an anonymous id that has no seat as the caller's, given its secret. */
export function claimEarlierId({ db, now }, callerId, { user_id, secret }) {
  return db.transaction().execute(async (trx) => {
    await lockUsers(trx, callerId, user_id);
    const guest = await findUser(trx, user_id);
    if (guest?.secret_hash !== hashSecret(secret)) throw new Refusal('self_only');
    const memberships = await lockLogsOf(trx, user_id);
    if (memberships.some((member) => !member.left_at)) throw new Refusal('different_logs');
    await passOn(trx, now(), memberships, callerId);
  });
}
