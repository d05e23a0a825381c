import { rm, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { backUp } from './backup.js';
import { withOwnConnection } from './postgres.js';
import { SERVER_LOCK } from './postgresListener.js';
import { runTool } from './postgresTools.js';
import { MIGRATIONS_TABLE, isAllOurs, listTables, migrate, prepare } from './schema.js';

const BATCH_ROWS = 1000;

async function refuseIfServed(db) {
  const { rows } = await sql`select pg_try_advisory_lock(${sql.lit(SERVER_LOCK)}) as ok`.execute(
    db,
  );
  if (!rows[0].ok) throw new Error('a server is using the database: stop every one first');
}

async function listMigrations(db) {
  const rows = await db.selectFrom(MIGRATIONS_TABLE).select('name').execute();
  return rows.map(({ name }) => name);
}

/** Resolves to the statement that drops the tables that are there, or to nothing with none. */
async function dropStatement(db) {
  const { rows } = await sql`
    select quote_ident(tablename) as name from pg_tables
    where schemaname = current_schema()`.execute(db);
  const names = rows.map(({ name }) => name);
  if (names.length === 0) return undefined;
  if (!names.includes(MIGRATIONS_TABLE) || !(await isAllOurs(names, await listMigrations(db))))
    throw new Error("DATABASE_URL has tables that are not Baby Log's: name an empty database");
  return `drop table ${names.join(', ')} cascade`;
}

/** `pg_restore` cannot drop the tables of a later version, so `psql` does both in one transaction. */
async function loadDump({ databaseUrl, script }, file, drop) {
  await writeFile(script, '', { mode: 0o600 });
  try {
    const unpack = ['--clean', '--if-exists', '--no-owner', '--no-privileges', `--file=${script}`];
    await runTool('pg_restore', [...unpack, file]);
    const quietly = ['--no-psqlrc', '--quiet', '--command=set client_min_messages = error'];
    const whole = ['--single-transaction', '--set=ON_ERROR_STOP=1'];
    const steps = [`--command=${drop ?? ''}`, `--file=${script}`];
    await runTool('psql', [...quietly, ...whole, ...steps], databaseUrl);
  } finally {
    await rm(script);
  }
}

/** The tables, each after those that it refers to. */
function inOrderOfReference(source, tables) {
  const ordered = new Set();
  function add(table) {
    for (const { table: parent } of source.pragma(`foreign_key_list("${table}")`))
      if (parent !== table) add(parent);
    ordered.add(table);
  }
  tables.forEach(add);
  return ordered;
}

async function copyTable(source, db, name) {
  const table = sql.table(name);
  const insert = (rows) =>
    sql`insert into ${table}
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(db);
  const batch = [];
  for (const row of source.prepare(`select * from "${name}"`).iterate())
    if (batch.push(row) === BATCH_ROWS) await insert(batch.splice(0));
  await insert(batch);
}

/** Builds the tables as they were when the backup was made, so that later migrations see its rows. */
async function loadSqlite(db, { file, format }, drop) {
  const source = new Database(file, { readonly: true });
  // Kysely's own transactions cannot hold its migrator. Closing the connection undoes this one.
  await sql`begin`.execute(db);
  try {
    if (drop) await sql.raw(drop).execute(db);
    await migrate(db, { to: format, disableTransactions: true });
    for (const table of inOrderOfReference(source, await listTables(db)))
      await copyTable(source, db, table);
    await sql`commit`.execute(db);
  } finally {
    source.close();
  }
}

export const restoreToPostgres = (config, backup, keepAs) =>
  withOwnConnection(config.databaseUrl, async (db) => {
    await refuseIfServed(db);
    const drop = await dropStatement(db);
    const kept = drop && `${keepAs}.pgdump`;
    if (kept) {
      await backUp(config, kept).catch(({ message }) => {
        throw new Error(`what is there cannot be kept (${message}): name an empty database`);
      });
    }
    if (backup.isDump) await loadDump({ ...config, script: `${keepAs}.sql` }, backup.file, drop);
    else await loadSqlite(db, backup, drop);
    await prepare(db);
    return kept;
  });
