import { sql } from 'kysely';

/** A seat is a household seen with one user's membership of it. With none, `role` is null. */
export const SEAT_COLUMNS = sql`
  households.id as household_id, households.baby_id, households.clock, households.mark,
  households.members_changed_at, households.children, members.role, members.left_reason,
  members.knows_children`;

export async function findSeat(db, householdId, userId) {
  const { rows } = await sql`
    select ${SEAT_COLUMNS} from households
    left join members on members.household_id = households.id and members.user_id = ${userId}
    where households.id = ${householdId}`.execute(db);
  return rows[0];
}

/** The one membership that the user has not left, if any. */
export const findMembership = (db, userId) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('user_id', '=', userId)
    .where('left_at', 'is', null)
    .executeTakeFirst();

/** The solo log that the account most recently moved out of, if any. */
export const findLastMove = (db, accountId) =>
  db
    .selectFrom('members')
    .select('household_id')
    .where('account_id', '=', accountId)
    .where('left_reason', '=', 'moved')
    .orderBy('left_at', 'desc')
    .executeTakeFirst();

export const listMembers = (db, householdId) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('household_id', '=', householdId)
    .orderBy('joined_at')
    .execute();

export const listCurrentMembers = async (db, householdId) =>
  (await listMembers(db, householdId)).filter((member) => member.left_at === null);

/**
 * Every membership that an account has had, under its own id or an earlier one. One that was passed
 * on to another account stays this one's too, since the phone may have missed the reply.
 */
export async function listMembershipsOf(db, accountId) {
  const { rows } = await sql`
    select * from members where account_id = ${accountId}
    union all
    select * from members where user_id = ${accountId} and account_id != user_id`.execute(db);
  return rows;
}

export const saveMember = (db, member) =>
  db
    .insertInto('members')
    .values(member)
    .onConflict((conflict) => conflict.columns(['household_id', 'user_id']).doUpdateSet(member))
    .execute();

export const updateMember = (db, { household_id, user_id }, changes) =>
  db
    .updateTable('members')
    .set(changes)
    .where('household_id', '=', household_id)
    .where('user_id', '=', user_id)
    .execute();
