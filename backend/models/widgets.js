import { sql } from 'kysely';

// A widget's token is kept on the row of its phone's token, and goes when that goes.

export const setWidgetToken = (db, phoneHash, widget_hash) =>
  db.updateTable('tokens').set({ widget_hash }).where('hash', '=', phoneHash).execute();

export const endWidgetTokensOf = (db, userId) =>
  db.updateTable('tokens').set({ widget_hash: null }).where('user_id', '=', userId).execute();

export const findWidgetCaller = (db, hash) =>
  db.selectFrom('tokens').select('user_id').where('widget_hash', '=', hash).executeTakeFirst();

/** The stored entry of a type that is not deleted and began last, at `until` or before. */
export async function findLatestEntry(db, householdId, type, until) {
  const { rows } = await sql`
    select body from records
    where household_id = ${householdId} and lane = ${type} and happened_at <= ${until}
    order by happened_at desc limit 1`.execute(db);
  return rows[0] && JSON.parse(rows[0].body);
}
