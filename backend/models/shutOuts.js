/** Resolves to nothing when the database has it already. */
export const addShutOut = (db, row) =>
  db
    .insertInto('shut_outs')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const findShutOut = (db, body) =>
  db.selectFrom('shut_outs').selectAll().where('body', '=', body).executeTakeFirst();

/** The last `limit` shut-outs about these accounts and households. */
export const listShutOuts = (db, subjectIds, limit) =>
  db
    .selectFrom('shut_outs')
    .selectAll()
    .where('subject_id', 'in', subjectIds)
    .orderBy('ended_at', 'desc')
    .limit(limit)
    .execute();

export const deleteShutOutsOf = (db, subjectId) =>
  db.deleteFrom('shut_outs').where('subject_id', '=', subjectId).execute();

export const findSealKey = async (db) =>
  (await db.selectFrom('seal_key').select('secret').executeTakeFirst())?.secret;

export const addSealKey = (db, secret) =>
  db
    .insertInto('seal_key')
    .values({ id: 1, secret })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
