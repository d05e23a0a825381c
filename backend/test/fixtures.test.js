import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { restore } from '../database/restore.js';
import { POSTGRES_ONLY, SQLITE_ONLY, createDatabase } from './support/databases.js';
import { entry, idsOf, ok, phone } from './support/parents.js';
import { settingsFor } from './support/processes.js';
import { startServer } from './support/server.js';

// Backups of one invented database in each released format, beside what its server answered.
// They are never made again: a new format adds a set of its own, with support/makeFixtures.js.
const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const formats = readdirSync(FIXTURES)
  .filter((name) => name.endsWith('.json'))
  .map((name) => path.parse(name).name);

/** A later version may add fields to a reply. This leaves those out, and nothing else. */
function asMuchAs(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item, at) => asMuchAs(expected?.[at], item));
  if (typeof actual !== 'object' || !actual || !expected) return actual;
  const fields = Object.keys(expected).map((name) => [
    name,
    asMuchAs(expected[name], actual[name]),
  ]);
  return Object.fromEntries(fields);
}

const restoreFrom = (file, database) => restore(readConfig(settingsFor(database)), file);
const putInPlace = (file, { dataDir }) => copyFileSync(file, path.join(dataDir, 'baby-log.sqlite'));

const WAYS_IN = [
  ['its SQLite file, left in place', 'sqlite', putInPlace, SQLITE_ONLY],
  ['its SQLite backup', 'sqlite', restoreFrom, {}],
  ['its PostgreSQL backup', 'pgdump', restoreFrom, POSTGRES_ONLY],
];

for (const format of formats) {
  const file = (extension) => path.join(FIXTURES, `${format}.${extension}`);
  for (const [way, extension, fill, options] of WAYS_IN) {
    test(`a server database of format ${format} opens whole from ${way}`, options, async (t) => {
      const { now, exchanges, owner, anonymous, mailed } = JSON.parse(readFileSync(file('json')));
      const { drop, ...database } = await createDatabase();
      await fill(file(extension), database);
      const config = { secretKey: 'development' };
      const server = await startServer({ ...database, config, now: () => Date.parse(now) });
      t.after(() => server.close().then(drop));

      for (const { token, request, reply } of exchanges) {
        const { body } = await phone(server, { token }).call(...request);
        assert.deepEqual(asMuchAs(reply, body), reply);
      }

      const guest = phone(server);
      await ok(guest.call('POST', '/auth/anonymous', anonymous));
      await ok(guest.verify(mailed.email, mailed.code, { secret: mailed.secret }));
      assert.equal((await guest.signIn(owner.email)).user_id, owner.user_id);

      const [since, feed] = [await guest.cursor(), entry()];
      await ok(phone(server, owner).push({ entries: [feed] }));
      assert.deepEqual(idsOf(await guest.pullEntries({ since })), [feed.id]);
    });
  }
}
