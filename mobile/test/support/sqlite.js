import Database from 'better-sqlite3';

/** Real SQLite under the few calls of expo-sqlite that the app makes. */
export function openConnection(file = ':memory:') {
  const database = new Database(file);
  return {
    execAsync: async (source) => void database.exec(source),
    getAllAsync: async (source, params) => database.prepare(source).all(params),
    getFirstAsync: async (source, params) => database.prepare(source).get(params) ?? null,
    async runAsync(source, params) {
      const { changes, lastInsertRowid } = database.prepare(source).run(params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
}
