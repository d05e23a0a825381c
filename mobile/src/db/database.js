import { migrate } from './migrate.js';
import { createQueue } from './queue.js';
import { replayExtras } from './replay.js';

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

  await migrate(connection, transact);
  await replayExtras(sql, transact);

  return {
    read: (job) => enqueue(() => job(sql)),

    /**
     * Runs `job` in one transaction, and tells the listeners once it is committed. `source` says
     * who wrote: 'parent' or 'sync'. Bookkeeping that no screen shows passes `null`, and is not told.
     * A job that only learns which it is as it runs passes a function of its result.
     */
    async write(job, source = 'parent') {
      const result = await enqueue(() => transact(job));
      const writer = typeof source === 'function' ? source(result) : source;
      if (writer) for (const listener of listeners) listener(writer);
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
