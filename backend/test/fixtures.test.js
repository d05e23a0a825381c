import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createDatabase, restoreBackup } from './support/databases.js';
import { entry, idsOf, ok, phone } from './support/parents.js';
import { startServer } from './support/server.js';

// Backups of one invented database in each released format, beside what its server answered.
// They are never made again: a new format adds a set of its own.
const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const formats = readdirSync(FIXTURES)
  .filter((name) => name.endsWith('.json'))
  .map((name) => path.parse(name).name);

for (const format of formats) {
  test(`a server database of format ${format} opens whole`, async (t) => {
    const file = (extension) => path.join(FIXTURES, `${format}.${extension}`);
    const { now, exchanges, owner, anonymous, mailed } = JSON.parse(readFileSync(file('json')));
    const { drop, ...database } = await createDatabase();
    restoreBackup(file(database.dataDir ? 'sqlite' : 'pgdump'), database);
    const server = await startServer({ ...database, now: () => Date.parse(now) });
    t.after(() => server.close().then(drop));

    for (const { token, request, reply } of exchanges)
      assert.deepEqual((await phone(server, { token }).call(...request)).body, reply);

    const guest = phone(server);
    await ok(guest.call('POST', '/auth/anonymous', anonymous));
    await ok(guest.verify(mailed.email, mailed.code));
    assert.equal((await guest.signIn(owner.email)).user_id, owner.user_id);

    const [since, feed] = [await guest.cursor(), entry()];
    await ok(phone(server, owner).push({ entries: [feed] }));
    assert.deepEqual(idsOf(await guest.pullEntries({ since })), [feed.id]);
  });
}
