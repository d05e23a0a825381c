import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { LIMITS } from '#core';
import { eraseHousehold } from '../models/households.js';
import { POSTGRES_ONLY, SQLITE_ONLY } from './support/databases.js';
import { emptyObjects, nestedBrackets, pileOfAccents } from './support/heavy.js';
import {
  anonymous,
  entries,
  entry,
  family,
  idsOf,
  ok,
  phone,
  refused,
  soloOwner,
  summarise,
} from './support/parents.js';
import { until } from './support/processes.js';
import { startRelay } from './support/relay.js';
import { startServer } from './support/server.js';
import { testDatabase, testServer } from './support/setup.js';

const QUIET = { logStream: { write() {} } };
const several = (count, send) => Promise.all(Array.from({ length: count }, send));
const countRecords = async (server, { household_id }) =>
  (await server.snapshot()).records.filter((row) => row.household_id === household_id).length;

/** Announces a large push, and sends none of it. */
function startUpload(t, server, { token }, headers = { 'content-length': LIMITS.pushBytes }) {
  const options = { method: 'POST', headers: { authorization: `Bearer ${token}`, ...headers } };
  const upload = request(`${server.url}/sync/push`, options).on('error', () => {});
  upload.flushHeaders();
  t.after(() => upload.destroy());
  return upload;
}

test('whoever is in no log is refused before any of a large body arrives', async (t) => {
  const server = await testServer({}, t);
  const { owner, partner } = await family(server);
  await ok(owner.remove(partner));
  const stranger = await anonymous(server);
  for (const [caller, status, headers] of [
    [stranger, 404],
    [stranger, 404, { 'transfer-encoding': 'chunked' }],
    [partner, 403],
  ]) {
    const [response] = await once(startUpload(t, server, caller, headers), 'response');
    assert.equal(response.statusCode, status);
  }
  await refused(partner.push({ entries: entries(1000, { note: 'x'.repeat(200) }) }), '403 removed');
});

test('a server with a small heap outlives the costliest bodies of a member', async (t) => {
  const { start } = await testDatabase(t);
  const server = await start({ NODE_OPTIONS: '--max-old-space-size=128' });
  const member = await soloOwner(server);
  for (const body of [nestedBrackets(), emptyObjects()]) {
    const send = () => refused(member.call('POST', '/sync/push', body), '400 invalid_request');
    for (const reply of await several(3, send)) assert.match(reply.body.reason, /more than 100000/);
  }
  const quoted = entries(20, { note: '{["\\'.repeat(500) });
  assert.deepEqual((await ok(member.push({ entries: quoted }))).rejected, []);
  const piles = [entry({ note: pileOfAccents(40_000) }), entry({ note: pileOfAccents(7000) })];
  const { rejected } = await ok(member.push({ entries: piles }));
  assert.deepEqual(
    rejected.map(({ error }) => error),
    ['note_too_long', 'note_too_long'],
  );
  await refused(member.edit({ display_name: pileOfAccents(3000) }), '400 invalid_request');
});

test("a widget's taps are counted before they are checked, and its most fit", async (t) => {
  const server = await testServer({}, t);
  const { household_id, call } = await soloOwner(server);
  const widget = phone(server, await ok(call('POST', '/widget/token')));
  const send = (taps) =>
    widget.call('POST', '/widget/sync', { household_id, now: server.now(), taps });
  await refused(send(Array(50_000).fill(0)), '413 too_many_records');
  const tapOf = ({ id, type }) => ({ id, type, tappedAt: server.now() });
  await ok(send(entries(LIMITS.pushRecords, { type: 'diaper' }).map(tapOf)));
});

test('uploads that stall, fail or are cut off leave the way free', async (t) => {
  const server = await testServer(QUIET, t);
  const [member, neighbour] = [await soloOwner(server), await soloOwner(server)];
  const padding = 'x'.repeat(LIMITS.pushBytes - 1000);
  const pushLarge = (parent) => ok(parent.push({ entries: [entry()], padding }));

  const stalled = await several(5, () => startUpload(t, server, member));
  await ok(member.push({ entries: [entry()] }));
  await pushLarge(neighbour);
  for (const upload of stalled) upload.destroy();

  for (const body of [`{"entries": "${padding}"}`, `{"padding": "${padding}"`])
    await refused(member.call('POST', '/sync/push', body), '400 invalid_request');
  const body = JSON.stringify({ entries: [entry()], padding });
  const cutOff = startUpload(t, server, member, { 'content-length': body.length });
  await once(cutOff.end(body), 'finish');
  cutOff.destroy();
  server.faults.dropReply({ times: 1, path: '/sync/push' });
  await member.push({ padding }).catch(() => {});
  server.faults.clear();
  await several(3, () => pushLarge(member));
});

