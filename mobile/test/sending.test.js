import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkRecord, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { entries } from '../../backend/test/support/parents.js';
import { storeRecords } from '../src/db/rows.js';
import { assertInStep, openWorld, settle } from './support/family.js';
import { only } from './support/network.js';
import { until } from './support/until.js';

const DOSE = { type: 'other', other_kind: 'medicine', medicine_name: 'Tylenol' };

/** Stores many records at once, as an import or its Undo does. */
async function storeInBulk(phone, records) {
  const { userId, baby } = await phone.log();
  const owned = { baby_id: baby.id, recorded_by: userId };
  const whole = records.map((record) => checkRecord('entries', { ...record, ...owned }).record);
  await phone.db.write((sql) => storeRecords(sql, 'entries', whole, 'pending'));
}

/** Collects the ids in each of a phone's pushes. `after` runs when each has been answered. */
function watchPushes(phone, after = () => {}) {
  const pushes = [];
  phone.network.tamper = only('/sync/push', async (request, deliver) => {
    const { entries = [], measurements = [] } = JSON.parse(request.body);
    pushes.push([...entries, ...measurements].map(({ id }) => id));
    return deliver().finally(() => after(pushes.length));
  });
  return pushes;
}

test("a parent's own writes go before bulk, whichever came first", async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  const bulk = entries(2000);
  const weight = await mum.add({ measured_on: '2027-01-01', weight_kg: 5 }, 'measurements');
  const before = await mum.add(DOSE);
  await storeInBulk(mum, bulk);
  const edited = await mum.edit(bulk.at(-1).id, { note: 'by hand' });

  let during;
  const pushes = watchPushes(mum, async (count) => count === 3 && (during = await mum.add(DOSE)));
  await mum.sync.syncNow();
  assert.deepEqual(
    [pushes[0], pushes[1], pushes[3]],
    [[before.id, edited.id], [weight.id], [during.id]],
  );
  assert.equal(await mum.waiting(), 0);
});

for (const [problem, limit, lift] of [
  [
    'bulk_waits',
    (config) => (config.tries.kilobytesToLog = 1000),
    (server) => server.advanceClock(HOUR_MS),
  ],
  [
    'bulk_full',
    (config) => (config.logQuotaMb = 1),
    (server) => {
      server.app.context.config.logQuotaMb = 2;
      server.advanceClock(MINUTE_MS);
    },
  ],
]) {
  test(`with ${problem}, a dose and an edit reach the partner at once, and the rest follows`, async (t) => {
    const { server, couple } = await openWorld(t);
    const { mum, dad } = await couple();
    limit(server.app.context.config);
    const bulk = entries(750);
    await storeInBulk(mum, bulk);
    await mum.sync.syncNow();
    await storeInBulk(
      mum,
      bulk.map((record) => ({
        ...record,
        deleted: true,
        undone: true,
        updated_at: toInstant(mum.now()),
      })),
    );
    assert.deepEqual([await mum.sync.retry(), mum.status().problem], ['partly', problem]);

    // As after any write: with no "Sync now", which would try the bulk again.
    const pushes = watchPushes(mum);
    const dose = await mum.add(DOSE);
    await mum.sync.stop();
    await mum.edit(dose.id, { dose: '2.5 ml' });
    await mum.addMany(30);
    await mum.sync.stop();
    await dad.sync.syncNow();
    assert.deepEqual(
      pushes.map((ids) => ids.length),
      [1, 20, 11],
    );
    assert.deepEqual([(await dad.find(dose.id)).dose, mum.status().problem], ['2.5 ml', problem]);

    lift(server);
    await mum.sync.stop();
    assert.deepEqual([await mum.waiting(), mum.status().problem], [0, null]);
    await settle(mum, dad);
    await assertInStep(mum, dad);
  });
}

for (const [name, write, requests, most] of [
  ['a tap', (phone) => phone.add(), [], 7],
  ['an edit', (phone, { id }) => phone.edit(id, { note: 'more' }), ['GET /sync/pull'], 9],
]) {
  test(`${name} is synced in one commit, which no screen need draw`, async (t) => {
    const { mum } = await (await openWorld(t)).couple();
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const earlier = await mum.add();
    const calls = ['execAsync', 'getAllAsync', 'getFirstAsync', 'runAsync'].map((call) =>
      t.mock.method(mum.connection, call),
    );
    const countStatements = () => calls.reduce((sum, call) => sum + call.mock.callCount(), 0);
    await mum.reopen();
    const isListening = () => mum.network.requests.at(-1) === 'GET /sync/wait';
    mum.sync.start();
    await until(isListening);

    const heard = [];
    let before;
    mum.db.subscribe((source) => heard.push(source) === 1 && (before = countStatements()));
    mum.sync.status.subscribe((status) => heard.push(status));
    mum.network.requests.length = 0;
    await write(mum, earlier);
    await until(isListening);
    assert.deepEqual(mum.network.requests, [...requests, 'POST /sync/push', 'GET /sync/wait']);
    assert.deepEqual(heard, ['parent', 'sent']);
    assert.ok(countStatements() - before <= most, `${countStatements() - before} statements`);
    assert.equal(await mum.waiting(), 0);
  });
}
