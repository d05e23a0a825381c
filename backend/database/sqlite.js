import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';

const BUSY_MS = 5000;

/** SQLite can roll a migration back, though Kysely assumes that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new TransactionalAdapter();
  }
}

/** No query's text depends on its input, so there are only ever a few dozen statements. */
function withCachedStatements(connection) {
  const statements = new Map();
  return {
    prepare(text) {
      // A transaction that took the write lock late could not wait for another process.
      if (!statements.has(text))
        statements.set(text, connection.prepare(text === 'begin' ? 'begin immediate' : text));
      return statements.get(text);
    },
    close: () => connection.close(),
  };
}

/** Waits for no reader, such as a backup: the whole process would wait with it. */
function emptyWal(connection) {
  connection.pragma('busy_timeout = 0');
  try {
    return !connection.pragma('wal_checkpoint(truncate)', { simple: true });
  } finally {
    connection.pragma(`busy_timeout = ${BUSY_MS}`);
  }
}

export function openSqlite(file, { waiters }) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Database(file, { timeout: BUSY_MS });
  connection.pragma('journal_mode = WAL');
  // An acknowledged write is on disk, and a deleted one is overwritten.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  // Stands in for PostgreSQL's. A woken reader queues for the one connection, so it sees the commit.
  connection.function('pg_notify', (_channel, householdId) => waiters.wake(householdId));

  const db = new Kysely({ dialect: new Dialect({ database: withCachedStatements(connection) }) });
  return {
    db,
    purge: () => db.connection().execute(async () => emptyWal(connection)),
    close: () => db.destroy(),
  };
}