test('another household is served while a long log is being erased', async (t) => {
  const server = await testServer({}, t);
  const [leaver, neighbour] = [await soloOwner(server), await soloOwner(server)];
  await leaver.pushEntries(entries(3000));
  const deleting = ok(leaver.call('DELETE', '/account'));
  const counts = new Set();
  await until(async () => {
    await ok(neighbour.push({ entries: [entry()] }));
    counts.add(await countRecords(server, leaver));
    return counts.has(0);
  });
  await deleting;
  assert.ok([...counts].some((count) => count > 0 && count < 3000));
});

test('an erasure waits for no backup, and is finished after it', SQLITE_ONLY, async (t) => {
  const server = await testServer({}, t);
  const [leaver, neighbour] = [await soloOwner(server), await soloOwner(server)];
  await leaver.pushEntries(entries(3000));
  const backup = new Database(path.join(server.dataDir, 'baby-log.sqlite'));
  backup.exec('begin; select count(*) from records');

  const deleting = ok(leaver.call('DELETE', '/account'));
  await until(async () => (await countRecords(server, leaver)) < 3000);
  await ok(neighbour.push({ entries: [entry()] }));
  assert.ok((await countRecords(server, leaver)) > 0);
  backup.close();
  await deleting;
  await until(async () => (await countRecords(server, leaver)) === 0);
});

test('an erasure that a stop cut short is finished at the next start', async (t) => {
  const server = await testServer({}, t);
  const leaver = await soloOwner(server);
  await leaver.pushEntries(entries(600));
  await eraseHousehold(server.app.context.db, leaver.household_id);
  await refused(leaver.pull(), '403 household_deleted');

  const next = await startServer({ dataDir: server.dataDir, databaseUrl: server.databaseUrl });
  await until(async () => (await next.snapshot()).erasures.length === 0).finally(next.close);
  const { records, stamp_ranges } = await server.snapshot();
  assert.deepEqual([records, stamp_ranges], [[], []]);
});

/** A healthy server, and a household that another process locked and then lost its link. */
async function withLockLeftBehind(t, config) {
  const server = await testServer({ ...QUIET, config }, t);
  const [locked, neighbour] = [await soloOwner(server), await soloOwner(server)];
  const relay = await startRelay(t, server.databaseUrl);
  const cutOff = await startServer({ ...QUIET, config, databaseUrl: relay.url });
  t.after(cutOff.close);
  const lost = relay.loseAt('the last words');
  const firstTry = locked.through(cutOff).push({ entries: [entry({ note: 'the last words' })] });
  await lost;
  return { server, locked, neighbour, firstTry };
}

test('a lock that was left behind holds up no other household', POSTGRES_ONLY, async (t) => {
  const config = { abandonedMs: 600_000, lockWaitMs: 1000, silentDatabaseMs: 3000 };
  const { server, locked, neighbour, firstTry } = await withLockLeftBehind(t, config);
  const retries = several(15, () => locked.push({ entries: [entry()] }));
  await ok(neighbour.push({ entries: [entry()] }));
  await ok(locked.pull());

  for (const reply of await retries) {
    assert.equal(summarise(reply), '503 server_error');
    assert.ok(reply.headers.get('retry-after') > 0);
  }
  await ok(neighbour.call('GET', '/health'));
  assert.equal(await countRecords(server, locked), 1);
  await refused(firstTry, '500 server_error');
});

test('and it ends by itself, while its household waits', POSTGRES_ONLY, async (t) => {
  const config = { abandonedMs: 2000, lockWaitMs: 60_000, silentDatabaseMs: 3000 };
  const { locked, firstTry } = await withLockLeftBehind(t, config);
  const feed = entry();
  await ok(locked.push({ entries: [feed] }));
  assert.deepEqual(idsOf(await locked.pullEntries()), [feed.id]);
  await firstTry;
});
