// More than the app's screens use between them. A few statements differ with each call.
const MOST_KEPT = 200;

/**
 * An expo-sqlite connection that keeps its statements. The library prepares and finalizes one for
 * every call, which in a browser is two more trips to the worker, and half of a tap's time there.
 * Calls must not overlap, and db/database.js sees to that.
 */
export function preparedOnce(database) {
  const statements = new Map();
  // Statements that have given their first row and still hold their lock, with their results.
  const inMidRead = new Map();

  /** Not awaited, since the worker takes its calls in order. */
  function endReads() {
    for (const result of inMidRead.values()) result.resetAsync().catch(console.error);
    inMidRead.clear();
  }

  async function prepare(source) {
    const statement = await database.prepareAsync(source);
    // The library would ask the worker for these with every result.
    const { nativeStatement } = statement;
    const askForNames = nativeStatement.getColumnNamesAsync.bind(nativeStatement);
    let names;
    nativeStatement.getColumnNamesAsync = () => (names ??= askForNames());
    return statement;
  }

  function discard(source) {
    endReads();
    const statement = statements.get(source);
    statements.delete(source);
    return statement.finalizeAsync();
  }

  const withResult = (read) => async (source, params) => {
    if (!statements.has(source)) {
      if (statements.size === MOST_KEPT) await discard(statements.keys().next().value);
      statements.set(source, await prepare(source));
    }
    // Running a statement resets it.
    inMidRead.delete(source);
    try {
      return await read(await statements.get(source).executeAsync(params), source);
    } catch (error) {
      // Finalizing throws SQLite's own message, which a failed step does not give.
      await discard(source);
      throw error;
    }
  };

  return {
    // No transaction begins or ends with a read left open.
    execAsync(source) {
      endReads();
      return database.execAsync(source);
    },
    isInTransactionAsync: () => database.isInTransactionAsync(),
    getAllAsync: withResult((result) => result.getAllAsync()),
    runAsync: withResult(({ changes, lastInsertRowId }) => ({ changes, lastInsertRowId })),
    getFirstAsync: withResult(async (result, source) => {
      const row = await result.getFirstAsync();
      if (row) inMidRead.set(source, result);
      return row;
    }),
  };
}
