import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@baby-log/core';
import { openWorld } from './support/family.js';
import { answer, offline, only } from './support/network.js';
import { never, until } from './support/until.js';

test('Sync now says "synced" only with nothing left on this phone alone', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  await mum.add();
  mum.network.tamper = offline;
  assert.equal(await mum.sync.retry(), 'failed');
  mum.network.tamper = null;
  assert.equal(await mum.sync.retry(), 'synced');
  await mum.addInvalid();
  assert.equal(await mum.sync.retry(), 'partly');
});

test('Sync now against a hung server is not "synced" by a switch of apps, and ends in 10 s', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await mum.add();
  mum.network.tamper = never;
  const { requests } = mum.network;
  requests.length = 0;
  const outcome = mum.sync.retry();
  await until(() => requests.length === 1);
  mum.sync.stop();
  mum.sync.start();
  await until(() => requests.length === 2);
  t.mock.timers.tick(9999);
  assert.deepEqual([await outcome, await mum.waiting()], ['unfinished', 1]);
});

test('Sync now does not wait behind a request that hangs', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  await mum.add();
  mum.network.tamper = never;
  mum.network.requests.length = 0;
  mum.sync.syncNow();
  await until(() => mum.network.requests.length === 1);
  mum.network.tamper = null;
  assert.deepEqual([await mum.sync.retry(), await mum.waiting()], ['synced', 0]);
});

test("a gateway's 401 that lets only /health through ends with the gateway's fault", async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const refuse = answer(401, { error: 'unauthorized' });
  for (const phone of [mum, dad]) {
    await phone.add();
    phone.network.tamper = (request, deliver) =>
      request.path === '/health' ? deliver() : refuse();
    await phone.sync.syncNow();
    phone.network.tamper = null;
    await phone.sync.syncNow();
    assert.deepEqual([phone.status().signedOut, await phone.waiting()], [false, 0]);
  }
});

test('a phone that is signed out and has no signal says both', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  await mum.callRaw('POST', '/auth/sign-out');
  await mum.sync.syncNow();
  assert.deepEqual([mum.status().signedOut, mum.status().offline], [true, false]);
  mum.sync.setConnected(false);
  mum.network.tamper = offline;
  await mum.sync.syncNow();
  assert.deepEqual([mum.status().signedOut, mum.status().offline], [true, true]);
});

test('an upload of many batches drops the offline label as the first is taken', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  await mum.addMany(1001);
  mum.network.tamper = offline;
  await mum.sync.syncNow();
  const labels = [];
  mum.network.tamper = only('/sync/push', (request, deliver) => {
    labels.push(mum.status().offline);
    return deliver();
  });
  await mum.sync.syncNow();
  assert.deepEqual(labels, [true, false]);
});

test("a log's hourly limit is not called offline, and does not stop the log being read", async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const feed = await mum.add();
  await mum.sync.syncNow();
  await dad.add();
  const refuse = answer(429, { error: 'too_many_tries' }, { 'retry-after': '1200' });
  dad.network.tamper = only('/sync/push', refuse);
  await dad.sync.syncNow();
  const { offline: isOffline, problem, retryAfterMs } = dad.status();
  assert.deepEqual([isOffline, problem, retryAfterMs], [false, 'too_many_tries', 20 * MINUTE_MS]);
  assert.ok(await dad.find(feed.id));
});

test('a new name that a full log refuses does not stop the log being read', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const feed = await mum.add();
  await mum.sync.syncNow();
  await dad.editProfile({ displayName: 'Jun' });
  const refuse = answer(413, { error: 'log_full' });
  dad.network.tamper = (request, deliver) => (request.method === 'PATCH' ? refuse() : deliver());
  await dad.sync.syncNow();
  assert.equal(dad.status().problem, 'log_full');
  assert.ok(await dad.find(feed.id));
});
