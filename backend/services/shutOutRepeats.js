// Carries out again the shut-outs that a restore has undone, from the file or from a phone.
import { lockHouseholds, lockUsers } from '../models/locks.js';
import { listCurrentMembers } from '../models/members.js';
import { findShutOut } from '../models/shutOuts.js';
import { noteMembersChanged } from '../models/changeTimes.js';
import { findUser } from '../models/users.js';
import { ensureSealKey, isSealed } from './seals.js';
import { fileShutOut, readShutOutFile } from './shutOutFile.js';
import { closeWaysIn, endPhones, recordShutOut, noteChangeInLogOf } from './shutOuts.js';

async function repeatEndOfPhones(trx, now, shutOut) {
  const ids = [shutOut.user_id, ...shutOut.earlier_ids];
  await lockUsers(trx, ...ids);
  const users = await Promise.all(ids.map((id) => findUser(trx, id)));
  const row = users.some(Boolean) && (await recordShutOut(trx, shutOut));
  if (!row) return undefined;
  await noteChangeInLogOf(trx, now, shutOut.user_id);
  await endPhones(trx, now, shutOut);
  return row;
}

async function repeatEndOfSeat(trx, now, shutOut) {
  const { household_id, reason, at } = shutOut;
  await lockHouseholds(trx, household_id);
  const isInUse = (await listCurrentMembers(trx, household_id)).length > 0;
  const row = isInUse && (await recordShutOut(trx, shutOut));
  if (!row) return undefined;
  await noteMembersChanged(trx, household_id, now);
  await closeWaysIn(trx, now, household_id, { invitesUntil: at, seatsAfter: 0, reason });
  return row;
}

/** Carries out a shut-out that a restore has undone. Resolves to its row if one had. */
async function repeat({ db, now }, body) {
  if (await findShutOut(db, body)) return undefined;
  const shutOut = JSON.parse(body);
  const repeatEnd = shutOut.user_id ? repeatEndOfPhones : repeatEndOfSeat;
  return db.transaction().execute((trx) => repeatEnd(trx, now(), shutOut));
}

/** For the shut-outs that a phone brings. One with another server's seal is passed over. */
export async function repeatCarried(context, shutOuts) {
  for (const given of shutOuts) {
    const row = (await isSealed(context.db, given)) && (await repeat(context, given.body));
    if (row) await fileShutOut(context, row);
  }
}

/** Comes before the server takes any request. */
export async function repeatFiled(context) {
  await ensureSealKey(context.db);
  for (const body of await readShutOutFile(context.config)) await repeat(context, body);
}
