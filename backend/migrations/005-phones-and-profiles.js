import { sql } from 'kysely';

const STATEMENTS = [
  // So that "sign the others out" can be repeated, and spare a phone that has signed in since.
  sql`alter table tokens add column signed_in_at bigint not null default 0`,
  // The stamp of a member's name and colour, and JSON about their last merge or import.
  sql`alter table members add column profile_at bigint`,
  sql`alter table members add column brought text`,
  // The other parents whose records came with a log that was uploaded. They have no seat in it.
  sql`create table authors (
    household_id text not null references households (id),
    user_id text not null,
    account_id text,
    display_name text not null,
    colour text not null,
    primary key (household_id, user_id)
  )`,
  sql`create index authors_by_account on authors (account_id)`,
  // The hashes of a deleted account's id and tokens, so that its other phones can be told.
  sql`create table deletions (hash text primary key, expires_at bigint not null)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await statement.execute(db);
}
