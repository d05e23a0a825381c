export const addAuthor = (db, author) =>
  db
    .insertInto('authors')
    .values(author)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const listAuthors = (db, householdId) =>
  db
    .selectFrom('authors')
    .selectAll()
    .where('household_id', '=', householdId)
    .orderBy('user_id')
    .execute();

/** The ids of the logs that name an account as an author. */
export async function listLogsNaming(db, accountId) {
  const query = db.selectFrom('authors').select('household_id').where('account_id', '=', accountId);
  return (await query.distinct().execute()).map((row) => row.household_id);
}

export const unnameAuthor = (db, accountId) =>
  db
    .updateTable('authors')
    .set({ display_name: '', account_id: null })
    .where('account_id', '=', accountId)
    .returning('household_id')
    .execute();
