import { migrate } from './migrate.js';
import { createQueue } from './queue.js';
import { replayExtras } from './replay.js';
import { tableWrittenBy } from './tables.js';

/**
 * Puts one expo-sqlite connection behind one queue. Overlapping transactions on a connection fail
 * or absorb each other's queries, so every job waits for the one before it.
 *
 * A job receives `sql`: `all`, `first` and `run`, each taking a statement and its parameters.
 */
export async function openDatabase(connection) {
  const sql = {
    all: (statement, params = []) => connection.getAllAsync(statement, params),
    first: (statement, params = []) => connection.getFirstAsync(statement, params),
    run: (statement, params = []) => connection.runAsync(statement, params),
  };
  const listeners = new Set();
  const enqueue = createQueue();

  async function transact(job) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await job(sql);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and a second rollback would hide that error.
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
      throw error;
    }
  }

  /** `sql` for a write: it adds each table in which it changes a row to `tables`. */
  const noting = (tables) => ({
    ...sql,
    async run(statement, params) {
      const result = await sql.run(statement, params);
      if (result.changes > 0) tables.add(tableWrittenBy(statement));
      return result;
    },
  });

  await migrate(connection, transact);
  await replayExtras(sql, transact);

  return {
    read: (job) => enqueue(() => job(sql)),

    /**
     * Runs `job` in one transaction. Once that is committed, the listeners hear its `source` and the
     * tables that it changed. The source is 'parent', 'sync', or 'sent' if records only stopped being
     * pending. Bookkeeping that no screen shows passes `null`, and is not told. A job that only learns
     * which it is as it runs passes a function of its result. Only `sql.run` may change rows.
     */
    async write(job, source = 'parent') {
      const tables = new Set();
      const result = await enqueue(() => transact(() => job(noting(tables))));
      const writer = typeof source === 'function' ? source(result) : source;
      if (writer) for (const listener of listeners) listener(writer, [...tables]);
      return result;
    },

    /** Writes the file anew: SQLite leaves a deleted row's bytes in its pages, and in its journal. */
    purge: () => enqueue(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
