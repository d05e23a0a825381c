import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@baby-log/core';
import { assertInStep, openWorld, settle } from './support/family.js';

test("a restore is noticed though the server's clock was a day ahead for one write", async (t) => {
  const { server, couple } = await openWorld(t, { now: () => Date.parse('2027-01-07') });
  const { mum, dad } = await couple();
  server.advanceClock(DAY_MS);
  await mum.add();
  await mum.sync.syncNow();
  server.advanceClock(-DAY_MS);
  await settle(mum, dad);

  const backup = await server.snapshot();
  await mum.addMany(3);
  await settle(mum);
  const now = server.now();
  await server.restore(backup);
  server.advanceClock(now - server.now());
  await dad.addMany(3);
  await settle(dad, mum);

  await assertInStep(mum, dad);
  assert.equal((await dad.rows()).length, 7);
});

for (const stamp of ['2999-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z']) {
  for (const [name, stamps] of Object.entries({
    updated_at: { updated_at: stamp },
    field_at: { field_at: { note: stamp, deleted: stamp } },
  })) {
    test(`an entry whose ${name} is ${stamp} can be edited and deleted`, async (t) => {
      const { mum, dad } = await (await openWorld(t)).couple();
      const entry = { ...(await mum.add()), id: crypto.randomUUID(), note: 'first', ...stamps };
      await mum.pushRaw(entry);
      await settle(mum, dad);
      await mum.edit(entry.id, { note: 'edited' });
      await settle(mum, dad);
      await dad.edit(entry.id, { deleted: true });
      await settle(dad, mum);

      await assertInStep(mum, dad);
      const { note, deleted } = await mum.find(entry.id);
      assert.deepEqual([note, deleted], ['edited', true]);
    });
  }
}
