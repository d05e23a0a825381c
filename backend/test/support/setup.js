import { after } from 'node:test';
import { createDatabase } from './databases.js';
import { settingsFor, startProcess } from './processes.js';
import { startServer } from './server.js';

/** A server on a database of its own, until the end of test `t`, or of the file. */
export async function testServer(options, t = { after }) {
  const { drop, ...database } = await createDatabase();
  const server = await startServer({ ...database, ...options });
  t.after(() => server.close().then(drop));
  return { ...server, ...database };
}

/** An empty database until the end of test `t`, and `start` for each process to serve from it. */
export async function testDatabase(t) {
  const { drop, ...database } = await createDatabase();
  t.after(drop);
  const settings = settingsFor(database);
  return { ...database, settings, start: (env) => startProcess(t, { ...settings, ...env }) };
}

/** Opens a long poll at the end of the log. Resolves to `{ reply }` once the server is watching. */
export async function openWait(server, parent) {
  const since = await parent.cursor();
  const { waiters } = server.app.context;
  const { watch } = waiters;
  return new Promise((resolve) => {
    const reply = parent.wait({ since, seen: since });
    waiters.watch = (...options) => {
      waiters.watch = watch;
      const waiter = watch(...options);
      const next = () => {
        resolve({ reply, since });
        return waiter.next();
      };
      return { ...waiter, next };
    };
  });
}
