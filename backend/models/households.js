import { sql } from 'kysely';
import { addErasure } from './erasures.js';
import { deleteShutOutsOf } from './shutOuts.js';

/** Resolves to nothing when the id is taken. */
export const addHousehold = (db, id, baby_id) =>
  db
    .insertInto('households')
    .values({ id, baby_id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

/** Resolves to how much has been written to the log in all. */
export async function addWritten(trx, id, kilobytes) {
  const { rows } = await sql`
    update households set written_kb = written_kb + ${kilobytes}
    where id = ${id} returning written_kb`.execute(trx);
  return rows[0].written_kb;
}

/** Leaves only the id, so that the partner can be told. The eraser then deletes the records. */
export async function eraseHousehold(trx, id) {
  await addErasure(trx, id);
  await deleteShutOutsOf(trx, id);
  for (const table of ['invites', 'members', 'authors'])
    await trx.deleteFrom(table).where('household_id', '=', id).execute();
  await trx
    .updateTable('households')
    .set({ baby_id: null, clock: 0, members_changed_at: 0, written_kb: 0 })
    .where('id', '=', id)
    .execute();
}
