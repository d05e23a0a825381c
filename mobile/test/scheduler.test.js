import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { test } from 'node:test';
import { HOUR_MS } from '@baby-log/core';
import { createLocalNotifier } from '../src/sync/notifiers.js';
import { openDevice } from './support/device.js';
import { openWorld } from './support/family.js';
import { answer, offline, only } from './support/network.js';
import { never, until } from './support/until.js';

const PORTAL = '<html><body>Welcome to Hospital Wi-Fi</body></html>';

/** A couple whose timers fire only when the test says, with Dad's long poll hanging. */
async function coupleOnManualTime(t, options) {
  const { mum, dad } = await (await openWorld(t)).couple(options);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const timers = t.mock.method(globalThis, 'setTimeout');
  dad.network.tamper = only('/sync/wait', never);
  dad.network.requests.length = 0;

  /** Waits for the sync that `action` sets off, and gives the time until the next one. */
  async function delayAfter(action) {
    const armed = timers.mock.callCount();
    await action();
    await until(() => timers.mock.callCount() > armed);
    return timers.mock.calls.at(-1).arguments[1];
  }
  function pass(ms) {
    dad.clockErrorMs += ms;
    t.mock.timers.tick(ms);
  }
  return { mum, dad, delayAfter, pass };
}

for (const [name, tamper] of Object.entries({
  'a network error': offline,
  'a 500': answer(500, { error: 'server_error' }),
  "a proxy's 502": answer(502, 'Bad Gateway'),
  "a captive portal's 200": answer(200, PORTAL),
  "a captive portal's 401": answer(401, PORTAL),
  "a captive portal's 403": answer(403, PORTAL),
  "a gateway's 401 in JSON": answer(401, { error: 'Unauthorized' }),
  "a gateway's 401 in our server's own words": answer(401, { error: 'unauthorized' }),
  "a gateway's 403 in JSON": answer(403, { error: 'Access denied' }),
  'half a reply': answer(200, '{"rejected":[],"entries":[],"changed_at":"2027-01'),
})) {
  test(`after ${name}, the entry stays pending under the offline label, then goes`, async (t) => {
    const { mum, dad } = await (await openWorld(t)).couple();
    const feed = await mum.add();
    mum.network.tamper = tamper;
    await mum.sync.syncNow();
    assert.deepEqual([mum.status().offline, mum.status().signedOut], [true, false]);
    assert.equal(await mum.waiting(), 1);

    mum.network.tamper = null;
    await mum.sync.syncNow();
    await dad.sync.syncNow();
    assert.deepEqual([mum.status().offline, await dad.ids()], [false, [feed.id]]);
  });
}

test('a server that never answers is given up on', async (t) => {
  const { mum } = await (await openWorld(t)).couple();
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  t.after(() => silent.close().closeAllConnections());
  const { connection, secrets } = mum;
  const url = `http://127.0.0.1:${silent.address().port}`;
  const phone = await openDevice(
    { url, now: Date.now },
    { connection, secrets, adapter: 'http', timeoutMs: 50 },
  );
  await phone.add();
  await phone.sync.syncNow();
  assert.deepEqual([phone.status().offline, await phone.waiting()], [true, 1]);
});

test('retries back off to 5 s, and a reconnect syncs at once', async (t) => {
  const { dad, delayAfter, pass } = await coupleOnManualTime(t);
  dad.network.tamper = offline;
  const delays = [await delayAfter(dad.sync.start)];
  while (delays.length < 12) delays.push(await delayAfter(() => pass(delays.at(-1) + 1)));
  assert.ok(delays[0] <= 1000);
  assert.ok(delays.slice(1, 4).every((delay, at) => delay > delays[at]));
  assert.ok(delays.at(-1) >= 3000 && delays.at(-1) <= 5000);
  assert.equal(dad.network.requests.length, 12);

  dad.sync.setConnected(false);
  assert.ok((await delayAfter(() => dad.sync.setConnected(true))) <= 1000);
  dad.network.tamper = only('/sync/wait', never);
  assert.equal(await delayAfter(() => pass(1000)), 5000);
  assert.equal(dad.status().offline, false);
});

test('a reconnect does not wait for a request that hangs on the old network', async (t) => {
  const { dad, delayAfter } = await coupleOnManualTime(t);
  await dad.add();
  dad.network.tamper = never;
  dad.sync.start();
  await until(() => dad.network.requests.length > 0);
  dad.sync.setConnected(false);
  assert.equal(dad.status().offline, true);
  dad.network.tamper = only('/sync/wait', never);
  await delayAfter(() => dad.sync.setConnected(true));
  assert.deepEqual([dad.status().offline, await dad.waiting()], [false, 0]);
});

for (const [form, headers] of Object.entries({
  seconds: { 'retry-after': '40' },
  'a date': {
    'retry-after': 'Wed, 06 Jan 2027 03:00:40 GMT',
    date: 'Wed, 06 Jan 2027 03:00:00 GMT',
  },
})) {
  test(`Retry-After in ${form} holds back polls and writes`, async (t) => {
    const { dad, delayAfter, pass } = await coupleOnManualTime(t);
    dad.network.tamper = answer(503, '', headers);
    assert.ok((await delayAfter(dad.sync.start)) > 30_000);
    dad.network.tamper = only('/sync/wait', never);
    pass(20_000);
    await delayAfter(dad.add);
    assert.equal(dad.network.requests.length, 1);
    await delayAfter(() => pass(20_000));
    assert.equal(await dad.waiting(), 0);
  });
}

