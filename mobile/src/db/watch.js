/**
 * Runs `query` now and after each committed write, until the returned function is called. Writes
 * that land during a run share one more run. A query that `goesFirst` runs ahead of the others.
 */
export function watchQuery(db, query, onData, onError, { goesFirst = false } = {}) {
  let isRunning = false;
  let isStale = false;
  let isWatching = true;

  async function refresh() {
    isStale = true;
    if (isRunning) return;
    isRunning = true;
    // All watchers hear of a write in one turn, and the database serves them as they ask.
    if (!goesFirst) await Promise.resolve();
    while (isStale && isWatching) {
      isStale = false;
      try {
        const data = await db.read(query);
        if (isWatching) onData(data);
      } catch (error) {
        if (isWatching) onError(error);
      }
    }
    isRunning = false;
  }

  const unsubscribe = db.subscribe(refresh);
  refresh();
  return () => {
    isWatching = false;
    unsubscribe();
  };
}
