import { sql } from 'kysely';

export async function up(db) {
  await sql`alter table tokens add column widget_hash text`.execute(db);
  await sql`create unique index tokens_by_widget on tokens (widget_hash)`.execute(db);
}
