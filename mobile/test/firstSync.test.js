import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, LIMITS, toInstant } from '@baby-log/core';
import { createClient } from '../src/api/client.js';
import { syncRoutes } from '../src/api/syncRoutes.js';
import { addChild } from '../src/db/children.js';
import { readDownload } from '../src/db/account/download.js';
import { assertInStep, MUM, openWorld, settle } from './support/family.js';
import { answer, offline, only } from './support/network.js';
import { until } from './support/until.js';

/** A log of 3,200 old diapers, whose latest entries the server got neither first nor last. */
async function longLog(t) {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM, 0);
  const ago = (ms) => toInstant(mum.now() - ms);
  const old = { type: 'diaper', started_at: ago(900 * DAY_MS) };
  await mum.addMany(1600, old);
  const feed = await mum.add({ started_at: ago(5 * DAY_MS) });
  const sleep = await mum.add({ type: 'sleep', started_at: ago(HOUR_MS) });
  const weight = await mum.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  await mum.sync.syncNow();
  await mum.addMany(1600, old);
  await mum.sync.syncNow();
  const newPhone = await world.phone();
  await newPhone.signIn(MUM);
  return { mum, newPhone, feed, sleep, weight };
}

/** Syncs, running `before[n]` ahead of the nth pull. One that gives a reply stands in for it. */
async function syncWith(phone, before) {
  let pulls = 0;
  phone.network.tamper = only('/sync/pull', async (request, deliver) => {
    pulls += 1;
    return (await before[pulls]?.()) ?? deliver();
  });
  await phone.sync.syncNow();
  phone.network.tamper = null;
}

const isWhole = async (phone) => (await phone.standing()).isWhole;

test('the first page has the last feed, the running sleep and the measurements, and is short', async (t) => {
  const { newPhone, feed, sleep, weight } = await longLog(t);
  await syncWith(newPhone, { 2: offline });
  assert.ok((await newPhone.find(feed.id)) && (await newPhone.find(sleep.id)));
  assert.ok(await newPhone.find(weight.id, 'measurements'));
  assert.deepEqual([(await newPhone.ids()).length, await isWhole(newPhone)], [102, false]);
});

test("the first page has each child's last feed, however much a sibling has logged since", async (t) => {
  const { mum, newPhone, feed } = await longLog(t);
  const profile = { name: 'Seo-u', birth_date: '2026-10-08', sex: 'male' };
  const { id: baby_id } = await mum.db.write((sql) => addChild(sql, profile, mum.now()));
  await mum.addMany(200, { baby_id, started_at: toInstant(mum.now() - HOUR_MS) });
  const his = await mum.add({ baby_id });
  await mum.sync.syncNow();
  await syncWith(newPhone, { 2: offline });
  assert.ok((await newPhone.find(feed.id)) && (await newPhone.find(his.id)));
  assert.deepEqual([(await newPhone.log()).children.length, await isWhole(newPhone)], [2, false]);
});

test('a first sync resumes where it stopped, and its progress outlives a restart', async (t) => {
  const { mum, newPhone } = await longLog(t);
  await syncWith(newPhone, { 3: offline });
  await newPhone.reopen();
  assert.deepEqual(await newPhone.db.read(readDownload), { received: 1001, total: 3204 });
  await syncWith(newPhone, { 3: offline });
  assert.deepEqual(await newPhone.db.read(readDownload), { received: 2002, total: 3204 });

  await newPhone.sync.syncNow();
  assert.deepEqual([await isWhole(newPhone), await newPhone.db.read(readDownload)], [true, null]);
  await assertInStep(newPhone, mum);
});

test('after one 502, the offline label goes with the next page', async (t) => {
  const { newPhone } = await longLog(t);
  await syncWith(newPhone, { 2: answer(502, 'Bad Gateway') });
  const labels = [];
  const look = () => void labels.push(newPhone.status().offline);
  await syncWith(newPhone, { 1: look, 2: look });
  assert.deepEqual(labels, [true, false]);
});

test('taps and edits cross in both directions between pages', async (t) => {
  const { mum, newPhone, sleep } = await longLog(t);
  const ended_at = toInstant(mum.now());
  let tap, mums;
  await syncWith(newPhone, {
    async 3() {
      tap = await newPhone.add();
      await newPhone.edit(tap.id, { amount_ml: 90 });
      await newPhone.edit(sleep.id, { ended_at });
      mums = await mum.add();
      await mum.sync.syncNow();
    },
    4: offline,
  });
  await mum.sync.syncNow();
  assert.equal(await isWhole(newPhone), false);
  assert.equal((await mum.find(tap.id)).amount_ml, 90);
  assert.equal((await mum.find(sleep.id)).ended_at, ended_at);
  assert.ok(await newPhone.find(mums.id));
});

test('an edit between pages does not replace a version that has yet to come down', async (t) => {
  const { mum, newPhone } = await longLog(t);
  await syncWith(newPhone, { 3: offline });
  const [{ id }] = await newPhone.rows();
  // Moved further back, it is not among the latest, and comes last of all.
  await mum.edit(id, { note: 'from Mum', started_at: toInstant(0) });
  await mum.sync.syncNow();
  newPhone.clockErrorMs = 1000;
  await newPhone.edit(id, { diaper_kind: 'wet' });

  // Mum's phone is not there to repair anything.
  await newPhone.sync.syncNow();
  const { note, diaper_kind, sync_state } = await newPhone.find(id);
  assert.deepEqual([note, diaper_kind, sync_state], ['from Mum', 'wet', 'synced']);
});

test('1,000 of the longest notes come in pages of bounded size', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await mum.addMany(1000, { note: '가'.repeat(LIMITS.noteCharacters) });
  await mum.sync.syncNow();
  const sizes = [];
  dad.network.tamper = only('/sync/pull', async (request, deliver) => {
    const reply = await deliver();
    sizes.push(Buffer.byteLength(reply.data));
    return reply;
  });
  await settle(dad);
  await assertInStep(dad, mum);
  assert.ok(sizes[0] < 300_000 && Math.max(...sizes) < LIMITS.pageBytes + 2000, String(sizes));
});

test('a download that is moving outlasts the timeout, and one that stops does not', async (t) => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const send = createClient({ serverUrl, adapter: 'http', timeoutMs: 15_000 });
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const timers = t.mock.method(globalThis, 'setTimeout');
  const countWaits = () => timers.mock.calls.filter((call) => call.arguments[1] === 15_000).length;

  async function trickle(pauses) {
    const reply = send(syncRoutes.pull({})).catch((error) => error.code);
    const [, response] = await once(server, 'request');
    for (const pause of pauses) {
      const waits = countWaits();
      response.write(' ');
      await until(() => countWaits() > waits);
      t.mock.timers.tick(pause);
    }
    response.end('{"next_since":"now","head":1}');
    return reply;
  }
  assert.deepEqual(await trickle([10_000, 10_000, 10_000]), { next_since: 'now', head: 1 });
  assert.equal(await trickle([10_000, 15_000]), 'offline');
});
