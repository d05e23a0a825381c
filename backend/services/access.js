import { lockHouseholds, lockUsers } from '../models/locks.js';
import { findMembership, findSeat } from '../models/members.js';
import { findMark } from '../models/changeTimes.js';
import { findUser } from '../models/users.js';
import { Refusal } from '../refusal.js';

/** Returns the seat if the user holds it, and otherwise tells them why not. */
export async function requireSeat(db, userId, seat) {
  if (seat?.household_id && !seat.baby_id) throw new Refusal('household_deleted');
  // A restore can lose a membership, so "never heard of you" must not read as "removed".
  if (!seat?.role) throw new Refusal('unknown_household');
  if (!seat.left_reason) return seat;
  if (seat.left_reason !== 'moved') throw new Refusal(seat.left_reason);
  const current = await findMembership(db, userId);
  if (!current) throw new Refusal('left');
  throw new Refusal('moved', { household_id: current.household_id });
}

/** Runs a member's write with the household locked, so that it cannot cross their removal. */
export function writeAsMember({ db }, userId, householdId, write) {
  return db.transaction().execute(async (trx) => {
    await lockHouseholds(trx, householdId);
    return write(trx, await requireSeat(trx, userId, await findSeat(trx, householdId, userId)));
  });
}

/** Locks the account, so that it can take only one seat, and reads it afresh. */
export async function lockAccount(trx, userId) {
  await lockUsers(trx, userId);
  const user = await findUser(trx, userId);
  // An account with no way left to sign in has been closed.
  if (!user?.email && !user?.secret_hash) throw new Refusal('unauthorized');
  return user;
}

/** A phone that has seen a write which this database never made is ahead of a restore. */
export async function requireSameHistory(db, seat, { seen, seen_mark }) {
  if (seen === undefined) return;
  const mark = seen === seat.clock ? seat.mark : await findMark(db, seat.household_id, seen);
  if (mark === undefined || mark !== (seen_mark ?? mark)) throw new Refusal('reset');
}