for (const [name, release] of Object.entries({
  'Sync now': ({ dad }) => dad.sync.retry(),
  'a reconnect': ({ dad }) => [false, true].forEach(dad.sync.setConnected),
  'a return to the app': ({ dad }) => [dad.sync.stop(), dad.sync.start()],
  'a minute': ({ pass }) => pass(60_000),
})) {
  test(`${name} ends a Retry-After of an hour`, async (t) => {
    const couple = await coupleOnManualTime(t);
    const { dad, delayAfter } = couple;
    await dad.add();
    dad.network.tamper = answer(503, '', { 'retry-after': '3600' });
    await delayAfter(dad.sync.start);
    dad.network.tamper = only('/sync/wait', never);
    release(couple);
    await until(async () => (await dad.waiting()) === 0);
  });
}

test('after a request that hung, the next goes at once', async (t) => {
  const { dad, delayAfter, pass } = await coupleOnManualTime(t);
  dad.network.tamper = async (request) => {
    pass(request.timeoutMs);
    return offline();
  };
  assert.equal(await delayAfter(dad.sync.start), 0);
  assert.equal(dad.clockErrorMs, 8000);
});

test('a clock that is set back does not stretch a Retry-After', async (t) => {
  const { dad } = await (await openWorld(t)).couple();
  await dad.add();
  dad.network.tamper = answer(429, { error: 'too_many_tries' }, { 'retry-after': '60' });
  await dad.sync.syncNow();
  dad.network.tamper = null;
  dad.clockErrorMs = -HOUR_MS;
  await dad.sync.stop();
  assert.equal(await dad.waiting(), 0);
});

for (const [name, tamper] of Object.entries({
  hangs: never,
  fails: offline,
  'is answered by a proxy': answer(200, PORTAL),
})) {
  test(`when the long poll ${name}, the 5 s poll still delivers`, async (t) => {
    const { mum, dad, delayAfter, pass } = await coupleOnManualTime(t);
    dad.network.tamper = only('/sync/wait', tamper);
    assert.equal(await delayAfter(dad.sync.start), 5000);
    await dad.sync.syncNow();
    const feed = await mum.add();
    await mum.sync.syncNow();
    pass(5000);
    await until(() => dad.find(feed.id));
    assert.equal(dad.status().offline, false);
    assert.ok(dad.network.requests.length <= 8, 'no busy loop');
  });
}

test('over real HTTP, a tap reaches the partner by the long poll alone', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple({ adapter: 'http' });
  // With no timer firing, there is no poll.
  t.mock.timers.enable({ apis: ['setTimeout'] });
  for (const phone of [mum, dad]) phone.sync.start();
  await dad.sync.syncNow();
  for (const [from, to] of [
    [mum, dad],
    [dad, mum],
    [mum, dad],
  ]) {
    const { id } = await from.add();
    await until(() => to.find(id));
  }
  assert.equal((await dad.rows()).length, 3);
});

test("the local Notifier's message sets off a sync, until the app is in the background", async (t) => {
  const notifier = createLocalNotifier();
  const { mum, dad, delayAfter } = await coupleOnManualTime(t, { notifiers: [notifier] });
  await delayAfter(dad.sync.start);
  const feed = await mum.add();
  await mum.sync.syncNow();
  await delayAfter(notifier.emit);
  assert.deepEqual(await dad.ids(), [feed.id]);

  await dad.sync.stop();
  dad.network.requests.length = 0;
  notifier.emit();
  t.mock.timers.tick(HOUR_MS);
  await dad.sync.stop();
  assert.deepEqual(dad.network.requests, []);
});

test('a new entry goes at once and alone, and going to the background finishes it', async (t) => {
  const { dad, delayAfter } = await coupleOnManualTime(t);
  await delayAfter(dad.sync.start);
  await until(() => dad.network.requests.includes('GET /sync/wait'));
  dad.network.requests.length = 0;
  await dad.add();
  await dad.sync.stop();
  assert.deepEqual([dad.network.requests, await dad.waiting()], [['POST /sync/push'], 0]);
});

test('callers that come together share one sync', async (t) => {
  const { dad } = await coupleOnManualTime(t);
  await Promise.all(Array.from({ length: 20 }, dad.sync.syncNow));
  assert.deepEqual(dad.network.requests, ['GET /sync/pull']);
});

test('a full disk during a pull is reported, and the page comes again', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const logged = t.mock.method(console, 'error', () => {});
  await mum.addMany(200);
  await mum.sync.syncNow();
  await dad.connection.execAsync('PRAGMA max_page_count = 1');
  await dad.sync.syncNow();
  assert.deepEqual([dad.status().problem, logged.mock.callCount()], ['sync_failed', 1]);
  await dad.connection.execAsync('PRAGMA max_page_count = 100000');
  await dad.sync.syncNow();
  assert.deepEqual([dad.status().problem, (await dad.rows()).length], [null, 200]);
});
