import { sql } from 'kysely';

const STATEMENTS = `
  -- The CRC-32 of the body. A row that was written before this has none.
  alter table records add column checksum bigint;

  -- How a client that knows of one child gets the row: as it is (null), 'moved' or 'hidden'.
  alter table records add column one_child_view text;
  -- How many children the log has had, deleted ones included.
  alter table households add column children bigint not null default 1;
  -- 1 once one of the member's phones has asked for every child, 0 if they have only synced without.
  alter table members add column knows_children bigint;
  update members set knows_children = 0`;

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
