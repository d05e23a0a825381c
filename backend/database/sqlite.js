import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { checkFiles, checkPages } from './sqliteFiles.js';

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
    prepare(wanted) {
      // On a full disk SQLite rolls back by itself, and the failure to do so again would hide why.
      const text = wanted === 'rollback' && !connection.inTransaction ? 'select 1' : wanted;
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

/** Gives `db` for queries, and the `connection` under it. */
export function connectSqlite(file) {
  const connection = new Database(file, { timeout: BUSY_MS });
  const db = new Kysely({ dialect: new Dialect({ database: withCachedStatements(connection) }) });
  return { db, connection };
}

/** Runs `read` on a connection that changes nothing, not even by moving the -wal file's writes in. */
export function readSqlite(file, read) {
  const connection = new Database(file, { readonly: true, timeout: BUSY_MS });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

export function openSqlite(file, { waiters }) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  checkFiles(file);
  if (existsSync(file)) readSqlite(file, checkPages);

  const { db, connection } = connectSqlite(file);
  connection.pragma('journal_mode = WAL');
  // An acknowledged write is on disk, and a deleted one is overwritten.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  // Stands in for PostgreSQL's. A woken reader queues for the one connection, so it sees the commit.
  connection.function('pg_notify', (_channel, householdId) => waiters.wake(householdId));

  return {
    db,
    purge: () => db.connection().execute(async () => emptyWal(connection)),
    close: () => db.destroy(),
  };
}
