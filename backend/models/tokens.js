import { sql } from 'kysely';
import { SEAT_COLUMNS } from './members.js';

export const addToken = (db, hash, user_id, signed_in_at) =>
  db.insertInto('tokens').values({ hash, user_id, signed_in_at }).execute();

export const deleteToken = (db, hash) => db.deleteFrom('tokens').where('hash', '=', hash).execute();

export const listTokensOf = (db, userId) =>
  db.selectFrom('tokens').select(['hash', 'signed_in_at']).where('user_id', '=', userId).execute();

/** Ends a user's tokens, but for the hash `except` and those issued after `until`. */
export const deleteTokensOf = (db, userId, { except = '', until = Number.MAX_SAFE_INTEGER } = {}) =>
  db
    .deleteFrom('tokens')
    .where('user_id', '=', userId)
    .where('hash', '!=', except)
    .where('signed_in_at', '<=', until)
    .execute();

/** A token's user, with their seat in the log they were last in: all that an idle poll needs. */
export async function findCaller(db, hash) {
  const { rows } = await sql`
    select tokens.hash as token_hash, users.id as user_id, users.email, ${SEAT_COLUMNS}
    from tokens
    join users on users.id = tokens.user_id
    left join households on households.id = users.household_id
    left join members on members.household_id = households.id and members.user_id = users.id
    where tokens.hash = ${hash}`.execute(db);
  return rows[0];
}
