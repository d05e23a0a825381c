const BATCH_ROWS = 250;

// The tables that grow with a log, each with the column that follows household_id in an index.
const ORDERED_BY = { records: 'changed_at', stamp_ranges: 'last_stamp' };

export const addErasure = (trx, household_id) =>
  trx
    .insertInto('erasures')
    .values({ household_id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

async function deleteBatch(db, table, householdId) {
  const column = ORDERED_BY[table];
  const batch = db
    .selectFrom(table)
    .select(column)
    .where('household_id', '=', householdId)
    .orderBy(column)
    .limit(BATCH_ROWS);
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where('household_id', '=', householdId)
    .where(column, '<=', db.selectFrom(batch.as('batch')).select(db.fn.max(column).as('last')))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Deletes one batch of an erased household's rows. Resolves to false when no erasure was waiting. */
export async function deleteErasedRows(db) {
  const erasure = await db.selectFrom('erasures').selectAll().limit(1).executeTakeFirst();
  if (!erasure) return false;
  for (const table of Object.keys(ORDERED_BY))
    if (await deleteBatch(db, table, erasure.household_id)) return true;
  await db.deleteFrom('erasures').where('household_id', '=', erasure.household_id).execute();
  return true;
}
