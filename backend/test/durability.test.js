import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { SQLITE_ONLY, temporaryFolder } from './support/databases.js';
import { assertHasAll, startWriters } from './support/load.js';
import { entry, family, ok, refused } from './support/parents.js';
import { runCommand } from './support/processes.js';
import { testDatabase, testServer } from './support/setup.js';

const KILL_ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test(`kill -9 under write load, ${KILL_ROUNDS} times, loses no acknowledged write`, async (t) => {
  const { start } = await testDatabase(t);
  let server = await start();
  const { owner, partner } = await family(server);
  const acknowledged = [];
  for (let round = 0; round < KILL_ROUNDS; round++) {
    const load = startWriters([owner, partner, owner, partner].map((one) => one.through(server)));
    await load.reach(50 + ((round * 37) % 200));
    await server.stop('SIGKILL');
    acknowledged.push(...(await load.stop()));

    server = await start();
    assertHasAll(await owner.through(server).pullEntries(), acknowledged);
  }
  t.diagnostic(`${acknowledged.length} acknowledged records`);
});

// Killing a process cannot show this: the system still writes out what it was given.
test('SQLite flushes each commit to the disk', SQLITE_ONLY, async (t) => {
  const { app } = await testServer({}, t);
  const { rows } = await sql`pragma synchronous`.execute(app.context.db);
  assert.deepEqual(rows, [{ synchronous: 2 }]);
});

test('a backup made under write load restores whole, and phones that are ahead get a reset', async (t) => {
  const [live, spare] = [await testDatabase(t), await testDatabase(t)];
  const { owner, partner } = await family(await live.start());
  const load = startWriters([owner, partner]);
  await load.reach(100);
  const before = [...load.acknowledged];

  const file = path.join(temporaryFolder(), 'backup');
  const { code, stderr } = await runCommand(['backup', file], live.settings);
  assert.deepEqual([code, stderr], [0, '']);
  await load.stop();
  const seen = (await ok(owner.push({ entries: [entry()] }))).changed_at;
  assert.match((await runCommand(['backup', file], live.settings)).stderr, /already exists/);

  assert.equal((await runCommand(['restore', file], spare.settings)).code, 0);
  const restored = await spare.start();
  assertHasAll(await partner.through(restored).pullEntries(), before);
  await ok(partner.through(restored).push({ entries: [entry()] }));
  await refused(owner.through(restored).pull({ seen }), '409 reset');
});
