const findBy = (column) => (db, value) =>
  db.selectFrom('invites').selectAll().where(column, '=', value).executeTakeFirst();

export const findInvite = findBy('code');
export const findInviteByKey = findBy('link_key');
export const findInviteOf = findBy('household_id');

/** Resolves to nothing when another household holds the same code. */
export const addInvite = (db, invite) =>
  db
    .insertInto('invites')
    .values(invite)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const spendInvite = (db, code, userId) =>
  db.updateTable('invites').set({ used_by: userId }).where('code', '=', code).execute();

export const deleteInviteOf = (db, householdId) =>
  db.deleteFrom('invites').where('household_id', '=', householdId).execute();
