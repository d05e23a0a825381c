/** Resolves to nothing when the id is taken. */
export const addHousehold = (db, id, baby_id) =>
  db
    .insertInto('households')
    .values({ id, baby_id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

/** Leaves only the id, so that the partner can be told. */
export async function eraseHousehold(trx, id) {
  for (const table of ['records', 'stamp_ranges', 'invites', 'members'])
    await trx.deleteFrom(table).where('household_id', '=', id).execute();
  await trx
    .updateTable('households')
    .set({ baby_id: null, clock: 0, members_changed_at: 0 })
    .where('id', '=', id)
    .execute();
}
