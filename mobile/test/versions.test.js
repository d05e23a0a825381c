import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasUnknownDetail, HOUR_MS, lengthOf, MINUTE_MS, toInstant } from '@baby-log/core';
import { temporaryFolder } from '../../backend/test/support/databases.js';
import { END_OF_TIME, entriesBetween } from '../src/db/entries.js';
import { listSetAside } from '../src/db/setAside.js';
import { countHeld, listToFix } from '../src/db/waiting.js';
import { invite, MUM, openWorld, settle } from './support/family.js';
import { loadNext, loadReleased } from './support/versions.js';

const [released, next] = await Promise.all([loadReleased(), loadNext()]);

/** A couple on these versions. Today's is the one that is left out. */
async function mixed(t, versions) {
  const options = { version: versions.server, dataDir: temporaryFolder(), listen: false };
  const world = await openWorld(t, options);
  const mum = await world.linked('Mum', MUM, 0, { version: versions.mum });
  const dad = await world.solo('Dad', 0, { version: versions.dad });
  await invite(mum, dad);
  await settle(dad, mum);
  return { ...world, mum, dad };
}

/** The entry as a phone that has never synced before gets it. */
async function onServer(world, id) {
  const phone = await world.phone({ version: next });
  await phone.signIn(MUM);
  await phone.sync.syncNow();
  return phone.find(id);
}

async function pushesOf(phone, action) {
  phone.network.requests.length = 0;
  await action();
  return phone.network.requests.filter((request) => request === 'POST /sync/push').length;
}

const MEDICINE = { type: 'other', other_kind: 'medicine' };
const DOSED = { ...MEDICINE, dose: '2.5 ml' };

for (const [when, log] of Object.entries({
  'at creation': (mum) => mum.add(DOSED),
  async 'by an edit'(mum) {
    const entry = await mum.add(MEDICINE);
    await settle(mum);
    return mum.edit(entry.id, DOSED);
  },
})) {
  test(`a dose set ${when} waits for an old server's update, in no loop`, async (t) => {
    const world = await mixed(t, { server: released });
    const { mum, dad } = world;
    const { id } = await log(mum);
    assert.equal(await pushesOf(mum, () => settle(mum, dad)), 1);
    assert.deepEqual([await mum.db.read(countHeld), await mum.db.read(listToFix)], [1, []]);

    await dad.edit(id, { note: 'with milk' });
    await settle(dad, mum);
    const { dose, note } = await mum.find(id);
    assert.deepEqual([dose, note, (await dad.find(id)).dose], ['2.5 ml', 'with milk', null]);

    await world.updateServer();
    await settle(mum, dad);
    assert.deepEqual([(await dad.find(id)).dose, await mum.db.read(countHeld)], ['2.5 ml', 0]);
  });
}

for (const merge of [true, false]) {
  test(`a dose that an old server dropped outlives leaving and rejoining, merged ${merge}`, async (t) => {
    const world = await mixed(t, { server: released });
    const { mum, dad } = world;
    const { id } = await dad.add(DOSED);
    await settle(dad, mum);
    await dad.account.leave();
    await invite(mum, dad, { merge });
    await settle(dad, mum);
    for (const log of await dad.db.read(listSetAside)) await dad.account.mergeSetAside(log.id);

    await world.updateServer();
    await settle(dad, mum);
    assert.equal((await mum.find(id)).dose, '2.5 ml');
  });
}

test('an entry that is held for its dose goes back to an old server that has lost it', async (t) => {
  const world = await mixed(t, { server: released });
  const { mum, dad } = world;
  const backup = await world.server.snapshot();
  const { id } = await mum.add(DOSED);
  await settle(mum);
  await world.server.restore(backup);
  await settle(mum, dad);
  assert.equal((await dad.find(id))?.other_kind, 'medicine');
  assert.deepEqual([(await mum.find(id)).dose, await mum.db.read(countHeld)], ['2.5 ml', 1]);
});

