import pg from 'pg';
import { CHANGE_CHANNEL } from '../models/changeTimes.js';

const RECONNECT_MS = 500;

/** The advisory lock that every running server shares, and that a restore holds alone. */
export const SERVER_LOCK = 0x62616279;

/**
 * Keeps one connection listening for every process's changes, and holding the server's lock.
 * Resolves to its `stop`.
 */
export async function listenForChanges({ options, settings }, { waiters, log }) {
  let client, retry, isStopped, lastFailure;

  async function connect() {
    client = new pg.Client(options);
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that hears of changes'));
    client.on('notification', ({ payload }) => waiters.wake(payload));
    try {
      await client.connect();
      await client.query(settings);
      const { rows } = await client.query(
        `select pg_try_advisory_lock_shared(${SERVER_LOCK}) as ok`,
      );
      if (!rows[0].ok) throw new Error('a restore is running');
      await client.query(`listen ${CHANGE_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnectSoon);
  }

  function reconnectSoon() {
    if (!isStopped) retry = setTimeout(reconnect, RECONNECT_MS);
  }

  async function reconnect() {
    try {
      await connect();
      lastFailure = undefined;
      // Whatever changed in the gap went unheard.
      waiters.wakeAll();
    } catch (err) {
      // Each reason once, and not twice a second for as long as the database is down.
      if (!isStopped && err.message !== lastFailure) log.warn({ err }, 'Cannot listen for changes');
      lastFailure = err.message;
      reconnectSoon();
    }
  }

  await connect();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
