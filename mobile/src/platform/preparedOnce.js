// More than the app's screens use between them. A few statements differ with each call.
const MOST_KEPT = 200;

/**
 * An expo-sqlite connection that keeps its statements. The library prepares and finalizes one for
 * every call, which in a browser is two more trips to the worker, and half of a tap's time there.
 * Calls must not overlap, and db/database.js sees to that.
 */
export function preparedOnce(database) {
  const statements = new Map();

  async function prepare(source) {
    const statement = await database.prepareAsync(source);
    // The library would ask the worker for these with every result.
    const names = statement.getColumnNamesAsync();
    statement.nativeStatement.getColumnNamesAsync = () => names;
    return statement;
  }

  function discard(source) {
    const statement = statements.get(source);
    statements.delete(source);
    return statement.finalizeAsync();
  }

  const withResult = (read) => async (source, params) => {
    if (!statements.has(source)) {
      if (statements.size === MOST_KEPT) await discard(statements.keys().next().value);
      statements.set(source, await prepare(source));
    }
    try {
      return await read(await statements.get(source).executeAsync(params));
    } catch (error) {
      // Finalizing throws SQLite's own message, which a failed step does not give.
      await discard(source);
      throw error;
    }
  };

  return {
    execAsync: (source) => database.execAsync(source),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    getAllAsync: withResult((result) => result.getAllAsync()),
    runAsync: withResult(({ changes, lastInsertRowId }) => ({ changes, lastInsertRowId })),
    getFirstAsync: withResult(async (result) => {
      const row = await result.getFirstAsync();
      // A statement that is left in mid-read holds its lock. The worker takes its calls in order.
      result.resetAsync().catch(console.error);
      return row;
    }),
  };
}