test('an entry with no new detail is not held back by an old server', async (t) => {
  const { mum, dad } = await mixed(t, { server: released });
  const { id } = await mum.add({ amount_ml: 90 });
  await settle(mum, dad);
  await dad.edit(id, { amount_ml: 100 });
  await settle(dad, mum);
  const { amount_ml, sync_state } = await mum.find(id);
  assert.deepEqual([amount_ml, sync_state, await mum.db.read(countHeld)], [100, 'synced', 0]);
});

for (const [server, mum, other_kind, updated] of [
  [released, undefined, 'temperature', undefined],
  [undefined, next, 'walk', next],
]) {
  test(`a ${other_kind} that the server refuses goes by itself after its update`, async (t) => {
    const world = await mixed(t, { server, mum });
    const [entry, feed] = [
      await world.mum.add({ type: 'other', other_kind }),
      await world.mum.add(),
    ];
    assert.equal(await pushesOf(world.mum, () => settle(world.mum, world.dad)), 1);
    assert.deepEqual(await world.dad.ids(), [feed.id]);
    assert.equal((await world.mum.find(entry.id)).sync_error, 'server_too_old');

    await world.updateServer(updated);
    await settle(world.mum, world.dad);
    assert.equal((await world.dad.find(entry.id)).other_kind, other_kind);
  });
}

test("today's server keeps a field that it does not know", async (t) => {
  const { mum, dad } = await mixed(t, { mum: next, dad: next });
  const { id } = await mum.add({ mood: 'calm' });
  await settle(mum, dad);
  await dad.edit(id, { mood: null });
  await settle(dad, mum);
  const { mood, sync_state } = await mum.find(id);
  assert.deepEqual([mood, sync_state], [null, 'synced']);
});

for (const [name, versions, field] of [
  ['a phone of 1.0', { dad: released }, 'dose'],
  ["today's phone", { mum: next }, 'mood'],
]) {
  test(`${name} edits a note, and erases no newer field`, async (t) => {
    const world = await mixed(t, versions);
    const { mum, dad } = world;
    const { id } = await mum.add({ ...MEDICINE, [field]: 'set' });
    await settle(mum, dad);
    await dad.edit(id, { note: 'with milk' });
    await settle(dad);
    const stored = await onServer(world, id);
    assert.deepEqual([stored[field], stored.note], ['set', 'with milk']);
  });

  test(`${name} puts back what a restore lost, and erases no newer field`, async (t) => {
    const world = await mixed(t, versions);
    const { server, mum, dad } = world;
    const backup = await server.snapshot();
    const { id } = await mum.add(MEDICINE);
    await mum.edit(id, { [field]: 'set' });
    await settle(mum, dad);
    await dad.edit(id, { note: 'with milk' });
    await server.restore(backup);
    await settle(dad);
    await settle(mum, dad);
    const stored = await onServer(world, id);
    assert.deepEqual([stored[field], stored.note], ['set', 'with milk']);
  });

  test(`${name} has the newer field after its update, and edits meanwhile keep it`, async (t) => {
    const world = await mixed(t, versions);
    const [plain, edited] = [await world.mum.add(MEDICINE), await world.mum.add(MEDICINE)];
    for (const { id } of [plain, edited]) await world.mum.edit(id, { [field]: 'set' });
    await settle(world.mum, world.dad);
    await world.dad.edit(edited.id, { note: 'before the update' });

    const dad = await world.updateApp(world.dad, versions.mum);
    await dad.sync.syncNow();
    const column = `SELECT ${field} AS value, extra FROM entries`;
    const expected = { value: 'set', extra: null };
    assert.deepEqual(await dad.db.read((sql) => sql.all(column)), [expected, expected]);
    assert.equal((await onServer(world, edited.id))[field], 'set');
  });
}

