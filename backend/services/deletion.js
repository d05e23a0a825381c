import { DAY_MS } from '#core';
import { listLogsNaming, unnameAuthor } from '../models/authors.js';
import { addDeletion } from '../models/deletions.js';
import { eraseHousehold } from '../models/households.js';
import { lockHouseholds } from '../models/locks.js';
import { findSeat, updateMember } from '../models/members.js';
import { deleteShutOutsOf } from '../models/shutOuts.js';
import { announceChange, noteMembersChanged } from '../models/changeTimes.js';
import { listTokensOf } from '../models/tokens.js';
import { deleteUser } from '../models/users.js';
import { Refusal } from '../refusal.js';
import { lockAccount } from './access.js';
import { lockLogsOf } from './accounts.js';
import { hashSecret } from './secrets.js';
import { fileShutOut } from './shutOutFile.js';
import { endSeat } from './shutOuts.js';

// A phone that comes back later than this is only asked to sign in.
const REMEMBERED_MS = 365 * DAY_MS;

async function rememberDeletion(trx, userId, now) {
  const hashes = [hashSecret(userId), ...(await listTokensOf(trx, userId)).map(({ hash }) => hash)];
  for (const hash of hashes) await addDeletion(trx, hash, now + REMEMBERED_MS);
}

/** Erases the account, its name in every log, and the logs that it owns. */
export async function deleteAccount(context, userId) {
  const { db, eraser, now } = context;
  const shutOut = await db.transaction().execute(async (trx) => {
    let endedSeat;
    const user = await lockAccount(trx, userId);
    const naming = await listLogsNaming(trx, userId);
    const memberships = await lockLogsOf(trx, userId, ...naming);
    for (const { household_id } of await unnameAuthor(trx, userId))
      await noteMembersChanged(trx, household_id, now());
    for (const member of memberships.filter(({ role }) => role === 'member')) {
      await updateMember(trx, member, { display_name: '', account_id: null });
      if (member.left_at) await noteMembersChanged(trx, member.household_id, now());
      else endedSeat = await endSeat(trx, now(), member, 'left');
    }
    for (const { household_id } of memberships.filter(({ role }) => role === 'owner')) {
      await eraseHousehold(trx, household_id);
      await announceChange(trx, household_id);
    }
    // Anyone can make an account with neither, and it has no other phone to tell.
    if (user.email || user.household_id) await rememberDeletion(trx, userId, now());
    await deleteShutOutsOf(trx, userId);
    await deleteUser(trx, userId);
    return endedSeat;
  });
  if (shutOut) await fileShutOut(context, shutOut);
  await eraser.run();
}

/** Erases a solo log that its owner has moved out of. */
export async function deleteEarlierLog({ db, eraser }, callerId, householdId) {
  await db.transaction().execute(async (trx) => {
    await lockHouseholds(trx, householdId);
    const seat = await findSeat(trx, householdId, callerId);
    if (seat && !seat.baby_id) return;
    if (!seat?.role) throw new Refusal('unknown_household');
    if (seat.role !== 'owner') throw new Refusal('owner_only');
    if (!seat.left_reason) throw new Refusal('owner_cannot_leave');
    await eraseHousehold(trx, householdId);
  });
  await eraser.run();
}
