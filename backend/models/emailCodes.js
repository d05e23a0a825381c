export const saveEmailCode = (db, row) =>
  db
    .insertInto('email_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
    .execute();

/** Uses one try of the address's code. Resolves to nothing when it has no live code. */
export const tryEmailCode = (db, emailHash, now) =>
  db
    .updateTable('email_codes')
    .set((row) => ({ tries_left: row('tries_left', '-', 1) }))
    .where('email_hash', '=', emailHash)
    .where('tries_left', '>', 0)
    .where('expires_at', '>', now)
    .returning('code_hash')
    .executeTakeFirst();

export const deleteEmailCode = (db, emailHash) =>
  db.deleteFrom('email_codes').where('email_hash', '=', emailHash).execute();
