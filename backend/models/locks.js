/**
 * Holds rows until the transaction ends. Every transaction locks users before households, and each
 * in the order of their ids, so that none can deadlock.
 */
async function lock(trx, table, column, ids) {
  for (const id of new Set(ids.filter(Boolean).sort())) {
    // An update that changes nothing is a row lock on both databases.
    await trx
      .updateTable(table)
      .set((row) => ({ [column]: row.ref(column) }))
      .where('id', '=', id)
      .execute();
  }
}

export const lockUsers = (trx, ...ids) => lock(trx, 'users', 'secret_hash', ids);
export const lockHouseholds = (trx, ...ids) => lock(trx, 'households', 'clock', ids);
