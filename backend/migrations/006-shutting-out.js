import { sql } from 'kysely';

const STATEMENTS = [
  // Who has been shut out, as JSON. subject_id is the account or the household that it is about.
  sql`create table shut_outs (
    body text primary key,
    subject_id text not null,
    ended_at bigint not null,
    seal text not null
  )`,
  sql`create index shut_outs_by_subject on shut_outs (subject_id, ended_at)`,
  // One row. It is in every backup, so that a restored server knows the seals made since.
  sql`create table seal_key (id integer primary key, secret text not null)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await statement.execute(db);
}
