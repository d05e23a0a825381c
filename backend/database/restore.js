import { existsSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { isSound } from '../models/soundness.js';
import { reasonOf } from './damage.js';
import { restoreToPostgres } from './restoreToPostgres.js';
import { restoreToSqlite } from './restoreToSqlite.js';
import { runTool } from './postgresTools.js';
import { MIGRATIONS_TABLE, formatOf, requireTables } from './schema.js';
import { checkSeal } from './seal.js';
import { readSqlite } from './sqlite.js';
import { checkPages, sizeOf } from './sqliteFiles.js';

async function readStart(file) {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(16)).finally(() => handle.close());
  return buffer.toString('latin1');
}

function readContentsOfSqlite(connection) {
  checkPages(connection, 'integrity_check');
  const names = (table) => connection.prepare(`select name from ${table}`).pluck().all();
  const tables = names('sqlite_schema');
  return { tables, migrations: tables.includes(MIGRATIONS_TABLE) ? names(MIGRATIONS_TABLE) : [] };
}

/** All that can be told of a file with no seal: an earlier version's, or one that was replaced. */
function checkUnsealed(connection) {
  // SQLite reads zeros in place of the end of a page, and may find nothing wrong with them.
  if (sizeOf(connection.name) % connection.pragma('page_size', { simple: true }) > 0)
    throw new Error('the file was cut short');
  for (const row of connection.prepare('select * from records').iterate())
    if (!isSound(row)) throw new Error(`the record ${row.id} in it is damaged`);
}

async function readContentsOfDump(file) {
  const list = await runTool('pg_restore', ['--list', file]);
  const rows = await runTool('pg_restore', ['-a', `--table=${MIGRATIONS_TABLE}`, '--file=-', file]);
  return {
    tables: list.match(/(?<= TABLE DATA \S+ )\S+/g) ?? [],
    migrations: rows.match(/^\S+(?=\t)/gm) ?? [],
  };
}

/** Resolves to `{ file, isDump, format }`, where `format` names the backup's last migration. */
async function checkBackup(file, signal) {
  if (!existsSync(file)) throw new Error('there is no such file');
  const start = await readStart(file);
  const isDump = start.startsWith('PGDMP');
  if (!isDump && !start.startsWith('SQLite format 3')) throw new Error('it is not a database');
  const isSealed = await checkSeal(file, signal);
  const { tables, migrations } = isDump
    ? await readContentsOfDump(file)
    : readSqlite(file, readContentsOfSqlite);
  const format = formatOf(migrations);
  await requireTables(tables, format);
  // A dump's rows are compressed, with checksums that `pg_restore` compares as it reads them.
  if (!isSealed && !isDump) readSqlite(file, checkUnsealed);
  return { file, isDump, format };
}

/**
 * Puts a backup in the database's place, whole or not at all. Resolves to where the database that
 * it replaced is kept, if there was one: that can be restored in its turn. `signal` calls it off.
 */
export async function restore(config, file, signal) {
  try {
    const backup = await checkBackup(path.resolve(file), signal);
    if (backup.isDump && !config.databaseUrl)
      throw new Error('it is a backup of PostgreSQL, and DATABASE_URL is not set');
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    const time = new Date().toISOString().replace(/[:.]/g, '-');
    const keepAs = path.join(config.dataDir, `replaced-${time}`);
    const putInPlace = config.databaseUrl ? restoreToPostgres : restoreToSqlite;
    return await putInPlace(config, backup, { keepAs, signal });
  } catch (cause) {
    throw new Error(`cannot restore ${file}: ${reasonOf(cause, signal)}`, { cause });
  }
}
