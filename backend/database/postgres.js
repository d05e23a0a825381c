import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { CHANGE_CHANNEL } from '../models/stamps.js';

const RECONNECT_MS = 500;

// Stamps and counts are bigints, and all fit a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Keeps one connection listening for every process's changes. Resolves to its `stop`. */
async function listenForChanges(options, { waiters, log }) {
  let client, retry, isStopped;

  function connect() {
    client = new pg.Client(options);
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that hears of changes'));
    client.on('notification', ({ payload }) => waiters.wake(payload));
    return client.connect().then(() => client.query(`listen ${CHANGE_CHANNEL}`));
  }

  function reconnectSoon() {
    if (!isStopped) retry = setTimeout(reconnect, RECONNECT_MS);
  }

  async function reconnect() {
    try {
      await connect();
      client.once('end', reconnectSoon);
      // Whatever changed in the gap went unheard.
      waiters.wakeAll();
    } catch {
      await client.end();
      reconnectSoon();
    }
  }

  await connect();
  client.once('end', reconnectSoon);
  return () => {
    isStopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(connectionString, listeners) {
  const options = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const stopListening = await listenForChanges(options, listeners);

  const pool = new pg.Pool(options);
  const report = (err) => listeners.log.warn({ err }, 'Lost a database connection');
  // The pool speaks only for idle clients, and an error that nobody hears ends the process.
  pool.on('error', report);
  pool.on('acquire', (client) => client.on('error', report));
  pool.on('release', (_error, client) => client.off('error', report));

  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    // Autovacuum does this.
    purge: async () => {},
    close: () => Promise.all([stopListening(), db.destroy()]),
  };
}
