import { sql } from 'kysely';

// Both databases run this as it stands. Times and stamps are milliseconds since 1970.
const SCHEMA = `
  -- An erased household keeps only its id: its baby_id is null.
  create table households (
    id text primary key,
    baby_id text,
    clock bigint not null default 0,
    members_changed_at bigint not null default 0,
    written_kb bigint not null default 0
  );

  -- household_id is the log that the account was last in. The members table says if it still is.
  create table users (
    id text primary key,
    email text unique,
    secret_hash text,
    household_id text references households (id),
    created_at bigint not null
  );
  create index users_never_seated on users (created_at) where email is null and household_id is null;

  create table tokens (
    hash text primary key,
    user_id text not null references users (id) on delete cascade
  );
  create index tokens_by_user on tokens (user_id);

  -- A member outlives its account. account_id is user_id, or the account that user_id became.
  create table members (
    household_id text not null references households (id),
    user_id text not null,
    account_id text,
    display_name text not null,
    colour text not null,
    role text not null check (role in ('owner', 'member')),
    joined_at bigint not null,
    left_at bigint,
    left_reason text check (left_reason in ('left', 'removed', 'moved')),
    primary key (household_id, user_id)
  );
  create index members_by_account on members (account_id);
  create index members_passed_on on members (user_id) where account_id != user_id;
  create unique index members_one_seat on members (user_id) where left_at is null;

  -- body is the record's JSON, as phones receive it.
  create table records (
    household_id text not null,
    kind text not null,
    id text not null,
    changed_at bigint not null,
    body text not null,
    primary key (household_id, kind, id)
  );
  create index records_by_change on records (household_id, changed_at);

  create table stamp_ranges (
    household_id text not null,
    first_stamp bigint not null,
    last_stamp bigint not null,
    primary key (household_id, last_stamp)
  );

  create table invites (
    household_id text primary key references households (id),
    code text not null unique,
    expires_at bigint not null,
    used_by text
  );

  create table email_codes (
    email_hash text primary key,
    code_hash text not null,
    tries_left integer not null,
    expires_at bigint not null
  );

  create table tries (
    subject_hash text primary key,
    used integer not null,
    expires_at bigint not null
  )`;

export async function up(db) {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
}
