const isLive = (emailHash, now) => (row) =>
  row('email_hash', '=', emailHash).and('tries_left', '>', 0).and('expires_at', '>', now);

export const saveEmailCode = (db, row) =>
  db
    .insertInto('email_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
    .execute();

/** Resolves to nothing when the code has run out of time or of tries. */
export const findEmailCode = (db, emailHash, now) =>
  db.selectFrom('email_codes').selectAll().where(isLive(emailHash, now)).executeTakeFirst();

/** Uses one try of the address's code. Resolves to nothing when it has no live code. */
export const tryEmailCode = (db, emailHash, now) =>
  db
    .updateTable('email_codes')
    .set((row) => ({ tries_left: row('tries_left', '-', 1) }))
    .where(isLive(emailHash, now))
    .returning('code_hash')
    .executeTakeFirst();

export const deleteEmailCode = (db, emailHash) =>
  db.deleteFrom('email_codes').where('email_hash', '=', emailHash).execute();
