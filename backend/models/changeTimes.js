import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { MINUTE_MS } from '#core';

export const CHANGE_CHANNEL = 'household_changed';

const LONGEST_SKIP_MS = 30_000;

/** Wakes the household's long polls, in every process, once the transaction commits. */
export const announceChange = (trx, householdId) =>
  sql`select pg_notify(${CHANGE_CHANNEL}, ${householdId})`.execute(trx);

/**
 * Moves the household's clock on by `count` change times. Resolves to the last, as `clock`, and the
 * write's `mark`. The row stays locked until the commit, so their order is that of the commits, and
 * a cursor skips nothing.
 *
 * After a restore the same times can be issued again, but not with the same mark. For clients that
 * send no mark, a household's clock that is far ahead of the server's also skips at random.
 */
export async function issueChangeTimes(trx, householdId, count, now) {
  const mark = randomInt(1, 2 ** 31);
  const { rows } = await sql`
    update households
    set mark = ${mark}, clock = ${count} + case
      when clock > ${now + MINUTE_MS} then clock + ${mark % LONGEST_SKIP_MS}
      when clock >= ${now} then clock
      else ${now - 1} end
    where id = ${householdId} returning clock`.execute(trx);
  const [{ clock }] = rows;
  await sql`
    insert into stamp_ranges (household_id, first_stamp, last_stamp, mark)
    values (${householdId}, ${clock - count + 1}, ${clock}, ${mark})`.execute(trx);
  await announceChange(trx, householdId);
  return { clock, mark };
}

/** Issues the time of a change to the member list. */
export async function noteMembersChanged(trx, householdId, now) {
  const { clock: changeTime } = await issueChangeTimes(trx, householdId, 1, now);
  await trx
    .updateTable('households')
    .set({ members_changed_at: changeTime })
    .where('id', '=', householdId)
    .execute();
  return changeTime;
}

/** Resolves to the mark of the write that issued `changeTime`, or to nothing if none did. */
export async function findMark(db, householdId, changeTime) {
  const { rows } = await sql`
    select first_stamp, mark from stamp_ranges
    where household_id = ${householdId} and last_stamp >= ${changeTime}
    order by last_stamp limit 1`.execute(db);
  return rows[0]?.first_stamp <= changeTime ? rows[0].mark : undefined;
}
