import firstRelease from './migrations/001-first-release.js';

const MIGRATIONS = [firstRelease];

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

/** Brings the file to today's format, one transaction a step. A newer file is left untouched. */
export async function migrate(connection, transact) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database format ${version}`);

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  for (let step = version; step < MIGRATIONS.length; step += 1) {
    await transact(() =>
      connection.execAsync(`${MIGRATIONS[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
}
