import { sql } from 'kysely';

export const CHANGE_CHANNEL = 'household_changed';

/** Wakes the household's long polls, in every process, once the transaction commits. */
export const announceChange = (trx, householdId) =>
  sql`select pg_notify(${CHANGE_CHANNEL}, ${householdId})`.execute(trx);

/**
 * Moves the household's clock on by `count` stamps, and resolves to the last. The row stays locked
 * until the commit, so stamp order is commit order and a cursor skips nothing.
 */
export async function issueStamps(trx, householdId, count, now) {
  const { rows } = await sql`
    update households
    set clock = case when clock >= ${now} then clock else ${now - 1} end + ${count}
    where id = ${householdId} returning clock`.execute(trx);
  const [{ clock }] = rows;
  await sql`
    insert into stamp_ranges (household_id, first_stamp, last_stamp)
    values (${householdId}, ${clock - count + 1}, ${clock})`.execute(trx);
  await announceChange(trx, householdId);
  return clock;
}

/** Issues the stamp for a change to the member list. */
export async function stampMembers(trx, householdId, now) {
  const stamp = await issueStamps(trx, householdId, 1, now);
  await trx
    .updateTable('households')
    .set({ members_changed_at: stamp })
    .where('id', '=', householdId)
    .execute();
  return stamp;
}

export async function wasIssued(db, householdId, stamp) {
  const { rows } = await sql`
    select first_stamp from stamp_ranges
    where household_id = ${householdId} and last_stamp >= ${stamp}
    order by last_stamp limit 1`.execute(db);
  return rows.length > 0 && rows[0].first_stamp <= stamp;
}
