import { Migrator } from 'kysely';
import { MIGRATIONS } from '../migrations/index.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (/executed migration .* is missing/.test(error?.message))
    throw new Error('it was written by a newer version of Baby Log');
  if (error) throw error;
}

/**
 * Resolves to `{ db, purge, close }`. `db` runs the same queries on either database, and `purge`
 * clears what is left on disk of deleted rows. It resolves to false if a reader is in the way.
 */
export async function openDatabase(config, listeners) {
  let database;
  try {
    database = config.databaseUrl
      ? await openPostgres(config.databaseUrl, listeners)
      : openSqlite(config.databaseFile, listeners);
    await migrate(database.db);
    return database;
  } catch (cause) {
    await database?.close();
    const place = config.databaseUrl ? 'at DATABASE_URL' : `${config.databaseFile} in DATA_DIR`;
    throw new Error(`cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
