import { sql } from 'kysely';
import { recordOf } from './records.js';
import { isSound } from './soundness.js';

// So that a damaged row can be passed over.
const A_FEW = 5;

// A widget's token is kept on the row of its phone's token, and goes when that goes.

export const setWidgetToken = (db, phoneHash, widget_hash) =>
  db.updateTable('tokens').set({ widget_hash }).where('hash', '=', phoneHash).execute();

export const endWidgetTokensOf = (db, userId) =>
  db.updateTable('tokens').set({ widget_hash: null }).where('user_id', '=', userId).execute();

export const findWidgetCaller = (db, hash) =>
  db.selectFrom('tokens').select('user_id').where('widget_hash', '=', hash).executeTakeFirst();

/** The stored entry of a lane that is not deleted and began last, at `until` or before. */
export async function findLatestEntry(db, householdId, lane, until) {
  const { rows } = await sql`
    select kind, body, checksum from records
    where household_id = ${householdId} and lane = ${lane} and happened_at <= ${until}
    order by happened_at desc limit ${A_FEW}`.execute(db);
  const row = rows.find(isSound);
  return row && recordOf(row);
}
