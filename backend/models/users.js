export const findUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Resolves to the new user, or to nothing when the id is taken. */
export const addUser = (db, user) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();
