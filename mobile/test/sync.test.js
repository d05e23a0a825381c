import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, toInstant } from '@baby-log/core';
import { listParked } from '../src/db/waiting.js';
import { assertInStep, MUM, openWorld, settle } from './support/family.js';
import { answer, loseReply, offline, only } from './support/network.js';

test('nothing leaves a phone that has no email and has entered no code', async (t) => {
  const mum = await (await openWorld(t)).solo('Mum', 3);
  mum.sync.start();
  await mum.add();
  await mum.editProfile({ displayName: 'Mina' });
  await mum.sync.stop();
  assert.deepEqual(mum.network.requests, []);
});

test('entries, measurements, the baby and deletions all reach the partner', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const feed = await mum.add({ amount_ml: 4.1 * 29.5735, note: '분유 "120"\n🍼' });
  const slip = await dad.add();
  await dad.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  await dad.edit((await dad.log()).baby.id, { name: '지우' }, 'babies');
  await settle(mum, dad);
  await mum.edit(slip.id, { deleted: true });
  await settle(mum, dad);

  await assertInStep(mum, dad);
  assert.deepEqual(await dad.find(feed.id), { ...feed, sync_state: 'synced', sync_error: null });
  assert.equal((await dad.find(slip.id)).deleted, true);
  assert.equal((await mum.log()).baby.name, '지우');
  assert.equal((await mum.rows('measurements')).length, 1);
});

test('late upload: an entry logged offline an hour ago still reaches the partner', async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const early = await mum.add();
  server.advanceClock(HOUR_MS);
  await dad.add();
  await settle(dad);
  await mum.sync.syncNow();
  await dad.sync.syncNow();
  assert.ok(await dad.find(early.id));
});

test('fast clock: an edit beats the entry of a phone that is ten minutes ahead', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  dad.clockErrorMs = 10 * MINUTE_MS;
  const feed = await dad.add({ amount_ml: 60 });
  await settle(dad, mum);
  await mum.edit(feed.id, { amount_ml: 50 });
  await settle(mum, dad);
  assert.equal((await dad.find(feed.id)).amount_ml, 50);
  assert.equal((await mum.find(feed.id)).started_at, feed.started_at);
});

test('a wrong clock is reported across a restart, and corrected for in stamps', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const feed = await mum.add();
  dad.clockErrorMs = DAY_MS;
  await settle(mum, dad);
  await dad.reopen();
  assert.equal(Math.round(dad.status().clockSkewMs / HOUR_MS), 24);
  assert.equal(mum.status().clockSkewMs, 0);

  await dad.edit(feed.id, { amount_ml: 120 });
  mum.clockErrorMs = 4 * MINUTE_MS;
  await mum.edit(feed.id, { amount_ml: 90 });
  await settle(dad, mum);
  assert.equal((await dad.find(feed.id)).amount_ml, 90);
  assert.equal(mum.status().clockSkewMs, 0);
});

test('a note on one phone and the end of the sleep on the other both survive', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const sleep = await mum.add({ type: 'sleep', started_at: toInstant(mum.now() - HOUR_MS) });
  await settle(mum, dad);
  const ended_at = toInstant(mum.now());
  await mum.edit(sleep.id, { ended_at });
  await dad.edit(sleep.id, { note: 'restless' });
  await mum.sync.syncNow();
  await dad.sync.syncNow();

  // Mum's phone is not needed to repair anything: Dad's pulled before it pushed.
  const merged = await dad.find(sleep.id);
  assert.deepEqual([merged.ended_at, merged.note], [ended_at, 'restless']);
  assert.deepEqual(dad.network.requests.slice(-2), ['GET /sync/pull', 'POST /sync/push']);
  await mum.sync.syncNow();
  await assertInStep(mum, dad);
});

