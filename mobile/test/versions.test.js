import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { hasUnknownDetail, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { temporaryFolder } from '../../backend/test/support/databases.js';
import { addChild } from '../src/db/children.js';
import { END_OF_TIME, entriesBetween } from '../src/db/entries.js';
import { updatePhone } from '../src/db/account/phone.js';
import { countHeld, listToFix } from '../src/db/waiting.js';
import { assertInStep, invite, MUM, openWorld, settle } from './support/family.js';
import { withoutChildren, withoutHead } from './support/network.js';
import { openConnection } from './support/sqlite.js';
import { loadNext } from './support/versions.js';

const next = await loadNext();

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

test('a server of 1.0 is sent nothing, is said to need an update, and gets it all after it', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  mum.network.tamper = withoutHead;
  await mum.sync.syncNow();
  mum.network.requests.length = 0;

  await mum.add({ type: 'other', other_kind: 'temperature', temperature_c: 38.2 });
  await mum.editProfile({ displayName: 'Mina' });
  await mum.reopen();
  await mum.sync.stop();
  await settle(mum, dad);
  assert.deepEqual([...new Set(mum.network.requests)], ['GET /sync/pull']);
  assert.deepEqual([mum.status().problem, await mum.waiting()], ['server_outdated', 1]);

  mum.network.tamper = null;
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.deepEqual([mum.status().problem, (await dad.rows())[0].temperature_c], [null, 38.2]);
});

test('nor is a log put on it', async (t) => {
  const mum = await (await openWorld(t)).solo('Mum', 1);
  await mum.signIn(MUM);
  mum.network.tamper = withoutHead;
  mum.network.requests.length = 0;
  await mum.sync.syncNow();
  assert.deepEqual(
    [mum.network.requests, mum.status().problem],
    [['GET /account'], 'server_outdated'],
  );
});

test('a kind that the server refuses goes by itself after its update', async (t) => {
  const world = await mixed(t, { mum: next });
  const { mum, dad } = world;
  const [walk, feed] = [await mum.add({ type: 'other', other_kind: 'walk' }), await mum.add()];
  assert.equal(await pushesOf(mum, () => settle(mum, dad)), 1);
  assert.deepEqual(await dad.ids(), [feed.id]);
  assert.deepEqual([await mum.db.read(countHeld), await mum.db.read(listToFix)], [1, []]);

  await world.updateServer(next);
  await settle(mum, dad);
  assert.equal((await dad.find(walk.id)).other_kind, 'walk');
});

test("today's server keeps a field that it does not know", async (t) => {
  const { mum, dad } = await mixed(t, { mum: next, dad: next });
  const { id } = await mum.add({ mood: 'calm' });
  await settle(mum, dad);
  await dad.edit(id, { mood: null });
  await settle(dad, mum);
  const { mood, sync_state } = await mum.find(id);
  assert.deepEqual([mood, sync_state], [null, 'synced']);
});

test('an older phone edits a note, and erases no newer field', async (t) => {
  const world = await mixed(t, { mum: next });
  const { mum, dad } = world;
  const { id } = await mum.add({ ...MEDICINE, mood: 'set' });
  await settle(mum, dad);
  await dad.edit(id, { note: 'with milk' });
  await settle(dad);
  const stored = await onServer(world, id);
  assert.deepEqual([stored.mood, stored.note], ['set', 'with milk']);
});

test('an older phone puts back what a restore lost, and erases no newer field', async (t) => {
  const world = await mixed(t, { mum: next });
  const { server, mum, dad } = world;
  const backup = await server.snapshot();
  const { id } = await mum.add(MEDICINE);
  await mum.edit(id, { mood: 'set' });
  await settle(mum, dad);
  await dad.edit(id, { note: 'with milk' });
  await server.restore(backup);
  await settle(dad);
  await settle(mum, dad);
  const stored = await onServer(world, id);
  assert.deepEqual([stored.mood, stored.note], ['set', 'with milk']);
});

