import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { toInstant } from '#core';
import { entries, idsOf, ok, soloOwner } from './support/parents.js';
import { testServer } from './support/setup.js';

const damages = {
  'broken JSON': ['"type":', '"type";'],
  'a wrong name': ['"type"', '"typd"'],
  'a wrong time': ['"started_at":"2', '"started_at":"r'],
};

for (const [age, checksum, more] of [
  ['a row', sql`checksum`, { 'a changed word': ['private', 'privatd'] }],
  ['a row from before checksums', sql`null`, {}],
]) {
  test(`${age} that is damaged stops no sync, is reported, and is mended by a push`, async (t) => {
    const lines = [];
    const server = await testServer({ logStream: { write: (line) => lines.push(line) } }, t);
    const [owner, log] = [await soloOwner(server), entries(1100, { note: 'private' })];
    await owner.pushEntries(log);
    await sql`update records set checksum = ${checksum}`.execute(server.app.context.db);
    assert.deepEqual(idsOf(await owner.pullEntries()), idsOf(log));
    assert.deepEqual(await ok(owner.call('GET', '/health')), { status: 'ok' });

    const changes = Object.values({ ...damages, ...more });
    // The last of the first page, among others.
    const bad = log.slice(997, 997 + changes.length);
    for (const [at, [from, to]] of changes.entries()) {
      await sql`update records set body = replace(body, ${from}, ${to}) where id = ${bad[at].id}`.execute(
        server.app.context.db,
      );
    }
    const good = idsOf(log.filter((record) => !bad.includes(record)));
    assert.deepEqual(idsOf(await owner.pullEntries()), good);
    assert.deepEqual(idsOf(await owner.pullEntries({ latest_since: toInstant(0) })), good);

    assert.equal((await ok(owner.call('GET', '/health'))).damaged_records, bad.length);
    assert.deepEqual(idsOf(lines.map((line) => JSON.parse(line))), idsOf(bad));
    assert.doesNotMatch(lines.join(), /private/);

    await owner.pushEntries(bad);
    assert.equal((await owner.pullEntries()).length, log.length);
  });
}
