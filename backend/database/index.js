import { isDamage } from './damage.js';
import { openPostgres, withOwnConnection } from './postgres.js';
import { prepare } from './schema.js';
import { openSqlite } from './sqlite.js';

const RESTORE_ADVICE =
  'It is damaged, and has been left as it is. Put a backup in its place: baby-log restore <file>';

export const placeOf = ({ databaseUrl, databaseFile }) =>
  databaseUrl ? 'at DATABASE_URL' : `${databaseFile} in DATA_DIR`;

/**
 * Resolves to `{ db, purge, close }`. `db` runs the same queries on either database, and `purge`
 * clears what is left on disk of deleted rows. It resolves to false if a reader is in the way.
 */
export async function openDatabase(config, listeners) {
  const { databaseUrl, databaseFile } = config;
  let database;
  try {
    database = databaseUrl
      ? await openPostgres(config, listeners)
      : openSqlite(databaseFile, listeners);
    await (databaseUrl ? withOwnConnection(databaseUrl, prepare) : prepare(database.db));
    return database;
  } catch (cause) {
    await database?.close();
    const reason = [cause.message || cause.code, isDamage(cause) && RESTORE_ADVICE];
    const message = `cannot open the database ${placeOf(config)}: ${reason.filter(Boolean).join('. ')}`;
    throw new Error(message, { cause });
  }
}
