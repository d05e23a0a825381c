import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { listSetAside } from '../src/db/account/setAside.js';
import { KILLED } from './support/device.js';
import {
  DAD,
  invite,
  MUM,
  openWorldOnEitherDatabase as openWorld,
  settle,
} from './support/family.js';
import { offline } from './support/network.js';
import { openConnection } from './support/sqlite.js';

async function signedIn(world) {
  const phone = await world.phone();
  await phone.signIn(MUM);
  await settle(phone);
  return phone;
}

async function assertShutOut(lost, mum) {
  const { id } = await mum.add();
  await settle(mum, lost);
  assert.deepEqual([lost.status().signedOut, await lost.find(id)], [true, undefined]);
  await assert.rejects(lost.account.deleteAccount(), { code: 'signed_out' });
}

test("signing the others out stops a lost phone, and not the partner's", async (t) => {
  const world = await openWorld(t);
  const { mum: lost, dad } = await world.couple();
  const mum = await signedIn(world);
  assert.equal(await mum.account.countPhones(), 2);
  await mum.account.signOutOthers();
  assert.equal(await mum.account.countPhones(), 1);
  await assertShutOut(lost, mum);
  await settle(dad);
  assert.deepEqual(await dad.ids(), await mum.ids());
});

test('signing in again does not count a phone twice', async (t) => {
  const mum = await (await openWorld(t)).linked('Mum', MUM);
  await mum.signIn(MUM);
  assert.equal(await mum.account.countPhones(), 1);
});

for (const moment of ['before', 'after']) {
  test(`a restore to ${moment} the new phone signed in does not let the lost one back`, async (t) => {
    const world = await openWorld(t);
    const lost = await world.linked('Mum', MUM, 1);
    const backups = { before: await world.server.snapshot() };
    const mum = await signedIn(world);
    backups.after = await world.server.snapshot();
    await mum.account.signOutOthers();

    await world.server.restore(backups[moment]);
    world.server.advanceClock(1000);
    const tablet = await signedIn(world);
    await mum.reopen();
    await settle(mum);
    if (mum.status().signedOut) await mum.signIn(MUM);
    await assertShutOut(lost, mum);
    await settle(tablet);
    assert.deepEqual([tablet.status().signedOut, await mum.account.countPhones()], [false, 2]);
  });
}

test("after a restore, the partner's phone keeps the lost one out before it sends a note", async (t) => {
  const world = await openWorld(t);
  const { mum: lost, dad } = await world.couple();
  const mum = await signedIn(world);
  const backup = await world.server.snapshot();
  await mum.account.signOutOthers();
  const { id } = await mum.add({ note: 'later' });
  await settle(mum, dad);

  await world.server.restore(backup);
  await settle(dad, lost);
  assert.deepEqual([lost.status().signedOut, await lost.find(id)], [true, undefined]);
  assert.equal((await (await signedIn(world)).find(id)).note, 'later');
});

test("after a restore, any of the owner's phones keeps a removed partner out", async (t) => {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  const backup = await world.server.snapshot();
  await mum.account.removeMember((await dad.log()).userId);
  const { id } = await mum.add();
  await settle(mum);
  const tablet = await signedIn(world);

  await world.server.restore(backup);
  await tablet.signIn(MUM);
  await settle(tablet, dad);
  assert.deepEqual([await dad.find(id), await dad.notices()], [undefined, ['removed']]);
});

test('a partner who was invited again is asked for a code after a restore, and is not "removed"', async (t) => {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  const backup = await world.server.snapshot();
  await mum.account.removeMember((await dad.log()).userId);
  await invite(mum, dad);
  await settle(dad, mum);

  await world.server.restore(backup);
  await world.server.repeatFiled();
  await settle(dad, mum);
  assert.deepEqual([await dad.state(), await dad.notices()], ['seat_lost', ['server_restored']]);
  assert.ok((await mum.notices()).includes('partner_lost'));
  await invite(mum, dad);
  await settle(dad, mum);
  assert.equal(await dad.state(), 'live');
});

test('a phone that was signed out from another counts only what it has not sent', async (t) => {
  const world = await openWorld(t);
  const lost = await world.linked('Mum', MUM, 20);
  await (await signedIn(world)).account.signOutOthers();
  await lost.add();
  const { total, isUnchecked } = await lost.account.prepareSignOut();
  assert.deepEqual([total, isUnchecked, lost.status().offline], [1, true, false]);
  await assert.rejects(lost.account.readInvite(), { code: 'signed_out' });
});

test('a sign-out that was made offline reaches the server, also after a restart', async (t) => {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  await dad.signIn(DAD);
  dad.network.tamper = offline;
  await dad.account.signOut();
  await dad.reopen();
  await settle(dad);
  const effects = async () => (await mum.account.prepareDeletion()).effects;
  assert.ok((await effects()).includes('partnerKeepsCopy'));

  dad.network.tamper = null;
  await settle(dad);
  assert.ok((await effects()).includes('partnerLoses'));
  assert.deepEqual([...dad.secrets.values.keys()], []);
  await dad.signIn(DAD);
  assert.equal(await dad.account.countPhones(), 1);
});

test('a sign-in that was given up offline does not stay among the phones', async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [await world.linked('Mum', MUM), await world.solo('Dad')];
  assert.equal(await dad.signIn(MUM), 'question');
  dad.network.tamper = offline;
  await dad.account.cancelQuestion();
  dad.network.tamper = null;
  await settle(dad);
  assert.equal(await mum.account.countPhones(), 1);
});

const NOTE = 'a private note';

/** A phone's database on disk, and how often `NOTE` stands in its files. */
function onDisk(t) {
  const folder = mkdtempSync(join(tmpdir(), 'baby-log-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const bytes = () => readdirSync(folder).map((name) => readFileSync(join(folder, name), 'latin1'));
  return {
    connection: openConnection(join(folder, 'phone.db')),
    count: (text = NOTE) => bytes().join().split(text).length - 1,
  };
}

for (const step of ['deleteAccount', 'signOut']) {
  test(`${step} leaves no note, name or email in the phone's file`, async (t) => {
    const { connection, count } = onDisk(t);
    const mum = await (await openWorld(t)).linked('Mina', MUM, 0, { connection });
    await mum.addMany(200, { note: NOTE });
    await settle(mum);
    assert.ok(count() >= 200);
    await mum.account[step]();
    assert.deepEqual([count(), count('Mina'), count(MUM)], [0, 0, 0]);
  });
}

test('a deletion that is killed at any step clears the file when the app next opens', async (t) => {
  const { connection, count } = onDisk(t);
  const mum = await (await openWorld(t)).phone({ connection });
  for (let steps = 0, outcome = KILLED; outcome === KILLED; steps += 1) {
    if (!(await mum.log())) await mum.onboard().then(() => mum.addMany(5, { note: NOTE }));
    outcome = await mum.killDuring(steps, mum.account.deleteAccount);
    await mum.sync.syncNow();
    assert.equal(count() === 0, (await mum.log()) === null, `step ${steps}`);
  }
});

test('a deleted set-aside log leaves nothing in the file', async (t) => {
  const { connection, count } = onDisk(t);
  const world = await openWorld(t);
  const dad = await world.solo('Dad', 0, { connection });
  await dad.addMany(20, { note: NOTE });
  await invite(await world.linked('Mum', MUM, 2), dad, { merge: false });
  await settle(dad);
  await dad.account.deleteSetAside((await dad.db.read(listSetAside))[0].id);
  assert.deepEqual([count(), (await dad.rows()).length], [0, 2]);
});
