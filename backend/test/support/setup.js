import { after } from 'node:test';
import { createDatabase } from './databases.js';
import { startServer } from './server.js';

/** A server on a database of its own, until the end of test `t`, or of the file. */
export async function testServer(options, t = { after }) {
  const { drop, ...database } = await createDatabase();
  const server = await startServer({ ...database, ...options });
  t.after(() => server.close().then(drop));
  return { ...server, ...database };
}
