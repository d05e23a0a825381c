import { randomUUID } from 'node:crypto';
import { toInstant } from '#core';
import { addHousehold } from '../models/households.js';
import { lockHouseholds } from '../models/locks.js';
import { findMembership, findSeat } from '../models/members.js';
import { listChildren, saveRecords } from '../models/records.js';
import { issueChangeTimes } from '../models/changeTimes.js';
import { Refusal } from '../refusal.js';
import { lockAccount, requireSeat } from './access.js';
import { addAuthors, describeMembers, takeSeat } from './members.js';

/** Whose log it is, for a parent who is about to enter it. */
export async function describeLog(db, household_id) {
  const seat = await findSeat(db, household_id, null);
  const babies = seat.baby_id ? await listChildren(db, seat) : [];
  const baby = babies.find(({ id }) => id === seat.baby_id) ?? null;
  return { household_id, baby, babies, members: await describeMembers(db, household_id) };
}

async function requireOwnLog(trx, userId, householdId) {
  await lockHouseholds(trx, householdId);
  const seat = await findSeat(trx, householdId, userId);
  if (seat.role === 'owner') return;
  if (seat.baby_id && !seat.role) throw new Refusal('not_member');
  await requireSeat(trx, userId, seat);
  throw new Refusal('owner_only');
}

/** Puts a phone's log on the server. Its owner may repeat this, or come back to it from no log. */
export function createHousehold({ db, now }, callerId, id, body) {
  const { baby: given, authors, ...appearance } = body;
  const baby = { id: randomUUID(), updated_at: toInstant(now()), ...given };
  return db.transaction().execute(async (trx) => {
    const { email } = await lockAccount(trx, callerId);
    if (!email) throw new Refusal('email_required');

    if (await addHousehold(trx, id, baby.id)) {
      await saveRecords(
        trx,
        id,
        'babies',
        [baby],
        (await issueChangeTimes(trx, id, 1, now())).clock,
      );
      await addAuthors(trx, id, authors);
    } else await requireOwnLog(trx, callerId, id);

    const current = await findMembership(trx, callerId);
    if (!current)
      await takeSeat(trx, now(), {
        ...appearance,
        household_id: id,
        user_id: callerId,
        role: 'owner',
      });
    else if (current.household_id !== id)
      throw new Refusal('moved', { household_id: current.household_id });
    return describeLog(trx, id);
  });
}
