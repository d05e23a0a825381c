import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { devNull } from 'node:os';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { writeBackup } from './backup.js';
import { reasonOf } from './damage.js';
import { withOwnConnection } from './postgres.js';
import { SERVER_LOCK } from './postgresListener.js';
import { startTool } from './postgresTools.js';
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

/**
 * `pg_restore` cannot drop the tables of a later version, so `psql` does both in one transaction.
 * Resolves, once all is loaded, to the function that commits. Stopped before that, it changes nothing.
 */
async function loadDump(databaseUrl, file, drop, signal) {
  const quietly = ['--no-psqlrc', '--quiet', `--output=${devNull}`];
  const psql = startTool('psql', [...quietly, '--set=ON_ERROR_STOP=1', '--file=-'], {
    databaseUrl,
    detached: true,
  });
  psql.stdin.write(`set client_min_messages = error; begin; ${drop ?? ''};\n`);

  const unpack = ['--clean', '--if-exists', '--no-owner', '--no-privileges', '--file=-', file];
  const script = startTool('pg_restore', unpack, { signal });
  script.stdout.pipe(psql.stdin, { end: false });
  try {
    await Promise.race([script.ended, psql.ended]);
    psql.stdin.write('\n\\echo loaded\n');
    await Promise.race([once(psql.stdout, 'data', { signal }), psql.ended]);
  } catch (error) {
    script.stdout.destroy();
    psql.stdin.destroy();
    throw error;
  }
  return function commit() {
    psql.stdin.end('\ncommit;\n');
    return psql.ended;
  };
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

async function copyTable(source, db, name, signal) {
  const table = sql.table(name);
  const insert = (rows) =>
    sql`insert into ${table}
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(db);
  const batch = [];
  for (const row of source.prepare(`select * from "${name}"`).iterate()) {
    signal?.throwIfAborted();
    if (batch.push(row) === BATCH_ROWS) await insert(batch.splice(0));
  }
  await insert(batch);
}

/** Builds the tables as they were when the backup was made, so that later migrations see its rows. */
async function loadSqlite(db, { file, format }, drop, signal) {
  const source = new Database(file, { readonly: true });
  // Kysely's own transactions cannot hold its migrator. Closing the connection undoes this one.
  await sql`begin`.execute(db);
  try {
    if (drop) await sql.raw(drop).execute(db);
    await migrate(db, { to: format, disableTransactions: true });
    for (const table of inOrderOfReference(source, await listTables(db)))
      await copyTable(source, db, table, signal);
    signal?.throwIfAborted();
    return () => sql`commit`.execute(db);
  } finally {
    source.close();
  }
}

export const restoreToPostgres = (config, backup, { keepAs, signal }) =>
  withOwnConnection(config.databaseUrl, async (db) => {
    await refuseIfServed(db);
    const drop = await dropStatement(db);
    const kept = drop && `${keepAs}.pgdump`;
    if (kept) {
      await writeBackup(config, kept, signal).catch((cause) => {
        throw new Error(
          `what is there cannot be kept in ${config.dataDir}: ${reasonOf(cause)}. Mend that, or name an empty database`,
        );
      });
    }
    const loading = backup.isDump
      ? loadDump(config.databaseUrl, backup.file, drop, signal)
      : loadSqlite(db, backup, drop, signal);
    const commit = await loading.catch(async (error) => {
      if (kept) await rm(kept);
      throw error;
    });
    // A commit that fails may have gone through all the same, so the copy stays.
    await commit().catch(({ message }) => {
      throw new Error(kept ? `${message}. What was there is kept in ${kept}` : message);
    });
    await prepare(db);
    return kept;
  });
