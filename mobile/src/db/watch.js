import { KINDS } from '@baby-log/core';
import { mentionsAny, withTriggered } from './tables.js';

/**
 * Whether a write to `tables` can change what `statements` read. When records were only 'sent', that
 * is so where they are chosen by their `sync_state`, or shown with it.
 */
export function concerns(statements, source, tables, showsWaiting) {
  if (source !== 'sent') return mentionsAny(statements, withTriggered(tables));
  const shown = showsWaiting ? tables.filter((table) => KINDS.includes(table)) : [];
  return mentionsAny(statements, [...shown, 'sync_state']);
}

function asSent(row) {
  if (row?.sync_state === 'pending' && !row.sync_error) row.sync_state = 'synced';
  return row;
}

/**
 * `sql` for a query that is watched: it adds each statement to `statements`. Unless it
 * `showsWaiting`, a record reads the same before and after it is sent, so nothing is drawn twice.
 */
export function recording(sql, statements, showsWaiting) {
  const shown = showsWaiting ? (row) => row : asSent;
  const noting = (read) => (statement, params) => {
    if (!statements.includes(statement)) statements.push(statement);
    return read(statement, params);
  };
  return {
    all: noting(async (...query) => (await sql.all(...query)).map(shown)),
    first: noting(async (...query) => shown(await sql.first(...query))),
  };
}

/**
 * Runs `query` now, and again after each committed write to a table that it read, until the returned
 * function is called. Writes that land during a run share one more run. A query that `goesFirst`
 * runs ahead of the others.
 */
export function watchQuery(db, query, onData, onError, options = {}) {
  const { goesFirst = false, showsWaiting = true } = options;
  let statements = [];
  let hasFailed = false;
  let isRunning = false;
  let isStale = false;
  let isWatching = true;

  function run(sql) {
    isStale = false;
    statements = [];
    return query(recording(sql, statements, showsWaiting));
  }

  async function refresh() {
    isStale = true;
    if (isRunning) return;
    isRunning = true;
    // All watchers hear of a write in one turn, and the database serves them as they ask.
    if (!goesFirst) await Promise.resolve();
    while (isStale && isWatching) {
      try {
        const data = await db.read(run);
        hasFailed = false;
        if (isWatching) onData(data);
      } catch (error) {
        hasFailed = true;
        if (isWatching) onError(error);
      }
    }
    isRunning = false;
  }

  const unsubscribe = db.subscribe((source, tables) => {
    if (hasFailed || concerns(statements, source, tables, showsWaiting)) refresh();
  });
  refresh();
  return () => {
    isWatching = false;
    unsubscribe();
  };
}
