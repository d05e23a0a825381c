import Database from 'better-sqlite3';

/** Real SQLite under the few calls of expo-sqlite that the app makes. `file` may be its bytes. */
export function openConnection(file = ':memory:') {
  const database = new Database(file);
  const statements = new Map();
  function prepare(source) {
    if (!statements.has(source)) statements.set(source, database.prepare(source));
    return statements.get(source);
  }
  return {
    execAsync: async (source) => void database.exec(source),
    getAllAsync: async (source, params) => prepare(source).all(params),
    getFirstAsync: async (source, params) => prepare(source).get(params) ?? null,
    async runAsync(source, params) {
      const { changes, lastInsertRowid } = prepare(source).run(params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    isInTransactionAsync: async () => database.inTransaction,
    serializeAsync: async () => database.serialize(),
    closeAsync: async () => void database.close(),
  };
}
