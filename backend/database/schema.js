import { Migrator } from 'kysely';
import { MIGRATIONS } from '../migrations/index.js';
import { Damage } from './damage.js';
import { connectSqlite } from './sqlite.js';

/** Lists the migrations that a database has had. */
export const MIGRATIONS_TABLE = 'kysely_migration';

const NAMES = Object.keys(MIGRATIONS);
const LATEST = NAMES.at(-1);
const NEWER = 'it was written by a newer version of Baby Log';

/** Brings a database up to the migration named `to`, or the last. */
export async function migrate(db, { to = LATEST, disableTransactions } = {}) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider, disableTransactions }).migrateTo(to);
  if (/executed migration .* is missing/.test(error?.message)) throw new Error(NEWER);
  if (error) throw error;
}

/** Takes the migrations that a backup has had, and returns the last, if this version knows them. */
export function formatOf(names) {
  if (!names.includes(NAMES[0])) throw new Error('it is not a backup of Baby Log');
  if (names.some((name) => !NAMES.includes(name))) throw new Error(NEWER);
  return NAMES.findLast((name) => names.includes(name));
}

export const listTables = async (db) =>
  (await db.introspection.getTables()).map(({ name }) => name);

async function listTablesOfNewDatabase(format) {
  const { db } = connectSqlite(':memory:');
  await migrate(db, { to: format });
  return listTables(db).finally(() => db.destroy());
}

const tablesByFormat = {};

const tablesOf = (format) => (tablesByFormat[format] ??= listTablesOfNewDatabase(format));

/** Whether a database with these tables and migrations holds nothing of another program's. */
export async function isAllOurs(tables, migrations) {
  // A newer version may have tables of any name.
  if (migrations.some((name) => !NAMES.includes(name))) return migrations.includes(NAMES[0]);
  const ours = await tablesOf(LATEST);
  return tables.every((name) => ours.includes(name) || name.startsWith(MIGRATIONS_TABLE));
}

export async function requireTables(present, format = LATEST) {
  const missing = (await tablesOf(format)).find((name) => !present.includes(name));
  if (missing) throw new Damage(`it has no table ${missing}`);
}

/** Upgrades a database's tables, and makes sure that they are all there. */
export async function prepare(db) {
  await migrate(db);
  await requireTables(await listTables(db));
}