test('an edit made while its record is being pushed survives the reply', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const feed = await mum.add();
  mum.network.tamper = only('/sync/push', (request, deliver) =>
    mum.edit(feed.id, { amount_ml: 90 }).then(deliver),
  );
  await mum.sync.syncNow();
  await dad.sync.syncNow();
  assert.equal((await dad.find(feed.id)).amount_ml, 90);
});

test('a push whose reply was lost is sent again and stored once', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await mum.addMany(3);
  mum.network.tamper = loseReply;
  await mum.sync.syncNow();
  assert.equal(await mum.waiting(), 3);
  mum.network.tamper = null;
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.equal((await dad.rows()).length, 3);
});

test('a rejected record is parked, holds up nothing, and goes once it is edited', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const bad = await mum.addInvalid();
  const good = await mum.add();
  await settle(mum, dad);
  const [parked] = await mum.db.read(listParked);
  assert.deepEqual([parked.record.id, parked.record.sync_error], [bad.id, 'out_of_range']);
  assert.deepEqual(await dad.ids(), [good.id]);
  assert.equal(await mum.waiting(), 0);

  await mum.edit(bad.id, { amount_ml: 99 });
  await settle(mum, dad);
  assert.deepEqual(await mum.db.read(listParked), []);
  await assertInStep(mum, dad);
});

test('a record that is mended while its rejection is on the way is not parked', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  const bad = await mum.addInvalid();
  mum.network.tamper = only('/sync/push', (request, deliver) =>
    mum.edit(bad.id, { amount_ml: 99 }).then(deliver),
  );
  await mum.sync.syncNow();
  assert.equal((await mum.find(bad.id)).sync_state, 'synced');
});

test('a backlog of the longest notes goes up in pushes below the limit', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await mum.addMany(400, { note: '가'.repeat(LIMITS.noteCharacters) });
  const sizes = [];
  mum.network.tamper = only('/sync/push', (request, deliver) => {
    sizes.push(Buffer.byteLength(request.body));
    return deliver();
  });
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.ok(sizes.length > 1 && Math.max(...sizes) < LIMITS.pushBytes);
});

const logIsFull = answer(413, { error: 'log_full' });

test('a full log is still read by a phone whose own entry waits', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const last = await mum.add();
  await mum.sync.syncNow();
  await dad.add();
  dad.network.tamper = only('/sync/push', logIsFull);
  await dad.sync.syncNow();
  assert.ok(await dad.find(last.id));
  assert.deepEqual([dad.status().problem, await dad.waiting()], ['log_full', 1]);
});

test('a tap does not stop the first sync of a full log', async (t) => {
  const world = await openWorld(t);
  await world.linked('Mum', MUM, 3200);
  const newPhone = await world.phone();
  await newPhone.signIn(MUM);
  await newPhone.add();
  newPhone.network.tamper = only('/sync/push', logIsFull);
  await newPhone.sync.syncNow();
  assert.deepEqual([(await newPhone.ids()).length, newPhone.status().problem], [3201, 'log_full']);
});

test('an idle poll is one request, and writes and redraws nothing', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  const countWrites = () => mum.db.read((sql) => sql.first('SELECT total_changes() AS writes'));
  const before = await countWrites();
  const heard = [];
  mum.db.subscribe((source) => heard.push(source));
  mum.sync.status.subscribe((status) => heard.push(status));
  mum.network.requests.length = 0;
  await mum.sync.syncNow();
  assert.deepEqual(mum.network.requests, ['GET /sync/pull']);
  assert.deepEqual([await countWrites(), heard], [before, []]);
});

test('the time of the last sync outlives a restart, and a failure does not move it', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  const first = mum.status().lastSyncedAt;
  mum.clockErrorMs = 2 * MINUTE_MS;
  await mum.sync.syncNow();
  const second = mum.status().lastSyncedAt;
  assert.ok(second >= first + 2 * MINUTE_MS);

  await mum.reopen();
  mum.clockErrorMs = 4 * MINUTE_MS;
  mum.network.tamper = offline;
  await mum.sync.syncNow();
  assert.equal(mum.status().lastSyncedAt, second);
});
