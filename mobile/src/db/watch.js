/**
 * Runs `query` now and after each committed write, until the returned function is called. Writes
 * that land during a run share one more run.
 */
export function watchQuery(db, query, onData, onError) {
  let isRunning = false;
  let isStale = false;
  let isWatching = true;

  async function refresh() {
    isStale = true;
    if (isRunning) return;
    isRunning = true;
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
