import { sql } from 'kysely';

const STATEMENTS = [
  // The long secret of an invite's link. An invite from before this has none.
  sql`alter table invites add column link_key text`,
  sql`create unique index invites_by_key on invites (link_key)`,
  // Erased households whose records are still being deleted, a batch at a time.
  sql`create table erasures (household_id text primary key)`,
  // Written and emptied again, to find out whether the database can take a write.
  sql`create table write_probes (filler text not null)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await statement.execute(db);
}
