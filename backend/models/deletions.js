export const addDeletion = (db, hash, expires_at) =>
  db
    .insertInto('deletions')
    .values({ hash, expires_at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Whether this is the hash of a deleted account's id, or of one of its tokens. */
export const wasDeleted = async (db, hash) =>
  Boolean(
    await db.selectFrom('deletions').select('hash').where('hash', '=', hash).executeTakeFirst(),
  );