test("today's phone needs no network to show a newer field and type after its update", async (t) => {
  const world = await mixed(t, { server: next, mum: next });
  await world.mum.add({ type: 'vaccine', mood: 'brave' });
  await settle(world.mum, world.dad);
  const dad = await world.updateApp(world.dad, next);
  assert.deepEqual(await dad.db.read((sql) => sql.all('SELECT type, mood, extra FROM entries')), [
    { type: 'vaccine', mood: 'brave', extra: null },
  ]);
  assert.deepEqual(dad.network.requests, []);
});

for (const values of [{ type: 'vaccine' }, { type: 'other', other_kind: 'walk' }]) {
  test(`a ${values.other_kind ?? values.type} is listed, moved and deleted by a phone that does not know it`, async (t) => {
    const { mum, dad } = await mixed(t, { server: next, mum: next });
    const { id } = await mum.add({ ...values, mood: 'brave' });
    await settle(mum, dad);
    const [listed] = await dad.db.read((sql) => entriesBetween(sql, 0, END_OF_TIME));
    assert.deepEqual([listed.type, hasUnknownDetail('entries', listed)], [values.type, true]);

    const started_at = toInstant(dad.now() - HOUR_MS);
    await dad.edit(id, { started_at });
    await dad.edit(id, { deleted: true });
    await settle(dad, mum);
    const entry = await mum.find(id);
    assert.deepEqual(entry, { ...entry, ...values, mood: 'brave', started_at, deleted: true });
  });
}

test('a phone of 1.0 does not stretch a pumping that its partner moves', async (t) => {
  const { mum, dad } = await mixed(t, { dad: released });
  const times = (start) => ({
    started_at: toInstant(start),
    ended_at: toInstant(start + 20 * MINUTE_MS),
  });
  const { id } = await mum.add({ type: 'other', other_kind: 'pump', ...times(mum.now()) });
  await settle(mum, dad);
  await mum.edit(id, times(mum.now() - HOUR_MS));
  await settle(mum, dad);
  for (const phone of [mum, dad]) assert.equal(lengthOf(await phone.find(id)), 20 * MINUTE_MS);
});

for (const [name, server] of [
  ["today's server", undefined],
  ['a server of 1.0', released],
]) {
  test(`a client with only the basic fields erases no others, on ${name}`, async (t) => {
    const world = await mixed(t, { server, dad: released });
    const { id, type, started_at } = await world.mum.add(DOSED);
    await settle(world.mum, world.dad);
    const updated_at = toInstant(world.mum.now() + MINUTE_MS);
    await world.mum.pushRaw({ id, type, started_at, note: 'basic', updated_at });
    await settle(world.mum, world.dad);

    const [mums, dads] = [await world.mum.find(id), await world.dad.find(id)];
    assert.deepEqual([mums.note, mums.other_kind, mums.dose], ['basic', 'medicine', '2.5 ml']);
    assert.deepEqual([dads.note, dads.other_kind], ['basic', 'medicine']);
    assert.equal(await pushesOf(world.mum, () => settle(world.mum, world.dad)), 0);
  });
}

test('an entry stamped at the end of time waits for an old server, and then takes its edit', async (t) => {
  const world = await mixed(t, { server: released });
  const { mum, dad } = world;
  const entry = await mum.add();
  await mum.pushRaw({ ...entry, updated_at: '9999-12-31T23:59:59.999Z' });
  await settle(mum, dad);
  await mum.edit(entry.id, { deleted: true });
  assert.equal(await pushesOf(mum, () => settle(mum)), 1);
  await world.updateServer();
  await settle(mum, dad);
  assert.equal((await dad.find(entry.id)).deleted, true);
});

test("a server's update files its old records, so that the latest go first", async (t) => {
  const world = await mixed(t, { server: released });
  await world.mum.addMany(1200, { started_at: toInstant(world.mum.now() - HOUR_MS) });
  const last = await world.mum.add();
  await settle(world.mum);
  await world.updateServer();
  const page = await world.mum.callRaw('GET', `/sync/pull?latest_since=${toInstant(0)}`);
  assert.deepEqual([page.latest.entries[0].id, page.latest.babies.length], [last.id, 1]);
});