test('an older phone has the newer field after its update, and edits meanwhile keep it', async (t) => {
  const world = await mixed(t, { mum: next });
  const [plain, edited] = [await world.mum.add(MEDICINE), await world.mum.add(MEDICINE)];
  for (const { id } of [plain, edited]) await world.mum.edit(id, { mood: 'set' });
  await settle(world.mum, world.dad);
  await world.dad.edit(edited.id, { note: 'before the update' });

  const dad = await world.updateApp(world.dad, next);
  await dad.sync.syncNow();
  const column = 'SELECT mood AS value, extra FROM entries';
  const expected = { value: 'set', extra: null };
  assert.deepEqual(await dad.db.read((sql) => sql.all(column)), [expected, expected]);
  assert.equal((await onServer(world, edited.id)).mood, 'set');
});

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

test('a client with only the basic fields erases no others', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const { id, type, started_at } = await mum.add(DOSED);
  await settle(mum, dad);
  const updated_at = toInstant(mum.now() + MINUTE_MS);
  await mum.pushRaw({ id, type, started_at, note: 'basic', updated_at });
  await settle(mum, dad);

  for (const phone of [mum, dad]) {
    const { note, other_kind, dose } = await phone.find(id);
    assert.deepEqual([note, other_kind, dose], ['basic', 'medicine', '2.5 ml']);
  }
  assert.equal(await pushesOf(mum, () => settle(mum, dad)), 0);
});

const SEOU = { name: 'Seo-u', birth_date: '2026-10-08', sex: 'male' };
const addSeou = (phone) => phone.db.write((sql) => addChild(sql, SEOU, phone.now()));

test('a further child and its records wait for a server that can hold them', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const child = await addSeou(mum);
  const [hers, his] = [await mum.add(), await mum.add({ baby_id: child.id })];
  // The phone learns from the reply to the child that the server has gone back to 1.1.
  mum.network.tamper = withoutChildren;
  assert.equal(await pushesOf(mum, () => settle(mum, dad)), 2);
  assert.deepEqual([await dad.ids(), await mum.db.read(countHeld)], [[hers.id], 2]);
  assert.deepEqual(await mum.db.read(listToFix), []);

  mum.network.tamper = null;
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.equal((await dad.find(his.id)).baby_id, child.id);
});

for (const hasSibling of [true, false]) {
  test(`a phone that knew of one child fetches the log again only for a sibling: ${hasSibling}`, async (t) => {
    const { mum, dad } = await (await openWorld(t)).couple();
    const baby_id = hasSibling ? (await addSeou(mum)).id : undefined;
    await mum.add({ baby_id });
    dad.network.tamper = withoutChildren;
    await settle(mum, dad);
    assert.equal((await dad.ids()).length, hasSibling ? 0 : 1);

    // As the migration from 1.1 leaves it.
    await dad.db.write((sql) => updatePhone(sql, { first_child_only: 1 }), null);
    dad.network.tamper = null;
    dad.network.requests.length = 0;
    await settle(dad);
    await assertInStep(mum, dad);
    assert.equal(dad.network.requests.length, hasSibling ? 4 : 3);
  });
}

test("an update from 1.1 turns the deletion that stood for a move into the other child's entry", async (t) => {
  const file = path.join(temporaryFolder(), 'phone.db');
  copyFileSync(path.join(import.meta.dirname, 'fixtures/phone-5.db'), file);
  const connection = openConnection(file);
  const { id, updated_at } = await connection.getFirstAsync(
    'SELECT id, updated_at FROM entries WHERE log_id = (SELECT log_id FROM phone) AND NOT deleted',
    [],
  );
  const [moved_to, rest] = [randomUUID(), toInstant(0)];
  const stamps = { deleted: updated_at, undone: updated_at, moved_to: updated_at, rest };
  await connection.runAsync(
    'UPDATE entries SET deleted = 1, undone = 1, extra = ?, field_at = ? WHERE id = ?',
    [JSON.stringify({ moved_to }), JSON.stringify(stamps), id],
  );
  const phone = await (await openWorld(t)).phone({ connection });
  const entry = await phone.find(id);
  assert.deepEqual(
    [entry.baby_id, entry.deleted, entry.undone, entry.field_at, 'moved_to' in entry],
    [moved_to, false, null, { rest }, false],
  );
});
